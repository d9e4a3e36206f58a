import type { Models } from '../models/models';
import { backboneSize } from '../models/patches';
import { select, where } from '../picture/convert';
import type { Box, Picture } from '../picture/raster';
import { resizeOpaque, wholeOf } from '../picture/resize';
import { type Body, type Pose, Region } from './body';
import { type Chances, regionChances } from './chances';
import { doubtDress } from './dress';
import { matteOf } from './matte';
import { poseWithin } from './pose';
import { snapToEdges } from './snap';
import { absorbStrays } from './strays';
import { voteOnGarments } from './vote';

export type Parse = Pick<Body, 'regions' | 'person' | 'hair'>;

const PATCHES = 860;

/** Runs the backbone and the parser on a box of the picture, in whole pixels. */
export async function lookAtPerson(models: Models, picture: Picture, box: Box, patches = PATCHES): Promise<Chances> {
  return regionChances(models, await models.backbone(await resizeOpaque(picture, backboneSize(box, patches), box)));
}

/**
 * Regions and mattes at the picture's size, which should be about 1024 pixels. The chances cover `box`, and are
 * changed. Without a pose, prints and bystanders are not weeded out.
 */
export async function parsePerson(
  picture: Picture,
  chances: Chances,
  pose: Pose | null,
  box = wholeOf(picture),
): Promise<Parse> {
  const small = await resizeOpaque(picture, chances, box);
  voteOnGarments(chances, small);
  if (pose) {
    const poseInCells = poseWithin(pose, box, chances);
    doubtDress(chances, small, poseInCells);
    absorbStrays(chances, poseInCells);
  }
  const regions = snapToEdges(picture, chances, box);
  const cell = box.height / chances.height;
  const hair = matteOf(picture, select(regions, [Region.hair]), { inward: 2.5 * cell, outward: 4 * cell });
  const outline = where(regions, (region) => region !== Region.background);
  const person = matteOf(picture, outline, { inward: 2, outward: 2 });
  for (let pixel = 0; pixel < hair.data.length; pixel++) {
    if (regions.data[pixel] === Region.background) person.data[pixel] = Math.max(person.data[pixel], hair.data[pixel]);
  }
  return { regions, person, hair };
}
