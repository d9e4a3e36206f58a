export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Rect = Point & Size;
export type Axis = 'x' | 'y';
/** The before side, then the after side. */
export type Pair<Item> = [Item, Item];

/** In shares of a picture. */
export const WHOLE_PICTURE: Rect = { x: 0, y: 0, width: 1, height: 1 };

export function clamp(value: number, low: number, high: number): number {
  'worklet';
  return Math.min(Math.max(value, low), high);
}

export function distance(a: Point, b: Point): number {
  'worklet';
  return Math.hypot(a.x - b.x, a.y - b.y);
}

export function centreOf(rect: Rect): Point {
  'worklet';
  return { x: rect.x + rect.width / 2, y: rect.y + rect.height / 2 };
}

export function lengthOf(size: Size, axis: Axis): number {
  'worklet';
  return axis === 'x' ? size.width : size.height;
}

/** The part of `rect` between two coordinates on one axis. */
export function slice(rect: Rect, axis: Axis, from: number, to: number): Rect {
  'worklet';
  const start = Math.min(from, to);
  const length = Math.abs(to - from);
  return axis === 'x' ? { ...rect, x: start, width: length } : { ...rect, y: start, height: length };
}

export function overlap(a: Rect, b: Rect): Rect {
  'worklet';
  const x = Math.max(a.x, b.x);
  const y = Math.max(a.y, b.y);
  const right = Math.min(a.x + a.width, b.x + b.width);
  const bottom = Math.min(a.y + a.height, b.y + b.height);
  return { x, y, width: Math.max(0, right - x), height: Math.max(0, bottom - y) };
}

/** The scale at which `content` just fits in `box`. */
export function fitScale(content: Size, box: Size): number {
  'worklet';
  return Math.min(box.width / content.width, box.height / content.height);
}

/** The size at which `content` just fits in `box`. */
export function fitSize(content: Size, box: Size): Size {
  const scale = fitScale(content, box);
  return { width: content.width * scale, height: content.height * scale };
}
