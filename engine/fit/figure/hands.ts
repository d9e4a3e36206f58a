import { Region, type Body } from '../../body/body';
import { CLOTHES } from '../../body/chances';
import { steps } from '../../geometry/curve';
import {
  across,
  add,
  between,
  direction,
  distance,
  dot,
  scale,
  subtract,
  type Point,
  type Side,
} from '../../geometry/point';
import { mix, smoothstep } from '../../geometry/scalar';
import { stationAt, type Limb } from './limb';
import { ArmLevel } from './proportions';
import { OUTSIDE, regionAt, walk, type Ground } from './survey';

const HAND_LENGTH = 0.095;
const GUESSED = 0.5;
const POCKETED: Ground[] = [Region.skin, Region.trousers, Region.skirt];

interface Hand {
  fingertips: Point;
  /** Shares of its length: how much of it shows, and how far down that goes. A cuff makes the first the smaller. */
  seen: number;
  seenTo: number;
}

/** The pose's own finger points are rough, so the hand takes the nearby heading that holds the most skin. */
export function findHand(body: Body, side: Side, limb: Limb, stature: number): Hand {
  const wrist = limb[limb.length - 1];
  const knuckles = between(body.pose.index[side], body.pose.pinky[side]);
  const heading = direction(body.pose.wrist[side], knuckles);
  const tries = [0, 0.3, -0.3, 0.6, -0.6].map((turn) => {
    const fingertips = add(
      wrist,
      direction({ x: 0, y: 0 }, add(heading, across(heading), turn)),
      HAND_LENGTH * stature,
    );
    const grounds = steps(12, (share) => regionAt(body, between(wrist, fingertips, mix(-0.15, 0.8, share))));
    const shows = grounds.map((ground) => ground === Region.skin || ground === OUTSIDE);
    const seen = shows.filter(Boolean).length / shows.length;
    return { fingertips, seen, seenTo: seen + Math.max(shows.indexOf(true), 0) / shows.length };
  });
  return tries.reduce((best, next) => (next.seen > best.seen ? next : best));
}

/** The pose puts a wrist too high or beside the hand, so it moves to where the skin starts, or is narrowest. */
export function findWrist(body: Body, side: Side, stature: number): Point {
  const { elbow, wrist } = body.pose;
  const heading = direction(elbow[side], wrist[side]);
  if (wrist[side].visibility < GUESSED) {
    // A hand behind the back leaves the pose to guess, and it takes the end of the forearm for the hand.
    const onward = steps(40, (share) => add(wrist[side], heading, share * HAND_LENGTH * stature));
    const grounds = onward.map((point) => regionAt(body, point));
    const last = grounds.lastIndexOf(Region.skin);
    if (grounds[0] === Region.skin && last < 0.75 * grounds.length && CLOTHES.includes(grounds.at(-1)!))
      return onward[last];
  }
  const cuts = steps(14, (share) => {
    const centre = add(wrist[side], heading, mix(-0.02, 0.055, share) * stature);
    const line = steps(41, (along) => add(centre, across(heading), mix(-0.026, 0.026, along) * stature));
    return line.filter((point) => regionAt(body, point) === Region.skin);
  });
  const first = cuts.findIndex(({ length }) => length >= 16);
  if (first < 0) return wrist[side];
  if (first === 0) {
    const narrowest = cuts.reduce((best, cut) => (cut.length < best.length ? cut : best));
    const widensAgain = cuts.slice(cuts.indexOf(narrowest)).some(({ length }) => length > narrowest.length + 3);
    return narrowest.length >= 12 && widensAgain && narrowest !== cuts[0]
      ? narrowest[narrowest.length >> 1]
      : wrist[side];
  }
  return add(cuts[first][cuts[first].length >> 1], heading, -0.006 * stature);
}

/** A cuff hides the true wrist, so the skin starts wider than a wrist is. The forearm swells to meet it without a step. */
export function meetingHand(body: Body, limb: Limb, fingertips: Point, stature: number): Limb {
  const wrist = limb[limb.length - 1];
  const onHand = add(wrist, direction(wrist, fingertips), 0.012 * stature);
  const [outer, inner] = [1, -1].map((sign) =>
    walk(body, onHand, scale(wrist.outward, sign), 3.5 * wrist.radius, (ground) => ground === Region.skin),
  );
  const half = (outer.distance + inner.distance) / 2;
  if (regionAt(body, stationAt(limb, ArmLevel.wrist - 0.015)) === Region.skin) return limb;
  if (outer.at === undefined || inner.at === undefined || half < 0.75 * wrist.radius) return limb;
  const shift = dot(subtract(onHand, wrist), wrist.outward) + (outer.distance - inner.distance) / 2;
  const swelling = Math.min(half - wrist.radius, 0.7 * wrist.radius);
  return limb.map((station) => ({
    ...station,
    ...add(station, station.outward, shift * smoothstep(ArmLevel.elbow, ArmLevel.wrist, station.level)),
    radius: station.radius + swelling * smoothstep(ArmLevel.wrist - 0.04, ArmLevel.wrist + 0.008, station.level),
  }));
}

/** Swings a forearm whose hand is hidden to the nearest pocket or scrap of skin, so that it does not end in the air. */
export function intoPocket(body: Body, limb: Limb, stature: number): Limb {
  const end = stationAt(limb, ArmLevel.wrist + 0.03);
  const places = steps(15, (down) =>
    steps(29, (along) => add(end, { x: 4 * along - 2, y: 2 * down - 1 }, 0.04 * stature)),
  ).flat();
  const [nearest] = places
    .filter((place) => POCKETED.includes(regionAt(body, place)))
    .sort((a, b) => distance(a, end) - distance(b, end));
  if (!nearest || distance(nearest, end) < 1) return limb;
  const shift = subtract(add(nearest, direction(end, nearest), 0.008 * stature), end);
  return limb.map((station) => ({
    ...station,
    ...add(station, shift, smoothstep(ArmLevel.elbow - 0.03, ArmLevel.wrist + 0.06, station.level)),
  }));
}
