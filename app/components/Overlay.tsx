import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Modal, Platform, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

interface Props {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** Covers the whole app, and takes the focus, the back button and Escape. */
export function Overlay({ label, onClose, children }: Props): ReactElement {
  useEffect(() => Keyboard.dismiss(), []);

  // While a Modal fades out, iOS refuses to open a share sheet or a browser, which an answer often leads to.
  if (Platform.OS === 'ios') {
    return (
      <Animated.View aria-modal entering={FadeIn} onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
        {children}
      </Animated.View>
    );
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
