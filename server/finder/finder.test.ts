import { eq } from 'drizzle-orm';
import { beforeAll, expect, test } from 'vitest';
import { stock, swatch } from '../catalogue/test/stock';
import { useShop } from '../links/test/shop';
import { useTestServer } from '../test/harness';
import { hits, searches } from './schema';

// The stand-in engine finds pictures of like colours alike.
const shop = useShop();
const server = useTestServer({ FETCH_ALLOW_IPS: '127.0.0.1' });
const run = (store, products) => stock(server.context, shop, store, products);
const find = async (shopper, colour) => (await shopper.upload('/search', await swatch(colour))).body;

beforeAll(async () => {
  await run('North', [
    { id: 'red', group: 'tee', colour: '#f00', price: 39.9 },
    { id: 'rust', group: 'tee', colour: '#f30' },
    { id: 'green', colour: '#0f0' },
  ]);
  await run('South', [{ id: 'orange', colour: '#f60' }]);
});

test('finds the closest products of several stores, each once', async () => {
  const shopper = await server.signIn();
  const search = await find(shopper, '#f00');
  expect(search.hits).toMatchObject([
    {
      title: 'Product tee',
      store: 'North',
      price: 39.9,
      currency: 'EUR',
      score: 1,
      productUrl: `${shop.url}/p/red`,
      imageUrl: `${shop.url}/red.jpg`,
      sample: false,
    },
    { title: 'Product orange', store: 'South' },
  ]);
  expect((await shopper.get(`/searches/${search.id}`)).body).toEqual(search);
  expect((await shopper.get(`/hits/${search.hits[0].id}`)).body).toEqual(search.hits[0]);
  for (const { thumbnailUrl } of [search, ...search.hits]) {
    expect((await shopper.get(thumbnailUrl)).headers.get('content-type')).toBe('image/jpeg');
    expect((await server.guest.get(thumbnailUrl)).status).toBe(401);
  }
});

test('finds nothing when nothing is close', async () => {
  expect(await find(await server.signIn(), '#fff')).toMatchObject({ hits: [], attributes: { category: 'tops' } });
});

test('refuses what is no picture', async () => {
  expect((await (await server.signIn()).upload('/search', Buffer.from('text'))).body.code).toBe('unsupported_format');
});

test('a hit is tried on without asking the shop', async () => {
  const shopper = await server.shopper();
  const [hit] = (await find(shopper, '#f00')).hits;
  shop.requests.length = 0;
  const { body: garment } = await shopper.post('/garments/from-hit', { hitId: hit.id });
  expect(garment).toMatchObject({
    source: 'finder',
    name: hit.title,
    price: 39.9,
    currency: 'EUR',
    productUrl: hit.productUrl,
  });
  expect((await shopper.get(garment.imageUrl)).body).toEqual(await swatch('#f00'));
  expect((await shopper.tryOn(garment)).status).toBe('succeeded');
  expect(shop.requests).toEqual([]);
});

test('a favourite product is marked in every search, and each search keeps its own scores', async () => {
  const shopper = await server.signIn();
  const first = await find(shopper, '#0f0');
  await shopper.put(`/favorites/product/${first.hits[0].id}`);
  const [again] = (await find(shopper, '#3f0')).hits;
  expect(again).toMatchObject({ id: first.hits[0].id, favorite: true });
  expect(again.score).toBeLessThan(1);
  expect((await shopper.get(`/searches/${first.id}`)).body.hits).toMatchObject([{ score: 1, favorite: true }]);
});

test('favourites follow a new price, and outlive the product', async () => {
  const shopper = await server.signIn();
  const other = { id: 'olive', colour: '#8f0' };
  await run('West', [{ id: 'blue', colour: '#00f' }, other]);
  const search = await find(shopper, '#00f');
  const [hit] = search.hits;
  await shopper.put(`/favorites/search/${search.id}`);
  await shopper.put(`/favorites/product/${hit.id}`);

  await run('West', [{ id: 'blue', price: 6 }, other]);
  await run('West', [other]);
  await run('West', [other]);

  const kept = { ...hit, price: 6, favorite: true };
  expect((await find(shopper, '#00f')).hits).toEqual([]);
  expect((await shopper.get('/favorites/product')).body.items).toEqual([kept]);
  expect((await shopper.get('/favorites/search')).body.items).toEqual([{ ...search, favorite: true, hits: [kept] }]);
  expect((await shopper.get(hit.thumbnailUrl)).status).toBe(200);
  expect((await shopper.post('/garments/from-hit', { hitId: hit.id })).status).toBe(200);
});

test("another user's searches and hits do not exist", async () => {
  const {
    id,
    thumbnailUrl,
    hits: [hit],
  } = await find(await server.signIn(), '#f00');
  const stranger = await server.signIn();
  const replies = await Promise.all([
    ...[`/searches/${id}`, `/hits/${hit.id}`, thumbnailUrl].map((path) => stranger.get(path)),
    ...[`search/${id}`, `product/${hit.id}`].map((target) => stranger.put(`/favorites/${target}`)),
    stranger.post('/garments/from-hit', { hitId: hit.id }),
  ]);
  expect(replies.map(({ status }) => status)).toEqual(Array(6).fill(404));
});

test('Delete all data removes searches, hits and the searched picture', async () => {
  const { db, storage } = server.context;
  const shopper = await server.signIn();
  const file = (await find(shopper, '#f00')).thumbnailUrl.replace('/pictures', `users/${shopper.user.id}`);
  expect(await storage.get(file)).toBeDefined();
  await shopper.delete('/me');
  for (const table of [searches, hits]) expect(await db.$count(table, eq(table.userId, shopper.user.id))).toBe(0);
  expect(await storage.get(file)).toBeUndefined();
});
