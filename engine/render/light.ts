import { Region, type Body } from '../body/body';
import { clamp, median, mix, quantile } from '../geometry/scalar';
import type { Picture } from '../picture/raster';

export type Colour = [red: number, green: number, blue: number];

/** How the photo was lit and recorded. */
export interface Light {
  /** From -1, lit from the picture's left, to 1. */
  side: number;
  /** What a studio's white becomes here, as shares of full brightness. */
  white: Colour;
  /** The level of black, from 0 to 255. */
  black: number;
  /** The spread of the sensor's noise, in levels. */
  grain: number;
}

export const colourAt = ({ data }: Picture, index: number): Colour => [
  data[4 * index],
  data[4 * index + 1],
  data[4 * index + 2],
];
export const brightness = (colour: Colour): number => 0.299 * colour[0] + 0.587 * colour[1] + 0.114 * colour[2];
export const eachChannel = (value: (channel: number) => number): Colour => [value(0), value(1), value(2)];
export const medianColour = (colours: Colour[]): Colour =>
  eachChannel((c) => median(colours.map((colour) => colour[c])));

const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

/** The pixels that pass a test, of about `tries` evenly spread ones. */
export function pixelsWhere(count: number, test: (index: number) => boolean, tries = 30_000): number[] {
  const found: number[] = [];
  const stride = Math.max(1, Math.floor(count / tries));
  for (let step = 0; (step + 1) * stride <= count; step++) {
    // Each pick has its own place in its stride. Otherwise a stride of one row would see one column.
    const index = Math.floor((step + ((step * step * GOLDEN_RATIO) % 1)) * stride);
    if (test(index)) found.push(index);
  }
  return found;
}

export function usualColour(cutout: Picture): Colour {
  const picks = pixelsWhere(cutout.width * cutout.height, (index) => cutout.data[4 * index + 3] > 64, 1000);
  return medianColour(picks.map((index) => colourAt(cutout, index)));
}

function lightSide(photo: Picture, { face, regions }: Body): number {
  const cheek = (from: number): number => {
    const levels: number[] = [];
    for (let down = 0.3; down < 0.8; down += 0.05) {
      for (let along = from; along < from + 0.28; along += 0.03) {
        const index = Math.round(face.y + down * face.height) * photo.width + Math.round(face.x + along * face.width);
        if (regions.data[index] === Region.skin) levels.push(brightness(colourAt(photo, index)));
      }
    }
    return median(levels);
  };
  return clamp(2.2 * Math.log(cheek(0.62) / cheek(0.1)) || 0, -1, 1);
}

/** `photo` is the frame at the size of the body's rasters. */
export function readLight(photo: Picture, body: Body): Light {
  const { regions } = body;
  const all = pixelsWhere(regions.data.length, () => true, 8000);
  const colours = all.map((index) => colourAt(photo, index));
  const levels = colours.map(brightness);
  const [dark, light, top] = [0.005, 0.8, 0.995].map((share) => quantile(levels, share));

  // Bright, nearly neutral things show the light's colour; a painted wall would pass for it, so it counts for a third.
  const neutrals = colours.filter(
    (colour, at) => levels[at] >= light && Math.min(...colour) > 0.7 * Math.max(...colour),
  );
  const tint = neutrals.length > 50 ? medianColour(neutrals) : eachChannel(() => 1);
  const exposure = clamp(mix(top / 222, 1, 0.5), 0.62, 1);

  const specks = pixelsWhere(regions.data.length - 2, (index) => regions.data[index + 1] === Region.skin).map(
    (index) => {
      const green = (step: number): number => photo.data[4 * (index + step) + 1];
      return Math.abs(2 * green(1) - green(0) - green(2));
    },
  );
  return {
    side: lightSide(photo, body),
    white: eachChannel((c) => exposure * clamp(mix(1, tint[c] / brightness(tint), 0.35), 0.93, 1.04)),
    black: Math.min(0.3 * dark, 8),
    grain: clamp(0.45 * median(specks) || 0, 0.45, 2.2),
  };
}

/**
 * The brightness of a rounded surface, 1 where it faces the camera. The slopes are the x and y of its normal.
 * `contrast` is how dark it gets on turning right away from the light.
 */
export function shadeOf(light: Light, slopeX: number, slopeY: number, contrast: number): number {
  const facing = Math.sqrt(Math.max(0.02, 1 - slopeX * slopeX - slopeY * slopeY));
  return 1 + contrast * (facing - 1 + 0.55 * light.side * slopeX - 0.5 * slopeY);
}
