import { setTimeout as sleep } from 'node:timers/promises';
import { gzipSync } from 'node:zlib';
import { expect, test, vi } from 'vitest';
import { createFetcher, TooLarge } from './fetcher';
import { redirectTo, useShop } from './test/shop';

const shop = useShop();
const intranet = useShop('127.0.0.2');
const limits = { maxBytes: 2 ** 20, timeoutMs: 60_000 };
const fetchAllowed = createFetcher(['127.0.0.1']);

test('follows redirects and decompresses', async () => {
  const target = shop.serve('/page', (_, response) =>
    response.writeHead(200, { 'content-encoding': 'gzip' }).end(gzipSync('hello')),
  );
  const { url, bytes } = await fetchAllowed(shop.serve('/short', redirectTo('/page')), limits);
  expect([url, bytes.toString()]).toEqual([target, 'hello']);
});

test.each([
  'http://127.0.0.1',
  'http://localhost',
  'http://2130706433',
  'http://[::ffff:127.0.0.1]',
  'https://127.0.0.1',
  'https://localhost',
])('refuses %s by default', async (origin) => {
  await expect(createFetcher([])(`${origin}:${shop.port}/secret`, limits)).rejects.toThrow('the address is private');
  expect(shop.requests).not.toContain('/secret');
});

test('refuses a redirect to a private address that is not allowed', async () => {
  const link = shop.serve('/away', redirectTo(intranet.serve('/admin', 'secret')));
  await expect(fetchAllowed(link, limits)).rejects.toThrow('the address is private');
  expect(intranet.requests).toEqual([]);
});

test('allows a range', async () => {
  const { bytes } = await createFetcher(['127.0.0.0/30'])(intranet.serve('/open', 'open'), limits);
  expect(bytes.toString()).toBe('open');
});

test('limits the size, also after decompression', async () => {
  const large = Buffer.alloc(limits.maxBytes + 1);
  const bomb = (_, response) => response.writeHead(200, { 'content-encoding': 'gzip' }).end(gzipSync(large));
  await expect(fetchAllowed(shop.serve('/large', large), limits)).rejects.toThrow(TooLarge);
  await expect(fetchAllowed(shop.serve('/bomb', bomb), limits)).rejects.toThrow('it is over 1 MB');
});

test('gives up on an answer that never ends', async () => {
  const endless = shop.serve('/endless', (_, response) => response.write('<html>'));
  await expect(fetchAllowed(endless, { ...limits, timeoutMs: 200 })).rejects.toThrow('it took over 0.2 s');
});

test('the time limit does nothing once the download has ended', async () => {
  const uncaught = vi.fn();
  process.once('uncaughtExceptionMonitor', uncaught);
  await fetchAllowed(shop.serve('/quick', 'done'), { ...limits, timeoutMs: 500 }).catch(() => {});
  await sleep(600);
  expect(uncaught).not.toHaveBeenCalled();
});

test.each([
  ['a missing page', undefined, 'the server answered 404'],
  ['a loop', redirectTo('/faulty'), 'it redirects too often'],
  ['a redirect out of the web', redirectTo('file:///nothing-here'), 'the connection failed'],
  [
    'a cut answer',
    (_, response) => response.writeHead(200, { 'content-length': 99 }).write('<p', () => response.destroy()),
    'the connection failed',
  ],
])('names the cause for %s', async (_, answer, cause) => {
  await expect(fetchAllowed(shop.serve('/faulty', answer), limits)).rejects.toThrow(cause);
});
