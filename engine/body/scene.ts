import { clamp, smoothstep } from '../geometry/scalar';
import { boxBlur } from '../picture/blur';
import { where } from '../picture/convert';
import { distanceToBorder, STEPS_PER_PIXEL } from '../picture/distance';
import { fillPicture } from '../picture/fill';
import { quilt } from '../picture/quilt';
import { type Field, type Mask, newField, newMask, type Picture, rasterOf } from '../picture/raster';
import { sample } from '../picture/sample';

const BLOCK = 8;
const GAP = 3;

/** For each block of pixels, from 0 on a bare wall to 1 in a busy scene, by the real pixels within `radius`. */
function busyness({ width, height, data }: Picture, real: Mask, radius: number): Field {
  const size = { width: Math.ceil(width / BLOCK), height: Math.ceil(height / BLOCK) };
  const [edges, seen] = [newField(size), newField(size)];
  for (let y = GAP; y < height; y += 2) {
    for (let x = GAP; x < width; x += 2) {
      const pixel = y * width + x;
      const [left, above] = [pixel - GAP, pixel - GAP * width];
      if (!real.data[pixel] || !real.data[left] || !real.data[above]) continue;
      const green = data[4 * pixel + 1];
      const change = Math.abs(green - data[4 * left + 1]) + Math.abs(green - data[4 * above + 1]);
      const block = Math.floor(y / BLOCK) * size.width + Math.floor(x / BLOCK);
      edges.data[block] += clamp(change - 4, 0, 12);
      seen.data[block]++;
    }
  }
  const [amount, count] = [edges, seen].map((field) => boxBlur(field, radius / BLOCK).data);
  return rasterOf(
    size,
    amount.map((value, block) => smoothstep(0.25, 0.8, value / (count[block] + 2))),
  );
}

/** The picture with the person painted out: smoothly on a plain wall, and with patches of the scene elsewhere. */
export function paintOut(picture: Picture, person: Mask, unit: number): Picture {
  const { width, height } = picture;
  const hole = where(person, (share) => share > 24);
  const toOutline = distanceToBorder(hole).data;
  // Blur, sharpening and JPEG all carry the person's colour a few pixels into the scene.
  const margin = 3 + 0.012 * unit;
  const [real, toHole] = [newMask(picture), new Float32Array(width * height)];
  for (let pixel = 0; pixel < toHole.length; pixel++) {
    if (!hole.data[pixel]) toHole[pixel] = toOutline[pixel] / STEPS_PER_PIXEL;
    if (toHole[pixel] > margin) real.data[pixel] = 255;
  }
  const scene = fillPicture(picture, real);
  const busy = busyness(picture, real, 0.45 * unit);
  if (busy.data.every((share) => share < 0.2)) return scene;
  const quilted = quilt(scene, real, toHole, 0.4 * unit).data;
  for (let y = 0, pixel = 0; y < height; y++) {
    for (let x = 0; x < width; x++, pixel++) {
      if (real.data[pixel]) continue;
      const share = sample(busy, x / BLOCK, y / BLOCK);
      for (let c = 4 * pixel; c < 4 * pixel + 3; c++) scene.data[c] += Math.round((quilted[c] - scene.data[c]) * share);
    }
  }
  return scene;
}
