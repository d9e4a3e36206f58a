import { Region, type Body } from '../body/body';
import { ArmLevel } from '../fit/figure/proportions';
import { LOWER_WEAR, UPPER_WEAR } from '../fit/worn';
import { profile, steps } from '../geometry/curve';
import { mix, smoothstep } from '../geometry/scalar';
import { components } from '../picture/components';
import { boundsOf, select, toMask, where } from '../picture/convert';
import { nearest, type Nearest } from '../picture/distance';
import { type Picture, rasterOf } from '../picture/raster';
import { clipBox, growBox, wholeOf } from '../picture/resize';
import { LEVEL_STEPS, Owner, type SkinMap } from './bare/skinMap';
import { brightness, colourAt, eachChannel, medianColour, pixelsWhere, type Colour } from './light';
import { cellAt, patchOf, soften } from './patch';
import { spread } from './stage';
import { withStrands } from './strands';

/** Pixels of hair and skin that the clothes tint, with the colours that they would have without them. */
export interface Spill {
  pixels: Int32Array;
  /** RGBA. */
  colours: Uint8Array;
}

/** How far from the clothes their colour gets, as a share of stature. */
export const SPILL_REACH = { hair: 0.04, skin: 0.032 };
/** Hues closer than this cannot be told apart. */
const DISTINCT = { inLight: 36, inShade: 13 };
const FINGERS = (ArmLevel.wrist + 0.035) * LEVEL_STEPS;
const SHADES = 8;
const CELL = 6;

const GREY: Colour = [1, 1, 1];

/** One colour plus a multiple of another. */
const plus = (a: Colour, b: Colour, times: number): Colour => [
  a[0] + b[0] * times,
  a[1] + b[1] * times,
  a[2] + b[2] * times,
];
const hueOf = (colour: Colour): Colour => plus(colour, GREY, -brightness(colour));
const inner = (a: Colour, b: Colour): number => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];

/** The hue that some pixels have at each brightness. */
function hueByShade(photo: Picture, pixels: number[]): (level: number) => Colour {
  const colours = pixels.map((index) => colourAt(photo, index)).sort((a, b) => brightness(a) - brightness(b));
  const shades = steps(SHADES, (_, at) =>
    medianColour(colours.slice((at * colours.length) / SHADES, ((at + 1) * colours.length) / SHADES)),
  );
  const channels = [0, 1, 2].map((c) =>
    profile([[0, 0], ...shades.map((shade): [number, number] => [brightness(shade), hueOf(shade)[c]])]),
  );
  const hues = steps(256, (_, level) => eachChannel((c) => channels[c](level)));
  return (level) => hues[Math.round(level)];
}

/** Thin or stray scraps on the clothes are the shadows of seams and collars more often than hair. */
function weedHair(body: Body, toClothes: Nearest, stature: number): void {
  const { hair, regions, face } = body;
  const bounds = boundsOf(hair);
  if (!bounds) return;
  const box = clipBox(growBox(bounds, 0.02 * stature), hair);
  const cover = patchOf(box, (x, y) => hair.data[y * hair.width + x] / 255, 2);
  const thickness = soften(cover, 0.006 * stature);
  for (const { value, pixels, box: scrap } of components(where(toMask(cover.field), (share) => share > 20))) {
    const isStray = box.y + 2 * scrap.y > face.y + face.height && 4 * pixels.length < (0.035 * stature) ** 2;
    if (value && isStray) for (const at of pixels) thickness.field.data[at] = 0;
  }
  for (let y = box.y; y < box.y + box.height; y++) {
    for (let x = box.x, index = y * hair.width + x; x < box.x + box.width; x++, index++) {
      const isHair = regions.data[index] === Region.hair;
      if (!(hair.data[index] || isHair) || toClothes.distance.data[index] > 0.012 * stature) continue;
      hair.data[index] *= smoothstep(0.12, 0.4, cellAt(thickness, x, y));
      if (isHair && cellAt(thickness, x, y) < 0.3) regions.data[index] = regions.data[toClothes.index[index]];
    }
  }
}

/**
 * Finds the clothes' colour in the hair over them and in the skin beside them, by its hue.
 * Hair that is partly cloth is thinned, and skin that is mostly cloth, as between fingers, is relabelled.
 */
