import type { Bodice } from '../garment/garment';
import { lengthOf, nearestIndex, pathThrough, profile, steps } from '../geometry/curve';
import { across, add, between, direction, distance, dot, OUTWARD, span, subtract } from '../geometry/point';
import type { Point, Side } from '../geometry/point';
import { clamp, mix, smoothstep } from '../geometry/scalar';
import { seamGauge } from './bodice';
import type { Drape, Wearing } from './drape';
import { CAP_END } from './figure/arms';
import { stationAt, straightened } from './figure/limb';
import { ArmLevel, armRadius } from './figure/proportions';
import { meshSteps, wrapRound, type Panel, type Stitch } from './panel';
import type { Rung, SleevePattern } from './sleevePattern';

export interface SleeveCut {
  pattern: SleevePattern;
  bodice: Bodice;
  /** The arm to dress, which need not be the pattern's side. */
  side: Side;
  /** Body pixels to a cutout pixel. */
  scale: number;
  /** The bodice on the body, to which the sleeve is sewn. */
  drape: Drape;
  /** It is known to reach the wrist, whatever it measures. */
  long: boolean;
}

/** The way round the shoulder from the seam to the arm's first station, as a share of stature. */
const CAP_LENGTH = 0.03;
/** A sleeve that gets this far is meant to reach the wrist. */
const LONG_FROM = 0.265;
const FULL_LENGTH = ArmLevel.wrist + 0.008;
/** Where the wrist cannot be seen, a long sleeve runs on this much farther rather than end in the air. */
const OUT_OF_SIGHT = 0.015;
/** The mesh runs past the smoothed edges, by this share of the sleeve's width, to take in ruffles. */
const MARGIN = 0.22;

/** The ArmLevel at which an arm is widest. */
const WIDEST = 0.03;

/** Where a sleeve lies on an arm. Shares run from 0 at the seam to 1 at the cuff. */
interface OnArm {
  /** The ArmLevels at which a rung meets the outer and the inner edge. */
  levelsAt: (share: number) => [outer: number, inner: number];
  rungAt: (share: number) => Rung;
}

function layOnArm({ figure, ease }: Wearing, { pattern, bodice, side, scale, drape, long }: SleeveCut): OnArm {
  const { stature } = figure;
  const { limb, cap, behind, pocket } = figure.arms[side];
  const start = bodice.neck ? -CAP_LENGTH : CAP_END;
  const droppedShoulder = Math.max(0, (span(bodice.shoulder) * scale) / stature - 0.215) / 2;
  const natural = start + (pattern.length * scale) / stature + droppedShoulder + 0.008;
  const end = long || natural > LONG_FROM ? FULL_LENGTH + (behind ? OUT_OF_SIGHT : 0) : Math.max(natural, start + 0.02);
  const [seamTop, seamBottom] = [drape(bodice.shoulder[side]).to, drape(bodice.armpit[side]).to];
  const innerStart = clamp(
    limb[nearestIndex(limb, seamBottom)].level,
    ArmLevel.armpit - 0.01,
    Math.max(end - 0.01, 0.05),
  );
  const levelsAt: OnArm['levelsAt'] = (share) => [
    mix(start, end, share),
    mix(innerStart, Math.max(end + (end < ArmLevel.elbow ? 0.01 : 0), innerStart), pattern.innerShare(share)),
  ];

  const ownRadius = profile(
    steps(12, (step) => {
      const share = mix(pattern.fan, 1, step);
      return [mix(start, end, share), 0.37 * scale * distance(...pattern.rungAt(share))];
    }),
  );
  const short = smoothstep(ArmLevel.elbow, ArmLevel.elbow - 0.03, end);
  // A close sleeve follows the arm's curves.
  const slack = ownRadius(ArmLevel.elbow) / (armRadius(ArmLevel.elbow) * stature);
  const stiffness = mix(0.25, 0.75, Math.max(short, smoothstep(0.8, 1.15, slack)));
  const edgeAt = (level: number, sign: number): Point => {
    // A cuff has to meet the real arm.
    const station = straightened(limb, level, ArmLevel.elbow, stiffness * smoothstep(end, end - 0.06, level));
    // A short sleeve hangs straight from the shoulder's muscle, and stands clear of the arm at its hem.
    const hanging = sign > 0 ? short * clamp((level - WIDEST) / 0.05, 0, 1.3) : 0;
    const fromMuscle = Math.max(0, stationAt(limb, WIDEST).radius - station.radius);
    const radius = station.radius + Math.min(1, hanging) * fromMuscle + hanging * 0.003 * stature;
    const snug = radius * 1.03 + mix(0.6, 0.3, smoothstep(ArmLevel.elbow, ArmLevel.wrist, level)) * ease * stature;
    const roomiest =
      stature * (mix(0.018, 0.007, smoothstep(ArmLevel.elbow, ArmLevel.wrist, level)) + 0.012 * pattern.billow);
    // A cuff is pushed in with the hand that goes into a pocket.
    const pushedIn = behind || pocket ? smoothstep(ArmLevel.wrist, ArmLevel.wrist - 0.06, level) : 1;
    const spare = clamp(ownRadius(level) - snug, 0, roomiest) * clamp((level + 0.01) / 0.13, 0, 1) * pushedIn;
    // Spare cloth hangs below a lifted arm, and the trunk pushes it outward from a hanging one.
    const aside = 0.7 * station.outward.y + 0.45 * short * Math.abs(station.outward.x);
    return add(station, station.outward, sign * (snug + spare) + aside * spare);
  };
  const outerAt = (level: number): Point => {
    if (level >= CAP_END) return edgeAt(level, 1);
    const share = (level - start) / (CAP_END - start);
    const lift = between(subtract(seamTop, cap[0]), subtract(edgeAt(CAP_END, 1), cap[cap.length - 1]), share);
    return add(pathThrough(cap)(share * lengthOf(cap)), lift);
  };
  // The underarm stretches to meet a seam that lies off the arm, but never draws back from an arm that overlaps it.
  const gap = subtract(seamBottom, edgeAt(innerStart, -1));
  const { outward } = stationAt(limb, innerStart);
  const toSeam = add(gap, outward, -Math.max(0, dot(gap, outward)));
  const innerAt = (level: number): Point =>
    add(edgeAt(level, -1), toSeam, smoothstep(innerStart + 0.035, innerStart, level));
  return { levelsAt, rungAt: (share) => [outerAt(levelsAt(share)[0]), innerAt(levelsAt(share)[1])] };
}

