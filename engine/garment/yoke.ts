import type { Pose } from '../body/body';
import type { Curve } from '../geometry/curve';
import { bothSides, distance, middle, OTHER, OUTWARD, type Pair, type Point, SIDES, span } from '../geometry/point';
import { clamp, median, mix, sumOf } from '../geometry/scalar';
import { boundsOf, select } from '../picture/convert';
import { CREDIBLE, type Front, snap, twinned } from './front';
import { Part } from './garment';
import type { Mark, Marks } from './look';
import { NO_CLOTH, pointsOf, type Sketch, SLEEVE_OF, topAt } from './sketch';

export type Yoke = Record<'neck' | 'shoulder' | 'armpit', Pair<Point>>;

/** What a yoke is judged against. */
interface Build {
  axis: number;
  chest: number;
  top: number;
  sleeved: boolean;
  /** How wide the inside shows at the neck. Infinity if it does not. */
  opening: number;
  wearer: Pose | null;
}

/** One way to place a pair of landmarks. Its cost is how far it goes against the head. */
interface Option {
  pair: Pair<Point>;
  cost: number;
}

/** What it costs to overrule a mark that the head is sure of, and to keep one that it does not believe in. */
const [OVERRULING, CREDULITY] = [2.5, 6];

/** Nothing within a range, and 1 at `slack` beyond it. It grows slowly, so that one odd measure does not decide all. */
const excess = (value: number, low: number, high: number, slack: number): number =>
  3 * Math.log1p((Math.max(low - value, value - high, 0) / slack) ** 2 / 2.5);

/** How unlike a real garment's yoke this is. */
function oddness({ neck, shoulder, armpit }: Yoke, { axis, chest, top, sleeved, opening, wearer }: Build): number {
  const widthOf = ({ left, right }: Pair<Point>): number => (right.x - left.x) / chest;
  const lopsided = [neck, shoulder, armpit].flatMap((pair) => [
    excess((pair.left.y - pair.right.y) / chest, -0.06, 0.06, 0.04),
    excess(Math.abs(middle(pair).x - axis) / chest, 0, wearer ? 0.1 : 0.05, wearer ? 0.06 : 0.03),
  ]);
  const sides = SIDES.flatMap((side) => {
    const run = (OUTWARD[side] * (shoulder[side].x - neck[side].x)) / chest;
    return [
      excess(run, 0, 1, 0.03),
      excess((shoulder[side].y - neck[side].y) / chest, 0.1 * run - 0.02, 0.7 * run + 0.02, 0.03),
      excess((armpit[side].y - shoulder[side].y) / chest, 0.3, 0.66, 0.08),
      sleeved ? excess((OUTWARD[side] * (armpit[side].x - shoulder[side].x)) / chest, -0.14, 0.1, 0.04) : 0,
      sleeved && wearer ? excess(distance(shoulder[side], wearer.shoulder[side]) / chest, 0, 0.22, 0.05) : 0,
    ];
  });
  return sumOf([
    ...lopsided,
    ...sides,
    excess(widthOf(neck), 0.33, sleeved ? clamp(opening / chest + 0.15, 0.6, 1.1) : 1.1, 0.03),
    excess(Math.abs(middle(neck).x - middle(shoulder).x) / chest, 0, wearer ? 0.1 : 0.05, 0.03),
    excess(widthOf(armpit), 0.8, 1.2, 0.1),
    excess((middle(neck).y - top) / chest, 0, sleeved ? 0.4 : 0.14, 0.03),
  ]);
}

