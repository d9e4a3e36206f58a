export interface Point {
  x: number;
  y: number;
}

/** Left and right are always the picture's, never the wearer's. */
export type Side = 'left' | 'right';
export type Pair<Value> = Record<Side, Value>;

export const SIDES: readonly Side[] = ['left', 'right'];

/** The sign of x when moving away from the body's middle. */
export const OUTWARD: Pair<number> = { left: -1, right: 1 };

export const OTHER: Pair<Side> = { left: 'right', right: 'left' };

export const bothSides = <Value>(make: (side: Side) => Value): Pair<Value> => ({
  left: make('left'),
  right: make('right'),
});

export const add = (a: Point, b: Point, times = 1): Point => ({ x: a.x + b.x * times, y: a.y + b.y * times });
export const subtract = (a: Point, b: Point): Point => add(a, b, -1);
export const scale = (a: Point, factor: number): Point => ({ x: a.x * factor, y: a.y * factor });
export const dot = (a: Point, b: Point): number => a.x * b.x + a.y * b.y;
// Math.hypot is several times slower.
export const distance = (a: Point, b: Point): number => Math.sqrt((a.x - b.x) ** 2 + (a.y - b.y) ** 2);
export const between = ({ x, y }: Point, b: Point, share = 0.5): Point => ({
  x: x + (b.x - x) * share,
  y: y + (b.y - y) * share,
});
export const middle = ({ left, right }: Pair<Point>): Point => between(left, right);
export const span = ({ left, right }: Pair<Point>): number => distance(left, right);
export const direction = (from: Point, to: Point): Point => scale(subtract(to, from), 1 / (distance(from, to) || 1));

/** A quarter turn that takes "down" to "right". */
export const across = (a: Point): Point => ({ x: a.y, y: -a.x });

/** How far a point lies below a line through `origin` that runs along `right`. */
export const below = (origin: Point, right: Point, x: number, y: number): number =>
  (y - origin.y) * right.x - (x - origin.x) * right.y;
