import { Part, type Legs } from '../garment/garment';
import type { Sketch } from '../garment/sketch';
import { profile } from '../geometry/curve';
import {
  across,
  add,
  between,
  bothSides,
  distance,
  dot,
  middle,
  OTHER,
  OUTWARD,
  scale,
  SIDES,
  span,
  subtract,
} from '../geometry/point';
import type { Pair, Point, Side } from '../geometry/point';
import { bell, clamp, mix, smoothstep } from '../geometry/scalar';
import { roomUnderTop, type Wearing } from './drape';
import { seatedness } from './figure/figure';
import { outwardOf, stationAt, straightened } from './figure/limb';
import { Level } from './figure/proportions';
import { edgeOf, rowAt } from './figure/trunk';
import { meshSteps, wrapRound, type Panel, type Stitch } from './panel';
import { flanksOf } from './outline';

export interface LegsCut {
  sketch: Sketch;
  legs: Legs;
  /** The sides of the waist in the cutout. */
  waist: Pair<Point>;
  waistLevel: number;
  /** The height in the cutout where the mesh starts. */
  top: number;
}

/** Across the hips, trousers measure about this share of their wearer's stature. */
const USUAL_HIPS = 0.235;
const CROTCH_LEVEL = Level.crotch + 0.015;
/** Legs that get this far are meant to reach the shoe. */
const FULL_LENGTH_FROM = 0.69;

const MARGIN = 0.15;

/** A row of one half of the cutout, and where its ends lie on the body. */
type Ring = Record<'y' | 'outerX' | 'innerX' | 'level' | 'parted' | 'surplus', number> &
  Record<'outer' | 'inner' | 'sag', Point>;

function stitchOn(side: Side, ring: Ring, column: number): Stitch {
  const { y, outerX, innerX, level, parted, surplus, outer, inner, sag } = ring;
  const inward = mix(-MARGIN, 1 + MARGIN, column);
  // Above the crotch the two halves make one round; below it each leg makes its own.
  const ofHips = wrapRound(surplus, inward - 1);
  const ofLeg = wrapRound(surplus, 2 * inward - 1);
  const round = mix(ofHips, ofLeg, parted);
  const onBody = between(outer, inner, mix(ofHips + 1, (ofLeg + 1) / 2, parted));
  const to = add(onBody, sag, clamp(1 - round * round, 0, 1) - 0.6);
  return { from: { x: mix(outerX, innerX, inward), y }, to, across: -OUTWARD[side] * round, level };
}

