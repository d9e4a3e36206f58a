import { Region, type Body } from '../../body/body';
import { relax, resample, steps, type Curve } from '../../geometry/curve';
import {
  across,
  add,
  between,
  bothSides,
  direction,
  dot,
  middle,
  OUTWARD,
  scale,
  SIDES,
  span,
  subtract,
} from '../../geometry/point';
import type { Pair, Point, Side } from '../../geometry/point';
import { clamp, median, mix, smoothstep } from '../../geometry/scalar';
import { trend, type Reading } from '../../geometry/trend';
import { isOverlay, regionAt, walk, type Stop } from './survey';

export interface Shoulders {
  /** The neck's sides, level with the mouth. */
  neckTop: Pair<Point>;
  /** The top outline, from the base of the neck to the shoulder's tip. */
  lines: Pair<Curve>;
}

const NECK_HALF_WIDTH = 0.031;
/** Heights of the outline above the line through the shoulder joints. */
const RISE = { atNeck: 0.052, atJoint: 0.024 };
/** How far each covering stands off the shoulder. */
const PADDING: Partial<Record<number, number>> = {
  [Region.outerwear]: 0.009,
  [Region.top]: 0.0015,
  [Region.dress]: 0.0015,
};

/** How much higher still cloth stands beside the neck. */
const NECKBAND = 0.004;

/** The neck's middle and half width, from its skin where both sides show. */
function findNeck(body: Body, stature: number, right: Point): { centre: Point; half: number } {
  const { pose, face } = body;
  const underJaw = add(middle(pose.ear), direction(middle(pose.ear), middle(pose.shoulder)), 0.055 * stature);
  const guess = { centre: underJaw, half: mix(NECK_HALF_WIDTH * stature, 0.36 * face.width, 0.3) };
  const cuts = steps(9, (share) => add(underJaw, across(right), -mix(-0.005, 0.025, share) * stature)).flatMap((at) => {
    const [left, toRight] = SIDES.map((side) =>
      walk(body, at, scale(right, OUTWARD[side]), 2 * guess.half, (ground) => ground === Region.skin),
    );
    const half = (left.distance + toRight.distance) / 2;
    const plausible = left.at !== undefined && toRight.at !== undefined && Math.abs(half / guess.half - 1.1) < 0.3;
    return plausible ? [{ half, shift: (toRight.distance - left.distance) / 2 }] : [];
  });
  if (cuts.length < 3) return guess;
  return {
    centre: add(underJaw, right, median(cuts.map(({ shift }) => shift))),
    half: median(cuts.map(({ half }) => half)),
  };
}

export function findShoulders(body: Body, stature: number): Shoulders {
  const joints = body.pose.shoulder;
  const right = direction(joints.left, joints.right);
  const up = across(right);
  const neck = findNeck(body, stature, right);
  const neckShift = clamp(dot(subtract(neck.centre, middle(joints)), right), -0.2 * span(joints), 0.2 * span(joints));

  const footAt = (side: Side, share: number): Point =>
    between(add(middle(joints), right, 0.85 * neckShift + OUTWARD[side] * 1.08 * neck.half), joints[side], share);
  // The slope is steepest beside the neck.
  const usualRise = (share: number): number => mix(RISE.atJoint, RISE.atNeck, (1 - share) ** 1.35);

  /** How far above the usual the outline lies, and what is beyond it. */
  const outlineAt = (side: Side, share: number): { excess: number; stop: Stop } => {
    const start = add(footAt(side, share), up, -0.01 * stature);
    const stop = walk(body, start, up, 0.1 * stature, (ground) => ground !== Region.background && !isOverlay(ground));
    const cover = regionAt(body, add(start, up, stop.distance - 2));
    const padding = PADDING[cover] ? PADDING[cover] + NECKBAND * smoothstep(0.5, 0.1, share) : 0;
    return { excess: stop.distance / stature - 0.01 - padding - usualRise(share), stop };
  };
  const readings = bothSides((side) =>
    steps(12, (step): Reading[] => {
      const share = mix(0.15, 1, step);
      const { excess, stop } = outlineAt(side, share);
      // Collars and hoods stand high, and hair in front makes the shoulder seem low.
      const believable = excess < 0.016 && excess > (stop.at === Region.background ? -0.024 : -0.008);
      const weight = share * (stop.at === Region.background ? 1 : 0.3);
      return stop.at !== undefined && believable ? [{ key: share, value: excess, weight }] : [];
    }).flat(),
  );
  const excesses = [...readings.left, ...readings.right].map(({ value }) => value);
  const fallback = excesses.length ? median(excesses) : 0;
  // Under a collar or a hood, the neck still ends below the chin.
  const chin = dot(subtract({ x: neck.centre.x, y: body.face.y + body.face.height }, middle(joints)), up) / stature;
  const underCollar = { key: 0, value: clamp(chin - 0.008 - RISE.atNeck, -0.014, Math.min(0, fallback)), weight: 0.5 };

  return {
    neckTop: bothSides((side) => add(add(neck.centre, up, 0.025 * stature), right, OUTWARD[side] * neck.half)),
    lines: bothSides((side) => {
      const excessAt = trend([underCollar, ...readings[side]], { reach: 0.3, fallback, tolerance: 0.006 });
      return steps(9, (share) => {
        const { excess, stop } = outlineAt(side, share);
        // A shoulder cannot lie in the open air, or collars would float beside the neck.
        const afloat = stop.at === Region.background && share < 0.8 ? clamp(excessAt(share) - excess, 0, 0.014) : 0;
        return add(footAt(side, share), up, (usualRise(share) + excessAt(share) - afloat) * stature);
      });
    }),
  };
}

/** Makes one smooth curve of a shoulder line and the cap of its arm, which meet where a sleeve's seam sits. */
export function roundShoulder(line: Curve, cap: Curve): { line: Curve; cap: Curve } {
  const run = resample([...line.slice(0, -3), cap[0]], line.length);
  const outline = relax([...run, ...cap.slice(1)], 7);
  return { line: outline.slice(0, run.length), cap: outline.slice(run.length - 1) };
}
