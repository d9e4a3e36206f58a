import { contours } from 'd3-contour';
import type { Part } from '../garment/garment';
import { NO_CLOTH, type Sketch } from '../garment/sketch';
import { lengthOf, nearestIndex, relax, resample, type Curve } from '../geometry/curve';
import type { Point } from '../geometry/point';
import { boundsOf } from '../picture/convert';
import { newMask } from '../picture/raster';
import { crop } from '../picture/resize';
import type { Panel } from './panel';

export { type Flanks, flanksOf } from '../garment/flanks';

/** The outline of a panel's largest piece. */
export function outlineOf({ width, height, data, step }: Sketch, holds: Panel['holds']): Curve {
  const held = newMask({ width, height });
  for (let y = 0, at = 0; y < height; y++) {
    for (let x = 0; x < width; x++, at++) {
      if (data[at] !== NO_CLOTH && holds(data[at] as Part, (x + 0.5) * step, (y + 0.5) * step)) held.data[at] = 255;
    }
  }
  const box = boundsOf(held);
  if (!box) return [];
  const inside = Array.from(crop(held, box).data);
  const { coordinates } = contours().smooth(false).size([box.width, box.height]).contour(inside, 128);
  const [longest = []] = coordinates.map(([ring]) => ring).sort((a, b) => b.length - a.length);
  return longest.map(([x, y]) => ({ x: (box.x + x) * step, y: (box.y + y) * step }));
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

/** Whether a point lies inside a closed outline. It is quick for points that come row by row. */
export function enclosure(ring: Curve): (x: number, y: number) => boolean {
  let [row, crossings]: [number, number[]] = [NaN, []];
  return (x, y) => {
    if (y !== row) {
      row = y;
      crossings = ring.flatMap((to, at) => {
        const from = ring.at(at - 1)!;
        return from.y > y === to.y > y ? [] : from.x + ((to.x - from.x) * (y - from.y)) / (to.y - from.y);
      });
    }
    let inside = false;
    for (const crossing of crossings) if (crossing < x) inside = !inside;
    return inside;
  };
}
