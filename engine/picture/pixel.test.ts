import fc from 'fast-check';
import { expect, test } from 'vitest';
import { blend, pixelOf } from './pixel';

const bytesOf = (pixel) => [...new Uint8Array(Int32Array.of(pixel).buffer)];

test('blending whole pixels mixes each channel as if it were alone', () =>
  fc.assert(
    fc.property(fc.integer(), fc.integer(), fc.integer({ min: 0, max: 256 }), (from, to, share) => {
      const mixed = bytesOf(from).map((level, c) => Math.round(level + ((bytesOf(to)[c] - level) * share) / 256));
      expect(bytesOf(blend(from, to, share))).toEqual(mixed);
    }),
    { seed: 1 },
  ));

test('a level out of range does not spill into the next channel', () => {
  expect(bytesOf(pixelOf(300, -20, 99.6))).toEqual([255, 0, 100, 255]);
});
