import { Region } from '../body/body';
import { locator } from '../fit/figure/locate';
import { Level } from '../fit/figure/proportions';
import { rowAt } from '../fit/figure/trunk';

import { layersOf } from '../fit/outfit';
import { LOWER_WEAR } from '../fit/worn';
import { bothSides, SIDES } from '../geometry/point';
import { smoothstep } from '../geometry/scalar';
import { boundsOf } from '../picture/convert';
import { distanceTo } from '../picture/distance';
import { newMask, type Mask, type Picture } from '../picture/raster';
import { clipBox, crop, growBox, wholeOf } from '../picture/resize';
import { LEVEL_STEPS, Owner } from './bare/skinMap';
import { paint, Surface, type Canvas } from './canvas';
import { coverUnder, isBuried } from './cloth/sew';
import { cleanEdges } from './edges';
import { continueHair } from './hair';
import { blankPatch, isWithin, type Patch } from './patch';
import { onShoulders, type Stage } from './stage';

export interface Undressed {
  /** 255 on the old clothes that come off. */
  off: Mask;
  /** The distance in pixels to all that was painted out, over a box around it. */
  distance: Patch;
  /** The photo at the canvas's size, with the old clothes' colour cleaned out of the edges of what stays. */
  real: Picture;
}

/** How far down a limb the shadow of an old cuff or hem falls, as a share of stature. */
export const HEM_SHADOW = { arm: 0.03, leg: 0.06 };

/** Skin this close above a new cuff or hem is left, since the cuff may slant. */
const SLANT = 0.03;

/** The first pixel of the raster row at which a level crosses the body's middle. */
const pixelAtLevel = ({ figure, photo }: Stage, level: number): number =>
  Math.max(0, Math.round(rowAt(figure.trunk, level).centre.y)) * photo.width;

/** Of a top under new outerwear, only the middle can show; the rest would poke out. */
function trimOldTop(off: Mask, { body: { regions }, figure }: Stage, outerHem: number): void {
  for (let y = 0; y < regions.height; y++) {
    const { centre, reach, level } = figure.trunk.find((row) => row.centre.y > y) ?? figure.trunk[0];
    const share = level > outerHem - 0.015 ? 1.12 : level < Level.neck ? 0.4 : level < Level.shoulder ? 0.5 : 0.7;
    for (let x = 0, index = y * regions.width; x < regions.width; x++, index++) {
      const aside = x < centre.x - share * reach.left || x > centre.x + share * reach.right;
      if (aside && regions.data[index] === Region.top) off.data[index] = 255;
    }
  }
}

/** The tails of a dark coat get taken for the trousers beside them; cloth well clear of both legs goes with the coat. */
function trimCoatTails(off: Mask, stage: Stage): void {
  const { body, figure } = stage;
  const { width, data } = body.regions;
  const [from, to] = [Level.crotch, Level.knee + 0.06].map((level) => pixelAtLevel(stage, level));
  if (!data.subarray(from, to).includes(Region.outerwear)) return;
  const onLeg = bothSides((side) => locator(figure.legs[side]));
  for (let index = from; index < Math.min(to, data.length); index++) {
    if (data[index] !== Region.trousers) continue;
    const [x, y] = [index % width, Math.floor(index / width)];
    if (Math.max(onLeg.left(x, y).depth, onLeg.right(x, y).depth) < -0.006 * figure.stature) off.data[index] = 255;
  }
}

function whatComesOff(stage: Stage): Mask {
  const { body, outfit, replaced } = stage;
  const regions = body.regions.data;
  const off = newMask(body.regions);
  const comesOff = Uint8Array.from({ length: 256 }, (_, region) => (replaced.includes(region as Region) ? 255 : 0));
  const socksFrom = pixelAtLevel(stage, Level.ankle - 0.07);
  for (let index = 0; index < regions.length; index++) {
    if (regions[index] !== Region.hosiery || index < socksFrom) off.data[index] = comesOff[regions[index]];
  }
  const { outer, upper } = outfit;
  if (outer && !upper && outer.cuffs.left !== null) trimOldTop(off, stage, outer.hem);
  if (replaced.includes(Region.outerwear)) trimCoatTails(off, stage);
  return off;
}

