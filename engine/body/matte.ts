import { clamp, mix, smoothstep } from '../geometry/scalar';
import { distanceToBorder, STEPS_PER_PIXEL } from '../picture/distance';
import { type Mask, type Picture, copyOf } from '../picture/raster';
import { spiral } from './palette';

/** How far, in pixels, a matte may be soft on each side of a mask's outline. */
export interface Band {
  inward: number;
  outward: number;
}

const PICKS = 4;
/** Below this distance between two colours, a mix of them cannot be told from noise. */
const LEAST_CONTRAST = 14;
const NOISE = 7;

/**
 * Explains a pixel as a mix of one sure pixel inside and one outside, over all such pairs, and gives the share of the
 * inside. Pairs that explain it badly, or hardly differ, yield to the guess.
 */
function unmix(data: Uint8Array, pixel: number, inner: number[], outer: number[], guess: number): number {
  let total = 0.02;
  let sum = total * guess;
  for (const behind of outer) {
    const red = data[4 * pixel] - data[4 * behind];
    const green = data[4 * pixel + 1] - data[4 * behind + 1];
    const blue = data[4 * pixel + 2] - data[4 * behind + 2];
    for (const front of inner) {
      const toRed = data[4 * front] - data[4 * behind];
      const toGreen = data[4 * front + 1] - data[4 * behind + 1];
      const toBlue = data[4 * front + 2] - data[4 * behind + 2];
      const contrast = toRed * toRed + toGreen * toGreen + toBlue * toBlue + 1;
      const share = clamp((red * toRed + green * toGreen + blue * toBlue) / contrast, 0, 1);
      const miss = (red - share * toRed) ** 2 + (green - share * toGreen) ** 2 + (blue - share * toBlue) ** 2;
      const fit = 1 / (1 + miss / (NOISE * NOISE));
      const weight = fit * fit * smoothstep(LEAST_CONTRAST ** 2, 9 * LEAST_CONTRAST ** 2, contrast);
      total += weight;
      sum += weight * share;
    }
  }
  return sum / total;
}

/** A soft version of a hard mask, from the colours on both sides of its outline. */
export function matteOf(picture: Picture, mask: Mask, { inward, outward }: Band): Mask {
  const { width, height, data } = picture;
  const toOutline = distanceToBorder(mask).data;
  const offsets = spiral(64, 2 * (inward + outward) + 4);
  const [inSteps, outSteps] = [inward * STEPS_PER_PIXEL, outward * STEPS_PER_PIXEL];
  const matte = copyOf(mask);
  for (let pixel = 0; pixel < toOutline.length; pixel++) {
    const within = mask.data[pixel] > 0;
    if (toOutline[pixel] > (within ? inSteps : outSteps)) continue;
    const x = pixel % width;
    const y = (pixel - x) / width;
    const inner: number[] = [];
    const outer: number[] = [];
    for (let k = 0; k < offsets.length && inner.length + outer.length < 2 * PICKS; k += 2) {
      const other = clamp(y + offsets[k + 1], 0, height - 1) * width + clamp(x + offsets[k], 0, width - 1);
      const side = mask.data[other] ? inner : outer;
      if (side.length < PICKS && 2 * toOutline[other] > (side === inner ? inSteps : outSteps) + STEPS_PER_PIXEL)
        side.push(other);
    }
    const certainty = Math.min(toOutline[pixel] / STEPS_PER_PIXEL / 4, 0.5);
    const guess = within ? 0.5 + certainty : 0.5 - certainty;
    const share = clamp(1.16 * unmix(data, pixel, inner, outer, guess) - 0.08, 0, 1);
    const depth = toOutline[pixel] / ((within ? inSteps : outSteps) + STEPS_PER_PIXEL);
    matte.data[pixel] = mix(255 * share, mask.data[pixel], smoothstep(0.6, 1, depth)) + 0.5;
  }
  return matte;
}
