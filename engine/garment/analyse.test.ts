import sharp from 'sharp';
import { beforeAll, describe, expect, test } from 'vitest';
import { distance, OUTWARD, SIDES } from '../geometry/point';
import { loadModels, type Models } from '../models/models';
import { decodeUpload } from '../picture/decode';
import { drawFigure } from '../samples/figure';
import { drawGarment, SAMPLE_GARMENTS } from '../samples/garments';
import { analyseGarment } from './analyse';
import { type Clothing, Part } from './garment';
import { garmentOf, readGarment } from './read';

let models: Models;
let tShirt: Uint8Array;
beforeAll(async () => {
  [models, tShirt] = await Promise.all([loadModels(), drawGarment('tShirt')]);
});

const analyse = async (bytes, category?) =>
  (await analyseGarment(models, await decodeUpload(await bytes), category)).garment as Clothing;

/** From the sample T-shirt's own coordinates, in which it spans −350 to 350 and 196 to 896, to the cutout's. */
const onShirt = ({ cutout }: Clothing, x: number, y: number) => ({
  x: cutout.width / 2 + (x * (cutout.width - 8)) / 700,
  y: 4 + ((y - 196) * (cutout.height - 8)) / 700,
});

function shirtAt(shirt: Clothing, x: number, y: number) {
  const point = onShirt(shirt, x, y);
  const pixel = Math.round(point.y) * shirt.cutout.width + Math.round(point.x);
  const [red, , , alpha] = shirt.cutout.data.subarray(4 * pixel);
  return { part: shirt.parts.data[pixel], red, alpha };
}

function expectTheShirt(shirt: Clothing) {
  expect(shirt.kind).toBe('top');
  expect(shirt.cutout.width / shirt.cutout.height).toBeCloseTo(1, 1);
  expect(shirtAt(shirt, 0, 880)).toMatchObject({ part: Part.front, alpha: 255 });
  expect(shirtAt(shirt, -280, 400)).toMatchObject({ part: Part.leftSleeve, alpha: 255 });
  expect(shirtAt(shirt, 280, 400)).toMatchObject({ part: Part.rightSleeve, alpha: 255 });
  expect(shirtAt(shirt, 280, 700).alpha).toBe(0);
}

/** The stem of the H of HELLO is pale, and its mirror image falls between the strokes of the O. */
function expectReadable(shirt: Clothing) {
  expect(shirtAt(shirt, -116, 438).red).toBeGreaterThan(200);
  expect(shirtAt(shirt, 120, 438).red).toBeLessThan(100);
}

describe('a packshot', () => {
  let shirt: Clothing;
  beforeAll(async () => {
    shirt = await analyse(tShirt);
  });

  test('is cut out with its sleeves, its hem and its lettering', () => {
    expectTheShirt(shirt);
    expectReadable(shirt);
  });

  test('has its landmarks where they were drawn', () => {
    const { neck, shoulder, armpit, sleeves } = shirt.bodice;
    for (const side of SIDES) {
      const miss = (point, x, y) => distance(point, onShirt(shirt, OUTWARD[side] * x, y));
      expect(miss(neck[side], 98, 200)).toBeLessThan(25);
      expect(miss(shoulder[side], 212, 244)).toBeLessThan(25);
      expect(miss(armpit[side], 204, 450)).toBeLessThan(35);
      expect(miss(sleeves[side].cuff.outer, 350, 440)).toBeLessThan(25);
      expect(miss(sleeves[side].cuff.inner, 238, 506)).toBeLessThan(25);
    }
  });

  test('has the back of its collar marked as inside, and keeps the front band', () => {
    expect(shirtAt(shirt, 0, 265).part).toBe(Part.inside);
    expect(shirtAt(shirt, 0, 286).part).toBe(Part.front);
  });

  test('carries none of the white ground in or beyond its edge', () => {
    const { data } = shirt.cutout;
    expect(data.filter((red, at) => at % 4 === 0 && data[at + 3] < 255 && red > 110)).toHaveLength(0);
  });
});

