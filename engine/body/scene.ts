import { clamp, smoothstep } from '../geometry/scalar';
import { boxBlur } from '../picture/blur';
import { toField, where } from '../picture/convert';
import { distanceTo } from '../picture/distance';
import { fillPicture } from '../picture/fill';
import { quilt } from '../picture/quilt';
import { type Mask, newMask, type Picture } from '../picture/raster';

/** From 0 on a bare wall to 1 in a busy scene, by the real pixels nearby. */
function busyness(picture: Picture, real: Mask, radius: number): Float32Array {
  const { width, data } = picture;
  const edges = newMask(picture);
  for (let pixel = 3 * width; pixel < real.data.length; pixel++) {
    if (!real.data[pixel] || !real.data[pixel - 3] || !real.data[pixel - 3 * width]) continue;
    const green = data[4 * pixel + 1];
    const change = Math.abs(green - data[4 * (pixel - 3) + 1]) + Math.abs(green - data[4 * (pixel - 3 * width) + 1]);
    edges.data[pixel] = clamp(change - 4, 0, 12);
  }
  const [amount, seen] = [edges, real].map((mask) => boxBlur(toField(mask), radius).data);
  return amount.map((value, pixel) => smoothstep(0.25, 0.8, (255 * value) / (seen[pixel] + 0.01)));
}

/** The picture with the person painted out: smoothly on a plain wall, and with patches of the scene elsewhere. */
export function paintOut(picture: Picture, person: Mask, unit: number): Picture {
  const toPerson = distanceTo(where(person, (share) => share > 24)).data;
  // Blur, sharpening and JPEG all carry the person's colour a few pixels into the scene.
  const margin = 3 + 0.012 * unit;
  const real = newMask(picture);
  for (let pixel = 0; pixel < toPerson.length; pixel++) real.data[pixel] = toPerson[pixel] > margin ? 255 : 0;
  const scene = fillPicture(picture, real);
  const busy = busyness(picture, real, 0.45 * unit);
  if (!busy.some((share, pixel) => share > 0.2 && !real.data[pixel])) return scene;
  const quilted = quilt(scene, real, toPerson, 0.4 * unit).data;
  for (let pixel = 0; pixel < busy.length; pixel++) {
    if (real.data[pixel]) continue;
    for (let c = 4 * pixel; c < 4 * pixel + 3; c++)
      scene.data[c] += Math.round((quilted[c] - scene.data[c]) * busy[pixel]);
  }
  return scene;
}
