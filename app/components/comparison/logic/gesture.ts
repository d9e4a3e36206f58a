import {
  Gesture,
  PointerType,
  type GestureStateManager,
  type GestureTouchEvent,
  type ManualGesture,
} from 'react-native-gesture-handler';
import { offerOf, perform } from './intents';
import { hold, type Rig } from './rig';
import { isClaimed, isResting, readTouch, type TouchEvent } from './touches';

function feed(rig: Rig, event: TouchEvent): void {
  'worklet';
  const was = rig.touches.get();
  const [next, intent] = readTouch(was, event, offerOf(rig));
  rig.touches.set(next);
  perform(rig, intent);
  if (isResting(next) !== isResting(was)) hold(rig, isResting(next));
}

/** Tells the system whether the fingers are ours or the page's. */
function follow(rig: Rig, type: TouchEvent['type'], event: GestureTouchEvent, system: GestureStateManager): void {
  'worklet';
  const claimed = isClaimed(rig.touches.get());
  const changed = event.changedTouches.map(({ id, x, y }) => ({ id, x, y }));
  feed(rig, { type, changed, time: Date.now(), mouse: event.pointerType === PointerType.MOUSE });
  const touches = rig.touches.get();
  if (touches.phase === 'idle') return claimed ? system.end() : system.fail();
  if (isClaimed(touches) && !claimed) system.activate();
}

/** The one gesture of the stage. On a phone it runs wholly on the UI thread. */
export function gestureOf(rig: Rig): ManualGesture {
  return Gesture.Manual()
    .withTestId('comparison-touches')
    .onTouchesDown((event, system) => {
      'worklet';
      follow(rig, 'down', event, system);
    })
    .onTouchesMove((event, system) => {
      'worklet';
      follow(rig, 'move', event, system);
    })
    .onTouchesUp((event, system) => {
      'worklet';
      follow(rig, 'up', event, system);
    })
    .onFinalize(() => {
      'worklet';
      feed(rig, { type: 'cancel', changed: [], time: Date.now(), mouse: false });
    });
}
