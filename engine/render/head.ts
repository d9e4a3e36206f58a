import { Region, type Body } from '../body/body';
import { CLOTHES } from '../body/chances';
import { smoothstep } from '../geometry/scalar';
import { boundsOf } from '../picture/convert';
import type { Mask, Picture } from '../picture/raster';
import { clipBox, growBox } from '../picture/resize';
import { runsOf, runsWith } from '../picture/runs';
import { Owner, type SkinMap } from './bare/skinMap';
import { colourAt } from './light';
import { matteOf, tableOf } from './matte';
import { mapPatch, patchOf, soften, unionOf, type Patch } from './patch';
import { spread } from './stage';

/** What it takes to mend hair where clothes come off. */
export interface Locks {
  /** How surely hair, and not the scene, lies behind each place around it. */
  behind: Patch;
  /** The colours of thick hair, spread over the same box. */
  colours: Picture;
}

const CELL = 3;
/** How far hair is carried on, as a share of stature. */
const REACH = 0.011;
const SHARES = tableOf((cover) => cover / 255);
const WHOLE = tableOf(() => 1);

export function headMatte(hair: Mask, { owners }: SkinMap): Patch | undefined {
  const face = matteOf(runsWith(runsOf(owners), [Owner.head]), owners, WHOLE);
  const covered = runsOf(hair).filter(({ value }) => value);
  const parts = [face && soften(face, 1), matteOf(covered, hair, SHARES)].filter((part) => part !== undefined);
  return parts.length ? unionOf(parts, hair) : undefined;
}

export function locksOf(photo: Picture, { hair, regions }: Body, stature: number): Locks | undefined {
  const bounds = boundsOf(hair);
  if (!bounds) return undefined;
  const { width } = photo;
  const box = clipBox(growBox(bounds, 2 * REACH * stature), hair);
  const nearby = (region: Region): Patch =>
    soften(
      patchOf(box, (x, y) => Number(regions.data[y * width + x] === region), CELL),
      REACH * stature,
    );
  const ofScene = nearby(Region.background).field.data;
  const behind = mapPatch(nearby(Region.hair), (share, at, x, y) =>
    regions.data[(y + 1) * width + x + 1] === Region.skin
      ? 0
      : smoothstep(0.45, 0.75, share / (share + ofScene[at] + 0.04)),
  );
  // Close to cloth, even thick hair has some of its colour.
  const around = [0, -1, 1, -width, width].map((step) => step * Math.round(0.005 * stature));
  const colours = spread(box, CELL, (x, y) => {
    const index = y * width + x;
    const clean = hair.data[index] > 245 && !around.some((step) => CLOTHES.includes(regions.data[index + step]));
    return clean ? colourAt(photo, index) : undefined;
  });
  return colours && { behind, colours };
}
