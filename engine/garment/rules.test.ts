import { describe, expect, test } from 'vitest';
import { backOf } from '../fit/back';
import { regularised } from '../fit/landmarks';
import { sleevePatterns } from '../fit/sleevePattern';
import { bothSides, distance, OUTWARD, SIDES } from '../geometry/point';
import { boundsOf } from '../picture/convert';
import { decodePicture } from '../picture/decode';
import { labelAt } from '../picture/sample';
import { drawMask, drawSketch } from '../samples/shapes';
import { fill, rasterise } from '../samples/svg';
import type { Bodice, Clothing } from './garment';
import { landmarksOf } from './landmarks';
import type { Marks } from './look';
import { withFullRise } from './rise';
import { mendSides } from './sides';

/** Two points at a reach to each side of the shapes' middle. */
const pair = (reach: number, y: number) => bothSides((side) => ({ x: 100 + OUTWARD[side] * reach, y }));

/** Marks that the head is sure of. It has seen none of the others. */
const marksOf = (seen: Record<string, [reach: number, y: number]>) =>
  new Proxy({} as Marks, {
    get: (_, name: string) =>
      bothSides((side) => ({ ...pair(...(seen[name] ?? [0, 0]))[side], belief: Number(name in seen) })),
  });

const bodiceOf = (points: Record<'neck' | 'shoulder' | 'armpit' | 'outer' | 'inner', [number, number]>): Bodice => ({
  neck: pair(...points.neck),
  shoulder: pair(...points.shoulder),
  armpit: pair(...points.armpit),
  sleeves: bothSides((side) => ({
    cuff: { outer: pair(...points.outer)[side], inner: pair(...points.inner)[side] },
    spine: [],
  })),
});

const [WORN, LAID_FLAT] = [true, false].map((worn) => ({ worn, wearer: null }));

const TORSO = 'M80 20 H120 L140 30 V180 H60 V30Z';
const BENT = {
  front: TORSO,
  leftSleeve: 'M60 30 L4 105 L50 170 L58 158 L30 105 L60 68Z',
  rightSleeve: 'M140 30 L196 105 L150 170 L142 158 L170 105 L140 68Z',
};

describe('a side hidden by a wearer', () => {
  const mended = async (cloth: string, skin: string) => {
    const mask = await drawMask(cloth);
    mendSides(mask, await drawMask(skin), boundsOf(mask), 'top');
    return mask;
  };

  test('goes on behind a hand on the hip', async () => {
    const top = await mended('M50 10 H150 V120 H125 V145 H155 V190 H45Z', 'M125 120 H180 V145 H125Z');
    expect(labelAt(top, 148, 132)).toBe(255);
    expect(labelAt(top, 160, 132)).toBe(0);
  });

  test('does not grow over an arm that hangs beside it', async () => {
    const top = await mended('M20 10 H180 V110 H145 V190 H55 V110 H20Z', 'M145 110 H175 V200 H145Z');
    expect(labelAt(top, 150, 130)).toBe(0);
  });
});

describe('trousers hidden down to the crotch', () => {
  const LEGS = 'M60 4 H140 V196 H110 L104 16 H96 L90 196 H60Z';
  const measured = async () =>
    landmarksOf('trousers', await drawSketch({ front: LEGS }), marksOf({ waist: [40, 4], crotch: [0, 100] }), WORN);

  test('have their crotch where the legs part', async () => {
    expect(distance((await measured()).legs.crotch, { x: 100, y: 16 })).toBeLessThan(5);
  });

  test('are continued up to a waist, in their own cloth, with a fly', async () => {
    const cutout = await decodePicture(
      await rasterise(fill(LEGS, '#2040c0'), { x: 0, y: 0, width: 200, height: 200 }, 200),
    );
    const whole = withFullRise({ kind: 'trousers', cutout, wearer: null, ...(await measured()) } as Clothing);
    const colourAt = (x: number, y: number) => [...whole.cutout.data.subarray(4 * (200 * y + x)).slice(0, 4)];
    expect(whole.legs.crotch.y - whole.waist.left.y).toBeGreaterThan(48);
    expect(colourAt(Math.floor(whole.legs.crotch.x), 20)[2]).toBeLessThan(0.9 * 0xc0);
    for (const x of [70, 85, 130]) expect(colourAt(x, 32)).toEqual([0x20, 0x40, 0xc0, 255]);
    expect(colourAt(100, 120)[3]).toBe(0);
    expect(withFullRise(whole)).toBe(whole);
  });
});

