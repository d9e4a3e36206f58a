import type { Point } from '../geometry/point';
import { blur } from '../picture/blur';
import { newField, type Box, type Field, type Size } from '../picture/raster';
import { clipBox, growBox } from '../picture/resize';
import { sample } from '../picture/sample';

/** A field over a box of the body's rasters. A coarse one has `cell` of their pixels to each of its own. */
export interface Patch {
  box: Box;
  cell: number;
  field: Field;
}

export function boxAround(points: Point[], margin: number, within: Size): Box {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y } of points) {
    left = Math.min(left, x);
    top = Math.min(top, y);
    right = Math.max(right, x);
    bottom = Math.max(bottom, y);
  }
  return clipBox(growBox({ x: left, y: top, width: right - left, height: bottom - top }, margin), within);
}

export const blankPatch = (box: Box, cell = 1): Patch => ({
  box,
  cell,
  field: newField({ width: Math.ceil(box.width / cell), height: Math.ceil(box.height / cell) }),
});

/** `value` gets a pixel of the body's rasters, and its index in the patch. */
export function patchOf(box: Box, value: (x: number, y: number, index: number) => number, cell = 1): Patch {
  const patch = blankPatch(box, cell);
  const { width, height, data } = patch.field;
  for (let row = 0, index = 0; row < height; row++) {
    for (let column = 0; column < width; column++, index++) {
      data[index] = value(box.x + column * cell, box.y + row * cell, index);
    }
  }
  return patch;
}

export const mapPatch = (patch: Patch, change: (value: number, index: number, x: number, y: number) => number): Patch =>
  patchOf(patch.box, (x, y, index) => change(patch.field.data[index], index, x, y), patch.cell);

export const soften = (patch: Patch, sigma: number): Patch => ({
  ...patch,
  field: blur(patch.field, sigma / patch.cell),
});

/** Which way the lines of a patch run around each cell, and from 0 to 1 how much they agree. */
export function flowOf(patch: Patch, reach: number, weights?: Patch): Record<'angle' | 'agreement', Patch> {
  const { width, data } = patch.field;
  const slope = (index: number, step: number): number => data[index + step] - data[index - step] || 0;
  const moment = (a: number, b: number): Float32Array =>
    soften(
      mapPatch(patch, (_, at) => slope(at, a) * slope(at, b) * (weights ? weights.field.data[at] ** 8 : 1)),
      reach,
    ).field.data;
  const [xx, yy, xy] = [moment(1, 1), moment(width, width), moment(1, width)];
  return {
    angle: mapPatch(patch, (_, at) => (Math.atan2(2 * xy[at], xx[at] - yy[at]) + Math.PI) / 2),
    agreement: mapPatch(patch, (_, at) => Math.hypot(xx[at] - yy[at], 2 * xy[at]) / (xx[at] + yy[at] + 1e-5)),
  };
}

/** Zero outside its box. */
export function valueAt({ box, cell, field }: Patch, x: number, y: number): number {
  const outside = x < box.x || y < box.y || x > box.x + box.width || y > box.y + box.height;
  return outside ? 0 : sample(field, (x - box.x) / cell - 0.5, (y - box.y) / cell - 0.5);
}

/** The same from the nearest cell, which is quicker. */
export function cellAt({ box, cell, field }: Patch, x: number, y: number): number {
  const inside = x >= box.x && y >= box.y && x < box.x + box.width && y < box.y + box.height;
  return inside ? field.data[(((y - box.y) / cell) | 0) * field.width + (((x - box.x) / cell) | 0)] : 0;
}

export function overlapOf(a: Box, b: Box): Box | undefined {
  const [x, y] = [Math.max(a.x, b.x), Math.max(a.y, b.y)];
  const [width, height] = [Math.min(a.x + a.width, b.x + b.width) - x, Math.min(a.y + a.height, b.y + b.height) - y];
  return width > 0 && height > 0 ? { x, y, width, height } : undefined;
}

export const cornersOf = ({ x, y, width, height }: Box): Point[] => [
  { x, y },
  { x: x + width, y: y + height },
];
