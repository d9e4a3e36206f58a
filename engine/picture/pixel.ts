import type { Picture } from './raster';

// The drawing loops take a pixel as one integer, with red in its lowest byte and alpha in its highest.

const EVEN_BYTES = 0x00ff00ff;
const HALVES = 0x00800080;
export const OPAQUE = 255 << 24;

/** A view, so writing to it changes the picture. */
export const pixelsOf = ({ data }: Picture): Int32Array =>
  new Int32Array(data.buffer, data.byteOffset, data.length / 4);

/** `share` is a whole number from 0 to 256. Each product mixes two channels at once. */
export function blend(from: number, to: number, share: number): number {
  const rest = 256 - share;
  const even = Math.imul(from & EVEN_BYTES, rest) + Math.imul(to & EVEN_BYTES, share) + HALVES;
  const odd = Math.imul((from >> 8) & EVEN_BYTES, rest) + Math.imul((to >> 8) & EVEN_BYTES, share) + HALVES;
  return ((even >> 8) & EVEN_BYTES) | (odd & ~EVEN_BYTES);
}

function byteOf(level: number): number {
  const whole = (level + 0.5) | 0;
  return whole < 0 ? 0 : whole > 255 ? 255 : whole;
}

/** An opaque pixel. Levels are rounded, and kept from 0 to 255. */
export const pixelOf = (red: number, green: number, blue: number): number =>
  byteOf(red) | (byteOf(green) << 8) | (byteOf(blue) << 16) | OPAQUE;
