import { currencyCode, decimalsOf } from '../currency';
import { amountOf, isAmbiguous, priceInField, type Money } from '../money';

export interface ClaimedPrice extends Money {
  /** It counts only if the page shows it too. */
  doubtful: boolean;
}

/** What one kind of markup says about the page's product. Lists have the likeliest first. */
export interface Claim {
  title: string | undefined;
  images: string[];
  prices: ClaimedPrice[];
}

/** The ways to read a price in markup, where "39.900" may have three decimals, and "3990" may be cents. */
export function readingsOf(field: string, statedCurrency?: string): ClaimedPrice[] {
  const price = priceInField(field);
  if (!price) return [];
  const { digits, sign } = price;
  const currency = currencyCode(statedCurrency) ?? currencyCode(sign);
  const amount = amountOf(digits, currency);
  const hasCents = decimalsOf(currency) === 2;
  const doubtful = hasCents && isAmbiguous(digits) && digits.includes('.');
  const readings = [{ amount, currency, doubtful }];
  if (doubtful) readings.push({ amount: amountOf(digits, currency, '.'), currency, doubtful });
  if (hasCents && /^\d{4,}(\.0+)?$/.test(digits)) readings.push({ amount: amount / 100, currency, doubtful: true });
  // Shops write a price of zero where they have none.
  return amount > 0 ? readings : [];
}
