import fc from 'fast-check';
import { expect, test } from 'vitest';
import { newPicture } from '../picture/raster';
import { PATCH, patchGroups } from './patches';

const [COLUMNS, ROWS] = [10, 8];

/** A pale ground, with one faint pixel in each of these patches. */
function groundWith(marked) {
  const picture = newPicture({ width: COLUMNS * PATCH, height: ROWS * PATCH });
  picture.data.fill(250);
  for (const patch of marked) {
    const [x, y] = [(patch % COLUMNS) * PATCH + 5, Math.floor(patch / COLUMNS) * PATCH + 13];
    picture.data[4 * (y * picture.width + x) + 2] = 245;
  }
  return picture;
}

test('a blank picture shrinks to a few groups', () => {
  expect(new Set(patchGroups(groundWith([])))).toEqual(new Set([1, 2, 3, 4, 5, 6]));
});

test('plain cloth between two edges keeps each of its patches', () => {
  const edges = Array.from({ length: ROWS }, (_, row) => [row * COLUMNS + 2, row * COLUMNS + 7]).flat();
  expect(new Set(patchGroups(groundWith(edges))).size).toBe(6 * ROWS + 4);
});

test('a patch with the faintest mark stays alone, and no group is empty', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(COLUMNS * ROWS - 1), { minLength: 1, maxLength: 30 }), (marked) => {
      const groups = patchGroups(groundWith(marked));
      for (const patch of marked) expect(groups.filter((group) => group === groups[patch])).toHaveLength(1);
      expect([Math.min(...groups), Math.max(...groups)]).toEqual([1, new Set(groups).size]);
    }),
    { seed: 1, numRuns: 60 },
  );
});
