import type { Attributes } from '@tryon/contract';
import { clamp } from '../geometry/scalar';

/** A pixel of the garment: RGB from 0 to 1, and how surely it is the garment's. */
export type Swatch = [red: number, green: number, blue: number, weight: number];

const LIGHT_STEPS = 10;
const TINT_STEPS = 21;
const BUCKETS = 512;
/** Tints are stretched below this, since navy, black and charcoal lie close together. */
const FAINT_TINT = 0.1;

/** From 0 to `steps` - 1, kept just under the end so that the next step exists. */
const stepOf = (share: number, steps: number): number => clamp(share * (steps - 1), 0, steps - 1.0001);
const tintStep = (tint: number): number =>
  stepOf((Math.asinh(tint / FAINT_TINT) / Math.asinh(1 / FAINT_TINT) + 1) / 2, TINT_STEPS);

function histogram(swatches: Swatch[]): Float32Array {
  const bins = new Float32Array(LIGHT_STEPS * TINT_STEPS * TINT_STEPS);
  const shareOf = (place: number, next: number): number => (next ? place % 1 : 1 - (place % 1));
  for (const [red, green, blue, weight] of swatches) {
    const luma = 0.299 * red + 0.587 * green + 0.114 * blue;
    const [y, u, v] = [stepOf(luma, LIGHT_STEPS), tintStep((blue - luma) / 0.886), tintStep((red - luma) / 0.701)];
    for (let corner = 0; corner < 8; corner++) {
      const [nextY, nextU, nextV] = [corner >> 2, (corner >> 1) & 1, corner & 1];
      const bin = ((Math.floor(y) + nextY) * TINT_STEPS + Math.floor(u) + nextU) * TINT_STEPS + Math.floor(v) + nextV;
      bins[bin] += weight * shareOf(y, nextY) * shareOf(u, nextU) * shareOf(v, nextV);
    }
  }
  return bins;
}

/**
 * A vector whose cosine with another is the overlap of two garments' colours. A garment fills
 * few of the histogram's bins, so they are hashed, with signs, into a ninth of the room.
 */
export function colourSignature(swatches: Swatch[]): Float32Array {
  const signature = new Float32Array(BUCKETS);
  histogram(swatches).forEach((weight, bin) => {
    const hash = Math.imul(bin, 0x9e3779b1) >>> 22;
    signature[hash >> 1] += (hash & 1 ? 1 : -1) * Math.sqrt(weight);
  });
  return signature;
}

type Colour = Attributes['colour'];

function nameOf([red, green, blue]: Swatch): Colour {
  const value = Math.max(red, green, blue);
  const chroma = value - Math.min(red, green, blue);
  const hue = ((Math.atan2(Math.sqrt(3) * (green - blue), 2 * red - green - blue) * 180) / Math.PI + 360) % 360;
  const saturation = chroma / (value || 1);
  if (chroma < 0.055 || (saturation < 0.16 && chroma < 0.08))
    return value < 0.3 ? 'black' : value < 0.76 ? 'grey' : 'white';
  if (hue < 14 || hue >= 340) return value > 0.68 && saturation < 0.62 ? 'pink' : 'red';
  if (hue < 72 && value < 0.58) return hue < 46 ? 'brown' : 'green';
  if (hue < 54 && saturation < 0.4) return 'beige';
  if (hue < 40) return value < 0.8 ? 'brown' : 'orange';
  if (hue < 72) return 'yellow';
  if (hue < 182) return 'green';
  if (hue < 246) return 'blue';
  return hue < 305 || value < 0.62 ? 'purple' : 'pink';
}

/** The colour that covers most of the garment. */
export function mainColour(swatches: Swatch[]): Colour {
  const weights = new Map<Colour, number>();
  for (const swatch of swatches) {
    const name = nameOf(swatch);
    weights.set(name, (weights.get(name) ?? 0) + swatch[3]);
  }
  return [...weights].sort(([, a], [, b]) => b - a)[0][0];
}
