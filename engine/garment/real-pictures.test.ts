import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { expect, test } from 'vitest';
import { loadModels } from '../models/models';
import { decodeUpload } from '../picture/decode';
import { analyseGarment } from './analyse';
import { type Clothing, Part } from './garment';

const data = fileURLToPath(new URL('../../../shared/data', import.meta.url));

/** Every fifth picture, to keep the test short. Names are like tops-04-packshot-short-sleeve.jpg. */
test('real garment pictures get their category, and sleeves only where they have them', async ({ skip }) => {
  skip(!existsSync(data), `${data} is missing`);
  const models = await loadModels();
  const names = readdirSync(`${data}/garments`).filter((name, index) => !name.endsWith('.tsv') && index % 5 === 0);
  const wrong = [];
  for (const name of names) {
    const picture = await decodeUpload(readFileSync(`${data}/garments/${name}`), 1024);
    const garment = (await analyseGarment(models, picture)).garment as Clothing;
    if (!name.startsWith(garment.category)) wrong.push(name);
    if (name.includes('sleeve'))
      expect(garment.parts.data.includes(Part.leftSleeve), name).toBe(!name.includes('sleeveless'));
  }
  expect(wrong.length, wrong.join()).toBeLessThanOrEqual(2);
});

test('a landscape, a mug and a face are refused', async ({ skip }) => {
  skip(!existsSync(data), `${data} is missing`);
  const models = await loadModels();
  for (const name of ['r08-no-person', 'r09-no-person', 'r13-face-only']) {
    const picture = await decodeUpload(readFileSync(`${data}/reject/${name}.jpg`), 1024);
    const outcome = await analyseGarment(models, picture).then(
      ({ garment }) => garment.kind,
      ({ code }) => code,
    );
    expect(outcome, name).toBe('no_garment');
  }
});
