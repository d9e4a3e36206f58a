import { useEffect, useLayoutEffect, useMemo, useRef, useState } from 'react';
import type { ManualGesture } from 'react-native-gesture-handler';
import { useAnimatedReaction, useDerivedValue, useSharedValue, type DerivedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { haptics } from '../../services/haptics';
import { homeCamera, isZoomed } from './logic/camera';
import { gestureOf } from './logic/gesture';
import type { Layout } from './logic/layout';
import { adapt, allBefore, sweep, type Rig } from './logic/rig';
import { sceneOf, type Scene } from './logic/scene';
import { NO_TOUCHES } from './logic/touches';

export interface ComparisonState {
  rig: Rig;
  scene: DerivedValue<Scene>;
  gesture: ManualGesture;
  zoomed: boolean;
}

/** All of the comparison's behaviour and none of its look. `ready` says that both pictures are on screen. */
export function useComparison(layout: Layout, ready: boolean): ComparisonState {
  const camera = useSharedValue(homeCamera(layout));
  const position = useSharedValue(allBefore(layout));
  const restingAt = useSharedValue(allBefore(layout));
  const held = useSharedValue(0);
  const grip = useSharedValue<number | null>(null);
  const beforeTap = useSharedValue(0);
  const touches = useSharedValue(NO_TOUCHES);
  const rig = useMemo(
    () => ({ layout, camera, position, restingAt, held, grip, beforeTap, touches, tick: haptics.tick }),
    [layout, camera, position, restingAt, held, grip, beforeTap, touches],
  );
  const gesture = useMemo(() => gestureOf(rig).enabled(ready), [rig, ready]);

  const scene = useDerivedValue(() =>
    sceneOf(layout, { camera: camera.get(), position: position.get(), held: held.get() }),
  );

  const [zoomed, setZoomed] = useState(false);
  useAnimatedReaction(
    () => isZoomed(layout, camera.get()),
    (now, was) => {
      if (now !== was) scheduleOnRN(setZoomed, now);
    },
  );

  const previous = useRef(layout);
  useLayoutEffect(() => {
    if (previous.current !== rig.layout) adapt(rig, previous.current);
    previous.current = rig.layout;
  }, [rig]);

  const arrived = useRef(false);
  useEffect(() => {
    if (!ready || arrived.current) return;
    arrived.current = true;
    sweep(rig);
  }, [ready, rig]);

  return { rig, scene, gesture, zoomed };
}
