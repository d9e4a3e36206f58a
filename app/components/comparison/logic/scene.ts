import { slice, type Pair, type Point, type Rect } from '../../../utils/shapes';
import { pictureRect, type Camera } from './camera';
import { hasDivider, type Layout } from './layout';
import { coordinateAt, handleAt, railOf, windowOf, type Rail } from './rail';

const DIVIDER_WIDTH = 2;
export const SHADE_OPACITY = 0.25;

export interface Layer {
  /** Where the whole picture lies. */
  picture: Rect;
  /** The part of its pane that the picture covers. */
  window: Rect;
  /** The part of the window that this side draws. */
  clip: Rect;
  opacity: number;
}

/** One frame, for any renderer: draw the after layer, the before layer over it, then the divider. */
export interface Scene {
  layers: Pair<Layer>;
  /** Empty in the modes that have none. */
  divider: Rect;
  /** A dark edge under the divider, so that it shows on a white shirt too. */
  shade: Rect;
  rail: Rail;
  handle: Point;
  /** How much of the before side shows, from 0 to 1. */
  beforeShare: number;
}

/** What moves. `held` rises from 0 to 1 while the shopper holds the picture. */
export interface Pose {
  camera: Camera;
  position: number;
  held: number;
}

export function beforeShareOf({ mode }: Layout, position: number, held: number): number {
  'worklet';
  if (hasDivider(mode)) return position;
  if (mode === 'fade') return 1 - position;
  return mode === 'hold' ? held : 1;
}

function layerOf(layout: Layout, camera: Camera, pane: Rect): Layer {
  'worklet';
  const window = windowOf(layout, camera, pane);
  return { picture: pictureRect(layout, camera, pane), window, clip: window, opacity: 1 };
}

export function sceneOf(layout: Layout, { camera, position, held }: Pose): Scene {
  'worklet';
  const { axis, mode, panes } = layout;
  const before = layerOf(layout, camera, panes[0]);
  const after = layerOf(layout, camera, panes[1]);
  const rail = railOf(layout, camera);
  const split = coordinateAt(rail, position);
  const beforeShare = beforeShareOf(layout, position, held);
  const divided = hasDivider(mode);
  const line = (width: number): Rect => {
    const reach = divided && position > 0 && position < 1 ? width / 2 : 0;
    return slice(before.window, axis, split - reach, split + reach);
  };
  const layers: Pair<Layer> = divided
    ? [
        { ...before, clip: slice(before.window, axis, rail.from, split) },
        { ...after, clip: slice(after.window, axis, split, rail.to) },
      ]
    : [{ ...before, opacity: beforeShare }, after];
  return {
    layers,
    divider: line(DIVIDER_WIDTH),
    shade: line(DIVIDER_WIDTH + 2),
    rail,
    handle: handleAt(layout, rail, position),
    beforeShare,
  };
}
