import type { Point } from '../../geometry/point';
import type { Pin } from '../../geometry/spline';
import type { Field, Mask, Picture, Size } from '../../picture/raster';
import { resize, scaleSize } from '../../picture/resize';
import { sample } from '../../picture/sample';
import { meshOf, rasterise, type Span } from '../mesh';
import { blankPatch, boxAround, type Patch } from '../patch';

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

const MOST_ENLARGED = 1.5;
const COVERAGE_CELL = 3;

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
export function shownAt(stencil: Mask | undefined, { width, height }: Size, u: number, v: number): number {
  const inside = u > 1 && v > 1 && u < width - 1 && v < height - 1 ? 1 : Math.min(u, v, width - u, height - v);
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

const everyOther = <Item>(items: Item[]): Item[] => items.filter((_, at) => at % 2 === 0 || at === items.length - 1);
const placesOf = (pins: Pin[]): Point[] => pins.map(({ to }) => to);
const evenly = (): number => 1;

/** Where a piece lies, coarsely, times the weights of its stitches. */
export function coverageOf<Vertex extends Pin>(
  { fabric: { texture, scale }, rows, stencil }: Pick<Piece, 'fabric' | 'stencil'> & { rows: Vertex[][] },
  within: Size,
  weightOf: (vertex: Vertex) => number = evenly,
): Patch {
  const coarse = everyOther(rows).map(everyOther);
  const patch = blankPatch(boxAround(coarse.flatMap(placesOf), 2 * COVERAGE_CELL, within), COVERAGE_CELL);
  const mesh = meshOf(coarse, { origin: patch.box, zoom: 1 / COVERAGE_CELL, scale }, weightOf);
  rasterise(mesh, patch.field, coverSpan.bind(null, patch.field, texture, stencil));
  return patch;
}
