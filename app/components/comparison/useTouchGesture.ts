import { useMemo } from 'react';
import {
  Gesture,
  PointerType,
  type GestureStateManager,
  type GestureTouchEvent,
  type ManualGesture,
} from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { offerOf, perform } from './logic/intents';
import { hold, type Rig } from './logic/rig';
import { isClaimed, isResting, NO_TOUCHES, readTouch, type TouchEvent, type Touches } from './logic/touches';

/** Feeds raw touches to the rig, on the UI thread, and tells the system whether they are ours or the page's. */
export function useTouchGesture(rig: Rig, enabled: boolean): ManualGesture {
  const touches = useSharedValue(NO_TOUCHES);

  return useMemo(() => {
    const read = (event: TouchEvent): Touches => {
      'worklet';
      const was = touches.get();
      const [next, intent] = readTouch(was, event, offerOf(rig));
      touches.set(next);
      perform(rig, intent);
      if (isResting(next) !== isResting(was)) hold(rig, isResting(next));
      return next;
    };

    const handle = (type: TouchEvent['type'], event: GestureTouchEvent, system: GestureStateManager): void => {
      'worklet';
      const claimed = isClaimed(touches.get());
      const changed = event.changedTouches.map(({ id, x, y }) => ({ id, x, y }));
      const next = read({ type, changed, time: Date.now(), mouse: event.pointerType === PointerType.MOUSE });
      if (next.phase !== 'idle') {
        if (isClaimed(next) && !claimed) system.activate();
      } else if (claimed) system.end();
      else system.fail();
    };

    return Gesture.Manual()
      .withTestId('comparison-touches')
      .enabled(enabled)
      .onTouchesDown((event, system) => {
        'worklet';
        handle('down', event, system);
      })
      .onTouchesMove((event, system) => {
        'worklet';
        handle('move', event, system);
      })
      .onTouchesUp((event, system) => {
        'worklet';
        handle('up', event, system);
      })
      .onFinalize(() => {
        'worklet';
        read({ type: 'cancel', changed: [], time: Date.now(), mouse: false });
      });
  }, [enabled, rig, touches]);
}
