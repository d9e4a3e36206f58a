import type { Figure } from '../../fit/figure/figure';
import { stationAt, type Limb } from '../../fit/figure/limb';
import { locator } from '../../fit/figure/locate';
import { ArmLevel, Level } from '../../fit/figure/proportions';
import { edgeOf, rowAt } from '../../fit/figure/trunk';
import { profile, steps } from '../../geometry/curve';
import { across, bothSides, dot, middle, SIDES, subtract, type Point, type Side } from '../../geometry/point';
import { bell, clamp, mix, smoothstep } from '../../geometry/scalar';
import { shadeOf, type Light } from '../light';

/** What a bare part of the body looks like at one point. */
export interface Touch {
  /** How far inside its outline the point is, in pixels; negative outside. */
  depth: number;
  /** 1 where it faces the camera. */
  shade: number;
  level: number;
}

export interface Form {
  /** Points that the part lies within `margin` pixels of. */
  outline: Point[];
  margin: number;
  /** Fills in and returns the same object on each call. */
  at(x: number, y: number): Touch;
}

/** A hollow or a swelling, by the light it adds: [level, its extent, outward position, its extent, light]. */
type Mark = [number, number, number, number, number];

const ARM_MARKS: Mark[] = [
  [0.005, 0.028, 0.15, 0.55, 0.075], // the ball of the shoulder
  [0.064, 0.016, 0.35, 0.7, -0.04], // under the deltoid
  [0.105, 0.034, -0.15, 0.45, 0.035], // biceps
  [0.115, 0.035, 0.55, 0.2, -0.035], // the groove before the triceps
  [0.165, 0.012, -0.35, 0.45, -0.075], // the crook of the elbow
  [0.195, 0.024, 0.25, 0.45, 0.045], // the forearm's muscle
  [0.26, 0.035, -0.2, 0.2, -0.025], // between the tendons
  [0.07, 0.03, -0.95, 0.4, -0.13], // the armpit's shadow
];

const LEG_MARKS: Mark[] = [
  [0.46, 0.05, 0.1, 0.5, 0.04], // the front of the thigh
  [0.42, 0.05, -0.95, 0.4, -0.12], // between the thighs
  [0.533, 0.011, 0.15, 0.6, -0.045], // above the kneecap
  [0.556, 0.013, 0, 0.36, 0.06], // the kneecap
  [0.566, 0.017, -0.5, 0.2, -0.07], // the hollows beside it
  [0.566, 0.017, 0.5, 0.2, -0.05],
  [0.582, 0.009, 0, 0.55, -0.075], // below it
  [0.67, 0.065, -0.05, 0.22, 0.06], // the shin
  [0.76, 0.02, 0, 1, -0.04], // the ankle
];

const SKIN_CONTRAST = 0.4;

function marksAt(marks: Mark[], level: number, outward: number): number {
  let light = 0;
  for (const [centre, length, position, width, amount] of marks) {
    if (Math.abs(level - centre) < 2.5 * length)
      light += amount * bell(level, centre, length) * bell(outward, position, width);
  }
  return light;
}

function limbForm(limb: Limb, marks: Mark[], light: Light, overrun: number): Form {
  const knots = [...limb, stationAt(limb, limb[limb.length - 1].level + overrun)];
  const locate = locator(knots);
  const touch: Touch = { depth: 0, shade: 1, level: 0 };
  const perLevel = 1 / (limb[1].level - limb[0].level);
  return {
    outline: knots,
    margin: 1.1 * Math.max(...limb.map(({ radius }) => radius)) + 2,
    at(x, y) {
      const { depth, level, offX, offY } = locate(x, y);
      touch.depth = depth;
      touch.level = level;
      if (depth < -2) return touch;
      const { outward } = limb[Math.min(limb.length - 1, Math.round((level - limb[0].level) * perLevel))];
      // Skin has a soft sheen where it faces half-way to the light.
      const sheen = 0.06 * bell(offX, 0.3 * light.side, 0.38) * bell(offY, -0.2, 0.6);
      touch.shade =
        shadeOf(light, 0.96 * offX, 0.96 * offY, SKIN_CONTRAST) +
        sheen +
        marksAt(marks, level, offX * outward.x + offY * outward.y);
      return touch;
    },
  };
}

export const armForm = ({ arms }: Figure, side: Side, light: Light): Form =>
  limbForm(arms[side].limb, ARM_MARKS, light, 0.025);
export const legForm = ({ legs }: Figure, side: Side, light: Light): Form =>
  limbForm(legs[side], LEG_MARKS, light, 0.03);

/** Like the larger of two depths, but rounding the corner where they meet. */
const filleted = (a: number, b: number, radius: number): number =>
  Math.max(a, b) + Math.max(0, radius - Math.abs(a - b)) ** 2 / (4 * radius);

