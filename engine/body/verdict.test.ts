import { existsSync, readdirSync, readFileSync } from 'node:fs';
import sharp from 'sharp';
import { beforeAll, describe, expect, test } from 'vitest';
import { loadModels } from '../models/models';
import { decodeUpload } from '../picture/decode';
import { drawFigure } from '../samples/figure';
import { drawGarment } from '../samples/garments';
import { framingPacking } from './framing';
import { sight } from './sighting';
import { checkPhoto, findFault } from './verdict';

let models;
let figure;
beforeAll(async () => {
  [models, figure] = await Promise.all([loadModels(), drawFigure({ view: 'half' })]);
});

const reasonFor = async (bytes) => (await checkPhoto(models, await bytes)).reason;
const part = (left, top, width, height) =>
  sharp(figure).extract({ left, top, width, height }).resize(800).png().toBuffer();

test('a photo stored sideways is kept upright, with its analysis', async () => {
  const verdict = await checkPhoto(
    models,
    await sharp(figure).rotate(-90).withMetadata({ orientation: 6 }).jpeg().toBuffer(),
  );
  expect(verdict).toMatchObject({ status: 'ready', picture: { type: 'image/jpeg', width: 900, height: 1200 } });
  const { pose } = framingPacking.unpack(verdict.analysis);
  expect(pose.nose.y).toBeLessThan(pose.shoulder.left.y);
});

test('each kind of unusable photo has its reason', async () => {
  expect(await reasonFor(sharp(figure).resize(511).toBuffer())).toBe('too_small');
  expect(await reasonFor(sharp(figure).resize(1, 1).toBuffer())).toBe('too_small');
  expect(await reasonFor(drawGarment('tShirt'))).toBe('no_person');
  expect(await reasonFor(drawFigure({ view: 'half', people: 2 }))).toBe('multiple_people');
  expect(await reasonFor(part(220, 30, 460, 440))).toBe('no_body');
  expect(await reasonFor(part(0, 340, 900, 860))).toBe('no_face');
});

const data = new URL('../../../shared/data/', import.meta.url);

describe.skipIf(!existsSync(data))('on the photos in ../shared/data, if it is there', () => {
  const photos = (folder) => readdirSync(new URL(folder, data)).filter((name) => !name.endsWith('.tsv'));
  const read = (path) => readFileSync(new URL(path, data));
  const REASONS = {
    group: 'multiple_people',
    'no-person': 'no_person',
    'face-only': 'no_body',
    'back-view': 'not_facing_camera',
    'no-face': 'no_face',
    'too-small': 'too_small',
  };

  test('every body photo is accepted', async () => {
    for (const name of photos('people')) {
      const sighting = await sight(models, await decodeUpload(read(`people/${name}`)));
      expect([name, await findFault(models, sighting)]).toEqual([name, null]);
    }
  });

  test('the others are refused for the reason in their name', async () => {
    // r06 is one person before a crowd, and may go either way.
    for (const name of photos('reject').filter((each) => !each.startsWith('r06'))) {
      expect([name, await reasonFor(read(`reject/${name}`))]).toEqual([name, REASONS[name.slice(4, -4)]]);
    }
  });
});
