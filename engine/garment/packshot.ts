import { components } from '../picture/components';
import { boundsOf, toMask, where } from '../picture/convert';
import type { Box, Picture } from '../picture/raster';
import { fitWithin, resizeOpaque } from '../picture/resize';
import { plainGround, unlikeGround } from './ground';

const SIDE = 128;
/** A head, a neck or a midriff would show in this top share of a worn garment's picture. */
const TOP = 0.15;

function mayBeSkin({ data }: Picture, pixel: number): boolean {
  const [red, green, blue] = data.subarray(4 * pixel);
  return red > 1.12 * green && red < 1.9 * green && green > blue && green < 1.7 * blue;
}

/** Around the one thing on a studio's ground, found by colour alone. Null if there is more, or it may be a person. */
export async function packshotBox(picture: Picture): Promise<Box | null> {
  const small = await resizeOpaque(picture, fitWithin(picture, SIDE));
  const ground = plainGround(small);
  if (!ground) return null;
  const things = where(toMask(unlikeGround(small, ground, 0.98, [3, 9])), (value) => value > 127);
  const box = boundsOf(things);
  const largest = components(things).find(({ value }) => value);
  if (!box || !largest || largest.box.width * largest.box.height < 0.8 * box.width * box.height) return null;
  const top = largest.pixels.filter((pixel) => pixel < (box.y + TOP * box.height) * small.width);
  if (top.filter((pixel) => mayBeSkin(small, pixel)).length > 0.12 * top.length) return null;
  const step = picture.width / small.width;
  return { x: box.x * step, y: box.y * step, width: box.width * step, height: box.height * step };
}
