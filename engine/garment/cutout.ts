import type { Models } from '../models/models';
import { boxBlur } from '../picture/blur';
import { components } from '../picture/components';
import { boundsOf, channel, toMask, where } from '../picture/convert';
import { fillPicture } from '../picture/fill';
import { type Field, type Mask, newMask, type Picture } from '../picture/raster';
import { clipBox, crop, growBox, resizeField, wholeOf } from '../picture/resize';
import { Part } from './garment';
import { clothOf, mainPieces, reachOf } from './glance';
import { type Look, spread } from './look';
import { crispMatte, edgeZoom, sharpenOutline } from './matte';
import { labelAt } from '../picture/sample';
import { withoutGaps } from './sketch';

/** The head's chance of cloth, without other things that the picture shows. */
function withoutStrays(cloth: Field, reach: number): Field {
  const faint = where(toMask(cloth), (value) => value > 50);
  const main = mainPieces(faint, reach);
  for (let i = 0; i < main.data.length; i++) if (faint.data[i] && !main.data[i]) cloth.data[i] = 0;
  return cloth;
}

/** A picture's own alpha, if it is a cut-out already and not merely rounded at its corners. */
function ownMatte(picture: Picture, look: Look): Field | null {
  const alpha = channel(picture, 3);
  const cloth = clothOf(look);
  const box = wholeOf(picture);
  const size = { width: 96, height: 96 };
  const [own, seen] = [resizeField(alpha, size).data, spread(cloth, look.square, box, size).data];
  const shown = own.reduce((sum, value) => sum + value, 0);
  const ground = own.reduce((sum, value, i) => sum + value * (1 - seen[i]), 0);
  return look.worn < 0.5 && shown < 0.97 * own.length && ground < 0.08 * shown ? alpha : null;
}

/** Removes specks of ground in the cloth, and of cloth on the ground. */
function despeckle(matte: Field): Field {
  const pieces = components(where(toMask(matte), (value) => value >= 128));
  const area = pieces.find(({ value }) => value)?.pixels.length ?? 0;
  for (const { value, pixels, box } of pieces) {
    if (pixels.length > (value ? 0.004 : 0.0002) * area) continue;
    const around = clipBox(growBox(box, 1), matte);
    for (const pixel of pixels) matte.data[pixel] = value ? 0 : 1;
    for (let y = around.y; y < around.y + around.height; y++) {
      for (let i = y * matte.width + around.x, end = i + around.width; i < end; i++)
        matte.data[i] = Math.round(matte.data[i]);
    }
  }
  return matte;
}

/** The garment's matte, at the picture's size. `opaque` is the picture on a plain ground. */
export async function matteOf(
  models: Models,
  picture: Picture,
  opaque: Picture,
  look: Look,
  coarse = clothOf(look),
): Promise<Field> {
  const own = picture === opaque ? null : ownMatte(picture, look);
  if (own) return own;
  const [box, cloth] = [wholeOf(picture), withoutStrays(coarse, reachOf(look))];
  const outline = await sharpenOutline(models, opaque, box, edgeZoom(box), (size) =>
    spread(cloth, look.square, box, size),
  );
  return despeckle(crispMatte(outline));
}

/** Moves the border between the front and the inside of the back onto the picture's real edge. */
export async function sharpenNeckline(
  models: Models,
  opaque: Picture,
  matte: Field,
  parts: Mask,
  outer: Mask,
): Promise<void> {
  const inside = newMask(parts);
  for (let i = 0; i < inside.data.length; i++)
    if (parts.data[i] === Part.inside && matte.data[i] > 0.5) inside.data[i] = 255;
  const bounds = boundsOf(inside);
  if (!bounds) return;
  const zoom = edgeZoom(opaque);
  const box = clipBox(growBox(bounds, 24 / zoom), opaque);
  const shown = { width: box.width, height: box.height, data: new Float32Array(box.width * box.height) };
  const at = (i: number): number => (box.y + Math.floor(i / box.width)) * opaque.width + box.x + (i % box.width);
  for (let i = 0; i < shown.data.length; i++) shown.data[i] = parts.data[at(i)] === Part.inside ? 0 : matte.data[at(i)];
  const soft = boxBlur(boxBlur(shown, 3 / zoom), 3 / zoom);
  const edge = await sharpenOutline(models, opaque, box, zoom, (size) => resizeField(soft, size));
  const near = boxBlur({ ...shown, data: Float32Array.from(crop(inside, box).data) }, 7 / zoom).data;
  const filled = withoutGaps(outer);
  const step = outer.width / parts.width;
  for (let i = 0; i < near.length; i++) {
    const pixel = at(i);
    if (near[i] < 1 || matte.data[pixel] < 0.5) continue;
    if (edge.data[i] < 0) parts.data[pixel] = Part.inside;
    else if (parts.data[pixel] === Part.inside)
      parts.data[pixel] = labelAt(filled, (pixel % parts.width) * step, (pixel / parts.width) * step);
  }
}

/** The picture with its matte as alpha. Cloth colour runs on from a little inside the edge, so no ground is left in it. */
export function cutOut(picture: Picture, matte: Field): Picture {
  const solid = boxBlur(matte, Math.max(1, Math.max(picture.width, picture.height) / 900));
  const known = newMask(matte);
  const thin = boxBlur(matte, 4).data;
  // A strap may be too thin to have an inside.
  for (let i = 0; i < known.data.length; i++)
    if (solid.data[i] > 0.93 || (matte.data[i] > 0.9 && thin[i] < 0.5)) known.data[i] = 255;
  const cutout = fillPicture(picture, known);
  for (let i = 0; i < matte.data.length; i++) cutout.data[4 * i + 3] = matte.data[i] * 255 + 0.5;
  return cutout;
}
