import { steps } from '../geometry/curve';
import {
  across,
  between,
  direction,
  distance,
  dot,
  middle,
  OUTWARD,
  type Point,
  SIDES,
  span,
  subtract,
} from '../geometry/point';
import { mix, quantile } from '../geometry/scalar';
import { type Flanks, flanksOf } from './flanks';
import { type Cut, darn, flawsIn, trim } from './flaws';
import { type Bodice, type Clothing, isSleeved, Part } from './garment';
import { NO_CLOTH, shrinkParts, type Sketch } from './sketch';

const SKETCH_SIDE = 200;
/** A notch or a tab shallower than this share of the front's width is the garment's own. */
const FLAW = 0.035;

/** The level, evenly curved hem that most of the bottom edge follows. */
function hemOf(
  { width, height, data, step }: Sketch,
  { at, bottom }: Flanks,
  tolerance: number,
): (x: number) => number {
  const [left, right] = [at.left(bottom), at.right(bottom)];
  const asideOf = (x: number): number => ((2 * x - left - right) / (right - left)) ** 2;
  const edge = steps(25, (share) => {
    const x = mix(left, right, mix(0.04, 0.96, share));
    let row = height - 1;
    while (row > 0 && data[row * width + Math.floor(x / step)] !== Part.front) row--;
    return { aside: asideOf(x), y: (row + 1) * step };
  });
  const hems = steps(7, (share) => 0.18 * share * (right - left)).flatMap((rise) =>
    edge.map((through) => {
      const low = through.y + rise * through.aside;
      const miss = edge.reduce((sum, { aside, y }) => sum + Math.min(Math.abs(low - rise * aside - y), tolerance), 0);
      return { low, rise, miss };
    }),
  );
  const { low, rise, miss } = hems.reduce((best, hem) => (hem.miss < best.miss ? hem : best));
  if (miss < 0.55 * tolerance * edge.length) return (x) => low - rise * asideOf(x);
  // A hem that only ripples is cut level above its ripples. One that strays farther is meant to be uneven.
  const [high, lowest] = [0.25, 0.9].map((share) =>
    quantile(
      edge.map(({ y }) => y),
      share,
    ),
  );
  return () => (lowest - high < 4 * tolerance ? high : NaN);
}

/** Whether a point lies on a sleeved forearm that its wearer holds across the body. */
function crossingArms({ wearer, bodice }: Clothing, cut: Cut): (point: Point) => boolean {
  if (!wearer || !bodice) return () => false;
  const radius = 0.17 * span(wearer.shoulder);
  const bones = SIDES.flatMap((side) => {
    const [elbow, wrist] = [wearer.elbow[side], wearer.wrist[side]];
    const overFront = wrist.visibility > 0.5 && cut(wrist.x, wrist.y) > 1.3 * radius;
    return bodice.sleeves[side]?.toWrist && overFront ? steps(9, (share) => between(elbow, wrist, share)) : [];
  });
  return (point) => bones.some((bone) => distance(bone, point) < radius);
}

/** How far a point lies within the cloth between a neckline and a sleeve. */
function yokeDepth({ neck, shoulder, armpit, sleeves }: Bodice, x: number, y: number): number {
  const side = x < middle(shoulder).x ? 'left' : 'right';
  if (!neck || !sleeves[side]) return NaN;
  const within = (from: Point, to: Point): number =>
    -OUTWARD[side] * dot(subtract({ x, y }, from), across(direction(from, to)));
  const fromNeck = OUTWARD[side] * (x - neck[side].x) - 0.03 * span(armpit);
  return (
    Math.max(0, Math.min(fromNeck, within(neck[side], shoulder[side]), within(shoulder[side], armpit[side]))) || NaN
  );
}

/** How far a point lies under the highest that cloth gets on a sleeved shoulder. A collar may stand beside the neck. */
function underShoulder(bodice: Bodice, x: number, y: number): number {
  const { neck, shoulder, armpit } = bodice;
  if (!neck || !isSleeved(bodice)) return NaN;
  const side = x < middle(shoulder).x ? 'left' : 'right';
  const out = (x - neck[side].x) / (shoulder[side].x - neck[side].x);
  const room = span(armpit) * (0.015 + 0.35 * (1 - out) ** 2);
  return out > 0 && out < 1.1 ? y - mix(neck[side].y, shoulder[side].y, out) + room : NaN;
}

/**
 * Gives a worn or photographed garment the even sides and hem that it was made with, in place. Notches where a hand or
 * a sleeve lay are filled, and tabs of cuff, trousers or floor are cut off.
 */
export function mend(clothing: Clothing): void {
  const { kind, cutout, parts, bodice, waist, legs } = clothing;
  const hungFrom = bodice?.armpit ?? waist;
  if (!hungFrom) return;
  const sketch = shrinkParts(parts, cutout, SKETCH_SIDE);
  const [top, wide] = [Math.max(hungFrom.left.y, hungFrom.right.y), span(hungFrom)];
  const flanks = flanksOf(sketch, (part) => part === Part.front, top, kind !== 'trousers');
  if (!flanks) return;
  const hemAt = kind === 'top' || kind === 'outerwear' ? hemOf(sketch, flanks, FLAW * wide) : () => NaN;
  const lowest = legs ? Math.min(legs.crotch.y + 0.2 * wide, flanks.bottom - 0.15 * wide) : flanks.bottom - 0.35 * wide;
  const inset = (x: number, y: number): number => Math.min(x - flanks.at.left(y), flanks.at.right(y) - x);
  const cut: Cut = (x, y) => {
    const above = hemAt(x) - y;
    if (y < top + 0.1 * wide) return bodice && y < top ? yokeDepth(bodice, x, y) : NaN;
    if (Number.isNaN(above) && y > lowest) return NaN;
    return Number.isNaN(above) ? inset(x, y) : Math.min(inset(x, y), above);
  };
  const onArm = crossingArms(clothing, cut);
  const lackAt = (part: number, x: number, y: number): number => {
    if (part !== NO_CLOTH) return part === Part.front && onArm({ x, y }) ? cut(x, y) : 0;
    // A gap that reaches the middle is an open front, a deep neckline, a bare waist or the fork of the legs.
    const central = inset(x, y) > 0.4 * (flanks.at.right(y) - flanks.at.left(y));
    return central && cut(x, y) > 0.2 * wide ? Infinity : cut(x, y);
  };

  trim(clothing, sketch, (x, y) => (bodice && y < top ? underShoulder(bodice, x, y) : cut(x, y)), FLAW * wide);
  darn(clothing, flawsIn(sketch, lackAt, FLAW * wide), sketch.step, cut);
}
