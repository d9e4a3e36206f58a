import { poseWithin } from '../body/pose';
import { bothSides, middle, OUTWARD, type Pair, type Point, span } from '../geometry/point';
import { bell, clamp, mix } from '../geometry/scalar';
import { newMask, newPicture, type Picture } from '../picture/raster';
import { samplePicture } from '../picture/sample';
import type { Clothing } from './garment';

/** From waist to crotch, in widths of the waist: the least that is believed, and what is made up otherwise. */
const [LEAST_RISE, USUAL_RISE] = [0.42, 0.7];
/** How much narrower the new waist is than the cloth that shows, on each side. */
const NARROWING = 0.05;
const BAND = 0.09;

/** The x of each leg's edges on a row. */
function thighsAt({ width, height, data }: Picture, y: number, fork: number): Pair<{ outer: number; inner: number }> {
  const solid = [...Array(width).keys()].filter((x) => data[4 * (Math.min(y, height - 1) * width + x) + 3] > 127);
  const [left, right] = [solid.filter((x) => x < fork), solid.filter((x) => x >= fork)];
  return {
    left: { outer: left[0] ?? fork, inner: left.at(-1) ?? fork },
    right: { outer: right.at(-1) ?? fork, inner: right[0] ?? fork },
  };
}

/** The light on a waistband, a fly and two pockets. The place is in widths of the waist, from the middle of its top. */
function seamShade(across: number, down: number): number {
  const seam = (off: number): number => 0.22 * bell(off, 0.014, 0.007) - 0.45 * bell(off, 0, 0.008);
  if (down < BAND) return 1 + seam(BAND - down) + seam(across);
  const fly = down < 0.38 ? across - 0.075 : Math.hypot(across, down - 0.38) - 0.075;
  const pocket = Math.hypot(0.46 - Math.abs(across), 1.3 * (down - BAND)) - 0.2;
  return 1 + seam(BAND - down) + seam(across) + (across > 0 ? 0.6 * seam(fly) : 0) + seam(pocket);
}

/** Continues trousers upward with a reflection of their thighs, where their wearer's top hid them down to near the crotch. */
export function withFullRise(clothing: Clothing): Clothing {
  const { cutout, waist, legs, wearer } = clothing;
  if (!waist || !legs || legs.crotch.y - middle(waist).y > LEAST_RISE * span(waist)) return clothing;
  const wide = span(waist);
  const added = Math.max(0, Math.ceil(USUAL_RISE * wide - legs.crotch.y));
  const lowered = ({ x, y }: Point): Point => ({ x, y: y + added });
  const size = { width: cutout.width, height: cutout.height + added };
  const taller = newPicture(size);
  taller.data.set(cutout.data, 4 * added * size.width);

  const corners = bothSides((side) => ({ x: waist[side].x - OUTWARD[side] * NARROWING * wide, y: 4 }));
  // The cloth just under the top's hem is in its shadow, so it is replaced too.
  const join = Math.min(Math.ceil(Math.max(waist.left.y, waist.right.y, legs.crotch.y) + 0.03 * wide), cutout.height);
  const shown = thighsAt(cutout, join, legs.crotch.x);
  const colour = new Float32Array(4);
  for (let y = 0; y < join + added; y++) {
    const up = join + added - y;
    const from = Math.min(join + up, cutout.height - 1);
    const thighs = thighsAt(cutout, from, legs.crotch.x);
    for (let x = 0, at = 4 * y * size.width; x < size.width; x++, at += 4) {
      const side = x < legs.crotch.x ? 'left' : 'right';
      const outer = mix(shown[side].outer, corners[side].x, up / (join + added));
      const inner = mix(shown[side].inner, legs.crotch.x, Math.min(up / (join - legs.crotch.y), 1));
      const share = clamp((x - inner) / (outer - inner || 1), 0, 1);
      samplePicture(cutout, mix(thighs[side].inner, thighs[side].outer, share), from, colour);
      const shade = seamShade((x - legs.crotch.x) / wide, (y - corners[side].y) / wide);
      for (let c = 0; c < 3; c++) taller.data[at + c] = Math.min(255, colour[c] * shade);
      const within = Math.min(OUTWARD[side] * (outer - x), OUTWARD[side] * (x - inner) + 1);
      taller.data[at + 3] = y < corners[side].y ? 0 : 255 * clamp(within, 0, 1);
    }
  }
  const cuffs = bothSides((side) => ({
    outer: lowered(legs.cuffs[side].outer),
    inner: lowered(legs.cuffs[side].inner),
  }));
  return {
    ...clothing,
    cutout: taller,
    parts: newMask(size),
    waist: corners,
    legs: { crotch: lowered(legs.crotch), cuffs },
    wearer: wearer && poseWithin(wearer, { x: 0, y: -added, ...size }, size),
  };
}
