import { clamp } from '../geometry/scalar';
import { components } from '../picture/components';
import { distanceTo } from '../picture/distance';
import { type Box, type Mask, newMask, type Picture } from '../picture/raster';
import { type Chances, likeliestRegions, REGION_COUNT, strongest } from './chances';
import { paletteOf, resemblance, spiral, UNSURE } from './palette';
import { contacts } from './strays';

const RIVALS = 3;
const CERTAIN = 0.992;
const LEAST_CHANCE = 0.004;
const SURE = 0.8;
/** How much the parser's chances count against colour. */
const TRUST = 0.8;
/** How many neighbours the palette of the whole region is worth. */
const PALETTE_WEIGHT = 3;
const COHESION = 0.55;
const SPECK = 14;

/** The pixels whose region is open, each with its likeliest regions and their scores in logs. */
interface Contest {
  pixels: number[];
  rivals: number[];
  scores: number[];
}

/** Brings the chances, which cover `box`, to the picture's size. */
function enlarge(chances: Chances, box: Box, regions: Mask, sure: Mask): Contest {
  const contest: Contest = { pixels: [], rivals: [], scores: [] };
  const { width, height, data } = chances;
  const coarse = likeliestRegions(chances).data;
  const mixed = new Float32Array(REGION_COUNT);
  for (let y = 0; y < box.height; y++) {
    const v = clamp(((y + 0.5) * height) / box.height - 0.5, 0, height - 1.001);
    for (let x = 0; x < box.width; x++) {
      const u = clamp(((x + 0.5) * width) / box.width - 0.5, 0, width - 1.001);
      const pixel = (box.y + y) * regions.width + box.x + x;
      const cell = (v | 0) * width + (u | 0);
      const [upper, lower] = [cell * REGION_COUNT, (cell + width) * REGION_COUNT];
      const own = coarse[cell];
      if (
        Math.min(
          data[upper + own],
          data[upper + REGION_COUNT + own],
          data[lower + own],
          data[lower + REGION_COUNT + own],
        ) > CERTAIN
      ) {
        regions.data[pixel] = sure.data[pixel] = own;
        continue;
      }
      const [across, down] = [u - (u | 0), v - (v | 0)];
      for (let r = 0; r < REGION_COUNT; r++) {
        const top = data[upper + r] * (1 - across) + data[upper + REGION_COUNT + r] * across;
        mixed[r] = top * (1 - down) + (data[lower + r] * (1 - across) + data[lower + REGION_COUNT + r] * across) * down;
      }
      const best = strongest(mixed);
      regions.data[pixel] = best;
      sure.data[pixel] = mixed[best] > SURE ? best : UNSURE;
      const bestChance = mixed[best];
      mixed[best] = 0;
      if (mixed[strongest(mixed)] < LEAST_CHANCE) continue;
      mixed[best] = bestChance;
      contest.pixels.push(pixel);
      for (let k = 0; k < RIVALS; k++) {
        const rival = strongest(mixed);
        contest.rivals.push(rival);
        contest.scores.push(mixed[rival] < LEAST_CHANCE ? -Infinity : TRUST * Math.log(mixed[rival]));
        mixed[rival] = 0;
      }
    }
  }
  return contest;
}

export function distanceToBorder(regions: Mask): Float32Array {
  const { width, data } = regions;
  const border = newMask(regions);
  for (let pixel = 0; pixel < data.length; pixel++) {
    if (pixel % width > 0 && data[pixel] !== data[pixel - 1]) border.data[pixel] = border.data[pixel - 1] = 255;
    if (pixel >= width && data[pixel] !== data[pixel - width]) border.data[pixel] = border.data[pixel - width] = 255;
  }
  return distanceTo(border).data;
}

/** Adds to each rival's score how well the pixel's colour fits that region, nearby above all. */
function weighColours(picture: Picture, sure: Mask, { pixels, rivals, scores }: Contest, radius: number): void {
  const { width, height, data } = picture;
  const palette = paletteOf(picture, sure);
  const offsets = spiral(48, radius);
  const counts = new Float32Array(REGION_COUNT + 1);
  const sums = new Float32Array(REGION_COUNT + 1);
  pixels.forEach((pixel, index) => {
    const x = pixel % width;
    const y = (pixel - x) / width;
    for (let k = RIVALS * index; k < RIVALS * (index + 1); k++) counts[rivals[k]] = sums[rivals[k]] = 0;
    for (let k = 0; k < offsets.length; k += 2) {
      const other = clamp(y + offsets[k + 1], 0, height - 1) * width + clamp(x + offsets[k], 0, width - 1);
      const region = sure.data[other];
      if (region === UNSURE) continue;
      counts[region]++;
      sums[region] += resemblance(data, pixel, other);
    }
    for (let k = RIVALS * index; k < RIVALS * (index + 1) && scores[k] > -Infinity; k++) {
      const region = rivals[k];
      scores[k] += Math.log(
        (sums[region] + PALETTE_WEIGHT * palette(pixel, region)) / (counts[region] + PALETTE_WEIGHT),
      );
    }
  });
}

/** Each pixel takes its best rival, drawn by neighbours of its own colour. */
function elect({ data }: Picture, regions: Mask, { pixels, rivals, scores }: Contest, cohesion: number): void {
  const { width } = regions;
  const steps = [-2 * width, -width - 1, -width, -width + 1, -2, -1, 1, 2, width - 1, width, width + 1, 2 * width];
  const pull = new Float32Array(REGION_COUNT);
  const before = regions.data.slice();
  pixels.forEach((pixel, index) => {
    const first = RIVALS * index;
    const inside = pixel >= 2 * width && pixel < before.length - 2 * width;
    for (let k = first; k < first + RIVALS; k++) pull[rivals[k]] = 0;
    if (cohesion > 0 && inside) {
      let alone = true;
      for (let k = 0; k < steps.length && alone; k++) alone = before[pixel + steps[k]] === before[pixel];
      if (alone) return;
      for (const step of steps)
        pull[before[pixel + step]] += cohesion * (0.35 + Math.sqrt(resemblance(data, pixel, pixel + step)));
    }
    let best = first;
    for (let k = first + 1; k < first + RIVALS; k++)
      if (scores[k] + pull[rivals[k]] > scores[best] + pull[rivals[best]]) best = k;
    regions.data[pixel] = rivals[best];
  });
}

/** A Region for each pixel of the picture, with the parser's borders moved to where the colours really change. */
export function snapToEdges(picture: Picture, chances: Chances, box: Box): Mask {
  const [regions, sure] = [newMask(picture), newMask(picture)];
  const contest = enlarge(chances, box, regions, sure);
  const cell = box.height / chances.height;
  const toBorder = distanceToBorder(regions);
  for (let pixel = 0; pixel < toBorder.length; pixel++) if (toBorder[pixel] < cell) sure.data[pixel] = UNSURE;
  weighColours(picture, sure, contest, 8 * cell);
  for (const cohesion of [0, COHESION, COHESION, COHESION]) elect(picture, regions, contest, cohesion);
  for (const speck of components(regions).filter(({ pixels }) => pixels.length < SPECK)) {
    const heir = strongest(contacts(regions, speck));
    for (const pixel of speck.pixels) regions.data[pixel] = heir;
  }
  return regions;
}
