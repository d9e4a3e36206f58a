import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { shadow, space, TARGET } from '../../constants/theme';
import { makeStyles } from '../../hooks/useTheme';
import { Text } from '../Text';
import type { Mode } from './logic/layout';

const READING_MS = 1400;

/** Names a newly chosen mode for a moment. Holding has no handle to invite it, so it is named on arrival too. */
export function ModeHint({ mode }: { mode: Mode }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const opacity = useSharedValue(0);
  const named = useRef<Mode | null>(mode === 'hold' ? null : mode);

  useEffect(() => {
    if (named.current === mode) return;
    named.current = mode;
    opacity.set(1);
    opacity.set(withDelay(READING_MS, withTiming(0), ReduceMotion.Never));
  }, [mode, opacity]);

  const fading = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View aria-hidden style={[styles.pill, fading]}>
      <Text variant="tag" centered maxFontSizeMultiplier={1.5}>
        {t(`comparison.mode.${mode}`)}
      </Text>
    </Animated.View>
  );
}

const useStyles = makeStyles((colors) => ({
  pill: {
    maxWidth: '100%',
    minHeight: TARGET,
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: TARGET / 2,
    backgroundColor: colors.card,
    pointerEvents: 'none',
    ...shadow.card,
  },
}));
