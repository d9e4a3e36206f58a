import { afterEach, expect, test, vi } from 'vitest';
import { picture, useTestServer } from '../test/harness';
import { dumpRows, filesOf } from '../test/stored';

const server = useTestServer();
afterEach(() => vi.restoreAllMocks());

async function expectNoTrace(shopper) {
  await expect.poll(() => filesOf(server.context, shopper)).toEqual([]);
  const rows = await dumpRows(server.context);
  for (const trace of [shopper.user.id, shopper.user.email]) expect(rows).not.toContain(trace);
}

test('the language and the default quality can be changed, and nothing else', async () => {
  const shopper = await server.signIn();
  const changes = { locale: 'zh-Hant', defaultQuality: 'hd' };
  expect((await shopper.patch('/me', changes)).body).toEqual({ ...shopper.user, ...changes });
  expect((await shopper.patch('/me', { email: 'other@example.com' })).body.email).toBe(shopper.user.email);
  expect((await shopper.patch('/me', { locale: 'tlh' })).status).toBe(400);
});

test('deleting all data leaves no row or file, stops a running job and spares others', async () => {
  const [shopper, other] = [await server.shopper(), await server.shopper()];
  const { id } = await shopper.tryOn(await shopper.addGarment({}, { inWardrobe: true }));
  await shopper.put(`/favorites/tryon/${id}`);
  await shopper.post('/billing/subscription', { plan: 'weekly', purchaseId: 'one' });
  expect((await shopper.upload('/search', await picture())).status).toBe(200);
  await server.guest.post('/auth/email/start', { email: shopper.user.email });
  const dress = vi.spyOn(server.context.engine, 'dress');
  await shopper.submit(await shopper.addGarment({ dress: 'hang' }));
  await expect.poll(() => dress).toHaveBeenCalled();

  expect((await shopper.delete('/me')).status).toBe(204);
  expect(await filesOf(server.context, shopper)).toEqual([]);
  await expectNoTrace(shopper);
  await expect.poll(() => dress.mock.calls[0][1].aborted).toBe(true);
  expect((await shopper.get('/me')).status).toBe(401);
  expect((await other.get(other.photo.imageUrl)).status).toBe(200);

  const again = await server.signIn(shopper.user.email);
  expect(again.user.bodyPhoto).toBeNull();
  expect((await again.get('/garments')).body.items).toEqual([]);
  expect((await again.get('/billing')).body.subscription).toBeNull();
});

test.each([
  ['dress', (shopper, garment) => shopper.submit(garment)],
  ['readGarment', (shopper) => shopper.addGarment()],
  ['checkPhoto', (shopper) => shopper.addPhoto()],
])('what %s makes after the deletion is not kept', async (method, request) => {
  const shopper = await server.shopper();
  const garment = await shopper.addGarment();
  const { engine, storage } = server.context;
  const [work, removal] = [engine[method], vi.spyOn(storage, 'remove')];
  vi.spyOn(engine, method).mockImplementationOnce(async (input) => (await shopper.delete('/me'), work(input)));
  await request(shopper, garment);
  await expect.poll(() => removal).toHaveBeenCalled();
  await expectNoTrace(shopper);
});
