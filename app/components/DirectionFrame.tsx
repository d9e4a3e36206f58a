import type { ReactElement, ReactNode } from 'react';
import { Platform, View, type StyleProp, type ViewStyle } from 'react-native';

interface Props {
  rightToLeft: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Lays its content out in one direction, whatever the device's is. */
export function DirectionFrame({ rightToLeft, style, children }: Props): ReactElement {
  const direction = rightToLeft ? 'rtl' : 'ltr';
  const props = Platform.OS === 'web' ? { dir: direction, style } : { style: [style, { direction } as const] };
  return <View {...props}>{children}</View>;
}
