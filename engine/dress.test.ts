import { beforeAll, describe, expect, test } from 'vitest';
import { stationAt } from './fit/figure/limb';
import { ArmLevel, Level } from './fit/figure/proportions';
import { edgeOf, rowAt } from './fit/figure/trunk';
import { steps } from './geometry/curve';
import { add, between, OUTWARD, SIDES } from './geometry/point';
import { loadEngine } from './index';
import { decodePicture } from './picture/decode';
import { drawFigure } from './samples/figure';
import { drawGarment, SAMPLE_GARMENTS } from './samples/garments';
import { sitterPacking } from './sitter';

// The old clothes are magenta and the new ones green or blue, so a result can be read by colour.
const [MAGENTA, GREEN, BLUE] = ['#d21ed2', '#1eb41e', '#1e3cdc'];

function colourName([red, green, blue]) {
  if (Math.min(red, blue) - green > 45) return 'magenta';
  if (green - Math.max(red, blue) > 30) return 'green';
  if (blue - Math.max(red, green) > 45) return 'blue';
  return red > green + 12 && green > blue ? 'skin' : 'other';
}

const pixel = ({ data, width }, x, y) => data.subarray(4 * (y * width + x), 4 * (y * width + x) + 3);

function count({ data }, name) {
  let total = 0;
  for (let at = 0; at < data.length; at += 4) if (colourName(data.subarray(at, at + 3)) === name) total++;
  return total;
}

let engine, shopper;
const readings = new Map();

async function shopperIn(style) {
  const { picture, analysis: begun } = await engine.checkPhoto(await drawFigure(style));
  const analysis = await engine.studyPhoto({ picture: picture.bytes, analysis: begun });
  return {
    stored: { picture: picture.bytes, analysis },
    begun,
    photo: await decodePicture(picture.bytes),
    ...sitterPacking.unpack(analysis),
  };
}

async function item(kind, colour = GREEN) {
  const { category } = SAMPLE_GARMENTS[kind];
  const key = kind + colour;
  if (!readings.has(key))
    readings.set(key, await engine.readGarment(await drawGarment(kind, { colour, pattern: 'plain' }), category));
  return { picture: readings.get(key).picture.bytes, analysis: readings.get(key).analysis, category };
}

async function tryOn(garments, { on = shopper, quality = 'fast' } = {}) {
  const reply = await engine.dress({ photo: on.stored, garments, quality });
  const picture = await decodePicture(reply.picture.bytes);
  const { frame, regions } = on.body;
  const zoom = picture.width / on.photo.width;
  const place = ({ x, y }) =>
    [frame.x + (x * frame.width) / regions.width, frame.y + (y * frame.height) / regions.height].map((value) =>
      Math.round(value * zoom),
    );
  const at = (point) => colourName(pixel(picture, ...place(point)));
  return {
    ...reply,
    picture,
    place,
    at,
    trunk: (level) => at(rowAt(on.figure.trunk, level).centre),
    arms: (level) => SIDES.map((side) => at(stationAt(on.figure.arms[side].limb, level))),
    legs: (level) => SIDES.map((side) => at(stationAt(on.figure.legs[side], level))),
  };
}

const [FOREARM, THIGH, SHIN] = [ArmLevel.elbow + 0.06, Level.crotch + 0.04, Level.knee + 0.13];

beforeAll(async () => {
  engine = await loadEngine();
  shopper = await shopperIn({ top: MAGENTA, trousers: MAGENTA });
});

describe('the cut comes from the new garment', () => {
  test('a T-shirt covers the chest and leaves the forearms and the trousers', async () => {
    const result = await tryOn([await item('tShirt')]);
    expect(result.trunk(Level.bust)).toBe('green');
    expect(result.arms(FOREARM)).toEqual(['skin', 'skin']);
    expect(result.legs(SHIN)).toEqual(['magenta', 'magenta']);
  });

  test('long sleeves reach down the forearms but not over the hands', async () => {
    const result = await tryOn([await item('longSleeve')]);
    expect(result.arms(FOREARM)).toEqual(['green', 'green']);
    expect(result.arms(ArmLevel.wrist + 0.045)).not.toContain('green');
  });

  test('shorts bare the shins that trousers hid, and leave the top', async () => {
    const result = await tryOn([await item('shorts')]);
    expect(result.legs(THIGH)).toEqual(['green', 'green']);
    expect(result.legs(SHIN)).toEqual(['skin', 'skin']);
    expect(result.trunk(Level.bust)).toBe('magenta');
  });

  test('a dress takes the place of both top and trousers', async () => {
    const result = await tryOn([await item('dress')]);
    expect([result.trunk(Level.bust), ...result.legs(THIGH)]).toEqual(['green', 'green', 'green']);
    expect(count(result.picture, 'magenta')).toBeLessThan(0.005 * count(shopper.photo, 'magenta'));
  });
});

