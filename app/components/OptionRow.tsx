import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../constants/theme';
import { haptics } from '../services/haptics';
import { useCardStyles } from './Card';
import { Icon, type IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  hint?: string;
  /** Stands where the chevron would, such as a price. */
  value?: string;
  featured?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

export function OptionRow({ icon, title, hint, value, featured, disabled, onPress }: Props): ReactElement {
  const cards = useCardStyles();
  return (
    <Tappable
      label={[title, hint, value].filter(Boolean).join(', ')}
      disabled={disabled}
      style={[cards.card, featured && cards.featured, styles.row, disabled && styles.disabled]}
      onPress={() => {
        haptics.medium();
        onPress();
      }}
    >
      <IconDisc name={icon} size={48} />
      <View style={styles.words}>
        <Text variant="rowTitle">{title}</Text>
        {hint && <Text variant="secondary">{hint}</Text>}
      </View>
      {value ? (
        <Text variant="strong" color="primaryText">
          {value}
        </Text>
      ) : (
        <Icon name="chevron-right" color="secondary" />
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingHorizontal: space.lg, paddingVertical: 14 },
  words: { flex: 1 },
  disabled: { opacity: 0.5 },
});
