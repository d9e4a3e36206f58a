import { Matrix, solve } from 'ml-matrix';
import type { Point } from './point';

export type Warp = (point: Point) => Point;

export interface Pin {
  from: Point;
  to: Point;
}

/** Lets pins that disagree slip a little rather than fold the cloth. */
const SLACK = 2e-4;

/** Each pin's place in units and its pull, then the three terms of the affine part. */
type Plate = Record<'xs' | 'ys' | 'pullsX' | 'pullsY', number[]>;

function bend(offX: number, offY: number): number {
  const squared = offX * offX + offY * offY;
  return squared && squared * Math.log(squared);
}

function warp({ xs, ys, pullsX, pullsY }: Plate, unit: number, point: Point): Point {
  const u = point.x / unit;
  const v = point.y / unit;
  const count = xs.length;
  let x = pullsX[count] + pullsX[count + 1] * u + pullsX[count + 2] * v;
  let y = pullsY[count] + pullsY[count + 1] * u + pullsY[count + 2] * v;
  for (let index = 0; index < count; index++) {
    const share = bend(xs[index] - u, ys[index] - v);
    x += pullsX[index] * share;
    y += pullsY[index] * share;
  }
  return { x, y };
}

/** The thin-plate spline through the pins: the warp that bends least. `unit` is the size of what they pin. */
export function thinPlate(pins: Pin[], unit: number): Warp {
  const [xs, ys] = [pins.map(({ from }) => from.x / unit), pins.map(({ from }) => from.y / unit)];
  const affine = [xs.map(() => 1), xs, ys];
  const system = [
    ...pins.map((_, row) => [
      ...pins.map((_, column) => (row === column ? SLACK : bend(xs[row] - xs[column], ys[row] - ys[column]))),
      ...affine.map((terms) => terms[row]),
    ]),
    ...affine.map((terms) => [...terms, 0, 0, 0]),
  ];
  const goals = [...pins.map(({ to }) => [to.x, to.y]), [0, 0], [0, 0], [0, 0]];
  const pulls = solve(new Matrix(system), new Matrix(goals));
  return warp.bind(null, { xs, ys, pullsX: pulls.getColumn(0), pullsY: pulls.getColumn(1) }, unit);
}
