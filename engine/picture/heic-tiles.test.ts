import { existsSync, readFileSync } from 'node:fs';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { decodeTiles } from './heic-tiles';
import { fromProfile } from './profile';
import { fromSharp, resize } from './resize';

const images = new URL('../../../shared/data/images/', import.meta.url);
const read = (name) => readFileSync(new URL(name, images));

describe.skipIf(!existsSync(images))('on the phone photos in ../shared/data', () => {
  test.each(['iphone8plus-rotated-p3', 'iphone11pro-upright-p3', 'samsung-s22ultra-motion-photo'])(
    'the tiles of %s make the same picture as decoding it whole',
    async (name) => {
      const tiled = decodeTiles(read(`${name}.heic`), 1000);
      const whole = await resize(decodeTiles(read(`${name}.heic`), 4096), tiled);
      expect(tiled.height).toBeLessThan(1100);
      const difference = tiled.data.reduce((sum, value, index) => sum + Math.abs(value - whole.data[index]), 0);
      expect(difference / tiled.data.length).toBeLessThan(2);
    },
  );

  test('a cut file is refused', () => {
    expect(() => decodeTiles(read('iphone8plus-rotated-p3.heic').subarray(0, 100_000), 1000)).toThrow('libheif');
  });
});

test('Display P3 pixels become the sRGB colour that they stand for', async () => {
  const create = { width: 4, height: 4, channels: 3, background: { r: 200, g: 40, b: 60 } };
  const inP3 = await sharp({ create }).withIccProfile('p3').png().toBuffer();
  const stored = await fromSharp(sharp(inP3, { ignoreIcc: true }));
  const { data } = await fromProfile(stored, (await sharp(inP3).metadata()).icc);
  expect(stored.data[0]).toBeLessThan(190);
  [200, 40, 60, 255].forEach((value, channel) => expect(Math.abs(data[channel] - value)).toBeLessThan(3));
});
