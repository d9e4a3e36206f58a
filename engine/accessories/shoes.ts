import { Refusal } from '@tryon/contract';
import { type Body, Region } from '../body/body';
import type { Figure } from '../fit/figure/figure';
import { stationAt } from '../fit/figure/limb';
import { Level } from '../fit/figure/proportions';
import { distance, OUTWARD, type Point, type Side, SIDES } from '../geometry/point';
import { clamp, mix, quantile } from '../geometry/scalar';
import { boundsOf } from '../picture/convert';
import type { Box, Mask, Picture } from '../picture/raster';
import { wholeOf } from '../picture/resize';
import type { Placement, Sticker } from '../render/placement';
import { lengthOf, outlineOf, runInColumn, stick, unclear } from './shape';

/** In statures. A foot that points at the camera looks far shorter than it is. */
const FOOT = { length: 0.15, width: 0.062, leastAcross: 0.092, behindAnkle: 0.036, reach: 0.13, steepest: 0.026 };

interface Foot {
  ankle: Point;
  /** The level of the toes' lowest point. */
  ground: number;
  /** How far the toes lie beside the ankle. */
  toeShift: number;
}

function findFoot({ pose, regions }: Body, { legs, stature }: Figure, side: Side): Foot {
  const ankle = stationAt(legs[side], Level.ankle);
  const other = pose.toe[side === 'left' ? 'right' : 'left'];
  const rows: number[] = [];
  regions.data.forEach((region, pixel) => {
    if (region !== Region.shoes) return;
    const point = { x: pixel % regions.width, y: Math.floor(pixel / regions.width) };
    if (distance(point, pose.toe[side]) < Math.min(FOOT.reach * stature, distance(point, other))) rows.push(point.y);
  });
  const lowest = rows.length > 0 ? quantile(rows, 0.99) : pose.toe[side].y + 0.012 * stature;
  const ground = clamp(lowest, ankle.y + 0.04 * stature, ankle.y + 0.11 * stature);
  return { ankle, ground, toeShift: pose.toe[side].x - pose.ankle[side].x };
}

/** A pair seen from above, toes down: each half goes on its own foot. */
function fromAbove(cutout: Picture, box: Box, { ankle, ground, toeShift }: Foot, side: Side, stature: number): Sticker {
  const paired = box.width > 0.5 * box.height;
  const half = paired ? { ...box, x: box.x + (side === 'left' ? 0 : box.width / 2), width: box.width / 2 } : box;
  return stick(cutout, half, ({ x, y }) => {
    const down = (y - half.y) / half.height;
    const sideways = ((x - half.x) / half.width - 0.5) * FOOT.width * stature;
    return { x: ankle.x + sideways + toeShift * down, y: mix(ankle.y - 0.012 * stature, ground, down) };
  });
}

/** A shoe seen from its side is turned towards the camera: narrowed, and its toe brought down. */
function fromSide(cutout: Picture, outline: Mask, box: Box, foot: Foot, side: Side, stature: number): Sticker {
  const [nearLeft, nearRight] = [0.18, 0.82].map((share) => runInColumn(outline, box.x + share * box.width));
  const toeOnRight = nearRight.start > nearLeft.start;
  const [heel, toe] = toeOnRight ? [nearLeft, nearRight] : [nearRight, nearLeft];
  const heading = Math.abs(foot.toeShift) > 0.025 * stature ? Math.sign(foot.toeShift) : OUTWARD[side];
  const length = clamp(Math.abs(foot.toeShift) + 0.062 * stature, FOOT.leastAcross * stature, FOOT.length * stature);
  const rise = (FOOT.length * stature) / box.width;
  const heelGround = Math.min(foot.ground, foot.ankle.y + Math.max(0.75 * lengthOf(heel) * rise, 0.035 * stature));
  return stick(cutout, wholeOf(cutout), ({ x, y }) => {
    const forward = toeOnRight ? (x - box.x) / box.width : 1 - (x - box.x) / box.width;
    const alongSole = (forward - 0.18) / 0.64;
    return {
      x: foot.ankle.x + heading * (forward * length - FOOT.behindAnkle * stature),
      y:
        mix(heelGround, Math.min(foot.ground, heelGround + FOOT.steepest * stature), alongSole) +
        (y - mix(heel.end, toe.end, alongSole)) * rise,
    };
  });
}

export function placeShoes(body: Body, figure: Figure, cutout: Picture): Placement {
  const { ankle, toe } = body.pose;
  const shown = SIDES.filter(
    (side) => ankle[side].visibility > 0.3 && toe[side].y < body.regions.height + 0.02 * figure.stature,
  );
  if (shown.length === 0)
    throw new Refusal('body_part_not_visible', 'The feet are not in the photo, so shoes cannot be shown.');
  const outline = outlineOf(cutout);
  const box = boundsOf(outline) ?? wholeOf(cutout);
  const filled = outline.data.reduce((sum, alpha) => sum + alpha / 255, 0) / (box.width * box.height);
  if (filled < 0.33) throw unclear('shoes');
  const stickers = shown
    .toSorted((a, b) => toe[a].y - toe[b].y)
    .map((side) => {
      const foot = findFoot(body, figure, side);
      return box.height > 1.25 * box.width
        ? fromAbove(cutout, box, foot, side, figure.stature)
        : fromSide(cutout, outline, box, foot, side, figure.stature);
    });
  return { layer: 'underClothes', replaces: [Region.shoes], stickers };
}
