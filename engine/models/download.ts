import { createHash, randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { mkdir, rename, rm, stat } from 'node:fs/promises';
import { dirname } from 'node:path';
import { pipeline } from 'node:stream/promises';

export interface RemoteFile {
  url: string;
  sha256: string;
  bytes: number;
}

export type OnProgress = (receivedBytes: number, totalBytes: number) => void;

const STALL_MS = 60_000;

async function save(file: RemoteFile, path: string, onProgress?: OnProgress): Promise<void> {
  const stalled = new AbortController();
  const timer = setTimeout(() => stalled.abort(new Error('the connection stalled')), STALL_MS);
  const hash = createHash('sha256');
  async function* chunks(): AsyncGenerator<Uint8Array> {
    const response = await fetch(file.url, { signal: stalled.signal });
    if (!response.ok || !response.body) throw new Error(`the server answered ${response.status}`);
    let received = 0;
    for await (const chunk of response.body as unknown as AsyncIterable<Uint8Array>) {
      timer.refresh();
      hash.update(chunk);
      received += chunk.length;
      onProgress?.(received, file.bytes);
      yield chunk;
    }
  }
  await pipeline(chunks, createWriteStream(path)).finally(() => clearTimeout(timer));
  if (hash.digest('hex') !== file.sha256) throw new Error('the file has the wrong checksum');
}

/** The file gets its name only once `write` has succeeded. */
export async function writeWhole(path: string, write: (partial: string) => Promise<void>): Promise<void> {
  const partial = `${path}.${randomUUID()}.part`;
  await write(partial)
    .then(() => rename(partial, path))
    .finally(() => rm(partial, { force: true }));
}

/** A file gets its name only once it is whole and right, so one that is there with its size is trusted. */
export async function downloadOnce(file: RemoteFile, path: string, onProgress?: OnProgress): Promise<void> {
  if ((await stat(path).catch(() => undefined))?.size === file.bytes) return;
  await mkdir(dirname(path), { recursive: true });
  try {
    await writeWhole(path, (partial) => save(file, partial, onProgress));
  } catch (error) {
    const { message } = ((error as Error).cause ?? error) as Error;
    throw new Error(
      `Could not download the model weights (${message}). Check the connection, or save ${file.url} as ${path}.`,
      { cause: error },
    );
  }
}
