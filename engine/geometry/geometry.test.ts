import { expect, test } from 'vitest';
import { lengthOf, pathThrough, profile, resample, steps } from './curve';
import { thinPlate } from './spline';
import { trend } from './trend';

const corner = [
  { x: 0, y: 0 },
  { x: 4, y: 0 },
  { x: 4, y: 2 },
];

test('a profile joins its knots and stays level past them', () => {
  const at = profile([
    [0, 10],
    [2, 20],
    [3, 0],
    [7, 8],
  ]);
  expect([-5, 1, 2, 2.5, 5, 99].map(at)).toEqual([10, 15, 20, 10, 4, 8]);
});

test('a path runs straight on past its ends', () => {
  expect([-1, 5, 8].map(pathThrough(corner))).toEqual([
    { x: -1, y: 0 },
    { x: 4, y: 1 },
    { x: 4, y: 4 },
  ]);
});

test('resampling spaces points evenly along a curve', () => {
  expect(resample(corner, 4)).toEqual([
    { x: 0, y: 0 },
    { x: 2, y: 0 },
    { x: 4, y: 0 },
    { x: 4, y: 2 },
  ]);
  expect(lengthOf(corner)).toBe(6);
});

test('a trend shrugs off an outlier, and falls back far from any reading', () => {
  const readings = steps(21, (key, index) => ({ key, value: index === 10 ? 50 : 2, weight: 1 }));
  const at = trend(readings, { reach: 0.2, fallback: 1, tolerance: 0.2 });
  expect(at(0.5)).toBeCloseTo(2, 0);
  expect(at(100)).toBeCloseTo(1, 2);
});

test('a thin plate meets its pins, and keeps a straight map straight between them', () => {
  const points = [...corner, { x: 0, y: 3 }, { x: 1, y: 1 }];
  const straight = thinPlate(
    points.map((from) => ({ from, to: { x: 2 * from.x + 1, y: from.y - from.x } })),
    4,
  );
  expect(straight({ x: 3, y: 1 })).toEqual({ x: expect.closeTo(7), y: expect.closeTo(-2) });
  const bent = thinPlate(
    points.map((from, index) => ({ from, to: { x: from.x, y: index === 4 ? 2 : from.y } })),
    4,
  );
  expect(bent(points[4]).y).toBeCloseTo(2, 1);
});
