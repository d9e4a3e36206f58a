import { Region } from '../body/body';
import { blur, boxBlur } from '../picture/blur';
import { boundsOf, invert, select, toField, toMask } from '../picture/convert';
import { dilate, distanceTo, nearest } from '../picture/distance';
import { quilt } from '../picture/quilt';
import { type Box, type Field, type Mask, newMask, type Picture } from '../picture/raster';
import { fitWithin, resizeField } from '../picture/resize';
import { labelAt } from '../picture/sample';
import { cutOut } from './bleed';
import type { Clothing } from './garment';
import { crispMatte } from './matte';

export interface Surroundings {
  /** The parser's regions, over `square`. */
  regions: Mask;
  square: Box;
  kind: Clothing['kind'];
}

/** Besides the parser's regions, the label of the garment being taken off. */
const OWN = 100;

/** What may lie over a garment. Hair and straps cross its outline, so the outline is continued under them. */
const DRAPED: number[] = [Region.hair, Region.bag, Region.scarf];
const HELD: number[] = [Region.skin, Region.belt, ...DRAPED];
/** The widest arm or bag that is bridged, as a share of the garment's width. */
const WIDEST = 0.4;

/** Marks each run of held things that has the garment at both ends. */
function bridge(regions: Mask, hidden: Mask, first: number, step: number, count: number, longest: number): void {
  let start = -1;
  for (let n = 0; n < count; n++) {
    const region = regions.data[first + n * step];
    if (region === OWN && start >= 0 && n - start <= longest) {
      for (let k = start; k < n; k++) hidden.data[first + k * step] = 255;
    }
    if (region === OWN) start = n + 1;
    else if (!HELD.includes(region)) start = -1;
  }
}

/**
 * Where the garment goes on behind hair, hands and bags, from 0 to 1, with the garment itself.
 * Skin between two sides of it counts only below `neckline`, a row.
 */
function wholeShape(regions: Mask, garmentWidth: number, neckline: number): Field {
  const { width, height, data } = regions;
  const whole = select(regions, [OWN]);
  const undraped = newMask(regions);
  for (let i = 0; i < data.length; i++) undraped.data[i] = DRAPED.includes(data[i]) ? 0 : 255;
  const { index } = nearest(undraped);
  for (let i = 0; i < data.length; i++) if (data[index[i]] === OWN) whole.data[i] = 255;
  for (let x = 0; x < width; x++) bridge(regions, whole, x, width, height, WIDEST * garmentWidth);
  for (let y = Math.ceil(neckline); y < height; y++)
    bridge(regions, whole, y * width, 1, width, 0.6 * WIDEST * garmentWidth);
  return blur(toField(whole), 0.012 * garmentWidth);
}

/** The regions over the picture at a small size, with the garment's real outline. */
function mapOf(shown: Field, { regions, square }: Surroundings): Mask {
  const map = newMask(fitWithin(shown, 280));
  const own = resizeField(shown, map).data;
  const [step, zoom] = [shown.width / map.width, regions.width / square.width];
  for (let i = 0; i < own.length; i++) {
    const [x, y] = [((i % map.width) + 0.5) * step, (Math.floor(i / map.width) + 0.5) * step];
    map.data[i] = own[i] > 0.5 ? OWN : labelAt(regions, (x - square.x) * zoom - 0.5, (y - square.y) * zoom - 0.5);
  }
  // Along its outline the parser may see cloth where the matte sees none. That sliver belongs to what lies next to it.
  const rim = dilate(select(map, [OWN]), 3).data;
  const sure = newMask(map);
  for (let i = 0; i < rim.length; i++) sure.data[i] = rim[i] && !HELD.includes(map.data[i]) ? 0 : 255;
  const { index } = nearest(sure);
  for (let i = 0; i < rim.length; i++) if (!sure.data[i] && map.data[i] !== OWN) map.data[i] = map.data[index[i]];
  return map;
}

/** Cuts out a worn garment, with cloth of its own pattern wherever its wearer hid it. */
export function restoreHidden(picture: Picture, shown: Field, around: Surroundings): { cutout: Picture; matte: Field } {
  const map = mapOf(shown, around);
  const own = select(map, [OWN]);
  const bounds = boundsOf(own);
  if (!bounds) return { cutout: cutOut(picture, shown), matte: shown };
  const jacket = around.kind === 'top' || around.kind === 'outerwear';
  const whole = wholeShape(map, bounds.width, jacket ? bounds.y + 0.6 * bounds.height : map.height);
  const gained = newMask(map);
  for (let i = 0; i < gained.data.length; i++)
    if (whole.data[i] > 0.5 && !own.data[i] && HELD.includes(map.data[i])) gained.data[i] = 255;
  // Slivers along the outline are only the blur's rounding. Round a real gap, hair tips and shadows are replaced too.
  const gaps = dilate(toMask(boxBlur(toField(gained), 2)), 0.035 * bounds.width);
  const deepest = distanceTo(invert(gaps)).data.reduce((most, depth) => Math.max(most, depth), 0);
  if (!deepest) return { cutout: cutOut(picture, shown), matte: shown };

  const replaced = resizeField(blur(toField(gaps), 1.2), shown).data;
  const outline = crispMatte(resizeField({ ...whole, data: whole.data.map((share) => 14 * share - 7) }, shown)).data;
  const real = { ...shown, data: shown.data.map((share, i) => (replaced[i] > 0.5 ? 0 : share)) };
  const matte = { ...shown, data: shown.data.map((share, i) => share + (outline[i] - share) * replaced[i]) };
  const smooth = cutOut(picture, real);
  const untouched = toMask({ ...shown, data: replaced.map((share, i) => (share > 0.5 && outline[i] ? 0 : 1)) });
  const cutout = quilt(smooth, untouched, distanceTo(invert(toMask(real))).data, Infinity);
  for (let i = 0; i < matte.data.length; i++) cutout.data[4 * i + 3] = matte.data[i] * 255 + 0.5;
  return { cutout, matte };
}
