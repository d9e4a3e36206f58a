import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, type ColorName } from '../constants/theme';
import { makeStyles } from '../hooks/useTheme';
import { Icon, type IconName } from './Icon';

export function IconDisc({ name, size, color }: { name: IconName; size: number; color?: ColorName }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.disc, color === 'destructive' && styles.alarming, { width: size, height: size }]}>
      <Icon name={name} size={size / 2} color={color} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  disc: {
    borderRadius: radius.pill,
    backgroundColor: colors.primaryTint,
    alignItems: 'center',
    justifyContent: 'center',
  },
  alarming: { backgroundColor: colors.destructiveTint },
}));
