import { Region, type Body, type Joint } from '../../body/body';
import { pathThrough, steps, type Curve } from '../../geometry/curve';
import {
  add,
  direction,
  distance,
  dot,
  middle,
  OTHER,
  SIDES,
  subtract,
  type Point,
  type Side,
} from '../../geometry/point';
import { clamp } from '../../geometry/scalar';
import { components } from '../../picture/components';
import { select } from '../../picture/convert';
import { ArmLevel, statureOf } from './proportions';
import { regionAt } from './survey';

/** Skin within this share of stature of an arm's middle line is accounted for. */
const NEAR = 0.028;
const SMALLEST_PATCH = 0.00025;
const HAND = 0.07;

function distanceToCurve(curve: Curve, point: Point): number {
  return Math.min(
    ...curve.slice(1).map((to, at) => {
      const heading = direction(curve[at], to);
      return distance(
        point,
        add(curve[at], heading, clamp(dot(subtract(point, curve[at]), heading), 0, distance(curve[at], to))),
      );
    }),
  );
}

const isInScene = (body: Body, point: Point): boolean => regionAt(body, point) === Region.background;

const armThrough = (shoulder: Point, elbow: Point, wrist: Point, stature: number): Curve => [
  shoulder,
  elbow,
  add(wrist, direction(elbow, wrist), HAND * stature),
];

/** Sample points of each patch of skin that can only be an arm or a hand. */
function armPatches({ regions, pose, face }: Body, stature: number): Point[][] {
  const [top, bottom] = [face.y + face.height, middle(pose.hip).y + 0.13 * stature];
  const spine = [middle(pose.shoulder), middle(pose.hip)];
  return components(select(regions, [Region.skin])).flatMap(({ value, pixels, box }) => {
    if (
      !value ||
      pixels.length < SMALLEST_PATCH * stature ** 2 ||
      box.y < top ||
      box.y + box.height > bottom ||
      box.y > bottom - 0.09 * stature
    )
      return [];
    const points = steps(20, (share) => pixels[Math.floor(share * (pixels.length - 1))]).map((pixel) => ({
      x: pixel % regions.width,
      y: Math.floor(pixel / regions.width),
    }));
    // A patch that reaches the body's middle may be the neck or the midriff.
    return points.some((point) => distanceToCurve(spine, point) < 0.015 * stature) ? [] : [points];
  });
}

/** Places all round a joint, at shares of a bone's length. */
const around = (joint: Point, length: number, shares: number[]): Point[] =>
  shares.flatMap((share) =>
    steps(25, (turn) =>
      add(joint, { x: Math.cos(2 * Math.PI * turn), y: Math.sin(2 * Math.PI * turn) }, share * length),
    ),
  );

function bestArm(body: Body, side: Side, skin: Point[], stature: number): [elbow: Point, wrist: Point] {
  const { shoulder, elbow, wrist } = body.pose;
  const costOf = (toElbow: Point, toWrist: Point): number => {
    const arm = armThrough(shoulder[side], toElbow, toWrist, stature);
    const missed =
      skin.reduce((sum, point) => sum + Math.min(1, (distanceToCurve(arm, point) / (1.5 * NEAR * stature)) ** 2), 0) /
      (skin.length || 1);
    const path = pathThrough([shoulder[side], toElbow, toWrist], [0, 0.5, 1]);
    const inScene = steps(11, path).filter((point) => isInScene(body, point)).length / 8;
    return missed + inScene + (distance(toElbow, elbow[side]) + 0.5 * distance(toWrist, wrist[side])) / stature;
  };
  let best: [Point, Point] = [elbow[side], wrist[side]];
  let least = costOf(...best) - 0.15;
  for (const toElbow of [elbow[side], ...around(shoulder[side], ArmLevel.elbow * stature, [0.8, 1])]) {
    for (const toWrist of [wrist[side], ...around(toElbow, (ArmLevel.wrist - ArmLevel.elbow) * stature, [0.65, 1])]) {
      const cost = costOf(toElbow, toWrist);
      if (cost < least) [best, least] = [[toElbow, toWrist], cost];
    }
  }
  return best;
}

/** The pose sometimes loses an arm. One that strays into the scene, or misses bare skin, is bent to fit the person. */
export function withArmsFound(body: Body): Body {
  const stature = statureOf(body.pose);
  const pose = structuredClone(body.pose);
  const missOf = (side: Side, patch: Point[]): number => {
    const arm = armThrough(pose.shoulder[side], pose.elbow[side], pose.wrist[side], stature);
    return patch.filter((point) => distanceToCurve(arm, point) > 1.3 * NEAR * stature).length / patch.length;
  };
  const patches = armPatches(body, stature);
  for (const side of SIDES) {
    const isNearer = ([point]: Point[]): boolean =>
      distance(point, pose.shoulder[side]) < distance(point, pose.shoulder[OTHER[side]]);
    const own = patches.filter(
      (patch) => missOf(OTHER[side], patch) > 0.5 && (missOf(side, patch) <= 0.5 || isNearer(patch)),
    );
    const astray = isInScene(body, pose.elbow[side]) || isInScene(body, pose.wrist[side]);
    if (!astray && !own.some((patch) => missOf(side, patch) > 0.5)) continue;
    const [elbow, wrist] = bestArm(body, side, own.flat(), stature);
    if (elbow === body.pose.elbow[side] && wrist === body.pose.wrist[side]) continue;
    const knuckles = add(wrist, direction(elbow, wrist), 0.04 * stature);
    const move = (joint: Joint, { x, y }: Point): void => void Object.assign(joint, { x, y });
    move(pose.elbow[side], elbow);
    move(pose.wrist[side], wrist);
    for (const finger of [pose.index, pose.pinky, pose.thumb]) move(finger[side], knuckles);
  }
  return { ...body, pose };
}
