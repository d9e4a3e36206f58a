import type { Category } from '@tryon/contract';
import { poseWithin } from '../body/pose';
import type { Models } from '../models/models';
import { type Mask, newMask, type Picture } from '../picture/raster';
import { sharpenNeckline } from './cutout';
import { type Garment, Part } from './garment';
import { glanceAt } from './glance';
import { CATEGORY_OF, isClothing } from './kinds';
import { landmarksOf } from './landmarks';
import { moveMarks } from './look';
import { enlargeParts, NO_CLOTH, shrinkParts, sketchOf } from './sketch';
import { straighten, tiltOf } from './straighten';
import { noGarment, pickUp, type Subject } from './subject';
import { takeOff } from './worn';

export interface GarmentAnalysis {
  garment: Garment;
  /** The categories of other garments in the picture. */
  alternatives: Category[];
  /** The picture, turned upright. */
  picture: Picture;
}

const SURE_OF_NONE = 0.7;
/** In pixels. */
const LEAST_AREA = 400;

async function partsOf(models: Models, { look, matte, seen, worn }: Subject, withBodice: boolean): Promise<Mask> {
  const sketch = sketchOf(look, matte, withBodice);
  const outside = { ...sketch, data: sketch.data.map((part) => (part === Part.inside ? NO_CLOTH : part)) };
  // A wearer has hidden the inside already.
  if (worn) return enlargeParts(outside, matte);
  const parts = enlargeParts(sketch, matte);
  await sharpenNeckline(models, seen, matte, parts, outside);
  return parts;
}

async function measure(models: Models, subject: Subject, category: Category): Promise<Garment> {
  const { kind, look, wearer, worn } = subject;
  if (!isClothing(kind))
    return { kind, category, cutout: straighten(subject.cutout, newMask(subject.matte), 0).cutout };
  const withBodice = CATEGORY_OF[kind] !== 'bottoms';
  const tilt = worn ? 0 : tiltOf(look.marks, withBodice);
  const { cutout, parts, move } = straighten(subject.cutout, await partsOf(models, subject, withBodice), tilt);
  const corner = move({ x: 0, y: 0 });
  return {
    kind,
    category,
    cutout,
    parts,
    ...landmarksOf(kind, shrinkParts(parts, cutout), moveMarks(look.marks, move)),
    wearer: wearer && poseWithin(wearer, { ...cutout, x: -corner.x, y: -corner.y }, cutout),
  };
}

/**
 * Finds the main garment of a picture, cuts it out and measures it. A category picks among the garments that a model
 * wears; otherwise it overrules the one detected. A picture with no garment throws a Refusal.
 */
export async function analyseGarment(models: Models, upload: Picture, category?: Category): Promise<GarmentAnalysis> {
  const glance = await glanceAt(models, upload);
  if (!category && glance.odds.other > SURE_OF_NONE) noGarment();
  const subject = await (glance.worn > 0.5 ? takeOff : pickUp)(models, glance, category);
  if (subject.matte.data.reduce((sum, share) => sum + share, 0) < LEAST_AREA) noGarment();
  const garment = await measure(models, subject, category ?? CATEGORY_OF[subject.kind]);
  return { garment, alternatives: subject.alternatives, picture: glance.picture };
}
