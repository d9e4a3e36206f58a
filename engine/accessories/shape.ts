import { Refusal } from '@tryon/contract';
import type { Point } from '../geometry/point';
import { clamp } from '../geometry/scalar';
import { channel, toMask, where } from '../picture/convert';
import { type Box, type Mask, type Picture, rasterOf } from '../picture/raster';
import { fitWithin, resizeField } from '../picture/resize';
import type { Sticker } from '../render/placement';

/** A stretch of a row or column, with both ends in it. */
export interface Run {
  start: number;
  end: number;
}

export const lengthOf = ({ start, end }: Run): number => end - start + 1;

export const outlineOf = (picture: Picture): Mask => toMask(channel(picture, 3));

/** An outline of 120 pixels at most, each 0 or 255. */
export const roughOutlineOf = (picture: Picture): Mask =>
  where(toMask(resizeField(channel(picture, 3), fitWithin(picture, 120))), (alpha) => alpha > 127);

export const pointsIn = ({ width, data }: Mask): Point[] =>
  [...data.keys()].filter((at) => data[at] > 127).map((at) => ({ x: at % width, y: Math.floor(at / width) }));

/** A picture whose alpha is multiplied by a share at each point. */
export function faded(picture: Picture, shareAt: (point: Point) => number): Picture {
  const data = picture.data.slice();
  for (let y = 0, at = 3; y < picture.height; y++)
    for (let x = 0; x < picture.width; x++, at += 4) if (data[at]) data[at] *= shareAt({ x, y });
  return rasterOf(picture, data);
}

function longestRun(count: number, isSet: (place: number) => boolean): Run {
  let best = { start: count >> 1, end: (count >> 1) - 1 };
  for (let place = 0, start = 0; place < count; place++) {
    if (!isSet(place)) start = place + 1;
    else if (place - start >= lengthOf(best)) best = { start, end: place };
  }
  return best;
}

/** The longest solid stretch of a row. It is empty where the row is. */
export function runInRow({ width, height, data }: Mask, y: number): Run {
  const row = clamp(Math.round(y), 0, height - 1) * width;
  return longestRun(width, (x) => data[row + x] >= 128);
}

export function runInColumn({ width, height, data }: Mask, x: number): Run {
  const column = clamp(Math.round(x), 0, width - 1);
  return longestRun(height, (y) => data[y * width + column] >= 128);
}

/** For a cut-out that has not the shape of its kind, and would only spoil the photo. */
export const unclear = (name: string): Refusal =>
  new Refusal('garment_not_supported', `The ${name} could not be made out. Try a picture with a plain background.`);

/** Lays a box of a picture on the body, by where each of its points goes. */
export function stick(picture: Picture, { x, y, width, height }: Box, place: (from: Point) => Point): Sticker {
  const rows = [y, y + height].map((row) => [x, x + width].map((column) => ({ x: column, y: row })));
  return { picture, rows: rows.map((row) => row.map((from) => ({ from, to: place(from) }))) };
}