/** The light on the collarbones and chest, at a distance out from the breastbone and down from the neck's notch. */
function chestMarks(out: number, down: number): number {
  const bone = down + 0.0075 * smoothstep(0.015, 0.085, out) - 0.002;
  const along = smoothstep(0.004, 0.016, out) * smoothstep(0.085, 0.04, out);
  return (
    along * (0.06 * bell(bone, 0, 0.0042) - 0.085 * bell(bone, -0.009, 0.0055) - 0.04 * bell(bone, 0.009, 0.0065)) -
    0.1 * bell(out, 0, 0.008) * bell(down, -0.004, 0.007) +
    0.04 * bell(out, 0.006 - 0.5 * down, 0.006) * bell(down, -0.02, 0.016) +
    0.045 * bell(out, 0.03, 0.04) * bell(down, 0.045, 0.03) -
    0.03 * bell(out, 0, 0.01) * smoothstep(0.05, 0.09, down) * smoothstep(0.14, 0.1, down) -
    0.09 * bell(out, 0.088, 0.012) * smoothstep(0.03, 0.07, down) * smoothstep(0.13, 0.09, down)
  );
}

/** The neck, shoulders and torso, down to a level. `inset` keeps its sides inside the clothes. */
export function trunkForm(figure: Figure, light: Light, chin: Point, lowest: number, inset: number): Form {
  const { stature, shoulders, trunk, turn } = figure;
  const { centre: origin, right } = rowAt(trunk, Level.shoulder);
  const up = across(right);
  /** In shares of stature, across and down from between the shoulder joints. */
  const local = (point: Point): Point => ({
    x: dot(subtract(point, origin), right) / stature,
    y: -dot(subtract(point, origin), up) / stature,
  });

  const line = [...shoulders.lines.left.toReversed(), ...shoulders.lines.right].map(local);
  const topAt = profile(line.map(({ x, y }) => [x, y]));
  const rows = steps(16, (share) => rowAt(trunk, mix(Level.armpit, Math.max(lowest, Level.bust), share)));
  const edges = bothSides((side) => rows.map((row) => local(edgeOf(row, side))));
  const joints = { left: line[0], right: line[line.length - 1] };
  const sideAt = bothSides((side) => profile([joints[side], ...edges[side]].map(({ x, y }) => [y, x])));
  const downLevel = profile([
    [-0.1, Level.shoulder - 0.1],
    ...rows.map((row): [number, number] => [local(row.centre).y, row.level]),
  ]);
  const neckAt = bothSides((side) =>
    profile([shoulders.neckTop[side], shoulders.lines[side][0]].map(local).map(({ x, y }) => [y, x])),
  );
  const neckBase = local(middle(bothSides((side) => shoulders.lines[side][0])));
  const jaw = local(chin);
  const notch = { x: neckBase.x + 0.03 * turn, y: Math.max(neckBase.y + 0.034, jaw.y + 0.025) };

  const touch: Touch = { depth: 0, shade: 1, level: 0 };
  return {
    outline: [
      ...SIDES.flatMap((side) => [
        shoulders.neckTop[side],
        ...shoulders.lines[side],
        ...rows.map((row) => edgeOf(row, side)),
      ]),
    ],
    margin: 0.015 * stature,
    at(pixelX, pixelY) {
      const { x, y } = local({ x: pixelX, y: pixelY });
      const [left, rightEdge, neckLeft, neckRight] = [sideAt.left(y), sideAt.right(y), neckAt.left(y), neckAt.right(y)];
      const belowTop = 0.93 * (y - topAt(x));
      const inTorso = Math.min(belowTop, Math.min(x - left, rightEdge - x) - inset * smoothstep(0.03, 0.07, y));
      const inNeck = Math.min(x - neckLeft, neckRight - x, y - jaw.y + 0.04, 0.02 - y);
      touch.level = downLevel(y);
      touch.depth = stature * Math.min(filleted(inTorso, inNeck, 0.012), lowest - touch.level + 0.001);
      if (touch.depth < -2) return touch;

      const round =
        clamp((2 * x - left - rightEdge) / (rightEdge - left), -1, 1) * mix(0.45, 0.95, smoothstep(0.02, 0.1, y));
      const torso = shadeOf(light, round, -0.75 * smoothstep(0.022, -0.004, belowTop), SKIN_CONTRAST);
      const roundNeck = clamp((2 * x - neckLeft - neckRight) / (neckRight - neckLeft), -1, 1);
      const neck = shadeOf(light, 0.92 * roundNeck, 0, SKIN_CONTRAST) - 0.03;
      const onNeck = smoothstep(-0.008, 0.004, inNeck) * smoothstep(notch.y, neckBase.y, y);
      const underJaw = y - jaw.y + 12 * (x - jaw.x) ** 2;
      const jawShadow = 0.24 * smoothstep(0.024, 0, underJaw) * smoothstep(-0.012, 0, inNeck);
      const navel = 0.3 * bell(x, (left + rightEdge) / 2 + 0.05 * turn, 0.004) * bell(touch.level, 0.255, 0.005);
      touch.shade = mix(torso, neck, onNeck) + chestMarks(Math.abs(x - notch.x), y - notch.y) - jawShadow - navel;
      return touch;
    },
  };
}

/** How much of an arm's own surface shows: at the shoulder, its inner side melts into the chest. */
export const armShare = ({ depth, level }: Touch, towardsChest: boolean, stature: number): number =>
  towardsChest ? mix(smoothstep(0, 0.03 * stature, depth), 1, smoothstep(0.02, ArmLevel.armpit + 0.01, level)) : 1;
