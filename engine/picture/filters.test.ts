import fc from 'fast-check';
import { expect, test } from 'vitest';
import { blur } from './blur';
import { components } from './components';
import { boundsOf } from './convert';
import { dilate, distanceToBorder, erode, FAR, nearest, STEPS_PER_PIXEL } from './distance';
import { fillPicture } from './fill';
import { packing } from './pack';
import { newField, newMask, newPicture } from './raster';

const masks = fc
  .record({ width: fc.integer({ min: 1, max: 14 }), height: fc.integer({ min: 1, max: 14 }) })
  .chain((size) => {
    const length = size.width * size.height;
    const values = fc.array(fc.constantFrom(0, 0, 0, 0, 255), { minLength: length, maxLength: length });
    return values.map((data) => ({ ...size, data: Uint8Array.from(data) }));
  });
const forMasks = (check) => fc.assert(fc.property(masks, check), { seed: 1, numRuns: 60 });
const gap = (width, a, b) => Math.hypot((a % width) - (b % width), Math.floor(a / width) - Math.floor(b / width));
const leastGap = ({ width, data }, pixel, wanted) =>
  Math.min(...Array.from(data, (value, other) => (wanted(value) ? gap(width, pixel, other) : FAR)));

function drawn(make, width, height, valueAt) {
  const raster = make({ width, height });
  raster.data.forEach((_, pixel) => (raster.data[pixel] = valueAt(pixel % width, Math.floor(pixel / width))));
  return raster;
}

test('the nearest set pixel is the one that a full search finds', () =>
  forMasks((mask) => {
    const { distance, index } = nearest(mask);
    distance.data.forEach((found, pixel) => {
      expect(found).toBeCloseTo(
        leastGap(mask, pixel, (value) => value > 0),
        4,
      );
      if (found < FAR) expect(gap(mask.width, pixel, index[pixel])).toBeCloseTo(found, 4);
    });
  }));

test('the rough distance to a border is within a pixel of the true one', () =>
  forMasks((mask) => {
    distanceToBorder(mask).data.forEach((steps, pixel) => {
      const exact = leastGap(mask, pixel, (value) => value !== mask.data[pixel]);
      expect(Math.abs(steps / STEPS_PER_PIXEL - Math.min(exact, 85))).toBeLessThanOrEqual(1);
    });
  }));

test('components share out every pixel once, largest first', () =>
  forMasks((mask) => {
    const found = components(mask);
    expect(found.flatMap(({ pixels }) => [...pixels]).sort((a, b) => a - b)).toEqual([...mask.data.keys()]);
    expect(found.every(({ value, pixels }) => pixels.every((pixel) => mask.data[pixel] === value))).toBe(true);
    expect(found[0].pixels.length).toBeGreaterThanOrEqual(found.at(-1).pixels.length);
  }));

test('two pixels of one value side by side are in one component, and corners do not join', () => {
  forMasks((mask) => {
    const owners = [];
    components(mask).forEach(({ pixels }, owner) => pixels.forEach((pixel) => (owners[pixel] = owner)));
    owners.forEach((owner, pixel) => {
      for (const other of [pixel + 1, pixel + mask.width])
        if (gap(mask.width, pixel, other) === 1 && mask.data[other] === mask.data[pixel])
          expect(owners[other]).toBe(owner);
    });
  });
  expect(components(drawn(newMask, 4, 3, (x, y) => (x + y) % 2))).toHaveLength(12);
});

test('a square grows and shrinks by the radius', () => {
  const square = drawn(newMask, 30, 30, (x, y) => (x >= 10 && x < 20 && y >= 10 && y < 20 ? 255 : 0));
  expect(boundsOf(dilate(square, 3))).toEqual({ x: 7, y: 7, width: 16, height: 16 });
  expect(boundsOf(erode(square, 3))).toEqual({ x: 13, y: 13, width: 4, height: 4 });
});

test('a blur keeps the total and has the spread that was asked for', () => {
  const { data } = blur(
    drawn(newField, 81, 1, (x) => Number(x === 40)),
    5,
  );
  expect(data.reduce((sum, value) => sum + value)).toBeCloseTo(1, 4);
  expect(Math.sqrt(data.reduce((sum, value, x) => sum + value * (x - 40) ** 2, 0))).toBeCloseTo(5, 0);
});

test('a fill keeps what is known and takes nothing from the hole', () => {
  const known = drawn(newMask, 33, 21, (x) => (x < 8 || x > 24 ? 255 : 0));
  const picture = newPicture(known);
  known.data.forEach((seen, pixel) => picture.data.set(seen ? [10, 20, 30, 255] : [255, 0, 255, 255], 4 * pixel));
  expect([...fillPicture(picture, known).data.subarray(4 * 16, 4 * 17)]).toEqual([10, 20, 30, 255]);
});

test('a packed value comes back the same', () =>
  forMasks((mask) => {
    const value = { mask, plain: newMask({ width: 50, height: 9 }), points: [{ x: 0.5 }, null], field: newField(mask) };
    const { pack, unpack } = packing('one');
    expect(unpack(pack(value))).toEqual(value);
  }));

test('bytes of another version, or cut short, unpack to null', () => {
  const bytes = packing('one').pack({ mask: newMask({ width: 1000, height: 1000 }) });
  expect(bytes.length).toBeLessThan(200);
  expect(packing('two').unpack(bytes)).toBeNull();
  expect(packing('one').unpack(bytes.subarray(0, 30))).toBeNull();
});
