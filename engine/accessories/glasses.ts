import type { Body } from '../body/body';
import {
  across,
  add,
  direction,
  distance,
  dot,
  middle,
  type Pair,
  type Point,
  span,
  subtract,
} from '../geometry/point';
import { clamp, median, smoothstep } from '../geometry/scalar';
import { components } from '../picture/components';
import { invert, luma, where } from '../picture/convert';
import { dilate, distanceTo } from '../picture/distance';
import type { Field, Mask, Picture } from '../picture/raster';
import { fitWithin, resize, wholeOf } from '../picture/resize';
import { sample } from '../picture/sample';
import type { Placement } from '../render/placement';
import { outlineOf, stick, unclear } from './shape';

const WORKING_SIDE = 512;
/** In spans between the eyes. */
const LENS = { apart: 1.1, below: 0.06, leastRadius: 0.28, mostRadius: 0.44 };

/** How deep each pixel lies in the glasses, counting whatever the rims enclose. */
function depthOf(outline: Mask): Field {
  const solid = where(outline, (alpha) => alpha >= 64);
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
  const cores = { width, height, data: Uint8Array.from(depth.data, (deep) => (deep > 0.55 * radius ? 255 : 0)) };
  const near = dilate(cores, 0.85 * radius).data;
  const light = luma(picture);
  const clear = smoothstep(0.45, 0.65, sample(light, lenses.left.x, lenses.left.y));
  const up = across(direction(lenses.left, lenses.right));
  const data = picture.data.slice();
  for (let pixel = 0; pixel < near.length; pixel++) {
    const point = { x: pixel % width, y: Math.floor(pixel / width) };
    const onFront = near[pixel] || distance(point, middle(lenses)) < 0.22 * span(lenses);
    const kept = onFront && dot(subtract(point, lenses.left), up) < 1.3 * radius;
    data[4 * pixel + 3] *= kept ? 1 - 0.92 * clear * smoothstep(0.06 * radius, 0.12 * radius, depth.data[pixel]) : 0;
  }
  return { width, height, data };
}

export async function placeGlasses({ pose }: Body, cutout: Picture): Promise<Placement> {
  const picture = await resize(cutout, fitWithin(cutout, WORKING_SIDE));
  const depth = depthOf(outlineOf(picture));
  const lenses = findLenses(depth);
  if (lenses.left.radius < 0.12 * span(lenses) || span(lenses) < 0.25 * picture.width) throw unclear('glasses');
  const [along, right] = [lenses, pose.eye].map((pair) => direction(pair.left, pair.right));
  const eyeSpan = span(pose.eye);
  const zoom = (LENS.apart * eyeSpan) / span(lenses);
  const { radius } = lenses.left;
  // A slanted view narrows the lenses one way only, so their height has its own scale.
  const rise = clamp(radius * zoom, LENS.leastRadius * eyeSpan, LENS.mostRadius * eyeSpan) / radius;
  const bridge = add(middle(pose.eye), across(right), -LENS.below * eyeSpan);
  const place = (from: Point): Point => {
    const offset = subtract(from, middle(lenses));
    return add(add(bridge, right, dot(offset, along) * zoom), across(right), dot(offset, across(along)) * rise);
  };
  // Glasses that the person wears stay under the new ones: eyes cannot be painted in.
  return {
    layer: 'overAll',
    replaces: [],
    stickers: [stick(frontOf(picture, depth, lenses), wholeOf(picture), place)],
  };
}
