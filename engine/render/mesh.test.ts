import fc from 'fast-check';
import { expect, test } from 'vitest';
import { meshOf, rasterise } from './mesh';

const SIDE = 24;

const meshThrough = (rows) =>
  meshOf(
    rows.map((row) => row.map(([x, y]) => ({ to: { x, y }, from: { x: 2 * x, y: 3 * y } }))),
    { origin: { x: 0, y: 0 }, zoom: 1, scale: 1 },
    () => 1,
  );

const eachPixel =
  (visit) =>
  ({ y, from, to, u, v, uStep, vStep }) => {
    for (let x = from; x < to; x++) visit(x, y, u + (x - from) * uStep, v + (x - from) * vStep);
  };

test('a mesh visits each pixel once, however its inner vertices are moved', () => {
  const nudge = fc.oneof(fc.double({ min: -1.9, max: 1.9, noNaN: true }), fc.constantFrom(0, 0.5, -0.5));
  fc.assert(
    fc.property(fc.array(nudge, { minLength: 32, maxLength: 32 }), (nudges) => {
      const moved = (step, at) => 8 * step + (step % 3 ? Math.round(nudges[at] * 64) / 64 : 0);
      const rows = [0, 1, 2, 3].map((row) =>
        [0, 1, 2, 3].map((column) => [moved(column, 4 * row + column), moved(row, 16 + 4 * row + column)]),
      );
      const visits = new Array(SIDE * SIDE).fill(0);
      rasterise(
        meshThrough(rows),
        { width: SIDE, height: SIDE },
        eachPixel((x, y) => visits[y * SIDE + x]++),
      );
      expect(new Set(visits)).toEqual(new Set([1]));
    }),
    { seed: 1, numRuns: 200 },
  );
});

test('texture points are those under each pixel centre, and pixels off the picture are skipped', () => {
  const corners = [-10, 30].map((y) => [-10, 30].map((x) => [x, y]));
  const seen = [];
  rasterise(
    meshThrough(corners),
    { width: 2, height: 1 },
    eachPixel((x, y, u, v) => seen.push([x, y, +u.toFixed(4), +v.toFixed(4)])),
  );
  expect(seen.toSorted()).toEqual([
    [0, 0, 1, 1.5],
    [1, 0, 3, 1.5],
  ]);
});
