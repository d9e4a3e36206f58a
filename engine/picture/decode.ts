import { MAX_STORED_SIDE, MAX_UPLOAD_BYTES, MAX_UPLOAD_PIXELS, Refusal } from '@tryon/contract';
import sharp, { type Metadata } from 'sharp';
import { decodeHeic } from './heic';
import type { Picture } from './raster';
import { fromSharp } from './resize';

// libvips would keep recent pictures, which are large, private, and never asked for twice.
sharp.cache(false);
const FORMATS = ['jpeg', 'png', 'webp', 'heif'];

const unsupported = (cause?: unknown): Refusal =>
  new Refusal('unsupported_format', 'The file is not a JPEG, PNG, WebP or HEIC picture.', { cause });

const damaged = (cause: unknown): Refusal =>
  new Refusal('damaged_picture', 'The picture is damaged or incomplete.', { cause });

async function readHeader(upload: Uint8Array): Promise<Metadata> {
  if (upload.length === 0) throw new Refusal('empty_file', 'The file is empty.');
  if (upload.length > MAX_UPLOAD_BYTES) {
    throw new Refusal('file_too_large', `The file is larger than ${MAX_UPLOAD_BYTES / 2 ** 20} MB.`);
  }
  const header = await sharp(upload, { limitInputPixels: false })
    .metadata()
    .catch((error: Error) => {
      throw error.message.includes('unsupported image format') ? unsupported(error) : damaged(error);
    });
  if (!FORMATS.includes(header.format)) throw unsupported();
  if (header.width * header.height > MAX_UPLOAD_PIXELS) {
    throw new Refusal('too_many_pixels', `The picture has more than ${MAX_UPLOAD_PIXELS / 1e6} megapixels.`);
  }
  return header;
}

/** Reads a picture that the engine itself encoded, so with no limits. */
export const decodePicture = (bytes: Uint8Array, longSide = MAX_STORED_SIDE): Promise<Picture> =>
  fromSharp(
    sharp(bytes, { limitInputPixels: MAX_UPLOAD_PIXELS, autoOrient: true, failOn: 'error' })
      .resize(longSide, longSide, { fit: 'inside', withoutEnlargement: true })
      .toColourspace('srgb'),
  );

/** Upright, in sRGB, with its alpha, and shrunk to `longSide`. A file that cannot be used throws a Refusal. */
export async function decodeUpload(upload: Uint8Array, longSide = MAX_STORED_SIDE): Promise<Picture> {
  const header = await readHeader(upload);
  try {
    return await (header.compression === 'hevc'
      ? decodeHeic(upload, longSide, header.icc)
      : decodePicture(upload, longSide));
  } catch (error) {
    throw damaged(error);
  }
}
