import { Matrix, solve } from 'ml-matrix';
import type { Point } from './point';

export type Warp = (point: Point) => Point;

export interface Pin {
  from: Point;
  to: Point;
}

/** Lets pins that disagree slip a little rather than fold the cloth. */
const SLACK = 2e-4;

/** The thin-plate spline through the pins: the warp that bends least. `unit` is the size of what they pin. */
export function thinPlate(pins: Pin[], unit: number): Warp {
  const bend = (from: Point, x: number, y: number): number => {
    const squared = ((from.x - x) ** 2 + (from.y - y) ** 2) / (unit * unit);
    return squared && squared * Math.log(squared);
  };
  const affine = ({ x, y }: Point): number[] => [1, x / unit, y / unit];
  const system = [
    ...pins.map(({ from }, row) => [
      ...pins.map((pin, column) => (row === column ? SLACK : bend(pin.from, from.x, from.y))),
      ...affine(from),
    ]),
    ...[0, 1, 2].map((term) => [...pins.map(({ from }) => affine(from)[term]), 0, 0, 0]),
  ];
  const goals = [...pins.map(({ to }) => [to.x, to.y]), [0, 0], [0, 0], [0, 0]];
  const weights = solve(new Matrix(system), new Matrix(goals));
  const [weightsX, weightsY, count] = [weights.getColumn(0), weights.getColumn(1), pins.length];
  return (point) => {
    let x = weightsX[count] + (weightsX[count + 1] * point.x + weightsX[count + 2] * point.y) / unit;
    let y = weightsY[count] + (weightsY[count + 1] * point.x + weightsY[count + 2] * point.y) / unit;
    for (let index = 0; index < count; index++) {
      const pull = bend(pins[index].from, point.x, point.y);
      x += weightsX[index] * pull;
      y += weightsY[index] * pull;
    }
    return { x, y };
  };
}
