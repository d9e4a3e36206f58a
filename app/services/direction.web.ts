import type { Locale } from '@tryon/contract';
import { RIGHT_TO_LEFT } from '../constants/languages';

export function applyDirection(locale: Locale): void {
  document.documentElement.lang = locale;
  document.documentElement.dir = RIGHT_TO_LEFT.includes(locale) ? 'rtl' : 'ltr';
}
