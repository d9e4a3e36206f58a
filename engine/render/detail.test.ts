import { expect, test } from 'vitest';
import { claimAcrossEdges } from '../picture/claim';
import { valueAt } from './patch';
import { sculpt } from './relief';
import { withStrands } from './strands';

const SIDE = 120;
const rasterOf = (value, depth = 1) => ({
  width: SIDE,
  height: SIDE,
  data: Uint8Array.from({ length: depth * SIDE * SIDE }, (_, at) =>
    value(Math.floor(at / depth) % SIDE, Math.floor(at / depth / SIDE)),
  ),
});

function shadeOfRidge(through, side) {
  const ground = {
    box: { x: 0, y: 0, width: SIDE, height: SIDE },
    cell: 1,
    stature: 1000,
    light: { side },
    place: ([x, y]) => ({ x, y }),
  };
  const { shade } = sculpt(ground, [{ through, width: 0.006, rise: 0.3 }]);
  return (x, y) => valueAt(shade, x, y);
}

// prettier-ignore
const [LEVEL, UPRIGHT] = [[[20, 60], [60, 60], [100, 60]], [[60, 20], [60, 60], [60, 100]]];

test('a ridge is lit from above, whichever way it is drawn, and ends where it is told', () => {
  for (const shadeAt of [LEVEL, LEVEL.toReversed()].map((through) => shadeOfRidge(through, 0))) {
    expect(shadeAt(60, 56)).toBeGreaterThan(0.05);
    expect(shadeAt(60, 65)).toBeLessThan(-0.05);
    expect([shadeAt(15, 56), shadeAt(60, 30)]).toEqual([0, 0]);
  }
});

test.each([-1, 1])("a ridge is brighter on the side of the photo's light (%i)", (side) => {
  const shadeAt = shadeOfRidge(UPRIGHT, side);
  expect(shadeAt(60 + 4 * side, 60)).toBeGreaterThan(shadeAt(60 - 4 * side, 60) + 0.1);
});

test('hair that was cut off square over the clothes ends in strands, and stays as it is over the scene', () => {
  const photo = rasterOf((x) => 80 + 50 * Math.sin(x / 1.5), 4);
  const hair = rasterOf((_, y) => (y < 60 ? 255 : 0));
  const { data } = withStrands(photo, hair, 1400, (index) => index % SIDE < 80);
  const tips = data.subarray(60 * SIDE + 5, 60 * SIDE + 80);
  expect(Math.max(...tips) - Math.min(...tips)).toBeGreaterThan(120);
  expect([data[30 * SIDE + 40], data[90 * SIDE + 40]]).toEqual([255, 0]);
  expect([data[59 * SIDE + 100], data[60 * SIDE + 100]]).toEqual([255, 0]);
});

test('two touching things of one colour are parted along the shadow between them, not halfway', () => {
  const picture = rasterOf((x) => (x === 30 ? 120 : 170), 4);
  const labels = rasterOf((x) => (x < 60 ? 1 : 2));
  const open = [...labels.data.keys()].filter((pixel) => Math.abs((pixel % SIDE) - 60) < 45);
  claimAcrossEdges(picture, labels, open);
  expect([...labels.data.subarray(50 * SIDE)].slice(28, 33).toSpliced(2, 1)).toEqual([1, 1, 2, 2]);
});
