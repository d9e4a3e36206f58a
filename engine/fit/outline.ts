import { contours } from 'd3-contour';
import type { Flanks } from '../garment/flanks';
import type { Sketch } from '../garment/sketch';
import { lengthOf, nearestIndex, relax, resample, type Curve } from '../geometry/curve';
import { bothSides, OUTWARD, type Point } from '../geometry/point';
import { boundsOf } from '../picture/convert';
import { crop } from '../picture/resize';
import { heldCells, type Panel } from './panel';

export { type Flanks, flanksOf } from '../garment/flanks';

export const drawnIn = (flanks: Flanks, by: number): Flanks =>
  by ? { ...flanks, at: bothSides((side) => (y: number) => flanks.at[side](y) - OUTWARD[side] * by) } : flanks;

/** The outline of a panel's largest piece. */
export function outlineOf(sketch: Sketch, holds: Panel['holds']): Curve {
  const held = heldCells(sketch, holds);
  const box = boundsOf(held);
  if (!box) return [];
  const inside = Array.from(crop(held, box).data);
  const { coordinates } = contours().smooth(false).size([box.width, box.height]).contour(inside, 128);
  const [longest = []] = coordinates.map(([ring]) => ring).sort((a, b) => b.length - a.length);
  return longest.map(([x, y]) => ({ x: (box.x + x) * sketch.step, y: (box.y + y) * sketch.step }));
}

/** The smoothed stretch of an outline between two landmarks that does not pass a third. */
export function edgeBetween(outline: Curve, from: Point, to: Point, avoiding: Point): Curve {
  if (!outline.length) return [from, to];
  const start = nearestIndex(outline, from);
  const ring = [...outline.slice(start), ...outline.slice(0, start)];
  const [end, avoided] = [nearestIndex(ring, to), nearestIndex(ring, avoiding)];
  const stretch = avoided > end ? ring.slice(0, end + 1) : ring.slice(end).reverse();
  const edge = relax(resample([from, ...stretch.slice(2, -2), to], 32), 2);
  const wanders = lengthOf(edge) > 1.7 * lengthOf([from, to]);
  return wanders ? [from, to] : edge;
}

/** A closed outline, and where it crosses the row that was last asked about. */
interface Fence {
  ring: Curve;
  row: number;
  crossings: number[];
}

function isFenced(fence: Fence, x: number, y: number): boolean {
  const { ring, crossings } = fence;
  if (y !== fence.row) {
    fence.row = y;
    crossings.length = 0;
    let from = ring[ring.length - 1];
    for (const to of ring) {
      if (from.y > y !== to.y > y) crossings.push(from.x + ((to.x - from.x) * (y - from.y)) / (to.y - from.y));
      from = to;
    }
  }
  let inside = false;
  for (const crossing of crossings) if (crossing < x) inside = !inside;
  return inside;
}

/** Whether a point lies inside a closed outline. It is quick for points that come row by row. */
export const enclosure = (ring: Curve): ((x: number, y: number) => boolean) =>
  isFenced.bind(null, { ring, row: NaN, crossings: [] });
