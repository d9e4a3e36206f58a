import { createNoise2D } from 'simplex-noise';
import type { Point } from '../geometry/point';
import type { Box, Mask, Picture } from '../picture/raster';
import { clipBox } from '../picture/resize';
import { samplePicture } from '../picture/sample';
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
export const Surface = { far: 0, real: 1, drawn: 2 } as const;
export type Surface = (typeof Surface)[keyof typeof Surface];

/** The same every run, so that a try-on can be repeated. */
export function seededNoise(seed: number): (x: number, y: number) => number {
  let count = 0;
  return createNoise2D(() => Math.abs(Math.sin(seed * 97 + ++count * 12.9898) * 43758.5453) % 1);
}

const GRAIN_SIDE = 256;
const grainNoise = seededNoise(1);
const GRAIN = Float32Array.from(
  { length: GRAIN_SIDE ** 2 },
  (_, index) => 2.2 * grainNoise(0.47 * (index % GRAIN_SIDE), 0.47 * Math.floor(index / GRAIN_SIDE)),
);

/** Noise with a spread of about 1. */
export const grainAt = (x: number, y: number): number => GRAIN[(y & 255) * GRAIN_SIDE + (x & 255)];

const zoomBox = ({ x, y, width, height }: Box, { zoom, picture }: Canvas): Box =>
  clipBox({ x: x * zoom, y: y * zoom, width: width * zoom, height: height * zoom }, picture);

/** Visits the canvas pixels where a patch is above zero, with the patch's value there. */
function sweep(
  canvas: Canvas,
  patch: Patch,
  visit: (index: number, value: number, x: number, y: number) => void,
): void {
  const area = zoomBox(patch.box, canvas);
  const { width, height, data } = patch.field;
  const placeOf = (pixel: number, origin: number, last: number): number =>
    Math.min(Math.max(((pixel + 0.5) / canvas.zoom - origin) / patch.cell - 0.5, 0), last);
  const columns = Float32Array.from({ length: area.width }, (_, x) => placeOf(area.x + x, patch.box.x, width - 1));
  const line = new Float32Array(width + 1);
  for (let y = area.y; y < area.y + area.height; y++) {
    const row = placeOf(y, patch.box.y, height - 1);
    const [upper, lower, down] = [Math.floor(row) * width, Math.ceil(row) * width, row % 1];
    for (let x = 0; x < width; x++) line[x] = data[upper + x] + (data[lower + x] - data[upper + x]) * down;
    for (let x = 0; x < area.width; x++) {
      const left = columns[x] | 0;
      const value = line[left] + (line[left + 1] - line[left]) * (columns[x] - left);
      if (value > 0.004) visit(y * canvas.picture.width + area.x + x, value, area.x + x, y);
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

export function paint(canvas: Canvas, { matte, colours, grain, surface }: Wash): void {
  const pixels = writable(canvas.picture);
  const colour = new Float32Array(4);
  const { box } = matte;
  const [scaleX, scaleY, step] = [colours.width / box.width, colours.height / box.height, 1 / canvas.zoom];
  sweep(canvas, matte, (index, alpha, x, y) => {
    samplePicture(
      colours,
      ((x + 0.5) * step - box.x) * scaleX - 0.5,
      ((y + 0.5) * step - box.y) * scaleY - 0.5,
      colour,
    );
    const speck = grain * grainAt(x, y);
    for (let c = 0; c < 3; c++) pixels[4 * index + c] += (colour[c] + speck - pixels[4 * index + c]) * alpha;
    if (surface !== undefined && alpha > 0.5) canvas.surface.data[index] = surface;
  });
}

/** Brings part of a picture of the canvas's size back to the front. */
export function restore(canvas: Canvas, source: Picture, matte: Patch): void {
  const pixels = writable(canvas.picture);
  sweep(canvas, matte, (index, alpha) => {
    for (let c = 4 * index; c < 4 * index + 3; c++) pixels[c] += (source.data[c] - pixels[c]) * alpha;
    if (alpha > 0.5) canvas.surface.data[index] = Surface.real;
  });
}

export interface Shadow {
  /** In body pixels. */
  offset: Point;
  softness: number;
  depth: number;
  /** Real things already shade real surfaces in the photo, so they ask for `drawn`. */
  fallsOn: Surface;
}

/** Darkens what lies beside and beneath something that is about to be laid on the canvas. */
export function castShadow(canvas: Canvas, caster: Patch, { offset, softness, depth, fallsOn }: Shadow): void {
  const cell = Math.max(2, Math.round(softness / 2));
  const moved = patchOf(caster.box, (x, y) => valueAt(caster, x + cell / 2 - offset.x, y + cell / 2 - offset.y), cell);
  const [near, wide] = [soften(moved, 0.4 * softness), soften(moved, 1.4 * softness)];
  // Deep under the caster it would be painted over.
  const shade = mapPatch(wide, (value, index) => (value > 0.97 ? 0 : (depth * (value + near.field.data[index])) / 2));
  const pixels = writable(canvas.picture);
  sweep(canvas, shade, (index, value) => {
    if (canvas.surface.data[index] < fallsOn) return;
    // Bounced light keeps shadows a little warm.
    pixels[4 * index] *= 1 - 0.94 * value;
    pixels[4 * index + 1] *= 1 - value;
    pixels[4 * index + 2] *= 1 - 1.02 * value;
  });
}
