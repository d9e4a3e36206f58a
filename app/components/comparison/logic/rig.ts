import { Easing, withDelay, withSequence, withTiming, type SharedValue } from 'react-native-reanimated';
import { centreOf, clamp, type Point } from '../../../utils/shapes';
import { garmentCamera, homeCamera, isZoomed, moved, shifted, type Camera } from './camera';
import { hasDivider, type Layout } from './layout';
import { garmentPositions, restOf } from './rail';
import type { Touches } from './touches';

export const GLIDE = { duration: 240, easing: Easing.out(Easing.cubic) };
const SWEEP = { duration: 800, easing: Easing.out(Easing.quad) };
/** Time to take in the whole garment. */
const LINGER_MS = 300;
const SETTLE = { duration: 450, easing: Easing.inOut(Easing.quad) };
const BLINK = { duration: 90 };
/** Long enough that the first half of a double tap, or the start of a scroll, rarely shows. */
export const HESITATION_MS = 110;

/** Everything that gestures, keys and buttons act on. The functions below run on either thread. */
export interface Rig {
  layout: Layout;
  camera: SharedValue<Camera>;
  position: SharedValue<number>;
  /** Where `position` is heading, or last came to rest. It stands still during a drag. */
  restingAt: SharedValue<number>;
  held: SharedValue<number>;
  /** How far from the divider the finger took hold of it; null when it came down elsewhere. */
  grip: SharedValue<number | null>;
  /** Where the handle was before the last tap, in case that tap was half of a double tap. */
  beforeTap: SharedValue<number>;
  touches: SharedValue<Touches>;
  tick: () => void;
}

export function slideTo(rig: Rig, target: number, delay: number): void {
  'worklet';
  const position = clamp(target, 0, 1);
  rig.restingAt.set(position);
  const glide = withTiming(position, GLIDE);
  rig.position.set(delay > 0 ? withDelay(delay, glide) : glide);
}

export function hold(rig: Rig, held: boolean): void {
  'worklet';
  if (rig.layout.mode !== 'hold') return;
  rig.held.set(held ? withDelay(HESITATION_MS, withTiming(1, BLINK)) : withTiming(0, BLINK));
}

export function allBefore({ mode }: Layout): number {
  'worklet';
  return mode === 'fade' ? 0 : 1;
}

/** Uncovers the whole garment, then comes back to rest on it. Reanimated skips to the end when motion is reduced. */
export function sweep(rig: Rig): void {
  'worklet';
  const { layout } = rig;
  const camera = rig.camera.get();
  const uncovered = hasDivider(layout.mode) ? garmentPositions(layout, camera).edge : 1;
  const rest = restOf(layout, camera);
  rig.restingAt.set(rest);
  rig.position.set(withSequence(withTiming(uncovered, SWEEP), withDelay(LINGER_MS, withTiming(rest, SETTLE))));
}

/** Moves the camera, and brings the divider along to the garment. */
function lookAt(rig: Rig, camera: Camera): void {
  'worklet';
  rig.camera.set(withTiming(camera, GLIDE));
  if (hasDivider(rig.layout.mode)) slideTo(rig, restOf(rig.layout, camera), 0);
}

export function frameGarment(rig: Rig): void {
  'worklet';
  lookAt(rig, garmentCamera(rig.layout));
}

export function showWhole(rig: Rig): void {
  'worklet';
  lookAt(rig, homeCamera(rig.layout));
}

/** Carries the view over to a new stage size or mode. */
export function adapt(rig: Rig, previous: Layout): void {
  'worklet';
  const { layout } = rig;
  const was = rig.camera.get();
  const camera = isZoomed(previous, was) && isZoomed(layout, was) ? was : homeCamera(layout);
  rig.camera.set(camera);
  if (layout.mode === previous.mode) return;
  rig.held.set(0);
  slideTo(rig, restOf(layout, camera), 0);
}

export function zoomBy(rig: Rig, factor: number, at: Point | null): void {
  'worklet';
  const spot = at ?? centreOf(rig.layout.panes[0]);
  rig.camera.set(moved(rig.layout, rig.camera.get(), spot, spot, factor));
}

export function panBy(rig: Rig, by: Point): void {
  'worklet';
  rig.camera.set(shifted(rig.layout, rig.camera.get(), by));
}
