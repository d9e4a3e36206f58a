import type { Part } from '../garment/garment';
import { steps } from '../geometry/curve';
import type { Point, Side } from '../geometry/point';
import { clamp } from '../geometry/scalar';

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
 * `surplus` is the cloth's width over the width it must fit. The result maps -1..1 to itself.
 */
export function wrapRound(surplus: number): (across: number) => number {
  const swell = clamp(surplus - 1, 0.04, 0.3);
  return (across) => {
    const inside = clamp(across, -1, 1);
    return inside * (1 + swell * (1 - inside * inside)) + (across - inside) * (1 - 2 * swell);
  };
}
