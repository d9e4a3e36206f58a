import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';
import { errorText } from '../utils/errors';
import { haptics } from './haptics';
import { i18n } from './i18n';

export const useToast = create<{ message: { text: string } | null }>(() => ({ message: null }));

export function toast(text: string): void {
  useToast.setState({ message: { text } });
  AccessibilityInfo.announceForAccessibility(text);
}

export function toastError(error: unknown): void {
  haptics.error();
  toast(errorText(error, i18n.t));
}
