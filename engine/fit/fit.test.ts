import sharp from 'sharp';
import { beforeAll, expect, test } from 'vitest';
import { analyseBody } from '../body/analyse';
import { Region } from '../body/body';
import { findBody } from '../body/framing';
import { checkFace, checkFit } from '../check/check';
import { dress } from '../dress';
import { analyseGarment } from '../garment/analyse';
import { distance, SIDES } from '../geometry/point';
import { bell } from '../geometry/scalar';
import { loadModels } from '../models/models';
import { decodeUpload } from '../picture/decode';
import { crop } from '../picture/resize';
import { Surface } from '../render/canvas';
import { render } from '../render/render';
import { viewOf } from '../render/view';
import { drawFigure } from '../samples/figure';
import { drawGarment } from '../samples/garments';
import { studySitter } from '../sitter';
import { findHand, findWrist } from './figure/hands';
import { stationAt } from './figure/limb';
import { locator } from './figure/locate';
import { Level } from './figure/proportions';
import { regionAt } from './figure/survey';
import { edgeOf, rowAt, spanLegs } from './figure/trunk';
import { fitOutfit } from './outfit';
import { withSleeveEnds } from './sleeveEnds';
import { withoutScraps } from './worn';

let drawn, photo, sitter, shirt, jeans;

beforeAll(async () => {
  const models = await loadModels();
  drawn = await drawFigure({ view: 'half' });
  photo = await decodeUpload(drawn);
  sitter = await studySitter(await analyseBody(models, await findBody(models, photo)));
  shirt = (await analyseGarment(models, await decodeUpload(await drawGarment('tShirt')), 'tops')).garment;
  jeans = (await analyseGarment(models, await decodeUpload(await drawGarment('jeans')), 'bottoms')).garment;
});

async function renderShirt() {
  const frame = await viewOf(photo, sitter.body.frame, sitter.body.regions);
  const outfit = fitOutfit(sitter.body, sitter.figure, [shirt]);
  return render({ ...sitter, photo: frame, frame: structuredClone(frame), sharpness: 1 }, outfit, []);
}

