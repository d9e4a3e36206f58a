import type { Point } from '../geometry/point';
import { blur } from '../picture/blur';
import { newField, type Box, type Field, type Size, PixelBox } from '../picture/raster';
import { clipBox, growBox } from '../picture/resize';
import { interpolate } from '../picture/sample';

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
      data[index] = value((box.x + column * cell) | 0, (box.y + row * cell) | 0, index);
    }
  }
  return patch;
}

type Change = (value: number, index: number, x: number, y: number) => number;

export function mapPatch({ box, cell, field: { data: values } }: Patch, change: Change): Patch {
  const patch = blankPatch(box, cell);
  const { width, height, data } = patch.field;
  for (let row = 0, index = 0; row < height; row++) {
    for (let column = 0; column < width; column++, index++)
      data[index] = change(values[index], index, (box.x + column * cell) | 0, (box.y + row * cell) | 0);
  }
  return patch;
}

/** The sum of full-size mattes, up to 1. */
export function unionOf(mattes: Patch[], within: Size): Patch {
  const union = blankPatch(
    boxAround(
      mattes.flatMap(({ box }) => cornersOf(box)),
      0,
      within,
    ),
  );
  const { width, data } = union.field;
  for (const { box, field } of mattes) {
    for (let row = 0, from = 0; row < box.height; row++) {
      const start = ((box.y + row - union.box.y) * width + box.x - union.box.x) | 0;
      for (let at = start; at < start + box.width; at++) data[at] = Math.min(1, data[at] + field.data[from++]);
    }
  }
  return union;
}

export const soften = ({ box, cell, field }: Patch, sigma: number): Patch => ({
  box,
  cell,
  field: blur(field, sigma / cell),
});

/** Which way the lines of a patch run around each cell, and from 0 to 1 how much they agree. */
export function flowOf(patch: Patch, reach: number, weights?: Patch): Record<'angle' | 'agreement', Patch> {
  const { width, data } = patch.field;
  const slope = (index: number, step: number): number =>
    index < step || index + step >= data.length ? 0 : data[index + step] - data[index - step];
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
  return outside
    ? 0
    : interpolate(field.data, field.width, field.height, (x - box.x) / cell - 0.5, (y - box.y) / cell - 0.5);
}

export const isWithin = (box: Box, x: number, y: number): boolean =>
  x >= box.x && y >= box.y && x < box.x + box.width && y < box.y + box.height;

/** Like `valueAt`, from the nearest cell, which is quicker. */
export function cellAt({ box, cell, field }: Patch, x: number, y: number): number {
  return isWithin(box, x, y) ? field.data[(((y - box.y) / cell) | 0) * field.width + (((x - box.x) / cell) | 0)] : 0;
}

/** Of boxes in whole pixels. */
export function overlapOf(a: Box, b: Box): Box | undefined {
  const [x, y] = [Math.max(a.x, b.x), Math.max(a.y, b.y)];
  const [width, height] = [Math.min(a.x + a.width, b.x + b.width) - x, Math.min(a.y + a.height, b.y + b.height) - y];
  return width > 0 && height > 0 ? new PixelBox(x, y, width, height) : undefined;
}

export const cornersOf = ({ x, y, width, height }: Box): Point[] => [
  { x, y },
  { x: x + width, y: y + height },
];
