import { Locale } from '@tryon/contract';

/** Older and neighbouring codes that devices still report. */
const ALIASES: Record<string, Locale> = { no: 'nb', nn: 'nb', iw: 'he' };

function matchTag(tag: string): Locale | undefined {
  const [language = '', ...rest] = tag.toLowerCase().split(/[-_]/);
  if (language !== 'zh') return ALIASES[language] ?? Locale.safeParse(language).data;
  const traditional = !rest.includes('hans') && rest.some((part) => ['hant', 'tw', 'hk', 'mo'].includes(part));
  return traditional ? 'zh-Hant' : 'zh-Hans';
}

/** The first of the device's languages that the app speaks. */
export function bestLocale(languageTags: string[]): Locale {
  return languageTags.map(matchTag).find(Boolean) ?? 'en';
}
