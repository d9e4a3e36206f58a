import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, space } from '../constants/theme';
import { makeStyles } from '../hooks/useTheme';
import { haptics } from '../services/haptics';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props<Value> {
  label: string;
  options: { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange: (value: Value) => void;
  /** Shows only the icons; screen readers still get the labels. */
  iconsOnly?: boolean;
  upright?: boolean;
}

export function Segments<Value extends string>({
  label,
  options,
  value,
  onChange,
  iconsOnly,
  upright,
}: Props<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.tray, upright && styles.upright]}>
      {options.map((option) => {
        const chosen = option.value === value;
        const color = chosen ? 'onPrimary' : 'text';
        return (
          <Tappable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            label={option.label}
            style={[styles.segment, chosen && styles.chosen]}
            onPress={() => {
              haptics.tick();
              onChange(option.value);
            }}
          >
            {option.icon && <Icon name={option.icon} size={iconsOnly ? 22 : 18} color={color} />}
            {!iconsOnly && (
              <Text variant="label" color={color} centered style={styles.label}>
                {option.label}
              </Text>
            )}
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  tray: { flexDirection: 'row', padding: 2, borderRadius: radius.field, backgroundColor: colors.fill },
  upright: { flexDirection: 'column' },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: radius.field - 2,
  },
  chosen: { backgroundColor: colors.primary },
  label: { flexShrink: 1 },
}));
