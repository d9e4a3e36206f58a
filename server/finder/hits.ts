import type { Garment, ProductHit } from '@tryon/contract';
import { and, eq, sql } from 'drizzle-orm';
import { originalKey, thumbnailPath } from '../catalogue/pictures';
import { looks, stores } from '../catalogue/schema';
import type { Context } from '../context';
import type { Db } from '../database/database';
import { found, isAmong } from '../database/rows';
import { favoriteIds } from '../favorites/favorites';
import { createGarment } from '../garments/garments';
import { hits, type SearchRow } from './schema';
import type { Match } from './shelf';

const roundScore = (score: number): number => Math.min(1, Math.round(score * 1000) / 1000);

/** Gives each match the user's hit for that product. One that an import has just withdrawn is left out. */
export async function recordHits(db: Db, userId: string, matches: Match[]): Promise<SearchRow['results']> {
  const lookIds = matches.map(({ lookId }) => lookId);
  const listed = await db
    .select({ id: looks.id })
    .from(looks)
    .where(and(eq(looks.listed, true), isAmong(looks.id, lookIds)));
  const values = matches
    .filter(({ lookId }) => listed.some(({ id }) => id === lookId))
    .map(({ lookId, score }) => ({ userId, lookId, score: roundScore(score) }));
  if (values.length === 0) return [];
  const rows = await db
    .insert(hits)
    .values(values)
    .onConflictDoUpdate({ target: [hits.userId, hits.lookId], set: { score: sql`excluded.score` } })
    .returning();
  return values.map(({ lookId, score }) => ({ hitId: rows.find((row) => row.lookId === lookId)!.id, score }));
}

/** Those of the hits that are this user's, with the title and price that the catalogue has now. */
export async function loadHits(
  { db }: Context,
  userId: string,
  ids: string[],
): Promise<(ProductHit & { picture: string })[]> {
  const { title, store, imageUrl, productUrl, price, currency, picture } = looks;
  const rows = await db
    .select({
      id: hits.id,
      score: hits.score,
      sample: stores.sample,
      title,
      store,
      imageUrl,
      productUrl,
      price,
      currency,
      picture,
    })
    .from(hits)
    .innerJoin(looks, eq(looks.id, hits.lookId))
    .innerJoin(stores, eq(stores.name, looks.store))
    .where(and(eq(hits.userId, userId), isAmong(hits.id, ids)));
  const marked = await favoriteIds(db, userId, 'product', ids);
  return rows.map((row) => {
    const thumbnailUrl = thumbnailPath(row.picture);
    return { ...row, thumbnailUrl, imageUrl: row.sample ? thumbnailUrl : row.imageUrl, favorite: marked.has(row.id) };
  });
}

/** Uses the picture that the import stored, so the shop is not asked again. */
export async function garmentFromHit(context: Context, userId: string, hitId: string): Promise<Garment> {
  const { title, productUrl, price, currency, picture, sample } = found(
    await loadHits(context, userId, [hitId]),
    'product',
  );
  const bytes = found([await context.storage.get(originalKey(picture))], 'picture');
  const offer = { name: title, price, currency, productUrl: sample ? null : productUrl };
  return createGarment(context, userId, bytes, { source: 'finder', ...offer });
}
