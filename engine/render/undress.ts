import { Region } from '../body/body';
import { locator } from '../fit/figure/locate';
import { Level } from '../fit/figure/proportions';
import { rowAt } from '../fit/figure/trunk';
import { layersOf } from '../fit/outfit';
import { LOWER_WEAR } from '../fit/worn';
import { profile } from '../geometry/curve';
import { bothSides, OUTWARD } from '../geometry/point';
import { clamp, smoothstep } from '../geometry/scalar';
import { boundsOf } from '../picture/convert';
import { distanceTo } from '../picture/distance';
import { newMask, type Mask, type Picture, copyOf, rasterOf } from '../picture/raster';
import { clipBox, crop, growBox, wholeOf } from '../picture/resize';
import { runsWith } from '../picture/runs';
import { LEVEL_STEPS, Owner } from './bare/skinMap';
import { paint, Surface, type Canvas } from './canvas';
import { coverUnder, isBuried, type Sewn } from './cloth/sew';
import { cleanEdges } from './edges';
import { cleanHair, continueHair } from './hair';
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

/** Beside a buried pixel, this many more are under cloth too. */
const BURIED_FOR = 3;

/** The first pixel of the raster row at which a level crosses the body's middle. */
const pixelAtLevel = ({ figure, photo }: Stage, level: number): number =>
  Math.max(0, Math.round(rowAt(figure.trunk, level).centre.y)) * photo.width;

