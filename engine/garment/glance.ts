import type { Models } from '../models/models';
import { components } from '../picture/components';
import { boundsOf, channel, luma, toMask, where } from '../picture/convert';
import { isOpaque } from '../picture/encode';
import { type Box, type Field, type Mask, newMask, type Picture } from '../picture/raster';
import { clipBox, flatten, fromSharp, growBox, toSharp, wholeOf } from '../picture/resize';
import { isClothing, likeliestKind } from './kinds';
import { CLOSE, GLANCE, type Look, lookAt } from './look';
import { packshotBox } from './packshot';

/** Where the main garment of a picture is, and roughly what. */
export interface Glance extends Look {
  /** Turned upright. */
  picture: Picture;
  /** The same, with any clear parts laid on a ground against which the garment shows. */
  opaque: Picture;
  /** The main garment, over the look's square. */
  cloth: Field;
  /** Around it, in the picture's pixels. Null if nothing stands out. */
  box: Box | null;
  /** A close look that has been taken already, and the part of the picture that it saw. */
  closer?: { look: Look; box: Box };
}

/** Round a garment in a close look, as a share of its long side. */
export const MARGIN = 0.06;
const SURE_OF_TURN = 0.85;
const SURE_OF_KIND = 0.85;
/** A garment that takes less of the picture's long side than this gets a second glance. */
const SMALL = 0.5;

/** The largest piece of a mask, with what belongs to it: the second shoe, or a strap that is joined only faintly. */
export function mainPieces(mask: Mask, reach: number): Mask {
  const [largest, ...others] = components(where(mask, (value) => value >= 128)).filter(({ value }) => value);
  const main = newMask(mask);
  if (!largest) return main;
  const near = growBox(largest.box, reach * Math.max(largest.box.width, largest.box.height));
  const belongs = ({ x, y, width, height }: Box): boolean =>
    x < near.x + near.width && x + width > near.x && y < near.y + near.height && y + height > near.y;
  const kept = others.filter(({ box, pixels }) => belongs(box) && pixels.length > 0.01 * largest.pixels.length);
  for (const { pixels } of [largest, ...kept]) for (const pixel of pixels) main.data[pixel] = 255;
  return main;
}

export const clothOf = ({ layers: { ground } }: Look): Field => ({
  ...ground,
  data: ground.data.map((chance) => 1 - chance),
});

/** Around a mask that covers a look's square, in the picture's pixels. */
export function boxOver(mask: Mask, square: Box): Box | null {
  const box = boundsOf(mask);
  const step = square.width / mask.width;
  return (
    box && {
      x: square.x + box.x * step,
      y: square.y + box.y * step,
      width: box.width * step,
      height: box.height * step,
    }
  );
}

/** How far apart the pieces of one item may lie, as a share of the largest. */
export const reachOf = ({ odds }: Look): number => (odds.shoes > 0.3 ? 1 : 0.02);

export const clothBox = (look: Look): Box | null =>
  boxOver(mainPieces(toMask(clothOf(look)), reachOf(look)), look.square);

export const withMargin = (box: Box, share: number, picture: Picture): Box =>
  clipBox(growBox(box, share * Math.max(box.width, box.height)), picture);

export async function onPlainGround(picture: Picture): Promise<Picture> {
  if (isOpaque(picture)) return picture;
  const [light, alpha] = [luma(picture).data, channel(picture, 3).data];
  const paleness = light.reduce((sum, value, i) => sum + (value - 0.7) * alpha[i], 0);
  return flatten(picture, paleness > 0 ? 140 : 255);
}

const glanceOf = (look: Look, picture: Picture, opaque: Picture): Glance => ({
  ...look,
  picture,
  opaque,
  cloth: clothOf(look),
  box: clothBox(look),
});

async function glanceAsItLies(models: Models, picture: Picture, opaque: Picture): Promise<Glance> {
  const glanceInto = async (part: Box): Promise<Glance> =>
    glanceOf(await lookAt(models, opaque, GLANCE, part), picture, opaque);
  const first = await glanceInto(wholeOf(picture));
  const { box, square, worn } = first;
  if (!box || Math.max(box.width, box.height) > (worn > 0.5 ? 0.6 : 1) * SMALL * square.width) return first;
  const second = await glanceInto(withMargin(box, 0.3, picture));
  return second.box ? second : first;
}

/** A packshot's garment is found by its colour, so it can be looked at closely straight away. */
async function lookAtPackshot(models: Models, opaque: Picture): Promise<Glance['closer']> {
  const found = await packshotBox(opaque);
  if (!found) return undefined;
  const box = withMargin(found, MARGIN, opaque);
  return { box, look: await lookAt(models, opaque, CLOSE, box) };
}

const needsNoSecondOpinion = ({ worn, turns, odds }: Look): boolean =>
  worn < 0.1 &&
  turns[0] > SURE_OF_TURN &&
  Math.max(odds.top, odds.outerwear, odds.dress, odds.trousers, odds.skirt) > SURE_OF_KIND;

/** One pass of the backbone, and more only for a garment that is doubtful, small or lies sideways. */
export async function glanceAt(models: Models, picture: Picture): Promise<Glance> {
  const opaque = await onPlainGround(picture);
  const closer = await lookAtPackshot(models, opaque);
  if (closer && needsNoSecondOpinion(closer.look)) return { ...glanceOf(closer.look, picture, opaque), closer };
  const first = await glanceAsItLies(models, picture, opaque);
  // Which way a garment lies is harder to see than that it is upright, so each guess is tried.
  const guesses = [1, 2, 3]
    .filter((turns) => first.turns[turns] > 0.15)
    .sort((a, b) => first.turns[b] - first.turns[a]);
  for (const turns of first.turns[0] < 0.6 ? guesses.slice(0, 2) : []) {
    const upright = await fromSharp(toSharp(picture).rotate(90 * turns));
    const turned = await glanceAsItLies(models, upright, await onPlainGround(upright));
    if (turned.turns[0] > SURE_OF_TURN && isClothing(likeliestKind(turned.odds))) return turned;
  }
  return { ...first, closer };
}
