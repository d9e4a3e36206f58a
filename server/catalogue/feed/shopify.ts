import { field, shopAddress, type FeedFormat, type Skipped, type Variant } from './feed';
import { groupBy } from './group-by';

// Shopify has renamed its columns; both sets are in use.
const HANDLE = ['Handle', 'URL handle'];
const PRICE = ['Variant Price', 'Price'];
const IMAGE = ['Image Src', 'Product image URL'];

/** Shopify's product export. A product's first row has its title; later rows are variants or more pictures. */
export const shopify: FeedFormat = {
  name: 'Shopify',
  columns: [HANDLE, ['Title'], PRICE, IMAGE],
  needs: ['shopUrl', 'currency'],
  variants: (records, options) =>
    [...groupBy(records, (record) => field(record, HANDLE))].flatMap(([handle, rows]): (Variant | Skipped)[] => {
      const shared = (names: string[]): string | undefined => rows.map((row) => field(row, names)).find(Boolean);
      if (!handle) return rows.map(({ place }) => ({ place, reason: 'no handle' }));
      const hidden = /^false$/i.test(shared(['Published', 'Published on online store']) ?? '');
      if (hidden || /^(draft|archived)$/i.test(shared(['Status']) ?? '')) {
        return [{ place: rows[0].place, reason: 'not published' }];
      }
      const product = {
        group: handle,
        id: handle,
        title: shared(['Title']),
        link: shopAddress(options, `products/${encodeURIComponent(handle)}`),
        image: shared(IMAGE),
      };
      const priced = rows.filter((row) => field(row, PRICE));
      return (priced.length > 0 ? priced : [rows[0]]).map((row) => ({
        ...product,
        place: row.place,
        image: field(row, ['Variant Image', 'Variant image URL']) ?? product.image,
        price: field(row, PRICE),
      }));
    }),
};
