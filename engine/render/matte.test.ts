import { expect, test } from 'vitest';
import { evenHem } from './matte';
import { cellAt, patchOf } from './patch';

test('a hem loses a patch of shadow that hangs from it, and keeps its own edge', () => {
  const box = { x: 0, y: 0, width: 120, height: 100 };
  const isTop = (x, y) => Number(y < 50 || (y < 57 && Math.abs(x - 60) < 4));
  const top = patchOf(box, isTop);
  evenHem(top, patchOf(box, isTop), 1000);
  expect(cellAt(top, 60, 54)).toBe(0);
  expect(cellAt(top, 20, 45)).toBe(1);
});
