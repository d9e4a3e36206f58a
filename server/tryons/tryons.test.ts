import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { adjustCredits } from '../credits/ledger';
import { ledger } from '../credits/schema';
import { statusOf } from '../test/command';
import { useTestServer } from '../test/harness';
import { filesOf } from '../test/stored';
import { tryOns } from './schema';
import { failOverdueTryOns, TIMEOUT_SECONDS } from './worker';

const server = useTestServer();
afterEach(() => vi.restoreAllMocks());

describe('a try-on', () => {
  test('gives a picture and costs one credit', async () => {
    const shopper = await server.shopper();
    const garment = await shopper.addGarment();
    const tryOn = await shopper.tryOn(garment);

    expect(tryOn).toMatchObject({ status: 'succeeded', creditCharged: true, garments: [garment], errorCode: null });
    expect(tryOn).toMatchObject({ beforeUrl: shopper.photo.imageUrl, changedArea: { x: 0.25 }, width: 768 });
    const result = await shopper.get(tryOn.resultUrl);
    expect(result.headers.get('content-type')).toBe('image/jpeg');
    expect(await sharp(result.body).metadata()).toMatchObject({ width: 768, height: 1024 });
    expect((await shopper.get(tryOn.thumbnailUrl)).status).toBe(200);
    expect(await shopper.credits()).toEqual({ balance: 4, reserved: 0 });
  });

  test('of an outfit in HD keeps the order, and still costs one', async () => {
    const shopper = await server.shopper();
    const outfit = await Promise.all(['shoes', 'tops', 'bottoms'].map((category) => shopper.addGarment({ category })));
    expect(await shopper.tryOn(outfit, 'hd')).toMatchObject({ status: 'succeeded', garments: outfit, height: 2048 });
    expect((await shopper.credits()).balance).toBe(4);
  });

  test.each([
    ['body_part_not_visible', 'body_part_not_visible'],
    ['wrong size', 'result_rejected'],
    ['throw', 'internal'],
  ])('that fails (%s) is free and leaves no file', async (dress, errorCode) => {
    const shopper = await server.shopper();
    const garment = await shopper.addGarment({ dress });
    const before = await filesOf(server.context, shopper);
    expect(await shopper.tryOn(garment)).toMatchObject({ status: 'failed', errorCode, creditCharged: false });
    expect(await shopper.credits()).toEqual({ balance: 5, reserved: 0 });
    expect(await filesOf(server.context, shopper)).toEqual(before);
  });

  test('that hangs fails with a timeout', async () => {
    expect(TIMEOUT_SECONDS).toEqual({ fast: 60, hd: 120 });
    const shopper = await server.shopper();
    TIMEOUT_SECONDS.fast = 0.2;
    const tryOn = await shopper.tryOn(await shopper.addGarment({ dress: 'hang' }));
    TIMEOUT_SECONDS.fast = 60;
    expect(tryOn).toMatchObject({ status: 'failed', errorCode: 'timeout' });
    expect(await shopper.credits()).toEqual({ balance: 5, reserved: 0 });
  });

  test('that no worker takes or finishes is failed in the end', async () => {
    const shopper = await server.shopper();
    const job = { userId: shopper.user.id, bodyPhotoId: shopper.photo.id, garmentIds: [] };
    const ago = (seconds) => new Date(Date.now() - seconds * 1000);
    const rows = await server.context.db
      .insert(tryOns)
      .values([
        { ...job, quality: 'fast', createdAt: ago(400) },
        { ...job, quality: 'fast', status: 'generating', startedAt: ago(70) },
        { ...job, quality: 'hd', status: 'generating', startedAt: ago(70) },
      ])
      .returning();
    await failOverdueTryOns(server.context);
    expect(await Promise.all(rows.map((row) => statusOf(shopper, row)()))).toEqual(['failed', 'failed', 'generating']);
    expect(await shopper.credits()).toEqual({ balance: 5, reserved: 1 });
  });

  test('keeps its before picture and garments after both are replaced, and can be redone in HD', async () => {
    const shopper = await server.shopper();
    const garment = await shopper.addGarment({}, { inWardrobe: true });
    const { id, beforeUrl, bodyPhotoId } = await shopper.tryOn(garment);
    const before = await shopper.get(beforeUrl);
    await shopper.addPhoto({}, { width: 900, height: 900 });
    await shopper.delete(`/garments/${garment.id}`);

    const old = (await shopper.get(`/tryons/${id}`)).body;
    expect(old).toMatchObject({ beforeUrl, garments: [{ id: garment.id, inWardrobe: false }] });
    expect((await shopper.get(beforeUrl)).body).toEqual(before.body);
    expect((await shopper.get(old.garments[0].thumbnailUrl)).status).toBe(200);
    const again = await shopper.post('/tryons', { garmentIds: [garment.id], quality: 'hd', bodyPhotoId });
    expect(await shopper.outcome(again.body)).toMatchObject({ status: 'succeeded', beforeUrl, width: 1536 });
  });
});

