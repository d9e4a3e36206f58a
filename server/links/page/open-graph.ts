import type { CheerioAPI } from 'cheerio';
import { tidyTitle, webAddress } from '../text';
import { readingsOf, type Claim } from './claim';

const PICTURE_TAGS = ['og:image:secure_url', 'og:image', 'og:image:url', 'twitter:image', 'image_src'];
const PRICE_TAGS = ['product:sale_price', 'product:price', 'og:price', 'og:product:price'];

export function openGraphClaim($: CheerioAPI, pageUrl: string): Claim {
  const tags = $('meta[content], link[rel=image_src][href]')
    .toArray()
    .map(({ attribs: { property, name, rel, content, href } }) => ({
      name: (property ?? name ?? rel ?? '').toLowerCase(),
      value: (content ?? href).trim(),
    }));
  const all = (names: string[]): string[] =>
    names.flatMap((wanted) => tags.flatMap(({ name, value }) => (name === wanted && value) || []));
  const first = (...names: string[]): string | undefined => all(names)[0];
  const title = first('og:title', 'twitter:title');
  const currency = first(...PRICE_TAGS.map((tag) => `${tag}:currency`));
  return {
    title: title && tidyTitle(title),
    images: all(PICTURE_TAGS).flatMap((address) => webAddress(address, pageUrl) ?? []),
    prices: PRICE_TAGS.flatMap((tag) => readingsOf(first(`${tag}:amount`, tag) ?? '', currency)),
  };
}
