import { expect, test } from 'vitest';
import { useShop } from '../links/test/shop';
import { useTestServer } from '../test/harness';
import { offerSamples } from './samples';
import { stores } from './schema';
import { stock, swatch } from './test/stock';

const shop = useShop();
const server = useTestServer({ FETCH_ALLOW_IPS: '127.0.0.1' });

test('a public server offers no samples', async () => {
  const { context } = server;
  await offerSamples({ ...context, settings: { ...context.settings, LOCAL: false } });
  expect(await context.db.$count(stores)).toBe(0);
});

test('a local server offers samples until a feed is imported', async () => {
  const shopper = await server.signIn();
  const find = async () => (await shopper.upload('/search', await swatch('#fff'))).body.hits;
  const hits = await find();
  expect(hits.every(({ sample }) => sample)).toBe(true);
  expect(new Set(hits.map(({ store }) => store)).size).toBe(3);
  expect((await shopper.get(hits[0].imageUrl)).status).toBe(200);
  const { body: garment } = await shopper.post('/garments/from-hit', { hitId: hits[0].id });
  expect(garment).toMatchObject({ name: hits[0].title, productUrl: null });

  await stock(server.context, shop, 'North', [{ id: 'white', colour: '#fff' }]);
  expect(await find()).toMatchObject([{ store: 'North', sample: false }]);
});
