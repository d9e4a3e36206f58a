import { clamp, mix } from '../geometry/scalar';
import { blend, OPAQUE, pixelOf, pixelsOf } from '../picture/pixel';
import type { Box, Field, Mask, Picture, Size } from '../picture/raster';
import { clipBox } from '../picture/resize';
import { grainAt } from './noise';
import type { Patch } from './patch';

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

/** Part of a canvas row, whose first pixel has the index `start`, with a patch's values by x, from 0 to 256. */
export interface Stroke extends Record<'y' | 'start' | 'from' | 'to', number> {
  pixels: Int32Array;
  surfaces: Uint8Array;
  values: Int16Array;
}

const FAINT = 0.004;

/** For each row of a field, its first column that is not faint and the one after its last. */
function extentsOf({ width, height, data }: Field): Int32Array {
  const extents = new Int32Array(2 * height);
  for (let y = 0; y < height; y++) {
    let first = 0;
    let end = width;
    while (first < end && data[y * width + first] < FAINT) first++;
    while (end > first && data[y * width + end - 1] < FAINT) end--;
    extents[2 * y] = first;
    extents[2 * y + 1] = first < end ? end : 0;
  }
  return extents;
}

/** Visits the stretches of canvas pixels where a patch is above zero. It refills one Stroke. */
export function sweep(canvas: Canvas, { box, cell, field }: Patch, visit: (stroke: Stroke) => void): void {
  const area = zoomBox(box, canvas);
  const { width, height, data } = field;
  const step = 1 / (canvas.zoom * cell);
  const originX = 0.5 * step - box.x / cell - 0.5;
  const originY = 0.5 * step - box.y / cell - 0.5;
  const extents = extentsOf(field);
  const line = new Float32Array(width + 2);
  const values = new Int16Array(canvas.picture.width);
  const pixels = pixelsOf(canvas.picture);
  const stroke = { pixels, surfaces: canvas.surface.data, values, y: 0, start: 0, from: 0, to: 0 };
  for (let y = area.y | 0; y < area.y + area.height; y++) {
    const row = clamp(originY + y * step, 0, height - 1);
    const upper = row | 0;
    const lower = Math.ceil(row) | 0;
    const begin = Math.min(extents[2 * upper], extents[2 * lower]);
    const end = Math.max(extents[2 * upper + 1], extents[2 * lower + 1]);
    for (let x = Math.max(begin - 1, 0); x < Math.min(end + 2, width); x++)
      line[x] = mix(data[upper * width + x], data[lower * width + x], row - upper);
    stroke.y = y;
    stroke.start = y * values.length;
    for (let first = begin; first < end; first++) {
      if (line[first] < FAINT) continue;
      let last = first;
      while (line[last + 1] >= FAINT || line[last + 2] >= FAINT) last++;
      stroke.from = Math.max(area.x, Math.ceil((first - 1 - originX) / step)) | 0;
      stroke.to = Math.min(area.x + area.width, Math.ceil((last + 1 - originX) / step)) | 0;
      for (let x = stroke.from; x < stroke.to; x++) {
        const place = clamp(originX + x * step, 0, width - 1);
        const left = place | 0;
        values[x] = 256 * mix(line[left], line[left + 1], place - left) + 0.5;
      }
      visit(stroke);
      first = last + 1;
    }
  }
}

export const writable = ({ data }: Picture): Uint8ClampedArray =>
  new Uint8ClampedArray(data.buffer, data.byteOffset, data.length);

/** Colour to lay on the canvas through a matte. */
export interface Wash {
  matte: Patch;
  /** At any resolution. */
  colours: Picture;
  /** The box that they cover, if not the matte's. */
  over?: Box;
  grain: number;
  /** Leaves the surface as it is when not given. */
  surface?: Surface;
}

/** A wash's colours, where they lie on the canvas in 256ths of one, and room for one row of them. */
interface Dye extends Size, Record<'originX' | 'originY' | 'stepX' | 'stepY' | 'grain' | 'leaves', number> {
  colours: Int32Array;
  line: Int32Array;
}

function paintStroke(dye: Dye, { pixels, surfaces, y, start, from, to, values }: Stroke): void {
  const { width, height, colours, grain, leaves, originX, originY, stepX, stepY, line } = dye;
  const lastPlace = 256 * (width - 1);
  const row = Math.min(Math.max((originY + y * stepY) | 0, 0), 256 * (height - 1));
  const upper = (row >> 8) * width;
  const lower = ((row + 255) >> 8) * width;
  const end = Math.min(Math.max(((originX + to * stepX) >> 8) + 2, 1), width);
  for (let at = Math.min(Math.max((originX + from * stepX) >> 8, 0), width - 1); at < end; at++)
    line[at] = row & 255 ? blend(colours[upper + at], colours[lower + at], row & 255) : colours[upper + at];
  for (let x = from, index = start + from; x < to; x++, index++) {
    const place = Math.min(Math.max((originX + x * stepX) | 0, 0), lastPlace);
    let colour =
      (place & 255 ? blend(line[place >> 8], line[(place >> 8) + 1], place & 255) : line[place >> 8]) | OPAQUE;
    if (grain > 0) {
      const speck = grain * grainAt(x, y);
      colour = pixelOf((colour & 255) + speck, ((colour >> 8) & 255) + speck, ((colour >> 16) & 255) + speck);
    }
    pixels[index] = values[x] >= 256 ? colour : blend(pixels[index], colour, values[x]);
    if (leaves >= 0 && values[x] > 128) surfaces[index] = leaves;
  }
}

export function paint(canvas: Canvas, { matte, colours, over: box = matte.box, grain, surface }: Wash): void {
  const { width, height } = colours;
  const [stepX, stepY] = [(256 * width) / box.width / canvas.zoom, (256 * height) / box.height / canvas.zoom];
  const [originX, originY] = [(0.5 - box.x * canvas.zoom) * stepX - 128, (0.5 - box.y * canvas.zoom) * stepY - 128];
  const [line, leaves] = [new Int32Array(width + 1), surface ?? -1];
  const dye = { width, height, colours: pixelsOf(colours), grain, leaves, originX, originY, stepX, stepY, line };
  sweep(canvas, matte, paintStroke.bind(null, dye));
}

function restoreStroke(source: Int32Array, { pixels, surfaces, start, from, to, values }: Stroke): void {
  for (let x = from, index = start + from; x < to; x++, index++) {
    pixels[index] = values[x] >= 256 ? source[index] : blend(pixels[index], source[index], values[x]);
    if (values[x] > 128) surfaces[index] = Surface.real;
  }
}

/** Brings part of a picture of the canvas's size back to the front. */
export const restore = (canvas: Canvas, picture: Picture, matte: Patch): void =>
  sweep(canvas, matte, restoreStroke.bind(null, pixelsOf(picture)));
