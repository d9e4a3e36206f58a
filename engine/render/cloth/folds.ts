import type { Figure } from '../../fit/figure/figure';
import { stationAt, type Limb } from '../../fit/figure/limb';
import { ArmLevel, Level } from '../../fit/figure/proportions';
import type { Fitted } from '../../fit/fit';
import type { Panel } from '../../fit/panel';
import { distance } from '../../geometry/point';
import { bell, smoothstep } from '../../geometry/scalar';
import { seededNoise } from '../canvas';

/** How far cloth stands out of its smooth shape, as a share of stature, at a place on a panel. */
export type Relief = (across: number, level: number) => number;

const noise = seededNoise(2);

/** Round crests between sharper creases, as cloth buckles. */
const pleat = (along: number, across: number): number => Math.sqrt(noise(along, across) ** 2 + 0.03) - 0.45;

/** 0 for a straight limb, about 1.4 for a right angle. */
const bendOf = (limb: Limb, level: number): number =>
  distance(stationAt(limb, level - 0.06).outward, stationAt(limb, level + 0.06).outward);

function trunkRelief({ from, hem }: Fitted): Relief {
  const start = Math.max(from, Level.bust);
  return (across, level) => {
    const side = Math.abs(across);
    const hanging = smoothstep(start, Math.max(hem, start + 0.15), level);
    const falls = 0.0034 * hanging * pleat(1.7 * across + 0.1 * noise(across, 4 * level), 1.3 * level + 9);
    // Cloth is pulled from the chest down to the sides of the waist, and from the armpits up to the neck.
    const pulls =
      0.0017 *
      bell(level, Level.waist - 0.01, 0.07) *
      smoothstep(0.25, 0.95, side) *
      pleat(15 * level + 2.2 * side, across + 20);
    const underarm =
      0.0013 *
      bell(level, Level.armpit, 0.035) *
      smoothstep(0.55, 1, side) *
      pleat(16 * level - 5.5 * side, across + 30);
    const chest = 0.004 * bell(level, Level.bust, 0.04) * Math.max(0, 1 - side ** 4);
    return falls + pulls + underarm + chest;
  };
}

function sleeveRelief(limb: Limb, seed: number): Relief {
  const bunching = 0.0011 + 0.0012 * bendOf(limb, ArmLevel.elbow);
  return (across, level) => {
    const crumple =
      0.00035 + bunching * bell(level, ArmLevel.elbow, 0.04) + 0.0008 * bell(level, ArmLevel.wrist - 0.04, 0.025);
    const rings = pleat(27 * level + 0.45 * across * noise(9 * level, seed), 0.45 * across + seed);
    const twists = 0.0012 * pleat(0.8 * across + 7 * level, 4 * level + seed);
    return smoothstep(0, 0.06, level) * (crumple * rings + twists);
  };
}

function legRelief(limb: Limb, seed: number): Relief {
  const bunching = 0.0008 + 0.0015 * bendOf(limb, Level.knee);
  return (across, level) => {
    const crumple =
      0.0009 * bell(level, Level.crotch, 0.03) +
      bunching * bell(level, Level.knee + 0.01, 0.04) +
      0.0014 * bell(level, Level.ankle - 0.03, 0.035);
    const rings = pleat(21 * level + 0.7 * across * noise(7 * level, seed), 0.5 * across + seed);
    const falls =
      0.0016 * smoothstep(Level.crotch, Level.knee, level) * pleat(0.8 * across + 2 * level, 3 * level + seed);
    return crumple * rings + falls + 0.002 * bell(level, Level.knee - 0.01, 0.03) * (1 - across * across);
  };
}

/** The folds that a body puts into cloth. */
export function reliefOf(figure: Figure, fitted: Fitted, { role, side }: Panel): Relief {
  const seed = side === 'left' ? 40 : 50;
  if (!side) return trunkRelief(fitted);
  return role === 'sleeve' ? sleeveRelief(figure.arms[side].limb, seed) : legRelief(figure.legs[side], seed);
}
