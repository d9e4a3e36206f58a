import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Svg from 'react-native-svg';
import { drawingColors, radius } from '../../constants/theme';

interface Props {
  viewBox: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
  /** Views that lie over the drawing. */
  over?: ReactNode;
}

const FRAME = { borderRadius: radius.card, overflow: 'hidden', backgroundColor: drawingColors.wall } as const;
const FILL = { position: 'absolute' } as const;

export function Layer({ viewBox, children }: Pick<Props, 'viewBox' | 'children'>): ReactElement {
  return (
    <Svg width="100%" height="100%" viewBox={viewBox} style={FILL}>
      {children}
    </Svg>
  );
}

/** The wall behind a drawing. Drawings only repeat the words beside them, so screen readers skip them. */
export function Stage({ viewBox, style, children, over }: Props): ReactElement {
  return (
    <View aria-hidden style={[FRAME, style]}>
      <Layer viewBox={viewBox}>{children}</Layer>
      {over}
    </View>
  );
}
