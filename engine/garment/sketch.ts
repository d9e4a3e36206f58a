import { between, middle, type Point, span } from '../geometry/point';
import { clamp } from '../geometry/scalar';
import { blur } from '../picture/blur';
import { type Component, components } from '../picture/components';
import { select, toField, where } from '../picture/convert';
import { nearest } from '../picture/distance';
import { type Box, type Field, type Mask, newMask, type Picture, type Size, copyOf } from '../picture/raster';
import { resizeField, scaleSize, wholeOf } from '../picture/resize';
import { sample } from '../picture/sample';
import { Part } from './garment';
import { type Look, type Marks, spread } from './look';

/** A small map of a garment's parts, on which they are tidied and measured. */
export interface Sketch extends Mask {
  /** Pixels of the picture to one of its own. */
  step: number;
}

export const NO_CLOTH = 255;
export const SLEEVE_OF = { left: Part.leftSleeve, right: Part.rightSleeve } as const;

/** Parts are tidied at the first size, which is near the head's own, and measured at the second. */
const [ROUGH_SIDE, SKETCH_SIDE] = [210, 336];
/** As a share of the width across the shoulders. */
const WIDEST_ZIP = 0.1;
const UNDECIDED = 254;
/** Shares of the garment's area. */
const [LEAST_SLEEVES, SURE_SLEEVES, LEAST_HOOD, LEAST_PIECE] = [0.012, 0.07, 0.015, 0.03];

export function areaOf({ data }: Mask, part: number): number {
  let area = 0;
  for (let i = 0; i < data.length; i++) if (data[i] === part) area++;
  return area;
}

/** Gives each pixel with this value the nearest part. */
function giveToNeighbours(parts: Mask, value: number): void {
  const { index } = nearest(where(parts, (part) => part < UNDECIDED));
  for (let i = 0; i < index.length; i++)
    if (parts.data[i] === value) parts.data[i] = parts.data[index[i]] ?? Part.front;
}

function likeliestParts(look: Look, matte: Field, withBodice: boolean): Sketch {
  const step = Math.max(matte.width, matte.height) / ROUGH_SIDE;
  const size = scaleSize(matte, 1 / step);
  const { ground, front, sleeve, inside, hood } = look.layers;
  const [grounds, ...chances] = [ground, front, inside, ...(withBodice ? [sleeve, hood] : [])].map(
    (layer) => spread(layer, look.square, wholeOf(matte), size).data,
  );
  const cloth = resizeField(matte, size).data;
  const axis = (middle(look.marks.shoulder).x + middle(look.marks.armpit).x) / 2 / step;
  const parts = newMask(size);
  for (let i = 0; i < cloth.length; i++) {
    let best = 0;
    for (let layer = 1; layer < chances.length; layer++) if (chances[layer][i] > chances[best][i]) best = layer;
    const part = [Part.front, Part.inside, SLEEVE_OF[i % size.width < axis ? 'left' : 'right'], Part.hood][best];
    parts.data[i] = cloth[i] < 0.4 ? NO_CLOTH : grounds[i] > 0.8 ? UNDECIDED : part;
  }
  giveToNeighbours(parts, UNDECIDED);
  return { ...parts, step };
}

/** The inside shows only at an opening: not in the middle of a print, and not at a hem, which is worse lost than kept. */
function opensOut({ width, height, data }: Sketch, { pixels, box }: Component, mayBeOpen: boolean): boolean {
  if (mayBeOpen && box.height > Math.max(box.width, 0.3 * height)) return true;
  const isOpen = (pixel: number): boolean => (data[pixel] ?? NO_CLOTH) === NO_CLOTH || data[pixel] === Part.hood;
  const touches = pixels.some((pixel) => [-2, 2, -2 * width].some((step) => isOpen(pixel + step)));
  return touches && box.y < 0.5 * height;
}

/** Between straps the back shows evenly, and through an armhole amply. Anything else is a drape or a trimming. */
function showsBack({ width, data, step }: Sketch, { pixels, box }: Component, { armpit }: Marks): boolean {
  const [axis, chest] = [middle(armpit).x / step - 0.5, span(armpit) / step];
  if (Math.abs(box.x + box.width / 2 - axis) > 0.33 * chest) return pixels.length > 0.05 * chest * box.height;
  const mirrored = pixels.filter((pixel) => data[pixel + Math.round(2 * (axis - (pixel % width)))] !== Part.front);
  return mirrored.length > 0.68 * pixels.length;
}

/** Below the neck, a narrow strip of another colour is a zip or a placket, not the lining. */
function closeZip({ width, data, step }: Sketch, { shoulder, armpit }: Marks): void {
  const widest = (WIDEST_ZIP * span(shoulder)) / step;
  for (let i = Math.max(0, Math.round(middle(armpit).y / step)) * width, start = i; i < data.length; i++) {
    if (data[i] === Part.inside) continue;
    if (i - start < widest) data.fill(Part.front, start, i);
    start = i + 1;
  }
}

