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
import { patchOf, valueAt, type Patch } from './patch';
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
export function overClothes({ figure, outfit, sleeved, emerges }: Stage, side: Side, box: Box): Patch {
  const { limb, far } = figure.arms[side];
  const [locate, garments] = [locator(limb), layersOf(outfit)];
  const clear = far ? ArmLevel.elbow + 0.05 : ArmLevel.armpit + 0.035;
  // A short sleeve ends lower under the arm than over it.
  const from = Math.max(emerges[side], sleeved[side] < 0 ? 0 : Math.max(sleeved[side] - 0.008, ArmLevel.armpit + 0.02));
  const { outward, radius } = stationAt(limb, Math.max(clear - 0.04, from));
  const clothAt = (x: number, y: number): number =>
    Math.max(...garments.map(({ spread }) => valueAt(spread, x + CELL / 2, y + CELL / 2)));
  const clearanceAt = (x: number, y: number): number => {
    const { level, offX, offY } = locate(x + CELL / 2, y + CELL / 2);
    const atArmpit = level < clear ? mix(-1.3, 1.3, Math.min((clear - level) / 0.085, 1) ** 2.4) : -Infinity;
    // It comes out of a sleeve no wider than the sleeve is.
    const crease = Math.max(atArmpit, level < ArmLevel.elbow ? -1 - 16 * (level - from) : -Infinity);
    const pastCrease = (offX * outward.x + offY * outward.y - crease) * radius;
    // Over bare skin there is nothing to come out of, and an edge would cut the cloth's shadow short.
    const crispness = level > clear ? 1 : mix(0.05, 1, smoothstep(0.15, 0.6, clothAt(x, y)));
    return clamp(Math.min(crispness * pastCrease, (level - from) * figure.stature + 1), -2 * CELL, 2 * CELL);
  };
  return patchOf(box, clearanceAt, CELL);
}
