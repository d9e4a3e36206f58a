import { Tensor } from 'onnxruntime-node';
import { smoothstep } from '../geometry/scalar';
import type { Models } from '../models/models';
import { imageTensor } from '../models/onnx';
import { components } from '../picture/components';
import { type Field, newField, newMask, type Picture, type Size, rasterOf } from '../picture/raster';
import { resizeOpaque } from '../picture/resize';

/** On a larger garment, the head's outline would stray by more pixels than the edge network was trained on. */
const LARGEST = 840;
const STRIDE = 8;

/** In the network's logits. */
export const SURE = 8;

/** Removes specks of ground in the cloth, and of cloth on the ground. It finds them in cells of two by two pixels. */
function despeckle(outline: Field): Field {
  const { width, height, data } = outline;
  const cells = newMask({ width: width / 2, height: height / 2 });
  const firstOf = (cell: number): number => 4 * cell - 2 * (cell % cells.width);
  for (let cell = 0; cell < cells.data.length; cell++) {
    const i = firstOf(cell);
    cells.data[cell] = Number(Math.max(data[i], data[i + 1], data[i + width], data[i + width + 1]) > 0);
  }
  const pieces = components(cells);
  const area = pieces.find(({ value }) => value)?.pixels.length ?? 0;
  for (const { value, pixels } of pieces) {
    if (pixels.length > (value ? 0.004 : 0.0002) * area) continue;
    const reach = value ? 0 : 1;
    for (const cell of pixels) {
      for (let row = -reach; row < 2 + reach; row++) {
        const start = Math.max(firstOf(cell) + row * width - reach, 0);
        data.fill(value ? -SURE : SURE, start, start + 2 + 2 * reach);
      }
    }
  }
  return outline;
}

/**
 * Moves a coarse outline onto the picture's real edges. The result covers the picture, and is above zero on the
 * cloth. `coarseAt` gives the chance of cloth over the picture, at the size it is asked for.
 */
export async function sharpenOutline(
  models: Models,
  picture: Picture,
  coarseAt: (size: Size) => Field,
): Promise<Field> {
  const long = Math.max(picture.width, picture.height);
  const zoom = Math.min(1, LARGEST / long);
  const strides = (length: number): number => Math.max(2, Math.round((length * zoom) / STRIDE)) * STRIDE;
  const size = { width: strides(picture.width), height: strides(picture.height) };
  const [view, network] = await Promise.all([resizeOpaque(picture, size), models.head('garment-edges')]);
  const coarse = new Tensor(coarseAt(size).data, [1, 1, size.height, size.width]);
  const { logits } = await network.run({ image: imageTensor(view), coarse });
  return despeckle(rasterOf(size, logits.data as Float32Array));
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
