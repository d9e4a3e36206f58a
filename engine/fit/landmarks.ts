import type { Bodice } from '../garment/garment';
import { NO_CLOTH, pointsOf, type Sketch } from '../garment/sketch';
import {
  between,
  bothSides,
  distance,
  middle,
  OTHER,
  OUTWARD,
  SIDES,
  span,
  subtract,
  type Pair,
  type Point,
} from '../geometry/point';
import { clamp } from '../geometry/scalar';

/** An armhole is at most this deep, as a share of the width across the shoulders. */
const DEEPEST_ARMHOLE = 0.52;
/** A sleeve shorter than this share of that width only caps the shoulder. */
const CAP_SLEEVE = 0.17;
/** How far a shoulder seam may lie inside its armpit, and one side of the neck above the other, in chest widths. */
const [MOST_INSET, MOST_TILT] = [0.16, 0.1];

function topAt({ width, height, data, step }: Sketch, x: number): Point {
  const column = clamp(Math.floor(x / step), 0, width - 1);
  let row = 0;
  while (row < height - 1 && data[row * width + column] === NO_CLOTH) row++;
  return { x, y: row * step };
}

/** A collar or a hood can draw the shoulder and neck points up onto itself. This puts them back. */
function offCollar(bodice: Bodice, sketch: Sketch): Bodice {
  const { neck, armpit, sleeves } = bodice;
  if (!neck || !sleeves.left || !sleeves.right) return bodice;
  const chest = span(armpit);
  const shoulder = bothSides((side) => {
    const inset = OUTWARD[side] * (armpit[side].x - bodice.shoulder[side].x);
    const rise = bodice.shoulder[OTHER[side]].y - bodice.shoulder[side].y;
    const strayed = inset > MOST_INSET * chest || (inset > 0 && inset + rise > 2 * MOST_TILT * chest && rise > 0);
    return strayed ? topAt(sketch, armpit[side].x + 0.05 * OUTWARD[side] * chest) : bodice.shoulder[side];
  });
  const rises = bothSides((side) => subtract(neck[side], shoulder[side]));
  const levelled = bothSides((side) => {
    const twin = rises[OTHER[side]];
    return twin.y - rises[side].y > MOST_TILT * chest
      ? { x: shoulder[side].x - twin.x, y: shoulder[side].y + twin.y }
      : neck[side];
  });
  return { ...bodice, shoulder, neck: levelled };
}

/** The outline's corners, the points that lie farthest out and, by the weight `upward`, highest. */
function cornersOf(sketch: Sketch, upward: number): Pair<Point> {
  const rim = pointsOf(sketch, (part) => part !== NO_CLOTH, true);
  return bothSides((side) => {
    const reach = ({ x, y }: Point): number => OUTWARD[side] * x - upward * y;
    return rim.reduce((best, point) => (reach(point) > reach(best) ? point : best));
  });
}

/** Armholes read too shallow run down to where a halter's outline stops widening, or else to the usual depth. */
function withRoomForArms(bodice: Bodice, sketch: Sketch): Bodice {
  const { neck, shoulder, armpit, sleeves } = bodice;
  const shallow = middle(armpit).y - middle(shoulder).y < 0.22 * span(armpit);
  if (!neck || sleeves.left || sleeves.right || !shallow) return bodice;
  const corners = cornersOf(sketch, 0.3);
  const usual = bothSides((side) => ({ x: armpit[side].x, y: shoulder[side].y + 0.42 * span(armpit) }));
  return { ...bodice, armpit: span(corners) > 1.3 * span(armpit) ? corners : usual };
}

/** Sleeves joined by a level top edge, with no shoulder between, are worn off the shoulder. */
function offShoulder(bodice: Bodice, sketch: Sketch): Bodice {
  const { neck, shoulder, sleeves } = bodice;
  if (!neck || !sleeves.left || !sleeves.right) return bodice;
  const level =
    SIDES.every((side) => shoulder[side].y - neck[side].y < 0.04 * span(shoulder)) &&
    span(neck) > 0.75 * span(shoulder);
  return level ? { ...bodice, neck: null, shoulder: cornersOf(sketch, 1.5) } : bodice;
}

/** Cap sleeves become part of the front. */
function withoutCaps(bodice: Bodice): Bodice {
  const tips = bothSides((side) => bodice.sleeves[side]?.cuff.outer ?? bodice.shoulder[side]);
  const reach = SIDES.reduce((sum, side) => sum + distance(bodice.shoulder[side], tips[side]) / 2, 0);
  return reach < CAP_SLEEVE * span(bodice.shoulder)
    ? { ...bodice, shoulder: tips, sleeves: { left: null, right: null } }
    : bodice;
}

/** A sleeve that lies against the side seems to join it far down, so its armpit is moved back up the join. */
function withTrueArmpits(bodice: Bodice): Bodice {
  const armpit = bothSides((side) => {
    const [top, seen] = [bodice.shoulder[side], bodice.armpit[side]];
    const share = (DEEPEST_ARMHOLE * span(bodice.shoulder)) / distance(top, seen);
    return bodice.sleeves[side] && share < 1 ? between(top, seen, share) : seen;
  });
  return { ...bodice, armpit };
}

/** A bodice's landmarks as a tailor would have them. */
export const regularised = (bodice: Bodice, sketch: Sketch): Bodice =>
  [offCollar, withRoomForArms, offShoulder, withoutCaps, withTrueArmpits].reduce(
    (mended, mend) => mend(mended, sketch),
    bodice,
  );
