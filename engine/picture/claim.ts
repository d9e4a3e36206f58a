import type { Mask, Picture } from './raster';

/** What a step over an even colour costs, against the squared change in levels over an edge. */
const STEP_COST = 3;

/** Gives each open pixel the label, other than 0, that reaches it across the fewest edges of the picture. */
export function claimAcrossEdges({ width, data }: Picture, labels: Mask, open: number[]): void {
  const costs = new Float32Array(labels.data.length);
  for (const pixel of open) costs[pixel] = Infinity;
  const order = Int32Array.from(open).sort();
  const neighbours = [-1, 1, -width, width];
  for (let sweep = 0; sweep < 6; sweep++, order.reverse()) {
    for (const pixel of order) {
      for (const step of neighbours) {
        const from = pixel + step;
        if (!labels.data[from]) continue;
        const cost = costs[from] + STEP_COST + (data[4 * from + 1] - data[4 * pixel + 1]) ** 2;
        if (!(cost < costs[pixel])) continue;
        costs[pixel] = cost;
        labels.data[pixel] = labels.data[from];
      }
    }
  }
}
