import type { Models } from '../models/models';
import type { Features } from '../models/backbone';
import { type Mask, newMask, type Size, rasterOf } from '../picture/raster';
import { Region } from './body';

export const REGION_COUNT = Object.keys(Region).length;
export const CLOTHES: readonly number[] = [Region.top, Region.outerwear, Region.dress, Region.trousers, Region.skirt];

/** What the parser believes: for each cell, the chance of each Region, interleaved. */
export interface Chances extends Size {
  data: Float32Array;
}

/** At half the size of the picture that the features came from, whose sides must be multiples of 28. */
export async function regionChances(models: Models, { features, image }: Features): Promise<Chances> {
  const { logits } = await (await models.head('person')).run({ features, image });
  const [, , height, width] = logits.dims;
  const planes = logits.data as Float32Array;
  const area = width * height;
  const data = new Float32Array(area * REGION_COUNT);
  for (let cell = 0, first = 0; cell < area; cell++, first += REGION_COUNT) {
    let total = 0;
    for (let region = 0; region < REGION_COUNT; region++) {
      total += data[first + region] = Math.exp(Math.min(planes[region * area + cell], 60));
    }
    for (let region = 0; region < REGION_COUNT; region++) data[first + region] /= total;
  }
  return rasterOf({ width, height }, data);
}

/** The index of the largest of a Region's worth of values. */
export function strongest(values: ArrayLike<number>, first = 0): number {
  let best = 0;
  for (let region = 1; region < REGION_COUNT; region++)
    if (values[first + region] > values[first + best]) best = region;
  return best;
}

export function likeliestRegions(chances: Chances): Mask {
  const regions = newMask(chances);
  for (let cell = 0; cell < regions.data.length; cell++)
    regions.data[cell] = strongest(chances.data, cell * REGION_COUNT);
  return regions;
}

/** Hands one region's chance in a cell to another. */
export function moveChance({ data }: Chances, cell: number, from: number, to: number): void {
  data[cell * REGION_COUNT + to] += data[cell * REGION_COUNT + from];
  data[cell * REGION_COUNT + from] = 0;
}
