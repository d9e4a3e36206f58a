import { clamp } from '../geometry/scalar';
import type { Field, Mask, Picture } from './raster';

// Pixel centres lie on whole numbers. Beyond a raster's edge, the edge repeats.

/** Bilinear, in the raster's own units. */
export const sample = ({ width, height, data }: Field | Mask, x: number, y: number): number =>
  interpolate(data, width, height, x, y);

/** `sample` for inner loops, where taking the raster apart each time would cost more than the sum. */
export function interpolate(
  data: Float32Array | Uint8Array,
  width: number,
  height: number,
  atX: number,
  atY: number,
): number {
  const x = clamp(atX, 0, width - 1);
  const y = clamp(atY, 0, height - 1);
  const across = x - (x | 0);
  const down = y - (y | 0);
  const upper = (y | 0) * width + (x | 0);
  const lower = down > 0 ? upper + width : upper;
  const right = across > 0 ? 1 : 0;
  const top = data[upper] + (data[upper + right] - data[upper]) * across;
  return top + (data[lower] + (data[lower + right] - data[lower]) * across - top) * down;
}

/** Bilinear. Writes red, green, blue and alpha, from 0 to 255, into `colour`. */
export function samplePicture({ width, height, data }: Picture, atX: number, atY: number, colour: Float32Array): void {
  const x = clamp(atX, 0, width - 1);
  const y = clamp(atY, 0, height - 1);
  const across = x - (x | 0);
  const down = y - (y | 0);
  const upper = 4 * ((y | 0) * width + (x | 0));
  const lower = down > 0 ? upper + 4 * width : upper;
  const right = across > 0 ? 4 : 0;
  for (let c = 0; c < 4; c++) {
    const top = data[upper + c] + (data[upper + right + c] - data[upper + c]) * across;
    colour[c] = top + (data[lower + c] + (data[lower + right + c] - data[lower + c]) * across - top) * down;
  }
}

/** The nearest pixel's value. */
export const labelAt = ({ width, height, data }: Mask, x: number, y: number): number =>
  data[clamp(Math.round(y), 0, height - 1) * width + clamp(Math.round(x), 0, width - 1)];
