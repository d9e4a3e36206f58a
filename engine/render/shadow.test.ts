import { expect, test } from 'vitest';
import { newMask, newPicture } from '../picture/raster';
import { Surface } from './canvas';
import { patchOf } from './patch';
import { castShadow } from './shadow';

test("a shadow fades out past its caster's box, with no edge", () => {
  const size = { width: 100, height: 100 };
  const canvas = { picture: newPicture(size), zoom: 1, surface: newMask(size) };
  canvas.picture.data.fill(200);
  const caster = patchOf({ x: 20, y: 10, width: 60, height: 30 }, () => 1);

  castShadow(canvas, caster, { offset: { x: 0, y: 5 }, softness: 8, depth: 0.4, fallsOn: Surface.far });

  const below = Array.from({ length: 50 }, (_, down) => canvas.picture.data[4 * ((38 + down) * size.width + 50)]);
  expect(below[6]).toBeLessThan(190);
  expect(below.at(-1)).toBe(200);
  expect(Math.max(...below.slice(1).map((level, at) => Math.abs(level - below[at])))).toBeLessThanOrEqual(8);
});
