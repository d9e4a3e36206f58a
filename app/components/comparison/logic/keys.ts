import { ARROWS } from '../../../utils/keys';
import type { Point } from '../../../utils/shapes';
import { isZoomed } from './camera';
import { hasHandle } from './layout';
import { panBy, showWhole, slideTo, zoomBy, type Rig } from './rig';

export const STEP = 0.05;
const PAGE_STEP = 0.25;
const ZOOM_STEP = 1.5;
const PAN_STEP = 48;

export function stepBy(rig: Rig, share: number): void {
  slideTo(rig, rig.restingAt.get() + share, 0);
}

/** An arrow along the rail moves the handle its own way. Across it, up and right mean more, as on any slider. */
function directionOf({ layout }: Rig, arrow: Point): number {
  const along = arrow[layout.axis];
  if (along === 0) return arrow.x - arrow.y;
  return layout.reversed ? -along : along;
}

/** What a key does here, or undefined when it is the page's. */
export function actionOfKey(rig: Rig, key: string, shift: boolean): (() => void) | undefined {
  const slides = hasHandle(rig.layout.mode);
  const arrow = ARROWS[key];
  if (arrow && (shift || !slides) && isZoomed(rig.layout, rig.camera.get())) {
    return () => panBy(rig, { x: -arrow.x * PAN_STEP, y: -arrow.y * PAN_STEP });
  }
  if (key === '+' || key === '=') return () => zoomBy(rig, ZOOM_STEP, null);
  if (key === '-') return () => zoomBy(rig, 1 / ZOOM_STEP, null);
  if (key === '0') return () => showWhole(rig);
  if (!slides) return undefined;
  if (arrow) return () => stepBy(rig, directionOf(rig, arrow) * STEP);
  if (key === 'Home') return () => slideTo(rig, 0, 0);
  if (key === 'End') return () => slideTo(rig, 1, 0);
  if (key === 'PageUp') return () => stepBy(rig, PAGE_STEP);
  if (key === 'PageDown') return () => stepBy(rig, -PAGE_STEP);
  return undefined;
}
