import type { Sharp } from 'sharp';
import type { EncodedPicture, WithThumbnail } from '../engine';
import { pixelsOf } from './pixel';
import { type Picture } from './raster';
import { fitWithin, toSharp } from './resize';

const THUMBNAIL_SIDE = 512;

// Optimised Huffman tables save a few per cent, for nearly twice the time.
const ENCODERS: Record<EncodedPicture['type'], (image: Sharp) => Sharp> = {
  'image/jpeg': (image) => image.jpeg({ quality: 95, chromaSubsampling: '4:4:4', optimiseCoding: false }),
  'image/png': (image) => image.png({ compressionLevel: 2 }),
  'image/webp': (image) => image.webp({ quality: 92, effort: 1 }),
};

export function isOpaque(picture: Picture): boolean {
  const pixels = pixelsOf(picture);
  for (let i = 0; i < pixels.length; i++) if (pixels[i] >> 24 !== -1) return false;
  return true;
}

/** JPEG, or PNG for a picture with clear parts, unless told. */
export async function encodePicture(
  picture: Picture,
  type: EncodedPicture['type'] = isOpaque(picture) ? 'image/jpeg' : 'image/png',
): Promise<EncodedPicture> {
  const image = type === 'image/jpeg' ? toSharp(picture).removeAlpha() : toSharp(picture);
  return { bytes: await ENCODERS[type](image).toBuffer(), type, width: picture.width, height: picture.height };
}

/** JPEG, on white. */
export const thumbnailOf = (picture: Picture): Promise<Uint8Array> =>
  toSharp(picture)
    .flatten({ background: 'white' })
    .resize(fitWithin(picture, THUMBNAIL_SIDE))
    .jpeg({ quality: 82 })
    .toBuffer();

export async function withThumbnail(whole: Picture, type?: EncodedPicture['type']): Promise<WithThumbnail> {
  const [picture, thumbnail] = await Promise.all([encodePicture(whole, type), thumbnailOf(whole)]);
  return { picture, thumbnail };
}
