import type { Body } from '../body/body';
import { across, add, direction, dot, middle, type Point, span, subtract } from '../geometry/point';
import { clamp } from '../geometry/scalar';
import { boundsOf } from '../picture/convert';
import type { Picture } from '../picture/raster';
import { clipBox, growBox, wholeOf } from '../picture/resize';
import type { Placement } from '../render/placement';
import { rimsOf } from './rims';
import { outlineOf, stick } from './shape';

/** In spans between the eyes. */
const LENS = { apart: 1.1, below: 0.06, leastRadius: 0.28, mostRadius: 0.44 };

export async function placeGlasses({ pose }: Body, cutout: Picture): Promise<Placement> {
  const { front, lenses } = await rimsOf(cutout);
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
    stickers: [stick(front, clipBox(growBox(boundsOf(outlineOf(front)) ?? wholeOf(front), 3), front), place)],
  };
}
