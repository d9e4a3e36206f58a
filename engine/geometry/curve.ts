import { between, distance, type Point } from './point';
import { clamp, mix } from './scalar';

export type Curve = Point[];

export function steps<Value>(count: number, make: (share: number, index: number) => Value): Value[] {
  const made: Value[] = [];
  for (let index = 0; index <= count - 1; index++) made.push(make(index / (count - 1), index));
  return made;
}

/** The distance travelled on reaching each point. */
function mileage(curve: Curve): number[] {
  let total = 0;
  return curve.map((point, index) => (total += distance(point, curve[Math.max(0, index - 1)])));
}

export const lengthOf = (curve: Curve): number => mileage(curve)[curve.length - 1];

/** Which segment of a rising list holds the key; past an end, the last one. */
function segmentOf(keys: number[], key: number): number {
  let index = 0;
  for (let last = keys.length - 2; index < last;) {
    const middle = (index + last + 1) >> 1;
    if (keys[middle] <= key) index = middle;
    else last = middle - 1;
  }
  return index;
}

const shareOf = (keys: number[], index: number, key: number): number =>
  (key - keys[index]) / (keys[index + 1] - keys[index] || 1);

function valueOn(keys: number[], values: number[], key: number): number {
  if (keys.length < 2) return values[0];
  const index = segmentOf(keys, key);
  return mix(values[index], values[index + 1], clamp(shareOf(keys, index, key), 0, 1));
}

/** A line through (key, value) knots that stays level past its ends. */
export function profile(knots: [key: number, value: number][]): (key: number) => number {
  const [keys, values] = [knots.map(([key]) => key), knots.map(([, value]) => value)];
  return valueOn.bind(null, keys, values);
}

/** The same with its corners rounded off, over about a third of the way from knot to knot. */
export function smoothProfile(knots: [key: number, value: number][]): (key: number) => number {
  const line = profile(knots);
  const step = (knots[knots.length - 1][0] - knots[0][0]) / knots.length / 6;
  return (key) => [-2, -1, 0, 1, 2].reduce((sum, offset) => sum + line(key + offset * step), 0) / 5;
}

function pointOn(curve: Curve, keys: number[], key: number): Point {
  if (curve.length < 2) return curve[0];
  const index = segmentOf(keys, key);
  return between(curve[index], curve[index + 1], shareOf(keys, index, key));
}

/** A path through points at rising keys (by default their distance along it), running straight on past its ends. */
export const pathThrough = (curve: Curve, keys = mileage(curve)): ((key: number) => Point) =>
  pointOn.bind(null, curve, keys);

export function resample(curve: Curve, count: number): Curve {
  const [path, length] = [pathThrough(curve), lengthOf(curve)];
  return steps(count, (share) => path(share * length));
}

/** Irons out kinks; the ends stay put. */
export function relax(curve: Curve, rounds: number): Curve {
  const points = [...curve];
  for (let round = 0; round < rounds; round++) {
    for (let index = 1, before = points[0]; index < points.length - 1; index++) {
      const point = points[index];
      points[index] = between(point, between(before, points[index + 1]));
      before = point;
    }
  }
  return points;
}

export function nearestIndex(curve: Curve, { x, y }: Point): number {
  let nearest = 0;
  for (let index = 0, least = Infinity; index < curve.length; index++) {
    const squared = (curve[index].x - x) ** 2 + (curve[index].y - y) ** 2;
    if (!(squared < least)) continue;
    least = squared;
    nearest = index;
  }
  return nearest;
}
