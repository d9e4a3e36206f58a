import { clamp } from '../geometry/scalar';
import { type Box, type Mask, newMask, type Size } from '../picture/raster';
import { Region } from './body';
import { type Chances, CLOTHES, likeliestRegions, REGION_COUNT } from './chances';

export const RIVALS = 3;
const LEAST_CHANCE = 0.004;
/** Cloth shows between fingers and strands of hair, where the parser is too coarse to give it any chance. */
const NEARBY_CLOTH = { cells: 7, chance: 0.01 };
/** So does a strip of skin between a top and what is worn below it. */
const MIDRIFF_CHANCE = 0.02;
const BOTTOMS = (1 << Region.trousers) | (1 << Region.skirt);

/** The parser's belief at the picture's size. */
export interface Contest {
  /** The likeliest region of every pixel. */
  regions: Mask;
  /** The pixels that could be another region. */
  pixels: Int32Array;
  /** For each of those, its likeliest regions, best first. */
  rivals: Uint8Array;
  /** The rivals' chances; 0 where there are fewer. */
  chances: Float32Array;
}

/** Joins the bits of each cell with those of the cells within `reach`. */
function spread(bits: Uint16Array, { width, height }: Size, reach: number): Uint16Array {
  const [across, both] = [new Uint16Array(bits.length), new Uint16Array(bits.length)];
  for (let cell = 0; cell < bits.length; cell++) {
    const x = cell % width;
    for (let step = Math.max(-reach, -x); step <= Math.min(reach, width - 1 - x); step++)
      across[cell] |= bits[cell + step];
  }
  for (let cell = 0; cell < bits.length; cell++) {
    const y = (cell / width) | 0;
    for (let step = Math.max(-reach, -y); step <= Math.min(reach, height - 1 - y); step++)
      both[cell] |= across[cell + step * width];
  }
  return both;
}

/** The chances with nearby cloth given its due, and for each cell one bit for every region worth weighing. */
function candidatesOf(chances: Chances): { data: Float32Array; bits: Uint16Array } {
  const data = chances.data.slice();
  const coarse = likeliestRegions(chances).data;
  const nearby = spread(
    Uint16Array.from(coarse, (region) => 1 << region),
    chances,
    NEARBY_CLOTH.cells,
  );
  const bits = new Uint16Array(coarse.length);
  for (let cell = 0, first = 0; cell < coarse.length; cell++, first += REGION_COUNT) {
    if (coarse[cell] !== Region.background) {
      for (const cloth of CLOTHES) if (nearby[cell] & (1 << cloth)) data[first + cloth] += NEARBY_CLOTH.chance;
      if (nearby[cell] & (1 << Region.top) && nearby[cell] & BOTTOMS) data[first + Region.skin] += MIDRIFF_CHANCE;
    }
    for (let region = 0; region < REGION_COUNT; region++)
      if (data[first + region] > LEAST_CHANCE) bits[cell] |= 1 << region;
  }
  return { data, bits };
}

/** Enlarges the chances, which cover `box` of a picture of this size. All beyond the box is background. */
export function contestOf(coarse: Chances, box: Box, size: Size): Contest {
  const { width, height } = coarse;
  const { data, bits } = candidatesOf(coarse);
  const regions = newMask(size);
  const pixels = new Int32Array(box.width * box.height);
  const [rivals, chances] = [new Uint8Array(RIVALS * pixels.length), new Float32Array(RIVALS * pixels.length)];
  let count = 0;
  for (let y = 0; y < box.height; y++) {
    const v = clamp(((y + 0.5) * height) / box.height - 0.5, 0, height - 1.001);
    const down = v - (v | 0);
    for (let x = 0; x < box.width; x++) {
      const u = clamp(((x + 0.5) * width) / box.width - 0.5, 0, width - 1.001);
      const pixel = (box.y + y) * size.width + box.x + x;
      const cell = (v | 0) * width + (u | 0);
      let open = bits[cell] | bits[cell + 1] | bits[cell + width] | bits[cell + width + 1];
      if ((open & (open - 1)) === 0) {
        regions.data[pixel] = 31 - Math.clz32(open);
        continue;
      }
      const across = u - (u | 0);
      const first = RIVALS * count;
      while (open) {
        const region = 31 - Math.clz32(open);
        open ^= 1 << region;
        const upper = cell * REGION_COUNT + region;
        const lower = upper + width * REGION_COUNT;
        const top = data[upper] + (data[upper + REGION_COUNT] - data[upper]) * across;
        const chance = top + (data[lower] + (data[lower + REGION_COUNT] - data[lower]) * across - top) * down;
        for (let place = first + RIVALS - 1; place >= first && chance > chances[place]; place--) {
          if (place < first + RIVALS - 1) {
            chances[place + 1] = chances[place];
            rivals[place + 1] = rivals[place];
          }
          chances[place] = chance;
          rivals[place] = region;
        }
      }
      regions.data[pixel] = rivals[first];
      pixels[count++] = pixel;
    }
  }
  return { regions, pixels: pixels.subarray(0, count), rivals, chances };
}
