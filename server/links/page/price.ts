import { currencyCode, signFits } from '../currency';
import { amountOf, type Money } from '../money';
import type { ClaimedPrice } from './claim';
import type { ShownPrice } from './shown-prices';

/** In characters: room for a label such as "Special Price". */
const SIDE_BY_SIDE = 20;

const isAmong =
  (claimed: Money[]) =>
  ({ money }: { money: Money }): boolean =>
    claimed.some(({ amount, currency }) => amount === money.amount && (currency ?? money.currency) === money.currency);

/**
 * Markup says which number is the price, and the text says what a shopper pays: markup often lags
 * behind a sale or lists every variant. So a price that both give wins.
 */
export function choosePrice(
  claimed: ClaimedPrice[],
  shown: ShownPrice[],
  country: string | undefined,
): Money | undefined {
  const stated = claimed.find(({ currency }) => currency)?.currency;
  const priced = shown
    .map((price) => {
      const currency = stated && signFits(price.sign ?? '', stated) ? stated : currencyCode(price.sign, country);
      return { ...price, money: { amount: amountOf(price.digits, currency), currency } };
    })
    .filter(({ money }) => money.amount > 0 && (!stated || money.currency === stated));
  const current = priced.filter(({ former }) => !former);
  const sure = claimed.filter(({ doubtful }) => !doubtful);

  const byHeading = current.filter(({ byHeading }) => byHeading);
  const agreed = byHeading.find(isAmong(sure)) ?? byHeading.find(isAmong(claimed));
  if (agreed) return agreed.money;
  const [first, second] = byHeading;
  if (first?.prominent) {
    // Only a style sheet may show that the first is struck out.
    const undercut = second?.prominent && second.start - first.end < SIDE_BY_SIDE && second.sign === first.sign;
    return undercut && second.money.amount < first.money.amount ? second.money : first.money;
  }
  if (sure.length > 0) return { amount: sure[0].amount, currency: sure[0].currency ?? stated };
  if (claimed.length > 0) return current.find(isAmong(claimed))?.money;

  // Far from the heading, a price is the product's only if the page has no other.
  const far = current.filter(({ prominent }) => prominent);
  return new Set(far.map(({ digits }) => digits)).size === 1 ? far[0].money : undefined;
}
