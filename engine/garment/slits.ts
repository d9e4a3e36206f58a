import { middle, span } from '../geometry/point';
import { smoothstep } from '../geometry/scalar';
import { blur } from '../picture/blur';
import { components } from '../picture/components';
import { type Field, type Mask, newMask, type Picture, rasterOf } from '../picture/raster';
import { type Bodice, Part } from './garment';
import { gap, rimColour } from './ground';
import type { Look } from './look';
import { SURE } from './matte';
import { SLEEVE_OF } from './sketch';

/** As a share of the chest's width. */
const WIDEST_SLIVER = 0.1;
/** A slit is at least this share of the picture's height long, and within this many levels of the ground. */
const [SHORTEST_SLIT, GROUND_TOLERANCE] = [0.025, 5];

/** Up to 1 where a sleeve meets the front. The ground may show there in a slit too fine for the head. */
export function slitsOf({ layers: { front, sleeve }, worn }: Look): Field {
  const [fronts, sleeves] = [front, sleeve].map((layer) => blur(layer, 2.5).data);
  return rasterOf(
    front,
    fronts.map((share, cell) => (worn < 0.5 ? smoothstep(0.04, 0.16, share * sleeves[cell]) : 0)),
  );
}

/** Clears from a packshot's outline, in place, the slits where its ground shows between sleeve and front. */
export function openSlits(outline: Field, slits: Field, picture: Picture): void {
  const { width, height, data } = outline;
  const ground = rimColour(picture);
  const bare = newMask(outline);
  let [tried, alike] = [0, 0];
  for (let y = 0, at = 0; y < height; y++) {
    const row = Math.floor(((y + 0.5) * picture.height) / height) * picture.width;
    for (let x = 0; x < width; x++, at++) {
      const near = slits.data[at] > 0.1;
      if (data[at] < 0 || (!near && at % 13)) continue;
      const isGround = gap(picture, row + Math.floor(((x + 0.5) * picture.width) / width), ground) < GROUND_TOLERANCE;
      if (near) bare.data[at] = Number(isGround);
      else [tried, alike] = [tried + 1, alike + Number(isGround)];
    }
  }
  // White stripes on a white ground would pass for slits.
  if (alike > 0.015 * tried) return;
  for (const { value, pixels, box } of components(bare)) {
    if (!value || box.height < Math.max(SHORTEST_SLIT * height, 2 * box.width)) continue;
    for (const at of pixels) data.fill(-SURE, Math.max(0, at - 1), at + 2);
  }
}

/** The stretches of cloth on a row of the cutout, as pixels from one up to another. */
function stretchesOn({ width, data }: Picture, y: number): [from: number, to: number][] {
  const stretches: [number, number][] = [];
  for (let at = y * width, from = at, end = at + width; at <= end; at++) {
    if (at < end && data[4 * at + 3] > 127) continue;
    if (at > from) stretches.push([from, at]);
    from = at + 1;
  }
  return stretches;
}

/** Moves the border of front and sleeve, in place, onto the slit between them, which can be too fine for the head. */
export function partAtSlits(cutout: Picture, parts: Mask, { armpit, sleeves }: Bodice): void {
  const sliver = WIDEST_SLIVER * span(armpit);
  for (let y = Math.ceil(Math.max(armpit.left.y, armpit.right.y)); y < cutout.height; y++) {
    const stretches = stretchesOn(cutout, y);
    for (let next = 1; next < stretches.length; next++) {
      const [[start, gapFrom], [gapTo, end]] = [stretches[next - 1], stretches[next]];
      const side = gapFrom % cutout.width < middle(armpit).x ? 'left' : 'right';
      const from = Math.round(Math.max(gapFrom - sliver, (start + gapFrom) / 2));
      const to = Math.round(Math.min(gapTo + sliver, (gapTo + end) / 2));
      const [before, after] = side === 'left' ? [SLEEVE_OF.left, Part.front] : [Part.front, SLEEVE_OF.right];
      if (!sleeves[side] || parts.data[from] !== before || parts.data[to] !== after) continue;
      parts.data.fill(before, from, (gapFrom + gapTo) / 2).fill(after, (gapFrom + gapTo) / 2, to);
    }
  }
}
