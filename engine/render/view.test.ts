import { expect, test } from 'vitest';
import { newPicture } from '../picture/raster';
import { wholeOf } from '../picture/resize';
import { viewOf } from './view';

function spot() {
  const picture = newPicture({ width: 60, height: 80 });
  picture.data.fill(255);
  for (let at = 0; at < 60 * 80; at++)
    picture.data[4 * at] = 250 * Math.exp(-(((at % 60) - 20) ** 2 + (Math.floor(at / 60) - 50) ** 2) / 20);
  return picture;
}

test.each([
  [45, 60],
  [74, 99],
  [150, 200],
])('at %i x %i a picture stays in place to a twentieth of a pixel, up to its edges', async (width, height) => {
  const { data } = await viewOf(spot(), wholeOf(spot()), { width, height });
  let [x, y, total] = [0, 0, 0];
  for (let at = 0; at < width * height; at++) {
    x += data[4 * at] * ((at % width) + 0.5);
    y += data[4 * at] * (Math.floor(at / width) + 0.5);
    total += data[4 * at];
  }
  expect((x / total) * (60 / width)).toBeCloseTo(20.5, 1);
  expect((y / total) * (80 / height)).toBeCloseTo(50.5, 1);
  expect([data[1], data.at(-3)]).toEqual([255, 255]);
});
