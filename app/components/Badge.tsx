import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { radius, space, type ColorName } from '../constants/theme';
import { makeStyles } from '../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props extends ViewProps {
  label: string;
  icon?: IconName;
  color?: ColorName;
}

export function Badge({ label, icon, color = 'text', style, ...props }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.badge, style]} {...props}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text variant="caption" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.well,
  },
  label: { flexShrink: 1 },
}));
