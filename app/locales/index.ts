import type { Locale } from '@tryon/contract';
import app from './en.json';
import comparison from './en/comparison.json';

export const english = { ...app, comparison };

const TRANSLATIONS: Partial<Record<Locale, object>> = {};

export const loadTranslation = (locale: Locale): object => TRANSLATIONS[locale] ?? english;
