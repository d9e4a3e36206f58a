import { invert } from './convert';
import { type Field, type Mask, newField, newMask } from './raster';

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

/** The nearest pixel of 128 or more, exactly, in linear time (Felzenszwalb and Huttenlocher). */
export function nearest(mask: Mask): Nearest {
  const { width, height } = mask;
  const rows = nearestRows(mask);
  const distance = newField(mask);
  const index = new Int32Array(width * height);
  const columns = new Int32Array(width);
  const lifts = new Float64Array(width);
  const starts = new Float64Array(width);
  for (let y = 0; y < height; y++) {
    const first = y * width;
    let last = -1;
    for (let x = 0; x < width; x++) {
      if (rows[first + x] < 0) continue;
      const rise = rows[first + x] - y;
      const lift = rise * rise + x * x;
      let start = -Infinity;
      for (; last >= 0; last--) {
        start = (lift - lifts[last]) / (2 * (x - columns[last]));
        if (start > starts[last]) break;
      }
      columns[++last] = x;
      lifts[last] = lift;
      starts[last] = start;
    }
    if (last < 0) return { distance: { width, height, data: distance.data.fill(FAR) }, index: index.fill(-1) };
    for (let x = 0, k = 0; x < width; x++) {
      while (k < last && starts[k + 1] < x) k++;
      distance.data[first + x] = Math.sqrt(lifts[k] - 2 * x * columns[k] + x * x);
      index[first + x] = rows[first + columns[k]] * width + columns[k];
    }
  }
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
  return { width, height, data: steps };
}
