import { OUTWARD, SIDES } from '../geometry/point';
import type { Box, Mask } from '../picture/raster';
import type { Clothing } from './garment';

/** How fast a side may run out, and in, on its way down. A sleeve that joins it steps out far faster. */
const [FLARE, TAPER] = [0.4, 0.06];

/** The farthest that a straight side reaches at a row, when drawn between two rows at most `longest` apart. */
function tautReach(reaches: number[], row: number, longest: number, openAbove: boolean): number {
  let most = reaches[row];
  for (let below = row + 1; below < Math.min(row + longest, reaches.length); below++) {
    // A hand in a pocket can hide the waistband's corner, and leave only the side below to go by.
    if (openAbove && below < longest) most = Math.max(most, reaches[below] - 0.6 * FLARE * (below - row));
    for (let above = Math.max(0, Math.ceil(below - longest)); above < row; above++) {
      const slope = (reaches[below] - reaches[above]) / (below - above);
      if (slope > -TAPER && slope < FLARE) most = Math.max(most, reaches[above] + slope * (row - above));
    }
  }
  return most;
}

/** Continues a garment's sides behind hands on the hips or in pockets, which leave notches in them. */
export function mendSides(cloth: Mask, held: Mask, bounds: Box, kind: Clothing['kind']): void {
  const upper = kind === 'top' || kind === 'outerwear';
  const bottoms = kind === 'trousers' || kind === 'skirt';
  // Higher up, the skin beside a garment is in its armhole.
  const top = bounds.y + Math.round(bottoms ? 0 : Math.min(0.5 * bounds.height, 0.8 * bounds.width));
  const [axis, room] = [bounds.x + (bounds.width >> 1), (bounds.width - 1) >> 1];
  const hand = (bottoms ? 0.65 : 0.4) * bounds.width;
  for (const side of SIDES) {
    const at = (row: number, reach: number): number => (top + row) * cloth.width + axis + OUTWARD[side] * reach;
    // A top's side is the first edge from its middle, since a sleeve hangs beyond. Legs have a gap in the middle.
    const reaches = Array.from({ length: bounds.y + bounds.height - top }, (_, row) => {
      let reach = upper ? 0 : room;
      if (upper) while (reach < room && cloth.data[at(row, reach + 1)]) reach++;
      else while (reach > 0 && !cloth.data[at(row, reach)]) reach--;
      return reach;
    });
    for (const [row, seen] of reaches.entries()) {
      if (!seen || !held.data[at(row, seen + 1)]) continue;
      const taut = tautReach(reaches, row, hand, bottoms);
      for (let reach = seen; reach <= taut; reach++) cloth.data[at(row, reach)] = 255;
    }
  }
}
