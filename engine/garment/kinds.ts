import type { Category } from '@tryon/contract';
import type { Clothing, Garment } from './garment';

export type Kind = Garment['kind'];

/** In the order of the head's outputs. It was shown pictures with no garment as 'other'. */
export const CATEGORY_OF: Record<Kind, Category> = {
  top: 'tops',
  outerwear: 'outerwear',
  dress: 'dresses',
  jumpsuit: 'dresses',
  trousers: 'bottoms',
  skirt: 'bottoms',
  shoes: 'shoes',
  hat: 'accessories',
  glasses: 'accessories',
  bag: 'accessories',
  belt: 'accessories',
  tie: 'accessories',
  scarf: 'accessories',
  underwear: 'other',
  other: 'other',
};

export const KINDS = Object.keys(CATEGORY_OF) as Kind[];

/** How likely each kind is. They add up to 1. */
export type Odds = Record<Kind, number>;

export const oddsFrom = (chanceOf: (kind: Kind, index: number) => number): Odds => {
  const chances = KINDS.map(chanceOf);
  const total = chances.reduce((sum, chance) => sum + chance);
  return Object.fromEntries(KINDS.map((kind, index) => [kind, chances[index] / total])) as Odds;
};

/** Two opinions as one. */
export const jointOdds = (a: Odds, b: Odds): Odds => oddsFrom((kind) => Math.sqrt((a[kind] + 1e-6) * (b[kind] + 1e-6)));

export const isClothing = (kind: Kind): kind is Clothing['kind'] =>
  ['tops', 'outerwear', 'dresses', 'bottoms'].includes(CATEGORY_OF[kind]);

/** The likeliest kind, within the category if one is given. Underwear stays underwear whatever it is called. */
export function likeliestKind(odds: Odds, category?: Category): Kind {
  if (odds.underwear > 0.8) return 'underwear';
  const allowed = KINDS.filter((kind) => !category || CATEGORY_OF[kind] === category);
  return allowed.reduce((best, kind) => (odds[kind] > odds[best] ? kind : best));
}
