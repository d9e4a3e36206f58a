import { clamp } from '../../geometry/scalar';
import type { Pin } from '../../geometry/spline';
import type { Field, Mask, Picture } from '../../picture/raster';
import { resize, scaleSize } from '../../picture/resize';
import { sample } from '../../picture/sample';
import { Surface, writable, type Canvas } from '../canvas';
import type { Light } from '../light';
import { meshOf, rasterise, type Span } from '../mesh';
import { grainAt } from '../noise';
import { blankPatch, boxAround, valueAt, type Patch } from '../patch';

/** A cutout brought to the size at which it is drawn. */
export interface Fabric {
  /** Premultiplied. */
  texture: Picture;
  /** Texture pixels to a pixel of the cutout. */
  scale: number;
}

/** A piece of fabric on the body. */
export interface Piece {
  fabric: Fabric;
  rows: (Pin & { shade: number })[][];
  /** Which of the fabric shows, over all of it at any resolution. Its middle value is the border. */
  stencil?: Mask;
  /** Shade to add where it lands. Real creases are finer than the mesh. */
  folds?: Patch;
}

/** Folds in black cloth show by their sheen, so shading acts as if cloth were this much lighter. */
const SHEEN = 34;
/** Pale cloth bounces light into its own folds, which takes this share off their depth. */
const BOUNCE = 0.36;

const MOST_ENLARGED = 1.5;
const PER_LEVEL = 1 / 255;

function premultiply({ data }: Picture): void {
  for (let at = 0; at < data.length; at += 4) {
    const alpha = data[at + 3];
    if (alpha === 255) continue;
    data[at] = (data[at] * alpha) >> 8;
    data[at + 1] = (data[at + 1] * alpha) >> 8;
    data[at + 2] = (data[at + 2] * alpha) >> 8;
  }
}

export async function fabricOf(cutout: Picture, wantedScale: number): Promise<Fabric> {
  const texture = await resize(cutout, scaleSize(cutout, Math.min(wantedScale, MOST_ENLARGED)));
  premultiply(texture);
  return { texture, scale: texture.width / cutout.width };
}

/** How much of the texture a stencil lets through at a place in it. None at 0 or below. */
function shownAt(stencil: Mask | undefined, { width, height }: Picture, u: number, v: number): number {
  const inside = Math.min(u, v, width - u, height - v, 1);
  if (!stencil || !(inside > 0)) return inside;
  const x = (u * stencil.width) / width;
  const y = (v * stencil.height) / height;
  const nearest = stencil.data[(y | 0) * stencil.width + (x | 0)];
  if (nearest === 0 || nearest === 255) return nearest && inside;
  const steepness = Math.max(3, (2.2 * width) / stencil.width) / 255;
  return Math.min(inside, (sample(stencil, x - 0.5, y - 0.5) - 127.5) * steepness + 0.5);
}

function coverSpan({ width, data }: Field, texture: Picture, stencil: Mask | undefined, span: Span): void {
  let { u, v, shade: weight } = span;
  for (let at = span.y * width + span.from; at < span.y * width + span.to; at++) {
    const share = shownAt(stencil, texture, u, v) / 255;
    if (share > 0)
      data[at] = Math.max(data[at], texture.data[4 * ((v | 0) * texture.width + (u | 0)) + 3] * weight * share);
    u += span.uStep;
    v += span.vStep;
    weight += span.shadeStep;
  }
}

/** Where a piece lies, coarsely, times its stitches' shades. */
export function coverageOf(piece: Piece, margin: number, within: Mask): Patch {
  const { texture, scale } = piece.fabric;
  const everyOther = <Item>(items: Item[]): Item[] => items.filter((_, at) => at % 2 === 0 || at === items.length - 1);
  const rows = everyOther(piece.rows).map(everyOther);
  const patch = blankPatch(
    boxAround(
      rows.flat().map(({ to }) => to),
      margin,
      within,
    ),
    3,
  );
  const { box, cell, field } = patch;
  const mesh = meshOf(rows, ({ from, to, shade }) => [
    (to.x - box.x) / cell,
    (to.y - box.y) / cell,
    from.x * scale,
    from.y * scale,
    shade,
  ]);
  rasterise(mesh, field, coverSpan.bind(null, field, texture, piece.stencil));
  return patch;
}

