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
import { clamp, mix } from '../geometry/scalar';
import { components } from '../picture/components';
import { boundsOf, invert } from '../picture/convert';
import { dilate, distanceTo } from '../picture/distance';
import { quilt } from '../picture/quilt';
import { type Mask, newMask } from '../picture/raster';
import { clipBox, crop, growBox } from '../picture/resize';
import { sample } from '../picture/sample';
import { type Flanks, flanksOf } from './flanks';
import { type Bodice, type Clothing, Part } from './garment';
import { NO_CLOTH, shrinkParts, type Sketch } from './sketch';

/** How far a point lies inside the outline that a garment should have. NaN where that is not known. */
type Cut = (x: number, y: number) => number;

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
  return (x) => (miss < 0.55 * tolerance * edge.length ? low - rise * asideOf(x) : NaN);
}

/** The pieces of a map of depths that are somewhere deeper than `least`, and nowhere infinitely so. */
function flawsIn(sketch: Sketch, depthAt: (part: number, x: number, y: number) => number, least: number): Mask {
  const { width, step } = sketch;
  const depths = Float32Array.from(sketch.data, (part, cell) =>
    depthAt(part, ((cell % width) + 0.5) * step, (Math.floor(cell / width) + 0.5) * step),
  );
  const flaws = { ...sketch, data: Uint8Array.from(depths, (depth) => (depth > 0 ? 255 : 0)) };
  for (const { value, pixels } of components(flaws)) {
    const deepest = value ? pixels.reduce((most, cell) => Math.max(most, depths[cell]), 0) : least;
    if (deepest < least || deepest === Infinity) for (const cell of pixels) flaws.data[cell] = 0;
  }
  return dilate(flaws, 2.5);
}

function eachPixelOf(flaws: Mask, step: number, { cutout }: Clothing, visit: (x: number, y: number) => void): void {
  const cells = boundsOf(flaws);
  if (!cells) return;
  const box = clipBox(
    { x: cells.x * step, y: cells.y * step, width: cells.width * step, height: cells.height * step },
    cutout,
  );
  for (let y = box.y; y < box.y + box.height; y++)
    for (let x = box.x; x < box.x + box.width; x++)
      if (sample(flaws, x / step - 0.5, y / step - 0.5) > 127) visit(x, y);
}

/** Fills the flaws with patches of the front's own cloth, out to the cut. */
function darn(clothing: Clothing, flaws: Mask, step: number, cut: Cut): void {
  const { cutout, parts } = clothing;
  const gaps = newMask(cutout);
  eachPixelOf(flaws, step, clothing, (x, y) => {
    const pixel = y * cutout.width + x;
    const isSleeve = parts.data[pixel] !== Part.front && cutout.data[4 * pixel + 3] > 250;
    if (isSleeve || !(cut(x, y) > 0)) return;
    gaps.data[pixel] = 255;
    parts.data[pixel] = Part.front;
    cutout.data[4 * pixel + 3] = Math.max(cutout.data[4 * pixel + 3], 255 * Math.min(cut(x, y), 1));
  });
  const bounds = boundsOf(gaps);
  if (!bounds) return;
  const box = clipBox(growBox(bounds, 30 * step), cutout);
  const [cloth, holes, labels] = [crop(cutout, box), crop(gaps, box), crop(parts, box).data];
  const unfit = holes.data.map((hole, at) =>
    hole || labels[at] !== Part.front || cloth.data[4 * at + 3] < 250 ? 255 : 0,
  );
  const { data } = quilt(cloth, invert(holes), distanceTo({ ...holes, data: unfit }).data, Infinity);
  for (let y = 0; y < box.height; y++)
    cutout.data.set(
      data.subarray(4 * y * box.width, 4 * (y + 1) * box.width),
      4 * ((box.y + y) * cutout.width + box.x),
    );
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

  const tabs = flawsIn(sketch, (part, x, y) => (part === Part.front ? -cut(x, y) : 0), FLAW * wide);
  eachPixelOf(tabs, sketch.step, clothing, (x, y) => {
    const pixel = y * cutout.width + x;
    if (parts.data[pixel] === Part.front && cut(x, y) < 1) cutout.data[4 * pixel + 3] *= clamp(cut(x, y), 0, 1);
  });
  darn(clothing, flawsIn(sketch, lackAt, FLAW * wide), sketch.step, cut);
}
