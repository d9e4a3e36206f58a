import { contours } from 'd3-contour';
import type { Part } from '../garment/garment';
import { NO_CLOTH, type Sketch } from '../garment/sketch';
import { lengthOf, nearestIndex, relax, resample, type Curve } from '../geometry/curve';
import type { Point } from '../geometry/point';
import type { Panel } from './panel';

export { type Flanks, flanksOf } from '../garment/flanks';

/** The outline of a panel's largest piece. */
export function outlineOf({ width, height, data, step }: Sketch, holds: Panel['holds']): Curve {
  const inside = new Array<number>(data.length).fill(0);
  for (let y = 0, at = 0; y < height; y++) {
    for (let x = 0; x < width; x++, at++) {
      if (data[at] !== NO_CLOTH && holds(data[at] as Part, (x + 0.5) * step, (y + 0.5) * step)) inside[at] = 1;
    }
  }
  const { coordinates } = contours().smooth(false).size([width, height]).contour(inside, 0.5);
  const [longest = []] = coordinates.map(([ring]) => ring).sort((a, b) => b.length - a.length);
  return longest.map(([x, y]) => ({ x: x * step, y: y * step }));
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
