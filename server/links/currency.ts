const ISO_CODES = new Set(Intl.supportedValuesOf('currency'));

// prettier-ignore
const SIGNS: Record<string, string> = {
  '€': 'EUR', '£': 'GBP', '₹': 'INR', '₩': 'KRW', '원': 'KRW', '円': 'JPY', '₽': 'RUB', 'руб': 'RUB', '₴': 'UAH',
  'грн': 'UAH', '₺': 'TRY', 'TL': 'TRY', '₪': 'ILS', 'zł': 'PLN', 'Kč': 'CZK', 'Ft': 'HUF', 'lei': 'RON', 'лв': 'BGN',
  '฿': 'THB', '₫': 'VND', '₱': 'PHP', '₦': 'NGN', '₸': 'KZT', 'тг': 'KZT', 'Rp': 'IDR', 'RM': 'MYR', 'ر.س': 'SAR', 'د.إ': 'AED',
  'US$': 'USD', 'US $': 'USD', 'R$': 'BRL', 'A$': 'AUD', 'AU$': 'AUD', 'AU $': 'AUD', 'C$': 'CAD', 'CA$': 'CAD',
  'C $': 'CAD', 'CDN$': 'CAD', 'NZ$': 'NZD', 'HK$': 'HKD', 'S$': 'SGD', 'NT$': 'TWD', 'MX$': 'MXN',
};

/** Signs that several currencies share, by the shop's country. */
// prettier-ignore
const SHARED_SIGNS: Record<string, Record<string, string>> = {
  '$': {
    US: 'USD', CA: 'CAD', AU: 'AUD', NZ: 'NZD', MX: 'MXN', AR: 'ARS', CL: 'CLP', CO: 'COP', SG: 'SGD', HK: 'HKD', TW: 'TWD',
  },
  '¥': { JP: 'JPY', CN: 'CNY' },
  '元': { CN: 'CNY', TW: 'TWD', HK: 'HKD' },
  'kr': { SE: 'SEK', NO: 'NOK', DK: 'DKK', IS: 'ISK' },
  'Rs': { IN: 'INR', PK: 'PKR', LK: 'LKR', NP: 'NPR' },
};

/** A regular expression's source that matches any currency code or sign, in NFKC text. */
export const CURRENCY_PATTERN = [...ISO_CODES, ...Object.keys(SIGNS), ...Object.keys(SHARED_SIGNS)]
  .sort((a, b) => b.length - a.length)
  .map((sign) => sign.replace(/[$.]/g, '\\$&'))
  .join('|');

/** The ISO 4217 code for a code or sign; undefined where that stays unclear. */
export function currencyCode(written: string | undefined, country?: string): string | undefined {
  const sign = written?.trim() ?? '';
  if (ISO_CODES.has(sign.toUpperCase())) return sign.toUpperCase();
  if (Object.hasOwn(SIGNS, sign)) return SIGNS[sign];
  return Object.hasOwn(SHARED_SIGNS, sign) ? SHARED_SIGNS[sign][country ?? ''] : undefined;
}

/** Whether a price written with this sign can be in this currency. */
export const signFits = (sign: string, currency: string): boolean =>
  currencyCode(sign) === currency || Object.values(SHARED_SIGNS[sign] ?? {}).includes(currency);

const decimalsByCurrency = new Map<string, number>();

/** Remembered, since a feed asks once a row and an Intl.NumberFormat is slow to build. */
export function decimalsOf(currency = 'USD'): number {
  const decimals =
    decimalsByCurrency.get(currency) ??
    new Intl.NumberFormat('en', { style: 'currency', currency }).resolvedOptions().maximumFractionDigits!;
  decimalsByCurrency.set(currency, decimals);
  return decimals;
}
