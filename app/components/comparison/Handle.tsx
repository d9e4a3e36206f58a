import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { lightColors, radius, shadow } from '../../constants/theme';
import { HANDLE_SIZE } from './logic/rail';
import type { ComparisonState } from './useComparison';

const TRACK_HEIGHT = 6;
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

export function Handle({ rig: { layout }, scene }: Props): ReactElement {
  const rotate = layout.axis === 'x' ? '0deg' : '90deg';
  const place = useAnimatedStyle(() => {
    const { x, y } = scene.get().handle;
    return { transform: [{ translateX: x - HANDLE_SIZE / 2 }, { translateY: y - HANDLE_SIZE / 2 }, { rotate }] };
  });
  return (
    <>
      {layout.mode === 'fade' && <FadeTrack scene={scene} />}
      <Animated.View testID="comparison-handle" style={[styles.handle, place]}>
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
    ...shadow.floating,
  },
  chevron: { width: CHEVRON, height: CHEVRON, borderTopWidth: 2, borderLeftWidth: 2, borderColor: lightColors.primary },
  back: { transform: [{ rotate: '-45deg' }] },
  forth: { transform: [{ rotate: '135deg' }] },
  track: {
    position: 'absolute',
    height: TRACK_HEIGHT,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: lightColors.onScrim,
    backgroundColor: lightColors.scrim,
  },
});
