import { bothSides, distance, middle, type Point, span } from '../geometry/point';
import { sumOf } from '../geometry/scalar';
import type { Models } from '../models/models';
import { boundsOf } from '../picture/convert';
import { type Box, type Mask, newMask, type Picture, type Size, rasterOf } from '../picture/raster';
import { fitWithin, wholeOf } from '../picture/resize';
import { sample } from '../picture/sample';
import type { Joint, PairedJoint, Pose } from './body';
import { type Detection, detectPeople, sigmoid } from './detect';
import { fromWindow, lookThrough, toWindow, type Window } from './window';

/** Someone whom BlazePose found, in the picture's pixels. */
export interface Figure {
  pose: Pose;
  facesCamera: boolean;
  /** A rough matte, over the whole picture at a small size. */
  silhouette: Mask;
  /** Around the silhouette. */
  box: Box;
}

const INPUT = 256;
const HEATMAP = 64;
const LANDMARKS = 39;
/** Two more landmarks, the hips' middle and a point above the head, frame a second look. */
const [CENTRE, CROWN] = [33, 34];
const MOST_CANDIDATES = 3;

/** The wearer's left, then right. */
// prettier-ignore
const LANDMARK_OF: Record<PairedJoint, [number, number]> = {
  eye: [2, 5], ear: [7, 8], mouth: [9, 10], shoulder: [11, 12], elbow: [13, 14], wrist: [15, 16], pinky: [17, 18],
  index: [19, 20], thumb: [21, 22], hip: [23, 24], knee: [25, 26], ankle: [27, 28], heel: [29, 30], toe: [31, 32],
};

const windowAround = (centre: Point, crown: Point): Window => ({
  centre,
  side: 2.5 * distance(centre, crown),
  turn: Math.atan2(crown.x - centre.x, centre.y - crown.y),
});

/** Moves a landmark, given in shares of the window, to the middle of a clear peak of its heatmap nearby. */
function sharpen(heatmaps: Float32Array, landmark: number, u: number, v: number): [number, number] {
  const [column, row] = [Math.floor(u * HEATMAP), Math.floor(v * HEATMAP)];
  let [total, sumX, sumY, peak] = [0, 0, 0, 0];
  for (let y = Math.max(row - 3, 0); y <= Math.min(row + 3, HEATMAP - 1); y++) {
    for (let x = Math.max(column - 3, 0); x <= Math.min(column + 3, HEATMAP - 1); x++) {
      const heat = sigmoid(heatmaps[(y * HEATMAP + x) * LANDMARKS + landmark]);
      [total, sumX, sumY, peak] = [total + heat, sumX + heat * x, sumY + heat * y, Math.max(peak, heat)];
    }
  }
  return peak < 0.5 ? [u, v] : [sumX / total / HEATMAP, sumY / total / HEATMAP];
}

function silhouetteOf(logits: Float32Array, window: Window, picture: Size): Mask {
  const mask = newMask(fitWithin(picture, INPUT));
  const field = rasterOf({ width: INPUT, height: INPUT }, logits);
  const step = picture.width / mask.width;
  for (let y = 0; y < mask.height; y++) {
    for (let x = 0; x < mask.width; x++) {
      const at = toWindow(window, { x: (x + 0.5) * step, y: (y + 0.5) * step });
      if (Math.min(at.x, at.y) < 0 || Math.max(at.x, at.y) > 1) continue;
      mask.data[y * mask.width + x] = 255 * sigmoid(sample(field, at.x * INPUT - 0.5, at.y * INPUT - 0.5));
    }
  }
  return mask;
}

interface Look extends Figure {
  next: Window;
}

async function look(models: Models, picture: Picture, window: Window): Promise<Look | null> {
  const [values, [presence], matte, heatmaps] = await models.poseLandmarks(
    await lookThrough(picture, window, INPUT, 0),
  );
  if (presence < 0.5) return null;
  const joint = (landmark: number): Joint => {
    const [x, y, z, visibility] = values.subarray(5 * landmark);
    const point = fromWindow(window, ...sharpen(heatmaps, landmark, x / INPUT, y / INPUT));
    const inside = point.x >= 0 && point.y >= 0 && point.x < picture.width && point.y < picture.height;
    return { ...point, z: (z / INPUT) * window.side, visibility: inside ? sigmoid(visibility) : 0 };
  };
  const facesCamera = values[5 * LANDMARK_OF.shoulder[0]] > values[5 * LANDMARK_OF.shoulder[1]];
  const pairs = Object.entries(LANDMARK_OF).map(([name, [left, right]]) => [
    name,
    bothSides((side) => joint((side === 'right') === facesCamera ? left : right)),
  ]);
  const pose = { ...Object.fromEntries(pairs), nose: joint(0) } as Pose;
  const silhouette = silhouetteOf(matte, window, picture);
  const { x, y, width, height } = boundsOf(silhouette) ?? wholeOf(silhouette);
  const step = picture.width / silhouette.width;
  const box = { x: x * step, y: y * step, width: width * step, height: height * step };
  return { pose, facesCamera, silhouette, box, next: windowAround(joint(CENTRE), joint(CROWN)) };
}

export const torsoLength = (pose: Pose): number => distance(middle(pose.shoulder), middle(pose.hip));

/** The width of the shoulders, or what it would be if they were not turned away. */
export const bodyUnit = (pose: Pose): number => Math.max(span(pose.shoulder), 0.55 * torsoLength(pose));

const areaOf = ({ silhouette }: Figure): number => sumOf(silhouette.data);

/** The largest of the people detected, so not one printed on a shirt. */
export async function findFigure(models: Models, picture: Picture, people: Detection[]): Promise<Figure | null> {
  let best: Look | null = null;
  for (const { points } of people.slice(0, MOST_CANDIDATES)) {
    const found = await look(models, picture, windowAround(points[0], points[1]));
    if (found && (!best || areaOf(found) > areaOf(best))) best = found;
  }
  return best && ((await look(models, picture, best.next)) ?? best);
}

/** Finds people by their heads, so it may miss one whose head is cut off. */
export const findPose = async (models: Models, picture: Picture): Promise<Pose | null> =>
  (await findFigure(models, picture, await detectPeople(models, picture)))?.pose ?? null;

/** The pose in the pixels of a box of its picture, stretched to `size`. */
export function poseWithin(pose: Pose, box: Box, size: Size): Pose {
  const [zoomX, zoomY] = [size.width / box.width, size.height / box.height];
  const move = ({ x, y, z, visibility }: Joint): Joint => ({
    x: (x - box.x) * zoomX,
    y: (y - box.y) * zoomY,
    z: z * zoomX,
    visibility,
  });
  const { nose, ...pairs } = pose;
  const moved = Object.entries(pairs).map(([name, pair]) => [name, bothSides((side) => move(pair[side]))]);
  return { ...Object.fromEntries(moved), nose: move(nose) } as Pose;
}
