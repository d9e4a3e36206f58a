import { profile, steps } from '../geometry/curve';
import {
  across as quarterTurn,
  add,
  bothSides,
  OTHER,
  scale as scaled,
  between,
  type Pair,
  type Point,
  type Side,
} from '../geometry/point';
import { clamp, mix, smoothstep } from '../geometry/scalar';
import { trend } from '../geometry/trend';
import type { Figure } from './figure/figure';
import { Level } from './figure/proportions';
import { isOverTrunk, levelOf, rowAt, type Row } from './figure/trunk';
import type { Box } from '../picture/raster';
import { meshSteps, wrapRound, type Stitch } from './panel';
import type { Flanks } from './outline';

/** What a garment is put on over. */
export interface Wearing {
  figure: Figure;
  /** The room between body and cloth, as a share of stature. */
  ease: number;
  /** How far from the body's middle the clothes that stay on beneath it reach. */
  beneath: (row: Row, side: Side) => number;
  /** The Level down to which a top that hangs over it holds it in. */
  heldTo?: number;
  /** The Level at which full-length legs end. */
  shoeline: number;
}

export interface Hang {
  flanks: Flanks;
  /** The height in the cutout from which it hangs: the armpits or the waist. */
  top: number;
  levelAt: (y: number) => number;
  /** Body pixels to a cutout pixel, along its length. */
  scale: number;
  /** How far the garment's own picture is turned, as in Figure. */
  turn: number;
  /** The share of its flare that is its own. */
  flare: number;
}

/** Each call makes a new stitch, which the caller may change. */
export type Drape = (point: Point) => Stitch;

/** How much of the width that a garment has to spare stands out from the body; the rest falls into folds. */
const FLARE = { atWaist: 0.5, atKnee: 0.75 };

/** How far out bottoms can reach on a row, given that they must pass under the hem of a top. */
export function roomUnderTop({ figure, heldTo = -Infinity }: Wearing, { level, reach }: Row, side: Side): number {
  return reach[side] + figure.stature * (0.45 * Math.max(0, level - heldTo) - 0.003);
}

/** Cloth spans the body's hollows instead of sinking into each. This is the longest that it spans, as a share of stature. */
const SPAN = 0.13;

function bridgedAt(most: number, reach: number, at: number, reaches: number[]): number {
  let widest = reach;
  for (let away = 1; away <= Math.min(most, reaches.length); away++) {
    const [above, below] = [Math.max(0, at - away), Math.min(reaches.length - 1, at + away)];
    widest = Math.max(widest, mix(reaches[above], reaches[below], (at - above) / (below - above)));
  }
  return mix(reach, widest, 0.5);
}

const bridged = (rows: Row[], reachOf: (row: Row) => number): number[] =>
  rows.map(reachOf).map(bridgedAt.bind(null, Math.round(SPAN / 2 / (rows[1].level - rows[0].level))));

/** How a row of the cutout, with this centre and half width, lies round the body. */
interface Line extends Record<'level' | 'centre' | 'half' | 'surplus' | 'sway', number> {
  ends: Pair<Point>;
  sag: Point;
}

function stitchAt(lineAt: (y: number) => Line, known: Map<number, Line>, { x, y }: Point): Stitch {
  const { level, centre, half, surplus, sway, ends, sag } = known.get(y) ?? known.set(y, lineAt(y)).get(y)!;
  const flat = wrapRound(surplus, (x - centre) / half);
  const roundness = Math.max(0, 1 - flat * flat);
  const across = flat + sway * roundness;
  const to = add(between(ends.left, ends.right, (across + 1) / 2), sag, roundness - 0.6);
  return { from: { x, y }, to, across, level };
}