describe('cloth and skin look real', () => {
  const greenAt = ({ picture, place }, point) => pixel(picture, ...place(point))[1];

  test('no skin shows between a short sleeve and the chest', async () => {
    const { at } = await tryOn([await item('tShirt')]);
    const { arms, trunk } = shopper.figure;
    const seen = SIDES.flatMap((side) =>
      steps(6, (down) =>
        steps(30, (along) =>
          at(between(stationAt(arms[side].limb, 0.02 + 0.03 * down), rowAt(trunk, 0.09 + 0.02 * down).centre, along)),
        ),
      ),
    );
    expect(new Set(seen.flat())).toEqual(new Set(['green']));
  });

  test('a flat picture of cloth darkens as it turns round the body', async () => {
    const result = await tryOn([await item('tShirt')]);
    const row = rowAt(shopper.figure.trunk, Level.waist);
    for (const side of SIDES)
      expect(greenAt(result, between(row.centre, edgeOf(row, side), 0.96))).toBeLessThan(
        0.93 * greenAt(result, row.centre),
      );
  });

  test('a hem shades the legs under it', async () => {
    const result = await tryOn([await item('shorts')]);
    const bare = shopper.figure.legs.left.filter((station) => result.at(station) === 'skin');
    expect(greenAt(result, bare[0])).toBeLessThan(0.93 * greenAt(result, bare[8]));
  });

  test('a flared skirt comes out from under the top that is worn, no wider than its hem', async () => {
    const { at, trunk } = await tryOn([await item('skirt')]);
    const { figure } = shopper;
    const hem = figure.trunk.findLast(({ level }) => level < Level.crotch && trunk(level) === 'magenta');
    for (const side of SIDES)
      expect(at(add(edgeOf(hem, side), hem.right, OUTWARD[side] * 0.008 * figure.stature))).not.toBe('green');
  });
});

describe('outfits', () => {
  test('layer in the natural order, whatever order they are given in', async () => {
    const garments = [await item('longSleeve'), await item('jeans', BLUE)];
    const result = await tryOn(garments);
    expect([result.trunk(0.29), ...result.legs(SHIN)]).toEqual(['green', 'blue', 'blue']);
    expect(Buffer.compare((await tryOn(garments.toReversed())).picture.data, result.picture.data)).toBe(0);
  });

  test('outerwear goes over the new top', async () => {
    const result = await tryOn([await item('jacket', BLUE), await item('longSleeve')]);
    expect(result.arms(FOREARM)).toEqual(['blue', 'blue']);
  });

  test('two garments for one place are refused', async () => {
    await expect(tryOn([await item('dress'), await item('shorts')])).rejects.toMatchObject({ code: 'outfit_conflict' });
  });
});

describe('the rest of the photo', () => {
  test('keeps its size, and its face and scene', async () => {
    const { picture, place } = await tryOn([await item('tShirt')]);
    expect([picture.width, picture.height]).toEqual([shopper.photo.width, shopper.photo.height]);
    for (const [x, y] of [
      place(shopper.body.pose.nose),
      place(shopper.body.pose.eye.left),
      [3, 3],
      [picture.width - 4, picture.height >> 1],
    ]) {
      pixel(picture, x, y).forEach((value, c) =>
        expect(Math.abs(value - pixel(shopper.photo, x, y)[c])).toBeLessThan(4),
      );
    }
  });

  test('is outside the changed area', async () => {
    const { picture, place, changedArea } = await tryOn([await item('shorts')]);
    const heightOf = (level) => place(rowAt(shopper.figure.trunk, level).centre)[1] / picture.height;
    expect(changedArea.y).toBeGreaterThan(heightOf(Level.bust));
    expect(changedArea.y).toBeLessThan(heightOf(Level.crotch));
    expect(changedArea.y + changedArea.height).toBeGreaterThan(heightOf(SHIN));
  });

  test.each(['handbag', 'sunglasses', 'hat', 'trainer'])(
    'is left alone by a %s, which takes little or nothing off',
    async (kind) => {
      const { changedArea } = await tryOn([await item(kind)]);
      expect(changedArea.height).toBeGreaterThan(0.01);
      expect(changedArea.height).toBeLessThan({ handbag: 0.3, sunglasses: 0.06 }[kind] ?? 0.14);
    },
  );

  test('is enlarged to 2048 pixels in HD, at the same ratio', async () => {
    const { picture, trunk } = await tryOn([await item('tShirt')], { quality: 'hd' });
    expect(picture.height).toBe(2048);
    expect(picture.width / picture.height).toBeCloseTo(shopper.photo.width / shopper.photo.height, 2);
    expect(trunk(Level.bust)).toBe('green');
  });

  test('keeps all its pixels in Fast when it is large', async () => {
    const on = await shopperIn({ top: MAGENTA, view: 'half', width: 2000 });
    const result = await tryOn([await item('tShirt')], { on });
    expect([result.picture.width, result.trunk(Level.bust)]).toEqual([2000, 'green']);
    expect(count(result.picture, 'magenta')).toBeLessThan(0.005 * count(on.photo, 'magenta'));
  });
});

test('an analysis from another version is worked out again', async () => {
  const stale = new Uint8Array([1, 2, 3]);
  const on = { ...shopper, stored: { ...shopper.stored, analysis: stale } };
  const result = await tryOn([{ ...(await item('tShirt')), analysis: stale }], { on });
  expect(result.trunk(Level.bust)).toBe('green');
});

test('a try-on finishes an analysis that was only begun, to the same picture, and hands it back', async () => {
  const request = { garments: [await item('tShirt')], quality: 'fast' };
  const unstudied = await engine.dress({ ...request, photo: { ...shopper.stored, analysis: shopper.begun } });
  const studied = await engine.dress({ ...request, photo: shopper.stored });
  expect(Buffer.compare(unstudied.picture.bytes, studied.picture.bytes)).toBe(0);
  expect(sitterPacking.unpack(unstudied.photoAnalysis).figure).toEqual(shopper.figure);
  expect(studied.photoAnalysis).toBeUndefined();
});
