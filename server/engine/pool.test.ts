import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { workerEntry } from '../paths';
import { enginesOf } from '../test/launch';
import { picture } from '../test/orders';
import { withTimeout } from '../timeout';
import { EnginePool } from './pool';

const entry = workerEntry(new URL('../test/cli.ts', import.meta.url).href, 'stand-in-worker');
const pool = new EnginePool(entry, ['models']);
beforeAll(async () => {
  await pool.start();
  pool.growTo(2);
});
afterAll(() => pool.close());

async function requestFor(order) {
  const analysis = new Uint8Array();
  const garments = [{ picture: await picture({ dress: order }), analysis, category: 'tops' }];
  return { photo: { picture: await picture(), analysis }, garments, quality: 'fast' };
}

const dress = async (order) => pool.dress(await requestFor(order));

test('pictures and refusals cross the process boundary', async () => {
  expect((await dress()).picture).toMatchObject({ width: 768, bytes: expect.any(Uint8Array) });
  await expect(pool.readGarment(await picture({ refuse: 'no_garment' }))).rejects.toMatchObject({ code: 'no_garment' });
  await expect(dress('throw')).rejects.toMatchObject({
    code: 'engine_failed',
    cause: { message: 'A bug in the engine' },
  });
});

test('a timeout kills a process that never yields, and another takes its place', async () => {
  await dress();
  const before = await enginesOf(process.pid);
  const request = await requestFor('spin');
  await expect(withTimeout(1000, (signal) => pool.dress(request, signal))).rejects.toMatchObject({ code: 'timeout' });
  await expect.poll(async () => (await enginesOf(process.pid)).filter((pid) => !before.includes(pid))).toHaveLength(1);
  expect(await enginesOf(process.pid)).toHaveLength(2);
});

test('a process is replaced once it has swollen past what the pool may hold', async () => {
  const others = await enginesOf(process.pid);
  const own = async () => (await enginesOf(process.pid)).filter((pid) => !others.includes(pid));
  const single = new EnginePool(entry, ['models']);
  onTestFinished(() => single.close());
  await single.start();
  const first = await own();
  await single.dress(await requestFor());
  expect(await own()).toEqual(first);
  expect((await single.dress(await requestFor('swell'))).picture.width).toBe(768);
  await single.dress(await requestFor());
  await expect.poll(own).not.toContain(first[0]);
});

test('crashes fail only their own calls', async () => {
  const outcomes = await Promise.allSettled([dress('crash'), dress('crash'), dress(), dress()]);
  expect(outcomes.map(({ status, reason }) => reason?.code ?? status)).toEqual([
    'engine_failed',
    'engine_failed',
    'fulfilled',
    'fulfilled',
  ]);
});

test('huge pictures take turns, so small ones pass them', async () => {
  const huge = await picture({ check: 'hang' }, { width: 8000, height: 4000 });
  const stuck = [pool.checkPhoto(huge), pool.checkPhoto(huge)].map((call) => call.catch(() => {}));
  for (let call = 0; call < 5; call++) expect((await pool.checkPhoto(await picture())).status).toBe('ready');
  expect(await Promise.race([...stuck, 'waiting'])).toBe('waiting');
});

test('an engine that cannot load says why', async () => {
  await expect(new EnginePool(entry, ['broken']).start()).rejects.toThrow('The engine could not load: No models');
});
