import { Refusal } from '@tryon/contract';
import { type Body, Region } from '../body/body';
import type { Figure } from '../fit/figure/figure';
import { type Station, stationAt } from '../fit/figure/limb';
import { Level } from '../fit/figure/proportions';
import { centreOf } from '../garment/sketch';
import {
  across,
  add,
  bothSides,
  distance,
  dot,
  OUTWARD,
  type Point,
  type Side,
  SIDES,
  subtract,
} from '../geometry/point';
import { clamp, mix, quantile, smoothstep } from '../geometry/scalar';
import type { Warp } from '../geometry/spline';
import { boundsOf } from '../picture/convert';
import type { Box, Picture } from '../picture/raster';
import { fitWithin, resize, wholeOf } from '../picture/resize';
import type { Placement, Sticker } from '../render/placement';
import { axisOf, singleShoes } from './pair';
import { faded, outlineOf, pointsIn, stick, unclear } from './shape';

const WORKING_SIDE = 360;
/** In statures. A foot that points at the camera looks far shorter than it is. */
const FOOT = { width: 0.066, leastAside: 0.05, mostAside: 0.115, heel: 0.04, reach: 0.13, opening: 0.013 };

interface Foot {
  ankle: Station;
  /** The level of the toes' lowest point. */
  ground: number;
  /** How far the toes lie beside the ankle. */
  toeShift: number;
}

function findFoot({ pose, regions }: Body, { legs, stature }: Figure, side: Side): Foot {
  const ankle = stationAt(legs[side], Level.ankle);
  const other = pose.toe[side === 'left' ? 'right' : 'left'];
  const rows: number[] = [];
  regions.data.forEach((region, pixel) => {
    if (region !== Region.shoes) return;
    const point = { x: pixel % regions.width, y: Math.floor(pixel / regions.width) };
    if (distance(point, pose.toe[side]) < Math.min(FOOT.reach * stature, distance(point, other))) rows.push(point.y);
  });
  const lowest = rows.length > 0 ? quantile(rows, 0.99) : pose.toe[side].y + 0.012 * stature;
  const ground = clamp(lowest, ankle.y + 0.04 * stature, ankle.y + 0.11 * stature);
  return { ankle, ground, toeShift: pose.toe[side].x - pose.ankle[side].x };
}

interface Shoe {
  picture: Picture;
  points: Point[];
  box: Box;
}

function shoeOf(picture: Picture): Shoe {
  const outline = outlineOf(picture);
  const [points, box] = [pointsIn(outline), boundsOf(outline)];
  if (!box || points.length < 0.2 * box.width * box.height) throw unclear('shoes');
  return { picture, points, box };
}

const farthest = (points: Point[], heading: Point): Point =>
  points.reduce((best, point) => (dot(point, heading) > dot(best, heading) ? point : best));

function extentOf(points: Point[], heading: Point): [from: number, length: number] {
  const [from, to] = [-1, 1].map((sign) =>
    dot(farthest(points, { x: sign * heading.x, y: sign * heading.y }), heading),
  );
  return [from, to - from];
}

/** A boot from the side is tall too, but its foot juts out from its shaft. */
function isSeenFromAbove({ points, box }: Shoe): boolean {
  const along = axisOf(points);
  const widthOf = (from: number, to: number): number => {
    const band = points.filter(({ y }) => y >= box.y + from * box.height && y <= box.y + to * box.height);
    return extentOf(band, { x: 1, y: 0 })[1];
  };
  const slender = extentOf(points, along)[1] > 1.5 * extentOf(points, across(along))[1];
  return slender && along.y > 0.68 && widthOf(0.75, 1) < 1.35 * widthOf(0, 0.5);
}

/** Toes down. The opening, which the leg hides, is drawn short. */
function fromAbove({ points }: Shoe, { ankle, ground, toeShift }: Foot, stature: number): Warp {
  const along = axisOf(points);
  const [[heel, length], [edge, width]] = [extentOf(points, along), extentOf(points, across(along))];
  return (point) => {
    const forward = (dot(point, along) - heel) / length;
    const aside = (dot(point, across(along)) - edge) / width - 0.5;
    return {
      x:
        ankle.x +
        aside * mix(0.7, 1, smoothstep(0.1, 0.6, forward)) * FOOT.width * stature +
        (toeShift * (forward - 0.25)) / 0.75,
      y: mix(ankle.y, ground, (forward - 0.25) / 0.75),
    };
  };
}

