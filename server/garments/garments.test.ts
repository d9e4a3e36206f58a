import { expect, test } from 'vitest';
import { picture, useTestServer } from '../test/harness';
import { filesOf } from '../test/stored';
import { garments } from './schema';

const server = useTestServer();

test('a garment takes its fields from the form, and its category from the engine if none is given', async () => {
  const shopper = await server.signIn();
  expect(await shopper.addGarment({ category: 'shoes' })).toMatchObject({
    category: 'shoes',
    name: '',
    source: 'gallery',
    inWardrobe: false,
  });
  const name = `Robert'); <b>Größe</b> 👗`;
  const fields = { name, category: 'dresses', source: 'screenshot', inWardrobe: true };
  const garment = await shopper.addGarment({}, fields);
  expect(garment).toMatchObject(fields);
  expect((await shopper.get('/garments')).body.items).toEqual([garment]);
});

test('a picture without a garment, or a bad field, stores nothing', async () => {
  const shopper = await server.signIn();
  const refused = await shopper.upload('/garments', await picture({ refuse: 'no_garment' }));
  expect(refused).toMatchObject({ status: 422, body: { code: 'no_garment' } });
  expect(await shopper.addGarment({}, { category: 'hats' })).toEqual({
    code: 'invalid_request',
    message: expect.stringContaining('category'),
  });
  expect((await shopper.addGarment({}, { name: 'a\0b' })).code).toBe('invalid_request');
  expect(await filesOf(server.context, shopper)).toEqual([]);
});

test('editing changes only what is named, and takes only web links', async () => {
  const shopper = await server.signIn();
  const garment = await shopper.addGarment({}, { name: 'Shirt' });
  const edit = (changes) => shopper.patch(`/garments/${garment.id}`, changes);
  const changes = { productUrl: 'https://shop.example/shirt', inWardrobe: true };
  expect((await edit(changes)).body).toEqual({ ...garment, ...changes });
  expect((await edit({})).body).toEqual({ ...garment, ...changes });
  expect((await edit({ productUrl: 'javascript:alert(1)' })).status).toBe(400);
  expect((await edit({ productUrl: null })).body.productUrl).toBeNull();
});

test('another category reads the picture again, and leaves no old files', async () => {
  const shopper = await server.signIn();
  const garment = await shopper.addGarment({ alternatives: ['bottoms'] });
  const { body } = await shopper.patch(`/garments/${garment.id}`, { category: 'bottoms', name: 'Jeans' });
  expect(body).toMatchObject({ category: 'bottoms', alternatives: ['tops'], name: 'Jeans' });
  expect(body.thumbnailUrl).not.toBe(garment.thumbnailUrl);
  expect((await shopper.get(body.thumbnailUrl)).status).toBe(200);
  expect(await filesOf(server.context, shopper)).toHaveLength(3);
});

test('deleting removes the row and the files', async () => {
  const shopper = await server.signIn();
  const { id } = await shopper.addGarment();
  expect((await shopper.delete(`/garments/${id}`)).status).toBe(204);
  expect((await shopper.get(`/garments/${id}`)).status).toBe(404);
  expect(await filesOf(server.context, shopper)).toEqual([]);
});

test('paging gives each of 2,000 items once, also those made in the same millisecond', async () => {
  const shopper = await server.signIn();
  const rows = Array.from({ length: 2000 }, (_, index) => ({
    userId: shopper.user.id,
    source: 'gallery',
    picture: 'none',
    category: index % 4 ? 'tops' : 'shoes',
    alternatives: [],
    inWardrobe: true,
    createdAt: new Date(1e12 + Math.floor(index / 70)),
  }));
  await server.context.db.insert(garments).values(rows);
  async function all(query, cursor = '') {
    const { items, nextCursor } = (await shopper.get(`/garments?limit=100&cursor=${cursor}${query}`)).body;
    return nextCursor ? [...items, ...(await all(query, nextCursor))] : items;
  }
  const items = await all('');
  expect([items.length, new Set(items.map(({ id }) => id)).size]).toEqual([2000, 2000]);
  const times = items.map(({ createdAt }) => createdAt);
  expect(times).toEqual(times.toSorted().reverse());
  expect(await all('&category=shoes')).toHaveLength(500);
  expect((await shopper.get('/garments?cursor=nonsense')).status).toBe(400);
});
