import { type Field, type Mask, newField, newPicture, type Picture, type Size } from './raster';

/** Interleaved values, each pixel's last being its weight, by which the others are multiplied. */
interface Level extends Size {
  data: Float32Array;
  stride: number;
}

function halve({ width, height, data, stride }: Level): Level {
  const size = { width: Math.ceil(width / 2), height: Math.ceil(height / 2) };
  const sums = new Float32Array(size.width * size.height * stride);
  for (let y = 0, from = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const to = ((y >> 1) * size.width + (x >> 1)) * stride;
      for (let c = 0; c < stride; c++) sums[to + c] += data[from++];
    }
  }
  for (let i = 0; i < sums.length; i += stride) {
    const weight = sums[i + stride - 1];
    if (weight > 1) for (let c = 0; c < stride; c++) sums[i + c] /= weight;
  }
  return { ...size, data: sums, stride };
}

/** Push-pull: tops up each pixel's weight to 1 from ever coarser copies. */
function complete(level: Level): void {
  const { width, height, data, stride } = level;
  if (width === 1 && height === 1) {
    const weight = data[stride - 1] || 1;
    for (let c = 0; c < stride; c++) data[c] /= weight;
    return;
  }
  const coarse = halve(level);
  complete(coarse);
  const from = coarse.data;
  const beside = (place: number, length: number): number =>
    place & 1 ? Math.min((place >> 1) + 1, length - 1) : Math.max((place >> 1) - 1, 0);
  for (let y = 0, i = 0; y < height; y++) {
    const nearRow = (y >> 1) * coarse.width * stride;
    const farRow = beside(y, coarse.height) * coarse.width * stride;
    for (let x = 0; x < width; x++, i += stride) {
      const missing = (1 - data[i + stride - 1]) / 16;
      if (missing <= 0) continue;
      const near = (x >> 1) * stride;
      const far = beside(x, coarse.width) * stride;
      for (let c = 0; c < stride - 1; c++) {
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
  complete({ ...picture, data, stride: 4 });
  const result = newPicture(picture);
  for (let i = 0; i < data.length; i++) result.data[i] = (i & 3) === 3 ? 255 : data[i] + 0.5;
  return result;
}

/** The same for a field. */
export function fillField(field: Field, known: Mask): Field {
  const data = new Float32Array(field.data.length * 2);
  for (let i = 0; i < known.data.length; i++) {
    if (known.data[i] === 0) continue;
    data[2 * i + 1] = known.data[i] / 255;
    data[2 * i] = field.data[i] * data[2 * i + 1];
  }
  complete({ ...field, data, stride: 2 });
  const result = newField(field);
  for (let i = 0; i < result.data.length; i++) result.data[i] = data[2 * i];
  return result;
}
