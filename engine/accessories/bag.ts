import { type Body, Region } from '../body/body';
import type { Figure } from '../fit/figure/figure';
import { Level } from '../fit/figure/proportions';
import { edgeOf, rowAt } from '../fit/figure/trunk';
import { across, add, between, direction, distance, OUTWARD, type Point, SIDES } from '../geometry/point';
import { boundsOf } from '../picture/convert';
import type { Picture } from '../picture/raster';
import { clipBox, crop, wholeOf } from '../picture/resize';
import type { Placement, Sticker } from '../render/placement';
import { lengthOf, outlineOf, runInColumn, runInRow, stick } from './shape';

/** In statures: the side of a square as large as the bag with its handles. */
const BAG_SIDE = 0.19;
const STRAP_WIDTH = 0.009;

/** A strap in the colour of a spot on the bag. */
function strap(cutout: Picture, spot: Point, top: Point, bottom: Point, width: number): Sticker {
  const sideways = across(direction(top, bottom));
  const size = { width: Math.ceil(width), height: Math.ceil(distance(top, bottom)) };
  const colour = crop(cutout, clipBox({ ...spot, width: 1, height: 1 }, cutout)).data;
  const picture = {
    ...size,
    data: Uint8Array.from({ length: 4 * size.width * size.height }, (_, i) => (i % 4 === 3 ? 255 : colour[i % 4])),
  };
  return stick(picture, wholeOf(size), ({ x, y }) =>
    add(between(top, bottom, y / size.height), sideways, x - size.width / 2),
  );
}

/** Carried in a hand that hangs in view; otherwise on a strap from the shoulder. */
export function placeBag(
  { pose, regions }: Body,
  { arms, shoulders, trunk, stature }: Figure,
  cutout: Picture,
): Placement {
  const outline = outlineOf(cutout);
  const box = boundsOf(outline) ?? wholeOf(cutout);
  const zoom = (BAG_SIDE * stature) / Math.sqrt(box.width * box.height);
  const topRun = runInRow(outline, box.y + 0.03 * box.height);
  const hang = (grip: Point, at: Point): Sticker =>
    stick(cutout, wholeOf(cutout), ({ x, y }) => ({ x: at.x + (x - grip.x) * zoom, y: at.y + (y - grip.y) * zoom }));
  const placement = (stickers: Sticker[]): Placement => ({ layer: 'overClothes', replaces: [Region.bag], stickers });

  const hand = SIDES.find(
    (side) =>
      !arms[side].behind &&
      arms[side].fingertips.y > pose.wrist[side].y + 0.06 * stature &&
      pose.wrist[side].y > pose.elbow[side].y + 0.1 * stature &&
      arms[side].fingertips.y + 0.75 * box.height * zoom < regions.height,
  );
  if (hand) {
    const grip = { x: (topRun.start + topRun.end) / 2, y: box.y };
    return placement([hang(grip, between(pose.wrist[hand], arms[hand].fingertips, 0.55))]);
  }

  const side = arms.left.far ? 'right' : 'left';
  const centre = box.x + box.width / 2;
  const front = runInColumn(outline, centre);
  const hip = add(edgeOf(rowAt(trunk, Level.waist + 0.03), side), { x: -OUTWARD[side], y: 0 }, 0.035 * stature);
  const rest = { x: hip.x, y: Math.min(hip.y, regions.height - 0.8 * lengthOf(front) * zoom) };
  const shoulder = shoulders.lines[side === 'left' ? 'right' : 'left'][3];
  const spot = { x: centre, y: front.start + 0.25 * lengthOf(front) };
  const slung = strap(cutout, spot, shoulder, add(rest, { x: 0, y: 1 }, 0.02 * stature), STRAP_WIDTH * stature);
  return placement([slung, hang({ x: centre, y: front.start }, rest)]);
}
