import { blend, pixelOf, pixelsOf } from '../../picture/pixel';
import type { Size } from '../../picture/raster';
import { Surface, type Canvas } from '../canvas';
import type { Light } from '../light';
import { meshOf, rasterise, type Span } from '../mesh';
import { grainAt } from '../noise';
import { valueAt } from '../patch';
import { shownAt, type Piece } from './fabric';

/** Folds in black cloth show by their sheen, so shading acts as if cloth were this much lighter. */
const SHEEN = 34;
/** Pale cloth bounces light into its own folds, which takes this share off their depth. */
const BOUNCE = 0.36;
const PER_LEVEL = 1 / 255;
/** A stencil's border is soft over this many of its cells, so it cannot hide between the ends of a shorter span. */
const SOFT_CELLS = 5;

/** Its size is the texture's. */
interface Brush extends Size, Pick<Piece, 'stencil' | 'folds'>, Pick<Light, 'black' | 'grain'> {
  pixels: Int32Array;
  texels: Int32Array;
  /** Room for one span's texels. */
  line: Int32Array;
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
  if (Math.abs(lastU - u) * zoomX + Math.abs(lastV - v) * zoomY > SOFT_CELLS) return -1;
  const first = stencil.data[((v * zoomY) | 0) * stencil.width + ((u * zoomX) | 0)];
  return first === stencil.data[((lastV * zoomY) | 0) * stencil.width + ((lastU * zoomX) | 0)] ? first : -1;
}

/** Reads a span's texels into the brush's line. */
function load({ texels, width, height, line }: Brush, { u, v, uStep, vStep, from, to }: Span): void {
  for (let step = 0; step < to - from; step++) {
    const x = Math.min(Math.max(((256 * (u + step * uStep)) | 0) - 128, 0), 256 * (width - 1) - 1);
    const y = Math.min(Math.max(((256 * (v + step * vStep)) | 0) - 128, 0), 256 * (height - 1) - 1);
    const at = (y >> 8) * width + (x >> 8);
    const upper = blend(texels[at], texels[at + 1], x & 255);
    line[step] = blend(upper, blend(texels[at + width], texels[at + width + 1], x & 255), y & 255);
  }
}

/** Clears from the brush's line what the stencil hides. */
function trim(brush: Brush, { u, v, uStep, vStep, from, to }: Span): void {
  for (let step = 0; step < to - from; step++) {
    const share = shownAt(brush.stencil, brush, u + step * uStep, v + step * vStep);
    brush.line[step] = share > 0 ? blend(0, brush.line[step], (256 * share) | 0) : 0;
  }
}

/** Lights the brush's line, and lays it on the canvas. */
function lay({ zoom, surface }: Canvas, { pixels, line, folds, gains, black, grain, behind }: Brush, span: Span): void {
  const { y, from, to } = span;
  const surfaces = surface.data;
  // A span is about as short as a fold is fine, so the folds are read at its ends and its middle.
  const count = to - from;
  const centre = folds ? valueAt(folds, (from + to) / 2 / zoom, y / zoom) : 0;
  const first = folds && count > 1 ? valueAt(folds, from / zoom, y / zoom) : centre;
  const last = folds && count > 4 * zoom ? valueAt(folds, to / zoom, y / zoom) : 2 * centre - first;
  const stride = 2 / count;
  for (let step = 0, index = y * surface.width + from; step < count; step++, index++) {
    const texel = line[step];
    if (texel >>> 24 === 0 || (behind && surfaces[index] !== Surface.far)) continue;
    const alpha = (texel >>> 24) * PER_LEVEL;
    const offCentre = (step + 0.5) * stride - 1;
    const fold = offCentre < 0 ? centre - (first - centre) * offCentre : centre + (last - centre) * offCentre;
    const shade = span.shade + step * span.shadeStep + fold;
    const lift = alpha * (black + SHEEN * (shade - 1) + 0.7 * grain * grainAt(from + step, y));
    const bounce = PER_LEVEL * BOUNCE * (shade - 1);
    const red = texel & 255;
    const green = (texel >> 8) & 255;
    const blue = (texel >> 16) & 255;
    const under = pixels[index];
    pixels[index] = pixelOf(
      (under & 255) * (1 - alpha) + red * (gains[0] * shade - red * bounce) + lift,
      ((under >> 8) & 255) * (1 - alpha) + green * (gains[1] * shade - green * bounce) + lift,
      ((under >> 16) & 255) * (1 - alpha) + blue * (gains[2] * shade - blue * bounce) + lift,
    );
    if (alpha > 0.5) surfaces[index] = Surface.newCloth;
  }
}

function drawSpan(canvas: Canvas, brush: Brush, span: Span): void {
  const throughout = stencilAlong(brush, span);
  if (throughout === 0) return;
  load(brush, span);
  if (throughout !== 255) trim(brush, span);
  lay(canvas, brush, span);
}

const shadeOf = ({ shade }: { shade: number }): number => shade;

/** A piece that is `behind` shows only where the scene does. */
export function drawPiece(canvas: Canvas, { white, black, grain }: Light, piece: Piece, behind = false): void {
  const { zoom, picture } = canvas;
  const { fabric, rows, stencil, folds } = piece;
  const { width, height } = fabric.texture;
  const gains = Float32Array.from(white, (share) => share * (1 - black / 255));
  const [pixels, texels, line] = [pixelsOf(picture), pixelsOf(fabric.texture), new Int32Array(picture.width)];
  const brush = { pixels, texels, line, width, height, stencil, folds, gains, black, grain, behind };
  const mesh = meshOf(rows, { origin: { x: 0, y: 0 }, zoom, scale: fabric.scale }, shadeOf);
  rasterise(mesh, canvas.surface, drawSpan.bind(null, canvas, brush));
}
