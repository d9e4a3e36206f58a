import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { PRESSED_OPACITY, TARGET } from '../constants/theme';
import { keyProps } from '../utils/keys';

export interface TappableProps extends Omit<PressableProps, 'style' | 'children'> {
  /** What a screen reader calls it. */
  label: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const THUMB_SIZED = { minWidth: TARGET, minHeight: TARGET };
const PRESSED = { opacity: PRESSED_OPACITY };
/** React Native Web gives the space bar only to buttons, though radios and checkboxes need it too. */
const SPACE_BAR = keyProps(({ key, target }) => (key === ' ' ? () => (target as HTMLElement).click() : undefined));

/** The base of every control: named, large enough for a thumb, and dimmed while pressed. */
export function Tappable({ label, role = 'button', style, ...props }: TappableProps): ReactElement {
  return (
    <Pressable
      role={role}
      aria-label={label}
      style={({ pressed }) => [THUMB_SIZED, style, pressed && PRESSED]}
      {...(role !== 'button' && SPACE_BAR)}
      {...props}
    />
  );
}
