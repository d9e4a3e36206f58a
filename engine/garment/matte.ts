import { Tensor } from 'onnxruntime-node';
import { clamp, smoothstep } from '../geometry/scalar';
import type { Models } from '../models/models';
import { imageTensor } from '../models/onnx';
import { type Field, newField, type Picture, type Size } from '../picture/raster';
import { resize, resizeField } from '../picture/resize';

/** The edge network works on a garment of about this size: the head's outline then strays by the pixels it was trained on. */
const [SMALLEST, LARGEST] = [560, 840];
const STRIDE = 8;

/**
 * Moves a coarse outline onto the picture's real edges. The result has the picture's size, and is above zero on the
 * cloth. `coarseAt` gives the chance of cloth over the picture, at the size it is asked for.
 */
export async function sharpenOutline(
  models: Models,
  picture: Picture,
  coarseAt: (size: Size) => Field,
): Promise<Field> {
  const long = Math.max(picture.width, picture.height);
  const zoom = clamp(long, SMALLEST, LARGEST) / long;
  const strides = (length: number): number => Math.max(2, Math.round((length * zoom) / STRIDE)) * STRIDE;
  const size = { width: strides(picture.width), height: strides(picture.height) };
  const [view, network] = await Promise.all([resize(picture, size), models.head('garment-edges')]);
  const coarse = new Tensor(coarseAt(size).data, [1, 1, size.height, size.width]);
  const { logits } = await network.run({ image: imageTensor(view), coarse });
  return resizeField({ ...size, data: logits.data as Float32Array }, picture);
}

/** An edge about a pixel wide, however sure the network was, and drawn in a little so that no ground clings to it. */
export function crispMatte({ width, height, data }: Field): Field {
  const matte = newField({ width, height });
  for (let y = 0, i = 0; y < height; y++) {
    for (let x = 0; x < width; x++, i++) {
      if (Math.abs(data[i]) > 6) {
        matte.data[i] = Number(data[i] > 0);
        continue;
      }
      const across = data[x < width - 1 ? i + 1 : i] - data[x > 0 ? i - 1 : i];
      const down = data[y < height - 1 ? i + width : i] - data[y > 0 ? i - width : i];
      const pixelsInside = (2 * data[i]) / (Math.sqrt(across * across + down * down) + 1e-3);
      matte.data[i] = smoothstep(-0.8, 1.2, pixelsInside);
    }
  }
  return matte;
}
