import type { Point } from '../geometry/point';
import { clamp } from '../geometry/scalar';
import type { Box, Mask, Picture } from '../picture/raster';
import { clipBox, growBox, scaleSize } from '../picture/resize';
import { grainAt } from './noise';
import { mapPatch, patchOf, soften, valueAt, type Patch } from './patch';

/** The frame of the photo as it is being redrawn. */
export interface Canvas {
  picture: Picture;
  /** Canvas pixels to a pixel of the body's rasters. */
  zoom: number;
  /** The Surface of each pixel. */
  surface: Mask;
}

/** What a pixel shows decides which shadows it takes. */
export const Surface = { far: 0, real: 1, drawn: 2, newCloth: 3 } as const;
export type Surface = (typeof Surface)[keyof typeof Surface];

const zoomBox = ({ x, y, width, height }: Box, { zoom, picture }: Canvas): Box =>
  clipBox({ x: x * zoom, y: y * zoom, width: width * zoom, height: height * zoom }, picture);

/** Part of a canvas row, whose first pixel has the index `start`, with a patch's values by x. */
interface Run extends Record<'y' | 'start' | 'from' | 'to', number> {
  pixels: Uint8ClampedArray;
  surfaces: Uint8Array;
  values: Float32Array;
}

const FAINT = 0.004;

/** Visits the runs of canvas pixels where a patch is above zero. */
function sweep(canvas: Canvas, { box, cell, field }: Patch, visit: (run: Run) => void): void {
  const area = zoomBox(box, canvas);
  const pixels = writable(canvas.picture);
  const { width, height, data } = field;
  const step = 1 / (canvas.zoom * cell);
  const placeOf = (pixel: number, origin: number): number => (pixel + 0.5) * step - origin / cell - 0.5;
  const origin = placeOf(0, box.x);
  const [line, values] = [new Float32Array(width + 1), new Float32Array(canvas.picture.width)];
  for (let y = area.y; y < area.y + area.height; y++) {
    const row = clamp(placeOf(y, box.y), 0, height - 1);
    const upper = Math.floor(row) * width;
    const lower = Math.ceil(row) * width;
    const down = row - Math.floor(row);
    line.set(data.subarray(upper, upper + width));
    if (down) for (let x = 0; x < width; x++) line[x] += (data[lower + x] - line[x]) * down;
    for (let first = 0; first < width; first++) {
      while (first < width && line[first] < FAINT) first++;
      if (first === width) break;
      let last = first;
      while (line[last + 1] >= FAINT || line[last + 2] >= FAINT) last++;
      const from = Math.max(area.x, Math.ceil((first - 1 - origin) / step));
      const to = Math.min(area.x + area.width, Math.ceil((last + 1 - origin) / step));
      for (let x = from | 0; x < to; x++) {
        const place = clamp(origin + x * step, 0, width - 1);
        const left = place | 0;
        values[x] = line[left] + (line[left + 1] - line[left]) * (place - left);
      }
      visit({
        pixels,
        surfaces: canvas.surface.data,
        y,
        start: y * canvas.picture.width,
        from: from | 0,
        to: to | 0,
        values,
      });
      first = last + 1;
    }
  }
}

export const writable = ({ data }: Picture): Uint8ClampedArray =>
  new Uint8ClampedArray(data.buffer, data.byteOffset, data.length);

/** Colour to lay on the canvas through a matte. */
export interface Wash {
  matte: Patch;
  /** Covers the matte's box, at any resolution. */
  colours: Picture;
  grain: number;
  /** Leaves the surface as it is when not given. */
  surface?: Surface;
}

/** Where a wash's colours lie on the canvas, and room for one row of them. */
interface Dye
  extends Pick<Wash, 'colours' | 'grain'>, Record<'originX' | 'originY' | 'stepX' | 'stepY' | 'leaves', number> {
  line: Float32Array;
}

