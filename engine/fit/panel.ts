import type { Part } from '../garment/garment';
import { NO_CLOTH, type Sketch } from '../garment/sketch';
import { steps } from '../geometry/curve';
import type { Point, Side } from '../geometry/point';
import { clamp } from '../geometry/scalar';
import { newMask, type Mask } from '../picture/raster';
import { crop, wholeOf } from '../picture/resize';
import { runsOf } from '../picture/runs';

export interface Stitch {
  /** In the cutout's pixels. */
  from: Point;
  /** In the body's pixels. */
  to: Point;
  /** From -1 at the panel's left edge on the body to 1 at its right edge. */
  across: number;
  /** A Level, or an ArmLevel on a sleeve. */
  level: number;
}

/** One piece of a garment, as a mesh laid on the body. */
export interface Panel {
  role: 'front' | 'back' | 'sleeve' | 'leg';
  /** For sleeves and legs. */
  side?: Side;
  /** Which pixels of the cutout belong to it. */
  holds: (part: Part, x: number, y: number) => boolean;
  rows: Stitch[][];
}

/** Fine enough to carry a fold. */
const MESH_STEP = 0.0052;

/** Makes a mesh's rows or columns over a distance on the body, given as a share of stature. */
export const meshSteps = <Value>(distance: number, make: (share: number) => Value): Value[] =>
  steps(clamp(Math.ceil(distance / MESH_STEP), 6, 260), make);

/**
 * Cloth that is wider than the body goes round it: the middle keeps its scale and the sides turn away.
 * `surplus` is the cloth's width over the width it must fit. An `across` of -1 or 1 stays where it is.
 */
export function wrapRound(surplus: number, across: number): number {
  const swell = clamp(surplus - 1, 0.04, 0.3);
  const inside = clamp(across, -1, 1);
  return inside * (1 + swell * (1 - inside * inside)) + (across - inside) * (1 - 2 * swell);
}

/** Within one part, a panel's borders lie farther apart than this many cells. */
const STRIDE = 6;

/** 255 on the cells of a sketch that a panel holds, within a box of it. */
export function heldCells(sketch: Sketch, holds: Panel['holds'], box = wholeOf(sketch)): Mask {
  const { step } = sketch;
  const held = newMask(box);
  for (const { value, start, end } of runsOf(crop(sketch, box))) {
    if (value === NO_CLOTH) continue;
    const row = Math.floor(start / box.width);
    const y = (box.y + row + 0.5) * step;
    const shift = box.x + 0.5 - row * box.width;
    let first = holds(value as Part, (start + shift) * step, y);
    for (let cell = start; cell < end;) {
      const to = Math.min(cell + STRIDE, end - 1);
      const last = holds(value as Part, (to + shift) * step, y);
      for (; cell <= to; cell++)
        if (first === last ? last : holds(value as Part, (cell + shift) * step, y)) held.data[cell] = 255;
      first = last;
    }
  }
  return held;
}
