import { Region, type Body } from '../../body/body';
import { pathThrough, relax, steps } from '../../geometry/curve';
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
  SIDES,
  subtract,
  below,
} from '../../geometry/point';
import type { Pair, Point, Side } from '../../geometry/point';
import { clamp, median, mix, smoothstep } from '../../geometry/scalar';
import { outlineTrend, type Reading } from '../../geometry/trend';
import { isOnHand, type Arm } from './arms';
import { stationAt, type Limb } from './limb';
import { ArmLevel, Level, trunkHalfWidth } from './proportions';
import { isOverlay, regionAt, walk } from './survey';

/** A line across the body. Below the hips it spans both legs. */
export interface Row {
  level: number;
  centre: Point;
  /** Unit vector towards the picture's right. */
  right: Point;
  /** From the centre to each edge. */
  reach: Pair<number>;
}

export type Trunk = Row[];

const STEP = 0.01;
/** Turned this far, the chest hides the far elbow. */
const PROFILE_TURN = 0.42;
const STEEPEST_HIP = 0.5;
const [TOP, BOTTOM] = [-0.1, 0.9];

export const edgeOf = (row: Row, side: Side): Point => add(row.centre, row.right, OUTWARD[side] * row.reach[side]);

export function rowAt(trunk: Trunk, level: number): Row {
  const place = clamp((level - TOP) / STEP, 0, trunk.length - 1.001);
  const [from, to, share] = [trunk[Math.floor(place)], trunk[Math.floor(place) + 1], place % 1];
  return {
    level,
    centre: between(from.centre, to.centre, share),
    right: between(from.right, to.right, share),
    reach: { left: mix(from.reach.left, to.reach.left, share), right: mix(from.reach.right, to.reach.right, share) },
  };
}

/** Rows down the body's middle, as wide as an average body. */
export function usualTrunk(pose: Body['pose'], stature: number): Trunk {
  const spine = pathThrough([pose.shoulder, pose.hip, pose.knee, pose.ankle].map(middle), [
    Level.shoulder,
    Level.hip,
    Level.knee,
    Level.ankle,
  ]);
  const levels = steps(Math.round((BOTTOM - TOP) / STEP) + 1, (share) => mix(TOP, BOTTOM, share));
  const centres = relax(levels.map(spine), 20);
  const square = across(direction(middle(pose.shoulder), middle(pose.hip)));
  const [atShoulders, atHips] = [pose.shoulder, pose.hip].map(({ left, right }) => direction(left, right));
  return levels.map((level, index) => {
    // Cloth follows the shoulders, then the hips a little, and hangs level below them.
    const upper = between(atShoulders, between(square, atHips, 0.4), smoothstep(Level.shoulder, Level.hip, level));
    const right = direction({ x: 0, y: 0 }, between(upper, { x: 1, y: 0 }, smoothstep(Level.hip, Level.ankle, level)));
    return { level, centre: centres[index], right, reach: bothSides(() => trunkHalfWidth(level) * stature) };
  });
}

function isOnArm(point: Point, arm: Arm, ground: number): boolean {
  const { limb, far, behind } = arm;
  if (ground === Region.skin && isOnHand(point, arm)) return true;
  if (ground === Region.trousers || ground === Region.skirt) return false;
  if (far && behind && ground !== Region.skin) return false;
  const slack = ground === Region.skin ? 1.5 : 1.1;
  return limb.some((station) => distance(station, point) < slack * station.clothedRadius);
}

/** How far out along a row the inside of an arm lies, if the arm hangs beside the trunk there and not across it. */
function insideOfArm(row: Row, { limb, fingertips }: Arm, side: Side): number {
  const hand = steps(6, (share) => ({
    ...limb[limb.length - 1],
    ...between(limb[limb.length - 1], fingertips, share),
  }));
  const crossing = [...limb, ...hand].find((station) => dot(subtract(station, row.centre), across(row.right)) < 0);
  if (!crossing) return Infinity;
  const out = OUTWARD[side] * dot(subtract(crossing, row.centre), row.right);
  return out > row.reach[side] ? out - 0.4 * crossing.radius : Infinity;
}

/** Coats and skirts stand away from the body, so their outline only says how wide it is not. */
const standsAway = (ground: number, level: number): boolean =>
  ground === Region.outerwear || ((ground === Region.skirt || ground === Region.dress) && level > 0.29);

