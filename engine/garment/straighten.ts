import { middle, type Pair, type Point, span, subtract } from '../geometry/point';
import { type Box, type Mask, newMask, newPicture, type Picture } from '../picture/raster';
import { crop } from '../picture/resize';
import { labelAt, samplePicture } from '../picture/sample';
import type { Marks } from './look';

export interface Straightened {
  cutout: Picture;
  parts: Mask;
  /** From the old pixels to the new. */
  move(point: Point): Point;
}

/** In radians. Less than this is not worth the softening that resampling brings. */
const LEAST_TILT = 0.03;
const MOST_TILT = 0.6;
const BORDER = 4;

/** How far clockwise the garment leans, by its pairs of landmarks and the line down its middle. */
export function tiltOf(marks: Marks, withBodice: boolean): number {
  const belief = (pair: Marks['neck']): number => Math.min(pair.left.belief, pair.right.belief);
  const level = (pair: Pair<Point>): Point => subtract(pair.right, pair.left);
  const pairs = withBodice ? [marks.neck, marks.shoulder, marks.armpit] : [marks.waist];
  const readings = pairs.map((pair) => ({ ...level(pair), weight: belief(pair) }));
  if (!withBodice) {
    const down = subtract(middle(marks.hemOuter), middle(marks.waist));
    readings.push({ x: down.y, y: -down.x, weight: belief(marks.hemOuter) * belief(marks.waist) });
  }
  const [x, y] = (['x', 'y'] as const).map((axis) =>
    readings.reduce((sum, reading) => sum + reading[axis] * reading.weight, 0),
  );
  const tilt = x > 0.15 * span(pairs[0]) ? Math.atan2(y, x) : 0;
  return Math.abs(tilt) > LEAST_TILT && Math.abs(tilt) < MOST_TILT ? tilt : 0;
}

function boundsWhenTurned({ width, height, data }: Picture, cos: number, sin: number): Box {
  let [left, right, top, bottom] = [Infinity, -Infinity, Infinity, -Infinity];
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      if (data[4 * (y * width + x) + 3] < 32) continue;
      const [u, v] = [x * cos + y * sin, y * cos - x * sin];
      if (u < left) left = u;
      if (u > right) right = u;
      if (v < top) top = v;
      if (v > bottom) bottom = v;
    }
  }
  const [x, y] = [Math.floor(left) - BORDER, Math.floor(top) - BORDER];
  return { x, y, width: Math.ceil(right) + 1 + BORDER - x, height: Math.ceil(bottom) + 1 + BORDER - y };
}

/** Turns a cut-out back by its tilt, and crops it to the cloth with a clear border. It must hold some cloth. */
export function straighten(source: Picture, sourceParts: Mask, tilt: number): Straightened {
  const [cos, sin] = [Math.cos(tilt), Math.sin(tilt)];
  const box = boundsWhenTurned(source, cos, sin);
  const move = ({ x, y }: Point): Point => ({ x: x * cos + y * sin - box.x, y: y * cos - x * sin - box.y });
  const within = box.x >= 0 && box.y >= 0 && box.x + box.width <= source.width && box.y + box.height <= source.height;
  if (!tilt && within) return { cutout: crop(source, box), parts: crop(sourceParts, box), move };
  const [cutout, parts, colour] = [newPicture(box), newMask(box), new Float32Array(4)];
  for (let v = box.y, i = 0; v < box.y + box.height; v++) {
    for (let u = box.x; u < box.x + box.width; u++, i++) {
      const [x, y] = [u * cos - v * sin, u * sin + v * cos];
      samplePicture(source, x, y, colour);
      if (x < -0.5 || y < -0.5 || x > source.width - 0.5 || y > source.height - 0.5) colour[3] = 0;
      for (let c = 0; c < 4; c++) cutout.data[4 * i + c] = colour[c] + 0.5;
      parts.data[i] = labelAt(sourceParts, x, y);
    }
  }
  return { cutout, parts, move };
}