/** A rung moved towards the cuff by a share of its own length. */
function moved([outer, inner]: Rung, side: Side, share: number): Rung {
  const step = across(direction(outer, inner));
  const by = OUTWARD[side] * share * distance(outer, inner);
  return [add(outer, step, by), add(inner, step, by)];
}

/** The armhole to which a sleeve is sewn. */
interface Seam {
  pastSeam: (x: number, y: number) => number;
  /** Its top and bottom on the pattern's own side, and on that of the arm being dressed. */
  own: [Point, Point];
  dressed: [Point, Point];
}

/** The same place beside the seam of the arm being dressed. */
function besideSeam({ pastSeam, own, dressed }: Seam, side: Side, point: Point): Point {
  const down = dot(subtract(point, own[0]), direction(...own)) / distance(...own);
  const outward = across(subtract(dressed[1], dressed[0]));
  return add(between(...dressed, down), outward, OUTWARD[side] * pastSeam(point.x, point.y));
}

/** A rung of the pattern and its place on the arm. */
interface Crossing extends Record<'surplus' | 'innerMargin' | 'nearArmpit', number> {
  from: Rung;
  to: Rung;
  levels: [outer: number, inner: number];
}

function stitchOn({ side, drape }: SleeveCut, seam: Seam, crossing: Crossing, column: number): Stitch {
  const { from, to, levels, surplus, innerMargin, nearArmpit } = crossing;
  const inward = mix(-MARGIN, 1 + innerMargin, column);
  const source = between(from[0], from[1], inward);
  const round = wrapRound(surplus, 2 * inward - 1);
  const free = between(to[0], to[1], (round + 1) / 2);
  const sewn = nearArmpit && nearArmpit * smoothstep(0.13, 0, seam.pastSeam(source.x, source.y));
  return {
    from: source,
    to: sewn ? between(free, drape(besideSeam(seam, side, source)).to, sewn) : free,
    across: -OUTWARD[side] * round,
    level: mix(levels[0], levels[1], clamp(inward, 0, 1)),
  };
}

/** Lays a sleeve along the arm, and sews it to the bodice. */
export function fitSleeve(wearing: Wearing, cut: SleeveCut): { panel: Panel; end: number } {
  const { pattern, bodice, side, scale } = cut;
  const onArm = layOnArm(wearing, cut);
  const seam: Seam = {
    pastSeam: seamGauge(bodice, pattern.side),
    own: [bodice.shoulder[pattern.side], bodice.armpit[pattern.side]],
    dressed: [bodice.shoulder[side], bodice.armpit[side]],
  };
  const rowOf = (from: Rung, to: Rung, share: number): Stitch[] => {
    const surplus = (distance(...from) * scale) / distance(...to);
    const underarm = pattern.innerShare(share);
    const innerMargin = MARGIN * smoothstep(0, 0.25, underarm * (1 - pattern.fan));
    const nearArmpit = smoothstep(Math.min(0.12 / (1 - pattern.fan), 0.6), 0, underarm);
    const crossing = { from, to, levels: onArm.levelsAt(share), surplus, innerMargin, nearArmpit };
    return meshSteps(0.085, stitchOn.bind(null, cut, seam, crossing));
  };
  const [start, end] = [0, 1].map((share) => onArm.levelsAt(share)[0]);
  // The mesh runs on past the seam, which it laps, and past the cuff, which curves outward.
  const rows = [
    rowOf(moved(pattern.rungAt(0), pattern.side, -0.08), onArm.rungAt(0), 0),
    ...meshSteps(end - start + 0.05, (share) => rowOf(pattern.rungAt(share), onArm.rungAt(share), share)),
    rowOf(moved(pattern.rungAt(1), pattern.side, 0.25), moved(onArm.rungAt(1), side, 0.25), 1),
  ];
  return { panel: { role: 'sleeve', side, holds: pattern.holds, rows }, end };
}