describe('no job is made', () => {
  test('without a photo, a credit, or a wearable outfit', async () => {
    const shopper = await server.signIn();
    const [top, dress] = [await shopper.addGarment(), await shopper.addGarment({ category: 'dresses' })];
    const hat = await shopper.addGarment({ category: 'accessories' });
    expect(await shopper.submit(top)).toMatchObject({ status: 409, body: { code: 'no_body_photo' } });
    await shopper.addPhoto();
    expect(await shopper.submit([top, dress])).toMatchObject({ status: 422, body: { code: 'outfit_conflict' } });
    expect((await shopper.submit([hat, hat])).body.code).toBe('outfit_conflict');
    expect((await shopper.submit({ id: randomUUID() })).status).toBe(404);
    expect((await shopper.submit([])).status).toBe(400);
    expect((await shopper.submit(top, 'best')).status).toBe(400);
    await adjustCredits(server.context.db, shopper.user.id, -5);
    expect(await shopper.submit(top)).toMatchObject({ status: 402, body: { code: 'no_credits' } });
    expect((await shopper.get('/tryons')).body.items).toEqual([]);
  });
});

describe('credits are charged exactly once', () => {
  test('for 50 submissions at once on a balance of 5', async () => {
    const shopper = await server.shopper();
    const garment = await shopper.addGarment();
    const replies = await Promise.all(Array.from({ length: 50 }, () => shopper.submit(garment)));
    const accepted = replies.filter(({ status }) => status === 200);
    expect(replies.filter(({ status }) => status === 402)).toHaveLength(45);
    const outcomes = await Promise.all(accepted.map(({ body }) => shopper.outcome(body)));
    expect(outcomes.map(({ status }) => status)).toEqual(Array(5).fill('succeeded'));
    expect(await shopper.credits()).toEqual({ balance: 0, reserved: 0 });
  });

  test('for a request repeated with its key, also when it took the last credit', async () => {
    const shopper = await server.shopper();
    await adjustCredits(server.context.db, shopper.user.id, -4);
    const garment = await shopper.addGarment();
    const submit = (quality = 'fast') => shopper.submit(garment, quality, { 'idempotency-key': 'once' });
    const replies = await Promise.all(Array.from({ length: 10 }, () => submit()));
    const { id } = await shopper.outcome(replies[0].body);
    expect([...replies, await submit()].map(({ body }) => body.id)).toEqual(Array(11).fill(id));
    expect(await shopper.credits()).toEqual({ balance: 0, reserved: 0 });
    expect((await submit('hd')).status).toBe(400);
  });

  test('for a job that two workers run', async () => {
    const shopper = await server.shopper();
    const { body } = await shopper.submit(await shopper.addGarment({ dress: 300 }));
    await server.context.queue.add(server.context.db, body.id);
    const { resultUrl } = await shopper.outcome(body);
    await expect.poll(() => filesOf(server.context, shopper)).toHaveLength(8);
    expect((await shopper.get(resultUrl)).status).toBe(200);
    expect(await shopper.credits()).toEqual({ balance: 4, reserved: 0 });
  });

  test('when Cancel races with success', async () => {
    const shopper = await server.shopper();
    await adjustCredits(server.context.db, shopper.user.id, 25);
    const garment = await shopper.addGarment();
    const { engine } = server.context;
    const dress = engine.dress;
    const results = [];
    for (let round = 0; round < 16; round++) {
      const dressed = new Promise((resolve) =>
        vi.spyOn(engine, 'dress').mockImplementationOnce((request) => dress(request).finally(resolve)),
      );
      const { body } = await shopper.submit(garment);
      await dressed;
      if (round % 8) await sleep(round % 8);
      const told = (await shopper.post(`/tryons/${body.id}/cancel`)).body;
      expect(await shopper.outcome(body)).toEqual(told);
      expect(told.resultUrl !== null).toBe(told.creditCharged);
      if (told.creditCharged) results.push(told.id);
    }
    const entries = await server.context.db.select().from(ledger).where(eq(ledger.userId, shopper.user.id));
    const charged = entries.filter(({ reason }) => reason === 'tryon').map(({ refId }) => refId);
    expect(charged.sort()).toEqual(results.sort());
    expect(await shopper.credits()).toEqual({ balance: 30 - results.length, reserved: 0 });
    await expect.poll(() => filesOf(server.context, shopper)).toHaveLength(6 + 2 * results.length);
  });

  test('and not at all when the result arrives after Cancel', async () => {
    const shopper = await server.shopper();
    const garment = await shopper.addGarment();
    const { engine, storage } = server.context;
    const dress = engine.dress;
    const removal = vi.spyOn(storage, 'remove');
    vi.spyOn(engine, 'dress').mockImplementationOnce(async (request) => {
      await shopper.post(`/tryons/${(await shopper.get('/tryons')).body.items[0].id}/cancel`);
      return dress(request);
    });
    expect(await shopper.tryOn(garment)).toMatchObject({ status: 'cancelled', resultUrl: null });
    await expect.poll(() => removal).toHaveBeenCalled();
    await expect.poll(() => filesOf(server.context, shopper)).toHaveLength(6);
    expect(await shopper.credits()).toEqual({ balance: 5, reserved: 0 });
  });
});

