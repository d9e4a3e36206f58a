import { Part, type Bodice, type Sleeve } from '../garment/garment';
import { SLEEVE_OF, type Sketch } from '../garment/sketch';
import { type Curve, lengthOf, nearestIndex, pathThrough, relax, resample } from '../geometry/curve';
import {
  add,
  between,
  bothSides,
  direction,
  distance,
  OTHER,
  type Pair,
  type Point,
  type Side,
} from '../geometry/point';
import { clamp, mix, smoothstep, maxBy } from '../geometry/scalar';
import { seamGauge } from './bodice';
import { edgeBetween, enclosure, outlineOf } from './outline';
import type { Panel } from './panel';

/** A line across a sleeve. */
export type Rung = [outer: Point, inner: Point];

/** A sleeve as it lies in the cutout. Its rungs fan out round the armpit, then run down to the cuff. */
export interface SleevePattern {
  side: Side;
  holds: Panel['holds'];
  /** Of its outer edge, without its puffs and ruffles. */
  length: number;
  /** Past its middle, in lengths of its seam. */
  width: number;
  /** From 0 to 1: how surely it is cut wide, and does not merely lie spread out. */
  billow: number;
  /** The share of the length over which the rungs fan out. */
  fan: number;
  /** From 0 at the seam to 1 at the cuff. */
  rungAt: (share: number) => Rung;
  /** How far along the inner edge that rung ends. */
  innerShare: (share: number) => number;
  /** Whether its cuff is as wide, and as square to it, as a cuff can be. */
  sound: boolean;
}

/** A sleeve under this share of the other's length is folded or hidden. */
const FOLDED = 0.78;
/** One under this share of the other's width hangs edge on, or behind the body. */
const EDGE_ON = 0.6;

type Edges = [outer: Curve, inner: Curve];

/** Cuts a long sleeve back to where it is square and of full width. A point or a slant would flare into a tab. */
function squaredOff([outer, inner]: Edges, seamLength: number): Edges | null {
  const facing = outer.map((point) => nearestIndex(inner, point));
  const widths = outer.map((point, at) => distance(point, inner[facing[at]]));
  const [forearm, last] = [Math.round(0.75 * outer.length), outer.length - 1];
  const least = Math.min(0.7 * widths[forearm], 0.27 * seamLength);
  for (let at = last; at >= forearm; at--) {
    if (widths[at] < least || nearestIndex(outer, inner[facing[at]]) < at - 1) continue;
    return at === last && facing[at] >= inner.length - 3
      ? null
      : [outer.slice(0, at + 1), inner.slice(0, facing[at] + 1)];
  }
  return null;
}

/** A rough sleeve's edges take in bits of the front and of the ground, so smooth ones are drawn inside them. */
function ironed([outer, inner]: Edges): Edges {
  const drawnIn = (edge: Curve, facing: Curve, share: number): Curve =>
    relax(edge, 14).map((smooth, at) => {
      // Round the shoulder, a smooth line would cut corners or leave the cloth.
      const point = between(edge[at], smooth, smoothstep(0.1, 0.4, at / edge.length));
      return between(point, facing[nearestIndex(facing, point)], share * smoothstep(0, 0.2, at / edge.length));
    });
  return [drawnIn(outer, inner, 0.08), drawnIn(inner, outer, 0.1)];
}

/** Whether a point lies between a sleeve's edges, up to `beyond` past their end and `room` widths past the outer one, by the share of the way along it. */
function tubeOf(
  [outer, inner]: Edges,
  beyond: number,
  room: (share: number) => number,
): (x: number, y: number) => boolean {
  const onward = direction(outer[Math.max(0, outer.length - 4)], outer[outer.length - 1]);
  const roomy = outer.map((point, at) => between(point, inner[nearestIndex(inner, point)], -room(at / outer.length)));
  const [outerTip, innerTip] = [roomy, inner].map((edge) => add(edge[edge.length - 1], onward, beyond));
  return enclosure([...roomy, outerTip, innerTip, ...inner.toReversed()]);
}

