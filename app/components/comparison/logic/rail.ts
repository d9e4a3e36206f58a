import { TARGET } from '../../../constants/theme';
import { centreOf, clamp, lengthOf, overlap, type Point, type Rect } from '../../../utils/shapes';
import { pictureRect, type Camera } from './camera';
import { hasDivider, type Layout } from './layout';

export const HANDLE_SIZE = TARGET;
const TRACK_INSET = 34;
/** Below the middle, where the handle would cover the print on a chest. */
const HANDLE_DEPTH = 0.7;
/** The handle passes above the buttons in the stage's bottom corner. */
const BUTTON_CLEARANCE = 82;

/**
 * The line that the handle runs along. A position on it is a share from 0 to 1 in reading direction.
 * `from` and `to` are the coordinates of those two ends on the layout's axis, `across` the one on the other.
 */
export interface Rail {
  from: number;
  to: number;
  across: number;
}

/** The part of a pane that the picture covers. */
export function windowOf(layout: Layout, camera: Camera, pane: Rect): Rect {
  'worklet';
  return overlap(pane, pictureRect(layout, camera, pane));
}

export function railOf(layout: Layout, camera: Camera): Rail {
  'worklet';
  const window = windowOf(layout, camera, layout.panes[0]);
  const fading = layout.mode === 'fade';
  const inset = fading ? Math.min(TRACK_INSET, window.width / 4) : 0;
  const low = window[layout.axis] + inset;
  const high = window[layout.axis] + lengthOf(window, layout.axis) - inset;
  const depth = Math.min(fading ? 1 : HANDLE_DEPTH, 1 - BUTTON_CLEARANCE / window.height);
  const across = layout.axis === 'y' ? centreOf(window).x : window.y + Math.max(0.5, depth) * window.height;
  return layout.reversed ? { from: high, to: low, across } : { from: low, to: high, across };
}

export function coordinateAt({ from, to }: Rail, position: number): number {
  'worklet';
  return from + (to - from) * position;
}

export function positionAt({ from, to }: Rail, coordinate: number): number {
  'worklet';
  return clamp((coordinate - from) / (to - from), 0, 1);
}

/** The handle's centre. At the ends it stops short of the divider, so that all of it stays in reach. */
export function handleAt(layout: Layout, rail: Rail, position: number): Point {
  'worklet';
  const reach = HANDLE_SIZE / 2;
  const along = clamp(coordinateAt(rail, position), reach, lengthOf(layout.stage, layout.axis) - reach);
  return layout.axis === 'x' ? { x: along, y: rail.across } : { x: rail.across, y: along };
}

/** Whether a finger has hold of the handle or the divider. */
export function grips(layout: Layout, rail: Rail, position: number, finger: Point): boolean {
  'worklet';
  const reach = HANDLE_SIZE / 2;
  if (layout.mode === 'fade') return Math.abs(finger.y - rail.across) <= reach;
  return Math.abs(finger[layout.axis] - handleAt(layout, rail, position)[layout.axis]) <= reach;
}

/** The positions at which the divider meets the garment's first edge and its middle. */
export function garmentPositions(layout: Layout, camera: Camera): { edge: number; middle: number } {
  'worklet';
  const { axis, garment } = layout;
  const picture = pictureRect(layout, camera, layout.panes[0]);
  const rail = railOf(layout, camera);
  const at = (share: number): number =>
    positionAt(rail, picture[axis] + (garment[axis] + share * lengthOf(garment, axis)) * lengthOf(picture, axis));
  return { edge: Math.min(at(0), at(1)), middle: at(0.5) };
}

/** Where the handle shows the change best, for this camera. */
export function restOf(layout: Layout, camera: Camera): number {
  'worklet';
  return hasDivider(layout.mode) ? clamp(garmentPositions(layout, camera).middle, 0.1, 0.9) : 0.5;
}

/** Whether a move arrives at an end or passes the middle, which the shopper feels as a tick. */
export function passesNotch(from: number, to: number): boolean {
  'worklet';
  if (from === to) return false;
  return to === 0 || to === 1 || (from < 0.5 && to >= 0.5) || (from > 0.5 && to <= 0.5);
}
