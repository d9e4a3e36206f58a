import { useEffect, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withDelay, withTiming } from 'react-native-reanimated';

const ARRIVAL = { duration: 240, easing: Easing.out(Easing.cubic) };

interface Props extends ViewProps {
  delay?: number;
  /** How far from its place it starts. */
  fromX?: number;
  fromY?: number;
}

/** Fades its content in, once. */
export function Appear({ delay = 0, fromX = 0, fromY = 0, style, ...props }: Props): ReactElement {
  const away = useSharedValue(1);
  useEffect(() => away.set(withDelay(delay, withTiming(0, ARRIVAL))), [away, delay]);
  const motion = useAnimatedStyle(() => ({
    opacity: 1 - away.get(),
    transform: [{ translateX: fromX * away.get() }, { translateY: fromY * away.get() }],
  }));
  return <Animated.View style={[style, motion]} {...props} />;
}
