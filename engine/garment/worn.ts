import type { Category } from '@tryon/contract';
import { Region } from '../body/body';
import { type Chances, likeliestRegions, REGION_COUNT } from '../body/chances';
import { findPose, poseWithin } from '../body/pose';
import type { Models } from '../models/models';
import { toMask } from '../picture/convert';
import { dilate, erode } from '../picture/distance';
import type { Field } from '../picture/raster';
import { cutOut } from './bleed';
import { matteOf, weighed } from './cutout';
import type { Clothing } from './garment';
import { clothOf, type Glance, onPlainGround } from './glance';
import { restoreHidden } from './hidden';
import { CATEGORY_OF, isClothing, jointOdds, likeliestKind } from './kinds';
import { CLOSE, type Look, lookAt } from './look';
import { outfitOf, parseLook, upperOfSeparates, withOutfit } from './outfit';
import { closeUp, noGarment, type Subject } from './subject';

/** The regions that the parser hardly ever takes each kind for. */
const RIVALS: Record<Clothing['kind'], number[]> = {
  top: [Region.trousers, Region.skirt],
  outerwear: [Region.trousers],
  dress: [],
  jumpsuit: [],
  trousers: [Region.top, Region.outerwear],
  skirt: [Region.top, Region.outerwear],
};

/** Half the widest zip, in the head's cells. */
const ZIP = 4;

function chanceOf({ width, height, data }: Chances, regions: readonly number[]): Field {
  const inCell = (cell: number): number => regions.reduce((sum, region) => sum + data[cell * REGION_COUNT + region], 0);
  return { width, height, data: Float32Array.from({ length: width * height }, (_, cell) => inCell(cell)) };
}

/**
 * Our head knows which garment the picture is about. The parser knows better what is another garment or no cloth at
 * all, but it may take a printed face for skin, so it cannot overrule the head on that.
 */
function mainCloth(look: Look, chances: Chances, kind: Clothing['kind']): Field {
  const cloth = clothOf(look);
  const rivals = chanceOf(chances, RIVALS[kind]).data;
  const bare = chanceOf(chances, [Region.background, Region.skin, Region.hair, Region.bag]).data;
  const joint = cloth.data.map((chance, cell) => weighed(chance, 2 * (1.01 - rivals[cell]) * (1.03 - bare[cell])));
  // A zip or a placket in another colour looks like the garment underneath, but is too narrow for that.
  const closed = erode(dilate(toMask({ ...cloth, data: joint }), ZIP), ZIP).data;
  const central = (cell: number): boolean => Math.abs((cell % cloth.width) / cloth.width - 0.5) < 0.1;
  const zip = (cell: number): number => (closed[cell] && central(cell) ? Math.min(1 - bare[cell], 0.95) : 0);
  return { ...cloth, data: joint.map((chance, cell) => Math.max(chance, zip(cell))) };
}

/** A garment that someone wears: the main one, or the one of the given category. */
export async function takeOff(models: Models, glance: Glance, category?: Category): Promise<Subject> {
  const outfit = await outfitOf(models, glance);
  const upper = upperOfSeparates(outfit);
  const guessed = CATEGORY_OF[likeliestKind(withOutfit(glance.odds, outfit))];
  const main = upper && guessed === 'bottoms' ? upper.category : guessed;
  const other = category === main ? undefined : outfit.find((item) => item.category === category);
  const around = other?.box ?? (upper?.category === main ? upper.box : glance.box);
  const { box, picture, opaque, look } = await closeUp(models, glance, around ?? noGarment());
  const kind = other?.kind ?? likeliestKind(jointOdds(glance.odds, look.odds), category ?? main);
  const others = new Set([...(other ? [main] : []), ...outfit.map((item) => item.category)]);
  const alternatives = [...others].filter((found) => found !== CATEGORY_OF[kind]);

  const chances = await parseLook(models, look);
  const cloth = other
    ? chanceOf(chances, [other.region])
    : isClothing(kind)
      ? mainCloth(look, chances, kind)
      : clothOf(look);
  const shown = await matteOf(models, picture, opaque, look, cloth);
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