/** The trunk down to the crotch: the outline where it is in view, and the body's build carried on where it is not. */
export function measureTrunk(body: Body, arms: Pair<Arm>, stature: number, armBuild: number, turn: number): Trunk {
  const usual = usualTrunk(body.pose, stature);
  const surveyed = usual.filter(({ level }) => level > Level.armpit - 0.005 && level < Level.crotch + 0.005);
  const expected = mix(1, armBuild, 0.6);

  const surveys = bothSides((side) =>
    surveyed.map((row) => {
      const [heading, half] = [scale(row.right, OUTWARD[side]), row.reach[side]];
      const exit = walk(body, row.centre, heading, 2.6 * half, (ground) => ground !== Region.background);
      const rim = add(row.centre, heading, exit.distance - 0.012 * stature);
      // Where a far arm is bare or out of sight, the cloth beside it is the trunk's own edge.
      const inProfile = OUTWARD[side] * turn > PROFILE_TURN && row.level > Level.bust + 0.03;
      const againstArm = arms[side].far && (inProfile || regionAt(body, rim) === Region.skin) && row.level < Level.hip;
      const covered = (ground: number, point: Point): boolean =>
        isOverlay(ground as Region) ||
        ((!againstArm || ground === Region.skin) && SIDES.some((arm) => isOnArm(point, arms[arm], ground)));
      // On someone who faces the camera, what shows beyond a hanging arm is its sleeve, or a jacket's.
      const arm = Math.abs(turn) < 0.3 && !arms[side].behind ? insideOfArm(row, arms[side], side) : Infinity;
      const beyondArm = Math.max(0, exit.distance - 0.012 * stature - arm);
      const inward = scale(heading, -1);
      const start = beyondArm > 0.02 * stature && !againstArm ? beyondArm : 0;
      const hidden = start + walk(body, add(rim, inward, start), inward, exit.distance, covered).distance;
      const reach = exit.distance - (hidden && hidden + (againstArm ? 0.012 : 0.006) * stature);
      // What is seen of a far arm's sleeve would pass for the trunk.
      const sleeve = arms[side].far && !againstArm && !hidden && row.level < Level.waist;
      const loose = sleeve || standsAway(regionAt(body, add(row.centre, heading, reach - 0.015 * stature)), row.level);
      const limit = exit.at === Region.background && exit.distance > 0.3 * half ? exit.distance / half : Infinity;
      return { key: row.level, value: reach / half, limit, loose, seen: (!hidden || againstArm) && limit < Infinity };
    }),
  );
  const clear = SIDES.map((side) =>
    surveys[side].filter(({ seen, loose }) => seen && !loose).map(({ value }) => value),
  );
  const build = clear.every(({ length }) => length > 3) ? (median(clear[0]) + median(clear[1])) / 2 : expected;

  const widthAt = bothSides((side) => {
    const readings = surveys[side].flatMap(({ key, value, seen, loose }): Reading[] => {
      if (loose) return [{ key, value: clamp(value * 0.88, build * 0.9, build * 1.08), weight: 0.2 }];
      // A thigh that leaves the hips sideways is not the trunk's.
      if (seen && key > Level.waist && value > 1.6 * build) return [];
      if (seen) return [{ key, value, weight: 2 }];
      // An arm beside the trunk marks its edge; one across it says nothing.
      return value > 0.6 * build ? [{ key, value: Math.max(value, mix(value, build, 0.6)), weight: 0.3 }] : [];
    });
    return outlineTrend(readings, { reach: 0.022, fallback: build, tolerance: 0.15 });
  });
  const rows = usual.map((row) => ({
    ...row,
    reach: bothSides((side) => {
      const level = clamp(row.level, Level.armpit, Level.crotch);
      const { limit } = surveys[side][clamp(Math.round((level - Level.armpit) / STEP), 0, surveyed.length - 1)];
      const width = widthAt[side](level);
      const reach = row.reach[side] * mix(width, Math.min(width, limit), 0.6);
      // However boxy the old top, the chest ends inside the arm that hangs from it.
      // The more the body turns, the more of the far arm it hides.
      const hiding = mix(-0.45, 1.6, smoothstep(0.1, 0.42, OUTWARD[side] * turn));
      const root = stationAt(arms[side].limb, ArmLevel.armpit);
      const toArm = OUTWARD[side] * dot(subtract(root, row.centre), row.right) + hiding * root.radius;
      const widest = Math.max(toArm, 0.6 * row.reach[side]) + 0.35 * stature * Math.max(0, row.level - Level.bust);
      return Math.min(reach, widest);
    }),
  }));
  // An arm across the waist must not leave a shelf above the hips.
  const atLeast = (row: Row, side: Side): number[] =>
    rows.map((lower) =>
      lower.level < row.level || lower.level > Level.hip
        ? 0
        : lower.reach[side] - STEEPEST_HIP * stature * (lower.level - row.level),
    );
  return rows.map((row) => ({ ...row, reach: bothSides((side) => Math.max(row.reach[side], ...atLeast(row, side))) }));
}

/** Below the hips, the rows take in both legs. On someone seated they run from leg to leg, however those lie. */
export function spanLegs(trunk: Trunk, legs: Pair<Limb>, seated: number): Trunk {
  return trunk.map((row) => {
    const share = smoothstep(Level.hip + 0.02, Level.crotch + 0.04, row.level);
    const reach = bothSides((side) => {
      const reaches = SIDES.map((leg) => {
        const station = stationAt(legs[leg], row.level);
        return OUTWARD[side] * dot(subtract(station, row.centre), row.right) + station.radius * 1.08;
      });
      return mix(row.reach[side], Math.max(...reaches), share);
    });
    const edges = bothSides((side) => {
      const station = stationAt(legs[side], row.level);
      return between(
        edgeOf({ ...row, reach }, side),
        add(station, station.outward, 1.08 * station.radius),
        share * seated,
      );
    });
    // Crossed legs would turn the row over.
    if (!(share * seated) || edges.left.x > edges.right.x - row.reach.left) return { ...row, reach };
    const centre = between(edges.left, edges.right, reach.left / (reach.left + reach.right));
    return {
      level: row.level,
      centre,
      right: direction(edges.left, edges.right),
      reach: bothSides((side) => distance(centre, edges[side])),
    };
  });
}

const belowRow = ({ centre, right }: Row, { x, y }: Point): number => below(centre, right, x, y);

/** The level of the row that passes through a point. */
export function levelOf(trunk: Trunk, point: Point): number {
  let index = 0;
  while (index < trunk.length && !(belowRow(trunk[index], point) < 0)) index++;
  if (index === 0 || index === trunk.length) return index ? BOTTOM : TOP;
  const [above, under] = [belowRow(trunk[index - 1], point), belowRow(trunk[index], point)];
  return trunk[index - 1].level + (STEP * above) / (above - under);
}

/** Whether a point lies within a share of the trunk's width. */
export function isOverTrunk(trunk: Trunk, point: Point, share = 1): boolean {
  const { centre, right, reach } = rowAt(trunk, levelOf(trunk, point));
  const offset = dot(subtract(point, centre), right);
  return offset > -share * reach.left && offset < share * reach.right;
}
