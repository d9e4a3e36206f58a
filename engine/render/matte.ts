import { smoothstep } from '../geometry/scalar';
import type { Mask } from '../picture/raster';
import { blankPatch, boxAround, soften, type Patch } from './patch';

/** A value for each byte. */
export const tableOf = (value: (byte: number) => number): Float32Array =>
  Float32Array.from({ length: 256 }, (_, byte) => value(byte));

/**
 * A matte from a mask's bytes through a table, kept to where `only` holds.
 * It spans what is not zero, and a margin. Undefined if all is.
 */
export function matteOf(
  { width, height, data }: Mask,
  shares: Float32Array,
  margin: number,
  only?: { mask: Mask; is: number },
): Patch | undefined {
  const [filter, wanted] = [only?.mask.data, only?.is];
  const shareAt = (index: number): number => (!filter || filter[index] === wanted ? shares[data[index]] : 0);
  const corners: { x: number; y: number }[] = [];
  for (let y = 0; y < height; y += 2) {
    let [left, right] = [0, width - 1];
    while (left <= right && !shareAt(y * width + left)) left += 2;
    if (left > right) continue;
    while (!shareAt(y * width + right)) right--;
    corners.push({ x: left, y }, { x: right, y });
  }
  if (!corners.length) return undefined;

  const matte = blankPatch(boxAround(corners, margin, { width, height }));
  const { box, field } = matte;
  for (let y = box.y, at = 0; y < box.y + box.height; y++) {
    for (let index = y * width + box.x, end = index + box.width; index < end; index++)
      field.data[at++] = shareAt(index);
  }
  return matte;
}

/** Turns the steps of a hard matte into a clean curve, which also holds when it is enlarged. */
export function smoothed(matte: Patch): Patch {
  const soft = soften(matte, 1.15);
  const { data } = soft.field;
  for (let at = 0; at < data.length; at++) data[at] = smoothstep(0.12, 0.85, data[at]);
  return soft;
}
