import type { Locale } from '@tryon/contract';
import english from './en.json';

export { english };

/** Required on demand, so that a start evaluates one language and not 22. */
export const TRANSLATIONS: Record<Locale, () => object> = {
  en: () => english,
  es: () => require('./es.json'),
  fr: () => require('./fr.json'),
  de: () => require('./de.json'),
  it: () => require('./it.json'),
  pt: () => require('./pt.json'),
  nl: () => require('./nl.json'),
  pl: () => require('./pl.json'),
  sv: () => require('./sv.json'),
  da: () => require('./da.json'),
  nb: () => require('./nb.json'),
  fi: () => require('./fi.json'),
  tr: () => require('./tr.json'),
  ru: () => require('./ru.json'),
  uk: () => require('./uk.json'),
  ar: () => require('./ar.json'),
  he: () => require('./he.json'),
  hi: () => require('./hi.json'),
  ja: () => require('./ja.json'),
  ko: () => require('./ko.json'),
  'zh-Hans': () => require('./zh-Hans.json'),
  'zh-Hant': () => require('./zh-Hant.json'),
};