function chestRows(garment, figure = sitter.figure) {
  const { rows } = fitOutfit(sitter.body, figure, [garment]).upper.panels.find(({ role }) => role === 'front');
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

test('a zip runs straight past a dent in one side of the body', () => {
  const trunk = sitter.figure.trunk.map((row) => ({
    ...row,
    reach: { ...row.reach, left: row.reach.left * (1 - 0.35 * bell(row.level, Level.waist - 0.03, 0.03)) },
  }));
  const middles = (figure) =>
    chestRows(shirt, figure).map((row) => row.find(({ from }) => from.x >= shirt.cutout.width / 2).to.x);
  const dented = middles({ ...sitter.figure, trunk });
  expect(Math.max(...dented) - Math.min(...dented)).toBeLessThan(0.002 * sitter.figure.stature);
});

test('the end of a sleeve that was taken for the trousers comes off with the top', async () => {
  const { body, figure } = sitter;
  const frame = await viewOf(photo, body.frame, body.regions);
  const indexOf = ({ x, y }) => Math.round(y) * frame.width + Math.round(x);
  const chest = indexOf(rowAt(figure.trunk, Level.bust).centre);
  const onArm = locator(figure.arms.left.limb);
  const data = body.regions.data.map((region, index) => {
    const { depth, level } = onArm(index % frame.width, index / frame.width);
    if (depth < 0) return region;
    frame.data.copyWithin(4 * index, 4 * chest, 4 * chest + 4);
    return level > 0.26 ? Region.trousers : Region.top;
  });
  const mended = withSleeveEnds(frame, { ...body, regions: { ...body.regions, data } }, figure).regions.data;
  expect(mended[indexOf(stationAt(figure.arms.left.limb, 0.28))]).toBe(Region.top);
  expect(mended[indexOf(stationAt(figure.legs.left, Level.crotch + 0.02))]).toBe(Region.trousers);
});

test('a scrap of the top on a thigh is given to the trousers', () => {
  const { body, figure } = sitter;
  const { width } = body.regions;
  const { x, y } = stationAt(figure.legs.left, Level.crotch + 0.02);
  const data = body.regions.data.map((region, index) =>
    distance({ x, y }, { x: index % width, y: index / width }) < 0.008 * figure.stature ? Region.top : region,
  );
  const mended = withoutScraps({ ...body, regions: { ...body.regions, data } }, figure);
  expect(regionAt(mended, { x, y })).toBe(Region.trousers);
  expect(regionAt(mended, rowAt(figure.trunk, Level.bust).centre)).toBe(Region.top);
});

test('trousers do not fold over where the line of a leg wobbles', () => {
  const { body, figure } = sitter;
  const left = figure.legs.left.map((station) => {
    const tilt = 0.5 * bell(station.level, 0.45, 0.012);
    return { ...station, outward: { x: -Math.cos(tilt), y: -Math.sin(tilt) } };
  });
  const { panels } = fitOutfit(body, { ...figure, legs: { ...figure.legs, left } }, [jeans]).lower;
  const seam = panels.find(({ side }) => side === 'left').rows.map(([{ to }]) => to.y);
  expect(seam).toEqual(seam.toSorted((a, b) => a - b));
});

test('the legs of very short shorts part before their hems', () => {
  const { cutout, parts, legs } = jeans;
  const box = { x: 0, y: 0, width: cutout.width, height: Math.round(1.25 * legs.crotch.y) };
  const shorts = { ...jeans, cutout: crop(cutout, box), parts: crop(parts, box) };
  const { panels } = fitOutfit(sitter.body, sitter.figure, [shorts]).lower;
  const [left, right] = SIDES.map((side) => panels.find((panel) => panel.side === side).rows.at(-1));
  const innerEnd = (hem) => hem.findLast(({ across }) => Math.abs(across) <= 1).to.x;
  expect(innerEnd(right) - innerEnd(left)).toBeGreaterThan(0.008 * sitter.figure.stature);
});

test('a wrist that the pose guessed too high moves to where the arm goes behind the body', () => {
  const { body, figure } = sitter;
  const { width } = body.regions;
  const edge = Math.round(0.1 * figure.stature);
  const regions = {
    ...body.regions,
    data: body.regions.data.map((_, at) => (at % width < edge ? Region.skin : Region.top)),
  };
  const wristAt = (visibility) => {
    const pose = { elbow: { left: { x: 0, y: 200 } }, wrist: { left: { x: edge / 2, y: 200, visibility } } };
    return findWrist({ ...body, regions, pose }, 'left', figure.stature).x;
  };
  expect(wristAt(0.3)).toBeGreaterThan(0.95 * edge);
  expect(wristAt(1)).toBe(edge / 2);
});

test('a skirt covers both thighs of someone who sits with one turned out', () => {
  const { figure } = sitter;
  const [root] = figure.legs.left;
  const left = figure.legs.left.map((station) => ({
    ...station,
    x: root.x - (station.y - root.y),
    y: root.y,
    outward: { x: 0, y: -1 },
  }));
  const legs = { ...figure.legs, left };
  const row = rowAt(spanLegs(figure.trunk, legs, 1), 0.48);
  for (const side of SIDES) {
    const thigh = stationAt(legs[side], 0.48);
    expect(distance(edgeOf(row, side), thigh) / thigh.radius).toBeCloseTo(1.08, 1);
  }
});

test('a result in which the wall shows through a leg is rejected', async () => {
  const rendered = await renderShirt();
  expect(() => checkFit(rendered)).not.toThrow();
  rendered.canvas.surface.data.fill(Surface.far, Math.round(sitter.figure.legs.left[0].y) * sitter.body.regions.width);
  expect(() => checkFit(rendered)).toThrow('part of the body went missing');
});

test('a result in which the garment came out black is rejected', async () => {
  const rendered = await renderShirt();
  rendered.canvas.picture.data.fill(0);
  expect(() => checkFit(rendered)).toThrow('lost its colour');
});

test.each([
  ['pure black', (value, channel) => (channel < 3 ? 0 : value), 0],
  ['white and slightly sheer', (value, channel) => (channel < 3 ? 255 : 0.9 * value), 230],
])('a garment that is %s keeps its colour', async (_, change, level) => {
  const cutout = { ...shirt.cutout, data: shirt.cutout.data.map((value, at) => change(value, at % 4)) };
  const { picture, changedArea } = await dress(drawn, sitter, [{ ...shirt, cutout }], 'fast');
  const x = Math.round((changedArea.x + changedArea.width / 2) * picture.width);
  const y = Math.round((changedArea.y + changedArea.height / 2) * picture.height);
  expect(Math.abs(picture.data[4 * (y * picture.width + x) + 1] - level)).toBeLessThan(25);
});

test("the changed area is the garment's, also when the frame is the whole photo", async () => {
  const { x: left, y: top, width, height } = sitter.body.frame;
  const tight = await sharp(drawn).extract({ left, top, width, height }).toBuffer();
  const body = { ...sitter.body, frame: { x: 0, y: 0, width, height } };
  const { picture, changedArea } = await dress(tight, { ...sitter, body }, [shirt], 'fast');
  expect(picture).toMatchObject({ width, height });
  expect(changedArea.y).toBeGreaterThan(body.face.y / body.regions.height);
  expect(changedArea.height).toBeLessThan(0.8);
});

test('a hand below a long cuff shows to its fingers, unlike one in a pocket', () => {
  const { body, figure } = sitter;
  const { limb, fingertips } = figure.arms.left;
  const middle = Math.round(0.7 * limb.at(-1).y + 0.3 * fingertips.y) * body.regions.width;
  const handBetween = (above, below) => {
    const data = new Uint8Array(body.regions.data.length).fill(above).fill(below, middle);
    return findHand({ ...body, regions: { ...body.regions, data } }, 'left', limb, figure.stature);
  };
  expect(handBetween(Region.top, Region.skin)).toMatchObject({ seen: 0.5, seenTo: 1 });
  expect(handBetween(Region.skin, Region.trousers).seenTo).toBeLessThan(0.7);
});

test('a garment that does not cover the body is rejected', async () => {
  const { width, height, data } = shirt.cutout;
  const holed = data.map((value, at) =>
    at % 4 === 3 && Math.abs(((at >> 2) % width) / width - 0.5) < 0.2 && at / 4 / width < 0.9 * height ? 0 : value,
  );
  await expect(
    dress(drawn, sitter, [{ ...shirt, cutout: { width, height, data: holed } }], 'fast'),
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
  await expect(dress(drawn, sitter, [briefs], 'fast')).rejects.toMatchObject({ code: 'garment_not_supported' });
});
