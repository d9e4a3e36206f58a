import { clamp } from '../geometry/scalar';
import { type Box, type Field, type Mask, newField, newMask, type Picture } from './raster';
import { boxOfRuns, runsOf } from './runs';

/** From bytes to shares between 0 and 1. */
export function toField({ width, height, data }: Mask): Field {
  const field = newField({ width, height });
  for (let i = 0; i < data.length; i++) field.data[i] = data[i] / 255;
  return field;
}

export function toMask({ width, height, data }: Field): Mask {
  const mask = newMask({ width, height });
  for (let i = 0; i < data.length; i++) mask.data[i] = clamp(data[i], 0, 1) * 255 + 0.5;
  return mask;
}

/** 255 where the mask's value passes the test, else 0. */
export function where({ width, height, data }: Mask, test: (value: number) => boolean): Mask {
  const answers = Uint8Array.from({ length: 256 }, (_, value) => (test(value) ? 255 : 0));
  const passed = newMask({ width, height });
  for (let i = 0; i < data.length; i++) passed.data[i] = answers[data[i]];
  return passed;
}

export const select = (labels: Mask, wanted: readonly number[]): Mask =>
  where(labels, (label) => wanted.includes(label));

export const invert = (mask: Mask): Mask => where(mask, (value) => value < 128);

/** From 0 to 1. Red is channel 0, alpha is 3. */
export function channel(picture: Picture, index: number): Field {
  const field = newField(picture);
  for (let i = 0; i < field.data.length; i++) field.data[i] = picture.data[4 * i + index] / 255;
  return field;
}

/** From 0 to 1. */
export function luma(picture: Picture): Field {
  const field = newField(picture);
  const { data } = picture;
  for (let i = 0; i < field.data.length; i++) {
    field.data[i] = (0.299 * data[4 * i] + 0.587 * data[4 * i + 1] + 0.114 * data[4 * i + 2]) / 255;
  }
  return field;
}

/** The box around the pixels of 128 or more. Null if there are none. */
export function boundsOf(mask: Mask): Box | null {
  return boxOfRuns(
    runsOf(mask).filter(({ value }) => value >= 128),
    mask.width,
  );
}
