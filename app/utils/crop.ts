import type { Area } from '@tryon/contract';
import { clamp, type Point, type Size } from './shapes';

const MIN_SHARE = 0.1;

/** Which edges a drag holds: -1 the left or top one, 1 the right or bottom one. Holding neither moves the box. */
export interface Grip {
  x: -1 | 0 | 1;
  y: -1 | 0 | 1;
}

function dragSpan(start: number, length: number, edge: number, by: number): [number, number] {
  if (edge === 0) return [clamp(start + by, 0, 1 - length), length];
  if (edge > 0) return [start, clamp(length + by, MIN_SHARE, 1 - start)];
  const moved = clamp(start + by, 0, start + length - MIN_SHARE);
  return [moved, start + length - moved];
}

/** What a touch at this point of the shown picture holds. */
export function gripAt(area: Area, size: Size, point: Point, reach: number): Grip {
  const edgeNear = (at: number, start: number, length: number): Grip['x'] => {
    if (Math.min(Math.abs(at - start), Math.abs(at - start - length)) > reach) return 0;
    return at < start + length / 2 ? -1 : 1;
  };
  return {
    x: edgeNear(point.x, area.x * size.width, area.width * size.width),
    y: edgeNear(point.y, area.y * size.height, area.height * size.height),
  };
}

/** Moves all four edges outwards, or inwards for a negative share. */
export function growCrop(area: Area, by: number): Area {
  return dragCrop(dragCrop(area, { x: -1, y: -1 }, { x: -by, y: -by }), { x: 1, y: 1 }, { x: by, y: by });
}

/** All in shares of the picture. The box stays inside it, and never turns inside out. */
export function dragCrop(area: Area, grip: Grip, by: Point): Area {
  const [x, width] = dragSpan(area.x, area.width, grip.x, by.x);
  const [y, height] = dragSpan(area.y, area.height, grip.y, by.y);
  return { x, y, width, height };
}

/** Whole pixels inside the picture: the manipulator refuses a rectangle that is over the edge by a fraction. */
export function toPixels(area: Area, size: Size): Size & { originX: number; originY: number } {
  const originX = clamp(Math.round(area.x * size.width), 0, size.width - 1);
  const originY = clamp(Math.round(area.y * size.height), 0, size.height - 1);
  return {
    originX,
    originY,
    width: clamp(Math.round(area.width * size.width), 1, size.width - originX),
    height: clamp(Math.round(area.height * size.height), 1, size.height - originY),
  };
}
