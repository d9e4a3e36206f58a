import { beforeAll, expect, test } from 'vitest';
import { analyseBody } from '../body/analyse';
import { findBody } from '../body/framing';
import { measureFigure } from '../fit/figure/figure';
import { middle, span } from '../geometry/point';
import { loadModels } from '../models/models';
import { channel, boundsOf, toMask } from '../picture/convert';
import { decodeUpload } from '../picture/decode';
import { newPicture } from '../picture/raster';
import { crop, growBox } from '../picture/resize';
import { drawFigure } from '../samples/figure';
import { drawGarment } from '../samples/garments';
import { placeAccessory } from './place';

let full;
let half;
beforeAll(async () => {
  const models = await loadModels();
  full = await analyseBody(models, await findBody(models, await decodeUpload(await drawFigure())));
  half = await analyseBody(models, await findBody(models, await decodeUpload(await drawFigure({ view: 'half' }))));
});

async function drawn(sample) {
  const picture = await decodeUpload(await drawGarment(sample, { ground: 'none' }));
  return crop(picture, growBox(boundsOf(toMask(channel(picture, 3))), 4));
}

const strip = (width, height) => ({ width, height, data: newPicture({ width, height }).data.fill(200) });
const place = (body, kind, cutout) =>
  placeAccessory(body, measureFigure(body), { kind, category: 'accessories', cutout });

function extent({ rows }) {
  const [xs, ys] = ['x', 'y'].map((axis) => rows.flat().map(({ to }) => to[axis]));
  return { left: Math.min(...xs), right: Math.max(...xs), top: Math.min(...ys), bottom: Math.max(...ys) };
}

const covers = ({ left, right, top, bottom }, { x, y }) => x > left && x < right && y > top && y < bottom;

test('glasses cover both eyes and leave the mouth', async () => {
  const box = extent((await place(half, 'glasses', await drawn('sunglasses'))).stickers[0]);
  const { eye, mouth } = half.pose;
  expect([eye.left, eye.right, middle(mouth)].map((point) => covers(box, point))).toEqual([true, true, false]);
  expect((box.right - box.left) / span(eye)).toBeCloseTo(2.2, 0);
});

test('a hat covers the crown and ends above the eyes', async () => {
  const box = extent((await place(half, 'hat', await drawn('hat'))).stickers[0]);
  expect(covers(box, { x: half.pose.nose.x, y: half.face.y - 0.4 * half.face.height })).toBe(true);
  expect(box.bottom).toBeLessThan(middle(half.pose.eye).y);
});

test('each foot gets a shoe, and a photo without feet is refused', async () => {
  const trainer = await drawn('trainer');
  const boxes = (await place(full, 'shoes', trainer)).stickers.map(extent).sort((a, b) => a.left - b.left);
  expect([covers(boxes[0], full.pose.toe.left), covers(boxes[1], full.pose.toe.right)]).toEqual([true, true]);
  await expect(place(half, 'shoes', trainer)).rejects.toMatchObject({ code: 'body_part_not_visible' });
});

test('a bag hangs from a hand, or from a strap where it would leave the photo', async () => {
  const bag = await drawn('handbag');
  const [carried] = (await place(full, 'bag', bag)).stickers.map(extent);
  expect(carried.top).toBeGreaterThan(full.pose.wrist.left.y);
  expect(carried.top).toBeLessThan(full.pose.wrist.left.y + 0.6 * span(full.pose.shoulder));
  const [strap, slung] = (await place(half, 'bag', bag)).stickers.map(extent);
  expect(strap.top).toBeLessThan(half.pose.shoulder.left.y);
  expect(slung.bottom).toBeLessThan(half.regions.height);
});

test.each([398, 399, 400])('a strap has the colour of a bag whose picture is %i pixels tall', async (height) => {
  const bag = newPicture({ width: 500, height });
  for (let y = 4; y < height - 4; y++) bag.data.fill(255, 4 * (y * 500 + 4), 4 * (y * 500 + 496));
  const [{ picture }] = (await place(half, 'bag', bag)).stickers;
  expect(picture.data[4 * (picture.width >> 1)]).toBeGreaterThan(240);
});

test('a belt spans the body between the elbows and the hips', async () => {
  const box = extent((await place(full, 'belt', strip(600, 40))).stickers[0]);
  expect(box.right - box.left).toBeGreaterThan(span(full.pose.hip));
  expect(box.top).toBeGreaterThan(full.pose.elbow.left.y - 20);
  expect(box.bottom).toBeLessThan(full.pose.hip.left.y + 20);
});

test.each(['tie', 'scarf'])('a %s hangs down the chest from below the mouth', async (kind) => {
  const boxes = (await place(half, kind, strip(80, 700))).stickers.map(extent);
  const [box] = boxes.sort((a, b) => b.bottom - a.bottom);
  expect(box.top).toBeGreaterThan(middle(half.pose.mouth).y);
  expect(box.bottom).toBeGreaterThan((half.pose.shoulder.left.y + half.pose.hip.left.y) / 2);
});

test.each(['hat', 'glasses', 'shoes'])('an empty cut-out is not put on as %s', async (kind) => {
  await expect(place(full, kind, newPicture({ width: 200, height: 100 }))).rejects.toMatchObject({
    code: 'garment_not_supported',
  });
});
