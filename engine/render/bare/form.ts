import type { Point } from '../../geometry/point';
import { shadeOf, type Light } from '../light';
import type { Ridge, Spot } from '../relief';

/** One point of a bare part of the body. */
export interface Touch {
  /** How far inside the part's outline it is, in pixels; negative outside. */
  depth: number;
  /** From 0 to 1: how much of the part is wanted here. */
  share: number;
  /** From 0 where it has melted into the skin beside it to 1 where it stands clear. */
  distinct: number;
  /** 1 where it faces the camera. */
  shade: number;
}

/** A model of a bare part of the body. It is asked about every pixel, so it refills one Touch. */
export interface Form {
  /** Points that the part lies within `margin` pixels of. */
  outline: Point[];
  margin: number;
  /** The distance over which it fades into real skin, as a share of stature. */
  blend: number;
  /** Its bones and muscles. */
  ridges: Ridge[];
  place: (spot: Spot) => Point;
  /** Gives only the depth where that is under `least`. */
  at: (x: number, y: number, least: number) => Touch;
}

export const newTouch = (): Touch => ({ depth: 0, share: 1, distinct: 1, shade: 1 });

/** The light on skin whose normal has these slopes. */
export const skinShade = (light: Light, slopeX: number, slopeY: number): number =>
  shadeOf(light, slopeX, slopeY, 0.4) + 0.02 - 0.07 * slopeX * slopeX;
