import { type Curve, relax, resample, steps } from '../geometry/curve';
import {
  between,
  bothSides,
  distance,
  middle,
  OUTWARD,
  type Pair,
  type Point,
  type Side,
  span,
} from '../geometry/point';
import { clamp, mix } from '../geometry/scalar';
import { checked, CREDIBLE, type Front, frontOf, snap } from './front';
import { type Bodice, type Clothing, type Cuff, type Legs, Part, type Sleeve } from './garment';
import type { Marks } from './look';
import { centreOf, NO_CLOTH, pointsOf, type Sketch, SLEEVE_OF, topAt } from './sketch';
import type { Subject } from './subject';
import { yokeOf } from './yoke';

export type Landmarks = Pick<Clothing, 'bodice' | 'waist' | 'legs'>;
type Wear = Pick<Subject, 'worn' | 'wearer'>;

/** From waist to crotch, in widths of the hips. Roomy legs touch well below it. */
const USUAL_RISE = 0.66;

/** A sleeve's outline in bands, by their distance along it from the shoulder. */
function bandsOf(sleeve: Point[], shoulder: Point, count: number): Point[][] {
  const reach = sleeve.reduce((most, point) => Math.max(most, distance(point, shoulder)), 0) + 1;
  const bands = Array.from({ length: count }, (): Point[] => []);
  for (const point of sleeve) bands[Math.floor((distance(point, shoulder) / reach) * count)].push(point);
  return bands.filter((band) => band.length);
}

/** The two corners of the end of a piece that runs from one point to another. */
function endOf(rim: Curve, from: Point, to: Point, side: Side): Cuff {
  const [alongX, alongY] = [to.x - from.x, to.y - from.y];
  const corner = (outward: number): Point => {
    const reach = ({ x, y }: Point): number => x * alongX + y * alongY + 0.7 * outward * (x * alongY - y * alongX);
    return rim.reduce((best, point) => (reach(point) > reach(best) ? point : best));
  };
  return { outer: corner(OUTWARD[side]), inner: corner(-OUTWARD[side]) };
}

function sleeveOf(sketch: Sketch, marks: Marks, side: Side, shoulder: Point, armpit: Point): Sleeve | null {
  const holds = (part: number): boolean => part === SLEEVE_OF[side];
  const rim = pointsOf(sketch, holds, true);
  if (rim.length < 12) return null;
  const bands = bandsOf(rim, shoulder, 12);
  const centres = bands.map(centreOf);
  const reach = distance(centres[centres.length - 1], shoulder);
  const [outer, inner] = [marks.cuffOuter[side], marks.cuffInner[side]];
  const seen = { outer: snap(outer, rim), inner: snap(inner, rim) };
  const [nearer, farther] = [seen.outer, seen.inner].map((corner) => distance(corner, shoulder)).sort((a, b) => a - b);
  // On a long sleeve that is folded in, the elbow passes for a corner of the cuff.
  const atElbow = reach > 1.5 * distance(shoulder, armpit) && nearer < 0.7 * farther;
  const atEnd = farther > 0.88 * reach && !atElbow;
  const width = distance(seen.outer, seen.inner) / distance(shoulder, armpit);
  const credible = Math.min(outer.belief, inner.belief) > CREDIBLE && atEnd && width > 0.15 && width < 1.5;
  const cuff = credible ? seen : endOf(rim, centres[centres.length >> 1], centres[centres.length - 1], side);
  const beyondArmpit = centres
    .slice(0, -1)
    .filter((centre) => distance(centre, shoulder) > 1.1 * distance(armpit, shoulder));
  const spine = [
    between(shoulder, armpit),
    ...(beyondArmpit.length > 2 ? beyondArmpit : []),
    between(cuff.outer, cuff.inner),
  ];
  return { cuff, spine: relax(resample(spine, 9), 2) };
}

/** The top corners and the armpits of a garment with neither straps nor shoulders. Null for any other. */
function straplessOf(sketch: Sketch, marks: Marks, front: Front, worn: boolean): Omit<Bodice, 'sleeves'> | null {
  const outline = pointsOf(sketch, (part) => part !== NO_CLOTH && part !== Part.inside, true);
  const chest = span(front.sidesAt(mix(front.top, front.bottom, 0.35)));
  const corners = checked(marks.shoulder, front, () => front.sidesAt(front.top + 0.12 * chest));
  const shoulder = bothSides((side) => snap(corners[side], outline));
  const usual = front.sidesAt(Math.min(middle(shoulder).y + 0.45 * chest, mix(front.top, front.bottom, 0.6)));
  const found = checked(marks.armpit, front, () => usual);
  const depth = (middle(found).y - Math.min(front.top, middle(shoulder).y)) / span(found);
  const neckless = Math.max(marks.neck.left.belief, marks.neck.right.belief) < 0.3 && depth < 0.42;
  if (!neckless && !(worn && runsStraightAcross(sketch, shoulder))) return null;
  const raised = (side: Side): Point => ({
    ...found[side],
    y: Math.min(found[side].y, shoulder[side].y + 0.5 * span(found)),
  });
  const armpit = middle(found).y < middle(shoulder).y ? usual : bothSides((side) => snap(raised(side), front.rim));
  return { neck: null, shoulder, armpit };
}

