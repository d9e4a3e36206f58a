import { Part, type Bodice, type Sleeve } from '../garment/garment';
import { SLEEVE_OF, type Sketch } from '../garment/sketch';
import { lengthOf, nearestIndex, pathThrough, profile, steps } from '../geometry/curve';
import {
  across,
  add,
  between,
  direction,
  distance,
  dot,
  middle,
  OUTWARD,
  SIDES,
  span,
  subtract,
} from '../geometry/point';
import type { Point, Side } from '../geometry/point';
import { clamp, mix, smoothstep } from '../geometry/scalar';
import { seamGauge } from './bodice';
import type { Drape, Wearing } from './drape';
import { CAP_END } from './figure/arms';
import { stationAt } from './figure/limb';
import { ArmLevel } from './figure/proportions';
import { meshSteps, wrapRound, type Panel } from './panel';
import { edgeBetween, outlineOf } from './outline';

export interface SleeveCut {
  sketch: Sketch;
  bodice: Bodice;
  sleeve: Sleeve;
  side: Side;
  /** Body pixels to a cutout pixel. */
  scale: number;
  /** The bodice on the body, to which the sleeve is sewn. */
  drape: Drape;
}

/** The way round the shoulder from the seam to the arm's first station, as a share of stature. */
const CAP_LENGTH = 0.03;
/** A sleeve that gets this far is meant to reach the wrist. */
const LONG_FROM = 0.265;
const FULL_LENGTH = ArmLevel.wrist + 0.008;
/** The mesh runs past the smoothed edges, by this share of the sleeve's width, to take in ruffles. */
const MARGIN = 0.22;

