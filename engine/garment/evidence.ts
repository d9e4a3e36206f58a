import { blur } from '../picture/blur';
import { type Field, newField, type Picture } from '../picture/raster';

const LEVELS = 14;
/** Dark colours get finer bins, so that navy cloth differs from its shadow. */
const LEVEL_OF = Uint8Array.from({ length: 256 }, (_, value) => LEVELS * (value / 256) ** 0.7);

/** The share of the chosen pixels in each bin. Some of it spills next door, since light varies. */
function histogramOf(bins: Uint16Array, chosen: (pixel: number) => boolean): Float32Array {
  let counts = new Float32Array(LEVELS ** 3);
  let total = 1;
  for (let pixel = 0; pixel < bins.length; pixel++) {
    if (!chosen(pixel)) continue;
    counts[bins[pixel]]++;
    total++;
  }
  for (const step of [1, LEVELS, LEVELS ** 2]) {
    counts = counts.map((count, bin, all) => count + 0.04 * ((all[bin - step] ?? 0) + (all[bin + step] ?? 0)));
  }
  return counts.map((count) => count / total);
}

/**
 * From −1 where a pixel has a colour of the garment's surroundings only, to 1 where it has one of its interior only.
 * `cloth` is the chance of cloth, at the picture's size.
 */
export function colourEvidence(picture: Picture, cloth: Field): Field {
  const { width, height, data } = picture;
  const bins = new Uint16Array(width * height);
  for (let i = 0; i < bins.length; i++)
    bins[i] = (LEVEL_OF[data[4 * i]] * LEVELS + LEVEL_OF[data[4 * i + 1]]) * LEVELS + LEVEL_OF[data[4 * i + 2]];
  const around = blur(cloth, 0.012 * Math.max(width, height)).data;
  const inside = histogramOf(bins, (pixel) => cloth.data[pixel] > 0.9 && around[pixel] > 0.8);
  const outside = histogramOf(bins, (pixel) => cloth.data[pixel] < 0.3 && around[pixel] > 0.01);
  const evidence = newField(picture);
  for (let i = 0; i < bins.length; i++)
    evidence.data[i] = (inside[bins[i]] - outside[bins[i]]) / (inside[bins[i]] + outside[bins[i]] + 1e-3);
  return evidence;
}
