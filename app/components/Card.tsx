import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { radius, shadow } from '../constants/theme';
import { makeStyles } from '../hooks/useTheme';

export function Card({ style, ...props }: ViewProps): ReactElement {
  return <View style={[useCardStyles().card, style]} {...props} />;
}

export const useCardStyles = makeStyles((colors) => ({
  card: {
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.fill,
    backgroundColor: colors.card,
    ...shadow.card,
  },
  featured: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
}));
