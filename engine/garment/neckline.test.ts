import { expect, test } from 'vitest';
import { bothSides, OUTWARD } from '../geometry/point';
import { newPicture } from '../picture/raster';
import { drawMask, drawSketch } from '../samples/shapes';
import { Part } from './garment';
import { smoothNeckline } from './neckline';

const pair = (reach, y) => bothSides((side) => ({ x: 100 + OUTWARD[side] * reach, y }));
const BODICE = { neck: pair(40, 20), shoulder: pair(80, 30), armpit: pair(80, 110), sleeves: bothSides(() => null) };
const AS_THE_HEAD_SEES_IT = 'M60 20 C66 50 84 66 100 66 C116 66 134 50 140 20Z';

test.each([
  ['a V with curved sides', 'M60 20 Q64 50 100 74 Q136 50 140 20Z'],
  ['a round neck', 'M60 20 A40 46 0 0 0 140 20Z'],
])('%s is cut along its seam', async (_, opening) => {
  const inside = await drawMask(opening);
  const cutout = newPicture(inside);
  inside.data.forEach((share, pixel) => cutout.data.fill(220 - share / 3, 4 * pixel, 4 * pixel + 4));
  const sketch = await drawSketch({ front: 'M20 20 H180 V190 H20Z', inside: AS_THE_HEAD_SEES_IT });
  const parts = { ...sketch, data: sketch.data.slice() };

  smoothNeckline(cutout, parts, sketch, BODICE);

  for (const x of [80, 90, 100, 110, 120]) {
    const depth = ({ data, width }, holds) => data.filter((value, pixel) => pixel % width === x && holds(value)).length;
    const miss = depth(parts, (part) => part === Part.inside) - depth(inside, (share) => share > 127);
    expect(Math.abs(miss)).toBeLessThanOrEqual(2);
  }
});
