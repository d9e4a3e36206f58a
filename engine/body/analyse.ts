import type { Models } from '../models/models';
import { type Box, type Mask, newMask, type Picture, type Size } from '../picture/raster';
import { labelAt } from '../picture/sample';
import type { Body } from './body';
import type { Framing } from './framing';
import { lookAtPerson, parsePerson } from './parse';
import { bodyUnit } from './pose';
import { paintOut } from './scene';
import { dropBeyond } from './strays';

export interface SeenBody extends Body {
  /** The frame, at the size of the rasters. */
  picture: Picture;
  /** The same with the person painted out. */
  scene: Picture;
}

/** In shoulder widths: how far hair and hems may stand out from the pose's silhouette. */
const STRAY_REACH = 0.25;

/** Wherever a box of the silhouette, stretched to `size`, shows even a hint of the person. */
function silhouetteIn(silhouette: Mask, { x, y, width, height }: Box, size: Size): Mask {
  const mask = newMask(size);
  for (let row = 0, cell = 0; row < size.height; row++) {
    for (let column = 0; column < size.width; column++, cell++) {
      const share = labelAt(silhouette, x + (column * width) / size.width, y + (row * height) / size.height);
      mask.data[cell] = share > 40 ? 255 : 0;
    }
  }
  return mask;
}

export async function analyseBody(
  models: Models,
  { closeUp, silhouette, outline, ...found }: Framing,
): Promise<SeenBody> {
  const { picture, pose } = found;
  const unit = bodyUnit(pose);
  const chances = await lookAtPerson(models, picture, closeUp);
  dropBeyond(chances, silhouetteIn(silhouette, outline, chances), (STRAY_REACH * unit * chances.width) / closeUp.width);
  const parse = await parsePerson(picture, chances, pose, closeUp);
  return { ...found, ...parse, scene: paintOut(picture, parse.person, unit) };
}
