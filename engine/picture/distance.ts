import { invert } from './convert';
import { type Field, type Mask, newField, newMask, rasterOf } from './raster';

/** For each pixel, the row of the nearest set pixel in its column, or -1. */
function nearestRows({ width, height, data }: Mask): Int32Array {
  const rows = new Int32Array(width * height);
  for (let y = 0, i = 0; y < height; y++) {
    for (let x = 0; x < width; x++, i++) rows[i] = data[i] >= 128 ? y : y > 0 ? rows[i - width] : -1;
  }
  for (let y = height - 2; y >= 0; y--) {
    for (let i = y * width; i < (y + 1) * width; i++) {
      const below = rows[i + width];
      if (below > y && (rows[i] < 0 || below - y < y - rows[i])) rows[i] = below;
    }
  }
  return rows;
}

/** Farther than any picture is wide. Infinity would turn into NaN when it is interpolated. */
export const FAR = 1e6;

export interface Nearest {
  /** In pixels: 0 on the mask, FAR if it is empty. */
  distance: Field;
  /** The index of that pixel, or -1. */
  index: Int32Array;
}

/** Felzenszwalb and Huttenlocher's transform. It turns `rows` into the indexes of the nearest pixels. */
function settleRows(rows: Int32Array, { width, height, data: distances }: Field): void {
  const [columns, sources] = [new Int32Array(width), new Int32Array(width)];
  const [lifts, starts] = [new Float64Array(width), new Float64Array(width)];
  for (let y = 0; y < height; y++) {
    const first = y * width;
    let last = -1;
    for (let x = 0; x < width; x++) {
      const row = rows[first + x];
      // A pixel between two others of the mask is nearest only to itself.
      if (row < 0 || (row === y && x > 0 && x < width - 1 && rows[first + x - 1] === y && rows[first + x + 1] === y))
        continue;
      const lift = (row - y) * (row - y) + x * x;
      let start = -Infinity;
      for (; last >= 0; last--) {
        start = (lift - lifts[last]) / (2 * (x - columns[last]));
        if (start > starts[last]) break;
      }
      columns[++last] = x;
      sources[last] = row * width + x;
      lifts[last] = lift;
      starts[last] = start;
    }
    for (let x = 0, k = 0; x < width; x++) {
      if (rows[first + x] === y) {
        rows[first + x] = first + x;
        continue;
      }
      while (k < last && starts[k + 1] < x) k++;
      distances[first + x] = Math.sqrt(lifts[k] - 2 * x * columns[k] + x * x);
      rows[first + x] = sources[k];
    }
  }
}

/** The nearest pixel of 128 or more, exactly, in linear time. */
export function nearest(mask: Mask): Nearest {
  const [index, distance] = [nearestRows(mask), newField(mask)];
  if (index.subarray(0, mask.width).some((row) => row >= 0)) settleRows(index, distance);
  else distance.data.fill(FAR);
  return { distance, index };
}

export const distanceTo = (mask: Mask): Field => nearest(mask).distance;

/** By a disc. The result is 0 or 255. */
export function dilate(mask: Mask, radius: number): Mask {
  const distances = distanceTo(mask).data;
  const result = newMask(mask);
  for (let i = 0; i < distances.length; i++) result.data[i] = distances[i] <= radius ? 255 : 0;
  return result;
}

/** By a disc. The picture's own edge does not eat into the mask. */
export const erode = (mask: Mask, radius: number): Mask => invert(dilate(invert(mask), radius));

/** Steps of `distanceToBorder` in a pixel. */
export const STEPS_PER_PIXEL = 3;

/** One half of a chamfer transform: each pixel learns from its neighbours that the sweep has passed. */
function sweepBorders(data: Uint8Array, steps: Uint8Array, width: number, forward: 1 | -1): void {
  const first = forward > 0 ? 0 : data.length - 1;
  for (let row = first; row >= 0 && row < data.length; row += forward * width) {
    const above = row === first ? 0 : -forward * width;
    let value = data[row];
    let last = 255;
    let behind = 255;
    let over = steps[row + above];
    for (let left = width - 1, pixel = row; left >= 0; left--, pixel += forward) {
      const ahead = left ? steps[pixel + above + forward] : 255;
      const own = data[pixel];
      if (own !== value || own !== data[pixel + above]) last = STEPS_PER_PIXEL;
      else if ((last & over & behind & ahead) === 255) last = steps[pixel];
      else last = Math.min(steps[pixel], Math.min(last, over, behind + 1, ahead + 1) + STEPS_PER_PIXEL);
      steps[pixel] = last;
      value = own;
      behind = over;
      over = ahead;
    }
  }
}

/** For each pixel, roughly how far away the nearest other value is, up to 85 pixels. Several times quicker than `nearest`. */
export function distanceToBorder({ width, height, data }: Mask): Mask {
  const steps = new Uint8Array(data.length).fill(255);
  sweepBorders(data, steps, width, 1);
  sweepBorders(data, steps, width, -1);
  return rasterOf({ width, height }, steps);
}
