import { Refusal } from '@tryon/contract';
import { bothSides, SIDES } from '../geometry/point';
import type { Models } from '../models/models';
import { packing } from '../picture/pack';
import { type Box, type Mask, type Picture, type Size } from '../picture/raster';
import { clipBox, fitWithin, growBox, resizeOpaque, wholeOf } from '../picture/resize';
import type { Body } from './body';
import { bodyUnit, poseWithin } from './pose';
import { faceByPose, type Sighting, sight } from './sighting';

/** The main person of a photo, found but not yet parsed. */
export interface Framing extends Pick<Body, 'frame' | 'pose' | 'face'> {
  /** The frame, at the size of the body's rasters. */
  picture: Picture;
  /** The part of it that the parser is to see. */
  closeUp: Box;
  /** The pose's rough matte, and where the close-up lies on it. */
  silhouette: Mask;
  outline: Box;
}

export const framingPacking = packing<Framing>('framing 1');

const RASTER_SIDE = 1024;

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

export const findBody = async (models: Models, photo: Picture): Promise<Framing> =>
  frameBody(photo, await sight(models, photo));

/** The photo must be opaque. */
export async function frameBody(photo: Picture, { overview, figure, face }: Sighting): Promise<Framing> {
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
  const around = clipBox(growBox(figure.box, 0.3 * unit, 0.2 * unit), overview);
  const { centre, size } = face ?? faceByPose(figure.pose);
  const faceBox = growBox({ ...centre, width: 0, height: 0 }, 0.45 * size, 0.5 * size);
  return {
    frame,
    pose: poseWithin({ ...figure.pose, eye }, view, picture),
    face: clipBox(boxWithin(faceBox, view, picture), picture),
    picture,
    closeUp: clipBox(boxWithin(around, view, picture), picture),
    silhouette: figure.silhouette,
    outline: boxWithin(around, wholeOf(overview), figure.silhouette),
  };
}
