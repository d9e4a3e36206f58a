import { type Curve, nearestIndex } from '../geometry/curve';
import { bothSides, middle, OUTWARD, type Pair, type Point, type Side, span } from '../geometry/point';
import { median, mix } from '../geometry/scalar';
import { Part } from './garment';
import type { Mark } from './look';
import { NO_CLOTH, pointsOf, type Sketch } from './sketch';

/** The front of a garment, as a ruler for checking landmarks and for guessing those that were not found. */
export interface Front {
  rim: Curve;
  top: number;
  bottom: number;
  axis: number;
  /** Its sides at a height. */
  sidesAt(y: number): Pair<Point>;
}

export const CREDIBLE = 0.04;

export const snap = (point: Point, rim: Curve): Point => rim[nearestIndex(rim, point)] ?? { x: point.x, y: point.y };

export function frontOf(sketch: Sketch): Front {
  const own = pointsOf(sketch, (part) => part === Part.front, true);
  const rim = own.length ? own : pointsOf(sketch, (part) => part !== NO_CLOTH, true);
  const [top, bottom] = [rim[0].y, rim[rim.length - 1].y];
  const sidesAt = (y: number): Pair<Point> => {
    const level = rim.reduce((best, point) => (Math.abs(point.y - y) < Math.abs(best - y) ? point.y : best), top);
    const row = rim.filter((point) => point.y === level);
    return { left: row[0], right: row[row.length - 1] };
  };
  const axis = median([0.15, 0.25, 0.35, 0.45, 0.55].map((share) => middle(sidesAt(mix(top, bottom, share))).x));
  return { rim, top, bottom, axis, sidesAt };
}

/** One side's point, and its mirror image for the other. */
export const twinned = ({ x, y }: Point, own: Side, axis: number): Pair<Point> =>
  bothSides((side) => ({ x: side === own ? x : 2 * axis - x, y }));

/** Keeps a pair that is credible and about symmetric. Otherwise mirrors the better one, or falls back on a guess. */
export function checked(pair: Pair<Mark>, { axis }: Front, guess: () => Pair<Point>): Pair<Point> {
  const credible = (side: Side): boolean => pair[side].belief > CREDIBLE && OUTWARD[side] * (pair[side].x - axis) > 0;
  const level = Math.abs(pair.left.y - pair.right.y) < 0.3 * span(pair);
  const centred = Math.abs(middle(pair).x - axis) < 0.25 * span(pair);
  if (credible('left') && credible('right') && level && centred) return pair;
  const better: Side =
    Number(credible('left')) * pair.left.belief > Number(credible('right')) * pair.right.belief ? 'left' : 'right';
  return credible(better) ? twinned(pair[better], better, axis) : guess();
}
