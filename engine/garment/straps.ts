import { between, distance, type Point, type Side, SIDES, span } from '../geometry/point';
import { clamp, median, mix } from '../geometry/scalar';
import { type Bodice, type Clothing, Part } from './garment';
import { usualColour } from './ground';

// Lengths are shares of the chest's width.
const [THINNEST, THIN] = [0.028, 0.07];
/** How far to each side of its expected course a strap is sought. */
const LEEWAY = 0.12;

export const hasThinStrap = ({ neck, shoulder, armpit, sleeves }: Bodice, side: Side): boolean =>
  neck !== null && !sleeves[side] && distance(neck[side], shoulder[side]) < THIN * span(armpit);

/** The pixels of the front on each row from a strap's top, down to and with the first row where it has widened. */
function rowsOf({ cutout, parts }: Clothing, top: Point, armpit: Point, chest: number): number[][] {
  const rows: number[][] = [];
  for (let y = Math.max(0, Math.round(top.y)); y < armpit.y; y++) {
    const expected = mix(top.x, armpit.x, (y - top.y) / (armpit.y - top.y));
    const row: number[] = [];
    for (let x = Math.max(0, Math.round(expected - LEEWAY * chest)); x < expected + LEEWAY * chest; x++) {
      const pixel = y * cutout.width + x;
      if (x < cutout.width && cutout.data[4 * pixel + 3] > 127 && parts.data[pixel] === Part.front) row.push(pixel);
    }
    rows.push(row);
    if (row.length > THIN * chest) return rows;
  }
  return [];
}

/** Replaces all that lies round its course with a plain band. */
function redraw({ cutout, parts }: Clothing, top: Point, root: Point, colour: number[], chest: number): void {
  for (let y = Math.max(0, Math.round(top.y)); y < root.y; y++) {
    const course = mix(top.x, root.x, (y - top.y) / (root.y - top.y));
    for (
      let x = Math.max(0, Math.round(course - LEEWAY * chest));
      x < Math.min(course + LEEWAY * chest, cutout.width);
      x++
    ) {
      const pixel = y * cutout.width + x;
      const alpha = 255 * clamp((THINNEST * chest + 1) / 2 - Math.abs(x - course), 0, 1);
      cutout.data.set([...colour, alpha], 4 * pixel);
      parts.data[pixel] = Part.front;
    }
  }
}

/** A strap a few pixels wide breaks when it is cut out. This draws both afresh, in place, in the colour at their root. */
export function mendStraps(clothing: Clothing): void {
  const { bodice, cutout } = clothing;
  if (!bodice?.neck || !SIDES.every((side) => hasThinStrap(bodice, side))) return;
  const { neck, shoulder, armpit } = bodice;
  const chest = span(armpit);
  const straps = SIDES.map((side) => {
    const top = between(neck[side], shoulder[side]);
    return { top, rows: rowsOf(clothing, top, armpit[side], chest) };
  });
  const frayed = straps.map(({ rows }) => rows.filter(({ length }) => length < 0.4 * THINNEST * chest).length);
  if (straps.some(({ rows }) => !rows.length) || Math.max(...frayed) < 0.04 * chest) return;
  const below = straps.flatMap(({ rows }) =>
    rows.flatMap((_, down) => rows.at(-1)!.map((pixel) => pixel + down * cutout.width)),
  );
  const colour = usualColour(
    cutout,
    below.filter((pixel) => cutout.data[4 * pixel + 3] > 127),
  );
  for (const { top, rows } of straps) {
    const root = median(rows[rows.findLastIndex(({ length }) => length < 1.3 * THINNEST * chest) + 1]);
    redraw(clothing, top, { x: root % cutout.width, y: Math.floor(root / cutout.width) }, colour, chest);
  }
}
