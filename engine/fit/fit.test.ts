import { beforeAll, expect, test } from 'vitest';
import { analyseBody } from '../body/analyse';
import { checkFace } from '../check/check';
import { dress } from '../dress';
import { analyseGarment } from '../garment/analyse';
import { loadModels } from '../models/models';
import { decodeUpload } from '../picture/decode';
import { viewOf } from '../render/view';
import { drawFigure } from '../samples/figure';
import { drawGarment } from '../samples/garments';
import { studySitter } from '../sitter';
import { Level } from './figure/proportions';
import { fitOutfit } from './outfit';

let photo, sitter, shirt;

beforeAll(async () => {
  const models = await loadModels();
  photo = await decodeUpload(await drawFigure({ view: 'half' }));
  sitter = studySitter(await analyseBody(models, photo));
  shirt = (await analyseGarment(models, await decodeUpload(await drawGarment('tShirt')), 'tops')).garment;
});

function chestRows(garment) {
  const { rows } = fitOutfit(sitter.body, sitter.figure, [garment]).upper.panels.find(({ role }) => role === 'front');
  return rows
    .filter(([{ level }]) => level > Level.bust && level < Level.waist)
    .map((row) => row.filter(({ across }) => Math.abs(across) < 0.5));
}

test('a print on the chest is neither mirrored nor squeezed', () => {
  const rows = chestRows(shirt);
  const [first, last, below] = [rows[0][0], rows[0].at(-1), rows.at(-1)[0]];
  const wide = (last.to.x - first.to.x) / (last.from.x - first.from.x);
  const tall = (below.to.y - first.to.y) / (below.from.y - first.from.y);
  expect(tall).toBeGreaterThan(0);
  expect(wide / tall).toBeGreaterThan(0.8);
  expect(wide / tall).toBeLessThan(1.25);
});

test('an armpit found far down the side does not squash the chest', () => {
  const { armpit } = shirt.bodice;
  const lowered = (point) => ({ ...point, y: point.y + 0.25 * shirt.cutout.height });
  const hanging = {
    ...shirt,
    bodice: { ...shirt.bodice, armpit: { left: lowered(armpit.left), right: lowered(armpit.right) } },
  };
  const shift = chestRows(hanging)[0][0].from.y - chestRows(shirt)[0][0].from.y;
  expect(Math.abs(shift)).toBeLessThan(0.08 * shirt.cutout.height);
});

test('a garment that does not cover the body is rejected', async () => {
  const { width, height, data } = shirt.cutout;
  const holed = data.map((value, at) =>
    at % 4 === 3 && Math.abs(((at >> 2) % width) / width - 0.5) < 0.2 && at / 4 / width < 0.9 * height ? 0 : value,
  );
  await expect(
    dress(photo, sitter, [{ ...shirt, cutout: { width, height, data: holed } }], 'fast'),
  ).rejects.toMatchObject({ code: 'result_rejected' });
});

test('a changed face is rejected', async () => {
  const before = await viewOf(photo, sitter.body.frame, sitter.body.regions);
  expect(() => checkFace(sitter.body, before, before)).not.toThrow();
  expect(() => checkFace(sitter.body, before, { ...before, data: before.data.map((value) => 0.9 * value) })).toThrow(
    'changed the face',
  );
});

test('underwear is refused', async () => {
  const briefs = { kind: 'underwear', category: 'other', cutout: shirt.cutout };
  await expect(dress(photo, sitter, [briefs], 'fast')).rejects.toMatchObject({ code: 'garment_not_supported' });
});
