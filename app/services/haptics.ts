import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

/** A device without a motor is no reason to fail an action, and browsers only buzz. */
const feel = (play: () => Promise<void>) => (): void => {
  if (Platform.OS !== 'web') play().catch(() => undefined);
};

export const haptics = {
  tick: feel(() => Haptics.selectionAsync()),
  light: feel(() => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light)),
  medium: feel(() => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium)),
  success: feel(() => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
  error: feel(() => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error)),
};
