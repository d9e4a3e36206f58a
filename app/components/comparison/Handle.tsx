import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { lightColors, PRESSED_OPACITY, radius, shadow } from '../../constants/theme';
import { HANDLE_SIZE } from './logic/rail';
import type { ComparisonState } from './useComparison';

const TRACK_HEIGHT = 4;
const CHEVRON = 9;

type Props = Pick<ComparisonState, 'rig' | 'scene'>;

function FadeTrack({ scene }: Pick<Props, 'scene'>): ReactElement {
  const place = useAnimatedStyle(() => {
    const { from, to, across } = scene.get().rail;
    return {
      width: Math.abs(to - from),
      transform: [{ translateX: Math.min(from, to) }, { translateY: across - TRACK_HEIGHT / 2 }],
    };
  });
  return <Animated.View style={[styles.track, place]} />;
}

export function Handle({ rig: { layout, touches }, scene }: Props): ReactElement {
  const rotate = layout.axis === 'x' ? '0deg' : '90deg';
  const place = useAnimatedStyle(() => {
    const { x, y } = scene.get().handle;
    return { transform: [{ translateX: x - HANDLE_SIZE / 2 }, { translateY: y - HANDLE_SIZE / 2 }, { rotate }] };
  });
  // Dimmed, it shows that it is held, and hides less of the garment.
  const press = useAnimatedStyle(() => ({ opacity: touches.get().phase === 'sliding' ? PRESSED_OPACITY : 1 }));
  return (
    <>
      {layout.mode === 'fade' && <FadeTrack scene={scene} />}
      <Animated.View testID="comparison-handle" style={[styles.handle, place, press]}>
        <View style={[styles.chevron, styles.back]} />
        <View style={[styles.chevron, styles.forth]} />
      </Animated.View>
    </>
  );
}

// These lie on the photo, so they look the same in the dark.
const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    borderRadius: radius.pill,
    backgroundColor: lightColors.onScrim,
    ...shadow.onPicture,
  },
  chevron: { width: CHEVRON, height: CHEVRON, borderTopWidth: 2, borderLeftWidth: 2, borderColor: lightColors.primary },
  back: { transform: [{ rotate: '-45deg' }] },
  forth: { transform: [{ rotate: '135deg' }] },
  track: {
    position: 'absolute',
    height: TRACK_HEIGHT,
    borderRadius: radius.pill,
    backgroundColor: lightColors.onScrim,
    ...shadow.onPicture,
  },
});
