import { Refusal } from '@tryon/contract';
import { Region, type Body } from '../body/body';
import type { Clothing } from '../garment/garment';
import { dot, OUTWARD, subtract } from '../geometry/point';
import type { Wearing } from './drape';
import type { Figure } from './figure/figure';
import { Level } from './figure/proportions';
import { rowAt } from './figure/trunk';
import { fit, type Fitted } from './fit';
import { hemOf, levelsOf, LOWER_WEAR, reachOf, shoelineOf, UPPER_WEAR } from './worn';

/** New clothes by layer, from the body outward. A dress or a jumpsuit is an upper garment. */
export interface Outfit<Item = Fitted> {
  lower?: Item;
  upper?: Item;
  outer?: Item;
  /** The old clothes that come off. */
  takesOff: Region[];
}

const LAYER = {
  trousers: 'lower',
  skirt: 'lower',
  top: 'upper',
  dress: 'upper',
  jumpsuit: 'upper',
  outerwear: 'outer',
} as const;
const EASE = { lower: 0.0015, upper: 0.004, outer: 0.008 };
const WAISTBAND = { trousers: 0.268, skirt: 0.245 };

/** Keeps an outer layer clear of the new clothes under it. */
function clearing(inner: (Fitted | undefined)[], kept: Wearing['beneath']): Wearing['beneath'] {
  const edges = inner
    .flatMap((fitted) => fitted?.panels.filter(({ role }) => role !== 'sleeve').flatMap(({ rows }) => rows) ?? [])
    .flatMap((row) => {
      const within = row.filter(({ across }) => Math.abs(across) <= 1);
      return within.length ? [within[0], within[within.length - 1]] : [];
    });
  return (row, side) => {
    const near = edges.filter(({ level }) => Math.abs(level - row.level) < 0.006);
    return Math.max(kept(row, side), ...near.map(({ to }) => OUTWARD[side] * dot(subtract(to, row.centre), row.right)));
  };
}

export function fitOutfit(body: Body, figure: Figure, clothes: Clothing[]): Outfit {
  const chosen: Partial<Record<'lower' | 'upper' | 'outer', Clothing>> = {};
  for (const clothing of clothes) chosen[LAYER[clothing.kind]] = clothing;
  const onePiece = chosen.upper && chosen.upper.kind !== 'top';
  if (chosen.lower && rowAt(figure.trunk, Level.hip - 0.02).centre.y > body.regions.height) {
    throw new Refusal(
      'body_part_not_visible',
      'The photo ends above the hips, so trousers and skirts cannot be shown.',
    );
  }
  const changesLower = chosen.lower ?? onePiece;
  const takesOff = [
    ...(chosen.upper ? [...UPPER_WEAR, Region.scarf] : chosen.outer ? [Region.outerwear] : []),
    ...(changesLower ? [...LOWER_WEAR, Region.hosiery] : []),
  ];
  const kept: Wearing['beneath'] = (row, side) => (changesLower ? 0 : reachOf(body, LOWER_WEAR, row, side));
  const oldWaist = levelsOf(body, figure, LOWER_WEAR).map(([first]) => first);

  // Under a top that stays on, the new waistband rises to wherever the old one did, so that no gap opens.
  const usualBand = WAISTBAND[chosen.lower?.kind === 'skirt' ? 'skirt' : 'trousers'];
  const band = chosen.upper
    ? usualBand
    : Math.max(Level.waist - 0.03, Math.min(usualBand, ...oldWaist.map((level) => level - 0.008)));
  const wearer = { figure, shoeline: shoelineOf(body, figure) };
  const heldTo = chosen.upper ? Level.hip - 0.02 : hemOf(body, figure, [Region.top]);
  const lower =
    chosen.lower && fit({ ...wearer, ease: EASE.lower, beneath: kept, waistline: band, heldTo }, chosen.lower);
  const waistline = lower ? band : Math.min(oldWaist.length ? Math.max(...oldWaist) : usualBand, Level.crotch);
  const upper =
    chosen.upper && fit({ ...wearer, ease: EASE.upper, beneath: clearing([lower], kept), waistline }, chosen.upper);
  const outer =
    chosen.outer &&
    fit({ ...wearer, ease: EASE.outer, beneath: clearing([lower, upper], kept), waistline }, chosen.outer);
  return { lower, upper, outer, takesOff };
}

export const layersOf = <Item>({ lower, upper, outer }: Outfit<Item>): Item[] =>
  [lower, upper, outer].filter((item) => item !== undefined);
