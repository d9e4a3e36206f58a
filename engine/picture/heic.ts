import decode from 'heic-decode';
import type { Picture } from './raster';
import { fitWithin, resize } from './resize';

export async function decodeHeic(upload: Uint8Array, longSide: number): Promise<Picture> {
  const { width, height, data } = await decode({ buffer: upload });
  return resize({ width, height, data: new Uint8Array(data.buffer) }, fitWithin({ width, height }, longSide));
}
