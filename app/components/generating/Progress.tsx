import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { radius, space } from '../../constants/theme';
import { makeStyles } from '../../hooks/useTheme';
import { Icon } from '../Icon';
import { Text } from '../Text';

const TURN_MS = 2000;
const DOTS = [0, 1, 2];

function Dot({ index, phase }: { index: number; phase: SharedValue<number> }): ReactElement {
  const glow = useAnimatedStyle(() => ({ opacity: 0.6 + 0.4 * Math.cos(2 * Math.PI * (2 * phase.get() - index / 3)) }));
  return <Animated.View style={[useStyles().dot, glow]} />;
}

/** Reanimated holds it still where the shopper has asked for less motion. */
export function Progress({ title }: { title: string }): ReactElement {
  const styles = useStyles();
  const phase = useSharedValue(0);
  const turn = useAnimatedStyle(() => ({ transform: [{ rotate: `${phase.get() * 360}deg` }] }));

  useEffect(() => phase.set(withRepeat(withTiming(1, { duration: TURN_MS, easing: Easing.linear }), -1)), [phase]);

  return (
    <View accessible role="progressbar" aria-label={title} style={styles.progress}>
      <Animated.View style={turn}>
        <Icon name="creation" size={40} />
      </Animated.View>
      <Text variant="section" color="primaryText" centered>
        {title}
      </Text>
      <View style={styles.dots}>
        {DOTS.map((index) => (
          <Dot key={index} index={index} phase={phase} />
        ))}
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  progress: { alignItems: 'center', gap: space.md },
  dots: { flexDirection: 'row', gap: space.sm },
  dot: { width: 8, height: 8, borderRadius: radius.pill, backgroundColor: colors.primary },
}));
