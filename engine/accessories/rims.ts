import { steps } from '../geometry/curve';
import {
  across,
  add,
  between,
  bothSides,
  direction,
  distance,
  dot,
  middle,
  OUTWARD,
  type Pair,
  type Point,
  span,
  subtract,
} from '../geometry/point';
import { median, mix, smoothstep } from '../geometry/scalar';
import { components } from '../picture/components';
import { invert, luma, where } from '../picture/convert';
import { dilate, distanceTo, erode } from '../picture/distance';
import { type Field, type Mask, type Picture, rasterOf } from '../picture/raster';
import { fitWithin, fromSharp, resize, toSharp } from '../picture/resize';
import { sample, samplePicture } from '../picture/sample';
import { outlineOf, unclear } from './shape';

const WORKING_SIDE = 400;
/** For a far rim that is made wider. */
const ROOM = { left: 90, right: 90, top: 40, bottom: 10 };

/** How deep each pixel lies in the glasses, counting whatever the rims enclose. */
function depthOf(outline: Mask): Field {
  // A wire rim can be broken in places, and a clear lens is only faintly there.
  const solid = erode(
    dilate(
      where(outline, (alpha) => alpha >= 10),
      3,
    ),
    3,
  );
  for (const { value, pixels, box } of components(solid)) {
    const enclosed = box.x > 0 && box.y > 0 && box.x + box.width < solid.width && box.y + box.height < solid.height;
    if (value === 0 && enclosed) for (const pixel of pixels) solid.data[pixel] = 255;
  }
  return distanceTo(invert(solid));
}

interface Lens extends Point {
  radius: number;
}

/** The two deepest places that are well apart: the side pieces are thin, so they are never taken. */
function findLenses({ width, data }: Field): Pair<Lens> {
  const inside = Array.from(data, (radius, pixel) => ({
    x: pixel % width,
    y: Math.floor(pixel / width),
    radius,
  })).filter(({ radius }) => radius > 0);
  const deepest = (places: Lens[]): Lens => {
    if (places.length === 0) throw unclear('glasses');
    const peak = places.reduce((best, place) => (place.radius > best.radius ? place : best));
    const core = places.filter(
      (place) => place.radius > 0.8 * peak.radius && distance(place, peak) < 1.3 * peak.radius,
    );
    return { x: median(core.map(({ x }) => x)), y: median(core.map(({ y }) => y)), radius: peak.radius };
  };
  const first = deepest(inside);
  const second = deepest(inside.filter(({ x }) => Math.abs(x - first.x) > 1.9 * first.radius));
  // A side piece behind a lens makes it seem taller, so both are levelled by their lower rims.
  const radius = Math.min(first.radius, second.radius);
  const [left, right] = [first, second]
    .sort((a, b) => a.x - b.x)
    .map(({ x, y }) => {
      const below = inside.filter((place) => Math.abs(place.x - x) < radius && place.y > y);
      return { x, y: below.reduce((lowest, place) => Math.max(lowest, place.y), y) - 1.1 * radius, radius };
    });
  return { left, right };
}

/** The front alone, without side pieces, and with the ground behind clear lenses taken out. */
function frontOf(picture: Picture, depth: Field, lenses: Pair<Lens>): Picture {
  const { width, height } = picture;
  const { radius } = lenses.left;
  const cores = rasterOf(
    { width, height },
    Uint8Array.from(depth.data, (deep) => (deep > 0.55 * radius ? 255 : 0)),
  );
  const near = dilate(cores, 0.85 * radius).data;
  const light = luma(picture);
  const glass = sample(light, lenses.left.x, lenses.left.y);
  const clear = smoothstep(0.6, 0.75, glass);
  const isRim = (deep: number): boolean =>
    Math.abs(median(light.data.filter((_, pixel) => Math.abs(depth.data[pixel] - deep) < 1)) - glass) > 0.1;
  const rim = [0.08, 0.14, 0.2, 0.26].map((share) => share * radius).find((deep) => !isRim(deep)) ?? 0.32 * radius;
  const up = across(direction(lenses.left, lenses.right));
  const data = picture.data.slice();
  for (let pixel = 0; pixel < near.length; pixel++) {
    const point = { x: pixel % width, y: Math.floor(pixel / width) };
    const onFront = near[pixel] || distance(point, middle(lenses)) < 0.22 * span(lenses);
    const kept = onFront && dot(subtract(point, lenses.left), up) < 1.3 * radius;
    data[4 * pixel + 3] *= kept ? 1 - 0.92 * clear * smoothstep(rim, rim + 0.06 * radius, depth.data[pixel]) : 0;
  }
  return rasterOf({ width, height }, data);
}

/** The top of the notch for the nose. */
function bridgeOf(depth: Field, lenses: Pair<Lens>): Point {
  const down = across(direction(lenses.right, lenses.left));
  const places = steps(31, (share) => {
    const point = between(lenses.left, lenses.right, mix(0.25, 0.75, share));
    const line = steps(40, (way) => add(point, down, mix(-0.6, 1.2, way) * lenses.left.radius));
    return { point, solid: line.filter(({ x, y }) => sample(depth, x, y) > 0).length + Math.abs(share - 0.5) };
  });
  return places.reduce((best, place) => (place.solid < best.solid ? place : best)).point;
}

/** In a slanted view the far rim is narrowed and crossed by a side piece, so it is made from the near one, less any logo. */
function evened(front: Picture, depth: Field, lenses: Pair<Lens>): { front: Picture; lenses: Pair<Lens> } {
  const [centre, along] = [bridgeOf(depth, lenses), direction(lenses.left, lenses.right)];
  // The side pieces trail away beyond the near lens.
  const trailing = front.width / 2 - centre.x;
  if (Math.abs(trailing) < 0.035 * front.width) return { front, lenses };
  const near = trailing > 0 ? 'right' : 'left';
  const lens = lenses[near];
  const twinOf = (point: Point): Point => add(point, along, -2 * dot(subtract(point, centre), along));
  const [data, colour, tint] = [front.data.slice(), new Float32Array(4), new Float32Array(4)];
  samplePicture(front, lens.x, lens.y, tint);
  for (let pixel = 0; pixel < depth.data.length; pixel++) {
    const point = { x: pixel % front.width, y: Math.floor(pixel / front.width) };
    if (OUTWARD[near] * dot(subtract(point, centre), along) > 0) continue;
    const twin = twinOf(point);
    samplePicture(front, twin.x, twin.y, colour);
    const onGlass = sample(depth, twin.x, twin.y) > 0.25 * lens.radius && distance(twin, lens) < 1.3 * lens.radius;
    data.set(onGlass && colour[1] > tint[1] + 60 ? tint : colour, 4 * pixel);
  }
  return {
    front: rasterOf(front, data),
    lenses: bothSides((side) => (side === near ? lens : { ...lens, ...twinOf(lens) })),
  };
}

/** The front of a pair of glasses, and where its lenses are. */
export async function rimsOf(cutout: Picture): Promise<{ front: Picture; lenses: Pair<Lens> }> {
  const small = await resize(cutout, fitWithin(cutout, WORKING_SIDE));
  const picture = await fromSharp(toSharp(small).extend({ ...ROOM, background: 'transparent' }));
  const depth = depthOf(outlineOf(picture));
  const found = findLenses(depth);
  if (found.left.radius < 0.12 * span(found) || span(found) < 0.25 * small.width) throw unclear('glasses');
  return evened(frontOf(picture, depth, found), depth, found);
}
