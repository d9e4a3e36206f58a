import type { Pose } from '../../body/body';
import { profile, smoothProfile } from '../../geometry/curve';
import { distance, middle, SIDES, span } from '../../geometry/point';

/** Distances down the body from the base of the neck, as shares of an average adult's stature. */
export const Level = {
  neck: 0,
  shoulder: 0.045,
  armpit: 0.11,
  bust: 0.145,
  waist: 0.235,
  hip: 0.34,
  crotch: 0.385,
  knee: 0.56,
  ankle: 0.78,
} as const;

/** Distances along the arm from the shoulder joint, in the same unit. */
export const ArmLevel = { shoulder: 0, armpit: 0.06, elbow: 0.165, wrist: 0.305 } as const;

export const SHOULDER_JOINT_SPAN = 0.195;

export const trunkHalfWidth = profile([
  [Level.armpit, 0.087],
  [Level.bust, 0.087],
  [Level.waist, 0.082],
  [0.29, 0.09],
  [Level.hip, 0.098],
  [Level.crotch, 0.101],
]);

export const armRadius = smoothProfile([
  [ArmLevel.shoulder, 0.029],
  [0.035, 0.0295],
  [0.07, 0.0262],
  [0.105, 0.0258],
  [0.148, 0.0208],
  [ArmLevel.elbow, 0.021],
  [0.192, 0.0228],
  [0.23, 0.0192],
  [0.275, 0.0138],
  [ArmLevel.wrist, 0.0132],
]);

export const legRadius = smoothProfile([
  [Level.hip, 0.05],
  [Level.crotch, 0.05],
  [0.45, 0.0445],
  [0.5, 0.0365],
  [0.53, 0.0315],
  [Level.knee, 0.0308],
  [0.588, 0.0275],
  [0.635, 0.0322],
  [0.665, 0.0295],
  [0.705, 0.021],
  [0.75, 0.0155],
  [Level.ankle, 0.0178],
]);

/** A thigh bows outward, a knee in, and a calf out again. */
export const legBow = smoothProfile([
  [Level.crotch, 0],
  [0.47, 0.002],
  [Level.knee, -0.0015],
  [0.6, 0.002],
  [0.64, 0.003],
  [0.7, 0.0035],
  [Level.ankle, 0],
]);

/** How tall the person would stand, in pixels, judged by the parts of them that are in view. */
export function statureOf(pose: Pose): number {
  const seen = (joint: 'hip' | 'elbow' | 'knee'): number =>
    Math.min(...SIDES.map((side) => pose[joint][side].visibility));
  const longer = (from: 'shoulder' | 'hip', to: 'elbow' | 'knee'): number =>
    Math.max(...SIDES.map((side) => distance(pose[from][side], pose[to][side])));
  const torso = distance(middle(pose.shoulder), middle(pose.hip)) / (Level.hip - Level.shoulder);
  // Turning and bending only ever shorten a part, so a short one is trusted no further than a tenth below the torso.
  const rulers = [
    [span(pose.shoulder) / SHOULDER_JOINT_SPAN, 0.5],
    [longer('shoulder', 'elbow') / ArmLevel.elbow, 0.5 * seen('elbow')],
    [longer('hip', 'knee') / (Level.knee - Level.hip), 0.5 * seen('knee')],
    [torso, 0.3 + seen('hip')],
  ];
  const total = rulers.reduce((sum, [, weight]) => sum + weight, 0);
  return rulers.reduce((sum, [stature, weight]) => sum + Math.max(stature, 0.9 * torso) * weight, 0) / total;
}
