import { existsSync, readFileSync } from 'node:fs';
import { crc32 } from 'node:zlib';
import { MAX_STORED_SIDE, MAX_UPLOAD_BYTES } from '@tryon/contract';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { decodeUpload } from './decode';
import { encodePicture } from './encode';
import { fitWithin } from './resize';

const plain = (width, height, background = 'red') => sharp({ create: { width, height, channels: 4, background } });
const noisy = () =>
  sharp({ create: { width: 300, height: 300, channels: 3, noise: { type: 'gaussian', mean: 128, sigma: 30 } } });
const refusal = async (bytes) =>
  decodeUpload(await bytes).then(
    () => 'accepted',
    ({ code }) => code,
  );

test.each(['jpeg', 'png', 'webp'])('a %s is turned upright, and stored without its metadata', async (format) => {
  const redAtLeft = plain(40, 20, 'blue').composite([{ input: await plain(20, 20).png().toBuffer(), left: 0, top: 0 }]);
  const picture = await decodeUpload(await redAtLeft.withMetadata({ orientation: 6 }).toFormat(format).toBuffer());
  expect(picture).toMatchObject({ width: 20, height: 40 });
  expect(picture.data[0]).toBeGreaterThan(200);
  expect((await sharp((await encodePicture(picture)).bytes).metadata()).exif).toBeUndefined();
});

test.each(['jpeg', 'png', 'webp'])('a cut %s is refused as damaged', async (format) => {
  const bytes = await noisy().toFormat(format).toBuffer();
  expect(await refusal(bytes.subarray(0, bytes.length >> 1))).toBe('damaged_picture');
});

test('files that are no picture of ours are refused with their reason', async () => {
  expect(await refusal(new Uint8Array())).toBe('empty_file');
  expect(await refusal(new Uint8Array(MAX_UPLOAD_BYTES + 1))).toBe('file_too_large');
  expect(await refusal(Buffer.from('Dear shop, where is my parcel?'))).toBe('unsupported_format');
  expect(await refusal(Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'))).toBe(
    'unsupported_format',
  );
  expect(await refusal(plain(9, 9).gif().toBuffer())).toBe('unsupported_format');
});

test('too many pixels are refused from the header alone', async () => {
  const png = await plain(9, 9).png().toBuffer();
  for (const at of [16, 20]) png.writeUInt32BE(20_000, at);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  expect(await refusal(png)).toBe('too_many_pixels');
});

test('a long picture is shrunk, and a clear one stays clear', async () => {
  const picture = await decodeUpload(await plain(8192, 20, '#ff000080').png().toBuffer());
  expect(picture).toMatchObject({ width: MAX_STORED_SIDE, height: 10 });
  expect(Math.abs(picture.data[3] - 128)).toBeLessThan(2);
  expect((await encodePicture(picture)).type).toBe('image/png');
});

const images = new URL('../../../shared/data/images/', import.meta.url);

describe.skipIf(!existsSync(images))('on the files in ../shared/data/images, if it is there', () => {
  const read = (name) => readFileSync(new URL(name, images));

  test('each reads upright, as RGBA', async () => {
    // The 200-megapixel photo is slow to decode, so the benchmark reads it.
    const files = Object.entries(JSON.parse(read('expected.json')).images).filter(([, { width }]) => width < 10_000);
    for (const [name, size] of files) {
      const { width, height, data } = await decodeUpload(read(name));
      expect({ name, width, height }).toEqual({ name, ...fitWithin(size, MAX_STORED_SIDE) });
      expect(data.length).toBe(4 * width * height);
    }
  });

  test.each([2, 3, 4, 5, 6, 7, 8])('EXIF turn %i looks like the upright file', async (turn) => {
    const [upright, turned] = await Promise.all(
      [1, turn].map((each) => decodeUpload(read(`exif-orientation-${each}.jpg`), 60)),
    );
    const difference = upright.data.reduce((sum, value, index) => sum + Math.abs(value - turned.data[index]), 0);
    expect(difference / upright.data.length).toBeLessThan(3);
  });
});
