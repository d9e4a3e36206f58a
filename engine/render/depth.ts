import type { Figure } from '../fit/figure/figure';
import { locator } from '../fit/figure/locate';
import { stationAt } from '../fit/figure/limb';
import { ArmLevel } from '../fit/figure/proportions';
import { isOverTrunk } from '../fit/figure/trunk';
import { layersOf } from '../fit/outfit';
import { steps } from '../geometry/curve';
import { add, between, type Side } from '../geometry/point';
import { clamp, mix, smoothstep } from '../geometry/scalar';
import type { Box } from '../picture/raster';
import { coverAt } from './cloth/sew';
import { blankPatch, valueAt, type Patch } from './patch';
import type { Stage } from './stage';

const CELL = 5;

/** Whether a hand is out of sight, or goes out of sight round the hip. */
export function endsBehind({ arms, trunk }: Pick<Figure, 'arms' | 'trunk'>, side: Side): boolean {
  const { behind, pocket } = arms[side];
  return behind || (pocket !== undefined && !isOverTrunk(trunk, pocket));
}

/** Whether an arm stays on the far side of the trunk all the way down. A far arm comes round only to cross the body or to be raised. */
export function staysBehind({ arms, trunk }: Figure, side: Side): boolean {
  const { far, limb, handShows } = arms[side];
  const wrist = limb[limb.length - 1];
  const comesRound = isOverTrunk(trunk, wrist, 0.95) || wrist.y < stationAt(limb, ArmLevel.elbow).y;
  return endsBehind({ arms, trunk }, side) || (far && !(handShows && comesRound));
}

/**
 * The ArmLevel from which an arm that stays behind is brought out over the new clothes, so that a wide skirt does not
 * swallow its hand. It is where they cover the least of it, since the change would show as a cut anywhere else.
 */
export function emergesAt(figure: Figure, outfit: Stage['outfit'], side: Side): number {
  if (!staysBehind(figure, side)) return -Infinity;
  if (endsBehind(figure, side)) return Infinity;
  const { limb } = figure.arms[side];
  const panels = layersOf(outfit).flatMap((garment) => garment.panels.filter(({ role }) => role !== 'sleeve'));
  const hand = steps(5, (share) => between(limb[limb.length - 1], figure.arms[side].fingertips, share));
  if (hand.filter(({ x, y }) => coverAt(panels, x, y) > 0.5).length < 2) return Infinity;
  const overlaps = limb
    .filter(({ level }) => level > ArmLevel.armpit)
    .map((station) => ({
      level: station.level,
      cover: [-1.1, -0.6, 0, 0.6].reduce((sum, share) => {
        const { x, y } = add(station, station.outward, share * station.radius);
        return sum + coverAt(panels, x, y);
      }, 0),
    }));
  return overlaps.reduce((best, next) => (next.cover < best.cover - 0.1 ? next : best)).level;
}

/** In pixels, how far an arm has come out over the clothes on the trunk, which it leaves in a crease at the armpit. */
function clearanceOf({ figure, outfit, sleeved, emerges }: Stage, side: Side, box: Box): Patch {
  const { limb, far } = figure.arms[side];
  const [locate, garments] = [locator(limb), layersOf(outfit)];
  const clear = far ? ArmLevel.elbow + 0.05 : ArmLevel.armpit + 0.035;
  // A short sleeve ends lower under the arm than over it.
  const from = Math.max(emerges[side], sleeved[side] < 0 ? 0 : Math.max(sleeved[side] - 0.008, ArmLevel.armpit + 0.02));
  const { outward, radius } = stationAt(limb, Math.max(clear - 0.04, from));
  const clearance = blankPatch(box, CELL);
  const { width, height, data } = clearance.field;
  for (let at = 0; at < width * height; at++) {
    const x = box.x + ((at % width) + 0.5) * CELL;
    const y = box.y + (Math.floor(at / width) + 0.5) * CELL;
    const { level, offX, offY } = locate(x, y);
    const atArmpit = level < clear ? mix(-1.3, 1.3, Math.min((clear - level) / 0.085, 1) ** 2.4) : -Infinity;
    // It comes out of a sleeve no wider than the sleeve is.
    const crease = Math.max(atArmpit, level < ArmLevel.elbow ? -1 - 16 * (level - from) : -Infinity);
    const pastCrease = (offX * outward.x + offY * outward.y - crease) * radius;
    let cloth = 0;
    for (const { spread } of garments) cloth = level > clear ? 1 : Math.max(cloth, valueAt(spread, x, y));
    // Over bare skin there is nothing to come out of, and an edge would cut the cloth's shadow short.
    const crispness = mix(0.05, 1, smoothstep(0.15, 0.6, cloth));
    data[at] = clamp(Math.min(crispness * pastCrease, (level - from) * figure.stature + 1), -2 * CELL, 2 * CELL);
  }
  return clearance;
}

/** Keeps of an arm's matte, in place, what lies over the clothes on the trunk. */
export function keepOverClothes(stage: Stage, side: Side, { box, field: { data } }: Patch): void {
  const clearance = clearanceOf(stage, side, box);
  for (let y = box.y, at = 0; y < box.y + box.height; y++) {
    for (let x = box.x; x < box.x + box.width; x++, at++)
      if (data[at] > 0) data[at] *= clamp(0.5 + 0.7 * valueAt(clearance, x + 0.5, y + 0.5), 0, 1);
  }
}