function bodiceOf(sketch: Sketch, marks: Marks, front: Front, { worn, wearer }: Wear): Bodice {
  const { neck, shoulder, armpit } = straplessOf(sketch, marks, front, worn) ?? yokeOf(sketch, marks, front, wearer);
  // A strap can be narrower than the marks are exact.
  const inside = (point: Point, side: Side): Point =>
    OUTWARD[side] * (shoulder[side].x - point.x) >= sketch.step
      ? point
      : { x: shoulder[side].x - OUTWARD[side] * sketch.step, y: shoulder[side].y };
  const sleeves = bothSides((side) => sleeveOf(sketch, marks, side, shoulder[side], armpit[side]));
  return { neck: neck && bothSides((side) => inside(neck[side], side)), shoulder, armpit, sleeves };
}

/** On a wearer, a neckline dips and shoulders slope. A top edge that does neither lies below the shoulders. */
function runsStraightAcross(sketch: Sketch, shoulder: Pair<Point>): boolean {
  const heights = steps(15, (share) => topAt(sketch, mix(shoulder.left.x, shoulder.right.x, mix(0.15, 0.85, share))).y);
  return Math.max(...heights) - Math.min(...heights) < 0.045 * span(shoulder);
}

/** The top of the gap that opens between two legs, or null if they touch all the way down. */
function forkOf({ width, height, data, step }: Sketch, { top, bottom }: Front, hips: Pair<Point>): Point | null {
  let fork: Point | null = null;
  for (const share of steps(21, (place) => mix(0.35, 0.65, place))) {
    const column = Math.floor(between(hips.left, hips.right, share).x / step);
    let row = Math.min(Math.floor(mix(top, bottom, 0.7) / step), height - 1);
    if (data[row * width + column] !== NO_CLOTH) continue;
    while (row >= 0 && data[row * width + column] === NO_CLOTH) row--;
    if (row >= 0 && (row + 1) * step < (fork?.y ?? Infinity)) fork = { x: (column + 0.5) * step, y: (row + 1) * step };
  }
  return fork;
}

function legsOf(sketch: Sketch, marks: Marks, front: Front, hips: Pair<Point>): Legs {
  const found = marks.crotch.left;
  const [hipY, width] = [middle(hips).y, span(hips)];
  const sound = found.belief > CREDIBLE && found.y > hipY + 0.3 * width && found.y < front.bottom;
  const guess = sound
    ? { x: found.x, y: found.y }
    : { x: front.axis, y: Math.min(hipY + 0.8 * width, mix(hipY, front.bottom, 0.8)) };
  // The crotch cannot lie in the open between the legs.
  const fork = forkOf(sketch, front, hips);
  const parting = fork && fork.y > hipY && fork.y < guess.y - 0.1 * width ? fork : guess;
  const seat = span(front.sidesAt(Math.min(parting.y, hipY + 0.6 * width)));
  const crotch = {
    x: parting.x,
    y: Math.min(parting.y, mix(hipY + USUAL_RISE * Math.max(seat, width), parting.y, 0.4)),
  };
  const cuffs = bothSides((side) => {
    const own = front.rim.filter(({ x }) => OUTWARD[side] * (x - crotch.x) >= 0);
    const rim = own.length ? own : front.rim;
    const [outer, inner] = [marks.hemOuter[side], marks.hemInner[side]];
    const seen = { outer: snap(outer, front.rim), inner: snap(inner, front.rim) };
    const atEnd = Math.max(seen.outer.y, seen.inner.y) > mix(front.top, rim[rim.length - 1].y, 0.92);
    const apart = OUTWARD[side] * (seen.outer.x - seen.inner.x) > 0.1 * width;
    return Math.min(outer.belief, inner.belief) > CREDIBLE && atEnd && apart
      ? seen
      : endOf(rim, crotch, { x: crotch.x, y: crotch.y + 1 }, side);
  });
  return { crotch, cuffs };
}

/** The landmarks that a kind needs, on the garment's outline, even where the head took it for another kind. */
export function landmarksOf(kind: Clothing['kind'], sketch: Sketch, marks: Marks, wear: Wear): Landmarks {
  const front = frontOf(sketch);
  if (kind !== 'trousers' && kind !== 'skirt') {
    const bodice = bodiceOf(sketch, marks, front, wear);
    const hips = (): Pair<Point> => front.sidesAt(middle(bodice.armpit).y + 0.75 * span(bodice.armpit));
    return { bodice, waist: null, legs: kind === 'jumpsuit' ? legsOf(sketch, marks, front, hips()) : null };
  }
  const corners = checked(marks.waist, front, () => front.sidesAt(mix(front.top, front.bottom, 0.04)));
  // Laid flat, a waistband dips in the middle. That is the part that must meet the top.
  const dip = clamp(topAt(sketch, middle(corners).x).y - middle(corners).y, 0, 0.12 * span(corners));
  const waist = bothSides((side) => snap({ ...corners[side], y: corners[side].y + dip }, front.rim));
  return { bodice: null, waist, legs: kind === 'trousers' ? legsOf(sketch, marks, front, waist) : null };
}
