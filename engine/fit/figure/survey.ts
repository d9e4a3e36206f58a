import { Region, type Body } from '../../body/body';
import { add, type Point } from '../../geometry/point';

export const OUTSIDE = -1;
export type Ground = Region | typeof OUTSIDE;

export function regionAt({ regions }: Body, point: Point): Ground {
  const [x, y] = [Math.floor(point.x), Math.floor(point.y)];
  const inside = x >= 0 && y >= 0 && x < regions.width && y < regions.height;
  return inside ? (regions.data[y * regions.width + x] as Region) : OUTSIDE;
}

export interface Stop {
  distance: number;
  /** What ended the walk; undefined when it ran its whole reach. */
  at?: Ground;
}

/** Walks from a point for as long as `keepsOn` allows. */
export function walk(
  body: Body,
  from: Point,
  heading: Point,
  reach: number,
  keepsOn: (ground: Region, point: Point) => boolean,
): Stop {
  for (let distance = 0; distance < reach; distance += 0.5) {
    const point = add(from, heading, distance);
    const ground = regionAt(body, point);
    if (ground === OUTSIDE || !keepsOn(ground, point)) return { distance, at: ground };
  }
  return { distance: reach };
}

/** Things that lie over the body, and so say nothing of its outline. */
export const isOverlay = (ground?: Ground): boolean =>
  ground === Region.hair || ground === Region.bag || ground === Region.scarf || ground === Region.hat;
