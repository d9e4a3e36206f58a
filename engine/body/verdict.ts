import { MIN_PHOTO_SIDE, type RejectReason } from '@tryon/contract';
import type { PhotoVerdict } from '../engine';
import { middle, span } from '../geometry/point';
import type { Models } from '../models/models';
import { components } from '../picture/components';
import { select } from '../picture/convert';
import { decodeUpload } from '../picture/decode';
import { isOpaque, encodePicture, thumbnailOf } from '../picture/encode';
import type { Mask, Picture } from '../picture/raster';
import { flatten, wholeOf } from '../picture/resize';
import { labelAt } from '../picture/sample';
import { Region } from './body';
import { CLOTHES, likeliestRegions } from './chances';
import type { Detection } from './detect';
import { frameBody, framingPacking } from './framing';
import { lookAtPerson } from './parse';
import { type Figure, torsoLength } from './pose';
import { sight, type Sighting } from './sighting';

const GLANCE_PATCHES = 220;
/** A face smaller than this share of the main one belongs to a bystander. */
const BYSTANDER = 0.6;
const CLEAR_FACE = 0.6;
/** Shoulders narrower than this share of the torso's length are seen from the side. */
const SIDE_ON = 0.3;
/** The share of the torso that must be in the picture. */
const LEAST_TORSO = 0.7;

const glance = async (models: Models, overview: Picture): Promise<Mask> =>
  likeliestRegions(await lookAtPerson(models, overview, wholeOf(overview), GLANCE_PATCHES));

/** A real head has no cloth above it and on both sides. */
function isPrinted({ centre, size }: Detection, regions: Mask, overview: Picture): boolean {
  const zoom = regions.width / overview.width;
  const meetsCloth = ([x, y]: number[]): boolean =>
    [1, 1.5, 2].some((reach) =>
      CLOTHES.includes(labelAt(regions, (centre.x + x * reach * size) * zoom, (centre.y + y * reach * size) * zoom)),
    );
  // prettier-ignore
  return [[-1, -0.2], [0, -1], [1, -0.2]].every(meetsCloth);
}

/** Someone's clothes, with skin or shoes showing at their edge. */
function showsWearer(regions: Mask): boolean {
  const share = (wanted: readonly number[]): number =>
    (components(select(regions, wanted)).find(({ value }) => value > 0)?.pixels.length ?? 0) / regions.data.length;
  return share(CLOTHES) > 0.08 && share([Region.skin, Region.shoes]) > 0.006;
}

function isOnChest({ centre }: Detection, { pose }: Figure): boolean {
  const { left, right } = pose.shoulder;
  return centre.x > left.x && centre.x < right.x && centre.y > middle(pose.shoulder).y && centre.y < middle(pose.hip).y;
}

function countPeople(faces: Detection[]): number {
  const largest = Math.max(...faces.map(({ size }) => size));
  return faces.filter(({ size }) => size > BYSTANDER * largest).length;
}

/** Why a photo cannot be dressed, or null if it can. */
export async function findFault(
  models: Models,
  { overview, faces, figure, face }: Sighting,
): Promise<RejectReason | null> {
  const others = faces.filter((other) => other.score > CLEAR_FACE && !(figure && isOnChest(other, figure)));
  // A print has a margin of cloth, so someone who fills most of the picture's height is no print.
  if (!figure || figure.box.height < 0.8 * overview.height) {
    const regions = await glance(models, overview);
    const real = (face ? [face, ...others] : others).filter((each) => !isPrinted(each, regions, overview));
    if (real.length === 0 && (face || others.length > 0)) return 'no_person';
    if (!figure && real.length === 0) return showsWearer(regions) ? 'no_face' : 'no_person';
  }
  if (countPeople(others) > 1 && !(face && others.every(({ size }) => size < BYSTANDER * face.size)))
    return 'multiple_people';
  if (!figure) return 'no_body';
  const { pose, facesCamera } = figure;
  if (overview.height - middle(pose.shoulder).y < LEAST_TORSO * torsoLength(pose)) return 'no_body';
  if (!facesCamera || span(pose.shoulder) < SIDE_ON * torsoLength(pose)) return 'not_facing_camera';
  return face && middle(pose.eye).y > 0 ? null : 'no_face';
}

/** Checks an uploaded body photo and, if it will do, frames its person. */
export async function checkPhoto(models: Models, upload: Uint8Array): Promise<PhotoVerdict> {
  const decoded = await decodeUpload(upload);
  const { width, height } = decoded;
  const photo = isOpaque(decoded) ? decoded : await flatten(decoded);
  // The pose keeps one core busy, so the other encodes meanwhile.
  const [sighting, picture] = await Promise.all([sight(models, photo), encodePicture(photo, 'image/jpeg')]);
  const fault = await findFault(models, sighting);
  // A larger copy of a group photo would be refused too, so the shopper is not sent to look for one.
  const reason = Math.min(width, height) < MIN_PHOTO_SIDE && fault !== 'multiple_people' ? 'too_small' : fault;
  if (reason) return { status: 'rejected', reason, width, height };
  const [framing, thumbnail] = await Promise.all([frameBody(photo, sighting), thumbnailOf(sighting.overview)]);
  return { status: 'ready', picture, thumbnail, analysis: framingPacking.pack(framing) };
}
