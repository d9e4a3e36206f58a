import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

const MIDDLE = 50;
/** In percent of the width. */
const STOPS = [26, 68, MIDDLE];
const LEG = { duration: 900 };
const PAUSE_MS = 500;

/** Uncovers `children` to the right of a divider, which sweeps once to each side. */
export function Wipe({ divider, children }: { divider: ReactNode; children: ReactNode }): ReactElement {
  const at = useSharedValue(MIDDLE);
  useEffect(() => at.set(withDelay(PAUSE_MS, withSequence(...STOPS.map((stop) => withTiming(stop, LEG))))), [at]);

  const window = useAnimatedStyle(() => ({ transform: [{ translateX: `${at.get()}%` }] }));
  const content = useAnimatedStyle(() => ({ transform: [{ translateX: `${-at.get()}%` }] }));
  const line = useAnimatedStyle(() => ({ transform: [{ translateX: `${at.get() - MIDDLE}%` }] }));
  return (
    <>
      <Animated.View style={[StyleSheet.absoluteFill, styles.window, window]}>
        <Animated.View style={[StyleSheet.absoluteFill, content]}>{children}</Animated.View>
      </Animated.View>
      <Animated.View style={[StyleSheet.absoluteFill, line]}>{divider}</Animated.View>
    </>
  );
}

const styles = StyleSheet.create({ window: { overflow: 'hidden' } });
