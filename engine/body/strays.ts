import { distance, middle, type Point, SIDES } from '../geometry/point';
import { type Component, components } from '../picture/components';
import { where } from '../picture/convert';
import { distanceTo } from '../picture/distance';
import type { Mask } from '../picture/raster';
import { type Pose, Region } from './body';
import { type Chances, CLOTHES, likeliestRegions, moveChance, REGION_COUNT, strongest } from './chances';
import { bodyUnit } from './pose';

const ACCESSORIES: readonly number[] = [Region.hosiery, Region.hat, Region.glasses, Region.bag, Region.scarf];

/** How many of a component's sides touch each other region. */
export function contacts({ width, data }: Mask, { value, pixels }: Component): Int32Array {
  const counts = new Int32Array(REGION_COUNT);
  for (const pixel of pixels) {
    if (pixel % width > 0) counts[data[pixel - 1]]++;
    if (pixel % width < width - 1) counts[data[pixel + 1]]++;
    if (pixel >= width) counts[data[pixel - width]]++;
    if (pixel + width < data.length) counts[data[pixel + width]]++;
  }
  counts[value] = 0;
  return counts;
}

function clothShare(counts: Int32Array): number {
  const all = counts.reduce((sum, count) => sum + count, 0);
  return CLOTHES.reduce((sum, region) => sum + counts[region], 0) / (all || 1);
}

const centreOf = ({ box }: Component): Point => ({ x: box.x + box.width / 2, y: box.y + box.height / 2 });

function gapTo({ box }: Component, { x, y }: Point): number {
  return Math.hypot(Math.max(box.x - x, x - box.x - box.width, 0), Math.max(box.y - y, y - box.y - box.height, 0));
}

/** Whether a patch cannot be what the parser calls it, given where it lies on the body. */
function isMisplaced(patch: Component, counts: Int32Array, pose: Pose): boolean {
  const unit = bodyUnit(pose);
  const area = patch.pixels.length / unit ** 2;
  const centre = centreOf(patch);
  const [neck, hips] = [middle(pose.shoulder), middle(pose.hip)];
  const inCloth = clothShare(counts) > 0.92;
  const inHand = SIDES.some((side) => [pose.wrist, pose.index].some((hand) => gapTo(patch, hand[side]) < 0.15 * unit));
  const spine = neck.x + ((hips.x - neck.x) * (centre.y - neck.y)) / (hips.y - neck.y);
  const onChest =
    Math.abs(centre.x - spine) < 0.3 * unit && centre.y > neck.y + 0.2 * unit && centre.y < hips.y - 0.45 * unit;
  if (ACCESSORIES.includes(patch.value) && area < 0.006) return true;
  switch (patch.value) {
    case Region.background:
    case Region.skin:
    case Region.bag:
      return inCloth && onChest && !inHand;
    case Region.hair:
      return inCloth && centre.y > neck.y + 0.2 * unit;
    case Region.hat:
    case Region.glasses:
      return centre.y > neck.y;
    case Region.shoes:
    case Region.hosiery:
      return centre.y < hips.y;
    case Region.trousers:
    case Region.skirt:
      return patch.box.y + patch.box.height < hips.y - 0.45 * unit;
    case Region.top:
    case Region.outerwear:
      return patch.box.y > hips.y && area < 0.15 && counts[Region.trousers] + counts[Region.skirt] > 0;
    default:
      return false;
  }
}

function clear(chances: Chances, cell: number): void {
  for (let region = 1; region < REGION_COUNT; region++) moveChance(chances, cell, region, Region.background);
}

/** Bystanders and furniture: whatever is not joined to the person, unless it is small and close, like a far foot. */
function dropLoose(chances: Chances, pose: Pose): void {
  const [, ...loose] = components(where(likeliestRegions(chances), (region) => region > 0)).filter(
    ({ value }) => value > 0,
  );
  const joints = [
    pose.nose,
    ...[pose.wrist, pose.knee, pose.ankle, pose.hip].flatMap(({ left, right }) => [left, right]),
  ];
  for (const piece of loose) {
    const reach = 0.1 * bodyUnit(pose);
    if (joints.some((joint) => gapTo(piece, joint) < reach || distance(centreOf(piece), joint) < 2 * reach)) continue;
    for (const cell of piece.pixels) clear(chances, cell);
  }
}

/** Bystanders who touch the person: whatever lies beyond `reach` of the pose's silhouette, but a bag. Both are in cells. */
export function dropBeyond(chances: Chances, silhouette: Mask, reach: number): void {
  const regions = likeliestRegions(chances).data;
  distanceTo(silhouette).data.forEach((gap, cell) => {
    if (gap > reach && regions[cell] !== Region.bag) clear(chances, cell);
  });
}

/** Gives misplaced patches, such as a face printed on a shirt, to what surrounds them. The pose is in cells. */
export function absorbStrays(chances: Chances, pose: Pose): void {
  dropLoose(chances, pose);
  const regions = likeliestRegions(chances);
  for (const patch of components(regions).reverse()) {
    const counts = contacts(regions, patch);
    if (!isMisplaced(patch, counts, pose)) continue;
    // A patch on the outline is still part of the person.
    counts[Region.background] = Math.ceil(counts[Region.background] / 8);
    const heir = strongest(counts);
    for (const cell of patch.pixels) {
      regions.data[cell] = heir;
      moveChance(chances, cell, patch.value, heir);
    }
  }
}
