import { CURRENCY_PATTERN, currencyCode, decimalsOf } from './currency';

export interface Money {
  amount: number;
  currency: string | undefined;
}

/** A price as it stands in text. */
export interface WrittenPrice {
  digits: string;
  sign: string | undefined;
}

// The alternatives: groups of thousands (or Indian lakhs), then plain digits. Either may end in decimals.
const NUMBER = String.raw`(?:\d{1,3}(?:(?:[., '’]\d{3}){1,4}|(?:,\d{2}){1,3},\d{3})(?!\d)|\d{1,12})(?:[.,]\d{1,16})?(?!\d)`;
const SIGN = String.raw`(?<![A-Za-z])(?:${CURRENCY_PATTERN})(?![A-Za-z])`;
const PRICE_IN_TEXT = new RegExp(
  String.raw`(?<before>${SIGN})\.? ?(?<led>${NUMBER})(?: ?(?<code>[A-Z]{3})\b)?` +
    String.raw`|(?<![\d.,])(?<trailed>${NUMBER})(?:[.,:]-)? ?(?<after>${SIGN})(?:(?<cents>\d\d)(?![\d.,]))?`,
  'gu',
);
const BARE_NUMBER = new RegExp(String.raw`^(${NUMBER})(?:[.,:]-)?(?: ?([a-z]{3}))?$`, 'u');
const ZERO_DIGITS = [0x660, 0x6f0, 0x966];

/** Gives full-width, Arabic and Devanagari digits, and odd spaces, their plain form. */
export const plainDigits = (text: string): string =>
  text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/\s+/g, ' ')
    .replace(/[٠-٩۰-۹०-९]/g, (digit) => {
      const code = digit.charCodeAt(0);
      return String(code - ZERO_DIGITS.findLast((zero) => zero <= code)!);
    })
    .replaceAll('٫', '.')
    .replaceAll('٬', ',');

/** Every number with a currency beside it, in text that went through `plainDigits`. */
export function* pricesIn(text: string): Generator<WrittenPrice & { start: number; end: number }> {
  for (const { groups = {}, index, 0: whole } of text.matchAll(PRICE_IN_TEXT)) {
    const { before, led, code, trailed, after, cents } = groups;
    const digits = led ?? (cents && /^\d+$/.test(trailed) ? `${trailed}.${cents}` : trailed);
    yield { digits, sign: currencyCode(code) ?? before ?? after, start: index, end: index + whole.length };
  }
}

/** The price in a field that is meant to hold one, so that a bare number counts too. */
export function priceInField(field: string): WrittenPrice | undefined {
  const text = plainDigits(field).trim();
  const [, digits, code] = BARE_NUMBER.exec(text) ?? [];
  if (digits && (!code || currencyCode(code))) return { digits, sign: currencyCode(code) };
  const [first] = pricesIn(text);
  return first && text[first.start - 1] !== '-' ? first : undefined;
}

/** "1.234" is 1234 to some writers and 1.234 to others. */
export const isAmbiguous = (digits: string): boolean => /^[1-9]\d{0,2}[.,]\d{3}$/.test(digits);

/** The mark before the decimals, where the number leaves no doubt about it. */
export function decimalMarkOf(digits: string): string | undefined {
  const [, whole, mark] = /^(.*)([.,])\d+$/.exec(digits) ?? [];
  return mark && !isAmbiguous(digits) && !whole.includes(mark) ? mark : undefined;
}

/** Reads any grouping and either decimal mark. In doubt, the writer's usual mark decides, and else the currency. */
export function amountOf(digits: string, currency?: string, usualMark?: string): number {
  const decimals = Math.max(2, decimalsOf(currency));
  const markInDoubt = usualMark ?? (decimals === 3 ? digits.at(-4) : undefined);
  const mark = isAmbiguous(digits) ? markInDoubt : decimalMarkOf(digits);
  const [whole, fraction = ''] = mark ? digits.split(mark) : [digits];
  return Number(Number(`${whole.replace(/\D/g, '')}.${fraction}`).toFixed(decimals));
}
