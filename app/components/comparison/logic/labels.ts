import { centreOf, clamp, lengthOf, type Point, type Size } from '../../../utils/shapes';
import { homeCamera } from './camera';
import { hasDivider, hasHandle, LABEL_BAND, type Layout } from './layout';
import { restOf } from './rail';
import type { Scene } from './scene';

const LABEL_INSET = 10;
/** A label starts to fade when the divider comes this near, and is gone when that has moved `FADE_LENGTH` further. */
const FADE_START = 12;
const FADE_LENGTH = 32;
/** A share of the width, so that a garment at the very edge leaves its label readable. */
const LEAST_ROOM = 0.38;
/** On a phone, a longer label would reach the face. */
const MOST_ROOM = 120;

/** The widest that a label may be, and still show in full where the handle rests. */
export function labelRoom(layout: Layout, side: 0 | 1): number {
  const { mode, axis, fitted } = layout;
  if (!hasHandle(mode)) return fitted.width - 2 * LABEL_INSET;
  const rest = axis === 'x' ? restOf(layout, homeCamera(layout)) : 0.5;
  const room = (side === 0 ? rest : 1 - rest) * fitted.width - LABEL_INSET - FADE_START;
  return clamp(room, LEAST_ROOM * fitted.width, Math.max(MOST_ROOM, fitted.width / 3));
}

/** A label sits in a corner of its side, or above it where the sides stand in a row. */
export function placeLabel(layout: Layout, scene: Scene, side: 0 | 1, label: Size): Point & { opacity: number } {
  'worklet';
  const { axis, mode, reversed } = layout;
  const { window } = scene.layers[side];
  if (mode === 'sideBySide' && axis === 'x') {
    return { x: centreOf(window).x - label.width / 2, y: window.y - (LABEL_BAND + label.height) / 2, opacity: 1 };
  }
  const share = side === 0 ? scene.beforeShare : 1 - scene.beforeShare;
  const apart = side === 1 && hasHandle(mode);
  const atRight = axis === 'x' && apart ? !reversed : layout.rtl;
  const atBottom = axis === 'y' && apart;
  const x = atRight ? window.x + window.width - label.width - LABEL_INSET : window.x + LABEL_INSET;
  const y = atBottom ? window.y + window.height - label.height - LABEL_INSET : window.y + LABEL_INSET;

  if (mode === 'sideBySide') return { x, y, opacity: 1 };
  if (!hasDivider(mode)) return { x, y, opacity: clamp(share * 2, 0, 1) };
  const clearance = share * lengthOf(window, axis) - LABEL_INSET - lengthOf(label, axis);
  return { x, y, opacity: clamp(1 + (clearance - FADE_START) / FADE_LENGTH, 0, 1) };
}
