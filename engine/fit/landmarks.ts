import { type Bodice, Part } from '../garment/garment';
import { areaOf, NO_CLOTH, pointsOf, type Sketch, topAt } from '../garment/sketch';
import { steps } from '../geometry/curve';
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
  type Side,
} from '../geometry/point';
import { clamp, mix } from '../geometry/scalar';

/** An armhole is at most this deep, as a share of the width across the shoulders. */
const DEEPEST_ARMHOLE = 0.52;
/** A sleeve shorter than this share of that width only caps the shoulder. */
const CAP_SLEEVE = 0.17;
/** How far a shoulder seam may lie inside its armpit, and one side of the neck above the other, in chest widths. */
const [MOST_INSET, MOST_TILT] = [0.16, 0.1];

/** A collar or a hood can draw the shoulder and neck points up onto itself. This puts them back. */
function offCollar(bodice: Bodice, sketch: Sketch): Bodice {
  const { neck, armpit, sleeves } = bodice;
  if (!neck || !sleeves.left || !sleeves.right) return bodice;
  const chest = span(armpit);
  const shoulder = bothSides((side) => {
    const inset = OUTWARD[side] * (armpit[side].x - bodice.shoulder[side].x);
    const rise = bodice.shoulder[OTHER[side]].y - bodice.shoulder[side].y;
    const strayed = inset > MOST_INSET * chest || (inset > 0 && inset + rise > 2 * MOST_TILT * chest && rise > 0);
    if (!strayed) return bodice.shoulder[side];
    // It slides out along the outline, but not down a sleeve that hangs steeply.
    const from = bodice.shoulder[side];
    const lowest = from.y + Math.max(rise, 0.8 * (inset - MOST_TILT * chest));
    const way = steps(16, (share) => topAt(sketch, mix(from.x, armpit[side].x + 0.05 * OUTWARD[side] * chest, share)));
    return way.findLast(({ y }) => y <= lowest) ?? from;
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

/** An open collar or a hood can draw the neck points down into its opening. Shoulders rise towards the neck. */
function outOfOpening(bodice: Bodice): Bodice {
  const { neck, shoulder, sleeves } = bodice;
  if (!neck || !sleeves.left || !sleeves.right) return bodice;
  const lifted = bothSides((side) => {
    if (neck[side].y < shoulder[side].y + 0.02 * span(shoulder)) return neck[side];
    const x = mix(middle(shoulder).x, shoulder[side].x, clamp(span(neck) / span(shoulder), 0.4, 0.8));
    return { x, y: shoulder[side].y - 0.25 * Math.abs(shoulder[side].x - x) };
  });
  return { ...bodice, neck: lifted };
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
  const { neck, shoulder, armpit, sleeves } = bodice;
  if (!sleeves.left || !sleeves.right) return bodice;
  const level =
    !neck ||
    (SIDES.every((side) => shoulder[side].y - neck[side].y < 0.04 * span(shoulder)) &&
      span(neck) > 0.75 * span(shoulder));
  // A hood or a wide collar is level on top too, but shows far more of its inside.
  const bare = areaOf(sketch, Part.inside) * sketch.step ** 2 < 0.1 * span(armpit) ** 2;
  return level && bare ? { ...bodice, neck: null, shoulder: cornersOf(sketch, 1.5) } : bodice;
}

/** Bows and frills on a thin strap end above the armpit, where no sleeve does. They stay with the front. */
function withoutFrills(bodice: Bodice): Bodice {
  const { neck, shoulder, armpit, sleeves } = bodice;
  const isFrill = (side: Side): boolean => {
    const cuff = sleeves[side]?.cuff;
    if (!cuff) return true;
    const onStrap = neck !== null && distance(neck[side], shoulder[side]) < 0.16 * span(armpit);
    return onStrap && between(cuff.outer, cuff.inner).y < mix(shoulder[side].y, armpit[side].y, 0.9);
  };
  return SIDES.every(isFrill) ? { ...bodice, sleeves: { left: null, right: null } } : bodice;
}

/** Cap sleeves become part of the front. */
function withoutCaps(bodice: Bodice): Bodice {
  const tips = bothSides((side) => bodice.sleeves[side]?.cuff.outer ?? bodice.shoulder[side]);
  const reach = SIDES.reduce((sum, side) => sum + distance(bodice.shoulder[side], tips[side]) / 2, 0);
  if (reach >= CAP_SLEEVE * span(bodice.shoulder)) return bodice;
  // A tip that hangs as low as the armpit cannot rest on the shoulder.
  const high = SIDES.every((side) => tips[side].y < mix(bodice.shoulder[side].y, bodice.armpit[side].y, 0.7));
  return { ...bodice, shoulder: high ? tips : bodice.shoulder, sleeves: { left: null, right: null } };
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
  [offCollar, withoutFrills, offShoulder, outOfOpening, withRoomForArms, withoutCaps, withTrueArmpits].reduce(
    (mended, mend) => mend(mended, sketch),
    bodice,
  );
