// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { Locale } from '@tryon/contract';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { english, TRANSLATIONS } from '../locales';
import { bestLocale } from '../utils/locale';
import { applyDirection } from './direction';
import { useSettings } from './settings';

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { translation: english } },
  interpolation: { escapeValue: false },
  initAsync: false,
});

export const currentLocale = (): Locale => Locale.parse(i18n.language);

/** Shows the app in the chosen language, or else in the device's. */
export async function applyLanguage(): Promise<void> {
  const locale = useSettings.getState().language ?? bestLocale(getLocales().map(({ languageTag }) => languageTag));
  i18n.addResourceBundle(locale, 'translation', TRANSLATIONS[locale]());
  applyDirection(locale);
  await i18n.changeLanguage(locale);
}

export function chooseLanguage(language: Locale): Promise<void> {
  useSettings.setState({ language });
  return applyLanguage();
}
