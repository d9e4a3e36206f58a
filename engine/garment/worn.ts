import type { Category } from '@tryon/contract';
import { Region } from '../body/body';
import { type Chances, CLOTHES, likeliestRegions, REGION_COUNT } from '../body/chances';
import { findPose, poseWithin } from '../body/pose';
import type { Models } from '../models/models';
import type { Field } from '../picture/raster';
import { cutOut } from './bleed';
import { matteOf } from './cutout';
import type { Clothing } from './garment';
import { clothOf, type Glance, onPlainGround } from './glance';
import { restoreHidden } from './hidden';
import { CATEGORY_OF, isClothing, jointOdds, likeliestKind } from './kinds';
import { CLOSE, type Look, lookAt } from './look';
import { outfitOf, parseLook } from './outfit';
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

function chanceOf({ width, height, data }: Chances, regions: readonly number[]): Field {
  const inCell = (cell: number): number => regions.reduce((sum, region) => sum + data[cell * REGION_COUNT + region], 0);
  return { width, height, data: Float32Array.from({ length: width * height }, (_, cell) => inCell(cell)) };
}

/** Our head knows which garment the picture is about, and the parser knows better what is no cloth at all. */
function mainCloth(look: Look, chances: Chances, kind: Clothing['kind']): Field {
  const cloth = clothOf(look);
  const clothes = chanceOf(chances, [
    ...CLOTHES.filter((region) => !RIVALS[kind].includes(region)),
    Region.belt,
    Region.scarf,
  ]).data;
  return { ...cloth, data: cloth.data.map((chance, cell) => chance * Math.min(1, 0.3 + 1.2 * clothes[cell])) };
}

/** A garment that someone wears: the main one, or the one of the given category. */
export async function takeOff(models: Models, glance: Glance, category?: Category): Promise<Subject> {
  const outfit = await outfitOf(models, glance);
  const main = CATEGORY_OF[likeliestKind(glance.odds)];
  const other = category === main ? undefined : outfit.find((item) => item.category === category);
  const { box, picture, opaque, look } = await closeUp(models, glance, other?.box ?? glance.box ?? noGarment());
  const kind = other?.kind ?? likeliestKind(jointOdds(glance.odds, look.odds), category ?? main);
  const alternatives = [...new Set([main, ...outfit.map((item) => item.category)])].filter(
    (found) => found !== CATEGORY_OF[kind] && (other || found !== main),
  );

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
  return { ...taken, cutout, matte, look: alone, wearer: pose && poseWithin(pose, box, box) };
}
