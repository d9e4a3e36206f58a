import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readingsOf } from './page/claim';

test.each([
  ['39.90', 39.9, undefined],
  ['39,9 €', 39.9, 'EUR'],
  ['€ 1.599,00', 1599, 'EUR'],
  ['£1,599.50', 1599.5, 'GBP'],
  ['1\u202f299,95\u00a0zł', 1299.95, 'PLN'],
  ["CHF 1'299.–", 1299, 'CHF'],
  ['49,- €', 49, 'EUR'],
  ['29€99', 29.99, 'EUR'],
  ['₹1,29,999', 129999, 'INR'],
  ['24.990 CLP', 24990, 'CLP'],
  ['1.234.567 ₫', 1234567, 'VND'],
  ['12.500 KWD', 12.5, 'KWD'],
  ['2,900원~', 2900, 'KRW'],
  ['２，２００円', 2200, 'JPY'],
  ['٩٩٫٥٠ ر.س', 99.5, 'SAR'],
  ['67.8400', 67.84, undefined],
  ['19.99 eur', 19.99, 'EUR'],
  ['$25 CAD', 25, 'CAD'],
  ['R$ 89,90', 89.9, 'BRL'],
  ['$25', 25, undefined],
])('reads %s', (written, amount, currency) => {
  expect(readingsOf(written)[0]).toMatchObject({ amount, currency });
});

test.each(['', '0', '0.00 USD', '-5.00 USD', 'NaN', 'n/a', 'size 38', '20%', '1.2995E+03'])(
  'finds no price in "%s"',
  (written) => {
    expect(readingsOf(written)).toEqual([]);
  },
);

test('reads back what Intl writes in any locale', () => {
  const locales = [
    'en',
    'en-IN',
    'de',
    'de-CH',
    'fr',
    'es',
    'pt-BR',
    'nl',
    'pl',
    'sv',
    'tr',
    'ru',
    'ar-EG',
    'he',
    'ja',
  ];
  fc.assert(
    fc.property(fc.constantFrom(...locales), fc.integer({ min: 1, max: 99_999_999 }), (locale, cents) => {
      const written = new Intl.NumberFormat(locale, { style: 'currency', currency: 'EUR' }).format(cents / 100);
      expect(readingsOf(written)[0]).toMatchObject({ amount: cents / 100, currency: 'EUR' });
    }),
    { seed: 1, numRuns: 500 },
  );
});
