import { hasDivider, hasHandle, type Layout } from './layout';
import type { Scene } from './scene';
import { clamp, lengthOf, type Point, type Size } from './shapes';

const LABEL_INSET = 10;
/** A label starts to fade when the divider comes this near. */
const LABEL_FADE = 28;

/** The widest that a label may be, and still show in full with the handle in the middle. */
export function labelRoom({ mode, axis, fitted }: Layout): number {
  if (axis === 'x' && hasHandle(mode)) return fitted.width / 2 - LABEL_INSET - LABEL_FADE / 2;
  return (mode === 'topBottom' ? fitted.width / 2 : fitted.width) - 2 * LABEL_INSET;
}

/** A label sits in a corner of its side, and is gone by the time the divider touches it. */
export function placeLabel(layout: Layout, scene: Scene, side: 0 | 1, label: Size): Point & { opacity: number } {
  'worklet';
  const { axis, mode, reversed } = layout;
  const { window } = scene.layers[side];
  const share = side === 0 ? scene.beforeShare : 1 - scene.beforeShare;
  const apart = side === 1 && hasHandle(mode);
  const atRight = axis === 'x' && apart ? !reversed : layout.rtl;
  const atBottom = axis === 'y' && apart;
  const x = atRight ? window.x + window.width - label.width - LABEL_INSET : window.x + LABEL_INSET;
  const y = atBottom ? window.y + window.height - label.height - LABEL_INSET : window.y + LABEL_INSET;

  if (mode === 'sideBySide') return { x, y, opacity: 1 };
  if (!hasDivider(mode)) return { x, y, opacity: clamp(share * 2, 0, 1) };
  const clearance = share * lengthOf(window, axis) - LABEL_INSET - lengthOf(label, axis);
  return { x, y, opacity: clamp(clearance / LABEL_FADE, 0, 1) };
}
