import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { readFile, rm, stat, truncate, writeFile } from 'node:fs/promises';
import { connect, createServer } from 'node:net';
import pg from 'pg';
import { describe, expect, onTestFinished, test } from 'vitest';
import { installation, statusOf } from '../test/command';
import { enginesOf } from '../test/launch';
import { onPostgres, onS3 } from '../test/scratch';

const isAlive = (pid) => /^[^Z]/.test(spawnSync('ps', ['-o', 'stat=', '-p', `${pid}`], { encoding: 'utf8' }).stdout);

async function shopperOn(server) {
  const shopper = await server.signIn();
  await shopper.addPhoto();
  return shopper;
}

async function startTryOn(shopper, orders) {
  const { body } = await shopper.submit(await shopper.addGarment(orders));
  await expect.poll(statusOf(shopper, body)).toBe('generating');
  return body;
}

/** A try-on that runs until the test lets it finish. */
async function holdTryOn({ folder }, shopper) {
  const gate = `${folder}/gate`;
  return { ...(await startTryOn(shopper, { gate })), release: () => writeFile(gate, '') };
}

/** A loopback relay in front of a service, which a test can cut and mend. `cutAt` cuts the connections that send that text. */
async function relayTo(address) {
  const url = new URL(address);
  const target = Number(url.port);
  const sockets = new Set();
  const relay = { up: true, cut: () => ((relay.up = false), sockets.forEach((socket) => socket.destroy())) };
  const listener = createServer((client) => {
    if (!relay.up) return client.destroy();
    const service = connect(target, '127.0.0.1');
    for (const socket of [client, service]) sockets.add(socket.on('error', () => {}));
    client.on('data', (bytes) => relay.cutAt && bytes.includes(relay.cutAt) && client.destroy());
    client
      .on('close', () => service.destroy())
      .pipe(service)
      .pipe(client);
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => (relay.cut(), void listener.close()));
  url.port = listener.address().port;
  return Object.assign(relay, { url: url.href });
}

test('after kill -9 the restarted server finishes the jobs, and charges each once', async () => {
  const tryon = await installation();
  const first = await tryon.serve();
  const before = await shopperOn(first);
  const quick = await before.addGarment();
  const done = await before.tryOn(quick);
  const jobs = [await holdTryOn(tryon, before), (await before.submit(quick)).body];
  const engines = await enginesOf(first.pid);
  await first.stop('SIGKILL');
  await expect.poll(() => engines.map(isAlive)).toEqual([false]);
  await jobs[0].release();

  const shopper = (await tryon.serve()).as(before);
  for (const job of jobs) expect((await shopper.outcome(job)).status).toBe('succeeded');
  expect((await shopper.get(done.resultUrl)).status).toBe(200);
  expect(await shopper.credits()).toEqual({ balance: 2, reserved: 0 });
});

test.skipIf(onPostgres)(
  'a crashed engine and a cancelled one are free, and a stop lets the running job finish',
  async () => {
    const tryon = await installation();
    const server = await tryon.serve();
    const shopper = await shopperOn(server);
    const crashed = await shopper.tryOn(await shopper.addGarment({ dress: 'crash' }));
    expect(crashed).toMatchObject({ status: 'failed', errorCode: 'engine_failed' });

    const spinning = await startTryOn(shopper, { dress: 'spin' });
    await shopper.post(`/tryons/${spinning.id}/cancel`);
    // The only engine process can take this one only if the spinning has really stopped.
    const last = await holdTryOn(tryon, shopper);
    const stopping = server.stop();
    await expect.poll(() => shopper.get('/health').catch(() => 'closed')).toBe('closed');
    await last.release();
    expect((await stopping).code).toBe(0);

    const afterwards = (await tryon.serve()).as(shopper);
    expect(await statusOf(afterwards, last)()).toBe('succeeded');
    expect(await afterwards.credits()).toEqual({ balance: 4, reserved: 0 });
  },
);

const canMount = spawnSync('unshare', ['-Urm', 'mount', '-t', 'tmpfs', 'tmpfs', '/tmp']).status === 0;

test.skipIf(onPostgres || !canMount)('a full disk gives a clear error, charges nothing, and recovers', async () => {
  const tryon = await installation();
  const disk = `${tryon.folder}/disk`;
  // The small disk exists only in the server's own mount namespace.
  const script = `mkdir ${disk} && mount -t tmpfs -o size=200m tmpfs ${disk} && cp -r ${tryon.variables.DATA_DIR} ${disk} && exec "$@"`;
  const server = await tryon.serve({
    variables: { DATA_DIR: `${disk}/data` },
    wrapper: ['unshare', '-Urm', 'sh', '-c', script, 'sh'],
  });
  const shopper = await shopperOn(server);
  const garment = await shopper.addGarment();
  const seenFromHere = `/proc/${server.pid}/root${disk}`;
  const filler = `${seenFromHere}/filler`;
  const fill = () => expect(writeFile(filler, Buffer.alloc(200 * 2 ** 20))).rejects.toMatchObject({ code: 'ENOSPC' });

  await fill();
  await truncate(filler, (await stat(filler)).size - 2 ** 20);
  expect((await shopper.addGarment()).code).toBe('storage_full');
  expect(await shopper.tryOn(garment)).toMatchObject({ status: 'failed', errorCode: 'storage_full' });

  await fill();
  // A write that the database's own log has no room for makes it panic.
  const guest = new pg.Client(await readFile(`${seenFromHere}/data/database.url`, 'utf8')).on('error', () => {});
  await guest.connect();
  await expect(guest.query(`select pg_logical_emit_message(true, '', repeat('x', 50000000))`)).rejects.toThrow();
  expect(await shopper.submit(garment)).toMatchObject({ status: 507, body: { code: 'storage_full' } });

  await rm(filler);
  expect(await shopper.credits()).toEqual({ balance: 5, reserved: 0 });
  expect((await shopper.tryOn(await shopper.addGarment())).status).toBe('succeeded');
});

describe.skipIf(!onPostgres)('on PostgreSQL', () => {
  test('two servers and two workers share the work, and survive the loss of a worker', async () => {
    const tryon = await installation();
    const front = () => tryon.serve({ args: ['--no-worker'] });
    const [one, two, worker] = await Promise.all([front(), front(), tryon.worker()]);
    const onOne = await shopperOn(one);
    const onTwo = two.as(onOne);

    const cancelled = await startTryOn(onOne, { dress: 'spin' });
    await onTwo.post(`/tryons/${cancelled.id}/cancel`);
    const orphan = await holdTryOn(tryon, onOne);
    await worker.stop('SIGKILL');
    await orphan.release();
    await Promise.all([tryon.worker(), tryon.worker()]);

    const garment = await onTwo.addGarment();
    const replies = await Promise.all(
      Array.from({ length: 50 }, (_, index) => (index % 2 ? onOne : onTwo).submit(garment)),
    );
    const jobs = [orphan, ...replies.filter(({ status }) => status === 200).map(({ body }) => body)];
    const outcomes = await Promise.all(jobs.map(onTwo.outcome));
    expect(outcomes.map(({ status }) => status)).toEqual(Array(5).fill('succeeded'));
    expect((await onOne.get(outcomes[0].resultUrl)).status).toBe(200);
    expect(await onOne.credits()).toEqual({ balance: 0, reserved: 0 });
  });

  test('a lost database gives a clear error, and the cut-off job is finished once it is back', async () => {
    const tryon = await installation();
    const relay = await relayTo(tryon.variables.DATABASE_URL);
    const server = await tryon.serve({ variables: { DATABASE_URL: relay.url } });
    const shopper = await shopperOn(server);
    relay.cutAt = 'begin';
    for (let lost = 0; lost < 12; lost++) expect((await shopper.get('/billing')).body.code).toBe('unavailable');
    relay.cutAt = undefined;

    const job = await holdTryOn(tryon, shopper);
    relay.cut();
    for (const path of ['/health', '/credits']) {
      expect(await shopper.get(path)).toMatchObject({ status: 503, body: { code: 'unavailable' } });
    }
    await job.release();
    await server.printed(new RegExp(`Try-on ${job.id} failed`));

    relay.up = true;
    await expect.poll(statusOf(shopper, job)).toMatch(/succeeded|failed/);
    const { creditCharged } = await shopper.outcome(job);
    expect((await shopper.tryOn(await shopper.addGarment())).status).toBe('succeeded');
    expect(await shopper.credits()).toEqual({ balance: creditCharged ? 3 : 4, reserved: 0 });
  });

  test.skipIf(!onS3)('a lost file store gives a clear error, charges nothing, and recovers', async () => {
    const tryon = await installation();
    const relay = await relayTo(tryon.variables.S3_URL);
    const shopper = await shopperOn(await tryon.serve({ variables: { S3_URL: relay.url } }));
    const garment = await shopper.addGarment();
    relay.cut();
    expect((await shopper.addGarment()).code).toBe('unavailable');
    expect(await shopper.tryOn(garment)).toMatchObject({ status: 'failed', errorCode: 'unavailable' });
    relay.up = true;
    expect((await shopper.tryOn(garment)).status).toBe('succeeded');
    expect(await shopper.credits()).toEqual({ balance: 4, reserved: 0 });
  });
});
