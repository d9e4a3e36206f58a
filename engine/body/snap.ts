import { clamp } from '../geometry/scalar';
import { components } from '../picture/components';
import { distanceToBorder, STEPS_PER_PIXEL } from '../picture/distance';
import { type Box, type Mask, type Picture, copyOf, rasterOf } from '../picture/raster';
import { Region } from './body';
import { type Chances, CLOTHES, REGION_COUNT, strongest } from './chances';
import { type Contest, contestOf, RIVALS } from './contest';
import { evidence, type Palette, paletteOf, resemblance, spiral, UNSURE } from './palette';
import { contacts } from './strays';

const SURE = 0.8;
/** The power of the parser's chances, against 1 for colour. */
const TRUST = 0.75;
/** How many neighbours the palette of the whole region is worth. */
const PALETTE_WEIGHT = 3;
/** A lead by this factor, on the palettes alone, settles a pixel. */
const CLEAR_LEAD = 12;
const COHESION = 0.55;
const SPECK = 12;

/** The regions, less the pixels near a border or that the parser doubts. */
function surePixels({ regions, pixels, chances }: Contest, margin: number): Mask {
  const toBorder = distanceToBorder(regions).data;
  const sure = copyOf(regions);
  for (let index = 0; index < pixels.length; index++) {
    const pixel = pixels[index];
    if (toBorder[pixel] <= margin * STEPS_PER_PIXEL || chances[RIVALS * index] < SURE) sure.data[pixel] = UNSURE;
  }
  return sure;
}

/** The places in the contest that the palettes leave open. A pixel whose colour belies its region stops being sure. */
function stillOpen({ pixels, rivals, chances }: Contest, palette: Palette, sure: Mask): number[] {
  const open: number[] = [];
  for (let index = 0; index < pixels.length; index++) {
    const pixel = pixels[index];
    const first = RIVALS * index;
    const own = evidence(palette(pixel, rivals[first]), rivals[first], rivals[first]);
    let lead = Infinity;
    for (let k = first + 1; k < first + RIVALS && chances[k] > 0; k++) {
      const odds = chances[first] / chances[k];
      // The power of 0.75, at a fraction of the cost.
      lead = Math.min(
        lead,
        (Math.sqrt(odds * Math.sqrt(odds)) * own) / evidence(palette(pixel, rivals[k]), rivals[k], rivals[first]),
      );
    }
    if (lead < 1) sure.data[pixel] = UNSURE;
    if (lead < CLEAR_LEAD || sure.data[pixel] === UNSURE) open.push(index);
  }
  return open;
}

/** For each rival of each open pixel, the log of its chance times how well the colour fits it, nearby above all. */
function scoreRivals(
  picture: Picture,
  contest: Contest,
  open: number[],
  sure: Mask,
  palette: Palette,
  radius: number,
): Float32Array {
  const { width, height, data } = picture;
  const { pixels, rivals, chances } = contest;
  const offsets = spiral(32, radius);
  const counts = new Float32Array(REGION_COUNT);
  const sums = new Float32Array(REGION_COUNT);
  const scores = new Float32Array(RIVALS * pixels.length);
  for (const index of open) {
    const pixel = pixels[index];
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
    for (let k = RIVALS * index; k < RIVALS * (index + 1); k++) {
      const region = rivals[k];
      scores[k] = -Infinity;
      if (chances[k] === 0) continue;
      const fit = (sums[region] + PALETTE_WEIGHT * palette(pixel, region)) / (counts[region] + PALETTE_WEIGHT);
      scores[k] = TRUST * Math.log(chances[k]) + Math.log(evidence(fit, region, rivals[RIVALS * index]));
    }
  }
  return scores;
}

/** Each open pixel takes its best rival, drawn by its neighbours, and most by those of its own colour. */
function elect(
  { width, data }: Picture,
  before: Mask,
  contest: Contest,
  open: number[],
  scores: Float32Array,
  cohesion: number,
): Mask {
  const { pixels, rivals } = contest;
  const steps = Int32Array.of(
    -2 * width,
    -width - 1,
    -width,
    -width + 1,
    -2,
    -1,
    1,
    2,
    width - 1,
    width,
    width + 1,
    2 * width,
  );
  const pull = new Float32Array(REGION_COUNT);
  const [old, elected] = [before.data, before.data.slice()];
  for (const index of open) {
    const pixel = pixels[index];
    const first = RIVALS * index;
    if (cohesion > 0 && pixel >= 2 * width && pixel < old.length - 2 * width) {
      let inside = true;
      for (let k = 0; k < steps.length && inside; k++) inside = old[pixel + steps[k]] === old[pixel];
      if (inside) continue;
      for (let k = first; k < first + RIVALS; k++) pull[rivals[k]] = 0;
      for (let k = 0; k < steps.length; k++) {
        pull[old[pixel + steps[k]]] += cohesion * (0.35 + Math.sqrt(resemblance(data, pixel, pixel + steps[k])));
      }
    } else if (cohesion > 0) continue;
    let best = first;
    for (let k = first + 1; k < first + RIVALS; k++)
      if (scores[k] + pull[rivals[k]] > scores[best] + pull[rivals[best]]) best = k;
    elected[pixel] = rivals[best];
  }
  return rasterOf(before, elected);
}

/** Islands that colour alone made are look-alikes, unless they are cloth seen through hair or fingers, or a midriff. */
function sinkIslands(regions: Mask, parsed: Mask): void {
  for (const island of components(regions).reverse()) {
    const { value, pixels } = island;
    const least = CLOTHES.includes(value) || value === Region.background ? SPECK : 4 * SPECK;
    if (pixels.length >= least && pixels.some((pixel) => parsed.data[pixel] === value)) continue;
    const touching = contacts(regions, island);
    const around = strongest(touching);
    const atWaist = touching[Region.top] > 0 && touching[Region.trousers] + touching[Region.skirt] > 0;
    if (value === Region.skin && atWaist && pixels.length >= 20 * SPECK) continue;
    if (pixels.length >= SPECK && CLOTHES.includes(value) && (around === Region.skin || around === Region.hair))
      continue;
    for (const pixel of pixels) regions.data[pixel] = around;
  }
}

/** A Region for each pixel of the picture, with the parser's borders moved to where the colours really change. */
export function snapToEdges(picture: Picture, chances: Chances, box: Box): Mask {
  const contest = contestOf(chances, box, picture);
  const cell = box.height / chances.height;
  const sure = surePixels(contest, cell + 0.5);
  const palette = paletteOf(picture, sure, 10 * cell);
  const open = stillOpen(contest, palette, sure);
  const scores = scoreRivals(picture, contest, open, sure, palette, 8 * cell);
  let { regions } = contest;
  for (const cohesion of [0, COHESION, COHESION, COHESION])
    regions = elect(picture, regions, contest, open, scores, cohesion);
  sinkIslands(regions, contest.regions);
  return regions;
}