/** Of a top under new outerwear, only the middle can show; the rest would poke out. */
function trimOldTop({ width, data: off }: Mask, { figure, runs }: Stage, outerHem: number): void {
  const { trunk, shoulders, stature } = figure;
  const underShoulder = bothSides((side) => profile(shoulders.lines[side].map(({ x, y }) => [y + 0.008 * stature, x])));
  for (const { start, end } of runsWith(runs.regions, [Region.top])) {
    const y = Math.floor(start / width);
    const { centre, reach, level } = trunk.find((row) => row.centre.y > y) ?? trunk[0];
    const edges = bothSides((side) => {
      const onChest = (level > outerHem - 0.015 ? 1.12 : 0.7) * reach[side];
      const onShoulder = level < Level.shoulder ? OUTWARD[side] * (underShoulder[side](y) - centre.x) : Infinity;
      const x = centre.x + OUTWARD[side] * Math.min(onChest, onShoulder);
      return clamp(y * width + Math.ceil(x), start, end);
    });
    off.fill(255, start, edges.left).fill(255, edges.right, end);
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
  const off = newMask(body.regions);
  const socksFrom = pixelAtLevel(stage, Level.ankle - 0.07);
  for (const { value, start, end } of runsWith(stage.runs.regions, replaced))
    if (value !== Region.hosiery || start < socksFrom) off.data.fill(255, start, end);
  const { outer, upper } = outfit;
  if (outer && !upper && outer.cuffs.left !== null) trimOldTop(off, stage, outer.hem);
  if (replaced.includes(Region.outerwear)) trimCoatTails(off, stage);
  return off;
}

/** Whether a pixel lies on the shoulder's outline, just above the cloth that rests there. */
function isAboveCloth({ body: { regions }, figure }: Stage, panels: Sewn[], index: number): boolean {
  const rim = Math.round(0.009 * figure.stature);
  if (regions.data[index - rim * regions.width] !== Region.background) return false;
  const { left, right } = figure.shoulders.lines;
  const x = index % regions.width;
  const outward = x < left[2].x ? -1 : x > right[2].x ? 1 : 0;
  return outward !== 0 && coverUnder(panels, x, index / regions.width, outward, rim) > 0.5;
}

/** Adds the skin, the feet and the waistband that new things cover, and that must not peep out beside them. */
function withCovered(off: Mask, stage: Stage): Mask {
  const { skin, sleeved, hemmed, outfit, replaced, runs } = stage;
  const coveredTo = new Uint8ClampedArray(Object.keys(Owner).length);
  coveredTo[Owner.leftArm] = (sleeved.left - SLANT) * LEVEL_STEPS;
  coveredTo[Owner.rightArm] = (sleeved.right - SLANT) * LEVEL_STEPS;
  coveredTo[Owner.legs] = (hemmed - SLANT) * LEVEL_STEPS;
  // Off-the-shoulder sleeves leave the tops of the arms bare.
  const coveredFrom = outfit.upper?.clothing.bodice?.neck === null ? 0.05 * LEVEL_STEPS : 0;
  const feetFrom = replaced.includes(Region.shoes) ? (Level.ankle - 0.002) * LEVEL_STEPS : Infinity;
  const [levels, panels, gone] = [skin.levels.data, onShoulders(outfit), off.data.slice()];
  for (const { value: owner, start, end } of runs.owners) {
    for (let index = start; owner > Owner.head && index < end; index++) {
      const covered = (levels[index] >= coveredFrom && levels[index] < coveredTo[owner]) || levels[index] >= feetFrom;
      if (covered || (owner === Owner.trunk && isAboveCloth(stage, panels, index))) gone[index] = 255;
    }
  }
  const waistbandTo = outfit.upper ? pixelAtLevel(stage, outfit.upper.hem - 1.5 * SLANT) : 0;
  for (const { start, end } of runsWith(runs.regions, LOWER_WEAR)) if (start < waistbandTo) gone.fill(255, start, end);
  return rasterOf(off, gone);
}

/** The share of a pixel and its neighbours that is skin or cloth and stays. */
function keptAround({ width, data: regions }: Mask, { data: gone }: Mask, index: number): number {
  let kept = 0;
  for (let row = Math.max(index - width, 1); row <= index + width && row < gone.length - 1; row += width) {
    for (let at = row - 1; at <= row + 1; at++) if (!gone[at] && regions[at] > Region.hair) kept++;
  }
  return kept / 9;
}

/** Where the scene is to show: on all that is gone, unless new clothes bury it, and a little way around. */
function erasureOf({ body, figure, outfit, runs }: Stage, gone: Mask, { box, field }: Patch): Patch {
  // Sharpening and compression leave a ghost of the outline a few pixels out.
  const halo = 2.5 + 0.003 * figure.stature;
  const underHair = 0.008 * figure.stature;
  const garments = layersOf(outfit);
  const matte = blankPatch(box);
  const [erased, away] = [matte.field.data, field.data];
  for (const { value: region, start, end } of runs.regions) {
    const y = Math.floor(start / gone.width);
    if (y < box.y || y >= box.y + box.height) continue;
    const row = y * gone.width;
    const to = Math.min(end - row, box.x + box.width);
    for (let x = Math.max(start - row, box.x); x < to; x++) {
      const at = (y - box.y) * box.width + x - box.x;
      if (away[at] === 0 && isBuried(garments, x, y)) x += BURIED_FOR;
      else if (region === Region.background)
        erased[at] = away[at] > 2 * halo ? 0 : smoothstep(2 * halo, halo, away[at]);
      else if (region === Region.hair) erased[at] = away[at] < underHair ? 1 : 0;
      else if (away[at] < 1.5) erased[at] = smoothstep(0.9, 0.2, keptAround(body.regions, gone, row + x));
    }
  }
  return matte;
}

/** Paints out what the new clothes replace, leaving the scene behind it. */
export function undress(canvas: Canvas, stage: Stage): Undressed {
  const { scene, figure, light } = stage;
  const off = whatComesOff(stage);
  const gone = withCovered(off, stage);
  const shadowed = stage.replaced.includes(Region.trousers) ? HEM_SHADOW.leg : 0;
  const around = growBox(boundsOf(gone) ?? wholeOf(gone), 0.015 * figure.stature + 4);
  const box = clipBox({ ...around, height: around.height + shadowed * figure.stature }, gone);
  const distance = { box, cell: 1, field: distanceTo(crop(gone, box)) };
  cleanEdges(canvas, stage, distance);
  cleanHair(canvas, stage, distance);
  const real = copyOf(canvas.picture);
  const matte = erasureOf(stage, gone, distance);
  paint(canvas, { matte, colours: scene, over: wholeOf(scene), grain: 0.5 * light.grain, surface: Surface.far });
  continueHair(canvas, stage, distance);
  return { off, distance, real };
}

/** Whether a pixel of the body's rasters was painted out, or touches one that was. */
export function isErased({ distance: { box, field } }: Undressed, x: number, y: number): boolean {
  return isWithin(box, x, y) && field.data[(y - box.y) * box.width + x - box.x] < 1.2;
}
