import type { Locale } from '@tryon/contract';
import { I18nManager } from 'react-native';
import { RIGHT_TO_LEFT } from '../constants/languages';

/** System parts follow this from the next start; the app's own views turn at once, through DirectionFrame. */
export function applyDirection(locale: Locale): void {
  const rightToLeft = RIGHT_TO_LEFT.includes(locale);
  I18nManager.allowRTL(rightToLeft);
  I18nManager.forceRTL(rightToLeft);
}