export function unmixClothes(photo: Picture, body: Body, skin: SkinMap, stature: number): { body: Body; spill: Spill } {
  const { width } = photo;
  const [regions, hair] = [body.regions.data.slice(), body.hair.data.slice()];
  const owners = skin.owners.data;
  const clothes = select(body.regions, [...UPPER_WEAR, ...LOWER_WEAR]);
  const toClothes = nearest(clothes);
  const { distance, index: closest } = toClothes;
  const cloth = spread(wholeOf(photo), CELL, (x, y) =>
    clothes.data[y * width + x] && !hair[y * width + x] ? colourAt(photo, y * width + x) : undefined,
  );
  const clearHair = pixelsWhere(
    hair.length,
    (index) => hair[index] > 245 && distance.data[index] > 0.5 * SPILL_REACH.hair * stature,
  );
  const hairHue = hueByShade(photo, clearHair);
  const usualHair = medianColour(clearHair.map((index) => colourAt(photo, index)));
  const skinHue = hueByShade(
    photo,
    pixelsWhere(hair.length, (index) => skin.owners.data[index] > Owner.head, 60_000),
  );

  const [pixels, colours]: number[][] = [[], []];
  for (let index = 0; cloth && index < regions.length; index++) {
    const isHair = regions[index] === Region.hair || (hair[index] > 0 && clothes.data[index] > 0);
    if (!isHair && owners[index] <= Owner.head) continue;
    const onFingers = skin.levels.data[index] > FINGERS && owners[index] !== Owner.legs;
    const reach = stature * SPILL_REACH[isHair ? 'hair' : 'skin'];
    if (distance.data[index] >= reach) continue;
    const colour = colourAt(photo, index);
    const level = brightness(colour);
    const hue = hueOf(colour);
    const own = (isHair ? hairHue : skinHue)(level);
    const beside = colourAt(cloth, Math.floor(index / width / CELL) * cloth.width + Math.floor((index % width) / CELL));
    // Cloth that shows between fingers lies in their shadow.
    const inShade = onFingers && level < 0.72 * brightness(skin.tone);
    const clothHue = hueOf(plus(beside, beside, inShade ? Math.min(0, level / (brightness(beside) + 1) - 1) : 0));
    const towards = plus(clothHue, own, -1);
    const off = plus(hue, own, -1);
    // Black, white and grey cloth tint nothing, though highlights lean their way.
    const tints = inShade
      ? inner(towards, own) < -DISTINCT.inShade * Math.sqrt(inner(own, own))
      : Math.min(1.6 * inner(towards, towards), inner(clothHue, clothHue)) > DISTINCT.inLight ** 2;
    const share = tints ? inner(off, towards) / inner(towards, towards) : 0;
    // A print shows through hair in colours that the cloth around it does not have.
    const foreign = isHair ? smoothstep(30, 70, Math.sqrt(inner(off, off))) || 0 : 0;
    const nearness = smoothstep(reach, 0.7 * reach, distance.data[index]);
    const tint = nearness * Math.max(foreign, share * smoothstep(0.03, 0.12, share));
    if (tint < 0.01) continue;
    if (isHair) hair[index] *= smoothstep(0.85, 0.1, tint);
    const atEdge = isHair || onFingers || distance.data[index] < 0.012 * stature;
    if (atEdge && tint > (inShade ? 0.55 : 0.7)) regions[index] = body.regions.data[closest[index]];
    pixels.push(index);
    const untinted = isHair ? plus(colour, off, -Math.min(1, 5 * tint)) : plus(colour, towards, -tint);
    for (let c = 0; c < 3; c++)
      colours.push(isHair ? mix(untinted[c], usualHair[c], Math.min(1, 1.5 * tint)) : untinted[c]);
    colours.push(255);
  }
  const unmixed = { ...body, regions: rasterOf(body.regions, regions), hair: rasterOf(body.hair, hair) };
  weedHair(unmixed, toClothes, stature);
  const chin = body.face.y + 0.8 * body.face.height;
  for (const index of pixels) if (regions[index] !== Region.skin) skin.owners.data[index] = Owner.none;
  return {
    body: {
      ...unmixed,
      hair: withStrands(
        photo,
        unmixed.hair,
        stature,
        (index) => index > chin * width && regions[index] !== Region.background,
      ),
    },
    spill: { pixels: Int32Array.from(pixels), colours: new Uint8Array(Uint8ClampedArray.from(colours)) },
  };
}

/** Takes the spill out of the photo, in place. It has the size of the body's rasters. */
export function withoutSpill(photo: Picture, { pixels, colours }: Spill): Picture {
  for (let at = 0; at < colours.length; at++) photo.data[4 * pixels[at >> 2] + (at & 3)] = colours[at];
  return photo;
}
