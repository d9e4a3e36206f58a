import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { downloadOnce } from './download';

const weights = Buffer.alloc(200_000, 'weights');

async function hub(answer) {
  const server = createServer((_, response) => answer(response)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const dir = await mkdtemp(join(tmpdir(), 'weights-'));
  onTestFinished(async () => {
    server.close();
    await rm(dir, { recursive: true });
  });
  const sha256 = createHash('sha256').update(weights).digest('hex');
  const file = { url: `http://127.0.0.1:${server.address().port}/model`, sha256, bytes: weights.length };
  return { dir, file, path: join(dir, 'model') };
}

test('weights are fetched once, with progress', async () => {
  const [answer, onProgress] = [vi.fn((response) => response.end(weights)), vi.fn()];
  const { file, path } = await hub(answer);
  await downloadOnce(file, path, onProgress);
  await downloadOnce(file, path, onProgress);
  expect((await readFile(path)).equals(weights)).toBe(true);
  expect(answer).toHaveBeenCalledOnce();
  expect(onProgress).toHaveBeenLastCalledWith(weights.length, weights.length);
});

test('a copy that was cut short is fetched again', async () => {
  const { file, path } = await hub((response) => response.end(weights));
  await writeFile(path, weights.subarray(0, 999));
  await downloadOnce(file, path);
  expect((await readFile(path)).equals(weights)).toBe(true);
});

test.each([
  ['other bytes', (response) => response.end('something else'), /wrong checksum/],
  ['a refusal', (response) => response.writeHead(403).end(), /answered 403/],
  [
    'a dropped connection',
    (response) => response.write(weights.subarray(0, 999), () => response.destroy()),
    /Check the connection/,
  ],
])('%s gives a clear error and leaves no file', async (_, answer, message) => {
  const { dir, file, path } = await hub(answer);
  await expect(downloadOnce(file, path)).rejects.toThrow(message);
  expect(await readdir(dir)).toEqual([]);
});