function paintRun({ colours, grain, leaves, originX, originY, stepX, stepY, line }: Dye, run: Run): void {
  const { pixels, surfaces, y, start, from, to, values } = run;
  const { width, height, data } = colours;
  const row = clamp(originY + y * stepY, 0, height - 1);
  const upper = 4 * Math.floor(row) * width;
  const lower = 4 * Math.ceil(row) * width;
  const down = row - Math.floor(row);
  const end = 4 * clamp(Math.floor(originX + to * stepX) + 2, 1, width);
  for (let at = 4 * clamp(Math.floor(originX + from * stepX), 0, width - 1); at < end; at++) {
    line[at] = data[upper + at] + (data[lower + at] - data[upper + at]) * down;
  }
  for (let x = from, index = start + from; x < to; x++, index++) {
    const place = clamp(originX + x * stepX, 0, width - 1);
    const left = 4 * (place | 0);
    const along = place - (place | 0);
    const alpha = values[x];
    const speck = grain * grainAt(x, y);
    for (let c = 0; c < 3; c++) {
      const colour = line[left + c] + (line[left + 4 + c] - line[left + c]) * along + speck;
      pixels[4 * index + c] += (colour - pixels[4 * index + c]) * alpha;
    }
    if (leaves >= 0 && alpha > 0.5) surfaces[index] = leaves;
  }
}

export function paint(canvas: Canvas, { matte, colours, grain, surface }: Wash): void {
  const { box } = matte;
  const [stepX, stepY] = [colours.width / box.width / canvas.zoom, colours.height / box.height / canvas.zoom];
  const [originX, originY] = [(0.5 - box.x * canvas.zoom) * stepX - 0.5, (0.5 - box.y * canvas.zoom) * stepY - 0.5];
  const line = new Float32Array(4 * colours.width + 4);
  sweep(
    canvas,
    matte,
    paintRun.bind(null, { colours, grain, leaves: surface ?? -1, originX, originY, stepX, stepY, line }),
  );
}

function restoreRun(source: Uint8Array, { pixels, surfaces, start, from, to, values }: Run): void {
  for (let x = from, index = start + from; x < to; x++, index++) {
    for (let c = 4 * index; c < 4 * index + 3; c++) pixels[c] += (source[c] - pixels[c]) * values[x];
    if (values[x] > 0.5) surfaces[index] = Surface.real;
  }
}

/** Brings part of a picture of the canvas's size back to the front. */
export const restore = (canvas: Canvas, { data }: Picture, matte: Patch): void =>
  sweep(canvas, matte, restoreRun.bind(null, data));

export interface Shadow {
  /** In body pixels. */
  offset: Point;
  softness: number;
  depth: number;
  /** Real things already shade real surfaces in the photo, so they ask for `drawn`. */
  fallsOn: Surface;
}

function shadeRun(fallsOn: Surface, { pixels, surfaces, start, from, to, values }: Run): void {
  for (let x = from, index = start + from; x < to; x++, index++) {
    if (surfaces[index] < fallsOn) continue;
    // Light that bounces about in a shadow deepens the surface's own colour; without it, shaded skin turns grey.
    const bounce = 1.25 / (Math.max(pixels[4 * index], pixels[4 * index + 1], pixels[4 * index + 2]) + 1);
    for (let c = 4 * index; c < 4 * index + 3; c++)
      pixels[c] *= 1 - values[x] * Math.min(1.4, 2.1 - bounce * pixels[c]);
  }
}

/** Darkens what lies beside and beneath something that is about to be laid on the canvas. */
export function castShadow(canvas: Canvas, caster: Patch, { offset, softness, depth, fallsOn }: Shadow): void {
  const cell = Math.max(2, Math.round(softness / 1.5));
  const box = clipBox(growBox(caster.box, 2 * softness), scaleSize(canvas.picture, 1 / canvas.zoom));
  const moved = patchOf(box, (x, y) => valueAt(caster, x + cell / 2 - offset.x, y + cell / 2 - offset.y), cell);
  const [near, wide] = [soften(moved, 0.4 * softness), soften(moved, 1.4 * softness)];
  // Deep under the caster it would be painted over.
  const shade = mapPatch(wide, (value, index) =>
    value > 0.97 ? 0 : depth * value * (0.45 + 0.75 * near.field.data[index]),
  );
  sweep(canvas, shade, shadeRun.bind(null, fallsOn));
}
