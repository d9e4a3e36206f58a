import type { Figure } from '../../fit/figure/figure';
import { stationAt, type Limb } from '../../fit/figure/limb';
import { ArmLevel, Level } from '../../fit/figure/proportions';
import { edgeOf, rowAt } from '../../fit/figure/trunk';
import type { Fitted } from '../../fit/fit';
import type { Panel } from '../../fit/panel';
import { steps } from '../../geometry/curve';
import { between, distance, dot, OTHER, OUTWARD, SIDES, subtract, type Side } from '../../geometry/point';
import { clamp, mix, smoothstep } from '../../geometry/scalar';
import { seededRandom } from '../noise';
import { onSide, type Ridge, type Spot } from '../relief';

// Folds are laid out for one side of the body, with `across` rising outward.

/** Gives a value off by up to `by`, since no two folds are alike. */
type Vary = (value: number, by: number) => number;

/** A fold that sags by a share of stature in the middle. */
function fold(from: Spot, to: Spot, sag: number, width: number, rise: number): Ridge {
  return { through: [from, [(from[0] + to[0]) / 2, (from[1] + to[1]) / 2 + sag], to], width, rise, creased: true };
}

/** From -1 to 1 for a right angle: how far a limb bends, and to which side. */
function bendOf(limb: Limb, level: number, stature: number): number {
  const [before, joint, after] = [-0.06, 0, 0.06].map((offset) => stationAt(limb, level + offset));
  return clamp(dot(subtract(between(before, after), joint), joint.outward) / (0.04 * stature), -1, 1);
}

/** Cloth that hangs free falls in flutes, which are deepest at the hem. */
const flutes = (vary: Vary, top: number, hem: number, rise: number): Ridge[] =>
  (hem - top > 0.2 ? [0.2, 0.52, 0.8] : [0.22, 0.55]).map((out) => {
    const [start, foot] = [vary(top, 0.02), vary(out, 0.12)];
    const width = vary(0.008, 0.002) + 0.014 * (hem - top);
    return fold(
      [mix(foot, 0.45, 0.45), start],
      [mix(foot, 0.45, -0.45), 2 * hem - start],
      0,
      width,
      vary(rise, 0.4 * rise),
    );
  });

function trunkFolds({ trunk }: Figure, { clothing, from, hem, cuffs }: Fitted, side: Side, vary: Vary): Ridge[] {
  const skirt = hem > Level.crotch + 0.04 ? flutes(vary, Level.hip - 0.02, hem, 0.2) : [];
  if (!clothing.bodice) {
    const pulls = steps(2, (share) =>
      fold(
        [1.3, from + 0.03 + 0.04 * share],
        [vary(-0.1, 0.3), vary(Level.hip + 0.04 * share, 0.01)],
        0.008,
        0.005,
        0.13,
      ),
    );
    return [...skirt, ...pulls];
  }
  const flank = (of: Side): number =>
    distance(edgeOf(rowAt(trunk, Level.armpit), of), edgeOf(rowAt(trunk, Level.hip), of));
  // Cloth gathers on the side that the body leans to.
  const slack = clamp(0.7 + 9 * (flank(OTHER[side]) / flank(side) - 1), 0.25, 1);
  const underarm = steps(3, (share) =>
    fold(
      [1.3, Level.armpit + 0.04 + 0.004 * share],
      [vary(mix(0.68, 0.5, share), 0.08), vary(mix(0.05, 0.125, share), 0.01)],
      0.005,
      vary(0.0045, 0.001),
      vary(0.14, 0.07),
    ),
  );
  const fromChest = fold(
    [vary(0.55, 0.1), Level.bust],
    [vary(0.7, 0.2), vary(0.33, 0.02)],
    0.012,
    vary(0.011, 0.002),
    0.2 * (1.25 - slack),
  );
  const atWaist = steps(3, (share) => {
    const level = vary(mix(0.205, 0.275, share), 0.01);
    return fold(
      [1.6, level - 0.028],
      [vary(0.3, 0.3), level + vary(0.03, 0.014)],
      0.008,
      vary(0.007, 0.002),
      slack * vary(0.14, 0.06),
    );
  });
  return [
    ...(cuffs[side] === null ? [] : underarm),
    fromChest,
    ...atWaist,
    ...(skirt.length ? skirt : flutes(vary, Level.waist - 0.03, hem, 0.13 * smoothstep(0.25, 0.33, hem))),
  ];
}