describe('landmarks', () => {
  const long = {
    neck: [20, 20],
    shoulder: [40, 30],
    armpit: [40, 68],
    outer: [50, 170],
    inner: [42, 158],
  } satisfies Parameters<typeof bodiceOf>[0];

  test('a worn top with a level edge is off the shoulder, and one with a neckline is not', async () => {
    const marks = marksOf({ neck: [20, 20], shoulder: [40, 24], armpit: [40, 68] });
    const neckOf = async (front: string) => landmarksOf('top', await drawSketch({ front }), marks, WORN).bodice.neck;
    expect(await neckOf('M60 20 H140 V180 H60Z')).toBeNull();
    expect(await neckOf('M60 24 L80 20 Q100 44 120 20 L140 24 V180 H60Z')).not.toBeNull();
  });

  test('the elbow of a folded sleeve is not taken for its cuff', async () => {
    const marks = marksOf({ ...long, cuffOuter: [90, 97], cuffInner: [42, 158] });
    const { sleeves } = landmarksOf('top', await drawSketch(BENT), marks, LAID_FLAT).bodice;
    for (const side of SIDES) expect(sleeves[side].cuff.outer.y).toBeGreaterThan(150);
  });

  test('the rungs of a bent sleeve cross it, and not the gap in its crook', async () => {
    const { left } = sleevePatterns(await drawSketch(BENT), bodiceOf(long));
    for (const share of [0.3, 0.4, 0.5, 0.7]) expect(distance(...left.rungAt(share))).toBeLessThan(33);
  });

  test('a sleeve that tapers into a pocket keeps its own cloth', async () => {
    const bodice = bodiceOf({ ...long, outer: [62, 180], inner: [44, 180] });
    bodice.sleeves.left.cuff.outer = { x: 54, y: 180 };
    const leftSleeve = 'M60 30 L38 50 V160 L54 180 H56 V80 L60 68Z';
    const sketch = await drawSketch({
      front: TORSO,
      leftSleeve,
      rightSleeve: 'M140 30 L162 50 V180 H144 V80 L140 68Z',
    });
    expect(sleevePatterns(sketch, bodice, true).left.side).toBe('left');
  });

  test('a hood that is shown up is let down wide and low', async () => {
    const sketch = await drawSketch({ hood: 'M82 4 H118 V60 H82Z', front: 'M80 60 H120 L140 70 V190 H60 V70Z' });
    const bodice = bodiceOf({ ...long, neck: [20, 60], shoulder: [40, 70] });
    const [{ rows }] = backOf(null, sketch, bodice, (to) => ({ from: to, to, across: 0, level: 0 }), []);
    const [left, right] = [rows[0][0], rows[0].at(-1)];
    expect(left.from.y).toBe(4);
    expect(left.to.y).toBeGreaterThan(45);
    expect(right.to.x - left.to.x).toBeGreaterThan(45);
  });

  test.each([
    ['fell into an open collar', [8, 45]],
    ['met in the middle', [1, 20]],
  ] as const)('neck points that %s go back beside the neck', async (_, [reach, y]) => {
    const marks = marksOf({ ...long, neck: [reach, y] });
    const { neck, shoulder } = landmarksOf(
      'top',
      await drawSketch({ ...BENT, inside: 'M84 20 H116 L100 60Z' }),
      marks,
      LAID_FLAT,
    ).bodice;
    for (const side of SIDES) expect(neck[side].y).toBeLessThan(shoulder[side].y);
    expect(distance(neck.left, neck.right)).toBeGreaterThan(0.3 * distance(shoulder.left, shoulder.right));
  });

  test('a shoulder that the head put on the collar is taken from its twin', async () => {
    const sure = marksOf(long);
    const shoulder = { left: sure.shoulder.left, right: { x: 116, y: 20, belief: 1 } };
    const marks = new Proxy(sure, { get: (_, name: string) => (name === 'shoulder' ? shoulder : sure[name]) });
    const { bodice } = landmarksOf('top', await drawSketch(BENT), marks, LAID_FLAT);
    expect(distance(bodice.shoulder.right, { x: 140, y: 30 })).toBeLessThan(5);
  });

  test('a square neck between puffed sleeves is not off the shoulder', async () => {
    const level = bodiceOf({ ...long, neck: [34, 30] });
    const neckOf = async (front: string) => regularised(level, await drawSketch({ ...BENT, front })).neck;
    expect(await neckOf('M60 30 H66 V60 H134 V30 H140 V180 H60Z')).not.toBeNull();
    expect(await neckOf('M60 30 H140 V180 H60Z')).toBeNull();
  });

  test('bows on straps are not sleeves', async () => {
    const bows = bodiceOf({ neck: [32, 10], shoulder: [36, 10], armpit: [38, 60], outer: [66, 36], inner: [42, 50] });
    expect(regularised(bows, await drawSketch({ front: TORSO })).sleeves).toEqual({ left: null, right: null });
  });
});
