import { beforeAll, expect, test, vi } from 'vitest';
import { loadModels, type Models } from '../models/models';
import { decodeUpload } from '../picture/decode';
import type { Picture } from '../picture/raster';
import { jacket, tShirt } from '../samples/clothes';
import { drawFigure } from '../samples/figure';
import { drawGarment } from '../samples/garments';
import { fill, line, rasterise, soft } from '../samples/svg';
import { analyseGarment } from './analyse';
import { type Clothing, Part } from './garment';

let models: Models;
beforeAll(async () => {
  models = await loadModels();
});

const analyse = async (bytes: Promise<Uint8Array>, using = models) =>
  (await analyseGarment(using, await decodeUpload(await bytes))).garment as Clothing;

const scene = (ground: string, drawing: string) =>
  rasterise(fill('M-450 0 H450 V1100 H-450Z', ground) + drawing, { x: -450, y: 0, width: 900, height: 1100 }, 900);

/** The solid pixels whose colour passes a test. */
const pixelsWhere = ({ data }: Picture, test: (colour: Uint8Array) => boolean): number[] =>
  [...Array(data.length / 4).keys()].filter((pixel) => data[4 * pixel + 3] > 127 && test(data.subarray(4 * pixel)));

test('a shirt before a glazed door has a smooth outline, with no door or shadow in it', async () => {
  const panes = [-330, -110, 110, 330].flatMap((x) =>
    [60, 300, 540, 780].map((y) => fill(`M${x - 85} ${y} h170 v190 h-170Z`, '#30200f')),
  );
  const shadow = soft(fill('M-190 300 H240 V925 H-190Z', '#00000070'), 6);
  const { cutout } = await analyse(scene('#c89040', panes.join('') + shadow + tShirt('#28406c', '')));
  expect(pixelsWhere(cutout, ([red, , blue]) => red > blue).length).toBeLessThan(0.001 * cutout.width * cutout.height);
  expect(cutout.height).toBeGreaterThan(690);
  const sideAt = (y: number) =>
    cutout.data.subarray(4 * y * cutout.width).findIndex((value, at) => at % 4 === 3 && value > 127) >> 2;
  for (let y = 380; y < 640; y += 10) expect(Math.abs(sideAt(y) - sideAt(y + 10))).toBeLessThan(3);
});

test("a worn top keeps none of its wearer's skin or trousers", async () => {
  const { cutout } = await analyse(drawFigure({ top: '#1f7a68', trousers: '#5a2030' }));
  const foreign = pixelsWhere(cutout, ([red, green]) => red > green);
  expect(foreign.length).toBeLessThan(0.001 * pixelsWhere(cutout, () => true).length);
});

test('a label low in the neck is all inside', async () => {
  const label = line('M-30 252 v20 M-15 252 v22 M0 252 v22 M15 252 v22 M30 252 v20 M-30 262 H30', 'white', 5);
  const { cutout, parts } = await analyse(scene('white', tShirt('#18181c', '') + label));
  const lettering = pixelsWhere(cutout, ([red]) => red > 200);
  expect(lettering.length).toBeGreaterThan(400);
  expect(lettering.filter((pixel) => parts.data[pixel] !== Part.inside)).toHaveLength(0);
});

test('a zip of another colour is part of the front', async () => {
  const { cutout, parts } = await analyse(
    scene('white', jacket('#4a3080') + fill('M-14 300 h28 V858 h-28Z', '#40d090')),
  );
  const zip = pixelsWhere(cutout, ([, green]) => green > 180).filter((pixel) => pixel > 300 * cutout.width);
  expect(zip.length).toBeGreaterThan(8000);
  expect(zip.filter((pixel) => parts.data[pixel] !== Part.front)).toHaveLength(0);
});

test('a plain packshot costs one pass of the backbone', async () => {
  const backbone = vi.fn(models.backbone);
  expect((await analyse(drawGarment('tShirt'), { ...models, backbone })).kind).toBe('top');
  expect(backbone).toHaveBeenCalledTimes(1);
});
