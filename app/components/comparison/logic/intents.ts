import { Easing, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Point } from '../../../utils/shapes';
import { homeCamera, isZoomed, moved, shifted } from './camera';
import { hasDivider, hasHandle } from './layout';
import { coordinateAt, grips, passesNotch, positionAt, railOf } from './rail';
import { GLIDE, HESITATION_MS, slideTo, type Rig } from './rig';
import type { Intent, Offer } from './touches';

const THROW = { duration: 480, easing: Easing.out(Easing.cubic) };
const DOUBLE_TAP_ZOOM = 3;

export function offerOf({ layout, camera, grip }: Rig): Offer {
  'worklet';
  return {
    slides: hasHandle(layout.mode) ? layout.axis : null,
    onHandle: grip.get() !== null,
    zoomed: isZoomed(layout, camera.get()),
    holds: layout.mode === 'hold',
  };
}

function press(rig: Rig, at: Point): void {
  'worklet';
  const { layout } = rig;
  const rail = railOf(layout, rig.camera.get());
  const position = rig.position.get();
  const gripped = hasHandle(layout.mode) && grips(layout, rail, position, at);
  const offset = hasDivider(layout.mode) ? at[layout.axis] - coordinateAt(rail, position) : 0;
  rig.grip.set(gripped ? offset : null);
}

function positionUnder({ layout, camera, grip }: Rig, at: Point): number {
  'worklet';
  const rail = railOf(layout, camera.get());
  // A finger that has reached an end takes the divider there, wherever it took hold of the handle.
  const reached = positionAt(rail, at[layout.axis]);
  return reached === 0 || reached === 1 ? reached : positionAt(rail, at[layout.axis] - (grip.get() ?? 0));
}

function drag(rig: Rig, at: Point): void {
  'worklet';
  const position = positionUnder(rig, at);
  if (passesNotch(rig.position.get(), position)) scheduleOnRN(rig.tick);
  rig.position.set(position);
}

function tap(rig: Rig, at: Point): void {
  'worklet';
  rig.beforeTap.set(rig.restingAt.get());
  if (hasHandle(rig.layout.mode)) slideTo(rig, positionUnder(rig, at), HESITATION_MS);
}

function doubleTap(rig: Rig, at: Point): void {
  'worklet';
  const { layout } = rig;
  const camera = rig.camera.get();
  const target = isZoomed(layout, camera) ? homeCamera(layout) : moved(layout, camera, at, at, DOUBLE_TAP_ZOOM);
  rig.camera.set(withTiming(target, GLIDE));
  slideTo(rig, rig.beforeTap.get(), 0);
}

function fling(rig: Rig, velocity: Point): void {
  'worklet';
  // A cubic ease-out starts at three times its mean speed, which makes it start at the finger's.
  const carry = THROW.duration / 3;
  const target = shifted(rig.layout, rig.camera.get(), { x: velocity.x * carry, y: velocity.y * carry });
  rig.camera.set(withTiming(target, THROW));
}

/** Does what a touch was read to mean. */
export function perform(rig: Rig, intent: Intent): void {
  'worklet';
  switch (intent.kind) {
    case 'press':
      return press(rig, intent.at);
    case 'slide':
      return drag(rig, intent.at);
    case 'drop':
      drag(rig, intent.at);
      return rig.restingAt.set(rig.position.get());
    case 'tap':
      return tap(rig, intent.at);
    case 'doubleTap':
      return doubleTap(rig, intent.at);
    case 'move':
      return rig.camera.set(moved(rig.layout, rig.camera.get(), intent.from, intent.to, intent.factor));
    case 'throw':
      return fling(rig, intent.velocity);
    case 'none':
      return;
  }
}
