import { crc32, deflateSync } from 'node:zlib';
import sharp from 'sharp';
import type { Picture } from './raster';
import { fromSharp, toSharp } from './resize';

/** The signature and the header chunk. */
const PNG_HEAD_BYTES = 33;

/** Converts pixels from an ICC profile to sRGB. sharp takes a profile only from a file, so they pass through a PNG. */
export async function fromProfile(picture: Picture, profile: Uint8Array): Promise<Picture> {
  const png = await toSharp(picture).png({ compressionLevel: 0 }).toBuffer();
  const content = Buffer.concat([Buffer.from('iCCPicc\0\0'), deflateSync(profile)]);
  const [length, checksum] = [Buffer.alloc(4), Buffer.alloc(4)];
  length.writeUInt32BE(content.length - 'iCCP'.length);
  checksum.writeUInt32BE(crc32(content));
  const parts = [png.subarray(0, PNG_HEAD_BYTES), length, content, checksum, png.subarray(PNG_HEAD_BYTES)];
  return fromSharp(sharp(Buffer.concat(parts)));
}
