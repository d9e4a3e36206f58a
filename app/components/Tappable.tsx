import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { PRESSED_OPACITY, TARGET } from '../constants/theme';

export interface TappableProps extends Omit<PressableProps, 'style' | 'children'> {
  /** What a screen reader calls it. */
  label: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const THUMB_SIZED = { minWidth: TARGET, minHeight: TARGET };
const PRESSED = { opacity: PRESSED_OPACITY };

/** The base of every control: named, large enough for a thumb, and dimmed while pressed. */
export function Tappable({ label, style, ...props }: TappableProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      style={({ pressed }) => [THUMB_SIZED, style, pressed && PRESSED]}
      {...props}
    />
  );
}
