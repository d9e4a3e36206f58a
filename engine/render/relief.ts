import { steps } from '../geometry/curve';
import { across, between, direction, distance, dot, OUTWARD, subtract, type Point, type Side } from '../geometry/point';
import { bell } from '../geometry/scalar';
import type { Box } from '../picture/raster';
import type { Light } from './light';
import { seededNoise } from './noise';
import { blankPatch, type Patch } from './patch';

/** A place on a part of the body: across it, and down it. */
export type Spot = [across: number, level: number];

/** A fold of cloth, or a bone or muscle under skin. It arcs through three spots, and dies away at both ends. */
export interface Ridge {
  through: [Spot, Spot, Spot];
  /** As a share of stature. */
  width: number;
  /** Its height over its width. A hollow's is negative. */
  rise: number;
  /** Cloth buckles unevenly: a round crest, with a sharp crease below it or on one side. */
  creased?: boolean;
}

/** Ridges that are laid out with `across` rising outward, on one side of the picture. */
export const onSide = (ridges: Ridge[], side: Side): Ridge[] =>
  ridges.map((ridge) => ({
    ...ridge,
    through: ridge.through.map(([out, level]) => [OUTWARD[side] * out, level]) as Ridge['through'],
  }));

export interface Relief {
  /** In pixels. */
  heights: Patch;
  /** To add to a shade of 1. */
  shade: Patch;
}

/** Where ridges are laid, and how they are lit. */
export interface Ground {
  box: Box;
  cell: number;
  stature: number;
  light: Light;
  place: (spot: Spot) => Point;
}

/** A cross-section spans this many widths to each side, in this many steps to a width. */
const [REACH, STEPS] = [2.6, 24];
/** How much the light from all round dims in a hollow, and gains on a crest. */
const AMBIENT = { hollow: 0.55, crest: 0.12 };

function crossSection(height: (off: number) => number): Record<'heights' | 'slopes', Float32Array> {
  const table = (value: (off: number) => number): Float32Array =>
    Float32Array.from({ length: 2 * REACH * STEPS + 2 }, (_, step) => value(step / STEPS - REACH));
  return { heights: table(height), slopes: table((off) => (height(off + 0.01) - height(off - 0.01)) / 0.02) };
}

const noise = seededNoise(2);
const ROUND = crossSection((off) => bell(off, 0, 1));
const CREASED = crossSection((off) => 0.8 * bell(off, -0.15, 1.05) - 0.75 * bell(off, 0.75, off < 0.75 ? 0.5 : 0.85));

function raise({ heights, shade }: Relief, { box, cell, stature, light, place }: Ground, ridge: Ridge): void {
  const [first, via, last] = ridge.through.map((spot) => {
    const { x, y } = place(spot);
    return { x: (x - box.x) / cell - 0.5, y: (y - box.y) / cell - 0.5 };
  });
  const [from, to] = first.x > last.x ? [first, last] : [last, first];
  const length = distance(from, to);
  const along = direction(from, to);
  const normal = across(along);
  const bow = dot(subtract(via, between(from, to)), normal);
  const width = Math.max((ridge.width * stature) / cell, 1.2);
  const section = ridge.creased ? CREASED : ROUND;
  // Light is never dead ahead, and it comes from above.
  const [lightX, lightY] = [0.3 * light.side + 0.22 * (Math.sign(light.side) || 1), -0.5];
  const [lightAcross, lightAlong] = [normal, along].map(({ x, y }) => x * lightX + y * lightY);

  // A fold wanders and swells a little along its way.
  const wander = (share: number, trait: number): number =>
    ridge.creased
      ? noise(share * Math.min(length / (16 * width), 1.3), 40 * ridge.through[1][1] + 9 * ridge.through[1][0] + trait)
      : 0;
  const course = steps(Math.ceil(length) + 2, (share) => {
    const arch = 4 * share * (1 - share);
    return {
      off: bow * arch + 0.55 * width * wander(share, 0),
      width: width * (0.5 + 0.5 * arch) * (0.85 + 0.25 * wander(share, 20)),
      rise: ridge.rise * arch * arch * (2 - arch) * (1 + 0.45 * wander(share, 40)),
      facing: lightAcross - (lightAlong * bow * (4 - 8 * share)) / length,
    };
  });

  const { field } = shade;
  const margin = (REACH + 0.5) * width + Math.abs(bow);
  const left = Math.max(0, Math.ceil(to.x - margin * Math.abs(normal.x)));
  const right = Math.min(field.width, from.x + margin * Math.abs(normal.x));
  const top = Math.max(0, Math.ceil(Math.min(from.y, to.y) - margin * Math.abs(normal.y)));
  const bottom = Math.min(field.height, Math.max(from.y, to.y) + margin * Math.abs(normal.y));
  for (let y = top; y < bottom; y++) {
    for (let x = left; x < right; x++) {
      const share = ((x - from.x) * along.x + (y - from.y) * along.y) / length;
      if (!(share > 0 && share < 1)) continue;
      const here = course[(share * (course.length - 1) + 0.5) | 0];
      const off = ((x - from.x) * normal.x + (y - from.y) * normal.y - here.off) / here.width;
      if (Math.abs(off) >= REACH) continue;
      const step = ((off + REACH) * STEPS + 0.5) | 0;
      const height = here.rise * section.heights[step];
      heights.field.data[y * field.width + x] += height * width * cell;
      field.data[y * field.width + x] +=
        height * (height < 0 ? AMBIENT.hollow : AMBIENT.crest) - here.rise * section.slopes[step] * here.facing;
    }
  }
}

export function sculpt(ground: Ground, ridges: Ridge[]): Relief {
  const relief = { heights: blankPatch(ground.box, ground.cell), shade: blankPatch(ground.box, ground.cell) };
  for (const ridge of ridges) raise(relief, ground, ridge);
  return relief;
}
