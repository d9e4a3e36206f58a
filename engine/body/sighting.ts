import { between, distance, middle, span } from '../geometry/point';
import type { Models } from '../models/models';
import type { Picture } from '../picture/raster';
import { fitWithin, resizeOpaque } from '../picture/resize';
import type { Pose } from './body';
import { type Detection, detectFaces, detectPeople } from './detect';
import { bodyUnit, type Figure, findFigure } from './pose';

/** A first look at who is in a photo. All points are in the pixels of the overview. */
export interface Sighting {
  overview: Picture;
  faces: Detection[];
  /** The main person. */
  figure: Figure | null;
  /** Their own face, if it shows. */
  face: Detection | null;
}

const OVERVIEW_SIDE = 1280;

/** Where the pose puts the face. */
export const faceByPose = (pose: Pose): Detection => ({
  score: 0,
  centre: between(middle(pose.eye), middle(pose.mouth)),
  size: Math.max(1.1 * span(pose.ear), 2.4 * distance(middle(pose.eye), middle(pose.mouth))),
  points: [],
});

async function faceOf(models: Models, overview: Picture, pose: Pose, faces: Detection[]): Promise<Detection | null> {
  const isTheirs = ({ centre, size }: Detection): boolean => distance(centre, pose.nose) < 0.7 * size;
  const clear = faces.find((face) => isTheirs(face) && face.score > 0.8);
  if (clear) return clear;
  const closer = await detectFaces(models, overview, { centre: pose.nose, side: 2.5 * bodyUnit(pose), turn: 0 });
  return [...closer, ...faces].find(isTheirs) ?? null;
}

export async function sight(models: Models, photo: Picture): Promise<Sighting> {
  const overview = await resizeOpaque(photo, fitWithin(photo, OVERVIEW_SIDE));
  const [faces, people] = await Promise.all([detectFaces(models, overview), detectPeople(models, overview)]);
  const figure = await findFigure(models, overview, people);
  return { overview, faces, figure, face: figure && (await faceOf(models, overview, figure.pose, faces)) };
}
