import { middle, span } from '../geometry/point';
import { clamp } from '../geometry/scalar';
import { clothBox } from './glance';
import { type Kind, type Odds, oddsFrom } from './kinds';
import type { Look, MarkName } from './look';

/** From shoulder to hem, in chest widths: where a top gives way to a dress. A close call goes to the top. */
const DRESS_LENGTH = 2.45;

/** Weighs odds by the shape that a close look found. By its cloth alone, a flowered blouse passes for a dress. */
export function withShape(odds: Odds, look: Look): Odds {
  const { marks } = look;
  const box = clothBox(look);
  const belief = (name: MarkName): number => Math.min(marks[name].left.belief, marks[name].right.belief);
  if (!box || belief('shoulder') < 0.25 || belief('armpit') < 0.1) return odds;
  const length = (box.y + box.height - middle(marks.shoulder).y) / span(marks.armpit);
  const long = Math.exp(clamp(6 * (length - DRESS_LENGTH), -4, 1));
  const legs = Math.max(marks.crotch.left.belief, belief('hemInner'));
  const weights: Partial<Record<Kind, number>> = {
    top: 1,
    outerwear: 1,
    underwear: 1,
    dress: long * (1.05 - legs),
    jumpsuit: long * (0.3 + 8 * legs),
  };
  return oddsFrom((kind) => odds[kind] * (weights[kind] ?? 0.15));
}
