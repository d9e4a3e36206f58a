import { afterEach, expect, test, vi } from 'vitest';
import { useTestServer } from '../test/harness';
import { filesOf } from '../test/stored';
import { whileStudying } from './study';

const server = useTestServer();
afterEach(() => vi.restoreAllMocks());

/** A shopper whose photo is accepted, and is studied until `finish` is called. */
async function shopperUnderStudy() {
  let answer;
  vi.spyOn(server.context.engine, 'studyPhoto').mockReturnValueOnce(new Promise((resolve) => (answer = resolve)));
  const shopper = await server.shopper();
  const finish = () => (answer(Buffer.from('study')), whileStudying(shopper.photo, new AbortController().signal));
  return { shopper, finish };
}

const analysesGivenTo = (dress) => dress.mock.calls.map(([{ photo }]) => String(photo.analysis));

async function startTryOn(shopper) {
  const { body } = await shopper.submit(await shopper.addGarment());
  await expect.poll(async () => (await shopper.get(`/tryons/${body.id}`)).body.status).toBe('generating');
  return body;
}

test('a try-on waits for the study of its photo, and does not repeat it', async () => {
  const dress = vi.spyOn(server.context.engine, 'dress');
  const { shopper, finish } = await shopperUnderStudy();
  const started = await startTryOn(shopper);
  await finish();
  expect((await shopper.outcome(started)).status).toBe('succeeded');
  expect(analysesGivenTo(dress)).toEqual(['study']);
});

test('try-ons that are cancelled meanwhile leave the workers to others', async () => {
  const { shopper, finish } = await shopperUnderStudy();
  for (let worker = 0; worker < server.context.settings.ENGINE_PROCESSES; worker++)
    await shopper.post(`/tryons/${(await startTryOn(shopper)).id}/cancel`);
  const other = await server.shopper();
  expect((await other.tryOn(await other.addGarment())).status).toBe('succeeded');
  await finish();
  expect((await shopper.get('/credits')).body).toEqual({ balance: 5, reserved: 0 });
});

test('after a failed study, the first try-on makes up for it once', async () => {
  const dress = vi.spyOn(server.context.engine, 'dress');
  vi.spyOn(server.context.engine, 'studyPhoto').mockRejectedValueOnce(new Error('The process ended'));
  const shopper = await server.shopper();
  const garment = await shopper.addGarment();
  for (let round = 0; round < 2; round++) expect((await shopper.tryOn(garment)).status).toBe('succeeded');
  expect(analysesGivenTo(dress)).toEqual(['analysis', 'study']);
});

test.each([
  ['photo is replaced', (shopper) => shopper.addPhoto(), 3],
  ['account is deleted', (shopper) => shopper.delete('/me'), 0],
])('a study leaves no file if its %s meanwhile', async (_, remove, files) => {
  const { shopper, finish } = await shopperUnderStudy();
  await remove(shopper);
  await finish();
  expect(await filesOf(server.context, shopper)).toHaveLength(files);
});
