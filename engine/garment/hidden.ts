import { type Pose, Region } from '../body/body';
import { poseWithin } from '../body/pose';
import { profile } from '../geometry/curve';
import { blur, boxBlur } from '../picture/blur';
import { components } from '../picture/components';
import { boundsOf, invert, select, toField, toMask } from '../picture/convert';
import { dilate, distanceTo, nearest } from '../picture/distance';
import { quilt } from '../picture/quilt';
import { type Box, type Field, type Mask, newMask, type Picture, rasterOf } from '../picture/raster';
import { fitWithin, resizeField, wholeOf } from '../picture/resize';
import { labelAt } from '../picture/sample';
import { cutOut } from './bleed';
import type { Clothing } from './garment';
import { crispMatte } from './matte';
import { type ArmCover, coverShoulders, OWN } from './shoulders';
import { mendSides } from './sides';

export interface Surroundings {
  /** The parser's regions, over `square`. */
  regions: Mask;
  square: Box;
  kind: Clothing['kind'];
  wearer: Pose | null;
  arms?: ArmCover;
}

/** What may lie over a garment. Hair and straps cross its outline, so the outline is continued under them. */
const DRAPED: number[] = [Region.hair, Region.bag, Region.scarf];
const HELD: number[] = [Region.skin, Region.belt, ...DRAPED];
/** The widest arm or bag that is bridged, as a share of the garment's width. */
const WIDEST = 0.4;

/** Marks each run of held things that has the garment at both ends, unless it only skims the garment's edge. */
function bridge(regions: Mask, hidden: Mask, line: number, downward: boolean, longest: number): void {
  const { width, height, data } = regions;
  const [first, step, count] = downward ? [line, width, height] : [line * width, 1, width];
  const aside = Math.ceil(0.1 * longest) * (downward ? 1 : width);
  let start = -1;
  for (let n = 0; n < count; n++) {
    const i = first + n * step;
    if (data[i] === OWN && data[i - aside] === OWN && data[i + aside] === OWN) {
      if (start >= 0 && n - start <= longest) for (let k = start; k < n; k++) hidden.data[first + k * step] = 255;
      start = n + 1;
    } else if (data[i] !== OWN && !HELD.includes(data[i])) start = -1;
  }
}

/** For each column, the row of a string pulled taut over the garment's top and its mirror image. */
function skylineOf(own: Mask, { x: left, width }: Box): (x: number) => number {
  const topAt = (x: number): number => {
    let y = 0;
    while (y < own.height && !own.data[y * own.width + x]) y++;
    return y;
  };
  const string: [number, number][] = [];
  for (let x = left; x < left + width; x++) {
    const y = Math.min(topAt(x), topAt(2 * left + width - 1 - x));
    while (string.length > 1) {
      const [[x0, y0], [x1, y1]] = string.slice(-2);
      if ((y1 - y0) * (x - x0) < (y - y0) * (x1 - x0)) break;
      string.pop();
    }
    string.push([x, y]);
  }
  return profile(string);
}

/** The garment with where it goes on behind hair, hands and bags, from 0 to 1. */
function wholeShape(regions: Mask, bounds: Box, { kind, wearer, arms }: Surroundings): Field {
  const { width, height, data } = regions;
  const whole = select(regions, [OWN]);
  const skyline = skylineOf(whole, bounds);
  const { index, distance } = nearest(invert(select(regions, DRAPED)));
  for (let i = 0; i < data.length; i++) {
    const beside = data[index[i]] === OWN && distance.data[i] < 0.3 * WIDEST * bounds.width;
    if (data[i] !== OWN && beside && i / width > skyline(i % width)) whole.data[i] = 255;
  }
  if (wearer && arms) coverShoulders(whole, regions, wearer, arms);
  for (let x = 0; x < width; x++) bridge(regions, whole, x, true, WIDEST * bounds.width);
  // Skin between two sides is a hand only low on a top. Elsewhere it is a neck, or a leg in a slit.
  const handsFrom = kind === 'top' || kind === 'outerwear' ? Math.ceil(bounds.y + 0.6 * bounds.height) : height;
  for (let y = handsFrom; y < height; y++) bridge(regions, whole, y, false, 0.6 * WIDEST * bounds.width);
  mendSides(whole, select(regions, HELD), bounds, kind);
  // Skin that a top encloses may be a cut-out. On bottoms it is fingers.
  for (const { value, pixels } of kind === 'trousers' || kind === 'skirt' ? components(whole) : []) {
    if (!value && pixels.every((i) => HELD.includes(data[i]))) for (const i of pixels) whole.data[i] = 255;
  }
  return blur(toField(whole), 0.012 * bounds.width);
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

/** The picture cut out by `matte`, with patches of its `real` cloth wherever the matte has more. */
function patchUp(picture: Picture, real: Field, matte: Field): Picture {
  const untouched = newMask(matte);
  for (let i = 0; i < matte.data.length; i++) untouched.data[i] = matte.data[i] && !real.data[i] ? 0 : 255;
  const cutout = quilt(cutOut(picture, real), untouched, distanceTo(invert(toMask(real))).data, Infinity);
  for (let i = 0; i < matte.data.length; i++) cutout.data[4 * i + 3] = matte.data[i] * 255 + 0.5;
  return cutout;
}

/** Cuts out a worn garment, with cloth of its own pattern wherever its wearer hid it. */
export function restoreHidden(picture: Picture, shown: Field, around: Surroundings): { cutout: Picture; matte: Field } {
  const map = mapOf(shown, around);
  const own = select(map, [OWN]);
  const bounds = boundsOf(own);
  if (!bounds) return { cutout: cutOut(picture, shown), matte: shown };
  const wearer = around.wearer && poseWithin(around.wearer, wholeOf(shown), map);
  const whole = wholeShape(map, bounds, { ...around, wearer });
  const gained = newMask(map);
  for (let i = 0; i < gained.data.length; i++)
    if (whole.data[i] > 0.5 && !own.data[i] && HELD.includes(map.data[i])) gained.data[i] = 255;
  // Slivers along the outline are only the blur's rounding. Round a real gap, hair tips and shadows are replaced too.
  const gaps = dilate(toMask(boxBlur(toField(gained), 2)), 0.035 * bounds.width);
  if (!boundsOf(gaps)) return { cutout: cutOut(picture, shown), matte: shown };

  const replaced = resizeField(blur(toField(gaps), 1.2), shown).data;
  const outline = crispMatte(
    resizeField(
      rasterOf(
        whole,
        whole.data.map((share) => 14 * share - 7),
      ),
      shown,
    ),
  ).data;
  const real = rasterOf(
    shown,
    shown.data.map((share, i) => (replaced[i] > 0.5 ? 0 : share)),
  );
  const matte = rasterOf(
    shown,
    shown.data.map((share, i) => share + (outline[i] - share) * replaced[i]),
  );
  return { cutout: patchUp(picture, real, matte), matte };
}
