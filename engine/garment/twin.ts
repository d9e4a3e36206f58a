import { lengthOf, profile } from '../geometry/curve';
import { middle, OTHER, OUTWARD, type Pair, type Point, type Side, SIDES, span } from '../geometry/point';
import { clamp, median, mix } from '../geometry/scalar';
import { blur } from '../picture/blur';
import { blend, pixelsOf } from '../picture/pixel';
import { newField, rasterOf } from '../picture/raster';
import { flanksOf } from './flanks';
import { type Bodice, type Clothing, Part } from './garment';
import { mayBeBranded } from './lettering';
import { areaOf, shrinkParts, type Sketch, SLEEVE_OF } from './sketch';

/** As shares of the chest's width: the band each side of the middle that keeps its zip or buttons, and the fade beyond it. */
const [PLACKET, FADE] = [0.13, 0.04];
/** In levels: how far the two halves' blurred colours may differ, over all but a tenth of them. */
const ALIKE = 26;

type Axis = (y: number) => number;

/** Whether a long sleeve lies over one half of the front: folded onto it, or on a forearm that is raised across it. */
function isCovered({ sleeves, shoulder, armpit }: Bodice, { wearer }: Clothing, sketch: Sketch, side: Side): boolean {
  const twin = sleeves[OTHER[side]];
  if (!twin || lengthOf(twin.spine) < 0.8 * span(armpit)) return false;
  if (!wearer) return areaOf(sketch, SLEEVE_OF[side]) < 0.25 * areaOf(sketch, SLEEVE_OF[OTHER[side]]);
  const raised = (arm: Side): boolean => {
    const { x, y, visibility } = wearer.wrist[arm];
    return visibility > 0.5 && y < wearer.elbow[arm].y && x > shoulder.left.x && x < shoulder.right.x;
  };
  return raised(side) && !raised(OTHER[side]);
}

/** Plain cloth and all-over patterns can be mirrored unnoticed. A logo, lettering or a picture cannot. */
function isEven(
  { cutout }: Clothing,
  sketch: Sketch,
  axisAt: Axis,
  isCopied: (x: number, y: number) => boolean,
): boolean {
  const { width, step } = sketch;
  const placeOf = (cell: number): [number, number] => [
    ((cell % width) + 0.5) * step,
    (Math.floor(cell / width) + 0.5) * step,
  ];
  const copied = sketch.data.map((part, cell) => (part === Part.front && isCopied(...placeOf(cell)) ? 255 : 0));
  if (mayBeBranded(cutout, sketch, rasterOf(sketch, copied))) return false;
  const cells = [...copied.keys()].filter((cell) => copied[cell]);
  return [0, 1, 2].every((c) => {
    const levelAt = (x: number, y: number): number =>
      cutout.data[4 * (Math.floor(y) * cutout.width + Math.floor(clamp(x, 0, cutout.width - 1))) + c];
    const gaps = newField(sketch);
    for (const cell of cells) {
      const [x, y] = placeOf(cell);
      gaps.data[cell] = levelAt(x, y) - levelAt(2 * axisAt(y) - x, y);
    }
    const { data } = blur(gaps, 0.08 * Math.sqrt(cells.length));
    return cells.filter((cell) => Math.abs(data[cell]) > ALIKE).length < 0.1 * cells.length;
  });
}

/** Where a sleeve hides one half of the front, gives it the mirror image of the other. It changes the cutout and parts. */
export function withFrontUncovered(clothing: Clothing): Clothing {
  const { bodice, cutout, parts } = clothing;
  if (!bodice?.neck) return clothing;
  const sketch = shrinkParts(parts, cutout);
  const side = SIDES.find((side) => isCovered(bodice, clothing, sketch, side));
  const flanks = side && flanksOf(sketch, (part) => part === Part.front, middle(bodice.armpit).y);
  if (!side || !flanks) return clothing;
  const { neck, shoulder, armpit } = bodice;
  const axisAt = profile([
    [middle(shoulder).y, median([neck, shoulder, armpit].map((pair) => middle(pair).x))],
    [flanks.bottom, mix(flanks.at.left(flanks.bottom), flanks.at.right(flanks.bottom), 0.5)],
  ]);
  const shareAt = (x: number, y: number): number =>
    clamp(((OUTWARD[side] * (x - axisAt(y))) / span(armpit) - PLACKET) / FADE, 0, 1);
  const underCollar = middle(shoulder).y + 0.1 * span(armpit);
  if (!isEven(clothing, sketch, axisAt, (x, y) => y > underCollar && shareAt(2 * axisAt(y) - x, y) === 1))
    return clothing;

  const pixels = pixelsOf(cutout);
  for (let y = 0, at = 0; y < cutout.height; y++) {
    for (let x = 0; x < cutout.width; x++, at++) {
      const share = shareAt(x, y);
      if (!share) continue;
      const from = y * cutout.width + clamp(Math.round(2 * axisAt(y) - x), 0, cutout.width - 1);
      const isSleeve = parts.data[from] === SLEEVE_OF[OTHER[side]];
      pixels[at] = blend(pixels[at], pixels[from], Math.round(256 * share));
      if (isSleeve) cutout.data[4 * at + 3] = 0;
      if (share > 0.5) parts.data[at] = isSleeve ? Part.front : parts.data[from];
    }
  }
  const mirrored = (pair: Pair<Point>): Pair<Point> => {
    const { x, y } = pair[OTHER[side]];
    return { ...pair, [side]: { x: 2 * axisAt(y) - x, y } };
  };
  const sleeves = { ...bodice.sleeves, [side]: null };
  return {
    ...clothing,
    bodice: { neck: mirrored(neck), shoulder: mirrored(shoulder), armpit: mirrored(armpit), sleeves },
  };
}
