import { readFile, stat } from 'node:fs/promises';
import { gunzipSync } from 'node:zlib';
import { Presets, SingleBar } from 'cli-progress';
import { filetypemime } from 'magic-bytes.js';
import { withRuntime, type EngineSource } from '../commands/runtime';
import { currencyCode } from '../links/currency';
import { createFetcher } from '../links/fetcher';
import { tidyTitle, webAddress } from '../links/text';
import { readSettings } from '../settings';
import type { FeedOptions, Skipped } from './feed/feed';
import { groupBy } from './feed/group-by';
import { readFeed } from './feed/read-feed';
import { importFeed } from './import-feed';

const MAX_FEED_BYTES = 400 * 2 ** 20;
const FEED_TIMEOUT_MS = 10 * 60_000;
const PLACES_SHOWN = 10;

async function feedBytes(source: string): Promise<Buffer> {
  const isRemote = /^https?:\/\//i.test(source);
  if (!isRemote && (await stat(source)).size > MAX_FEED_BYTES) throw new RangeError();
  const fetch = createFetcher(readSettings(process.env).FETCH_ALLOW_IPS);
  const bytes = isRemote
    ? (await fetch(source, { maxBytes: MAX_FEED_BYTES, timeoutMs: FEED_TIMEOUT_MS })).bytes
    : await readFile(source);
  const isGzip = filetypemime(bytes.subarray(0, 100)).includes('application/gzip');
  return isGzip ? gunzipSync(bytes, { maxOutputLength: MAX_FEED_BYTES }) : bytes;
}

function explainUnread(error: NodeJS.ErrnoException): never {
  const tooLarge = error instanceof RangeError ? `it is over ${MAX_FEED_BYTES / 2 ** 20} MB` : undefined;
  const reason = tooLarge ?? (error.code === 'ENOENT' ? 'there is no such file' : error.message);
  throw new Error(`The feed cannot be read: ${reason}.`);
}

function checkedOptions({ currency, shopUrl }: FeedOptions): FeedOptions {
  if (currency && !currencyCode(currency)) throw new Error(`--currency: "${currency}" is not a code such as EUR.`);
  if (shopUrl && !webAddress(shopUrl)) throw new Error(`--shop-url: "${shopUrl}" is not an http or https address.`);
  return { currency, shopUrl };
}

function skippedLines(skipped: Skipped[]): string[] {
  return [...groupBy(skipped, ({ reason }) => reason)].map(([reason, rows]) => {
    const places = rows.map(({ place }) => place).sort(new Intl.Collator('en', { numeric: true }).compare);
    const more = places.length > PLACES_SHOWN ? ` and ${places.length - PLACES_SHOWN} more` : '';
    return `Skipped ${places.slice(0, PLACES_SHOWN).join(', ')}${more}: ${reason}`;
  });
}

/** `tryon import`. The feed is read before anything is opened, so a bad one fails at once and changes nothing. */
export async function importCommand(
  engine: EngineSource,
  source: string,
  options: FeedOptions & { store: string },
): Promise<void> {
  const store = tidyTitle(options.store);
  if (!store) throw new Error('--store needs a name.');
  const feedOptions = checkedOptions(options);
  const feed = readFeed(await feedBytes(source).catch(explainUnread), feedOptions);

  await withRuntime(engine, 'guest', () => async (context) => {
    const format = 'Pictures {bar} {value}/{total}, {eta_formatted} left';
    const bar = new SingleBar({ format, noTTYOutput: true, notTTYSchedule: 10_000, etaBuffer: 100 }, Presets.legacy);
    const { added, updated, unchanged, removed, skipped } = await importFeed(context, store, feed, (done, total) =>
      done === 0 ? bar.start(total, 0) : bar.update(done),
    ).finally(() => bar.stop());

    for (const line of skippedLines(skipped)) console.log(line);
    const total = added + updated + unchanged;
    if (total === 0) throw new Error('The feed has no product that can be imported. The catalogue is unchanged.');
    console.log(
      `${store}: ${total} products (${added} added, ${updated} updated, ${unchanged} unchanged), ${removed} removed, ${skipped.length} rows skipped.`,
    );
  });
}
