import type { Pose } from '../body/body';
import type { Bodice, Clothing, Sleeve } from '../garment/garment';
import { lengthOf } from '../geometry/curve';
import { distance, middle, SIDES, span, type Side } from '../geometry/point';
import { bell, clamp } from '../geometry/scalar';
import { statureOf } from './figure/proportions';

/** A guess at how tall the garment's wearer is in its pixels, and how far to trust it. */
type Ruler = [stature: number, weight: number];

/** What garments usually measure, as shares of their wearer's stature. */
const USUAL = {
  shoulders: 0.215,
  chest: 0.215,
  sleevelessChest: 0.188,
  gilet: 0.25,
  longSleeve: 0.315,
  top: 0.34,
  jacket: 0.36,
  waist: 0.19,
};

const DRESS = { shortest: 0.51, longest: 0.87 };

function bodiceRulers({ kind, wearer }: Clothing, bodice: Bodice, bottom: number): Ruler[] {
  const sleeves = SIDES.flatMap((side) => bodice.sleeves[side] ?? []);
  const length = bottom - middle(bodice.neck ?? bodice.shoulder).y;
  const rulers: Ruler[] = sleeves.length
    ? [
        [span(bodice.shoulder) / USUAL.shoulders, 1],
        [span(bodice.armpit) / USUAL.chest, 0.7],
      ]
    : [[span(bodice.armpit) / (kind === 'outerwear' ? USUAL.gilet : USUAL.sleevelessChest), 1.2]];
  const sleeveLength = Math.max(0, ...sleeves.map(({ spine }) => lengthOf(spine)));
  // A jacket's sleeves are seldom cropped, though a photo taken from its hem makes them look so.
  const [longFrom, trust] = kind === 'outerwear' && !wearer ? [0.85, 3.5] : [1.1, 1.5];
  if (sleeveLength > longFrom * span(bodice.shoulder)) rulers.push([sleeveLength / USUAL.longSleeve, trust]);
  // A cropped or long cut must not be taken for a small or large wearer.
  const ordinary = bell(Math.log(length / USUAL.top / rulers[0][0]), 0.08, 0.3);
  if (kind === 'top' && bodice.neck) rulers.push([length / USUAL.top, 4 * ordinary]);
  if (kind === 'outerwear') rulers.push([length / USUAL.jacket, ordinary]);
  return rulers;
}

/** How tall the person this garment fits would be, in the cutout's pixels. Lengths follow from it. */
export function statureFor(clothing: Clothing, bottom: number): number {
  const { bodice, waist, wearer, cutout } = clothing;
  const rulers: Ruler[] = bodice
    ? bodiceRulers(clothing, bodice, bottom)
    : [[(waist ? span(waist) : cutout.width) / USUAL.waist, 1]];
  if (wearer) rulers.push([statureOf(wearer), bodice ? 4 : 1]);
  const total = rulers.reduce((sum, [, weight]) => sum + weight, 0);
  const stature = Math.exp(rulers.reduce((sum, [stature, weight]) => sum + Math.log(stature) * weight, 0) / total);
  if (!bodice || clothing.kind !== 'dress') return stature;
  const [length, bared] = [bottom - middle(bodice.neck ?? bodice.shoulder).y, bodice.neck ? 0 : 0.07];
  return clamp(stature, length / (DRESS.longest - bared), length / (DRESS.shortest - bared));
}

/** Whether a worn sleeve ends nearer the wrist than the elbow. A bent arm makes it look shorter than it is. */
export function passesElbow(sleeve: Sleeve | null, { elbow, wrist }: Pose, side: Side): boolean {
  if (sleeve?.toWrist) return true;
  const cuff = sleeve?.spine.at(-1);
  return cuff !== undefined && distance(cuff, wrist[side]) < 0.6 * distance(cuff, elbow[side]);
}
