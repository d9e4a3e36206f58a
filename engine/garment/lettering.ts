import { median, sumOf } from '../geometry/scalar';
import { components } from '../picture/components';
import { boundsOf, select } from '../picture/convert';
import { erode } from '../picture/distance';
import { type Mask, type Picture, rasterOf } from '../picture/raster';
import { clipBox, crop, growBox } from '../picture/resize';
import type { Part } from './garment';
import type { Sketch } from './sketch';

/** Ink differs from its cloth by this many levels of light, and by this many times the cloth's own unevenness. */
const [LEAST_CONTRAST, OVER_TEXTURE] = [28, 7];
const FEWEST_LETTERS = 3;

/** How many small marks stand clear of the edges of some mostly plain cloth, and the share of it that is not plain. */
function marksOn(cutout: Picture, sketch: Sketch, whole: Mask): Record<'count' | 'inked', number> {
  const bounds = boundsOf(whole);
  if (!bounds) return { count: 0, inked: 0 };
  const around = clipBox(growBox(bounds, 1), sketch);
  const own = crop(whole, around);
  const lightAt = (cell: number): number => {
    const x = (around.x + (cell % own.width) + 0.5) * sketch.step;
    const y = (around.y + Math.floor(cell / own.width) + 0.5) * sketch.step;
    const at = 4 * (Math.floor(y) * cutout.width + Math.floor(x));
    return (cutout.data[at] + 2 * cutout.data[at + 1] + cutout.data[at + 2]) / 4;
  };
  const lights = new Float32Array(own.data).map((held, cell) => (held ? lightAt(cell) : NaN));
  const cloth = lights.filter((light) => light >= 0);
  const usual = median(cloth);
  const contrast = Math.max(LEAST_CONTRAST, OVER_TEXTURE * median(cloth.map((light) => Math.abs(light - usual))));
  const ink = rasterOf(
    own,
    own.data.map((_, cell) => Number(Math.abs(lights[cell] - usual) > contrast)),
  );
  const inked = sumOf(ink.data) / cloth.length;
  if (inked > 0.25) return { count: 0, inked };
  const marks = components(ink).filter(({ value }) => value);
  const interior = erode(own, 2).data;
  const letters = marks.filter(
    ({ pixels, box }) =>
      Math.min(box.width, box.height) >= 3 &&
      pixels.length > 0.25 * Math.max(box.width, box.height) ** 2 &&
      pixels.filter((cell) => interior[cell]).length > 0.7 * pixels.length,
  );
  return { count: letters.length, inked };
}

export const mayBeLettered = (cutout: Picture, sketch: Sketch, part: Part): boolean =>
  marksOn(cutout, sketch, select(sketch, [part])).count >= FEWEST_LETTERS;

/** Lettering, or even one mark on cloth that has no pattern. */
export function mayBeBranded(cutout: Picture, sketch: Sketch, within: Mask): boolean {
  const { count, inked } = marksOn(cutout, sketch, within);
  return count >= (inked < 0.04 ? 1 : FEWEST_LETTERS);
}
