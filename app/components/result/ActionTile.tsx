import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { radius, space } from '../../constants/theme';
import { makeStyles, useTheme } from '../../hooks/useTheme';
import { Icon, type IconName } from '../Icon';
import { Tappable } from '../Tappable';
import { Text } from '../Text';

const ICON_SIZE = 22;

interface Props {
  icon: IconName;
  label: string;
  /** What it costs. */
  price?: string;
  busy?: boolean;
  done?: boolean;
  onPress: () => void;
}

/** Three fit across a phone; with large text or long words they wrap. */
export function ActionTile({ icon, label, price, busy, done, onPress }: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = done ? 'success' : 'primaryText';
  return (
    <Tappable
      label={price ? `${label}, ${price}` : label}
      aria-busy={busy}
      disabled={busy || done}
      style={[styles.tile, done && styles.done]}
      onPress={onPress}
    >
      <View style={styles.top}>
        {busy ? <ActivityIndicator color={colors[color]} /> : <Icon name={icon} size={ICON_SIZE} color={color} />}
        {price && (
          <Text variant="caption" color="text">
            {price}
          </Text>
        )}
      </View>
      <Text variant="tag" color={color} centered>
        {label}
      </Text>
    </Tappable>
  );
}

const useStyles = makeStyles((colors) => ({
  tile: {
    flexGrow: 1,
    maxWidth: '100%',
    minWidth: 64,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    padding: space.sm,
    borderRadius: radius.field,
    backgroundColor: colors.primaryTint,
  },
  done: { backgroundColor: colors.well },
  top: { minHeight: ICON_SIZE, flexDirection: 'row', alignItems: 'center', gap: space.xs },
}));