/** A shoe seen from its side is turned towards the camera, by where its ankle, its heel and its toe must go. */
function fromSide({ points, box }: Shoe, { ankle, ground, toeShift }: Foot, side: Side, stature: number): Warp {
  const top = centreOf(points.filter(({ y }) => y < box.y + 0.25 * box.height));
  const forward = top.x < box.x + box.width / 2 ? 1 : -1;
  const [heel, toe] = [farthest(points, { x: -forward, y: 0.6 }), farthest(points, { x: forward, y: 0.6 })];
  const rise = Math.min(heel.y - box.y, 0.42 * distance(heel, toe));
  const throat = { x: heel.x + 0.2 * (toe.x - heel.x), y: heel.y - 0.8 * rise };

  const heading = Math.abs(toeShift) > 0.025 * stature ? Math.sign(toeShift) : OUTWARD[side];
  const aside = clamp(Math.abs(toeShift) / stature + 0.03, FOOT.leastAside, FOOT.mostAside);
  const drop = Math.max(
    ground - ankle.y - 0.008 * stature,
    mix(0.066, FOOT.heel, smoothstep(FOOT.leastAside, FOOT.mostAside, aside)) * stature,
  );
  const toToe = { x: heading * aside * stature, y: drop };
  const toHeel = { x: -heading * (ankle.radius + 0.008 * stature), y: FOOT.heel * stature };
  const [heelward, toeward] = [subtract(heel, throat), subtract(toe, throat)];
  return (point) => {
    const offset = subtract(point, throat);
    const ofHeel = dot(offset, across(toeward)) / dot(heelward, across(toeward));
    const ofToe = dot(offset, across(heelward)) / dot(toeward, across(heelward));
    return add(add(ankle, toHeel, ofHeel), toToe, ofToe);
  };
}

/** Cuts away the back of the opening, so that the leg goes into the shoe and not behind it. */
function stepInto({ picture, points }: Shoe, place: Warp, { ankle }: Foot, depth: number): Sticker {
  const top = points.reduce((least, point) => Math.min(least, place(point).y), Infinity);
  const lip = Math.min(top + depth, ankle.y + 0.3 * ankle.radius);
  const opened = faded(picture, (point) => {
    const { x, y } = place(point);
    const within = Math.hypot((x - ankle.x) / ankle.radius, Math.max(0, 1 + (y - lip) / (0.7 * ankle.radius)));
    return smoothstep(0.88, 1, within);
  });
  return stick(opened, wholeOf(picture), place);
}

export async function placeShoes(body: Body, figure: Figure, cutout: Picture): Promise<Placement> {
  const { ankle, toe } = body.pose;
  const shown = SIDES.filter(
    (side) => ankle[side].visibility > 0.3 && toe[side].y < body.regions.height + 0.02 * figure.stature,
  );
  if (shown.length === 0)
    throw new Refusal('body_part_not_visible', 'The feet are not in the photo, so shoes cannot be shown.');
  const shoes = singleShoes(await resize(cutout, fitWithin(cutout, WORKING_SIDE))).map(shoeOf);
  const fromTop = shoes.every(isSeenFromAbove);
  // Of a pair seen from the side, only the nearer shoe shows whole.
  const nearer = shoes.reduce((best, shoe) =>
    shoe.box.y + shoe.box.height > best.box.y + best.box.height ? shoe : best,
  );
  const worn = fromTop ? { left: shoes[0], right: shoes[shoes.length - 1] } : bothSides(() => nearer);
  const { stature } = figure;
  const stickers = shown
    .toSorted((a, b) => toe[a].y - toe[b].y)
    .map((side) => {
      const foot = findFoot(body, figure, side);
      const place = fromTop ? fromAbove(worn[side], foot, stature) : fromSide(worn[side], foot, side, stature);
      return stepInto(worn[side], place, foot, (fromTop ? 3 : 1) * FOOT.opening * stature);
    });
  return { layer: 'underClothes', replaces: [Region.shoes], stickers };
}