/** Lays a sleeve along the arm. Its rows fan out round the armpit, then run across the arm down to the cuff. */
export function fitSleeve({ figure, ease }: Wearing, cut: SleeveCut): { panel: Panel; end: number } {
  const { sketch, bodice, sleeve, side, scale, drape } = cut;
  const { stature } = figure;
  const { limb, cap } = figure.arms[side];
  const [shoulder, armpit] = [bodice.shoulder[side], bodice.armpit[side]];

  // Down to the armpit the seam decides what is sleeve, since the parts' own border is rough there.
  const pastSeam = seamGauge(bodice, side);
  const holds: Panel['holds'] = (part, x, y) =>
    y < armpit.y
      ? (part === Part.front || part === SLEEVE_OF[side]) && pastSeam(x, y) > -0.04
      : part === SLEEVE_OF[side];
  const outline = outlineOf(sketch, holds);
  const outerEdge = edgeBetween(outline, shoulder, sleeve.cuff.outer, armpit);
  const seamLength = distance(shoulder, armpit);
  // A short sleeve often shows no underarm at all, so the cloth beside the seam stands in for it.
  const innerEdge =
    distance(armpit, sleeve.cuff.inner) < 0.15 * seamLength
      ? [between(armpit, shoulder, 0.22), sleeve.cuff.inner]
      : edgeBetween(outline, armpit, sleeve.cuff.inner, shoulder);
  const [outerLength, innerLength] = [lengthOf(outerEdge), lengthOf(innerEdge)];
  const [outerAt, innerAt] = [pathThrough(outerEdge), pathThrough(innerEdge)];
  const fan = clamp(1 - innerLength / outerLength, 0.1, 0.97);
  const innerShare = (share: number): number => clamp((share - fan) / (1 - fan), 0, 1);
  const rungAt = (share: number): [Point, Point] => [
    outerAt(share * outerLength),
    innerAt(innerShare(share) * innerLength),
  ];

  const droppedShoulder = Math.max(0, (span(bodice.shoulder) * scale) / stature - 0.24) / 2;
  const capLength = bodice.neck ? CAP_LENGTH : -CAP_END;
  const longest = Math.max(...SIDES.map((each) => lengthOf(bodice.sleeves[each]?.spine ?? sleeve.spine)));
  // Sleeves come in pairs, so one that is folded or half hidden takes the other's length.
  const natural =
    (Math.min(outerLength + longest - lengthOf(sleeve.spine), 2 * outerLength) * scale) / stature +
    droppedShoulder -
    capLength;
  const end = natural > LONG_FROM ? FULL_LENGTH : Math.max(natural, 0.02 - capLength);
  const [seamTop, seamBottom] = [drape(shoulder).to, drape(armpit).to];
  const innerStart = clamp(
    limb[nearestIndex(limb, seamBottom)].level,
    ArmLevel.armpit - 0.01,
    Math.max(end - 0.01, 0.05),
  );
  const outerLevel = (share: number): number => mix(-capLength, end, share);
  const innerLevel = (share: number): number => mix(innerStart, Math.max(end, innerStart), innerShare(share));

  const ownRadius = profile(
    steps(12, (step) => {
      const share = mix(fan, 1, step);
      return [outerLevel(share), 0.39 * scale * distance(...rungAt(share))];
    }),
  );
  const edgeAt = (level: number, sign: number): Point => {
    const station = stationAt(limb, level);
    const snug = station.radius * 1.04 + 0.7 * ease * stature;
    const spare =
      clamp(
        ownRadius(level) - snug,
        0,
        stature * mix(0.022, 0.012, smoothstep(ArmLevel.elbow, ArmLevel.wrist, level)),
      ) * smoothstep(-0.02, 0.11, level);
    // Spare cloth hangs below the arm.
    return add(station, station.outward, sign * (snug + spare) + 0.7 * spare * station.outward.y);
  };
  const capAt = pathThrough(cap);
  const roundCap = (share: number): Point => {
    const onBody = capAt(share * lengthOf(cap));
    const lift = between(subtract(seamTop, cap[0]), subtract(edgeAt(CAP_END, 1), cap[cap.length - 1]), share);
    return add(onBody, lift);
  };
  const outerOnArm = (level: number): Point =>
    level < CAP_END && bodice.neck ? roundCap((level + capLength) / (CAP_END + capLength)) : edgeAt(level, 1);
  // The underarm stretches to meet a seam that lies off the arm, but never draws back from an arm that overlaps it.
  const gap = subtract(seamBottom, edgeAt(innerStart, -1));
  const { outward } = stationAt(limb, innerStart);
  const toSeam = add(gap, outward, -Math.max(0, dot(gap, outward)));
  const innerOnArm = (level: number): Point =>
    add(edgeAt(level, -1), toSeam, smoothstep(innerStart + 0.035, innerStart, level));

  const columns = meshSteps(0.085, (share) => share);

  const rowOf = (from: [Point, Point], to: [Point, Point], share: number): Panel['rows'][number] => {
    const wrap = wrapRound((distance(...from) * scale) / distance(...to));
    const innerMargin = MARGIN * smoothstep(0, 0.25, innerShare(share) * (1 - fan));
    return columns.map((column) => {
      const inward = mix(-MARGIN, 1 + innerMargin, column);
      const source = between(...from, inward);
      const round = wrap(2 * inward - 1);
      const onArm = between(...to, (round + 1) / 2);
      const sewn =
        smoothstep(0.13, 0, pastSeam(source.x, source.y)) *
        smoothstep(Math.min(0.12 / (1 - fan), 0.6), 0, innerShare(share));
      const level = mix(outerLevel(share), innerLevel(share), clamp(inward, 0, 1));
      return {
        from: source,
        to: sewn ? between(onArm, drape(source).to, sewn) : onArm,
        across: -OUTWARD[side] * round,
        level,
      };
    });
  };
  const onArmAt = (share: number): [Point, Point] => [outerOnArm(outerLevel(share)), innerOnArm(innerLevel(share))];
  const shifted = ([a, b]: [Point, Point], heading: Point, by: number): [Point, Point] => [
    add(a, heading, by),
    add(b, heading, by),
  ];
  const pastCuff = (rung: [Point, Point]): [Point, Point] =>
    shifted(rung, across(direction(...rung)), OUTWARD[side] * 0.35 * distance(...rung));

  // The mesh runs on past the seam, which it laps, and past the cuff, which curves outward.
  const intoBodice = direction(shoulder, { x: middle(bodice.shoulder).x, y: shoulder.y });
  const rows = [
    rowOf(shifted(rungAt(0), intoBodice, 0.08 * seamLength), onArmAt(0), 0),
    ...meshSteps(end + capLength + 0.05, (share) => rowOf(rungAt(share), onArmAt(share), share)),
    rowOf(pastCuff(rungAt(1)), pastCuff(onArmAt(1)), 1),
  ];
  return { panel: { role: 'sleeve', side, holds, rows }, end };
}
