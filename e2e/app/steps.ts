import { expect } from '../harness';

export const tab = (page, name) => page.getByRole('tab', { name, exact: true });

export const expectLoaded = (image) =>
  expect.poll(() => image.first().evaluate((img) => img.naturalWidth)).toBeGreaterThan(0);

export const expectResult = (page) => expect(page.getByTestId('comparison-handle')).toBeVisible();

/** Puts a product on sale at €24.90, and gives its address. */
export function offer(shop, name, picture) {
  const offers = { '@type': 'Offer', price: '24.90', priceCurrency: 'EUR' };
  const product = { '@type': 'Product', name, image: shop.serve('/picture', picture), offers };
  return shop.serve('/product', `<html><script type="application/ld+json">${JSON.stringify(product)}</script></html>`);
}