/** Folds that fan out from the inside of a joint. */
function atJoint(vary: Vary, level: number, bend: number, rise: number): Ridge[] {
  const inside = Math.abs(bend) > 0.08 ? Math.sign(bend) : -1;
  return steps(4, (share) => {
    const fan = vary(2 * share - 1, 0.25);
    return fold(
      [1.9 * inside, level + 0.006 * fan],
      [vary(-0.5, 0.45) * inside, level + 0.05 * fan],
      0.002,
      vary(0.0048, 0.0012),
      vary(1, 0.35) * rise * (1 + 1.3 * Math.abs(bend)),
    );
  });
}

/** Cloth that stops against a hand or a shoe stacks up in a zigzag. */
const stacked = (vary: Vary, end: number, step: number): Ridge[] =>
  steps(4, (share, at) => {
    const [level, side] = [vary(end - (at + 1.9) * step, 0.3 * step), at % 2 ? 1 : -1];
    return fold(
      [1.8 * side, level - 0.7 * step],
      [vary(-0.7, 0.3) * side, level + 0.6 * step],
      0.002,
      0.3 * step,
      vary(0.2 - 0.1 * share, 0.06),
    );
  });

function sleeveFolds({ arms, stature }: Figure, { cuffs }: Fitted, side: Side, vary: Vary): Ridge[] {
  const end = cuffs[side] ?? 0;
  const drags = steps(3, (share) =>
    fold(
      [vary(0.7, 0.2), vary(mix(-0.005, 0.07, share), 0.008)],
      [-1.4, vary(mix(0.085, 0.17, share), 0.012)],
      0.006,
      vary(0.006, 0.0015),
      vary(0.17, 0.07),
    ),
  );
  return [
    ...drags,
    ...(end > ArmLevel.elbow
      ? atJoint(vary, ArmLevel.elbow, bendOf(arms[side].limb, ArmLevel.elbow, stature), 0.15)
      : []),
    ...(end > ArmLevel.wrist ? stacked(vary, end, 0.015) : []),
  ];
}

function legFolds({ legs, stature }: Figure, { hem }: Fitted, side: Side, vary: Vary): Ridge[] {
  const whiskers = steps(3, (share) =>
    fold(
      [-0.25 - 0.4 * share, Level.crotch + 0.012 * share],
      [vary(0.6, 0.25), vary(mix(0.335, 0.405, share), 0.006)],
      0.003,
      0.004,
      vary(0.11, 0.06),
    ),
  );
  const drags = [0.42, 0.47, 0.6].map((level) =>
    fold(
      [vary(0.7, 0.2), vary(level, 0.012)],
      [-1.2, vary(level + 0.12, 0.02)],
      0.005,
      vary(0.01, 0.002),
      vary(0.13, 0.05),
    ),
  );
  return [
    ...whiskers,
    ...drags,
    ...atJoint(vary, Level.knee + 0.012, bendOf(legs[side], Level.knee, stature), 0.08),
    ...(hem > Level.ankle ? stacked(vary, hem, 0.019) : []),
  ];
}

const FOLDS = { front: trunkFolds, sleeve: sleeveFolds, leg: legFolds, back: (): Ridge[] => [] };

/** The folds that a body puts into a panel. The same garment on the same body always gets the same ones. */
export function foldsOf(figure: Figure, fitted: Fitted, panel: Panel): Ridge[] {
  return (panel.side ? [panel.side] : SIDES).flatMap((side) => {
    const random = seededRandom(Math.round(50 * fitted.hem) + OUTWARD[side] / 4);
    const folds = FOLDS[panel.role](figure, fitted, side, (value, by) => value + by * (2 * random() - 1));
    return onSide(folds, side);
  });
}