/** Adds the skin, the feet and the waistband that new things cover, and that must not peep out beside them. */
function withCovered(off: Mask, stage: Stage): Mask {
  const { body, figure, skin, sleeved, hemmed, outfit, replaced } = stage;
  const coveredTo = new Uint8ClampedArray(Object.keys(Owner).length);
  coveredTo[Owner.leftArm] = (sleeved.left - SLANT) * LEVEL_STEPS;
  coveredTo[Owner.rightArm] = (sleeved.right - SLANT) * LEVEL_STEPS;
  coveredTo[Owner.legs] = (hemmed - SLANT) * LEVEL_STEPS;
  // Off-the-shoulder sleeves leave the tops of the arms bare.
  const coveredFrom = outfit.upper?.clothing.bodice?.neck === null ? 0.05 * LEVEL_STEPS : 0;
  const isLower = Uint8Array.from({ length: 256 }, (_, region) => Number(LOWER_WEAR.includes(region as Region)));
  const waistbandTo = outfit.upper ? pixelAtLevel(stage, outfit.upper.hem - 1.5 * SLANT) : 0;
  const [regions, owners, levels] = [body.regions.data, skin.owners.data, skin.levels.data];
  const feetFrom = replaced.includes(Region.shoes) ? (Level.ankle - 0.002) * LEVEL_STEPS : Infinity;
  const { width } = off;
  const rim = Math.round(0.009 * figure.stature);
  const panels = onShoulders(outfit);
  const [left, right] = SIDES.map((side) => figure.shoulders.lines[side][2].x);
  const isAboveShoulderCloth = (index: number): boolean =>
    regions[index - rim * width] === Region.background &&
    (index % width < left || index % width > right) &&
    coverUnder(panels, index % width, index / width, index % width < left ? -1 : 1, rim) > 0.5;
  const gone = off.data.slice();
  for (let index = 0; index < gone.length; index++) {
    if (regions[index] === Region.background || gone[index]) continue;
    const bare = levels[index] >= coveredFrom && levels[index] < coveredTo[owners[index]];
    const foot = levels[index] >= feetFrom;
    const aboveCloth = owners[index] === Owner.trunk && isAboveShoulderCloth(index);
    if (bare || foot || aboveCloth || (index < waistbandTo && isLower[regions[index]])) gone[index] = 255;
  }
  return { ...off, data: gone };
}

/** The share of a pixel and its neighbours that is skin or cloth and stays. */
function keptAround({ width, data: regions }: Mask, { data: gone }: Mask, index: number): number {
  let kept = 0;
  for (let row = Math.max(index - width, 1); row <= index + width && row < gone.length - 1; row += width) {
    for (let at = row - 1; at <= row + 1; at++) if (!gone[at] && regions[at] > Region.hair) kept++;
  }
  return kept / 9;
}

/** Paints out what the new clothes replace, leaving the scene behind it. */
export function undress(canvas: Canvas, stage: Stage): Undressed {
  const { body, figure, light } = stage;
  const { width, data: regions } = body.regions;
  const off = whatComesOff(stage);
  const gone = withCovered(off, stage);
  const shadowed = stage.replaced.includes(Region.trousers) ? HEM_SHADOW.leg : 0;
  const around = growBox(boundsOf(gone) ?? wholeOf(gone), 0.015 * figure.stature + 4);
  const box = clipBox({ ...around, height: around.height + shadowed * figure.stature }, gone);
  const distance = { box, cell: 1, field: distanceTo(crop(gone, box)) };
  cleanEdges(canvas, stage, distance);
  const real = { ...canvas.picture, data: canvas.picture.data.slice() };

  // Sharpening and compression leave a ghost of the outline a few pixels out.
  const [halo, underHair] = [2.5 + 0.003 * figure.stature, 0.008 * figure.stature];
  const farthest = Math.max(2 * halo, underHair);
  const garments = layersOf(stage.outfit);
  const matte = blankPatch(box);
  const [erased, away] = [matte.field.data, distance.field.data];
  for (let y = box.y, at = 0; y < box.y + box.height; y++) {
    for (let index = y * width + box.x, end = index + box.width; index < end; index++, at++) {
      if (away[at] > farthest) continue;
      const region = regions[index];
      if (away[at] === 0 && isBuried(garments, index - y * width, y)) continue;
      if (region === Region.background) erased[at] = smoothstep(2 * halo, halo, away[at]);
      else if (region === Region.hair) erased[at] = Number(away[at] < underHair);
      else if (away[at] < 1.5) erased[at] = smoothstep(0.9, 0.2, keptAround(body.regions, gone, index));
    }
  }
  paint(canvas, { matte, colours: crop(body.scene, box), grain: 0.5 * light.grain, surface: Surface.far });
  continueHair(canvas, stage, distance);
  return { off, distance, real };
}

/** Whether a pixel of the body's rasters was painted out, or touches one that was. */
export function isErased({ distance: { box, field } }: Undressed, x: number, y: number): boolean {
  return isWithin(box, x, y) && field.data[(y - box.y) * box.width + x - box.x] < 1.2;
}
