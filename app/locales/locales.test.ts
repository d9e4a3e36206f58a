import { ErrorCode, Locale, RejectReason } from '@tryon/contract';
import { chooseLanguage, i18n } from '../services/i18n';
import { english, TRANSLATIONS } from '.';

const flatten = (texts, prefix = '') =>
  Object.entries(texts).flatMap(([key, text]) =>
    typeof text === 'string' ? [[prefix + key, text]] : flatten(text, `${prefix}${key}.`),
  );

const ENGLISH = new Map(flatten(english));
const PLURAL = /_(zero|one|two|few|many|other)$/;
const slotsOf = (text) => (text.match(/{{\w+}}/g) ?? []).sort();

describe.each(Locale.options)('%s', (locale) => {
  const texts = new Map(flatten(TRANSLATIONS[locale]()));

  test('has every key and no other, with each plural form that the language uses', () => {
    const { pluralCategories } = new Intl.PluralRules(locale).resolvedOptions();
    const wanted = [...ENGLISH.keys()].flatMap((key) =>
      PLURAL.test(key) ? pluralCategories.map((form) => key.replace(PLURAL, `_${form}`)) : key,
    );
    expect([...texts.keys()].sort()).toEqual([...new Set(wanted)].sort());
  });

  test('keeps every placeholder, and leaves no text empty and no sentence in English', () => {
    const faulty = [...texts].filter(([key, text]) => {
      const source = ENGLISH.get(key.replace(PLURAL, '_other'));
      const spellsOutCount = /_(zero|one|two)$/.test(key) && slotsOf(text).length === 0;
      const untranslated = locale !== 'en' && text === source && source.split(' ').length > 2;
      return !text.trim() || untranslated || (!spellsOutCount && String(slotsOf(text)) !== String(slotsOf(source)));
    });
    expect(faulty).toEqual([]);
  });
});

test('every error code and reject reason has a text', () => {
  const keys = [
    ...ErrorCode.options.map((code) => `errors.${code}`),
    ...RejectReason.options.map((reason) => `bodyPhoto.rejected.${reason}`),
  ];
  expect(keys.filter((key) => !ENGLISH.has(key))).toEqual([]);
});

test.each([
  ['pl', ['1 kredyt', '2 kredyty', '5 kredytów']],
  ['ar', ['نقطة واحدة', 'نقطتان', '5 نقاط']],
  ['zh-Hant', ['1 點', '2 點', '5 點']],
])('counts in %s take their plural form', async (locale, texts) => {
  await chooseLanguage(locale);
  expect([1, 2, 5].map((count) => i18n.t('common.credits', { count }))).toEqual(texts);
});
