import { picture } from '../../test/harness';
import { readFeed } from '../feed/read-feed';
import { importFeed } from '../import-feed';

export const swatch = (colour) => picture({}, { colour, width: 60, height: 80 });

/** A feed of `{ id, colour, price?, group?, image? }`, whose pictures the shop then serves. */
export async function feedOf(shop, products) {
  const rows = products.map(async ({ id, colour, price = 10, group = '', image = `/${id}.jpg` }) => {
    if (colour) shop.serve(image, await swatch(colour));
    return [id, group, `Product ${group || id}`, `${shop.url}/p/${id}`, shop.url + image, `${price} EUR`].join(',');
  });
  return ['id,item_group_id,title,link,image_link,price', ...(await Promise.all(rows))].join('\n');
}

export const stock = async (context, shop, store, products) =>
  importFeed(context, store, readFeed(Buffer.from(await feedOf(shop, products)), {}));
