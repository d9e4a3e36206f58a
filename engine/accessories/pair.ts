import { centreOf } from '../garment/sketch';
import { steps } from '../geometry/curve';
import { across, direction, distance, dot, type Point, subtract } from '../geometry/point';
import { components } from '../picture/components';
import { where } from '../picture/convert';
import { erode, nearest } from '../picture/distance';
import { type Mask, newMask, type Picture, rasterOf } from '../picture/raster';
import { labelAt } from '../picture/sample';
import { pointsIn, roughOutlineOf } from './shape';

/** The smaller shoe's least share of a pair. */
const LEAST_SHARE = 0.2;
/** As shares of the pair's long side. */
const [LEAST_NOTCH, LEAST_JOIN] = [0.03, 0.25];
/** The share of its surroundings that is shoe, at the bottom of the cleft between two toes. */
const CLEFT = { faint: 0.63, plain: 0.68 };

/** The direction in which some points spread most, pointing down. */
export function axisOf(points: Point[]): Point {
  const centre = centreOf(points);
  let [stretch, shear] = [0, 0];
  for (const point of points) {
    const { x, y } = subtract(point, centre);
    [stretch, shear] = [stretch + y * y - x * x, shear + 2 * x * y];
  }
  const angle = Math.atan2(shear, stretch) / 2;
  return { x: Math.sin(angle), y: Math.cos(angle) };
}

/** Two shoes that lie apart, or barely touch. */
function apart(outline: Mask): Point[][] | undefined {
  const cores = components(erode(outline, 3)).filter(({ value }) => value);
  if (cores.length < 2 || cores[1].pixels.length < 0.55 * cores[0].pixels.length) return undefined;
  const { width } = outline;
  return cores
    .slice(0, 2)
    .map(({ pixels }) => Array.from(pixels, (at) => ({ x: at % width, y: Math.floor(at / width) })));
}

/** The deepest point of each notch in an outline. */
function notchesOf(outline: Mask, points: Point[]): Point[] {
  const { width, height } = outline;
  const hull = steps(73, (share) => {
    const outward = { x: Math.cos(2 * Math.PI * share), y: Math.sin(2 * Math.PI * share) };
    return { outward, reach: points.reduce((most, point) => Math.max(most, dot(point, outward)), -Infinity) };
  });
  const places = Array.from(outline.data, (solid, at) => {
    const point = { x: at % width, y: Math.floor(at / width) };
    const depth = solid
      ? 0
      : hull.reduce((least, { outward, reach }) => Math.min(least, reach - dot(point, outward)), Infinity);
    return { ...point, depth };
  });
  return components(
    rasterOf(
      outline,
      Uint8Array.from(places, ({ depth }) => Number(depth > 1)),
    ),
  )
    .filter(({ value, pixels }) => value && pixels.some((at) => places[at].depth < 2.5))
    .map(({ pixels }) => places[pixels.reduce((best, at) => (places[at].depth > places[best].depth ? at : best))])
    .filter(({ depth }) => depth > LEAST_NOTCH * Math.max(width, height));
}

/** Two shoes that stand side by side leave a cleft between their toes and a notch between their heels. */
function alongside(outline: Mask): Point[][] | undefined {
  const points = pointsIn(outline);
  const notches = notchesOf(outline, points);
  const sharpness = (notch: Point): number =>
    points.filter((point) => distance(point, notch) < 7).length / (49 * Math.PI);
  const clefts = notches.filter((notch) => sharpness(notch) > CLEFT.faint && notch.y > centreOf(points).y);
  const cuts = clefts.flatMap((from) =>
    notches.flatMap((to) => {
      const along = direction(from, to);
      const halves = [1, -1].map((sign) =>
        points.filter((point) => sign * dot(subtract(point, from), across(along)) > 0),
      );
      const share = Math.min(halves[0].length, halves[1].length) / points.length;
      if (share < LEAST_SHARE || distance(from, to) < LEAST_JOIN * Math.max(outline.width, outline.height)) return [];
      // A sandal's strap leaves a faint cleft too, but across the shoe.
      if (sharpness(from) < CLEFT.plain && Math.abs(dot(axisOf(points), along)) < 0.88) return [];
      return halves.every((half) => Math.abs(dot(axisOf(half), along)) > 0.88)
        ? [{ halves, merit: share * sharpness(from) * sharpness(to) }]
        : [];
    }),
  );
  return cuts.sort((a, b) => b.merit - a.merit)[0]?.halves;
}

/** Each shoe of a cut-out alone, from left to right. */
export function singleShoes(cutout: Picture): Picture[] {
  const outline = roughOutlineOf(cutout);
  const shoes = (apart(outline) ?? alongside(outline))?.sort((a, b) => centreOf(a).x - centreOf(b).x);
  if (!shoes) return [cutout];
  const seeds = newMask(outline);
  for (const [number, points] of shoes.entries())
    for (const { x, y } of points) seeds.data[y * seeds.width + x] = number + 1;
  const owners = rasterOf(
    seeds,
    Uint8Array.from(nearest(where(seeds, Boolean)).index, (at) => seeds.data[at]),
  );
  const zoom = outline.width / cutout.width;
  return shoes.map((_, number) => {
    const data = cutout.data.slice();
    for (let y = 0, at = 3; y < cutout.height; y++)
      for (let x = 0; x < cutout.width; x++, at += 4)
        if (labelAt(owners, x * zoom - 0.5, y * zoom - 0.5) !== number + 1) data[at] = 0;
    return rasterOf(cutout, data);
  });
}
