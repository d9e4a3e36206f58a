import { Refusal } from '@tryon/contract';
import { bothSides, SIDES } from '../geometry/point';
import type { Models } from '../models/models';
import { type Box, type Mask, newMask, type Picture, type Size } from '../picture/raster';
import { clipBox, fitWithin, growBox, resizeOpaque, wholeOf } from '../picture/resize';
import { labelAt } from '../picture/sample';
import type { Body } from './body';
import { lookAtPerson, parsePerson } from './parse';
import { bodyUnit, poseWithin } from './pose';
import { paintOut } from './scene';
import { faceByPose, sight, type Sighting } from './sighting';
import { dropBeyond } from './strays';

export interface SeenBody extends Body {
  /** The frame, at the size of the rasters. */
  picture: Picture;
}

const RASTER_SIDE = 1024;
/** In shoulder widths: how far hair and hems may stand out from the pose's silhouette. */
const STRAY_REACH = 0.25;

/** A box in the pixels of `view`, stretched to `size`. */
function boxWithin(box: Box, view: Box, size: Size): Box {
  const [zoomX, zoomY] = [size.width / view.width, size.height / view.height];
  return {
    x: (box.x - view.x) * zoomX,
    y: (box.y - view.y) * zoomY,
    width: box.width * zoomX,
    height: box.height * zoomY,
  };
}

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

/** Works out everything about the photo's main person that a try-on needs. The photo must be opaque. */
export async function analyseBody(models: Models, photo: Picture, sighting?: Sighting): Promise<SeenBody> {
  const { overview, figure, face } = sighting ?? (await sight(models, photo));
  if (!figure) throw new Refusal('body_part_not_visible', 'No person can be seen in the photo.');

  const unit = bodyUnit(figure.pose);
  const view = clipBox(growBox(figure.box, 0.8 * unit, 0.35 * unit), overview);
  const frame = clipBox(boxWithin(view, wholeOf(overview), photo), photo);
  const raster = fitWithin(frame, RASTER_SIDE);
  // Shrinking a large photo is slow, and the overview has done most of it.
  const fromOverview = view.height >= raster.height && frame.height > 2 * view.height;
  const picture = await (fromOverview ? resizeOpaque(overview, raster, view) : resizeOpaque(photo, raster, frame));

  // The face detector places the eyes better than the pose does.
  const eyes = face?.points.toSorted((a, b) => a.x - b.x) ?? [];
  const eye = bothSides((side) => ({ ...figure.pose.eye[side], ...eyes[SIDES.indexOf(side)] }));
  const pose = poseWithin({ ...figure.pose, eye }, view, picture);
  const around = clipBox(growBox(figure.box, 0.3 * unit, 0.2 * unit), overview);
  const closeUp = clipBox(boxWithin(around, view, picture), picture);
  const chances = await lookAtPerson(models, picture, closeUp);
  const outline = boxWithin(around, wholeOf(overview), figure.silhouette);
  dropBeyond(
    chances,
    silhouetteIn(figure.silhouette, outline, chances),
    (STRAY_REACH * unit * chances.width) / around.width,
  );
  const parse = await parsePerson(picture, chances, pose, closeUp);
  const { centre, size } = face ?? faceByPose(figure.pose);
  const faceBox = growBox({ ...centre, width: 0, height: 0 }, 0.45 * size, 0.5 * size);
  return {
    frame,
    pose,
    face: clipBox(boxWithin(faceBox, view, picture), picture),
    ...parse,
    picture,
    scene: paintOut(picture, parse.person, bodyUnit(pose)),
  };
}
