import { QueryClient, type UseQueryOptions } from '@tanstack/react-query';
import { fetchFromServer } from '../api';
import { surplus } from './eviction';
import { MAX_CACHE_BYTES } from './limit';
import { shelf } from './shelf';

/** Listing the shelf is slow, so each trim frees this much, and the next comes when it is used up. */
const HEADROOM = MAX_CACHE_BYTES / 10;

/** A client apart from the app's, because local URIs must not be persisted: they differ on the next start. */
export const pictureQueries = new QueryClient({
  defaultOptions: {
    queries: { staleTime: Infinity, gcTime: Infinity, retry: false, networkMode: 'always', refetchOnReconnect: true },
  },
});
pictureQueries.mount();

const lastUsed = new Map<string, number>();
let freeBytes = 0;

const nameOf = (path: string): string => path.replace(/[^a-z\d-]/gi, (sign) => `_${sign.charCodeAt(0).toString(16)}`);

async function drop(name: string): Promise<void> {
  await shelf.remove(name);
  lastUsed.delete(name);
  pictureQueries.removeQueries({ queryKey: [name], type: 'inactive' });
}

async function makeRoom(bytes: number): Promise<void> {
  freeBytes -= bytes;
  if (freeBytes >= 0) return;
  freeBytes = HEADROOM;
  const names = surplus(await shelf.list(), lastUsed, MAX_CACHE_BYTES - HEADROOM - bytes);
  await Promise.all(names.map(drop));
}

async function download(path: string, signal: AbortSignal): Promise<string> {
  // The HTTP cache must not keep a second copy, which signing out could not delete.
  const response = await fetchFromServer(path, { signal, headers: { 'cache-control': 'no-store' } });
  const mimeType = response.headers.get('content-type') ?? '';
  // A hotel's sign-in page answers 200 too.
  if (!mimeType.startsWith('image/')) throw new Error(`Expected a picture, but got "${mimeType}".`);
  const bytes = new Uint8Array(await response.arrayBuffer());
  await makeRoom(bytes.length);
  // Signing out aborts, and nothing may be written after it.
  if (signal.aborted) throw new Error('The picture is no longer wanted.');
  return shelf.put(nameOf(path), bytes, mimeType);
}

type PictureQuery = UseQueryOptions<string, Error, string, [string]>;

export function pictureQuery(path: string): PictureQuery {
  const name = nameOf(path);
  return {
    queryKey: [name],
    queryFn: async ({ signal }) => (await shelf.find(name)) ?? download(path, signal),
  };
}

export function markUsed(path: string): void {
  lastUsed.set(nameOf(path), Date.now());
}

/** The local URI of a private picture on the server, downloaded at most once. */
export function localPicture(path: string): Promise<string> {
  markUsed(path);
  return pictureQueries.fetchQuery(pictureQuery(path));
}

/** Downloads a picture again, in case the kept copy is what failed. */
export async function reloadPicture(path: string): Promise<void> {
  await shelf.remove(nameOf(path));
  await pictureQueries.resetQueries({ queryKey: [nameOf(path)] });
}

/** Stops all downloads and deletes every kept picture. */
export async function clearPictures(): Promise<void> {
  pictureQueries.clear();
  lastUsed.clear();
  await shelf.clear();
}
