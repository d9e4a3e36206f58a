import type { Limb } from './limb';

/** Where a point lies on a limb. */
export interface Place {
  level: number;
  /** How far inside the limb's outline it is, in pixels; negative outside. */
  depth: number;
  /** From the limb's middle line to the point, in radii. */
  offX: number;
  offY: number;
}

type Knot = Pick<Limb[number], 'x' | 'y' | 'level' | 'radius'>;

interface Track extends Record<'xs' | 'ys' | 'levels' | 'radii', Float64Array> {
  place: Place;
}

const STRIDE = 4;

function locate({ xs, ys, levels, radii, place }: Track, x: number, y: number): Place {
  let nearest = 0;
  let least = Infinity;
  for (let at = 0; at < xs.length; at += at + STRIDE < xs.length - 1 ? STRIDE : 1) {
    const squared = (x - xs[at]) ** 2 + (y - ys[at]) ** 2;
    if (squared < least) {
      least = squared;
      nearest = at;
    }
  }
  least = Infinity;
  for (let at = Math.max(0, nearest - STRIDE); at < Math.min(xs.length - 1, nearest + STRIDE); at++) {
    const alongX = xs[at + 1] - xs[at];
    const alongY = ys[at + 1] - ys[at];
    const share = Math.min(
      1,
      Math.max(0, ((x - xs[at]) * alongX + (y - ys[at]) * alongY) / (alongX ** 2 + alongY ** 2 || 1)),
    );
    const offX = x - xs[at] - alongX * share;
    const offY = y - ys[at] - alongY * share;
    if (offX * offX + offY * offY >= least) continue;
    least = offX * offX + offY * offY;
    const radius = radii[at] + (radii[at + 1] - radii[at]) * share;
    place.level = levels[at] + (levels[at + 1] - levels[at]) * share;
    place.depth = radius - Math.sqrt(least);
    place.offX = offX / radius;
    place.offY = offY / radius;
  }
  return place;
}

/** This runs for every pixel, so each call fills and returns the same object. */
export function locator(knots: Knot[]): (x: number, y: number) => Place {
  const [xs, ys, levels, radii] = (['x', 'y', 'level', 'radius'] as const).map((key) =>
    Float64Array.from(knots, (knot) => knot[key]),
  );
  return locate.bind(null, { xs, ys, levels, radii, place: { level: 0, depth: 0, offX: 0, offY: 0 } });
}
