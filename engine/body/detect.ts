import { distance, type Point } from '../geometry/point';
import type { LiteModel } from '../models/litert';
import type { Models } from '../models/models';
import type { Picture } from '../picture/raster';
import { fromWindow, lookThrough, type Window, windowOver } from './window';

/** A face. The person detector finds people by their faces too, but gives them all one size. */
export interface Detection {
  score: number;
  centre: Point;
  size: number;
  /** The eyes; or from the person detector, the middle of the hips and a point above the head. */
  points: Point[];
}

interface Detector {
  size: number;
  anchors: Point[];
}

/** Each grid is its number of cells along a side, and of anchors in a cell. */
const anchorsOf = (grids: [number, number][]): Point[] =>
  grids.flatMap(([cells, each]) =>
    Array.from({ length: cells * cells * each }, (_, index) => {
      const cell = Math.floor(index / each);
      return { x: ((cell % cells) + 0.5) / cells, y: (Math.floor(cell / cells) + 0.5) / cells };
    }),
  );

// prettier-ignore
const PERSON: Detector = { size: 224, anchors: anchorsOf([[28, 2], [14, 2], [7, 6]]) };
const FACE: Detector = { size: 192, anchors: anchorsOf([[48, 1]]) };
const LEAST_SCORE = 0.4;

export const sigmoid = (logit: number): number => 1 / (1 + Math.exp(-logit));

/** Neighbouring anchors report the same face: each group becomes its weighted mean. */
function merge(candidates: Detection[]): Detection[] {
  const groups: Detection[][] = [];
  for (const candidate of candidates.toSorted((a, b) => b.score - a.score)) {
    const group = groups.find(([best]) => distance(best.centre, candidate.centre) < 0.55 * best.size);
    if (group) group.push(candidate);
    else groups.push([candidate]);
  }
  return groups.map((group) => {
    const total = group.reduce((sum, { score }) => sum + score, 0);
    const mean = (of: (member: Detection) => number): number =>
      group.reduce((sum, member) => sum + (of(member) * member.score) / total, 0);
    const meanPoint = (of: (member: Detection) => Point): Point => ({
      x: mean((member) => of(member).x),
      y: mean((member) => of(member).y),
    });
    return {
      score: group[0].score,
      centre: meanPoint(({ centre }) => centre),
      size: mean(({ size }) => size),
      points: group[0].points.map((_, index) => meanPoint(({ points }) => points[index])),
    };
  });
}

async function detect(model: LiteModel, detector: Detector, picture: Picture, window: Window): Promise<Detection[]> {
  const { size, anchors } = detector;
  const [offsets, logits] = await model(await lookThrough(picture, window, size, -1));
  const stride = offsets.length / anchors.length;
  const candidates = anchors.flatMap((anchor, index) => {
    const score = sigmoid(logits[index]);
    if (score < LEAST_SCORE) return [];
    const values = offsets.subarray(index * stride, (index + 1) * stride);
    const point = (at: number): Point =>
      fromWindow(window, anchor.x + values[at] / size, anchor.y + values[at + 1] / size);
    return [{ score, centre: point(0), size: (values[2] / size) * window.side, points: [point(4), point(6)] }];
  });
  return merge(candidates);
}

/** Likeliest first. */
export const detectPeople = (models: Models, picture: Picture): Promise<Detection[]> =>
  detect(models.personDetector, PERSON, picture, windowOver(picture));

/** Likeliest first. A face is about as tall as from brow to chin. */
export const detectFaces = (models: Models, picture: Picture, window = windowOver(picture)): Promise<Detection[]> =>
  detect(models.faceDetector, FACE, picture, window);
