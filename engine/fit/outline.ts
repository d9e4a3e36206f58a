import { contours } from 'd3-contour';
import type { Part } from '../garment/garment';
import { NO_CLOTH, type Sketch } from '../garment/sketch';
import { lengthOf, nearestIndex, profile, relax, resample, type Curve } from '../geometry/curve';
import { bothSides, OUTWARD, type Pair, type Point } from '../geometry/point';
import { trend } from '../geometry/trend';
import type { Panel } from './panel';

export interface Flanks {
  /** The x of each side at a height. Beside a curved or slanted hem, the side runs straight on. */
  at: Pair<(y: number) => number>;
  bottom: number;
}

/** The smoothed sides of a piece that hangs down from `top`. */
export function flanksOf(parts: Sketch, holds: Panel['holds'], top: number): Flanks | undefined {
  const { step } = parts;
  const rows: (Pair<number> & { y: number })[] = [];
  for (let row = Math.max(0, Math.floor(top / step)); row < parts.height; row++) {
    const y = (row + 0.5) * step;
    let [left, right] = [Infinity, -Infinity];
    for (let column = 0; column < parts.width; column++) {
      const part = parts.data[row * parts.width + column];
      if (part === NO_CLOTH || !holds(part as Part, (column + 0.5) * step, y)) continue;
      left = Math.min(left, column * step);
      right = (column + 1) * step;
    }
    if (left < right) rows.push({ y, left, right });
  }
  if (!rows.length) return undefined;
  const widest = Math.max(...rows.map(({ left, right }) => right - left));
  // A tie or a tassel hangs below the hem without lengthening the garment.
  const hem = rows.findLast(({ left, right }) => right - left > 0.22 * widest) ?? rows[0];
  return {
    bottom: hem.y + step / 2,
    at: bothSides((side) => {
      const cornerness = (row: (typeof rows)[number]): number => OUTWARD[side] * row[side] + 0.8 * row.y;
      const corner = rows
        .filter(({ y }) => y <= hem.y)
        .reduce((best, row) => (cornerness(row) > cornerness(best) ? row : best));
      const flank = rows.filter((row, at) => row === corner || (row.y < corner.y && at % 3 === 0));
      // Fitting what departs from the straight line keeps a flare from shrinking at its ends.
      const line = profile([flank[0], corner].map((row) => [row.y, row[side]]));
      const readings = flank.map((row) => ({ key: row.y, value: row[side] - line(row.y), weight: 1 }));
      const bulge = trend(readings, { reach: 0.07 * widest, fallback: 0, tolerance: 0.04 * widest });
      return profile(flank.map(({ y }) => [y, line(y) + bulge(y)]));
    }),
  };
}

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
