import sharp, { type Sharp } from 'sharp';
import type { EncodedPicture, WithThumbnail } from '../engine';
import { type Picture, type Size } from './raster';
import { fitWithin, toSharp } from './resize';

const THUMBNAIL_SIDE = 512;

// Optimised Huffman tables save a few per cent, for nearly twice the time.
const ENCODERS: Record<EncodedPicture['type'], (image: Sharp) => Sharp> = {
  'image/jpeg': (image) => image.jpeg({ quality: 95, chromaSubsampling: '4:4:4', optimiseCoding: false }),
  'image/png': (image) => image.png({ compressionLevel: 2 }),
  'image/webp': (image) => image.webp({ quality: 92, effort: 1 }),
};

export function isOpaque({ data }: Picture): boolean {
  for (let i = 3; i < data.length; i += 4) if (data[i] < 255) return false;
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

const shrunk = (image: Sharp, size: Size, longSide: number): Promise<Uint8Array> =>
  image.flatten({ background: 'white' }).resize(fitWithin(size, longSide)).jpeg({ quality: 82 }).toBuffer();

/** JPEG, on white. */
export const thumbnailOf = (picture: Picture, longSide = THUMBNAIL_SIDE): Promise<Uint8Array> =>
  shrunk(toSharp(picture), picture, longSide);

export async function withThumbnail(picture: Picture, type?: EncodedPicture['type']): Promise<WithThumbnail> {
  const encoded = await encodePicture(picture, type);
  // A JPEG can be decoded straight to a fraction of its size, which is far quicker than shrinking its pixels.
  return { picture: encoded, thumbnail: await shrunk(sharp(encoded.bytes), picture, THUMBNAIL_SIDE) };
}
