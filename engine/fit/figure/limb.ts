import { Region, type Body } from '../../body/body';
import { pathThrough, relax, steps, type Curve } from '../../geometry/curve';
import { across, add, between, direction, distance, scale, type Point } from '../../geometry/point';
import { clamp, median, mix, quantile } from '../../geometry/scalar';
import { outlineTrend, trend, type Reading } from '../../geometry/trend';
import { isOverlay, OUTSIDE, regionAt, walk, type Ground } from './survey';

/** A cross-section of a limb. */
export interface Station extends Point {
  level: number;
  /** Unit vector across the limb; on a hanging limb it points away from the body. */
  outward: Point;
  /** Of the bare limb. */
  radius: number;
  /** Of the limb in the clothes it wears. */
  clothedRadius: number;
}

/** Stations at even steps of level. */
export type Limb = Station[];

export interface LimbPlan {
  joints: Curve;
  levels: number[];
  /** The radius of an average limb at a level, in pixels. */
  usualRadius: (level: number) => number;
  /** How far its middle lies outside the line between its joints, in pixels. */
  bow?: (level: number) => number;
  /** -1 on the picture's left, 1 on its right. */
  outwardSign: number;
  /** Above this level the limb's inner side is joined to the trunk. */
  freeFrom: number;
  /** Whether something else, such as a hand, lies over it at a point. */
  isHidden?: (point: Point) => boolean;
}

const STEP = 0.005;

/** How much wider than the limb its covering usually is. Skirts and coats hide a leg altogether. */
const ARM_EASE: Partial<Record<Ground, number>> = {
  [Region.skin]: 1,
  [Region.top]: 1.18,
  [Region.dress]: 1.18,
  [Region.outerwear]: 1.4,
};
const LEG_EASE: Partial<Record<Ground, number>> = { [Region.skin]: 1, [Region.hosiery]: 1, [Region.trousers]: 1.15 };
export const EASE = { arm: ARM_EASE, leg: LEG_EASE };

/** What a line across the limb meets. Edges are distances along `outward`, where they can be seen. */
export interface Section {
  level: number;
  centre: Point;
  outward: Point;
  usual: number;
  ease?: number;
  outer?: number;
  inner?: number;
}

/** A Station's `outward` for the stretch of a limb between two points. */
export const outwardOf = (upper: Point, lower: Point, outwardSign: number): Point =>
  scale(across(direction(upper, lower)), outwardSign);

function orient(centres: Curve, outwardSign: number): Point[] {
  const at = (index: number): Point => centres[clamp(index, 0, centres.length - 1)];
  return centres.map((_, index) => outwardOf(at(index - 2), at(index + 2), outwardSign));
}

export function sectionsOf(body: Body, plan: LimbPlan, eases: typeof ARM_EASE): Section[] {
  const [first, last] = [plan.levels[0], plan.levels[plan.levels.length - 1]];
  const path = pathThrough(plan.joints, plan.levels);
  const levels = steps(Math.round((last - first) / STEP) + 1, (share) => mix(first, last, share));
  const centres = relax(levels.map(path), 6);
  const outwards = orient(centres, plan.outwardSign);

  return levels.map((level, index) => {
    const [outward, usual] = [outwards[index], plan.usualRadius(level)];
    const centre = add(centres[index], outward, plan.bow?.(level) ?? 0);
    const section = { level, centre, outward, usual };
    // The pose can miss a thin limb by its own width, so look to both sides for it, and for skin first.
    const probes = [0, 0.4, -0.4, 0.8, -0.8, 1.2, -1.2].map((share) => share * usual);
    const groundAt = (offset: number): Ground => regionAt(body, add(centre, outward, offset));
    const start =
      probes.slice(0, 3).find((offset) => groundAt(offset) === Region.skin) ??
      probes.find((offset) => eases[groundAt(offset)]);
    if (start === undefined || plan.isHidden?.(centre) || plan.isHidden?.(add(centre, outward, start))) return section;

    const cover = groundAt(start);
    const edge = (sign: number): number | undefined => {
      const reach = usual * 2.6 * (eases[cover] ?? 1);
      const stop = walk(body, add(centre, outward, start), scale(outward, sign), reach, (ground) => ground === cover);
      const hidden = stop.at === undefined || stop.at === OUTSIDE || isOverlay(stop.at);
      return hidden || (stop.at === Region.skin && cover !== Region.skin) ? undefined : start + sign * stop.distance;
    };
    const [outer, inner] = [edge(1), level < plan.freeFrom ? undefined : edge(-1)];
    const width = outer === undefined || inner === undefined ? 2 * usual : outer - inner;
    // A sliver is the slanted edge of a sleeve or hem, not the limb.
    return width < 1.1 * usual ? section : { ...section, ease: eases[cover], outer, inner };
  });
}

