import type { Point } from '../geometry/point';
import { pixelOf } from '../picture/pixel';
import type { Box } from '../picture/raster';
import { clipBox, growBox, scaleSize } from '../picture/resize';
import { sweep, type Canvas, type Stroke, type Surface } from './canvas';
import { blankPatch, soften, valueAt, type Patch } from './patch';

export interface Shadow {
  /** In body pixels. */
  offset: Point;
  softness: number;
  depth: number;
  /** Real things already shade real surfaces in the photo, so they ask for `drawn`. */
  fallsOn: Surface;
}

/** A shadow dies away within this many times its softness. */
export const SHADOW_REACH = 3.5;

/** Light that bounces about in a shadow deepens the surface's own colour; without it, shaded skin turns grey. */
function dimmed(level: number, shade: number, bounce: number): number {
  const depth = 2.1 - bounce * level;
  return level * (1 - shade * (depth > 1.4 ? 1.4 : depth));
}

function shadeStroke(fallsOn: Surface, { pixels, surfaces, start, from, to, values }: Stroke): void {
  for (let x = from, index = start + from; x < to; x++, index++) {
    if (surfaces[index] < fallsOn) continue;
    const red = pixels[index] & 255;
    const green = (pixels[index] >> 8) & 255;
    const blue = (pixels[index] >> 16) & 255;
    const shade = values[x] / 256;
    const bounce = 1.25 / (Math.max(red, green, blue) + 1);
    pixels[index] = pixelOf(dimmed(red, shade, bounce), dimmed(green, shade, bounce), dimmed(blue, shade, bounce));
  }
}

function moved(caster: Patch, offset: Point, box: Box, cell: number): Patch {
  const patch = blankPatch(box, cell);
  const { width, height, data } = patch.field;
  const [left, top] = [box.x + cell / 2 - offset.x, box.y + cell / 2 - offset.y];
  for (let row = 0, at = 0; row < height; row++)
    for (let column = 0; column < width; column++) data[at++] = valueAt(caster, left + column * cell, top + row * cell);
  return patch;
}

/** Darkens what lies beside and beneath something that is about to be laid on the canvas. */
export function castShadow(canvas: Canvas, caster: Patch, { offset, softness, depth, fallsOn }: Shadow): void {
  const box = clipBox(growBox(caster.box, SHADOW_REACH * softness), scaleSize(canvas.picture, 1 / canvas.zoom));
  const cast = moved(caster, offset, box, Math.max(2, Math.round(softness / 1.5)));
  const [near, shade] = [soften(cast, 0.4 * softness).field.data, soften(cast, 1.4 * softness)];
  const { data } = shade.field;
  // Deep under the caster it would be painted over.
  for (let at = 0; at < data.length; at++) data[at] *= data[at] > 0.97 ? 0 : depth * (0.45 + 0.75 * near[at]);
  sweep(canvas, shade, shadeStroke.bind(null, fallsOn));
}