/** Lays each half of a pair of trousers over its hip and down its leg. */
export function fitLegs(wearing: Wearing, cut: LegsCut): { panels: Panel[]; end: number } | undefined {
  const { figure, ease, shoeline } = wearing;
  const { sketch, legs, waist, waistLevel, top } = cut;
  const { stature, trunk } = figure;
  const waistY = middle(waist).y;
  const cuffsMiddle = between(legs.cuffs.left.inner, legs.cuffs.right.inner);
  const crotchY = Math.max(legs.crotch.y, waistY + sketch.step);
  const seamAt = profile([
    [waistY, middle(waist).x],
    [crotchY, legs.crotch.x],
    [Math.max(cuffsMiddle.y, crotchY + 1), cuffsMiddle.x],
  ]);
  // The ground shows in the fork, where the legs lie too close to be cut apart.
  const clearOfSeam = (y: number): number => Math.min(0.03 * span(waist), (y - crotchY) / 3);
  const holds = bothSides(
    (side): Panel['holds'] =>
      // The halves overlap above the crotch, so no crack shows down the fly.
      (part, x, y) =>
        (part === Part.front || (part === Part.inside && y > (waistY + crotchY) / 2)) &&
        OUTWARD[side] * (x - seamAt(y)) > (y < crotchY ? -2 * sketch.step : clearOfSeam(y)),
  );
  const { left, right } = bothSides((side) => flanksOf(sketch, holds[side], waistY + 2 * sketch.step));
  if (!left || !right) return undefined;
  const flanks = { left, right };

  const hipY = mix(waistY, crotchY, 0.8);
  const perPixel = USUAL_HIPS / (right.at.right(hipY) - left.at.left(hipY));
  const inseam = (left.bottom + right.bottom) / 2 - crotchY;
  const natural = CROTCH_LEVEL + inseam * perPixel;
  const end = natural > FULL_LENGTH_FROM ? shoeline : Math.max(natural, CROTCH_LEVEL + 0.025);

  /** Under 1 for legs so short that they must part sooner. */
  const length = Math.min(1, (end - CROTCH_LEVEL) / 0.1);
  const seated = seatedness(figure);
  const panels = SIDES.map((side): Panel => {
    const { at, bottom } = flanks[side];
    const inseamAt = flanksOf(sketch, holds[side], crotchY)?.at[OTHER[side]] ?? seamAt;
    const hemY = Math.max(bottom, crotchY + 1);
    const levelAt = profile([
      [-1, waistLevel - (waistY + 1) * perPixel],
      [waistY, waistLevel],
      [crotchY, CROTCH_LEVEL],
      [hemY, end],
      [2 * hemY, end + hemY * perPixel],
    ]);
    const rows = meshSteps(end - levelAt(top), (down) => {
      const y = mix(top, sketch.height * sketch.step, down);
      const level = levelAt(y);
      const parted = smoothstep(CROTCH_LEVEL - 0.015, CROTCH_LEVEL + 0.08 * length, level);
      const [outerX, innerX] = [at[side](y), y < crotchY ? seamAt(y) : inseamAt(y)];

      const row = rowAt(trunk, Math.min(level, mix(Level.crotch + 0.04, Level.hip, seated)));
      const hip = add(edgeOf(row, side), row.right, OUTWARD[side] * ease * stature);
      const belowRow = (Math.min(level, Level.crotch + 0.04) - row.level) * stature;
      const fly = add(
        between(edgeOf(row, 'left'), edgeOf(row, 'right'), 0.5 + 0.25 * figure.turn),
        across(row.right),
        -belowRow,
      );
      const [station, other] = [side, OTHER[side]].map((leg) => straightened(figure.legs[leg], level, Level.knee, 0.7));
      // Rows that turned with each wobble of the leg would cross and fold the cloth, so they follow a long stretch.
      const [above, below] = [-0.045, 0.045].map((reach) => stationAt(figure.legs[side], level + reach));
      const outward = outwardOf(above, below, OUTWARD[side]);
      const snug = station.radius * 1.06 + ease * stature;
      const own = 0.44 * Math.abs(outerX - innerX) * perPixel * stature;
      // The larger of the two, rounded off so that the leg does not kink where they cross.
      const radius = Math.min((snug ** 6 + own ** 6) ** (1 / 6), snug + 0.03 * stature) - 0.06 * Math.min(snug, own);
      const free = between(hip, add(station, outward, radius), smoothstep(Level.hip, CROTCH_LEVEL + 0.05, level));
      const standsOut = OUTWARD[side] * dot(subtract(free, row.centre), row.right);
      const heldIn = (1 - seated) * Math.max(0, standsOut - roomUnderTop(wearing, { ...row, level }, side));
      const outer = add(free, row.right, -OUTWARD[side] * heldIn * smoothstep(Level.knee, Level.crotch + 0.04, level));
      // Short legs that met at their hems would pass for a skirt.
      const notch = end < Level.knee ? 0.008 * stature * smoothstep(end - 0.06 * length, end, level) : 0;
      // Legs that touch press each other flat instead of overlapping.
      const apart = dot(subtract(station, other), outward) / 2;
      const pressed = apart > 0.4 * station.radius ? Math.min(radius, apart + 0.003 * stature - notch) : radius;
      // Just under the crotch the legs overlap, so that no slit opens between them.
      const overlap = 0.005 * stature * bell(level, CROTCH_LEVEL + 0.02 * length, 0.025 * length);
      const inner = add(between(fly, add(station, outward, -pressed), parted), outward, -overlap);

      const surplus = (Math.abs(outerX - innerX) * perPixel * stature) / distance(outer, inner);
      const sag = scale(across(row.right), -0.007 * stature);
      const ring = { y, outerX, innerX, level, parted, surplus, outer, inner, sag };
      return meshSteps(0.12, stitchOn.bind(null, side, ring));
    });
    return { role: 'leg', side, holds: holds[side], rows };
  });
  // The leg that is farther from the camera is drawn first.
  return { panels: figure.turn > 0 ? panels.reverse() : panels, end };
}
