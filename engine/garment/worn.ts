import type { Category } from '@tryon/contract';
import type { Pose } from '../body/body';
import { likeliestRegions, regionChances } from '../body/chances';
import { findPose, poseWithin } from '../body/pose';
import { middle, span } from '../geometry/point';
import { clamp, mix, sumOf } from '../geometry/scalar';
import type { Models } from '../models/models';
import { boundsOf, toMask } from '../picture/convert';
import type { Field } from '../picture/raster';
import { cutOut } from './bleed';
import { matteOf } from './cutout';
import { clothOf, type Glance, onPlainGround } from './glance';
import { restoreHidden } from './hidden';
import { CATEGORY_OF, isClothing, jointOdds, type Kind, likeliestKind } from './kinds';
import { CLOSE, lookAt } from './look';
import { mainCloth } from './mainCloth';
import { wornOpening } from './opening';
import { chanceOf, outfitOf, parseLook, upperOfSeparates, withOutfit } from './outfit';
import { pressed } from './press';
import { armCoverOf } from './shoulders';
import { closeUp, noGarment, type Subject } from './subject';

/** In lengths from shoulder to hip. */
const SHORTEST_DRESS = 1.42;

/** By its cloth alone, a long fitted top passes for a dress. */
function endsAtHips({ box, picture, odds }: Glance, { shoulder, hip }: Pose): boolean {
  const hem = box ? box.y + box.height : Infinity;
  return (
    odds.dress < 0.9 && hem < 0.97 * picture.height && hem < mix(middle(shoulder).y, middle(hip).y, SHORTEST_DRESS)
  );
}

/** Without a head to go by, the pose that is found can be far too small for the garment, or far from its shoulders. */
function fitsInside({ shoulder }: Pose, matte: Field, kind: Kind): boolean {
  const box = boundsOf(toMask(matte));
  if (!box || CATEGORY_OF[kind] === 'bottoms') return true;
  const row = clamp(Math.round(middle(shoulder).y + 0.3 * span(shoulder)), 0, matte.height - 1) * matte.width;
  const across = sumOf(matte.data.subarray(row, row + matte.width));
  return span(shoulder) > 0.55 * across && Math.abs(middle(shoulder).y - box.y) < 0.9 * span(shoulder);
}

/** A garment that someone wears: the main one, or the one of the given category. */
export async function takeOff(models: Models, glance: Glance, category?: Category): Promise<Subject> {
  const [parsed, pose] = await Promise.all([outfitOf(models, glance), findPose(models, glance.opaque)]);
  const hipLength = pose !== null && endsAtHips(glance, pose);
  const outfit = hipLength && parsed[0]?.kind === 'dress' ? parsed.slice(1) : parsed;
  const upper = upperOfSeparates(outfit);
  const likeliest = CATEGORY_OF[likeliestKind(withOutfit(glance.odds, outfit))];
  const guessed = hipLength && likeliest === 'dresses' ? 'tops' : likeliest;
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
  if (kind === 'outerwear') {
    const opening = wornOpening(look, await regionChances(models, look.features)).data;
    cloth.data = cloth.data.map((chance, cell) => chance * (1 - opening[cell]));
  }
  const shown = await matteOf(models, close, kind, cloth);
  const taken = { kind, alternatives, worn: true, packshot: false };
  if (!isClothing(kind)) return { ...taken, cutout: cutOut(picture, shown), matte: shown, look, wearer: null };

  const within = pose && poseWithin(pose, box, picture);
  const wearer = within && fitsInside(within, shown, kind) ? within : null;
  const arms = wearer ? armCoverOf(wearer, shown) : undefined;
  const surroundings = { regions: likeliestRegions(chances), square: look.square, kind, wearer, arms };
  const whole = pressed({ ...restoreHidden(picture, shown, surroundings), wearer }, kind);
  // On a plain ground it looks like the packshots from which the head learnt parts and landmarks.
  return { ...taken, ...whole, arms, look: await lookAt(models, await onPlainGround(whole.cutout), CLOSE) };
}
