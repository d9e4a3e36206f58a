import { type Category, Refusal } from '@tryon/contract';
import type { Pose } from '../body/body';
import { regionChances } from '../body/chances';
import type { Point } from '../geometry/point';
import type { Models } from '../models/models';
import type { Box, Field, Picture } from '../picture/raster';
import { crop, resize, scaleSize } from '../picture/resize';
import { cutOut } from './bleed';
import { clearLenses, isPackshot, matteOf } from './cutout';
import { clothBox, type Glance, MARGIN, withMargin } from './glance';
import { jointOdds, type Kind, likeliestKind } from './kinds';
import { CLOSE, type Look, lookAt, moveMarks } from './look';
import { withLining } from './opening';
import { withLegs, withShape } from './shape';
import type { ArmCover } from './shoulders';

/** A garment taken out of its picture, but not yet measured. All is in the cutout's pixels. */
export interface Subject {
  kind: Kind;
  cutout: Picture;
  matte: Field;
  look: Look;
  wearer: Pose | null;
  arms?: ArmCover;
  worn: boolean;
  /** Alone on a studio's ground, where every frill of its outline can be trusted. */
  packshot: boolean;
  alternatives: Category[];
}

export interface CloseUp {
  /** In the glance's picture. */
  box: Box;
  picture: Picture;
  opaque: Picture;
  look: Look;
}

/** A smaller garment is enlarged to this, so that its outline has no steps when it is drawn on a body. */
const LEAST_SIDE = 560;

export function noGarment(): never {
  throw new Refusal(
    'no_garment',
    'No garment was found in this picture. Try one that shows a single item from the front.',
  );
}

/** Whether cloth runs out of a box on a side where the picture goes on. */
function spills(cloth: Box, box: Box, picture: Picture): boolean {
  const near = 0.01 * Math.max(box.width, box.height);
  return (
    (cloth.x < box.x + near && box.x > near) ||
    (cloth.y < box.y + near && box.y > near) ||
    (cloth.x + cloth.width > box.x + box.width - near && box.x + box.width < picture.width - near) ||
    (cloth.y + cloth.height > box.y + box.height - near && box.y + box.height < picture.height - near)
  );
}

function framesAlike(a: Box, b: Box): boolean {
  const gaps = [a.x - b.x, a.y - b.y, a.x + a.width - b.x - b.width, a.y + a.height - b.y - b.height];
  return gaps.every((gap) => Math.abs(gap) < MARGIN * Math.max(b.width, b.height));
}

/** Looks closely round a box, and once more with a wider margin if a hem or a strap turns out to lie beyond it. */
export async function closeUp(models: Models, glance: Glance, around: Box, margin = MARGIN): Promise<CloseUp> {
  const wanted = withMargin(around, margin, glance.picture);
  const { box, look } =
    glance.closer && margin === MARGIN && framesAlike(glance.closer.box, wanted)
      ? glance.closer
      : { box: wanted, look: await lookAt(models, glance.opaque, CLOSE, wanted) };
  const cloth = clothBox(look);
  if (cloth && margin === MARGIN && look.worn < 0.5 && spills(cloth, box, glance.picture)) {
    return closeUp(models, glance, cloth, 0.16);
  }
  const zoom = Math.max(1, LEAST_SIDE / Math.max(box.width, box.height));
  const part = async (whole: Picture): Promise<Picture> =>
    zoom > 1 ? resize(whole, scaleSize(box, zoom), box) : crop(whole, box);
  const opaque = await part(glance.opaque);
  const picture = glance.picture === glance.opaque ? opaque : await part(glance.picture);
  const move = ({ x, y }: Point): Point => ({ x: (x - box.x) * zoom, y: (y - box.y) * zoom });
  const square = { ...move(look.square), width: look.square.width * zoom, height: look.square.height * zoom };
  return { box, picture, opaque, look: { ...look, square, marks: moveMarks(look.marks, move) } };
}

/** A garment that nobody wears: a packshot, or one on a hanger or a bed. */
export async function pickUp(models: Models, glance: Glance, category?: Category): Promise<Subject> {
  const close = await closeUp(models, glance, glance.box ?? noGarment());
  const { picture, opaque, look } = close;
  const kind = withLegs(likeliestKind(withShape(jointOdds(glance.odds, look.odds), look), category), look);
  const matte = await matteOf(models, close, kind);
  const cutout = cutOut(picture, matte);
  if (kind === 'glasses' && picture === opaque) clearLenses(cutout, opaque);
  const lined = kind === 'outerwear' ? withLining(look, await regionChances(models, look.features)) : look;
  return {
    kind,
    cutout,
    matte,
    look: lined,
    wearer: null,
    worn: false,
    packshot: isPackshot(opaque, look),
    alternatives: [],
  };
}