/** The pair as the head saw it, each side mirrored, and a guess that does without the head. */
function optionsFor(marks: Pair<Mark>, guess: Pair<Point>, axis: number, rim: Curve): Option[] {
  const keeping = bothSides((side) => (marks[side].belief > CREDIBLE ? 0 : CREDULITY));
  const dropping = bothSides((side) => OVERRULING * (0.2 + 0.8 * marks[side].belief));
  const snapped = (pair: Pair<Point>): Pair<Point> => bothSides((side) => snap(pair[side], rim));
  return [
    { pair: snapped(marks), cost: keeping.left + keeping.right },
    ...SIDES.map((side) => ({
      pair: snapped(twinned(marks[side], side, axis)),
      cost: keeping[side] + dropping[OTHER[side]],
    })),
    { pair: guess, cost: dropping.left + dropping.right },
  ];
}

/** A crew neck's corners, for these shoulders. */
const usualNeck = (sketch: Sketch, shoulder: Pair<Point>, outline: Curve): Pair<Point> =>
  bothSides((side) => {
    const { x, y } = topAt(sketch, mix(middle(shoulder).x, shoulder[side].x, 0.45));
    const run = Math.abs(shoulder[side].x - x);
    const usual = { x, y: clamp(y, shoulder[side].y - 0.5 * run, shoulder[side].y - 0.15 * run) };
    return usual.y < y ? snap(usual, outline) : usual;
  });

/** The head marks each landmark alone, and can be sure and wrong. This picks the reading in which all six agree. */
export function yokeOf(sketch: Sketch, marks: Marks, front: Front, wearer: Pose | null): Yoke {
  const outline = pointsOf(sketch, (part) => part !== NO_CLOTH && part !== Part.hood && part !== Part.inside, true);
  const sleeved = SIDES.some((side) => sketch.data.includes(SLEEVE_OF[side]));
  const widthAt = (share: number): number => span(front.sidesAt(mix(front.top, front.bottom, share)));
  const seen = [marks.armpit, ...(sleeved ? [marks.shoulder, marks.shoulder] : [])].map(span);
  const chest = Math.max(median([widthAt(0.3), widthAt(0.45), ...seen]), 1);
  const pairs = [marks.neck, marks.shoulder, marks.armpit, wearer?.shoulder ?? front.sidesAt(front.top + 0.3 * chest)];
  const axis = median([
    front.axis,
    ...[...pairs, front.sidesAt(front.top + 0.1 * chest)].map((pair) => middle(pair).x),
  ]);
  const inside = boundsOf(select(sketch, [Part.inside]));
  const opening = inside && inside.height * sketch.step > 0.15 * chest ? inside.width * sketch.step : Infinity;
  const build = { axis, chest, top: front.top, sleeved, opening, wearer };

  const strapTops = bothSides((side) => front.rim.find(({ x }) => OUTWARD[side] * (x - axis) > 0) ?? front.rim[0]);
  const seamTops = bothSides((side) => topAt(sketch, axis + 0.47 * OUTWARD[side] * chest));
  const shoulders = optionsFor(marks.shoulder, sleeved ? seamTops : strapTops, axis, outline);
  const readings = shoulders.flatMap(({ pair: shoulder, cost }) => {
    // Where a sleeve hangs against the torso, the gap under it opens well below the armpit.
    const raised = bothSides((side) => ({
      ...marks.armpit[side],
      y: Math.min(marks.armpit[side].y, shoulder[side].y + (sleeved ? 0.56 : 0.66) * chest),
    }));
    const usualDepth = Math.min(middle(shoulder).y + 0.45 * chest, mix(front.top, front.bottom, 0.6));
    const armpits = optionsFor(raised, front.sidesAt(usualDepth), axis, front.rim);
    const necks = optionsFor(
      marks.neck,
      shoulder === strapTops ? shoulder : usualNeck(sketch, shoulder, outline),
      axis,
      outline,
    );
    return necks.flatMap((neck) =>
      armpits.map((armpit) => {
        const yoke = { neck: neck.pair, shoulder, armpit: armpit.pair };
        return { yoke, cost: cost + neck.cost + armpit.cost + oddness(yoke, build) };
      }),
    );
  });
  return readings.reduce((best, reading) => (reading.cost < best.cost ? reading : best)).yoke;
}
