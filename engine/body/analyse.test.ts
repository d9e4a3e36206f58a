import { beforeAll, expect, test } from 'vitest';
import { distance } from '../geometry/point';
import { loadModels } from '../models/models';
import { decodeUpload } from '../picture/decode';
import { newMask, newPicture } from '../picture/raster';
import { resize } from '../picture/resize';
import { labelAt } from '../picture/sample';
import { drawFigure } from '../samples/figure';
import { analyseBody } from './analyse';
import { Region } from './body';
import { likeliestRegions, REGION_COUNT } from './chances';
import { doubtDress } from './dress';
import { findBody } from './framing';
import { matteOf } from './matte';
import { paintOut } from './scene';
import { snapToEdges } from './snap';

let body;
let frame;
beforeAll(async () => {
  const [models, bytes] = await Promise.all([loadModels(), drawFigure({ top: '#2050e0', width: 1000 })]);
  const photo = await decodeUpload(bytes);
  body = await analyseBody(models, await findBody(models, photo));
  frame = await resize(photo, body.regions, body.frame);
});

/** From the coordinates that the figure is drawn in. */
function at(x, y) {
  const zoom = body.regions.width / body.frame.width;
  return { x: (x + 500 - body.frame.x) * zoom, y: (y - body.frame.y) * zoom };
}

function painted(width, height, colourAt) {
  const picture = newPicture({ width, height });
  for (let pixel = 0; pixel < width * height; pixel++) {
    picture.data.set([...colourAt(pixel % width, Math.floor(pixel / width)), 255], 4 * pixel);
  }
  return picture;
}

test.each([
  ['hair', 0, 80],
  ['skin', 0, 190],
  ['skin', -222, 780],
  ['top', 0, 500],
  ['trousers', 75, 1000],
  ['shoes', 85, 1410],
  ['background', 135, 600],
  ['background', 0, 1100],
])('the parse finds %s at %i, %i', (name, drawnX, drawnY) => {
  const { x, y } = at(drawnX, drawnY);
  expect(labelAt(body.regions, x, y)).toBe(Region[name]);
  expect(labelAt(body.person, x, y)).toBe(name === 'background' ? 0 : 255);
});

test('joints lie on the body, named by the side of the picture, and the face ends at the chin', () => {
  expect(distance(body.pose.wrist.left, at(-220, 735))).toBeLessThan(20);
  expect(distance(body.pose.eye.right, at(27, 164))).toBeLessThan(8);
  expect(Math.abs(body.face.y + body.face.height - at(0, 255).y)).toBeLessThan(10);
});

test('the top is found to its edge, and none of its colour stays in the scene', () => {
  const isBlue = ({ data }, pixel) => data[4 * pixel + 2] - data[4 * pixel] > 70;
  const blue = [...body.regions.data.keys()].filter((pixel) => isBlue(frame, pixel));
  expect(blue.filter((pixel) => body.regions.data[pixel] !== Region.top).length / blue.length).toBeLessThan(0.01);
  expect(blue.filter((pixel) => body.scene.data[4 * pixel + 2] > body.scene.data[4 * pixel]).length).toBe(0);
});

test('shaded cloth between fingers is cloth, though the parser saw only a hand', () => {
  const inGap = (x, y) => x >= 60 && x < 76 && y >= 38 && y < 43;
  const picture = painted(160, 80, (x, y) => (inGap(x, y) ? [0, 70, 120] : x < 60 ? [0, 140, 240] : [215, 160, 135]));
  const chances = { width: 80, height: 40, data: new Float32Array(80 * 40 * REGION_COUNT) };
  for (let cell = 0; cell < 80 * 40; cell++)
    chances.data[cell * REGION_COUNT + (cell % 80 < 30 ? Region.top : Region.skin)] = 1;
  const regions = snapToEdges(picture, chances, { x: 0, y: 0, width: 160, height: 80 });
  expect([labelAt(regions, 68, 40), labelAt(regions, 68, 30)]).toEqual([Region.top, Region.skin]);
});

test.each([
  ['one cloth stays a dress', [200, 30, 30], [Region.dress, Region.dress]],
  ['two cloths are a top and a skirt', [30, 60, 200], [Region.top, Region.skirt]],
])('what the parser calls a dress: %s', (_, lower, expected) => {
  const picture = painted(20, 80, (x, y) => (y < 30 ? [200, 30, 30] : lower));
  const data = Float32Array.from({ length: 20 * 80 * REGION_COUNT }, (_, i) =>
    Number(i % REGION_COUNT === Region.dress),
  );
  const chances = { width: 20, height: 80, data };
  const level = (y) => ({ left: { x: 2, y }, right: { x: 18, y } });
  doubtDress(chances, picture, { shoulder: level(0), hip: level(40) });
  expect([28, 32].map((y) => labelAt(likeliestRegions(chances), 10, y))).toEqual(expected);
});

test('a matte gives a mixed pixel its share', () => {
  const mask = newMask({ width: 40, height: 20 });
  mask.data.forEach((_, pixel) => (mask.data[pixel] = pixel % 40 < 20 ? 255 : 0));
  const picture = painted(40, 20, (x) => (x < 20 ? [20, 20, 20] : x === 20 ? [120, 120, 120] : [220, 220, 220]));
  const matte = matteOf(picture, mask, { inward: 4, outward: 4 });
  expect([labelAt(matte, 18, 10), labelAt(matte, 22, 10)]).toEqual([255, 0]);
  expect(Math.abs(labelAt(matte, 20, 10) - 128)).toBeLessThan(15);
});

test('a striped wall carries on behind the person', () => {
  const stripe = (y) => (y % 16 < 8 ? 60 : 200);
  const person = newMask({ width: 300, height: 160 });
  person.data.forEach((_, pixel) => (person.data[pixel] = Math.abs((pixel % 300) - 150) < 30 ? 255 : 0));
  const picture = painted(300, 160, (x, y) => (Math.abs(x - 150) < 30 ? [255, 0, 0] : Array(3).fill(stripe(y))));
  const { data } = paintOut(picture, person, 100);
  for (const y of [68, 76, 84, 92]) expect(Math.abs(data[4 * (y * 300 + 132) + 1] - stripe(y))).toBeLessThan(25);
});