function patternOf(sketch: Sketch, bodice: Bodice, side: Side, sleeve: Sleeve, rough: boolean): SleevePattern {
  const [shoulder, armpit] = [bodice.shoulder[side], bodice.armpit[side]];
  const seamLength = distance(shoulder, armpit);
  // Down to the armpit the seam decides what is sleeve, since the parts' own border is rough there.
  const pastSeam = seamGauge(bodice, side);
  const holds: Panel['holds'] = (part, x, y) =>
    y < armpit.y
      ? (part === Part.front || part === SLEEVE_OF[side]) && pastSeam(x, y) > -0.04
      : part === SLEEVE_OF[side];

  const outline = outlineOf(sketch, holds);
  // A short sleeve's cuff is nearly as wide as its seam. If it was read narrower, its corner is the farthest point.
  const reach = (point: Point): number => distance(point, shoulder) + distance(point, armpit);
  const misread =
    reach(sleeve.cuff.outer) < 2.2 * seamLength && distance(sleeve.cuff.outer, sleeve.cuff.inner) < 0.5 * seamLength;
  const cuff = {
    inner: sleeve.cuff.inner,
    outer: misread ? maxBy([sleeve.cuff.outer, ...outline], reach) : sleeve.cuff.outer,
  };
  const outerSeen = edgeBetween(outline, shoulder, cuff.outer, armpit);
  // A short sleeve often shows no underarm at all, so the cloth beside the seam stands in for it.
  const innerSeen =
    distance(armpit, cuff.inner) < 0.15 * seamLength
      ? [between(armpit, shoulder, 0.22), cuff.inner]
      : edgeBetween(outline, armpit, cuff.inner, shoulder);
  const long = lengthOf(innerSeen) > 0.9 * seamLength;
  // Tiers and ruffles stand out from an edge that does not follow them.
  const dense: Edges = [relax(resample(outerSeen, 32), long && !rough ? 8 : 0), resample(innerSeen, 32)];
  const edges = long && rough ? ironed(dense) : dense;
  const shortened = long ? squaredOff(edges, seamLength) : null;
  const [outerEdge, innerEdge] = shortened ?? edges;
  // At the seam the outline has to meet the front's. Below it, only a studio's is trusted with ruffles.
  const forRuffles = (share: number): number => (rough ? 0.03 * smoothstep(0.3, 0, share) : 0.5);
  const [inCore, inTube] = [(): number => 0, forRuffles].map((room) =>
    tubeOf([outerEdge, innerEdge], shortened ? 0 : 0.05 * seamLength, room),
  );
  const trimmed: Panel['holds'] = (part, x, y) =>
    y < armpit.y
      ? holds(part, x, y) && (!rough || pastSeam(x, y) < 0.05 || inTube(x, y))
      : (part === SLEEVE_OF[side] ? inTube : inCore)(x, y);
  const [length, innerLength] = [lengthOf(outerEdge), lengthOf(innerEdge)];
  const [outerAt, innerAt] = [pathThrough(outerEdge), pathThrough(innerEdge)];
  // A bent sleeve is longer outside because of its elbow, so its rungs stop fanning once they are level with the armpit.
  const abreast = nearestIndex(outerEdge.slice(0, outerEdge.length >> 1), armpit) / outerEdge.length + 0.12;
  const fan = clamp(Math.min(1 - innerLength / length, length > 2.2 * seamLength ? abreast : 1), 0.1, 0.97);
  const innerShare = (share: number): number => clamp((share - fan) / (1 - fan), 0, 1);
  const rungAt = (share: number): Rung => [outerAt(share * length), innerAt(innerShare(share) * innerLength)];
  const cuffWidth = distance(...rungAt(1)) / seamLength;
  const width = distance(...rungAt(mix(fan, 1, 0.6))) / seamLength;
  return {
    side,
    holds: (shortened ?? edges) === dense ? holds : trimmed,
    length: Math.min(lengthOf(outerSeen), 1.04 * lengthOf(resample(outerSeen, 3))),
    width,
    billow: long && !rough ? smoothstep(0.6, 0.9, width) : 0,
    fan,
    innerShare,
    rungAt,
    sound: innerLength < 1.05 * length && Math.min(width, cuffWidth) > (length < 1.5 * seamLength ? 0.35 : 0.15),
  };
}

/**
 * The pattern for each arm. Sleeves come in pairs, so one that is folded, hidden or misread gives way to its twin,
 * unless that would mirror lettering.
 */
export function sleevePatterns(sketch: Sketch, bodice: Bodice, rough: boolean): Pair<SleevePattern | null> {
  const own = bothSides((side) => {
    const sleeve = bodice.sleeves[side];
    return sleeve && patternOf(sketch, bodice, side, sleeve, rough);
  });
  return bothSides((side) => {
    const [mine, twin] = [own[side], own[OTHER[side]]];
    if (!twin) return mine;
    const { lettered } = bodice.sleeves[twin.side]!;
    const spoilt = mine
      ? !mine.sound || mine.length < FOLDED * twin.length || mine.width < EDGE_ON * twin.width
      : rough;
    const better = twin.sound && twin.width > 0.8 * EDGE_ON * (mine?.sound ? mine.width : 0);
    if (spoilt && better) return lettered ? mine && { ...mine, length: twin.length } : twin;
    return mine && better && mine.length < twin.length ? { ...mine, length: twin.length } : mine;
  });
}
