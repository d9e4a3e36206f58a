import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { radius, space } from '../../constants/theme';
import { makeStyles } from '../../hooks/useTheme';
import type { Size } from '../../utils/shapes';
import { Text } from '../Text';
import { labelRoom, placeLabel } from './logic/labels';
import { SideLetter } from './SideLetter';
import type { ComparisonState } from './useComparison';

interface Props extends Pick<ComparisonState, 'rig' | 'scene'> {
  side: 0 | 1;
  text: string;
  lettered: boolean;
}

export function SideLabel({ rig: { layout }, scene, side, text, lettered }: Props): ReactElement {
  const styles = useStyles();
  const size = useSharedValue<Size | null>(null);
  const place = useAnimatedStyle(() => {
    const measured = size.get();
    const { x, y, opacity } = measured ? placeLabel(layout, scene.get(), side, measured) : { x: 0, y: 0, opacity: 0 };
    return { opacity, transform: [{ translateX: x }, { translateY: y }] };
  });
  return (
    <Animated.View
      testID={`comparison-label-${side}`}
      style={[styles.pill, lettered && styles.lettered, { maxWidth: labelRoom(layout, side) }, place]}
      onLayout={({ nativeEvent: { layout: box } }) => size.set({ width: box.width, height: box.height })}
    >
      {lettered && <SideLetter side={side} />}
      <Text variant="tag" color="onScrim" numberOfLines={1} maxFontSizeMultiplier={1.7} style={styles.text}>
        {text}
      </Text>
    </Animated.View>
  );
}

const useStyles = makeStyles((colors) => ({
  pill: {
    position: 'absolute',
    minHeight: 28,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.scrim,
  },
  lettered: { paddingStart: space.xs },
  text: { flexShrink: 1 },
}));
