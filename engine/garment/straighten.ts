import { steps } from '../geometry/curve';
import type { Point } from '../geometry/point';
import { type Box, type Field, type Mask, newMask, newPicture, type Picture } from '../picture/raster';
import { crop, fitWithin, resizeField } from '../picture/resize';
import { interpolate, labelAt, samplePicture } from '../picture/sample';
import { centreOf } from './sketch';

export interface Straightened {
  cutout: Picture;
  parts: Mask;
  /** From the old pixels to the new. */
  move(point: Point): Point;
}

/** In radians. Less than this is not worth the softening that resampling brings. */
const LEAST_TILT = 0.03;
const MOST_TILT = 0.5;
const BORDER = 4;

/** The share of the points whose mirror image, in a tilted line through the centre, lies on the matte. */
function symmetryOf({ width, height, data }: Field, points: Point[], centre: Point, tilt: number): number {
  const [cos, sin] = [Math.cos(tilt), Math.sin(tilt)];
  let matched = 0;
  for (const { x, y } of points) {
    const off = 2 * ((x - centre.x) * cos + (y - centre.y) * sin);
    const mirrorX = x - off * cos;
    const mirrorY = y - off * sin;
    if (mirrorX >= 0 && mirrorY >= 0 && mirrorX < width && mirrorY < height)
      matched += interpolate(data, width, height, mirrorX, mirrorY);
  }
  return matched / points.length;
}

/** How far clockwise a garment leans: the angle of the line that best mirrors it, if that beats upright clearly. */
export function tiltOf(matte: Field): number {
  const small = resizeField(matte, fitWithin(matte, 72));
  const cells = [...small.data.keys()].filter((cell) => small.data[cell] > 0.5);
  const points = cells.map((cell) => ({ x: cell % small.width, y: Math.floor(cell / small.width) }));
  const centre = centreOf(points);
  const symmetry = (tilt: number): number => symmetryOf(small, points, centre, tilt);
  const tried = steps(61, (share) => (2 * share - 1) * MOST_TILT).map((tilt) => ({ tilt, score: symmetry(tilt) }));
  const best = tried.reduce((top, other) => (other.score > top.score ? other : top));
  // The larger the turn, the surer it must be: one sleeve folded in also makes a garment lopsided.
  const sure = best.score > 0.86 + 0.12 * Math.abs(best.tilt) && best.score > symmetry(0) + 0.012;
  return sure && Math.abs(best.tilt) > LEAST_TILT ? best.tilt : 0;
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