/** Hangs a bodice or a skirt on the trunk. Width comes from the body, and flare from the garment. */
export function drapeOn(wearing: Wearing, { flanks, top, levelAt, scale, turn, flare }: Hang): Drape {
  const { figure, ease, beneath } = wearing;
  const { stature, trunk } = figure;
  const halfAt = (y: number): number => (flanks.at.right(y) - flanks.at.left(y)) / 2;
  const held = rowAt(trunk, levelAt(top));
  const widthScale = Math.min((held.reach.left + held.reach.right) / 2 / halfAt(top), 1.25 * scale);

  const heights = steps(40, (share) => mix(top, flanks.bottom, share));
  const rows = heights.map((y) => rowAt(trunk, levelAt(y)));
  const smoothed = (values: number[], reach: number): ((y: number) => number) => {
    const readings = values.map((value, at) => ({ key: heights[at], value, weight: 10 }));
    const smooth = trend(readings, { reach: (reach * stature) / scale, fallback: values[0], tolerance: stature });
    return profile(heights.map((y) => [y, smooth(y)]));
  };
  const reachAt = bothSides((side) => {
    const body = bridged(rows, (row) => Math.max(row.reach[side], beneath(row, side)) + ease * stature);
    const reaches = rows.map((row, at) => {
      const lean = ((row.reach[side] - row.reach[OTHER[side]]) / 2) * 0.7;
      const spare = Math.max(0, halfAt(heights[at]) * widthScale + lean - body[at]);
      const standsOut = flare * mix(FLARE.atWaist, FLARE.atKnee, smoothstep(Level.waist, Level.knee, row.level));
      return Math.min(body[at] + standsOut * spare, roomUnderTop(wearing, row, side));
    });
    return smoothed(reaches, 0.016);
  });
  // A zip or a row of buttons runs straight, however each side curves.
  const centreAt = (y: number): number => (flanks.at.left(y) + flanks.at.right(y)) / 2;
  const leanAt = (y: number): number => (reachAt.right(y) - reachAt.left(y)) / 2;
  const [placketAt, midlineAt] = [centreAt, leanAt].map((at) => smoothed(heights.map(at), 0.09));

  const lineAt = (y: number): Line => {
    const level = levelAt(y);
    const row = rowAt(trunk, level);
    const [left, right] = [reachAt.left(y), reachAt.right(y)];
    const [half, centre] = [halfAt(y), centreAt(y)];
    const surplus = (2 * half * scale) / (left + right);
    const placket = wrapRound(surplus, (placketAt(y) - centre) / half);
    const straightening = (2 * (midlineAt(y) - leanAt(y))) / (left + right) - placket;
    const sway = clamp(0.6 * (figure.turn - turn), -0.22, 0.22) + clamp(straightening, -0.18, 0.18);
    const ends = { left: add(row.centre, row.right, -left), right: add(row.centre, row.right, right) };
    // Seen from chest height, rings round the body curve down more the lower they are.
    const sag = scaled(quarterTurn(row.right), -stature * 0.012 * smoothstep(Level.armpit, Level.crotch, level));
    return { level, centre, half, surplus, sway, ends, sag };
  };
  return stitchAt.bind(null, lineAt, new Map());
}

/** A hem further below a pocket than this is a coat's, whose own pocket the hand then seems to be in. */
const MOST_HITCH = 0.1;

function hitched(drape: Drape, { left, right }: Pair<number>, hem: number, stature: number, point: Point): Stitch {
  const stitch = drape(point);
  const lift = mix(Math.max(left, right), mix(left, right, smoothstep(-0.9, 0.9, stitch.across)), 0.5);
  stitch.to.y -= lift * clamp((stitch.level - Level.bust) / (hem - Level.bust), 0, 1) ** 1.4 * stature;
  return stitch;
}

/** A hand in a trouser pocket pushes the hem up on its side. Gives the drape, and the highest Level of the hem. */
export function hitchUp(
  drape: Drape,
  { trunk, arms, stature }: Figure,
  hem: number,
  waistline: number,
): [Drape, number] {
  const lifts = bothSides((side) => {
    const { pocket } = arms[side];
    const lift = pocket && isOverTrunk(trunk, pocket) ? hem - Math.max(levelOf(trunk, pocket) - 0.018, waistline) : 0;
    return lift > 0 && lift < MOST_HITCH ? lift : 0;
  });
  const most = Math.max(lifts.left, lifts.right);
  return most ? [hitched.bind(null, drape, lifts, hem, stature), hem - most] : [drape, hem];
}

const stitchAlong = (drape: Drape, { x, width }: Box, y: number, along: number): Stitch =>
  drape({ x: x + along * width, y });

/** A mesh over a box of the cutout; `perPixel` is the share of stature that one of its pixels spans. */
export const meshOver = (drape: Drape, box: Box, perPixel: number): Stitch[][] =>
  meshSteps(box.height * perPixel, (down) =>
    meshSteps(box.width * perPixel, stitchAlong.bind(null, drape, box, box.y + down * box.height)),
  );
