import { eq } from 'drizzle-orm';
import { afterEach, expect, test, vi } from 'vitest';
import { useShop } from '../links/test/shop';
import { useTestServer } from '../test/harness';
import { originalKey } from './pictures';
import { looks, pictures } from './schema';
import { stock, swatch } from './test/stock';

const shop = useShop();
const intranet = useShop('127.0.0.2');
const server = useTestServer({ FETCH_ALLOW_IPS: '127.0.0.1' });
afterEach(() => vi.restoreAllMocks());

const run = (store, products) => stock(server.context, shop, store, products);
const rowsOf = (store) => server.context.db.select().from(looks).where(eq(looks.store, store)).orderBy(looks.title);

test('a second run adds, updates and removes, and describes only new pictures', async () => {
  const [same, cheaper, repainted, dropped, fresh] = ['#100', '#200', '#300', '#400', '#500'].map((colour, id) => ({
    id,
    colour,
  }));
  expect(await run('A', [same, cheaper, repainted, dropped])).toEqual({
    added: 4,
    updated: 0,
    unchanged: 0,
    removed: 0,
    skipped: [],
  });
  const before = await rowsOf('A');
  const describe = vi.spyOn(server.context.engine, 'describe');

  const second = [same, { ...cheaper, price: 7.5 }, { ...repainted, colour: '#600' }, fresh];
  expect(await run('A', second)).toEqual({ added: 1, updated: 2, unchanged: 1, removed: 1, skipped: [] });
  expect(describe).toHaveBeenCalledTimes(2);
  expect(await rowsOf('A')).toMatchObject([
    before[0],
    { id: before[1].id, price: 7.5 },
    { id: before[2].id },
    { listed: false },
    { listed: true },
  ]);

  expect(await run('A', second)).toMatchObject({ unchanged: 4, removed: 0 });
  expect(await rowsOf('A')).toHaveLength(4);
  for (const { picture } of before.slice(2)) {
    expect(await server.context.storage.get(originalKey(picture))).toBeUndefined();
    expect(await server.context.db.$count(pictures, eq(pictures.hash, picture))).toBe(0);
  }
});

test('a picture that the shop calls unchanged is not downloaded again', async () => {
  const bytes = await swatch('#010');
  const statuses = [];
  shop.serve('/tagged.jpg', (request, response) => {
    statuses.push(request.headers['if-none-match'] === '"v1"' ? 304 : 200);
    response.writeHead(statuses.at(-1), { etag: '"v1"' }).end(bytes);
  });
  await run('B', [{ id: 'tagged' }]);
  expect(await run('B', [{ id: 'tagged' }])).toMatchObject({ unchanged: 1 });
  expect(statuses).toEqual([200, 304]);
});

test('a product keeps its picture while the shop is down', async () => {
  await run('C', [{ id: 'c', colour: '#020' }]);
  shop.serve('/c.jpg', (_, response) => response.writeHead(503).end());
  expect(await run('C', [{ id: 'c', price: 8 }])).toMatchObject({ updated: 1, removed: 0, skipped: [] });
});

test('reports pictures that cannot be used, and imports the rest', async () => {
  shop.serve('/page.jpg', '<h1>Not here</h1>');
  shop.serve('/private.jpg', (_, response) => response.writeHead(302, { location: `${intranet.url}/a.jpg` }).end());
  const { added, skipped } = await run('D', [
    { id: 'missing' },
    { id: 'page' },
    { id: 'private' },
    { id: 'd', colour: '#030' },
  ]);
  expect(added).toBe(1);
  expect(Object.fromEntries(skipped.map(({ place, reason }) => [place, reason]))).toEqual({
    'row 2': 'the picture was not downloaded: the server answered 404',
    'row 3': expect.stringContaining('the picture cannot be used'),
    'row 4': expect.stringContaining('the address is private'),
  });
  expect(intranet.requests).toEqual([]);
});

test('a feed with nothing usable leaves the store as it was', async () => {
  await run('E', [{ id: 'e', colour: '#040' }]);
  expect(await run('E', [])).toMatchObject({ removed: 0 });
  expect(await run('E', [{ id: 'missing' }])).toMatchObject({ removed: 0 });
  expect(await rowsOf('E')).toMatchObject([{ listed: true }]);
});

test('an interrupted import goes on where it stopped', async () => {
  const products = [{ id: 'f1', colour: '#050' }];
  await run('F', products);
  products.push({ id: 'f2', colour: '#060' });
  vi.spyOn(server.context.storage, 'put').mockRejectedValueOnce(new Error('No space'));
  await expect(run('F', products)).rejects.toThrow('No space');
  expect(await run('F', products)).toMatchObject({ added: 1, unchanged: 1 });
});
