import { Region, type Body } from '../body/body';
import { LOWER_WEAR, UPPER_WEAR } from '../fit/worn';
import { smoothstep } from '../geometry/scalar';
import { blur } from '../picture/blur';
import { select, toField } from '../picture/convert';
import { nearest } from '../picture/distance';
import type { Picture } from '../picture/raster';
import { wholeOf } from '../picture/resize';
import { Owner, type SkinMap } from './bare/skinMap';
import { brightness, colourAt, eachChannel, medianColour, pixelsWhere, type Colour } from './light';
import { spread } from './stage';

/** Pixels of hair and skin that the clothes tint, with the colours that they would have without them. */
export interface Spill {
  pixels: Int32Array;
  /** RGBA. */
  colours: Uint8Array;
}

/** How far from the clothes their colour gets, as a share of stature. */
const SPILL_REACH = { hair: 0.04, skin: 0.014 };
/** Hues closer than this cannot be told apart. */
const DISTINCT = 40;
const CELL = 6;

function hueOf(colour: Colour): Colour {
  const level = brightness(colour);
  return eachChannel((c) => colour[c] - level);
}

const inner = (a: Colour, b: Colour): number => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];

/**
 * Finds the clothes' colour in the hair over them and in the skin beside them, by its hue.
 * Hair that is partly cloth is thinned, and skin that is mostly cloth, as between fingers, is relabelled.
 */
export function unmixClothes(photo: Picture, body: Body, skin: SkinMap, stature: number): { body: Body; spill: Spill } {
  const { width } = photo;
  const [regions, hair] = [body.regions.data.slice(), body.hair.data.slice()];
  const clothes = select(body.regions, [...UPPER_WEAR, ...LOWER_WEAR]);
  const { distance, index: closest } = nearest(clothes);
  const cloth = spread(wholeOf(photo), CELL, (x, y) =>
    clothes.data[y * width + x] && !hair[y * width + x] ? colourAt(photo, y * width + x) : undefined,
  );
  const clearHair = pixelsWhere(
    hair.length,
    (index) => hair[index] > 245 && distance.data[index] > 0.5 * SPILL_REACH.hair * stature,
  );
  const hairHue = hueOf(medianColour(clearHair.map((index) => colourAt(photo, index))));
  const skinHue = hueOf(skin.tone);

  const [pixels, colours]: number[][] = [[], []];
  for (let index = 0; cloth && index < regions.length; index++) {
    const isHair = regions[index] === Region.hair || (hair[index] > 0 && clothes.data[index] > 0);
    const reach = stature * (isHair ? SPILL_REACH.hair : skin.owners.data[index] > Owner.head ? SPILL_REACH.skin : 0);
    if (distance.data[index] >= reach) continue;
    const own = isHair ? hairHue : skinHue;
    const clothHue = hueOf(
      colourAt(cloth, Math.floor(index / width / CELL) * cloth.width + Math.floor((index % width) / CELL)),
    );
    const towards = eachChannel((c) => clothHue[c] - own[c]);
    // Black, white and grey cloth tint nothing, though shadows and highlights lean their way.
    if (!(Math.min(inner(towards, towards), inner(clothHue, clothHue)) > DISTINCT ** 2)) continue;
    const colour = colourAt(photo, index);
    const hue = hueOf(colour);
    const share =
      inner(
        eachChannel((c) => hue[c] - own[c]),
        towards,
      ) / inner(towards, towards);
    const tint =
      share * smoothstep(0.04, isHair ? 0.1 : 0.25, share) * smoothstep(reach, 0.7 * reach, distance.data[index]);
    if (tint <= 0) continue;
    if (isHair) hair[index] *= smoothstep(0.85, 0.1, tint);
    if (tint > 0.7) regions[index] = body.regions.data[closest[index]];
    pixels.push(index);
    colours.push(...eachChannel((c) => colour[c] - tint * towards[c]), 255);
  }
  // Thin dark scraps on the clothes are the shadows of seams and collars more often than hair.
  const thickness = blur(toField(body.hair), 0.006 * stature).data;
  for (let index = 0; index < hair.length; index++) {
    if (!hair[index] || distance.data[index] > 0.008 * stature) continue;
    hair[index] *= smoothstep(0.2, 0.5, thickness[index]);
    if (regions[index] === Region.hair && thickness[index] < 0.3) regions[index] = body.regions.data[closest[index]];
  }
  for (const index of pixels) if (regions[index] !== Region.skin) skin.owners.data[index] = Owner.none;
  return {
    body: { ...body, regions: { ...body.regions, data: regions }, hair: { ...body.hair, data: hair } },
    spill: { pixels: Int32Array.from(pixels), colours: new Uint8Array(Uint8ClampedArray.from(colours)) },
  };
}
