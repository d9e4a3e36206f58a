import { expect, test } from 'vitest';
import { picture, useTestServer } from '../test/harness';
import { redirectTo, useShop } from './test/shop';

const shop = useShop();
const intranet = useShop('127.0.0.2');
const server = useTestServer({ FETCH_ALLOW_IPS: '127.0.0.1' });

const page = `<meta property="og:image" content="/dress.jpg"><title>Robe d'été</title><h1>Robe d'été</h1><p class="price">49,90 €</p>`;

test('a shared link becomes a garment once it is confirmed', async () => {
  const shopper = await server.signIn();
  const imageUrl = shop.serve('/dress.jpg', await picture({ category: 'dresses' }));
  const productUrl = shop.serve('/dress', (_, response) =>
    response
      .writeHead(200, { 'content-type': 'text/html; charset=ISO-8859-1' })
      .end(page.replace('€', '&euro;'), 'latin1'),
  );
  const offer = { price: 49.9, currency: 'EUR', productUrl };

  const resolved = await shopper.post('/link/resolve', { url: `Look! ${shop.serve('/s', redirectTo('/dress'))} 😍` });
  expect(resolved.body).toEqual({ title: "Robe d'été", imageUrl, ...offer });

  const { body: garment } = await shopper.post('/garments/from-link', { ...resolved.body, inWardrobe: true });
  expect(garment).toMatchObject({ source: 'link', name: "Robe d'été", category: 'dresses', ...offer });
  expect((await shopper.get('/garments')).body.items).toEqual([garment]);
});

test('a link straight to a picture is known by its bytes', async () => {
  const url = shop.serve('/image/77', await picture());
  const { body } = await (await server.signIn()).post('/link/resolve', { url });
  expect(body).toEqual({ title: '', imageUrl: url, price: null, currency: null, productUrl: url });
});

test.each([
  ['text with no link', () => 'a red dress', 400, 'invalid_request'],
  ['a missing page', () => `${shop.url}/gone`, 422, 'link_unreachable'],
  ['a private address', () => intranet.serve('/dress', page), 422, 'link_unreachable'],
  ['a page with no picture', () => shop.serve('/about', '<h1>About us</h1>'), 422, 'no_garment_image'],
  ['a file of another kind', () => shop.serve('/terms', '%PDF-1.7\n'), 422, 'no_garment_image'],
])('refuses %s', async (_, link, status, code) => {
  expect(await (await server.signIn()).post('/link/resolve', { url: link() })).toMatchObject({
    status,
    body: { code },
  });
  expect(intranet.requests).toEqual([]);
});

test('a page that defeats the parser is refused, and the next one is read', async () => {
  const shopper = await server.signIn();
  const nested = await shopper.post('/link/resolve', { url: shop.serve('/nested', page + '<b>'.repeat(50_000)) });
  expect(nested.body).toMatchObject({ code: 'link_unreachable', message: expect.stringContaining('too complex') });
  expect((await shopper.post('/link/resolve', { url: shop.serve('/next', page) })).status).toBe(200);
});

test.each([
  ['is private', async () => intranet.serve('/a.jpg', await picture()), 'link_unreachable'],
  ['is a page', () => shop.serve('/b.jpg', '<h1>Sold out</h1>'), 'no_garment_image'],
  ['is too large', () => shop.serve('/c.jpg', Buffer.alloc(16 * 2 ** 20)), 'file_too_large'],
  ['is not on the web', () => 'file:///a.jpg', 'invalid_request'],
])('stores nothing when the confirmed picture %s', async (_, address, code) => {
  const shopper = await server.signIn();
  const link = { title: 'Dress', imageUrl: await address(), price: null, currency: null, productUrl: shop.url };
  expect((await shopper.post('/garments/from-link', { ...link, inWardrobe: true })).body.code).toBe(code);
  expect((await shopper.get('/garments')).body.items).toEqual([]);
  expect(intranet.requests).toEqual([]);
});
