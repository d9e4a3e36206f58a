import { middle, span } from '../geometry/point';
import { clamp } from '../geometry/scalar';
import { clothBox } from './glance';
import { type Kind, type Odds, oddsFrom } from './kinds';
import type { Look, MarkName, Marks } from './look';

/** From shoulder to hem, in chest widths: where a top gives way to a dress. A close call goes to the top. */
const DRESS_LENGTH = 2.45;

const legsBelief = ({ crotch, hemInner }: Marks): number =>
  Math.max(crotch.left.belief, Math.min(hemInner.left.belief, hemInner.right.belief));

/** Legs that hang together pass for a skirt, but the head still finds the inner corners of their hems. */
export function withLegs(kind: Kind, { marks, odds }: Look): Kind {
  if (legsBelief(marks) < 0.15) return kind;
  return kind === 'dress' && odds.jumpsuit > 0.03
    ? 'jumpsuit'
    : kind === 'skirt' && odds.trousers > 0.2
      ? 'trousers'
      : kind;
}

/** Weighs odds by the shape that a close look found. By its cloth alone, a flowered blouse passes for a dress. */
export function withShape(odds: Odds, look: Look): Odds {
  const { marks } = look;
  const box = clothBox(look);
  const belief = (name: MarkName): number => Math.min(marks[name].left.belief, marks[name].right.belief);
  if (!box || belief('shoulder') < 0.25 || belief('armpit') < 0.1) return odds;
  const length = (box.y + box.height - middle(marks.shoulder).y) / span(marks.armpit);
  const long = Math.exp(clamp(6 * (length - DRESS_LENGTH), -4, 1));
  const legs = legsBelief(marks);
  const weights: Partial<Record<Kind, number>> = {
    top: 1,
    outerwear: 1,
    underwear: 1,
    dress: long * (1.05 - legs),
    jumpsuit: long * (0.3 + 8 * legs),
  };
  return oddsFrom((kind) => odds[kind] * (weights[kind] ?? 0.15));
}
