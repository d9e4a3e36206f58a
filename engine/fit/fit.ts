import { Refusal } from '@tryon/contract';
import { isSleeved, Part, type Bodice, type Clothing } from '../garment/garment';
import { shrinkParts, type Sketch } from '../garment/sketch';
import { bothSides, middle, SIDES, span, type Pair } from '../geometry/point';
import { clamp, mix } from '../geometry/scalar';
import { boundsOf } from '../picture/convert';
import { growBox, wholeOf } from '../picture/resize';
import { backOf } from './back';
import { armholePins, frontOf, offShoulderPins, pinUp, shoulderPins } from './bodice';
import { drapeOn, hitchUp, meshOver, type Wearing } from './drape';
import { turnOf } from './figure/figure';
import { Level } from './figure/proportions';
import { levelOf } from './figure/trunk';
import { regularised } from './landmarks';
import { fitLegs } from './legs';
import { heldCells, type Panel } from './panel';
import { drawnIn, flanksOf } from './outline';
import { passesElbow, statureFor } from './sizing';
import { fitSleeve } from './sleeve';
import { sleevePatterns } from './sleevePattern';

/** A garment laid on the body. */
export interface Fitted {
  clothing: Clothing;
  /** Body pixels to a cutout pixel. */
  scale: number;
  /** From back to front. */
  panels: Panel[];
  /** The Levels at which it starts and ends. */
  from: number;
  hem: number;
  /** The ArmLevel at which each sleeve ends. */
  cuffs: Pair<number | null>;
}

export interface Fitting extends Wearing {
  /** The Level at which the lower garment starts. A hem just short of it is let down; a waistband goes there. */
  waistline: number;
}

const isFront: Panel['holds'] = (part) => part === Part.front;
const SKETCH_SIDE = 200;
const SHORTEST_SKIRT = Level.crotch + 0.045;
/** A top that ends above this is meant to show the waist. */
const CROPPED = 0.25;
/** Cloth takes the long way over the chest, so it reaches this share of its flat length. */
const OVER_CHEST = 0.93;

/** This share of the chest's width, at each side of a front that was not shot in a studio, may be shadow or floor. */
const ROUGH_EDGE = 0.02;

const shapeless = (): never => {
  throw new Refusal(
    'garment_not_supported',
    'The shape of this garment could not be made out. Try a picture of its front.',
  );
};

const lineThrough =
  ([fromY, fromLevel]: [number, number], [toY, toLevel]: [number, number]) =>
  (y: number): number =>
    mix(fromLevel, toLevel, (y - fromY) / (toY - fromY));

function hemFor({ kind }: Clothing, natural: number, waistline: number): number {
  if (kind === 'dress' || kind === 'skirt') return clamp(natural, SHORTEST_SKIRT, Level.ankle + 0.02);
  if (kind === 'jumpsuit') return natural;
  const letDown = natural > CROPPED ? Math.min(waistline + 0.025, natural * 1.16) : Level.bust + 0.05;
  return clamp(natural, letDown, Level.ankle);
}

