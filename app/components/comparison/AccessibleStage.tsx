import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { radius } from '../../constants/theme';
import type { Pair } from '../../utils/shapes';
import { STEP, stepBy } from './logic/keys';
import { hasHandle } from './logic/layout';
import { hold } from './logic/rig';
import { beforeShareOf } from './logic/scene';
import type { ComparisonState } from './useComparison';
import { useDesktopInput } from './useDesktopInput';

interface Props {
  comparison: ComparisonState;
  labels: Pair<string>;
  children: ReactNode;
}

/** The stage as one control for screen readers and keyboards. It alone renders again when a drag has ended. */
export function AccessibleStage({ comparison, labels, children }: Props): ReactElement {
  const { t, i18n } = useTranslation();
  const { rig } = comparison;
  const { layout, restingAt, held } = rig;
  const stage = useRef<View>(null);
  useDesktopInput(stage, comparison);

  const [value, setValue] = useState(100);
  const holds = layout.mode === 'hold';
  useAnimatedReaction(
    () => (holds ? Math.round(held.get()) * 100 : Math.round(restingAt.get() * 100)),
    (now, was) => {
      if (now !== was) scheduleOnRN(setValue, now);
    },
  );

  function adjustable(): ViewProps {
    const before = beforeShareOf(layout, value / 100, 0);
    const describe = (label: string, share: number): string =>
      `${label} ${share.toLocaleString(i18n.language, { style: 'percent' })}`;
    return {
      accessibilityRole: 'adjustable',
      'aria-valuemin': 0,
      'aria-valuemax': 100,
      'aria-valuenow': value,
      'aria-valuetext': `${describe(labels[0], before)}, ${describe(labels[1], 1 - before)}`,
      accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
      onAccessibilityAction: ({ nativeEvent }) => stepBy(rig, nativeEvent.actionName === 'increment' ? STEP : -STEP),
      ...{ 'aria-orientation': layout.axis === 'x' ? 'horizontal' : 'vertical' },
    };
  }

  // A screen reader cannot hold, so for it this is a switch.
  const toggle = (): ViewProps => ({
    role: 'switch',
    'aria-label': labels[0],
    'aria-checked': value === 100,
    accessibilityActions: [{ name: 'activate' }],
    onAccessibilityAction: () => hold(rig, value !== 100),
  });

  function semantics(): ViewProps {
    if (hasHandle(layout.mode)) return adjustable();
    return holds ? toggle() : { role: 'img', 'aria-label': labels.join(', ') };
  }

  return (
    <View
      ref={stage}
      testID="comparison-stage"
      accessible
      tabIndex={0}
      aria-label={t('comparison.picture')}
      style={styles.stage}
      {...semantics()}
    >
      {children}
    </View>
  );
}

// The radius shapes the focus ring.
const styles = StyleSheet.create({ stage: { flex: 1, borderRadius: radius.card } });
