import type { Mask, Picture } from '../picture/raster';
import { REGION_COUNT } from './chances';

/** Marks, among regions, a pixel whose region is in doubt. */
export const UNSURE = REGION_COUNT;

const SWATCHES = 64;
const TOLERANCE = 11;

/** Offsets in a sunflower's spiral, denser near the middle, as x and y in turn. */
export function spiral(count: number, radius: number): Int32Array {
  const offsets = new Int32Array(2 * count);
  for (let k = 0; k < count; k++) {
    const reach = 1.5 + (radius - 1.5) * (k / count);
    offsets.set([Math.round(reach * Math.cos(2.39996 * k)), Math.round(reach * Math.sin(2.39996 * k))], 2 * k);
  }
  return offsets;
}

/** From 1 for two pixels of one colour towards 0. Light and shade count for less than hue. */
export function resemblance(data: Uint8Array, a: number, b: number): number {
  const red = data[4 * a] - data[4 * b];
  const green = data[4 * a + 1] - data[4 * b + 1];
  const blue = data[4 * a + 2] - data[4 * b + 2];
  const sum = red + green + blue;
  const nearness = 1 / (1 + (red * red + green * green + blue * blue - 0.26 * sum * sum) / (TOLERANCE * TOLERANCE));
  return nearness * nearness;
}

/** Gives how much a pixel resembles the sure pixels of a region, all over the picture. */
export function paletteOf({ data }: Picture, sure: Mask): (pixel: number, region: number) => number {
  const members = Array.from({ length: REGION_COUNT + 1 }, (): number[] => []);
  for (let pixel = 0; pixel < sure.data.length; pixel += 7) members[sure.data[pixel]].push(pixel);
  const swatches = members.map((pixels) =>
    Int32Array.from(
      { length: pixels.length && SWATCHES },
      (_, k) => pixels[Math.floor(((k + 0.5) / SWATCHES) * pixels.length)],
    ),
  );
  const known = new Float32Array(REGION_COUNT << 15);
  return (pixel, region) => {
    const key =
      (region << 15) | ((data[4 * pixel] >> 3) << 10) | ((data[4 * pixel + 1] >> 3) << 5) | (data[4 * pixel + 2] >> 3);
    if (known[key] === 0) {
      // A region with no sure pixel could be any colour.
      let total = swatches[region].length > 0 ? 0 : 0.01 * SWATCHES;
      for (const swatch of swatches[region]) total += resemblance(data, pixel, swatch);
      known[key] = total / SWATCHES;
    }
    return known[key];
  };
}
