import { field, isRunning, type FeedFormat } from './feed';

const TITLE = ['title', 'product_name'];
// Awin's aw_deep_link is left out: it carries the affiliate id of whoever downloaded the feed.
const LINK = ['link', 'merchant_deep_link', 'deep_link', 'product_url'];
const IMAGE = ['image_link', 'merchant_image_url', 'image_url', 'aw_image_url'];
const PRICE = ['price', 'search_price'];

/** Google Merchant, Meta and Awin feeds: one complete record for each variant. */
export const listing: FeedFormat = {
  name: 'Google Merchant, Meta or Awin',
  columns: [TITLE, LINK, IMAGE, PRICE],
  needs: [],
  variants: (records) =>
    records.map((record) => {
      const [saleStart, saleEnd] = field(record, ['sale_price_effective_date'])?.split('/') ?? [];
      return {
        place: record.place,
        group: field(record, ['item_group_id', 'parent_product_id']),
        id: field(record, ['id', 'aw_product_id', 'product_id']),
        title: field(record, TITLE),
        link: field(record, LINK),
        image: field(record, IMAGE),
        price: field(record, PRICE),
        salePrice: isRunning(saleStart, saleEnd) ? field(record, ['sale_price']) : undefined,
        currency: field(record, ['currency']),
      };
    }),
};