test('Cancel stops the engine, frees the credit and wakes a waiting call', async () => {
  const shopper = await server.shopper();
  const dress = vi.spyOn(server.context.engine, 'dress');
  const { body } = await shopper.submit(await shopper.addGarment({ dress: 'hang' }));
  await expect.poll(() => dress).toHaveBeenCalled();
  expect(await shopper.credits()).toEqual({ balance: 5, reserved: 1 });
  expect((await shopper.get(`/tryons/${body.id}?wait=0.05`)).body.status).toBe('generating');

  const waiting = shopper.get(`/tryons/${body.id}?wait=1000`);
  const cancelled = await shopper.post(`/tryons/${body.id}/cancel`, undefined, { 'content-type': 'application/json' });
  expect(cancelled.body).toMatchObject({ status: 'cancelled', creditCharged: false });
  expect((await waiting).body.status).toBe('cancelled');
  await expect.poll(() => dress.mock.calls[0][1].aborted).toBe(true);
  expect(await shopper.credits()).toEqual({ balance: 5, reserved: 0 });
});

test('the history and the favourites come newest first, in pages', async () => {
  const shopper = await server.shopper();
  const [good, bad] = [await shopper.addGarment(), await shopper.addGarment({ dress: 'engine_failed' })];
  const made = [await shopper.tryOn(good), await shopper.tryOn(bad), await shopper.tryOn(good)];
  const first = (await shopper.get('/tryons?limit=2')).body;
  expect(first.items).toEqual([made[2], made[1]]);
  expect((await shopper.get(`/tryons?limit=2&cursor=${first.nextCursor}`)).body).toEqual({
    items: [made[0]],
    nextCursor: null,
  });
  expect((await shopper.get('/tryons?status=failed')).body.items).toEqual([made[1]]);
  expect((await shopper.get(`/tryons?bodyPhotoId=${randomUUID()}`)).body.items).toEqual([]);

  for (const { id } of [made[2], made[0], made[0]])
    expect((await shopper.put(`/favorites/tryon/${id}`)).status).toBe(204);
  const favorites = async () => (await shopper.get('/favorites/tryon')).body.items;
  expect(await favorites()).toEqual([made[0], made[2]].map((tryOn) => ({ ...tryOn, favorite: true })));
  await shopper.delete(`/favorites/tryon/${made[0].id}`);
  expect(await favorites()).toMatchObject([{ id: made[2].id }]);
});
