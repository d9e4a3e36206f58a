import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

/** In a browser the other tabs only lie behind the open one, where the keyboard would still reach their buttons. */
export function TabScene({ children }: { children: ReactNode }): ReactElement {
  const hidden = !useIsFocused() && Platform.OS === 'web';
  return <View style={[styles.scene, hidden && styles.hidden]}>{children}</View>;
}

const styles = StyleSheet.create({ scene: { flex: 1 }, hidden: { visibility: 'hidden' } });
