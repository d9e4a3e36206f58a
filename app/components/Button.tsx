import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { radius, space, type ColorName } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

export type ButtonKind = 'primary' | 'tinted' | 'outline' | 'plain' | 'danger';

const LOOKS: Record<ButtonKind | 'disabled', { text: ColorName; fill?: ColorName; border?: ColorName }> = {
  primary: { text: 'onPrimary', fill: 'primary' },
  tinted: { text: 'primaryText', fill: 'primaryTint' },
  outline: { text: 'text', border: 'border' },
  plain: { text: 'primaryText' },
  danger: { text: 'destructive', fill: 'destructiveTint', border: 'destructive' },
  disabled: { text: 'secondary', fill: 'fill' },
};

interface Props extends TappableProps {
  kind?: ButtonKind;
  icon?: IconName;
  busy?: boolean;
  compact?: boolean;
}

export function Button({ kind = 'primary', icon, busy, compact, disabled, style, ...props }: Props): ReactElement {
  const { colors } = useTheme();
  const { text, fill, border } = LOOKS[disabled ? 'disabled' : kind];
  const paint = {
    backgroundColor: fill && kind !== 'plain' ? colors[fill] : undefined,
    borderColor: border ? colors[border] : 'transparent',
  };
  return (
    <Tappable
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, compact && styles.compact, paint, style]}
      {...props}
    >
      {busy ? <ActivityIndicator color={colors[text]} /> : icon && <Icon name={icon} size={20} color={text} />}
      <Text variant={compact ? 'label' : 'strong'} color={text} centered style={styles.label}>
        {props.label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  compact: { minHeight: 44, paddingHorizontal: space.md, gap: space.xs },
  label: { flexShrink: 1 },
});
