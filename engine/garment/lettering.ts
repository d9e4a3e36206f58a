import { median } from '../geometry/scalar';
import { components } from '../picture/components';
import { boundsOf, select } from '../picture/convert';
import { erode } from '../picture/distance';
import type { Picture } from '../picture/raster';
import { clipBox, crop, growBox } from '../picture/resize';
import type { Part } from './garment';
import type { Sketch } from './sketch';

/** Ink differs from its cloth by this many levels of light, and by this many times the cloth's own unevenness. */
const [LEAST_CONTRAST, OVER_TEXTURE] = [28, 7];
const FEWEST_LETTERS = 3;

/** Whether a part may carry lettering: several small marks that stand clear of its edges, on cloth that is mostly plain. */
export function mayBeLettered(cutout: Picture, sketch: Sketch, part: Part): boolean {
  const whole = select(sketch, [part]);
  const bounds = boundsOf(whole);
  if (!bounds) return false;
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
  const ink = { ...own, data: own.data.map((_, cell) => Number(Math.abs(lights[cell] - usual) > contrast)) };
  const marks = components(ink).filter(({ value }) => value);
  if (marks.reduce((sum, { pixels }) => sum + pixels.length, 0) > 0.25 * cloth.length) return false;
  const interior = erode(own, 2).data;
  const letters = marks.filter(
    ({ pixels, box }) =>
      Math.min(box.width, box.height) >= 3 &&
      pixels.length > 0.25 * Math.max(box.width, box.height) ** 2 &&
      pixels.filter((cell) => interior[cell]).length > 0.7 * pixels.length,
  );
  return letters.length >= FEWEST_LETTERS;
}