interface Brush extends Pick<Piece, 'stencil' | 'folds'>, Pick<Light, 'black' | 'grain'> {
  pixels: Uint8ClampedArray;
  texture: Picture;
  gains: Float32Array;
  behind: boolean;
}

function drawSpan({ zoom, surface }: Canvas, brush: Brush, span: Span): void {
  const { pixels, texture, stencil, folds, gains, black, grain, behind } = brush;
  const { width, height, data } = texture;
  const { y, from, to } = span;
  // A span is about as short as a fold is fine, so the folds are read at its ends and its middle.
  const count = to - from;
  const first = folds ? valueAt(folds, from / zoom, y / zoom) : 0;
  const centre = folds ? valueAt(folds, (from + to) / 2 / zoom, y / zoom) : 0;
  const last = folds ? valueAt(folds, to / zoom, y / zoom) : 0;
  for (let step = 0, index = y * surface.width + from; step < count; step++, index++) {
    const u = span.u + step * span.uStep;
    const v = span.v + step * span.vStep;
    const share = shownAt(stencil, texture, u, v);
    if (!(share > 0) || (behind && surface.data[index] !== Surface.far)) continue;
    const atX = clamp(u - 0.5, 0, width - 1.001);
    const atY = clamp(v - 0.5, 0, height - 1.001);
    const upper = 4 * ((atY | 0) * width + (atX | 0));
    const lower = upper + 4 * width;
    const along = atX - (atX | 0);
    const down = atY - (atY | 0);
    const ofLast = along * down;
    const ofRight = along - ofLast;
    const ofBelow = down - ofLast;
    const ofFirst = 1 - along - ofBelow;
    const opacity =
      data[upper + 3] * ofFirst + data[upper + 7] * ofRight + data[lower + 3] * ofBelow + data[lower + 7] * ofLast;
    if (opacity === 0) continue;

    const alpha = opacity * share * PER_LEVEL;
    const offCentre = (2 * step) / count - 1;
    const fold = offCentre < 0 ? centre - (first - centre) * offCentre : centre + (last - centre) * offCentre;
    const shade = span.shade + step * span.shadeStep + fold;
    const lift = alpha * (black + SHEEN * (shade - 1) + 0.7 * grain * grainAt(from + step, y));
    for (let c = 0; c < 3; c++) {
      const colour =
        data[upper + c] * ofFirst +
        data[upper + 4 + c] * ofRight +
        data[lower + c] * ofBelow +
        data[lower + 4 + c] * ofLast;
      const lit = colour * (gains[c] * shade - colour * PER_LEVEL * BOUNCE * (shade - 1));
      pixels[4 * index + c] = pixels[4 * index + c] * (1 - alpha) + lit * share + lift;
    }
    if (alpha > 0.5) surface.data[index] = Surface.newCloth;
  }
}

/** A piece that is `behind` shows only where the scene does. */
export function drawPiece(canvas: Canvas, { white, black, grain }: Light, piece: Piece, behind = false): void {
  const { zoom, picture } = canvas;
  const {
    fabric: { texture, scale },
    rows,
    stencil,
    folds,
  } = piece;
  const gains = Float32Array.from(white, (share) => share * (1 - black / 255));
  const mesh = meshOf(rows, ({ from, to, shade }) => [to.x * zoom, to.y * zoom, from.x * scale, from.y * scale, shade]);
  const brush = { pixels: writable(picture), texture, stencil, folds, gains, black, grain, behind };
  rasterise(mesh, picture, drawSpan.bind(null, canvas, brush));
}
