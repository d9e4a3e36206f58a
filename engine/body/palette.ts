import { clamp } from '../geometry/scalar';
import type { Mask, Picture } from '../picture/raster';
import { Region } from './body';
import { CLOTHES, REGION_COUNT } from './chances';

/** Marks, among regions, a pixel whose region is in doubt. */
export const UNSURE = REGION_COUNT;

const SWATCHES = 64;
const TOLERANCE = 11;
const DEEPEST_SHADE = 0.3;
const IN_SHADE = 0.3;
const COMMON = 0.12;
/** The fit granted to a colour that a region lacks. Skin has few colours, so an odd one beside cloth is a collar or cuff. */
const FOREIGN = { usually: 0.0004, asTrim: 0.003, asSkin: 0.00005 };

/** Offsets in a sunflower's spiral, denser near the middle, as x and y in turn. */
export function spiral(count: number, radius: number): Int32Array {
  const offsets = new Int32Array(2 * count);
  for (let k = 0; k < count; k++) {
    const reach = 1.5 + (radius - 1.5) * (k / count);
    offsets.set([Math.round(reach * Math.cos(2.39996 * k)), Math.round(reach * Math.sin(2.39996 * k))], 2 * k);
  }
  return offsets;
}

/** From 1 for no difference towards 0. Light and shade count for less than hue. */
function nearness(red: number, green: number, blue: number): number {
  const sum = red + green + blue;
  const root = 1 / (1 + (red * red + green * green + blue * blue - 0.26 * sum * sum) / (TOLERANCE * TOLERANCE));
  return root * root;
}

export const resemblance = (data: Uint8Array, a: number, b: number): number =>
  nearness(data[4 * a] - data[4 * b], data[4 * a + 1] - data[4 * b + 1], data[4 * a + 2] - data[4 * b + 2]);

/** The same, with the swatch dimmed as far as suits the pixel: cloth under a hand or hair lies in their shadow. */
function resemblanceInShade(data: Uint8Array, pixel: number, swatch: number): number {
  const at = 4 * pixel;
  const to = 4 * swatch;
  const light = data[to] ** 2 + data[to + 1] ** 2 + data[to + 2] ** 2 + 1;
  const shade = clamp(
    (data[at] * data[to] + data[at + 1] * data[to + 1] + data[at + 2] * data[to + 2]) / light,
    DEEPEST_SHADE,
    1,
  );
  return (
    shade *
    IN_SHADE *
    nearness(data[at] - shade * data[to], data[at + 1] - shade * data[to + 1], data[at + 2] - shade * data[to + 2])
  );
}

/** Sure pixels of each region. Beside another's cloth they may be tinted or misjudged, so they come from further off. */
function swatchesOf(sure: Mask, nearCloth: (pixel: number) => boolean): Int32Array[] {
  const members = Array.from({ length: REGION_COUNT + 1 }, (): number[] => []);
  for (let pixel = 0; pixel < sure.data.length; pixel += 29) members[sure.data[pixel]].push(pixel);
  for (const region of [Region.hair, Region.skin, ...CLOTHES]) {
    const clean = members[region].filter((pixel) => !nearCloth(pixel));
    if (clean.length > SWATCHES) members[region] = clean;
  }
  return members.map((pixels) =>
    Int32Array.from(
      { length: pixels.length && SWATCHES },
      (_, k) => pixels[Math.floor(((k + 0.5) / SWATCHES) * pixels.length)],
    ),
  );
}

/** How much a pixel resembles the sure pixels of a region, all over the picture. */
export type Palette = (pixel: number, region: number) => number;

/** `known` remembers the answers, by region and by colour in 15 bits. */
function fitOf(data: Uint8Array, swatches: Int32Array[], known: Float32Array, pixel: number, region: number): number {
  const colour = ((data[4 * pixel] >> 3) << 10) | ((data[4 * pixel + 1] >> 3) << 5) | (data[4 * pixel + 2] >> 3);
  if (known[(region << 15) | colour]) return known[(region << 15) | colour];
  const shadowed = region === Region.skin || CLOTHES.includes(region);
  let total = 0;
  for (const swatch of swatches[region])
    total += resemblance(data, pixel, swatch) + (shadowed ? resemblanceInShade(data, pixel, swatch) : 0);
  // A region with no sure pixel could be any colour.
  return (known[(region << 15) | colour] = total / SWATCHES || 0.01);
}

export function paletteOf({ width, data }: Picture, sure: Mask, tintReach: number): Palette {
  const around = spiral(20, tintReach);
  const steps = Array.from({ length: around.length / 2 }, (_, k) => around[2 * k + 1] * width + around[2 * k]);
  const nearCloth = (pixel: number): boolean =>
    steps.some((step) => sure.data[pixel + step] !== sure.data[pixel] && CLOTHES.includes(sure.data[pixel + step]));
  return fitOf.bind(null, data, swatchesOf(sure, nearCloth), new Float32Array(REGION_COUNT << 15));
}

/**
 * What a colour's fit says for a region, where the parser saw `parsed`. Whether a colour occurs in a region says more
 * than how often: white stripes are no less a shirt's for a white wall.
 */
export function evidence(fit: number, region: number, parsed: number): number {
  if (parsed !== Region.skin) return (fit + FOREIGN.usually) / (fit + COMMON);
  return (fit + (CLOTHES.includes(region) ? FOREIGN.asTrim : FOREIGN.asSkin)) / (fit + COMMON);
}
