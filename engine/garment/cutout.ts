import { mix, smoothstep } from '../geometry/scalar';
import type { Models } from '../models/models';
import { blur } from '../picture/blur';
import { type Component, components } from '../picture/components';
import { channel, toMask, where } from '../picture/convert';
import { type Field, type Picture, type Size, rasterOf } from '../picture/raster';
import { resizeField, wholeOf } from '../picture/resize';
import { clothOf, isPaired, mainPieces } from './glance';
import { isStudio, plainGround, rimColour, unlikeGround } from './ground';
import { isClothing, type Kind } from './kinds';
import { type Look, spread } from './look';
import { crispMatte, sharpenOutline } from './matte';
import { openSlits, slitsOf } from './slits';
import type { CloseUp } from './subject';
import { traceOutline } from './trace';

/** How many times a telling colour changes the odds of cloth. */
const COLOUR_EVIDENCE = 15;

/** A chance whose odds are multiplied by new evidence. */
export const weighed = (chance: number, evidence: number): number =>
  (chance * evidence) / (chance * evidence + 1 - chance);

/** On a plain ground, a pixel's colour speaks for or against cloth, unless the cloth has the ground's colour too. */
function withColourEvidence(cloth: Field, { view, worn }: Look): Field {
  const ground = plainGround(view);
  if (!ground) return cloth;
  const [coloured, different] = [0.5, 0.97].map(
    (darkest) => resizeField(unlikeGround(view, ground, darkest, [5, 14]), cloth).data,
  );
  const sure = different.filter((_, cell) => cloth.data[cell] > 0.9);
  const against = sure.filter((share) => share < 0.5).length < 0.03 * sure.length ? 1 / COLOUR_EVIDENCE : 1;
  // A wearer's skin is no more like the ground than their clothes are.
  const inFavour = worn < 0.5 ? COLOUR_EVIDENCE : 0;
  const evidence = (cell: number): number => mix(against, 1, different[cell]) + inFavour * coloured[cell] ** 4;
  return rasterOf(
    cloth,
    cloth.data.map((chance, cell) => weighed(chance, evidence(cell))),
  );
}

/** Between two garments the chances fall off slowly, and the edge network would follow the pattern there. */
function decided(cloth: Field): Field {
  const around = blur(cloth, 1).data;
  return rasterOf(
    cloth,
    cloth.data.map((chance, cell) => smoothstep(0.25, 0.75, (chance + around[cell]) / 2)),
  );
}

/** Closes holes that lie wholly in the front, where the head took a print for ground. Gaps under sleeves stay. */
function withoutHoles(cloth: Field, { layers: { front }, odds }: Look): Field {
  if (odds.top + odds.dress + odds.outerwear + odds.skirt + odds.hat < 0.7) return cloth;
  const { width } = cloth;
  const sure = where(toMask(cloth), (value) => value > 215);
  for (const { value, pixels, box } of components(sure)) {
    if (value || box.x < 2 || box.y < 2 || box.x + box.width > width - 2 || box.y + box.height > cloth.height - 2)
      continue;
    const around = [...pixels]
      .flatMap((cell) => [cell - 2, cell + 2, cell - 2 * width, cell + 2 * width])
      .filter((cell) => sure.data[cell]);
    const inFront = around.filter((cell) => front.data[cell] > 0.5).length > 0.9 * around.length;
    const doubtful = pixels.reduce((sum, cell) => sum + cloth.data[cell], 0) > 0.3 * pixels.length;
    if (inFront && doubtful) for (const cell of pixels) cloth.data[cell] = 1;
  }
  return cloth;
}

/** The head's chance of cloth, without other things that the picture shows. */
function withoutStrays(cloth: Field, paired: boolean): Field {
  const faint = where(toMask(cloth), (value) => value > 50);
  const pieces = components(faint).filter(({ value }) => value);
  const isSure = ({ pixels }: Component): boolean =>
    pixels.reduce((sum, cell) => sum + cloth.data[cell], 0) > 0.7 * pixels.length;
  const main = mainPieces(faint, paired).data;
  for (const piece of pieces.slice(1)) {
    if (!main[piece.pixels[0]] || !isSure(piece)) for (const cell of piece.pixels) cloth.data[cell] = 0;
  }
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

export const isPackshot = (opaque: Picture, look: Look): boolean =>
  look.worn < 0.5 && isStudio(opaque, spread(clothOf(look), look.square, wholeOf(opaque), { width: 48, height: 48 }));

/** The garment's matte, at the picture's size. */
export async function matteOf(
  models: Models,
  { picture, opaque, look }: CloseUp,
  kind: Kind,
  coarse = clothOf(look),
): Promise<Field> {
  const own = picture === opaque ? null : ownMatte(picture, look);
  if (own) return own;
  const box = wholeOf(picture);
  const chances = withColourEvidence(coarse, look);
  const cloth = withoutHoles(withoutStrays(look.worn > 0.5 ? decided(chances) : chances, isPaired(look)), look);
  const coarseAt = (size: Size): Field => spread(cloth, look.square, box, size);
  const edges = await sharpenOutline(models, opaque, coarseAt);
  const crisp = (): Field => crispMatte(resizeField(edges, picture));
  const slitsAt = (size: Size): Field => spread(slitsOf(look), look.square, box, size);
  // Accessories are all fine detail, and in a packshot every frill can be trusted.
  if (!isClothing(kind)) return crisp();
  if (isPackshot(opaque, look)) {
    openSlits(edges, slitsAt(edges), opaque);
    return crisp();
  }
  const traced = await traceOutline(opaque, edges, coarseAt, slitsAt);
  if (look.worn < 0.5 || !plainGround(opaque)) return traced;
  // The ground shows under a wearer's arm in slits too fine to trace.
  const { data } = crisp();
  for (let i = 0; i < data.length; i++) if (data[i] < traced.data[i]) traced.data[i] = data[i];
  return traced;
}

/** Lets the wearer's eyes show through lenses that have the ground's colour. */
export function clearLenses(cutout: Picture, opaque: Picture): void {
  const frame = unlikeGround(opaque, rimColour(opaque), 0.92, [8, 28]).data;
  for (let i = 0; i < frame.length; i++) cutout.data[4 * i + 3] *= 0.08 + 0.92 * frame[i];
}