function fitBodice(fitting: Fitting, clothing: Clothing, sketch: Sketch, bodice: Bodice): Fitted {
  const { figure, waistline } = fitting;
  const { cutout, legs, wearer, rough } = clothing;
  const armpitY = Math.max(bodice.armpit.left.y, bodice.armpit.right.y);
  const separate = clothing.kind === 'top' || clothing.kind === 'outerwear';
  const sleeved = isSleeved(bodice);
  const flanks = drawnIn(
    flanksOf(sketch, isFront, armpitY) ?? shapeless(),
    rough && sleeved ? ROUGH_EDGE * span(bodice.armpit) : 0,
  );
  const perPixel = 1 / statureFor({ ...clothing, bodice }, flanks.bottom);
  const scale = figure.stature * perPixel;

  const pins = bodice.neck ? shoulderPins(fitting, bodice, scale) : offShoulderPins(fitting, bodice);
  const mean = (values: number[]): number => values.reduce((sum, value) => sum + value) / values.length;
  const topY = pins.length ? mean(pins.map(({ from }) => from.y)) : middle(bodice.shoulder).y;
  const topLevel = pins.length ? mean(pins.map(({ to }) => levelOf(figure.trunk, to))) : Level.armpit - 0.015;
  const naturalAt = (y: number): number => topLevel + (y - topY) * perPixel * (wearer ? 1 : OVER_CHEST);

  // A jumpsuit's bodice ends at its crotch, where the legs take over.
  const bottom = legs ? legs.crotch.y : flanks.bottom;
  const hem = legs ? Level.crotch + 0.015 : hemFor(clothing, naturalAt(bottom), waistline);
  const deepest = sleeved ? 0.132 : 0.16;
  const armpitLevel = clamp(lineThrough([topY, topLevel], [bottom, hem])(armpitY), Level.armpit - 0.005, deepest);
  const [above, below] = [topY < armpitY - sketch.step, bottom > armpitY + sketch.step];
  const lower = below ? lineThrough([armpitY, armpitLevel], [bottom, hem]) : shapeless();
  const upper = above && bodice.neck ? lineThrough([topY, topLevel], [armpitY, armpitLevel]) : lower;
  const levelAt = (y: number): number => (y < armpitY ? upper(y) : lower(y));

  // A top that is photographed from its hem seems to widen towards it.
  const flare = rough && separate && !wearer ? 0.25 : 1;
  const hang = { flanks, top: armpitY, levelAt, scale: scale * OVER_CHEST, turn: wearer ? turnOf(wearer) : 0, flare };
  const hung = drapeOn(fitting, hang);
  const pinned = pins.length ? pinUp(hung, bodice, [...pins, ...armholePins(fitting, bodice, hung)]) : hung;
  const [drape, highestHem] = separate ? hitchUp(pinned, figure, hem, waistline) : [pinned, hem];
  const holds = frontOf(bodice, flanks, rough);
  const { x, width } = growBox(boundsOf(heldCells(sketch, holds)) ?? shapeless(), 3);
  const height = legs ? mix(armpitY, bottom, 0.8) : cutout.height;
  const rows = meshOver(drape, { x: x * sketch.step, y: 0, width: width * sketch.step, height }, perPixel);
  const long = wearer !== null && SIDES.some((side) => passesElbow(bodice.sleeves[side], wearer, side));
  const patterns = sleevePatterns(sketch, bodice, rough);
  const sleeves = bothSides((side) => {
    const pattern = patterns[side];
    return pattern && fitSleeve(fitting, { pattern, bodice, side, scale, drape, long });
  });
  const waistY = mix(armpitY, bottom, 0.6);
  const waist = bothSides((side) => ({ x: flanks.at[side](waistY), y: waistY }));
  const trousers = legs && fitLegs(fitting, { sketch, legs, waist, waistLevel: levelAt(waistY), top: waistY });

  return {
    clothing: { ...clothing, bodice },
    scale,
    panels: [
      ...backOf(figure, sketch, bodice, drape, rows),
      ...(trousers?.panels ?? []),
      { role: 'front', holds, rows },
      ...SIDES.flatMap((side) => sleeves[side]?.panel ?? []),
    ],
    from: topLevel,
    hem: trousers?.end ?? highestHem,
    cuffs: bothSides((side) => sleeves[side]?.end ?? null),
  };
}

function fitBottoms(fitting: Fitting, clothing: Clothing, sketch: Sketch): Fitted {
  const { figure, waistline } = fitting;
  const { cutout, legs } = clothing;
  const waist = clothing.waist ?? shapeless();
  const waistY = Math.max(waist.left.y, waist.right.y);
  const flanks = flanksOf(sketch, isFront, waistY + sketch.step) ?? shapeless();
  const perPixel = 1 / statureFor(clothing, flanks.bottom);
  const scale = figure.stature * perPixel;
  const fitted = { clothing, scale, from: waistline, cuffs: { left: null, right: null } };
  if (legs) {
    const { panels, end } = fitLegs(fitting, { sketch, legs, waist, waistLevel: waistline, top: 0 }) ?? shapeless();
    return { ...fitted, panels, hem: end };
  }
  const hem = hemFor(clothing, waistline + (flanks.bottom - waistY) * perPixel, waistline);
  const levelAt = lineThrough([waistY, waistline], [flanks.bottom, hem]);
  const drape = drapeOn(fitting, { flanks, top: waistY, levelAt, scale, turn: 0, flare: 1 });
  const rows = meshOver(drape, wholeOf(cutout), perPixel);
  return { ...fitted, panels: [{ role: 'front', holds: isFront, rows }], hem };
}

/** Length, sleeves and flare come from the garment, and width from the body. */
export function fit(fitting: Fitting, clothing: Clothing): Fitted {
  const sketch = shrinkParts(clothing.parts, clothing.cutout, SKETCH_SIDE);
  return clothing.bodice
    ? fitBodice(fitting, clothing, sketch, regularised(clothing.bodice, sketch))
    : fitBottoms(fitting, clothing, sketch);
}