describe('the same garment comes from', () => {
  const wall = (width, height, background) => sharp({ create: { width, height, channels: 3, background } });

  test('a picture that lies on its side', async () => {
    const shirt = await analyse(sharp(tShirt).rotate(90).toBuffer());
    expectTheShirt(shirt);
    expectReadable(shirt);
  });

  test('a tilted picture', async () => {
    const shirt = await analyse(sharp(tShirt).rotate(12, { background: 'white' }).toBuffer());
    expectTheShirt(shirt);
    expect(Math.abs(shirt.bodice.shoulder.left.y - shirt.bodice.shoulder.right.y)).toBeLessThan(20);
  });

  test('white on white', async () => {
    expectTheShirt(await analyse(drawGarment('tShirt', { colour: '#fafafa', accent: 'black' })));
  });

  test('a PNG with a clear ground', async () => {
    expectTheShirt(await analyse(drawGarment('tShirt', { colour: 'white', accent: 'black', ground: 'none' })));
  });

  test('a shop screenshot with bars and a button', async () => {
    const block = async (top, left, width, height, colour) => ({
      top,
      left,
      input: await wall(width, height, colour).png().toBuffer(),
    });
    const page = wall(1080, 2340, 'white').composite([
      await block(0, 0, 1080, 200, '#222'),
      { top: 280, left: 90, input: Buffer.from(tShirt) },
      await block(1500, 60, 600, 40, '#333'),
      await block(2050, 60, 960, 150, '#1f7a68'),
    ]);
    expectTheShirt(await analyse(page.png().toBuffer()));
  });
});

describe('kinds', () => {
  test.each(['jacket', 'skirt', 'trainer', 'sunglasses', 'handbag'] as const)(
    'a %s has its category',
    async (sample) => {
      const garment = await analyse(drawGarment(sample, { width: 500 }));
      expect(garment.category).toBe(SAMPLE_GARMENTS[sample].category);
    },
  );

  test('a sleeveless dress is given no sleeves', async () => {
    const dress = await analyse(drawGarment('dress'));
    expect(dress).toMatchObject({ kind: 'dress', bodice: { sleeves: { left: null, right: null } } });
  });

  test('long sleeves run to their cuffs', async () => {
    const { bodice, cutout } = await analyse(drawGarment('longSleeve'));
    for (const side of SIDES) expect(bodice.sleeves[side].spine.at(-1).y).toBeGreaterThan(0.88 * cutout.height);
  });

  test('jeans have a waist, a crotch and two cuffs', async () => {
    const { waist, legs, bodice, cutout } = await analyse(drawGarment('jeans'));
    expect(bodice).toBeNull();
    expect(legs.crotch.y / cutout.height).toBeCloseTo(0.28, 1);
    for (const side of SIDES) {
      expect(waist[side].y).toBeLessThan(0.04 * cutout.height);
      expect(legs.cuffs[side].inner.y).toBeGreaterThan(0.95 * cutout.height);
    }
  });

  test('a given category overrules the one seen, and gets landmarks that suit it', async () => {
    const asBottoms = await analyse(tShirt, 'bottoms');
    expect(asBottoms).toMatchObject({ category: 'bottoms', bodice: null });
    expect(asBottoms.waist.left.x).toBeLessThan(asBottoms.waist.right.x);
    expect(asBottoms.parts.data).not.toContain(Part.leftSleeve);

    const { bodice } = await analyse(drawGarment('skirt'), 'tops');
    expect(bodice.shoulder.left.x).toBeLessThan(bodice.shoulder.right.x);
    expect(bodice.armpit.left.y).toBeGreaterThanOrEqual(bodice.shoulder.left.y);
  });

  test.each([
    [600, 800, '#ddd'],
    [1, 1, 'red'],
    [2000, 3, 'black'],
  ])('an empty picture of %d by %d is refused', async (width, height, background) => {
    const empty = sharp({ create: { width, height, channels: 3, background } })
      .png()
      .toBuffer();
    await expect(analyse(empty)).rejects.toMatchObject({ code: 'no_garment' });
  });
});

test('of a dressed figure, the top comes first and the trousers on request', async () => {
  const figure = await decodeUpload(await drawFigure({ top: '#c02020', trousers: '#2030a0' }));
  const redShare = ({ cutout: { data } }) => {
    const solid = data.filter((_, at) => at % 4 === 0 && data[at + 3] === 255);
    return solid.filter((red) => red > 110).length / solid.length;
  };
  const top = await analyseGarment(models, figure);
  expect(top.garment).toMatchObject({ kind: 'top', wearer: expect.any(Object) });
  expect(top.alternatives).toContain('bottoms');
  expect(redShare(top.garment)).toBeGreaterThan(0.9);

  const trousers = await analyseGarment(models, figure, 'bottoms');
  expect(trousers.garment.kind).toBe('trousers');
  expect(trousers.alternatives).toContain('tops');
  expect(redShare(trousers.garment)).toBeLessThan(0.05);
});

test('a stored analysis is read back without the picture, and a stale one is worked out again', async () => {
  const { picture, analysis, category } = await readGarment(models, tShirt);
  expectTheShirt((await garmentOf(models, { picture: new Uint8Array(), analysis, category })) as Clothing);
  expectTheShirt(
    (await garmentOf(models, { picture: picture.bytes, analysis: new Uint8Array(9), category })) as Clothing,
  );
  expect((await garmentOf(models, { picture: picture.bytes, analysis, category: 'dresses' })).category).toBe('dresses');
});
