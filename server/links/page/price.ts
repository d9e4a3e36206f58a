import { currencyCode, signFits } from '../currency';
import { amountOf, type Money } from '../money';
import type { ShownPrice } from './shown-prices';

/**
 * Markup says which number is the price, and the text says what a shopper pays: markup often lags
 * behind a sale or lists every variant. So a price that both give wins.
 */
export function choosePrice(claimed: Money[], shown: ShownPrice[], country: string | undefined): Money | undefined {
  const stated = claimed.find(({ currency }) => currency)?.currency;
  const priced = shown
    .map((price) => {
      const currency = stated && signFits(price.sign ?? '', stated) ? stated : currencyCode(price.sign, country);
      return { ...price, money: { amount: amountOf(price.digits, currency), currency } };
    })
    .filter(({ money }) => money.amount > 0 && (!stated || money.currency === stated));
  const current = priced.filter(({ former }) => !former);
  const isClaimed = ({ money }: (typeof priced)[number]): boolean =>
    claimed.some(({ amount, currency }) => amount === money.amount && (currency ?? money.currency) === money.currency);

  const byHeading = current.filter(({ byHeading }) => byHeading);
  const seen = byHeading.find(isClaimed) ?? (byHeading[0]?.prominent ? byHeading[0] : undefined);
  if (seen) return seen.money;
  if (claimed.length > 0) return { amount: claimed[0].amount, currency: claimed[0].currency ?? stated };

  // Far from the heading, a price is the product's only if the page has no other.
  const far = current.filter(({ prominent }) => prominent);
  return new Set(far.map(({ digits }) => digits)).size === 1 ? far[0].money : undefined;
}
