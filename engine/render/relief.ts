import { across, between, direction, distance, dot, OUTWARD, subtract, type Point, type Side } from '../geometry/point';
import { bell, clamp } from '../geometry/scalar';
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

/** A ridge's chord, in the cells of a relief, with how far it bows from that and how wide it is at most. */
interface Chord extends Record<'length' | 'bow' | 'width', number> {
  from: Point;
  along: Point;
}

/** A ridge at one place on its chord. `facing` is how much light falls across it. */
type Station = Record<'off' | 'width' | 'rise' | 'facing', number>;

function chordOf({ box, cell, stature, place }: Ground, ridge: Ridge): Chord {
  const [first, via, last] = ridge.through.map((spot) => {
    const { x, y } = place(spot);
    return { x: (x - box.x) / cell - 0.5, y: (y - box.y) / cell - 0.5 };
  });
  const [from, to] = first.x > last.x ? [first, last] : [last, first];
  const along = direction(from, to);
  const bow = dot(subtract(via, between(from, to)), across(along));
  return { from, along, length: distance(from, to), bow, width: Math.max((ridge.width * stature) / cell, 1.2) };
}

function courseOf({ along, length, bow, width }: Chord, { through, rise, creased }: Ridge, light: Light): Station[] {
  // Light is never dead ahead, and it comes from above.
  const ray = { x: 0.3 * light.side + 0.22 * (Math.sign(light.side) || 1), y: -0.5 };
  const [lightAcross, lightAlong] = [dot(across(along), ray), dot(along, ray)];
  // A fold wanders and swells a little along its way.
  const [pace, seed] = [Math.min(length / (16 * width), 1.3), 40 * through[1][1] + 9 * through[1][0]];
  const course: Station[] = [];
  for (let at = 0, last = Math.ceil(length) + 1; at <= last; at++) {
    const share = at / last;
    const arch = 4 * share * (1 - share);
    course.push({
      off: bow * arch + (creased ? 0.55 * width * noise(share * pace, seed) : 0),
      width: width * (0.5 + 0.5 * arch) * (0.85 + (creased ? 0.25 * noise(share * pace, seed + 20) : 0)),
      rise: rise * arch * arch * (2 - arch) * (1 + (creased ? 0.45 * noise(share * pace, seed + 40) : 0)),
      facing: lightAcross - (lightAlong * bow * (4 - 8 * share)) / length,
    });
  }
  return course;
}

function raise({ heights, shade }: Relief, chord: Chord, course: Station[], section: typeof ROUND): void {
  const { from, along, length, bow } = chord;
  const { width, height, data: shades } = shade.field;
  const margin = (REACH + 0.5) * chord.width + Math.abs(bow) / 2;
  const [middleY, reachY] = [from.y + (length * along.y - bow * along.x) / 2, Math.abs(length * along.y) / 2];
  const bottom = Math.min(height, middleY + reachY + margin * Math.abs(along.x));
  const [density, tallness] = [(course.length - 1) / length, chord.width * heights.cell];
  for (let y = Math.max(0, Math.ceil(middleY - reachY - margin * Math.abs(along.x))) | 0; y < bottom; y++) {
    // The stretch of this row that lies within the margin of the ridge.
    const middleX = from.x + (bow / 2 + (y - from.y) * along.x) / (along.y || 1e-9);
    const reachX = margin / Math.abs(along.y || 1e-9);
    const start = Math.max(middleX - reachX, from.x + length * along.x - 2 * margin);
    const end = Math.min(width, middleX + reachX, from.x + 2 * margin);
    for (let x = Math.ceil(clamp(start, 0, width)) | 0; x < end; x++) {
      const way = (x - from.x) * along.x + (y - from.y) * along.y;
      if (!(way > 0 && way < length)) continue;
      const here = course[(way * density + 0.5) | 0];
      const off = ((x - from.x) * along.y - (y - from.y) * along.x - here.off) / here.width;
      if (Math.abs(off) >= REACH) continue;
      const step = ((off + REACH) * STEPS + 0.5) | 0;
      const rise = here.rise * section.heights[step];
      heights.field.data[y * width + x] += rise * tallness;
      shades[y * width + x] +=
        rise * (rise < 0 ? AMBIENT.hollow : AMBIENT.crest) - here.rise * section.slopes[step] * here.facing;
    }
  }
}

export function sculpt(ground: Ground, ridges: Ridge[]): Relief {
  const relief = { heights: blankPatch(ground.box, ground.cell), shade: blankPatch(ground.box, ground.cell) };
  for (const ridge of ridges) {
    const chord = chordOf(ground, ridge);
    raise(relief, chord, courseOf(chord, ridge, ground.light), ridge.creased ? CREASED : ROUND);
  }
  return relief;
}
