import { clamp, mix } from '../../geometry/scalar';
import { blend, pixelOf, pixelsOf } from '../../picture/pixel';
import type { Size } from '../../picture/raster';
import { Surface, type Canvas } from '../canvas';
import type { Light } from '../light';
import { meshOf, rasterise, type Span } from '../mesh';
import { grainAt } from '../noise';
import type { Patch } from '../patch';
import { shownAt, type Piece } from './fabric';

/** Folds in black cloth show by their sheen, so shading acts as if cloth were this much lighter. */
const SHEEN = 34;
/** Pale cloth bounces light into its own folds, which takes this share off their depth. */
const BOUNCE = 0.36;
const PER_LEVEL = 1 / 255;
/** A stencil's border is soft over this many of its cells, so it cannot hide between two places that are closer. */
const SOFT_CELLS = 5;

/** Its size is the texture's. */
interface Brush extends Size, Pick<Piece, 'stencil' | 'folds'>, Pick<Light, 'black' | 'grain'> {
  pixels: Int32Array;
  texels: Int32Array;
  /** Room for one span's texels, and for the shade of its folds. */
  line: Int32Array;
  creases: Float32Array;
  gains: Float32Array;
  behind: boolean;
}

/** The stencil's value all along a span, or -1 if it may vary. */
function stencilAlong({ stencil, width, height }: Brush, { u, v, uStep, vStep, from, to }: Span): number {
  const lastU = u + (to - from - 1) * uStep;
  const lastV = v + (to - from - 1) * vStep;
  if (!(u > 1 && v > 1 && lastU > 1 && lastV > 1)) return -1;
  if (!(u < width - 1 && v < height - 1 && lastU < width - 1 && lastV < height - 1)) return -1;
  if (!stencil) return 255;
  const zoomX = stencil.width / width;
  const zoomY = stencil.height / height;
  if (Math.abs(lastU - u) * zoomX + Math.abs(lastV - v) * zoomY > 2 * SOFT_CELLS) return -1;
  const first = stencil.data[((v * zoomY) | 0) * stencil.width + ((u * zoomX) | 0)];
  const middle = stencil.data[(((v + lastV) * zoomY) >> 1) * stencil.width + (((u + lastU) * zoomX) >> 1)];
  const last = stencil.data[((lastV * zoomY) | 0) * stencil.width + ((lastU * zoomX) | 0)];
  return first === middle && first === last ? first : -1;
}

/** Reads a span's texels into the brush's line, and answers whether any of them is cloth. */
function load({ texels, width, height, line }: Brush, { u, v, uStep, vStep, from, to }: Span): boolean {
  const lastX = 256 * (width - 1) - 1;
  const lastY = 256 * (height - 1) - 1;
  let seen = 0;
  for (let step = 0; step < to - from; step++) {
    const x = Math.min(Math.max(((256 * (u + step * uStep)) | 0) - 128, 0), lastX);
    const y = Math.min(Math.max(((256 * (v + step * vStep)) | 0) - 128, 0), lastY);
    const at = (y >> 8) * width + (x >> 8);
    const upper = blend(texels[at], texels[at + 1], x & 255);
    seen |= line[step] = blend(upper, blend(texels[at + width], texels[at + width + 1], x & 255), y & 255);
  }
  return seen >>> 24 !== 0;
}

/** Clears from the brush's line what the stencil hides. */
function trim(brush: Brush, { u, v, uStep, vStep, from, to }: Span): void {
  for (let step = 0; step < to - from; step++) {
    const share = shownAt(brush.stencil, brush, u + step * uStep, v + step * vStep);
    brush.line[step] = share > 0 ? blend(0, brush.line[step], (256 * share) | 0) : 0;
  }
}

/** Reads the shade of the folds along a span. */
function crease({ box, cell, field }: Patch, zoom: number, { y, from, to }: Span, creases: Float32Array): void {
  const { width, height, data } = field;
  const stride = 1 / (zoom * cell);
  const row = clamp((y - box.y * zoom) * stride - 0.5, 0, height - 1);
  const down = row - (row | 0);
  const upper = (row | 0) * width;
  const lower = down > 0 ? upper + width : upper;
  const first = (from + 0.5 - box.x * zoom) * stride - 0.5;
  let before = 0;
  let after = 0;
  for (let step = 0, column = -1; step < to - from; step++) {
    const place = clamp(first + step * stride, 0, width - 1);
    if ((place | 0) !== column) {
      column = place | 0;
      const next = Math.min(column + 1, width - 1);
      before = mix(data[upper + column], data[lower + column], down);
      after = mix(data[upper + next], data[lower + next], down);
    }
    creases[step] = mix(before, after, place - column);
  }
}

/** Lights the brush's line, and lays it on the canvas. */
function lay({ surface }: Canvas, { pixels, line, creases, gains, black, grain, behind }: Brush, span: Span): void {
  const { y, from, to, shade: firstShade, shadeStep } = span;
  const surfaces = surface.data;
  for (let step = 0, index = y * surface.width + from; step < to - from; step++, index++) {
    const texel = line[step];
    if (texel >>> 24 === 0 || (behind && surfaces[index] !== Surface.far)) continue;
    const alpha = (texel >>> 24) * PER_LEVEL;
    const shade = firstShade + step * shadeStep + creases[step];
    const lift = alpha * (black + SHEEN * (shade - 1) + 0.7 * grain * grainAt(from + step, y));
    const bounce = PER_LEVEL * BOUNCE * (shade - 1);
    let red = texel & 255;
    let green = (texel >> 8) & 255;
    let blue = (texel >> 16) & 255;
    red = red * (gains[0] * shade - red * bounce) + lift;
    green = green * (gains[1] * shade - green * bounce) + lift;
    blue = blue * (gains[2] * shade - blue * bounce) + lift;
    if (texel >>> 24 !== 255) {
      red += (pixels[index] & 255) * (1 - alpha);
      green += ((pixels[index] >> 8) & 255) * (1 - alpha);
      blue += ((pixels[index] >> 16) & 255) * (1 - alpha);
    }
    pixels[index] = pixelOf(red, green, blue);
    if (alpha > 0.5) surfaces[index] = Surface.newCloth;
  }
}

function drawSpan(canvas: Canvas, brush: Brush, span: Span): void {
  const throughout = stencilAlong(brush, span);
  if (throughout === 0 || !load(brush, span)) return;
  if (throughout !== 255) trim(brush, span);
  if (brush.folds) crease(brush.folds, canvas.zoom, span, brush.creases);
  lay(canvas, brush, span);
}

const shadeOf = ({ shade }: { shade: number }): number => shade;

/** A piece that is `behind` shows only where the scene does. */
export function drawPiece(canvas: Canvas, { white, black, grain }: Light, piece: Piece, behind = false): void {
  const { zoom, picture } = canvas;
  const { fabric, rows, stencil, folds } = piece;
  const { width, height } = fabric.texture;
  const gains = Float32Array.from(white, (share) => share * (1 - black / 255));
  const [pixels, texels] = [picture, fabric.texture].map(pixelsOf);
  const [line, creases] = [new Int32Array(picture.width), new Float32Array(picture.width)];
  const brush = { pixels, texels, line, creases, width, height, stencil, folds, gains, black, grain, behind };
  const mesh = meshOf(rows, { origin: { x: 0, y: 0 }, zoom, scale: fabric.scale }, shadeOf);
  rasterise(mesh, canvas.surface, drawSpan.bind(null, canvas, brush));
}
