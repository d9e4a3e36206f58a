import type { Category } from '@tryon/contract';
import { poseWithin } from '../body/pose';
import { SIDES } from '../geometry/point';
import { sumOf } from '../geometry/scalar';
import type { Models } from '../models/models';
import { type Mask, newMask, type Picture } from '../picture/raster';
import { type Garment, Part } from './garment';
import { glanceAt } from './glance';
import { CATEGORY_OF, isClothing } from './kinds';
import { landmarksOf } from './landmarks';
import { mayBeLettered } from './lettering';
import { moveMarks } from './look';
import { mend } from './mend';
import { lowerHood, smoothNeckline } from './neckline';
import { chooseAmong } from './neighbours';
import { withFullRise } from './rise';
import { enlargeParts, shrinkParts, sketchOf, SLEEVE_OF } from './sketch';
import { partAtSlits } from './slits';
import { straighten, tiltOf } from './straighten';
import { mendStraps } from './straps';
import { noGarment, pickUp, type Subject } from './subject';
import { withFrontUncovered } from './twin';
import { takeOff } from './worn';

interface Finding {
  subject: Subject;
  category: Category;
  /** The categories of other garments in the picture. */
  alternatives: Category[];
  /** The picture, turned upright. */
  picture: Picture;
}

const SURE_OF_NONE = 0.7;
/** In pixels. */
const LEAST_AREA = 2000;

function partsOf({ look, matte, worn, arms }: Subject, withBodice: boolean): Mask {
  const sketch = sketchOf(look, matte, withBodice);
  // A wearer has hidden the inside already. The back of a waistband fills the dip that its front makes when laid flat.
  const unreal: number[] = worn || !withBodice ? [Part.inside] : [];
  if (arms === 'none') unreal.push(Part.leftSleeve, Part.rightSleeve);
  return enlargeParts(
    { ...sketch, data: sketch.data.map((part) => (unreal.includes(part) ? Part.front : part)) },
    matte,
  );
}

export function measureGarment({ subject, category }: Finding): Garment {
  const { kind, look, matte, wearer, worn } = subject;
  if (!isClothing(kind)) return { kind, category, cutout: straighten(subject.cutout, newMask(matte), 0).cutout };
  const unturned = partsOf(subject, CATEGORY_OF[kind] !== 'bottoms');
  const { cutout, parts, move } = straighten(subject.cutout, unturned, worn ? 0 : tiltOf(matte));
  const sketch = shrinkParts(parts, cutout);
  const corner = move({ x: 0, y: 0 });
  const frame = { x: -corner.x, y: -corner.y, width: cutout.width, height: cutout.height };
  const pose = wearer && poseWithin(wearer, frame, cutout);
  const landmarks = landmarksOf(kind, sketch, moveMarks(look.marks, move), { worn, wearer: pose });
  if (landmarks.bodice) {
    smoothNeckline(cutout, parts, sketch, landmarks.bodice);
    lowerHood(parts, landmarks.bodice);
    partAtSlits(cutout, parts, landmarks.bodice);
  }
  for (const side of SIDES) {
    const sleeve = landmarks.bodice?.sleeves[side];
    if (!sleeve) continue;
    sleeve.lettered = mayBeLettered(cutout, sketch, SLEEVE_OF[side]);
    sleeve.toWrist = subject.arms === 'whole';
  }
  const seen = { kind, category, cutout, parts, ...landmarks, rough: !subject.packshot, wearer: pose };
  const clothing = seen.rough ? withFrontUncovered(seen) : seen;
  mendStraps(clothing);
  if (clothing.rough) mend(clothing);
  return worn ? withFullRise(clothing) : clothing;
}

/**
 * Finds the main garment of a picture and cuts it out. A category picks among the garments that a model
 * wears; otherwise it overrules the one detected. A picture with no garment throws a Refusal.
 */
export async function findGarment(models: Models, upload: Picture, category?: Category): Promise<Finding> {
  const { chosen: glance, others } = await chooseAmong(models, await glanceAt(models, upload), category);
  if (!category && glance.odds.other > SURE_OF_NONE) noGarment();
  const subject = await (glance.worn > 0.5 ? takeOff : pickUp)(models, glance, category);
  if (!category && subject.kind === 'other') noGarment();
  if (sumOf(subject.matte.data) < LEAST_AREA) noGarment();
  const own = category ?? CATEGORY_OF[subject.kind];
  const alternatives = [...new Set([...subject.alternatives, ...others])].filter((other) => other !== own);
  return { subject, category: own, alternatives, picture: glance.picture };
}

export async function analyseGarment(
  models: Models,
  upload: Picture,
  category?: Category,
): Promise<Finding & { garment: Garment }> {
  const finding = await findGarment(models, upload, category);
  return { ...finding, garment: measureGarment(finding) };
}
