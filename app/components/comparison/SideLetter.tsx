import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { radius } from '../../constants/theme';
import { makeStyles } from '../../hooks/useTheme';
import { Text } from '../Text';

export const SIDE_LETTERS = ['A', 'B'] as const;
const SIZE = 20;

export const withLetter = (label: string, side: number): string => `${SIDE_LETTERS[side]} · ${label}`;

/** The same disc marks a side on the stage and its picture in the strip. */
export function SideLetter({ side, style }: { side: number; style?: StyleProp<ViewStyle> }): ReactElement {
  return (
    <View style={[useStyles().disc, style]}>
      <Text variant="tag" color="onPrimary" allowFontScaling={false}>
        {SIDE_LETTERS[side]}
      </Text>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  disc: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
}));
