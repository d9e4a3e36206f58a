import type { CheerioAPI } from 'cheerio';
import { moneyOf, priceInField } from '../money';
import { tidyTitle, webAddress } from '../text';
import type { Claim } from './claim';

const PRICE_TAGS = ['product:sale_price', 'product:price', 'og:price', 'og:product:price'];

export function openGraphClaim($: CheerioAPI, pageUrl: string): Claim {
  const tags = new Map<string, string>();
  for (const { attribs } of $('meta[content]').toArray().reverse()) {
    if (attribs.content.trim()) tags.set((attribs.property ?? attribs.name ?? '').toLowerCase(), attribs.content);
  }
  const first = (...names: string[]): string | undefined => names.map((name) => tags.get(name)).find(Boolean);
  const title = first('og:title', 'twitter:title');
  const currency = first(...PRICE_TAGS.map((tag) => `${tag}:currency`));
  return {
    title: title && tidyTitle(title),
    image: webAddress(first('og:image:secure_url', 'og:image', 'og:image:url', 'twitter:image'), pageUrl),
    prices: PRICE_TAGS.flatMap((tag) => moneyOf(priceInField(first(`${tag}:amount`, tag) ?? ''), currency) ?? []),
  };
}
