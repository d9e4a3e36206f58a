import { createHash } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { and, eq, notExists, sql } from 'drizzle-orm';
import pMap from 'p-map';
import type { Context } from '../context';
import type { Db } from '../database/database';
import { hits } from '../finder/schema';
import { looksInBatches } from './batches';
import type { Skipped } from './feed/feed';
import { groupBy } from './feed/group-by';
import type { Look } from './feed/products';
import { releasePictures } from './pictures';
import { looks, stores, type LookRow } from './schema';

export type LookPicture = Pick<LookRow, 'picture' | 'etag' | 'lastModified'>;

export interface StoreUpdate {
  store: { name: string; sample: boolean };
  looks: Look[];
  /** Adds the picture at an address to the catalogue, or says why it cannot. `known` is what the last import found there. */
  loadPicture(imageUrl: string, known: LookPicture | undefined): Promise<LookPicture | { reason: string }>;
  picturesAtOnce: number;
  onProgress?(done: number, total: number): void;
}

/** Counts are of products, whatever their number of colours. */
export interface UpdateReport {
  added: number;
  updated: number;
  unchanged: number;
  removed: number;
  skipped: Skipped[];
}

/** The same store and key always give the same id, so a second import finds its rows. */
function idOf(store: string, key: string): string {
  const hex = createHash('sha256')
    .update(JSON.stringify([store, key]))
    .digest('hex');
  return hex.replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}

async function storedLooks(db: Db, store: string): Promise<Map<string, LookRow>> {
  const rows = new Map<string, LookRow>();
  for await (const row of looksInBatches(db, store, (batch) => db.select().from(looks).where(batch)))
    rows.set(row.id, row);
  return rows;
}

/** A look that the feed drops is hidden, and goes with the next import that lacks it too, unless a search shows it. */
async function withdraw(db: Db, { id, listed }: LookRow): Promise<void> {
  const unseen = notExists(db.select().from(hits).where(eq(hits.lookId, id)));
  if (listed) await db.update(looks).set({ listed: false }).where(eq(looks.id, id));
  else await db.delete(looks).where(and(eq(looks.id, id), unseen));
}

function countChanges(before: LookRow[], after: LookRow[]): Omit<UpdateReport, 'skipped'> {
  const offersOf = (rows: LookRow[]): Map<string, LookRow[]> =>
    groupBy(
      rows.map((row) => ({ ...row, etag: null, lastModified: null })).sort((a, b) => (a.id < b.id ? -1 : 1)),
      ({ product }) => product,
    );
  const [old, fresh] = [offersOf(before), offersOf(after)];
  const kept = [...fresh.keys()].filter((product) => old.has(product));
  const unchanged = kept.filter((product) => isDeepStrictEqual(old.get(product), fresh.get(product))).length;
  return {
    added: fresh.size - kept.length,
    updated: kept.length - unchanged,
    unchanged,
    removed: old.size - kept.length,
  };
}

/** Makes a store's products those of the update. Work done before an interruption is kept for the next run. */
export async function updateStore(context: Context, update: StoreUpdate): Promise<UpdateReport> {
  const { db } = context;
  const store = update.store.name;
  await db.insert(stores).values(update.store).onConflictDoUpdate({ target: stores.name, set: update.store });
  const before = await storedLooks(db, store);
  const knownPictures = new Map([...before.values()].map((row) => [row.imageUrl, row]));
  const after = new Map<string, LookRow>();
  const skipped: Skipped[] = [];

  async function save(
    { place: _, key, product, ...offer }: Look,
    { picture, etag, lastModified }: LookPicture,
  ): Promise<void> {
    const ids = { id: idOf(store, key), product: idOf(store, product) };
    const row = { ...offer, ...ids, store, picture, etag, lastModified, listed: true };
    after.set(row.id, row);
    if (isDeepStrictEqual(row, before.get(row.id))) return;
    await db.insert(looks).values(row).onConflictDoUpdate({ target: looks.id, set: row });
  }

  const byPicture = groupBy(update.looks, ({ imageUrl }) => imageUrl);
  let done = 0;
  update.onProgress?.(done, byPicture.size);
  await pMap(
    byPicture,
    async ([imageUrl, showing]) => {
      const loaded = await update.loadPicture(imageUrl, knownPictures.get(imageUrl));
      for (const look of showing) {
        if ('reason' in loaded) skipped.push({ place: look.place, reason: loaded.reason });
        else await save(look, loaded);
      }
      update.onProgress?.(++done, byPicture.size);
    },
    { concurrency: update.picturesAtOnce },
  );

  // An update with nothing usable is a broken feed or network, not a shop that closed.
  if (after.size === 0) return { ...countChanges([], []), skipped };
  for (const row of before.values()) if (!after.has(row.id)) await withdraw(db, row);
  await db
    .update(stores)
    .set({ edition: sql`${stores.edition} + 1` })
    .where(eq(stores.name, store));
  const replaced = [...before.values()].filter(({ id, picture }) => after.get(id)?.picture !== picture);
  await releasePictures(
    context,
    replaced.map(({ picture }) => picture),
  );
  return {
    ...countChanges(
      [...before.values()].filter(({ listed }) => listed),
      [...after.values()],
    ),
    skipped,
  };
}
