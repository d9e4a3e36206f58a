import type { Point } from '../../geometry/point';
import { bell } from '../../geometry/scalar';
import { shadeOf, type Light } from '../light';

/** One point of a bare part of the body. */
export interface Touch {
  /** How far inside the part's outline it is, in pixels; negative outside. */
  depth: number;
  /** How far inside what lies in front of the trunk's clothes it is, in pixels. */
  front: number;
  /** From 0 to 1: how much of the part is wanted here. */
  share: number;
  /** 1 where it faces the camera. */
  shade: number;
  /** From 0 to 1: how much it mirrors the light. */
  sheen: number;
}

/** A model of a bare part of the body. It is asked about every pixel, so it refills one Touch. */
export interface Form {
  /** Points that the part lies within `margin` pixels of. */
  outline: Point[];
  margin: number;
  /** The distance over which it fades into real skin, as a share of stature. */
  blend: number;
  /** Gives the depth alone. */
  at(x: number, y: number): Touch;
  /** Fills in the rest, for the point last asked about. */
  light(touch: Touch): void;
}

export const newTouch = (): Touch => ({ depth: 0, front: -1, share: 1, shade: 1, sheen: 0 });

/** Lights skin whose normal has these slopes. `relief` is the light that small swellings and hollows add. */
export function lightSkin(touch: Touch, light: Light, slopeX: number, slopeY: number, relief: number): void {
  const turned = slopeX * slopeX + slopeY * slopeY;
  touch.shade = shadeOf(light, slopeX, slopeY, 0.34) + 0.035 - 0.11 * turned + relief;
  const highlight = bell(slopeX, 0.32 * light.side, 0.4) * bell(slopeY, -0.25, 0.6);
  touch.sheen = Math.max(0, highlight * (0.07 + 1.1 * relief));
}
