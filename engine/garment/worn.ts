import type { Category } from '@tryon/contract';
import { likeliestRegions } from '../body/chances';
import { findPose, poseWithin } from '../body/pose';
import type { Models } from '../models/models';
import { cutOut } from './bleed';
import { matteOf } from './cutout';
import { clothOf, type Glance, onPlainGround } from './glance';
import { restoreHidden } from './hidden';
import { CATEGORY_OF, isClothing, jointOdds, likeliestKind } from './kinds';
import { CLOSE, lookAt } from './look';
import { chanceOf, mainCloth } from './mainCloth';
import { outfitOf, parseLook, upperOfSeparates, withOutfit } from './outfit';
import { closeUp, noGarment, type Subject } from './subject';

/** A garment that someone wears: the main one, or the one of the given category. */
export async function takeOff(models: Models, glance: Glance, category?: Category): Promise<Subject> {
  const outfit = await outfitOf(models, glance);
  const upper = upperOfSeparates(outfit);
  const guessed = CATEGORY_OF[likeliestKind(withOutfit(glance.odds, outfit))];
  const main = upper && guessed === 'bottoms' ? upper.category : guessed;
  const other = category === main ? undefined : outfit.find((item) => item.category === category);
  const around = other?.box ?? (upper?.category === main ? upper.box : glance.box);
  const close = await closeUp(models, glance, around ?? noGarment());
  const { box, picture, look } = close;
  const chances = await parseLook(models, look);
  const kind = other?.kind ?? likeliestKind(jointOdds(glance.odds, look.odds), category ?? main);
  const others = new Set([...(other ? [main] : []), ...outfit.map((item) => item.category)]);
  const alternatives = [...others].filter((found) => found !== CATEGORY_OF[kind]);

  const cloth = other
    ? chanceOf(chances, [other.region])
    : isClothing(kind)
      ? mainCloth(look, chances, kind)
      : clothOf(look);
  const shown = await matteOf(models, close, kind, cloth);
  const taken = { kind, alternatives, worn: true };
  if (!isClothing(kind)) return { ...taken, cutout: cutOut(picture, shown), matte: shown, look, wearer: null };

  const { cutout, matte } = restoreHidden(picture, shown, {
    regions: likeliestRegions(chances),
    square: look.square,
    kind,
  });
  // On a plain ground it looks like the packshots from which the head learnt parts and landmarks.
  const seen = await onPlainGround(cutout);
  const [alone, pose] = await Promise.all([lookAt(models, seen, CLOSE), findPose(models, glance.opaque)]);
  return { ...taken, cutout, matte, look: alone, wearer: pose && poseWithin(pose, box, picture) };
}
