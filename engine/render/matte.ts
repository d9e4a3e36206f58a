import type { Mask } from '../picture/raster';
import { blankPatch, boxAround, type Patch } from './patch';

/** A value for each byte. */
export const tableOf = (value: (byte: number) => number): Float32Array =>
  Float32Array.from({ length: 256 }, (_, byte) => value(byte));

/**
 * A matte with smoothed edges from a mask's bytes through a table, kept to where `only` holds.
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
    const [above, below] = [y > 0 ? width : 0, y < height - 1 ? width : 0];
    for (let x = box.x, index = y * width + x; x < box.x + box.width; x++, index++, at++) {
      const beside = shareAt(x > 0 ? index - 1 : index) + shareAt(x < width - 1 ? index + 1 : index);
      field.data[at] = 0.36 * shareAt(index) + 0.16 * (beside + shareAt(index - above) + shareAt(index + below));
    }
  }
  return matte;
}
