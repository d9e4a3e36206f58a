import { beforeAll, expect, test } from 'vitest';
import { stock, swatch } from '../catalogue/test/stock';
import { useShop } from '../links/test/shop';
import { Client } from '../test/client';
import { useTestServer } from '../test/harness';
import { dumpRows } from '../test/stored';

const shop = useShop();
const server = useTestServer({ LOG_LEVEL: 'debug', FETCH_ALLOW_IPS: '127.0.0.1' });

const OPEN = [
  'GET /health',
  'GET /auth/options',
  'POST /auth/email/start',
  'POST /auth/email/verify',
  'POST /auth/nonce',
  'POST /auth/oauth',
];
/** These name no row, or only the catalogue's, which is everyone's. */
const NAME_NOTHING = [
  ...['PATCH /me', 'DELETE /me', 'POST /auth/sign-out', 'POST /photos', 'POST /garments', 'POST /search'],
  ...['POST /billing/subscription', 'POST /billing/subscription/cancel', 'POST /billing/packs'],
  ...['POST /link/resolve', 'POST /garments/from-link', 'GET /catalogue/pictures/{hash}'],
];

let routes, owner, other, owned;

/** For each other route, the requests that name the owner's things: [what fills the path, body]. */
const requestsNaming = ({ photo, garment, tryOn, search, hit, othersGarment }) => ({
  'GET /garments/{id}': [[garment.id]],
  'PATCH /garments/{id}': [
    [garment.id, { name: 'Taken' }],
    [garment.id, { category: 'shoes' }],
  ],
  'DELETE /garments/{id}': [[garment.id]],
  'POST /garments/from-hit': [['', { hitId: hit.id }]],
  'POST /tryons': [
    ['', { garmentIds: [garment.id], quality: 'fast' }],
    ['', { garmentIds: [othersGarment.id], quality: 'fast', bodyPhotoId: photo.id }],
  ],
  'GET /tryons/{id}': [[tryOn.id]],
  'POST /tryons/{id}/cancel': [[tryOn.id]],
  'GET /searches/{id}': [[search.id]],
  'GET /hits/{id}': [[hit.id]],
  'GET /pictures/{name}': [photo.imageUrl, garment.thumbnailUrl, tryOn.resultUrl, search.thumbnailUrl].map((url) => [
    url.split('/').at(-1),
  ]),
  ...Object.fromEntries(
    Object.entries({ tryon: tryOn, search, product: hit }).flatMap(([kind, { id }]) =>
      ['PUT', 'DELETE'].map((method) => [`${method} /favorites/${kind}/{targetId}`, [[id]]]),
    ),
  ),
});

const isListing = (route) => /^GET [^{]+$/.test(route) && !OPEN.includes(route);

function send(client, route, [filling = '', body = undefined] = []) {
  const [method, path] = route.split(' ');
  return client.call(method, path.replace(/\{\w+\}/, filling), body);
}

beforeAll(async () => {
  const { paths } = (await server.guest.get('/openapi.json')).body;
  routes = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
  );
  await stock(server.context, shop, 'North', [{ id: 'red', colour: '#f00' }]);
  [owner, other] = [await server.shopper(), await server.shopper()];
  const garment = await owner.addGarment({}, { inWardrobe: true });
  const search = (await owner.upload('/search', await swatch('#f00'))).body;
  const [tryOn, hit] = [await owner.tryOn(garment), search.hits[0]];
  for (const [kind, { id }] of Object.entries({ tryon: tryOn, search, product: hit }))
    await owner.put(`/favorites/${kind}/${id}`);
  owned = { photo: owner.photo, garment, tryOn, search, hit, othersGarment: await other.addGarment() };
});

test('every route is covered here', () => {
  const covered = [...OPEN, ...NAME_NOTHING, ...routes.filter(isListing), ...Object.keys(requestsNaming(owned))];
  expect(covered.sort()).toEqual(routes.toSorted());
});

test('every route but sign-in and health needs a session', async () => {
  for (const route of routes.filter((route) => !OPEN.includes(route))) {
    for (const client of [server.guest, new Client(server.url, 'made-up')]) {
      expect((await send(client, route, [owned.garment.id])).status, route).toBe(401);
    }
  }
});

test("no list shows another user's things", async () => {
  const ids = [owner.user, owned.photo, owned.garment, owned.tryOn, owned.search, owned.hit].map(({ id }) => id);
  for (const route of [...routes.filter(isListing), `GET /tryons?bodyPhotoId=${owned.photo.id}`]) {
    const { status, body } = await send(other, route);
    expect(status, route).toBe(200);
    expect(JSON.stringify(body), route).not.toMatch(new RegExp(ids.join('|')));
  }
});

test("no route reads or changes another user's things, though the same request works for the owner", async () => {
  const requests = Object.entries(requestsNaming(owned)).flatMap(([route, all]) =>
    all.map((request) => [route, request]),
  );
  const before = await dumpRows(server.context);
  for (const [route, request] of requests) {
    // Unmarking what is not marked is no error.
    expect((await send(other, route, request)).status, route).toBe(route.startsWith('DELETE /favorites') ? 204 : 404);
  }
  expect(await dumpRows(server.context)).toBe(before);

  for (const [route, request] of requests.toReversed()) {
    if (!request[1]?.bodyPhotoId) expect((await send(owner, route, request)).status, route).toBeLessThan(300);
  }
});

test("a picture's name cannot lead out of the user's folder, or to an analysis", async () => {
  const name = owned.photo.imageUrl.split('/').at(-1);
  expect((await other.get(`/pictures/${encodeURIComponent(`../${owner.user.id}/${name}`)}`)).status).toBe(400);
  expect((await owner.get(`${owned.photo.imageUrl}.analysis`)).status).toBe(400);
});

test('the log of all this holds no token, picture or address', async () => {
  const lines = server
    .output()
    .split('\n')
    .filter((line) => line.startsWith('{'));
  expect(lines.length).toBeGreaterThan(100);
  expect(lines.join()).not.toMatch(new RegExp([owner.token, other.token, 'ORDERS', 'Buffer', '@example'].join('|')));
});
