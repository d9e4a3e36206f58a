import { Part, type Bodice, type Sleeve } from '../garment/garment';
import { SLEEVE_OF, type Sketch } from '../garment/sketch';
import { lengthOf, nearestIndex, pathThrough } from '../geometry/curve';
import { between, bothSides, distance, OTHER, type Pair, type Point, type Side } from '../geometry/point';
import { clamp } from '../geometry/scalar';
import { seamGauge } from './bodice';
import { edgeBetween, outlineOf } from './outline';
import type { Panel } from './panel';

/** A line across a sleeve. */
export type Rung = [outer: Point, inner: Point];

/** A sleeve as it lies in the cutout. Its rungs fan out round the armpit, then run down to the cuff. */
export interface SleevePattern {
  side: Side;
  holds: Panel['holds'];
  /** Of its outer edge. */
  length: number;
  /** The share of that length over which the rungs fan out. */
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

function patternOf(sketch: Sketch, bodice: Bodice, side: Side, sleeve: Sleeve): SleevePattern {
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
  const farthest = outline.reduce((best, point) => (reach(point) > reach(best) ? point : best), sleeve.cuff.outer);
  const cuff = { inner: sleeve.cuff.inner, outer: misread ? farthest : sleeve.cuff.outer };
  const outerEdge = edgeBetween(outline, shoulder, cuff.outer, armpit);
  // A short sleeve often shows no underarm at all, so the cloth beside the seam stands in for it.
  const innerEdge =
    distance(armpit, cuff.inner) < 0.15 * seamLength
      ? [between(armpit, shoulder, 0.22), cuff.inner]
      : edgeBetween(outline, armpit, cuff.inner, shoulder);
  const [length, innerLength] = [lengthOf(outerEdge), lengthOf(innerEdge)];
  const [outerAt, innerAt] = [pathThrough(outerEdge), pathThrough(innerEdge)];
  // A bent sleeve is longer outside because of its elbow, so its rungs stop fanning once they are level with the armpit.
  const abreast = nearestIndex(outerEdge.slice(0, outerEdge.length >> 1), armpit) / outerEdge.length + 0.12;
  const fan = clamp(Math.min(1 - innerLength / length, length > 2.2 * seamLength ? abreast : 1), 0.1, 0.97);
  const innerShare = (share: number): number => clamp((share - fan) / (1 - fan), 0, 1);
  const cuffWidth = distance(cuff.outer, cuff.inner) / seamLength;
  return {
    side,
    holds,
    length,
    fan,
    innerShare,
    rungAt: (share) => [outerAt(share * length), innerAt(innerShare(share) * innerLength)],
    sound: innerLength < length && cuffWidth > (length < 1.5 * seamLength ? 0.35 : 0.15),
  };
}

/** The pattern for each arm. Sleeves come in pairs, so one that is folded, hidden or misread gives way to its twin. */
export function sleevePatterns(sketch: Sketch, bodice: Bodice): Pair<SleevePattern | null> {
  const own = bothSides((side) => {
    const sleeve = bodice.sleeves[side];
    return sleeve && patternOf(sketch, bodice, side, sleeve);
  });
  return bothSides((side) => {
    const [mine, twin] = [own[side], own[OTHER[side]]];
    return mine && twin?.sound && (!mine.sound || mine.length < FOLDED * twin.length) ? twin : mine;
  });
}
