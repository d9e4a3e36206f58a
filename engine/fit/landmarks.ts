import { type Bodice, isSleeved, Part } from '../garment/garment';
import { NO_CLOTH, pointsOf, type Sketch } from '../garment/sketch';
import {
  between,
  bothSides,
  distance,
  middle,
  OUTWARD,
  SIDES,
  span,
  type Pair,
  type Point,
  type Side,
} from '../geometry/point';
import { clamp, mix, maxBy } from '../geometry/scalar';
import { boundsOf, select } from '../picture/convert';

/** An armhole is at most this deep, as a share of the width across the shoulders. */
const DEEPEST_ARMHOLE = 0.52;
/** A sleeve shorter than this share of that width only caps the shoulder. */
const CAP_SLEEVE = 0.17;
/** As a share of the chest's width. */
const NECKBAND = 0.03;

/** The outline's corners, the points that lie farthest out and, by the weight `upward`, highest. */
function cornersOf(sketch: Sketch, upward: number): Pair<Point> {
  const rim = pointsOf(sketch, (part) => part !== NO_CLOTH, true);
  return bothSides((side) => maxBy(rim, ({ x, y }) => OUTWARD[side] * x - upward * y));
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
  if (!level) return bodice;
  // A hood or a square neck is level at its corners too, but the front dips far between them.
  const [throat] = pointsOf(sketch, (part) => part === Part.front, true).filter(
    ({ x }) => Math.abs(x - middle(shoulder).x) < sketch.step,
  );
  const bare = !neck || (throat?.y ?? Infinity) - middle(neck).y < 0.22 * span(armpit);
  return bare ? { ...bodice, neck: null, shoulder: cornersOf(sketch, 1.5) } : bodice;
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

/** A neck point may lie at a collar's far corner. It moves in to the opening, which must go round the neck. */
function withRoomForNeck(bodice: Bodice, sketch: Sketch): Bodice {
  const { neck, armpit } = bodice;
  const inside = boundsOf(select(sketch, [Part.inside]));
  if (!neck || !inside || !isSleeved(bodice) || inside.width * sketch.step < 0.45 * span(neck)) return bodice;
  const edges = { left: inside.x * sketch.step, right: (inside.x + inside.width) * sketch.step };
  const moved = bothSides((side) => {
    const beyond = (OUTWARD[side] * (neck[side].x - edges[side])) / span(armpit) - NECKBAND;
    return { x: neck[side].x - OUTWARD[side] * clamp(beyond, 0, 0.08) * span(armpit), y: neck[side].y };
  });
  return { ...bodice, neck: moved };
}

/** A bodice's landmarks as a tailor would have them. */
export const regularised = (bodice: Bodice, sketch: Sketch): Bodice =>
  [withoutFrills, offShoulder, withRoomForArms, withoutCaps, withTrueArmpits, withRoomForNeck].reduce(
    (mended, mend) => mend(mended, sketch),
    bodice,
  );
