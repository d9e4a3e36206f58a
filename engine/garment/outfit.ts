import type { Category } from '@tryon/contract';
import { Region } from '../body/body';
import { type Chances, likeliestRegions, REGION_COUNT, regionChances } from '../body/chances';
import { voteOnGarments } from '../body/vote';
import type { Models } from '../models/models';
import { select } from '../picture/convert';
import { type Box, type Field, newField } from '../picture/raster';
import { resizeOpaque } from '../picture/resize';
import { boxOver, type Glance, mainPieces } from './glance';
import { CATEGORY_OF, type Kind, type Odds, oddsFrom } from './kinds';
import type { Look } from './look';
import { areaOf } from './sketch';

/** One of the things that a model wears. */
export interface Item {
  kind: Kind;
  category: Category;
  region: Region;
  /** In the picture's pixels. */
  box: Box;
  /** Of the person's area. */
  share: number;
}

/** Each kind's region, and the least share of the person at which it is worth offering. */
const OFFERED: [Kind, Region, number][] = [
  ['top', Region.top, 0.12],
  ['outerwear', Region.outerwear, 0.15],
  ['dress', Region.dress, 0.2],
  ['trousers', Region.trousers, 0.1],
  ['skirt', Region.skirt, 0.1],
  ['shoes', Region.shoes, 0.015],
  ['bag', Region.bag, 0.04],
  ['hat', Region.hat, 0.015],
];
/** An item that the picture's top or bottom cuts off must show this share of the person. */
const LEAST_WHEN_CUT = 0.35;

export function chanceOf(chances: Chances, regions: readonly number[]): Field {
  const sums = newField(chances);
  for (const region of regions)
    for (let cell = 0; cell < sums.data.length; cell++) sums.data[cell] += chances.data[cell * REGION_COUNT + region];
  return sums;
}

/** The person parser's reading of a look. */
export async function parseLook(models: Models, look: Look): Promise<Chances> {
  const chances = await regionChances(models, look.features);
  voteOnGarments(chances, await resizeOpaque(look.view, chances));
  return chances;
}

/** What the model in a picture wears, largest first. */
export async function outfitOf(models: Models, glance: Glance): Promise<Item[]> {
  const regions = likeliestRegions(await parseLook(models, glance));
  const person = regions.data.length - areaOf(regions, Region.background);
  const near = 0.02 * glance.square.height;
  const items = OFFERED.flatMap(([kind, region, least]) => {
    const share = areaOf(regions, region) / person;
    const box = share > least && boxOver(mainPieces(select(regions, [region]), true), glance.square);
    if (!box) return [];
    const cut = box.y < near || box.y + box.height > glance.picture.height - near;
    return cut && kind !== 'shoes' && share < LEAST_WHEN_CUT
      ? []
      : [{ kind, category: CATEGORY_OF[kind], region, box, share }];
  });
  return items.sort((a, b) => b.share - a.share);
}

/** Weighs the odds between a top, a jacket and a dress by how much of each the parser saw. */
export function withOutfit(odds: Odds, outfit: Item[]): Odds {
  const upper: Kind[] = ['top', 'outerwear', 'dress'];
  const shareOf = (kind: Kind): number => 0.08 + (outfit.find((item) => item.kind === kind)?.share ?? 0);
  const most = Math.max(...upper.map(shareOf));
  return oddsFrom((kind) => odds[kind] * (upper.includes(kind) ? Math.sqrt(shareOf(kind) / most) : 1));
}

/** The upper garment of a model shown at full length in separates, where the framing does not say what is for sale. */
export function upperOfSeparates(outfit: Item[]): Item | undefined {
  const large = outfit.filter(({ share }) => share > 0.2);
  const upper = large.find(({ kind, share }) => (kind === 'top' || kind === 'outerwear') && share > 0.3);
  return large.some(({ category }) => category === 'bottoms') ? upper : undefined;
}
