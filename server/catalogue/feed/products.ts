import { currencyCode, decimalsOf } from '../../links/currency';
import { amountOf, decimalMarkOf, isAmbiguous, priceInField } from '../../links/money';
import { tidyTitle, webAddress } from '../../links/text';
import type { FeedOptions, Skipped, Variant } from './feed';
import { groupBy } from './group-by';

/** A product in one colour: all the sizes that share a picture, at the lowest price among them. */
export interface Look {
  place: string;
  /** Stays the same from one edition of the feed to the next. */
  key: string;
  /** Shared by a product's looks. */
  product: string;
  title: string;
  productUrl: string;
  imageUrl: string;
  price: number;
  currency: string;
}

type Offer = Omit<Look, 'key' | 'product'> & Pick<Variant, 'group' | 'id'>;

/** The decimal mark of the feed's prices, if they all agree. */
function usualMark(variants: Variant[]): string | undefined {
  const marks = new Set(variants.flatMap(({ price }) => decimalMarkOf(priceInField(price ?? '')?.digits ?? '') ?? []));
  return marks.size === 1 ? [...marks][0] : undefined;
}

function offerOf(variant: Variant, options: FeedOptions, mark: string | undefined): Offer | Skipped {
  const { place, group, id } = variant;
  const skip = (reason: string): Skipped => ({ place, reason });
  const lacking = (what: string, written = ''): Skipped =>
    skip(written ? `"${tidyTitle(written)}" is no ${what}` : `no ${what}`);

  const title = tidyTitle(variant.title ?? '');
  if (!title) return lacking('title');
  const productUrl = webAddress(variant.link);
  if (!productUrl) return lacking('link', variant.link);
  const imageUrl = webAddress(variant.image, productUrl);
  if (!imageUrl) return lacking('picture address', variant.image);

  const regular = priceInField(variant.price ?? '');
  if (!regular) return lacking('price', variant.price);
  const currency = currencyCode(regular.sign) ?? currencyCode(variant.currency ?? options.currency);
  if (!currency)
    return variant.currency ? lacking('currency', variant.currency) : skip('no currency; name it with --currency');

  const written = [regular, priceInField(variant.salePrice ?? '') ?? regular].map(({ digits }) => digits);
  const unclear = !mark && decimalsOf(currency) === 2 && written.find(isAmbiguous);
  if (unclear) return skip(`the price ${unclear} can be read in two ways; write it with two decimals`);
  const price = Math.min(...written.map((digits) => amountOf(digits, currency, mark) || Infinity));
  if (price === Infinity) return skip('the price is zero');
  return { place, group, id, title, productUrl, imageUrl, price, currency };
}

function looksOf(product: string, offers: Offer[]): Look[] {
  const byPicture = [...groupBy(offers, ({ imageUrl }) => imageUrl).values()];
  return byPicture.map((sizes) => {
    const { place, title, productUrl, imageUrl, price, currency } = sizes.reduce((cheapest, size) =>
      size.currency === cheapest.currency && size.price < cheapest.price ? size : cheapest,
    );
    const key = byPicture.length > 1 ? `${product} ${imageUrl}` : product;
    return { place, key, product, title, productUrl, imageUrl, price, currency };
  });
}

/** Checks the variants and merges their sizes. Without a group, rows with one title and picture are sizes. */
export function mergeVariants(variants: Variant[], options: FeedOptions): { looks: Look[]; skipped: Skipped[] } {
  const mark = usualMark(variants);
  const checked = variants.map((variant) => offerOf(variant, options, mark));
  const offers = checked.filter((offer) => 'title' in offer);
  const products = [...groupBy(offers, ({ group, title, imageUrl }) => group ?? `${title} ${imageUrl}`)];
  const idOf = ([name, [{ group, id }]]: (typeof products)[number]): string => tidyTitle(group ?? id ?? '') || name;
  const byId = groupBy(products, idOf);
  return {
    // Spreadsheets round long ids to "4.00638E+12", so an id names a product only when no other has it.
    looks: products.flatMap((entry) => looksOf(byId.get(idOf(entry))!.length > 1 ? entry[0] : idOf(entry), entry[1])),
    skipped: checked.filter((offer) => 'reason' in offer),
  };
}
