import { isSleeved, Part, type Bodice } from '../garment/garment';
import { hasThinStrap } from '../garment/straps';
import { lengthOf, pathThrough, type Curve } from '../geometry/curve';
import {
  across,
  add,
  between,
  bothSides,
  direction,
  distance,
  middle,
  OUTWARD,
  scale as scaled,
  SIDES,
  span,
  subtract,
} from '../geometry/point';
import type { Pair, Point, Side } from '../geometry/point';
import { clamp, mix, smoothstep } from '../geometry/scalar';
import { thinPlate, type Pin, type Warp } from '../geometry/spline';
import type { Drape, Wearing } from './drape';
import { stationAt } from './figure/limb';
import { ArmLevel, Level } from './figure/proportions';
import { rowAt } from './figure/trunk';
import type { Flanks } from './outline';
import type { Panel, Stitch } from './panel';

/** How far a point lies past the armhole's seam towards the sleeve, in lengths of that seam. */
export function seamGauge({ shoulder, armpit }: Bodice, side: Side): (x: number, y: number) => number {
  const top = shoulder[side];
  const normal = scaled(across(direction(top, armpit[side])), OUTWARD[side] / distance(top, armpit[side]));
  return (x, y) => (x - top.x) * normal.x + (y - top.y) * normal.y;
}

/** How far a sleeveless garment's collar may stand above its neck, in chest widths. Anything higher is a tie or a loop. */
const TALLEST_COLLAR = 0.13;

/** The front runs a little way under each sleeve, and takes in a sleeve that lies across it rather than show a hole. */
export function frontOf(bodice: Bodice, flanks: Flanks, rough: boolean): Panel['holds'] {
  const { neck, shoulder, armpit, sleeves } = bodice;
  const pastSeam = bothSides((side) => seamGauge(bodice, side));
  const centre = middle(armpit).x;
  const tops = bothSides((side) =>
    neck
      ? Math.min(neck[side].y, shoulder[side].y) - (hasThinStrap(bodice, side) ? 0 : TALLEST_COLLAR * span(armpit))
      : 0,
  );
  return (part, x, y) => {
    if (part === Part.inside || part === Part.hood) return false;
    const side = x < centre ? 'left' : 'right';
    if (!sleeves[side]) return y >= tops[side];
    if (y < armpit[side].y) return pastSeam[side](x, y) < 0.03;
    if (part === Part.front && !rough) return true;
    if (part !== Part.front && OUTWARD[side] * x > flanks.underSleeve[side](y)) return false;
    return OUTWARD[side] * (x - flanks.at[side](y)) < 0;
  };
}

/** The body's top outline, from the base of the neck to the sleeve seam, lifted by the cloth's thickness. */
function restingLine({ figure, ease }: Wearing, side: Side): Curve {
  const up = across(rowAt(figure.trunk, Level.shoulder).right);
  return figure.shoulders.lines[side].map((point) => add(point, up, 0.6 * ease * figure.stature));
}

/** Where the neckline, the shoulder seams and the cloth between them come to rest on the shoulders. */
export function shoulderPins(wearing: Wearing, bodice: Bodice, scale: number): Pin[] {
  const { neck, shoulder, sleeves } = bodice;
  if (!neck) return [];
  const lines = bothSides((side) => restingLine(hasThinStrap(bodice, side) ? { ...wearing, ease: 0 } : wearing, side));
  const neckSpan = distance(lines.left[0], lines.right[0]);
  const bodySpan = neckSpan + lengthOf(lines.left) + lengthOf(lines.right);
  const widthScale = isSleeved(bodice)
    ? mix(scale, bodySpan / span(shoulder), 0.5)
    : (scale * bodySpan) / (0.215 * wearing.figure.stature);
  /** How far out along the shoulder a pair of points falls, from 0 at the neck to 1 at the seam. */
  const shareOf = (pair: Pair<Point>): number => (span(pair) * widthScale - neckSpan) / (bodySpan - neckSpan);

  const inner = clamp(shareOf(neck) - 0.08, 0, 0.8);
  const strap = clamp(shareOf(shoulder) - shareOf(neck), 0.01, 1);
  return SIDES.flatMap((side) => {
    const outer = sleeves[side] ? 1 : Math.min(inner + strap + 0.04 * inner, 0.97);
    const rest = (share: number): Point => pathThrough(lines[side])(mix(inner, outer, share) * lengthOf(lines[side]));
    const shares = strap > 0.3 ? [0, 0.5, 1] : [0.5];
    return shares.map((share) => ({ from: between(neck[side], shoulder[side], share), to: rest(share) }));
  });
}

/** With no straps, sleeves still have to reach the arms. */
export function offShoulderPins({ figure }: Wearing, bodice: Bodice): Pin[] {
  return SIDES.flatMap((side) => {
    const { cap } = figure.arms[side];
    return bodice.sleeves[side]
      ? [{ from: bodice.shoulder[side], to: between(cap[cap.length - 1], figure.arms[side].limb[0], 0.2) }]
      : [];
  });
}

/** A bare arm comes out of its armhole, so on a turned body that must not lie across the arm. */
export function armholePins({ figure }: Wearing, { armpit, sleeves }: Bodice, drape: Drape): Pin[] {
  return SIDES.map((side) => {
    const [from, { limb, far }] = [armpit[side], figure.arms[side]];
    const [{ to }, root] = [drape(from), stationAt(limb, ArmLevel.armpit)];
    const overArm = OUTWARD[side] * (to.x - root.x) + 0.6 * root.radius;
    const hangs = !sleeves[side] && !far && Math.abs(root.outward.x) > 0.7;
    return { from, to: { x: to.x - (hangs ? OUTWARD[side] * clamp(overArm, 0, root.radius) : 0), y: to.y } };
  });
}

/** The shift is whole down to one height in the cutout, and gone at another. */
function shifted(drape: Drape, shift: Warp, wholeTo: number, goneAt: number, point: Point): Stitch {
  const stitch = drape(point);
  if (point.y <= goneAt) stitch.to = add(stitch.to, shift(point), smoothstep(goneAt, wholeTo, point.y));
  return stitch;
}

/** Bends the top of a draped bodice to its pins, and leaves it be from the chest down. */
export function pinUp(drape: Drape, bodice: Bodice, pins: Pin[]): Drape {
  const chest = span(bodice.armpit);
  const [armpitY, restY] = [middle(bodice.armpit).y, middle(bodice.armpit).y + 0.3 * chest];
  const still = { x: 0, y: 0 };
  const anchors = [0, 0.25, 0.5, 0.75, 1].map((share) => ({
    x: mix(bodice.armpit.left.x, bodice.armpit.right.x, share),
    y: restY,
  }));
  const shift = thinPlate(
    [
      ...pins.map(({ from, to }) => ({ from, to: subtract(to, drape(from).to) })),
      ...anchors.map((from) => ({ from, to: still })),
    ],
    chest,
  );
  return shifted.bind(null, drape, shift, armpitY, restY);
}
