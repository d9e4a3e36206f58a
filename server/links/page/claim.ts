import type { Money } from '../money';

/** What one kind of markup says about the page's product. */
export interface Claim {
  title: string | undefined;
  image: string | undefined;
  /** The likeliest first. */
  prices: Money[];
}