/** Drops parts that the garment does not really have, and stray patches of those that it has. */
function tidy(sketch: Sketch, { marks, odds }: Look): Sketch {
  const { data } = sketch;
  const area = data.length - areaOf(sketch, NO_CLOTH);
  const sleeveShare = (areaOf(sketch, Part.leftSleeve) + areaOf(sketch, Part.rightSleeve)) / area;
  const cuffed = Math.max(marks.cuffOuter.left.belief, marks.cuffOuter.right.belief) > 0.15;
  const sleeved = sleeveShare > (cuffed ? LEAST_SLEEVES : SURE_SLEEVES);
  const hooded = areaOf(sketch, Part.hood) > LEAST_HOOD * area;
  const seen = new Set<number>();
  if (sleeved) closeZip(sketch, marks);
  /** Sleeves close the armholes, which leaves only the neck to see in by. */
  const offCentre = ({ x, width }: Box): boolean =>
    Math.abs((x + width / 2) * sketch.step - middle(marks.shoulder).x) > 0.3 * span(marks.shoulder);
  for (const piece of components(sketch)) {
    const { value, pixels, box } = piece;
    if (value === NO_CLOTH) continue;
    const isSleeve = value === Part.leftSleeve || value === Part.rightSleeve;
    // Above the shoulders, a small piece of front is a collar or a strap.
    const onTop = value === Part.front && box.y * sketch.step < middle(marks.shoulder).y;
    const least = value === Part.inside || onTop ? 0.001 : LEAST_PIECE;
    const sealed =
      value === Part.inside &&
      (!opensOut(sketch, piece, odds.outerwear > 0.5) ||
        (sleeved && offCentre(box)) ||
        (sleeveShare < 2 * SURE_SLEEVES && !showsBack(sketch, piece, marks)));
    const unreal = sealed || (isSleeve && !sleeved) || (value === Part.hood && !hooded);
    const stray = seen.has(value) && pixels.length < least * area;
    seen.add(value);
    if (unreal || stray) for (const pixel of pixels) data[pixel] = unreal ? Part.front : UNDECIDED;
  }
  giveToNeighbours(sketch, UNDECIDED);
  return sketch;
}

export const sketchOf = (look: Look, matte: Field, withBodice: boolean): Sketch =>
  tidy(likeliestParts(look, matte, withBodice), look);

/** The middles of a part's pixels, in the picture's pixels. With `rim`, only those on its outline. */
export function pointsOf(sketch: Sketch, holds: (part: number) => boolean, rim = false): Point[] {
  const { width, height, step } = sketch;
  const held = where(sketch, holds).data;
  const points: Point[] = [];
  for (let y = 0, i = 0; y < height; y++) {
    for (let x = 0; x < width; x++, i++) {
      if (!held[i]) continue;
      const inner =
        x > 0 &&
        y > 0 &&
        x < width - 1 &&
        y < height - 1 &&
        held[i - 1] & held[i + 1] & held[i - width] & held[i + width];
      if (!(rim && inner)) points.push({ x: (x + 0.5) * step, y: (y + 0.5) * step });
    }
  }
  return points;
}

/** The highest cloth at an x, in the picture's pixels. */
export function topAt({ width, height, data, step }: Sketch, x: number): Point {
  const column = clamp(Math.floor(x / step), 0, width - 1);
  let row = 0;
  while (row < height - 1 && data[row * width + column] === NO_CLOTH) row++;
  return { x, y: row * step };
}

export const centreOf = (points: Point[]): Point =>
  points.reduce((mean, point, index) => between(mean, point, 1 / (index + 1)));

/** The parts, running on beyond the outline. */
function withoutGaps(sketch: Mask): Mask {
  const filled = copyOf(sketch);
  giveToNeighbours(filled, NO_CLOTH);
  return filled;
}

export function shrinkParts(parts: Mask, cutout: Picture, side = SKETCH_SIDE): Sketch {
  const step = Math.max(cutout.width, cutout.height) / side;
  const small = newMask({ width: Math.ceil(cutout.width / step - 0.5), height: Math.ceil(cutout.height / step - 0.5) });
  for (let y = 0; y < small.height; y++) {
    for (let x = 0; x < small.width; x++) {
      const pixel = Math.floor((y + 0.5) * step) * cutout.width + Math.floor((x + 0.5) * step);
      small.data[y * small.width + x] = cutout.data[4 * pixel + 3] > 127 ? parts.data[pixel] : NO_CLOTH;
    }
  }
  return { ...small, step };
}

function largestAt(shares: Field[], x: number, y: number): number {
  let largest = 0;
  for (let n = 0, most = 0; n < shares.length; n++) {
    const share = sample(shares[n], x, y);
    if (share > most) largest = n;
    most = Math.max(most, share);
  }
  return largest;
}

/** The parts at full size, with smooth borders, running on beyond the outline. */
export function enlargeParts(sketch: Mask, size: Size): Mask {
  const small = withoutGaps(sketch);
  const present = Object.values(Part).filter((part) => small.data.includes(part));
  const shares = present.map((part) => blur(toField(select(small, [part])), 1));
  const settled = small.data.map((part, cell) => Number(shares[present.indexOf(part as Part)].data[cell] > 0.8));
  const parts = newMask(size);
  const [stepX, stepY] = [small.width / size.width, small.height / size.height];
  for (let y = 0; y < parts.height; y++) {
    const row = Math.floor((y + 0.5) * stepY) * small.width;
    for (let x = 0, i = y * parts.width; x < parts.width; x++, i++) {
      const cell = row + (((x + 0.5) * stepX) | 0);
      parts.data[i] = settled[cell]
        ? small.data[cell]
        : present[largestAt(shares, (x + 0.5) * stepX - 0.5, (y + 0.5) * stepY - 0.5)];
    }
  }
  return parts;
}
