import { clamp, median, smoothstep } from '../geometry/scalar';
import { type Field, newField, type Picture } from '../picture/raster';

export type Colour = number[];

function rimOf({ width, height }: Picture): number[] {
  const rim: number[] = [];
  for (let x = 0; x < width; x++) rim.push(x, (height - 1) * width + x);
  for (let y = 0; y < height; y++) rim.push(y * width, y * width + width - 1);
  return rim;
}

export const usualColour = ({ data }: Picture, pixels: number[]): Colour =>
  [0, 1, 2].map((channel) => median(pixels.map((pixel) => data[4 * pixel + channel])));

export function rimColour(picture: Picture): Colour {
  return usualColour(picture, rimOf(picture));
}

export function gap({ data }: Picture, pixel: number, colour: Colour, shade = 1): number {
  let most = 0;
  for (let c = 0; c < 3; c++) {
    const off = Math.abs(data[4 * pixel + c] - colour[c] * shade);
    if (off > most) most = off;
  }
  return most;
}

/** The colour of a studio's even ground. Null for a floor, a bed or a street. */
export function plainGround(picture: Picture): Colour | null {
  const [rim, colour] = [rimOf(picture), rimColour(picture)];
  return rim.filter((pixel) => gap(picture, pixel, colour) < 8).length > 0.7 * rim.length ? colour : null;
}

/** Whether all that lies clear of the garment is one even ground, give or take a shadow. `cloth` covers the picture. */
export function isStudio(picture: Picture, cloth: Field): boolean {
  const ground = rimColour(picture);
  const clear = [...cloth.data.keys()].filter((cell) => cloth.data[cell] < 0.02);
  const even = clear.filter((cell) => {
    const x = Math.floor((((cell % cloth.width) + 0.5) * picture.width) / cloth.width);
    const y = Math.floor(((Math.floor(cell / cloth.width) + 0.5) * picture.height) / cloth.height);
    return gap(picture, y * picture.width + x, ground) < 14;
  });
  return even.length > 0.9 * clear.length;
}

/** From 0 where a pixel could be the ground, in a shadow down to `darkest` of its light, to 1 where it cannot. */
export function unlikeGround(
  picture: Picture,
  ground: Colour,
  darkest: number,
  [least, most]: [number, number],
): Field {
  const { data } = picture;
  const light = ground[0] + ground[1] + ground[2] + 1;
  const field = newField(picture);
  for (let pixel = 0; pixel < field.data.length; pixel++) {
    const shade = (data[4 * pixel] + data[4 * pixel + 1] + data[4 * pixel + 2] + 1) / light;
    field.data[pixel] = smoothstep(least, most, gap(picture, pixel, ground, clamp(shade, darkest, 1)));
  }
  return field;
}
