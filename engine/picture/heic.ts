import { decodeTiles } from './heic-tiles';
import { fromProfile } from './profile';
import type { Picture } from './raster';
import { fitWithin, resize } from './resize';

export async function decodeHeic(upload: Uint8Array, longSide: number, profile?: Uint8Array): Promise<Picture> {
  const decoded = decodeTiles(upload, longSide);
  const picture = await resize(decoded, fitWithin(decoded, longSide));
  return profile ? fromProfile(picture, profile) : picture;
}
