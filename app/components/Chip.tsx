import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, space } from '../constants/theme';
import { makeStyles } from '../hooks/useTheme';
import { haptics } from '../services/haptics';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  label: string;
  selected: boolean;
  onPress: () => void;
}

/** One of several choices. Put chips in a view with the role radiogroup. */
export function Chip({ label, selected, onPress }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Tappable
      role="radio"
      aria-checked={selected}
      label={label}
      style={styles.target}
      onPress={() => {
        haptics.tick();
        onPress();
      }}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        <Text variant="label" color={selected ? 'onPrimary' : 'text'} centered>
          {label}
        </Text>
      </View>
    </Tappable>
  );
}

const useStyles = makeStyles((colors) => ({
  target: { justifyContent: 'center' },
  chip: {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.fill,
  },
  selected: { backgroundColor: colors.primary },
}));
