const CURRENCY_CODE = /^[a-z]{3}$/i;

export function formatPrice(amount: number, currency: string | null, locale: string): string {
  if (currency && CURRENCY_CODE.test(currency)) return amount.toLocaleString(locale, { style: 'currency', currency });
  return `${amount.toLocaleString(locale, { minimumFractionDigits: 2 })} ${currency ?? ''}`.trim();
}

export function formatDate(timestamp: string, locale: string): string {
  return new Date(timestamp).toLocaleDateString(locale, { year: 'numeric', month: 'short', day: 'numeric' });
}
