import { smoothstep } from '../geometry/scalar';
import { boundsOf } from '../picture/convert';
import { type Mask, type Picture, rasterOf } from '../picture/raster';
import { clipBox, growBox } from '../picture/resize';
import { sample } from '../picture/sample';
import { seededNoise } from './noise';
import { cellAt, flowOf, patchOf, soften } from './patch';

/** How far a strand runs on past the matte's edge, as a share of stature. */
const STRAND = 0.007;
const TAPS = 6;
const noise = seededNoise(4);

/** Combs the edge of a hair matte along the hair, so that it ends in strands wherever `liesOverBody` holds. */
export function withStrands(
  photo: Picture,
  hair: Mask,
  stature: number,
  liesOverBody: (index: number) => boolean,
): Mask {
  const bounds = boundsOf(hair);
  if (!bounds) return hair;
  const { width } = hair;
  const box = clipBox(growBox(bounds, STRAND * stature), hair);
  const cover = patchOf(box, (x, y) => hair.data[y * width + x] / 255, 2);
  const flow = flowOf(
    patchOf(box, (x, y) => Math.log(photo.data[4 * (y * width + x) + 1] + 20), 2),
    0.007 * stature,
    cover,
  );
  const near = soften(cover, 0.5 * STRAND * stature);
  const step = (STRAND * stature) / TAPS;

  const combed = hair.data.slice();
  for (let y = box.y; y < box.y + box.height; y++) {
    for (let x = box.x, index = y * width + x; x < box.x + box.width; x++, index++) {
      if (Math.abs(cellAt(near, x, y) - 0.5) > 0.48 || !liesOverBody(index)) continue;
      const angle = cellAt(flow.angle, x, y);
      const [alongX, alongY] = [step * Math.cos(angle), step * Math.sin(angle)];
      let [share, streak] = [0, 0];
      for (let tap = -TAPS; tap <= TAPS; tap++) {
        share += sample(hair, x + tap * alongX, y + tap * alongY) / 255 / (2 * TAPS + 1);
        streak += noise(0.24 * (x + tap * alongX), 0.24 * (y + tap * alongY)) / Math.sqrt(2 * TAPS + 1);
      }
      combed[index] = 255 * smoothstep(0.1, 1, share + 1.1 * streak * share * (1 - share));
    }
  }
  return rasterOf(hair, combed);
}
