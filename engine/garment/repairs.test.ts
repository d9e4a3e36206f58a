import { describe, expect, test } from 'vitest';
import { frontOf } from '../fit/bodice';
import { bothSides, OUTWARD } from '../geometry/point';
import { toField } from '../picture/convert';
import { decodePicture } from '../picture/decode';
import { flatten } from '../picture/resize';
import { labelAt } from '../picture/sample';
import { drawMask, drawSketch } from '../samples/shapes';
import { fill, rasterise } from '../samples/svg';
import { flanksOf } from './flanks';
import { Part } from './garment';
import { mend } from './mend';
import { NO_CLOTH } from './sketch';
import { openSlits, partAtSlits } from './slits';
import { mendStraps } from './straps';
import { withFrontUncovered } from './twin';

const BLUE = [32, 64, 160, 255];
const TORSO = 'M80 20 H120 L140 30 V160 H60 V30Z';
const SLEEVES = {
  leftSleeve: 'M60 30 L36 50 V180 H56 V80 L60 68Z',
  rightSleeve: 'M140 30 L164 50 V180 H144 V80 L140 68Z',
};

const pair = (reach, y) => bothSides((side) => ({ x: 100 + OUTWARD[side] * reach, y }));
const pixelAt = ({ cutout }, x, y) => [...cutout.data.subarray(4 * (200 * y + x), 4 * (200 * y + x + 1))];

/** A blue top of these parts, with more drawn over it. */
async function topOf(paths, over = '', landmarks = {}) {
  const sketch = await drawSketch(paths);
  const drawing = fill(Object.values(paths).join(' '), '#2040a0') + over;
  const sleeves = bothSides((side) =>
    paths[`${side}Sleeve`] ? { spine: [pair(40, 50)[side], pair(54, 180)[side]] } : null,
  );
  return {
    kind: 'top',
    cutout: await decodePicture(await rasterise(drawing, { x: 0, y: 0, width: 200, height: 200 }, 200)),
    parts: { ...sketch, data: sketch.data.map((part) => (part === NO_CLOTH ? Part.front : part)) },
    bodice: { neck: pair(20, 20), shoulder: pair(40, 30), armpit: pair(40, 68), sleeves, ...landmarks },
    wearer: null,
    sketch,
  };
}

describe('a sleeve folded over the front', () => {
  const FOLD = fill('M126 60 h2 v90 h-2Z', '#102050');
  const uncovered = async (over) =>
    withFrontUncovered(await topOf({ front: TORSO, leftSleeve: SLEEVES.leftSleeve }, FOLD + over));

  test('gives way to the other half', async () => {
    expect(pixelAt(await uncovered(''), 126, 100)).toEqual(BLUE);
  });

  test.each([
    ['logo', fill('M70 60 h8 v8 h-8Z', 'white')],
    ['picture', fill('M62 60 h36 v70 h-36Z', 'orange')],
  ])('stays, rather than mirror a %s', async (_, print) => {
    const top = await uncovered(print);
    expect(pixelAt(top, 123, 64)).toEqual(BLUE);
    expect(pixelAt(top, 126, 100)).not.toEqual(BLUE);
  });
});

test('a broken strap is whole again, in the colour of the cloth', async () => {
  const front = 'M70 20 h2 V50 L100 75 L128 50 h2 L140 70 V160 H60 V70 L70 50Z M128 20 h2 v6 h-2Z';
  const top = await topOf({ front }, '', { neck: pair(28, 20), shoulder: pair(30, 20) });
  expect(pixelAt(top, 129, 38)[3]).toBe(0);
  mendStraps(top);
  for (let y = 21; y < 50; y++) expect([128, 129].map((x) => pixelAt(top, x, y))).toContainEqual(BLUE);
  expect(pixelAt(top, 123, 38)[3]).toBe(0);
});

test('a cuff that hangs below the hem is not taken into the front', async () => {
  const { bodice, sketch } = await topOf({
    front: TORSO,
    ...SLEEVES,
    rightSleeve: 'M140 30 L164 50 V180 H126 V162 H140Z',
  });
  const holds = frontOf(
    bodice,
    flanksOf(sketch, (part) => part === Part.front, 68),
    true,
  );
  expect(holds(Part.rightSleeve, 132, 170)).toBe(false);
  expect(holds(Part.rightSleeve, 132, 120)).toBe(true);
});

test('a lump on the shoulder is cut off, and a collar is not', async () => {
  const top = await topOf({ front: `${TORSO} M130 14 h9 v17 h-9Z M74 8 h8 v16 h-8Z`, ...SLEEVES });
  mend(top);
  expect(pixelAt(top, 136, 18)[3]).toBe(0);
  expect(pixelAt(top, 78, 12)).toEqual(BLUE);
});

describe('a slit between sleeve and front', () => {
  test('is where their parts meet', async () => {
    const { cutout, parts, bodice } = await topOf({ ...SLEEVES, front: TORSO });
    parts.data.fill(Part.front, 120 * 200 + 144, 120 * 200 + 148);
    partAtSlits(cutout, parts, bodice);
    expect([138, 145].map((x) => labelAt(parts, x, 120))).toEqual([Part.front, Part.rightSleeve]);
  });

  test.each([
    ['is opened where the ground shows', '', true],
    ['is not sought among white stripes', fill('M90 40 h6 v110 h-6Z', 'white'), false],
  ])('%s', async (_, print, opened) => {
    const { cutout } = await topOf({ front: TORSO, ...SLEEVES }, print);
    const closed = toField(await drawMask('M37 52 H163 V159 H37Z'));
    const outline = { ...closed, data: closed.data.map((share) => share - 0.5) };
    openSlits(outline, toField(await drawMask('M50 30 h16 v140 h-16Z M134 30 h16 v140 h-16Z')), await flatten(cutout));
    expect([58, 64].map((x) => outline.data[120 * 200 + x] < 0)).toEqual([opened, false]);
  });
});
