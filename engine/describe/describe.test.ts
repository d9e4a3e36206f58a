import sharp from 'sharp';
import { beforeAll, expect, test } from 'vitest';
import { loadModels } from '../models/models';
import { drawGarment } from '../samples/garments';
import { mainColour } from './colour';
import { describe } from './describe';
import { likenessFloor } from './likeness';

let models, striped, stripedTop, redTop, jeans;
const likeness = (a, b) => a.embedding.reduce((sum, value, i) => sum + value * b.embedding[i], 0);

beforeAll(async () => {
  models = await loadModels();
  const width = 450;
  striped = await drawGarment('longSleeve', { width });
  stripedTop = await describe(models, striped);
  redTop = await describe(models, await drawGarment('longSleeve', { width, colour: '#b3262f', pattern: 'plain' }));
  jeans = await describe(models, await drawGarment('jeans', { width }));
});

test('names the category, colour and pattern', async () => {
  expect(stripedTop.attributes).toMatchObject({ category: 'tops', colour: 'blue', pattern: 'striped' });
  expect(redTop.attributes).toMatchObject({ category: 'tops', colour: 'red', pattern: 'plain' });
  expect(jeans.attributes).toMatchObject({ category: 'bottoms', colour: 'blue', pattern: 'plain' });
  expect(likeness(jeans, jeans)).toBeCloseTo(1);
  expect((await sharp(jeans.thumbnail).metadata()).format).toBe('jpeg');
});

test.each([
  ['a close-up', () => sharp(striped).extract({ left: 60, top: 90, width: 220, height: 240 }).jpeg().toBuffer()],
  [
    'a small part of a page',
    () => sharp(striped).extend({ top: 100, bottom: 700, left: 120, right: 120, background: '#eee' }).png().toBuffer(),
  ],
  ['a clear ground', () => drawGarment('longSleeve', { width: 450, ground: 'none' })],
])('knows a garment again in %s', async (_, view) => {
  const again = await describe(models, await view());
  const others = [likeness(again, redTop), likeness(again, jeans), likenessFloor('tops')];
  expect(likeness(again, stripedTop)).toBeGreaterThan(Math.max(...others));
});

test('another top is closer than jeans of the same colour', () => {
  expect(likeness(stripedTop, redTop)).toBeGreaterThan(likeness(stripedTop, jeans));
});

test.each([
  [400, 400],
  [1, 1],
  [2000, 1],
])('a blank picture of %i x %i is like no garment', async (width, height) => {
  const blank = await describe(
    models,
    await sharp({ create: { width, height, channels: 3, background: '#b3262f' } })
      .png()
      .toBuffer(),
  );
  expect(blank.attributes.category).toBe('other');
  expect(likeness(blank, redTop)).toBeLessThan(likenessFloor('other'));
});

test('refuses what is no picture', async () => {
  await expect(describe(models, Buffer.from('text'))).rejects.toMatchObject({ code: 'unsupported_format' });
});

// prettier-ignore
test.each(Object.entries({
  black: [30, 30, 34], white: [240, 238, 232], grey: [128, 130, 134], beige: [214, 196, 165], brown: [110, 70, 40],
  red: [120, 25, 45], pink: [240, 170, 190], orange: [240, 130, 30], yellow: [228, 240, 150], green: [85, 95, 45],
  blue: [28, 34, 62], purple: [110, 60, 160],
}))('calls %s by its name', (name, rgb) => {
  expect(mainColour([[...rgb.map((value) => value / 255), 1]])).toBe(name);
});
