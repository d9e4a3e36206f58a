import { clamp } from '../geometry/scalar';
import { components } from '../picture/components';
import { boundsOf, invert } from '../picture/convert';
import { dilate, distanceTo } from '../picture/distance';
import { quilt } from '../picture/quilt';
import { type Mask, newMask, rasterOf } from '../picture/raster';
import { clipBox, crop, growBox, paste } from '../picture/resize';
import { sample } from '../picture/sample';
import { type Clothing, Part } from './garment';
import type { Sketch } from './sketch';

/** How far a point lies inside the outline that a garment should have. NaN where that is not known. */
export type Cut = (x: number, y: number) => number;

/** The pieces of a map of depths that are somewhere deeper than `least`, and nowhere infinitely so. */
export function flawsIn(sketch: Sketch, depthAt: (part: number, x: number, y: number) => number, least: number): Mask {
  const { width, step } = sketch;
  const depths = Float32Array.from(sketch.data, (part, cell) =>
    depthAt(part, ((cell % width) + 0.5) * step, (Math.floor(cell / width) + 0.5) * step),
  );
  const flaws = rasterOf(
    sketch,
    Uint8Array.from(depths, (depth) => (depth > 0 ? 255 : 0)),
  );
  for (const { value, pixels } of components(flaws)) {
    const deepest = value ? pixels.reduce((most, cell) => Math.max(most, depths[cell]), 0) : least;
    if (deepest < least || deepest === Infinity) for (const cell of pixels) flaws.data[cell] = 0;
  }
  return dilate(flaws, 2.5);
}

function eachPixelOf(flaws: Mask, step: number, { cutout }: Clothing, visit: (x: number, y: number) => void): void {
  const cells = boundsOf(flaws);
  if (!cells) return;
  const box = clipBox(
    { x: cells.x * step, y: cells.y * step, width: cells.width * step, height: cells.height * step },
    cutout,
  );
  for (let y = box.y; y < box.y + box.height; y++)
    for (let x = box.x; x < box.x + box.width; x++)
      if (sample(flaws, x / step - 0.5, y / step - 0.5) > 127) visit(x, y);
}

/** Fills the flaws with patches of the front's own cloth, out to the cut. */
export function darn(clothing: Clothing, flaws: Mask, step: number, cut: Cut): void {
  const { cutout, parts } = clothing;
  const gaps = newMask(cutout);
  eachPixelOf(flaws, step, clothing, (x, y) => {
    const pixel = y * cutout.width + x;
    const isSleeve = parts.data[pixel] !== Part.front && cutout.data[4 * pixel + 3] > 250;
    if (isSleeve || !(cut(x, y) > 0)) return;
    gaps.data[pixel] = 255;
    parts.data[pixel] = Part.front;
    cutout.data[4 * pixel + 3] = Math.max(cutout.data[4 * pixel + 3], 255 * Math.min(cut(x, y), 1));
  });
  const bounds = boundsOf(gaps);
  if (!bounds) return;
  const box = clipBox(growBox(bounds, 30 * step), cutout);
  const [cloth, holes, labels] = [crop(cutout, box), crop(gaps, box), crop(parts, box).data];
  const unfit = holes.data.map((hole, at) =>
    hole || labels[at] !== Part.front || cloth.data[4 * at + 3] < 250 ? 255 : 0,
  );
  paste(cutout, quilt(cloth, invert(holes), distanceTo(rasterOf(holes, unfit)).data, Infinity), box);
}

/** Cuts off the tabs of the front that reach farther than `least` beyond the cut. */
export function trim(clothing: Clothing, sketch: Sketch, cut: Cut, least: number): void {
  const { cutout, parts } = clothing;
  const tabs = flawsIn(sketch, (part, x, y) => (part === Part.front ? -cut(x, y) : 0), least);
  eachPixelOf(tabs, sketch.step, clothing, (x, y) => {
    const pixel = y * cutout.width + x;
    if (parts.data[pixel] === Part.front && cut(x, y) < 1) cutout.data[4 * pixel + 3] *= clamp(cut(x, y), 0, 1);
  });
}