const halfWidth = ({ outer, inner }: Section): number | undefined =>
  outer === undefined || inner === undefined ? undefined : (outer - inner) / 2;

/** How much thicker than average the limbs are. Clothes can be loose, so they count for less than skin. */
export function buildOf(sections: Section[], expected: number): number {
  const ratios = (bare: boolean): number[] =>
    sections.flatMap((section) => {
      const half = halfWidth(section);
      return half && section.ease && (section.ease === 1) === bare ? [half / section.ease / section.usual] : [];
    });
  const [bare, clothed] = [ratios(true), ratios(false)];
  const fromClothes =
    clothed.length > 5 ? Math.min(mix(expected, quantile(clothed, 0.2), 0.5), expected * 1.15) : expected;
  return clamp(bare.length ? mix(fromClothes, median(bare), Math.min(1, bare.length / 20)) : fromClothes, 0.75, 1.7);
}

/** How far a limb gives way to the edges that are seen. */
interface Give {
  /** An edge that would move it by more radii than this is not its own. */
  mostShift: number;
  /** How far along the limb an edge moves it. */
  reach: number;
}

export const GIVE = {
  arm: { mostShift: 1.2, reach: 0.018 },
  // Most of it may be behind the chest, where the pose can only guess at it.
  farArm: { mostShift: 2.2, reach: 0.026 },
  leg: { mostShift: 1.2, reach: 0.032 },
} satisfies Record<string, Give>;

/** The limb that best explains what its sections met. */
export function shapeLimb(sections: Section[], build: number, outwardSign: number, { mostShift, reach }: Give): Limb {
  const [shifts, thicknesses, coverings]: Reading[][] = [[], [], []];
  for (const section of sections) {
    const { level: key, ease, outer, inner, usual } = section;
    if (!ease) continue;
    const [half, expected] = [halfWidth(section), usual * build * ease];
    const weight = ease === 1 ? 3 : 0.4;
    if (half && half < 1.6 * expected) {
      shifts.push({ key, value: ((outer ?? 0) - half) / usual, weight });
      thicknesses.push({ key, value: ease === 1 ? half / usual : Math.min(build, (0.88 * half) / usual), weight });
      coverings.push({ key, value: half / usual, weight: 1 });
      continue;
    }
    const shift = outer === undefined ? (inner ?? NaN) + expected : outer - expected;
    // Loose cloth stands off the limb, so its edge may push the limb in but can hardly draw it out.
    const drawnOut = ease === 1 ? 0 : Math.max(0, (outer === undefined ? -shift : shift) - 0.2 * usual);
    const value = (shift - Math.sign(shift) * drawnOut) / usual;
    if (Math.abs(value) < mostShift) shifts.push({ key, value, weight: weight / 2 });
    coverings.push({ key, value: build * ease, weight: 0.3 });
  }
  const shiftAt = outlineTrend(shifts, { reach, fallback: 0, tolerance: 0.3 });
  const thicknessAt = outlineTrend(thicknesses, { reach: 0.018, fallback: build, tolerance: 0.15 });
  const coveringAt = trend(coverings, { reach: 0.02, fallback: build, tolerance: 0.3 });

  const centres = relax(
    sections.map(({ centre, outward, level, usual }) => add(centre, outward, shiftAt(level) * usual)),
    2,
  );
  const outwards = orient(centres, outwardSign);
  return sections.map(({ level, usual }, index) => ({
    ...centres[index],
    level,
    outward: outwards[index],
    radius: usual * thicknessAt(level),
    clothedRadius: usual * Math.max(thicknessAt(level), coveringAt(level)),
  }));
}

/** The station at a level; past either end, the limb runs straight on. */
export function stationAt(limb: Limb, level: number): Station {
  const place = (level - limb[0].level) / (limb[1].level - limb[0].level);
  const index = clamp(Math.floor(place), 0, limb.length - 2);
  const [from, to, share] = [limb[index], limb[index + 1], place - index];
  const held = clamp(share, 0, 1);
  return {
    x: mix(from.x, to.x, share),
    y: mix(from.y, to.y, share),
    level,
    outward: { x: mix(from.outward.x, to.outward.x, held), y: mix(from.outward.y, to.outward.y, held) },
    radius: mix(from.radius, to.radius, held),
    clothedRadius: mix(from.clothedRadius, to.clothedRadius, held),
  };
}

/** Cloth runs nearly straight from joint to joint, rather than follow each curve of the limb. */
export function straightened(limb: Limb, level: number, joint: number, share: number): Station {
  const station = stationAt(limb, level);
  const [from, to] = level < joint ? [limb[0].level, joint] : [joint, limb[limb.length - 1].level];
  const onLine = between(stationAt(limb, from), stationAt(limb, to), (level - from) / (to - from));
  const radius = station.radius + 0.35 * share * distance(station, onLine);
  return Object.assign(station, between(station, onLine, share), { radius });
}
