import { pixelOf, pixelsOf } from './pixel';
import { type Mask, newPicture, type Picture, type Size, rasterOf } from './raster';

/** Red, green and blue, each multiplied by the pixel's weight, then that weight. */
interface Level extends Size {
  data: Float32Array;
}

const STRIDE = 4;

function halve({ width, height, data }: Level): Level {
  const size = { width: Math.ceil(width / 2), height: Math.ceil(height / 2) };
  const sums = new Float32Array(size.width * size.height * STRIDE);
  for (let y = 0, from = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const to = ((y >> 1) * size.width + (x >> 1)) * STRIDE;
      for (let c = 0; c < STRIDE; c++) sums[to + c] += data[from++];
    }
  }
  for (let i = 0; i < sums.length; i += STRIDE) {
    const weight = sums[i + STRIDE - 1];
    if (weight > 1) for (let c = 0; c < STRIDE; c++) sums[i + c] /= weight;
  }
  return rasterOf(size, sums);
}

/** Push-pull: tops up each pixel's weight to 1 from ever coarser copies. */
function complete(level: Level): void {
  const { width, height, data } = level;
  if (width === 1 && height === 1) {
    const weight = data[STRIDE - 1] || 1;
    for (let c = 0; c < STRIDE; c++) data[c] /= weight;
    return;
  }
  const coarse = halve(level);
  complete(coarse);
  const from = coarse.data;
  const beside = (place: number, length: number): number =>
    place & 1 ? Math.min((place >> 1) + 1, length - 1) : Math.max((place >> 1) - 1, 0);
  for (let y = 0, i = 0; y < height; y++) {
    const nearRow = (y >> 1) * coarse.width * STRIDE;
    const farRow = beside(y, coarse.height) * coarse.width * STRIDE;
    for (let x = 0; x < width; x++, i += STRIDE) {
      const missing = (1 - data[i + STRIDE - 1]) / 16;
      if (missing <= 0) continue;
      const near = (x >> 1) * STRIDE;
      const far = beside(x, coarse.width) * STRIDE;
      for (let c = 0; c < STRIDE - 1; c++) {
        const sides = from[nearRow + far + c] + from[farRow + near + c];
        data[i + c] += missing * (9 * from[nearRow + near + c] + 3 * sides + from[farRow + far + c]);
      }
    }
  }
}

/** Spreads colour smoothly from where `known` is 255 to where it is 0, and blends between. The result is opaque. */
export function fillPicture(picture: Picture, known: Mask): Picture {
  const data = new Float32Array(picture.data.length);
  for (let i = 0; i < known.data.length; i++) {
    if (known.data[i] === 0) continue;
    const weight = known.data[i] / 255;
    for (let c = 4 * i; c < 4 * i + 3; c++) data[c] = picture.data[c] * weight;
    data[4 * i + 3] = weight;
  }
  complete(rasterOf(picture, data));
  const result = newPicture(picture);
  const pixels = pixelsOf(result);
  for (let i = 0; i < pixels.length; i++) pixels[i] = pixelOf(data[4 * i], data[4 * i + 1], data[4 * i + 2]);
  return result;
}
