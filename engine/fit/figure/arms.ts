import { Region, type Body } from '../../body/body';
import { steps, type Curve } from '../../geometry/curve';
import {
  across,
  add,
  between,
  bothSides,
  direction,
  distance,
  dot,
  middle,
  OUTWARD,
  scale,
  subtract,
} from '../../geometry/point';
import type { Pair, Point, Side } from '../../geometry/point';
import { clamp, mix } from '../../geometry/scalar';
import { findHand, findWrist, intoPocket, meetingHand } from './hands';
import { buildOf, EASE, GIVE, sectionsOf, shapeLimb, stationAt, type Limb } from './limb';
import { ArmLevel, armRadius } from './proportions';
import type { Shoulders } from './shoulders';
import { regionAt } from './survey';

export interface Arm {
  limb: Limb;
  /** The outline round the shoulder, from where a sleeve's seam sits to the side of the arm. */
  cap: Curve;
  /** About where the fingers end. */
  fingertips: Point;
  handShows: boolean;
  /** The forearm goes behind the body, or into a pocket. */
  behind: boolean;
  /** The body is turned so that the chest hides part of the upper arm. */
  far: boolean;
  /** Where a hand that partly shows goes out of sight, into a pocket. */
  pocket?: Point;
}

/** The ArmLevel at which the cap ends. */
export const CAP_END = 0.02;

/** Turned this far, the body itself hides the far hand. */
const HIDING_TURN = 0.3;

export function isOnHand(point: Point, { limb, fingertips }: Arm): boolean {
  const wrist = limb[limb.length - 1];
  return distance(point, between(wrist, fingertips)) < 0.7 * distance(wrist, fingertips);
}

function capOf(limb: Limb, shoulderLine: Curve, up: Point, side: Side): Curve {
  const root = limb[0];
  const out = scale(across(up), -OUTWARD[side]);
  const turnOf = (heading: Point): number => Math.atan2(dot(heading, out), dot(heading, up));
  const seamTurn = 0.35;
  const lastTurn = turnOf(root.outward);
  const at = (turn: number): Point =>
    add(add(root, up, Math.cos(turn) * root.radius), out, Math.sin(turn) * root.radius);
  // A raised arm swallows the shoulder's curve.
  if (lastTurn < seamTurn) return [between(shoulderLine[shoulderLine.length - 2], at(Math.max(lastTurn, -0.6)))];
  const below = stationAt(limb, CAP_END);
  return [...steps(4, (share) => at(mix(seamTurn, lastTurn, share))), add(below, below.outward, below.radius)];
}

export function findArms(
  body: Body,
  shoulders: Shoulders,
  stature: number,
  turn: number,
): { arms: Pair<Arm>; build: number } {
  const { pose } = body;
  const up = across(direction(pose.shoulder.left, pose.shoulder.right));
  const far = bothSides((side) => OUTWARD[side] * turn > 0.13);
  const sectionsFor = (build: number): Pair<ReturnType<typeof sectionsOf>> =>
    bothSides((side) => {
      // The shoulder's ball hangs from the outline above it.
      const root = add(shoulders.lines[side].at(-1) ?? pose.shoulder[side], up, -1.04 * armRadius(0) * stature * build);
      const plan = {
        joints: [root, pose.elbow[side], findWrist(body, side, stature)],
        levels: [ArmLevel.shoulder, ArmLevel.elbow, ArmLevel.wrist],
        usualRadius: (level: number) => armRadius(level) * stature,
        outwardSign: OUTWARD[side],
        freeFrom: far[side] ? ArmLevel.elbow + 0.03 : ArmLevel.armpit + 0.02,
      };
      return sectionsOf(body, plan, EASE.arm);
    });
  const build = buildOf(Object.values(sectionsFor(1)).flat(), 1);
  const sections = sectionsFor(build);

  const down = direction(middle(pose.shoulder), middle(pose.hip));
  const arms = bothSides((side) => {
    const limb = shapeLimb(sections[side], build, OUTWARD[side], far[side] ? GIVE.farArm : GIVE.arm);
    const { fingertips, seen, seenTo } = findHand(body, side, limb, stature);
    const wristDrop = dot(subtract(pose.wrist[side], middle(pose.shoulder)), down);
    const low = clamp(wristDrop / distance(middle(pose.shoulder), middle(pose.hip)), 0, 1) > 0.62;
    const wristOut = OUTWARD[side] * dot(subtract(pose.wrist[side], middle(pose.shoulder)), across(down));
    // A hidden hand that has crossed the chest is tucked into folded arms, which stay in front.
    const behind = seen < 0.25 && (low || (wristOut > 0.04 * stature && pose.wrist[side].y > pose.elbow[side].y));
    const lastSeen = between(limb[limb.length - 1], fingertips, mix(-0.15, 0.8, seenTo));
    // Curled fingers make a hand in plain view seem short.
    const clear = pose.wrist[side].visibility > 0.95;
    const pocketed = regionAt(body, between(lastSeen, fingertips, 0.3)) !== Region.background;
    return {
      limb: !behind
        ? meetingHand(body, limb, fingertips, stature)
        : !low || OUTWARD[side] * turn > HIDING_TURN
          ? limb
          : intoPocket(body, limb, stature),
      cap: capOf(limb, shoulders.lines[side], up, side),
      fingertips,
      handShows: [0.15, 0.4].some(
        (share) => regionAt(body, between(limb[limb.length - 1], fingertips, share)) === Region.skin,
      ),
      behind,
      far: far[side],
      pocket: low && !behind && seenTo < (clear ? 0.45 : 0.7) && pocketed ? lastSeen : undefined,
    };
  });
  return { arms, build };
}
