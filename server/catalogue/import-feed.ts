import { MAX_UPLOAD_BYTES, Refusal } from '@tryon/contract';
import type { Context } from '../context';
import { ACCEPT_PICTURES, createFetcher, FetchFailure, type Fetcher } from '../links/fetcher';
import type { Feed } from './feed/read-feed';
import { addPicture } from './pictures';
import { updateStore, type LookPicture, type StoreUpdate, type UpdateReport } from './update-store';

const PICTURE_LIMITS = { maxBytes: MAX_UPLOAD_BYTES, timeoutMs: 30_000 };
const PICTURES_AT_ONCE = 4;
const NOT_MODIFIED = 304;

async function downloadPicture(
  context: Context,
  fetch: Fetcher,
  url: string,
  known?: LookPicture,
): Promise<LookPicture> {
  const { status, headers, bytes } = await fetch(url, {
    ...PICTURE_LIMITS,
    headers: {
      accept: ACCEPT_PICTURES,
      'if-none-match': known?.etag ?? undefined,
      'if-modified-since': known?.lastModified ?? undefined,
    },
  });
  if (known && status === NOT_MODIFIED) return known;
  const picture = await addPicture(context, bytes);
  return { picture, etag: headers.etag ?? null, lastModified: headers['last-modified'] ?? null };
}

/** Makes a store's products those of its feed. */
export async function importFeed(
  context: Context,
  store: string,
  feed: Feed,
  onProgress?: StoreUpdate['onProgress'],
): Promise<UpdateReport> {
  const fetch = createFetcher(context.settings.FETCH_ALLOW_IPS);
  const loadPicture: StoreUpdate['loadPicture'] = (url, known) =>
    downloadPicture(context, fetch, url, known).catch((error: unknown) => {
      if (error instanceof FetchFailure) return known ?? { reason: `the picture was not downloaded: ${error.message}` };
      if (!(error instanceof Refusal) || ['storage_full', 'unavailable'].includes(error.code)) throw error;
      return known ?? { reason: `the picture cannot be used: ${error.message}` };
    });
  const update = { store: { name: store, sample: false }, looks: feed.looks, picturesAtOnce: PICTURES_AT_ONCE };
  const report = await updateStore(context, { ...update, loadPicture, onProgress });
  return { ...report, skipped: [...feed.skipped, ...report.skipped] };
}
