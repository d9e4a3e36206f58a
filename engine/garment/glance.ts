import type { Models } from '../models/models';
import { type Component, components } from '../picture/components';
import { boundsOf, channel, luma, toMask, where } from '../picture/convert';
import { isOpaque } from '../picture/encode';
import { type Box, type Field, type Mask, newMask, type Picture, rasterOf } from '../picture/raster';
import { clipBox, flatten, fromSharp, growBox, toSharp } from '../picture/resize';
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
  /** Around other things that lie beside it and may be garments, largest first. */
  neighbours: Box[];
  /** A close look that has been taken already, and the part of the picture that it saw. */
  closer?: { look: Look; box: Box };
}

/** Round a garment in a close look, as a share of its long side. */
export const MARGIN = 0.06;
const SURE_OF_TURN = 0.85;
const SURE_OF_KIND = 0.85;
/** A garment that takes less of the picture's long side than this gets a second glance. */
const SMALL = 0.5;
/** Each costs a glance. */
const MOST_NEIGHBOURS = 3;

const longSide = ({ width, height }: Box): number => Math.max(width, height);

const overlap = (a: Box, b: Box): boolean =>
  a.x < b.x + b.width && a.x + a.width > b.x && a.y < b.y + b.height && a.y + a.height > b.y;

/** The largest piece of a mask, with a strap that is joined only faintly and, if it is `paired`, its other half. */
export function mainPieces(mask: Mask, paired: boolean): Mask {
  const [largest, ...others] = components(where(mask, (value) => value >= 128)).filter(({ value }) => value);
  const main = newMask(mask);
  if (!largest) return main;
  const within = (reach: number, share: number): Component[] =>
    others.filter(
      ({ box, pixels }) =>
        overlap(box, growBox(largest.box, reach * longSide(largest.box))) &&
        pixels.length > share * largest.pixels.length,
    );
  const partner = paired ? within(1, 0.25).slice(0, 1) : [];
  for (const { pixels } of [largest, ...partner, ...within(0.02, 0.01)])
    for (const pixel of pixels) main.data[pixel] = 255;
  return main;
}

export const clothOf = ({ layers: { ground } }: Look): Field =>
  rasterOf(
    ground,
    ground.data.map((chance) => 1 - chance),
  );

const onPicture = ({ x, y, width, height }: Box, step: number, square: Box): Box => ({
  x: square.x + x * step,
  y: square.y + y * step,
  width: width * step,
  height: height * step,
});

/** Around a mask that covers a look's square, in the picture's pixels. */
export function boxOver(mask: Mask, square: Box): Box | null {
  const box = boundsOf(mask);
  return box && onPicture(box, square.width / mask.width, square);
}

/** Shoes come in two pieces, and so does a jacket that is worn open. */
export const isPaired = ({ odds, worn }: Look): boolean => odds.shoes > 0.3 || (worn > 0.5 && odds.outerwear > 0.2);

export const clothBox = (look: Look): Box | null =>
  boxOver(mainPieces(toMask(clothOf(look)), isPaired(look)), look.square);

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
  neighbours: [],
});

function neighboursOf(glance: Glance): Box[] {
  const { cloth, square, box: main } = glance;
  const taken = mainPieces(toMask(cloth), isPaired(glance)).data;
  const rest = rasterOf(
    cloth,
    taken.map((own, cell) => Number(!own && cloth.data[cell] > 0.4)),
  );
  const least = 0.1 * taken.filter(Boolean).length;
  const boxes = components(rest).flatMap(({ value, pixels, box }) =>
    value && pixels.length > least ? onPicture(box, square.width / cloth.width, square) : [],
  );
  // A shop's page has a row of thumbnails.
  const small = boxes.filter((box) => main && longSide(box) < 0.5 * longSide(main));
  const inRow = ({ y, height }: Box): boolean => small.filter((box) => Math.abs(box.y - y) < 0.5 * height).length > 2;
  return boxes.filter((box) => !inRow(box)).slice(0, MOST_NEIGHBOURS);
}

export const glanceInto = async (
  models: Models,
  { picture, opaque }: Glance,
  box: Box,
  margin: number,
): Promise<Glance> => glanceOf(await lookAt(models, opaque, GLANCE, withMargin(box, margin, picture)), picture, opaque);

async function glanceAsItLies(models: Models, picture: Picture, opaque: Picture): Promise<Glance> {
  const first = glanceOf(await lookAt(models, opaque, GLANCE), picture, opaque);
  const { box, square, worn } = first;
  const neighbours = worn > 0.5 ? [] : neighboursOf(first);
  if (!box || (!neighbours.length && longSide(box) > (worn > 0.5 ? 0.6 : 1) * SMALL * square.width)) return first;
  const second = await glanceInto(models, first, box, neighbours.length ? 0.1 : 0.3);
  return second.box ? { ...second, neighbours } : first;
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
