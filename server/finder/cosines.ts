/** Embeddings laid out value by value, so that a search reads only the values that it needs, and those in a row. */
export interface Block {
  columns: Int8Array;
  lengths: Float64Array;
}

/** A query of unit length with its largest values first, so that the rest soon cannot lift a poor match. */
export interface Probe {
  places: Uint16Array;
  values: Float32Array;
  /** The length of what is left from each value on. */
  rests: Float64Array;
}

const VALUES_A_ROUND = 32;

export function blockOf(embeddings: Int8Array[]): Block {
  const count = embeddings.length;
  const [columns, lengths] = [new Int8Array(count * embeddings[0].length), new Float64Array(count)];
  for (const [row, embedding] of embeddings.entries()) {
    let squares = 0;
    for (let place = 0; place < embedding.length; place++) {
      columns[place * count + row] = embedding[place];
      squares += embedding[place] * embedding[place];
    }
    lengths[row] = Math.sqrt(squares);
  }
  return { columns, lengths };
}

export function probeOf(query: Float32Array): Probe {
  const order = [...query.keys()]
    .filter((place) => query[place])
    .sort((a, b) => Math.abs(query[b]) - Math.abs(query[a]));
  const padded = Math.ceil(order.length / VALUES_A_ROUND) * VALUES_A_ROUND;
  const [places, values, rests] = [new Uint16Array(padded), new Float32Array(padded), new Float64Array(padded + 1)];
  for (let i = order.length - 1; i >= 0; i--) {
    places[i] = order[i];
    values[i] = query[order[i]];
    rests[i] = Math.hypot(rests[i + 1], values[i]);
  }
  return { places, values, rests };
}

/** Adds to the rows' sums what four of the query's values give, so that each sum is read and written once for all four. */
function addFour(columns: Int8Array, { places, values }: Probe, i: number, rows: Int32Array, sums: Float64Array): void {
  const count = sums.length;
  const [first, second, third, fourth] = [
    places[i] * count,
    places[i + 1] * count,
    places[i + 2] * count,
    places[i + 3] * count,
  ];
  for (let at = 0; at < rows.length; at++) {
    const row = rows[at];
    sums[row] +=
      values[i] * columns[first + row] +
      values[i + 1] * columns[second + row] +
      values[i + 2] * columns[third + row] +
      values[i + 3] * columns[fourth + row];
  }
}

/** The rows of a block whose cosine with the query is at least `bar`. */
export function rowsReaching(
  { columns, lengths }: Block,
  probe: Probe,
  bar: number,
): { row: number; cosine: number }[] {
  const sums = new Float64Array(lengths.length);
  let rows = new Int32Array(lengths.length);
  for (let row = 0; row < rows.length; row++) rows[row] = row;
  for (let i = 0; i < probe.values.length && rows.length > 0;) {
    for (const end = i + VALUES_A_ROUND; i < end; i += 4) addFour(columns, probe, i, rows, sums);
    // The values to come can add no more than their length to a cosine.
    const least = bar - probe.rests[i];
    let kept = 0;
    for (let at = 0; at < rows.length; at++) if (sums[rows[at]] >= least * lengths[rows[at]]) rows[kept++] = rows[at];
    rows = rows.subarray(0, kept);
  }
  return Array.from(rows, (row) => ({ row, cosine: sums[row] / lengths[row] }));
}
