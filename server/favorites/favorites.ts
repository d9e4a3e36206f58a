import type { FavoriteKind, FavoriteTarget, Page, PageQuery } from '@tryon/contract';
import { and, eq, type SQL } from 'drizzle-orm';
import type { z } from 'zod';
import type { Context } from '../context';
import type { Db } from '../database/database';
import { selectPage } from '../database/paging';
import { found, isAmong } from '../database/rows';
import { favorites } from './schema';

/** What a feature supplies so that its items can be favourites. */
export interface FavoriteSource {
  item: z.ZodType<{ id: string }>;
  /** Those of the items that are this user's, in any order. */
  load(context: Context, userId: string, ids: string[]): Promise<{ id: string }[]>;
}

const ofKind = (userId: string, kind: FavoriteKind): SQL | undefined =>
  and(eq(favorites.userId, userId), eq(favorites.kind, kind));

/** Which of these ids the user has marked. */
export async function favoriteIds(db: Db, userId: string, kind: FavoriteKind, ids: string[]): Promise<Set<string>> {
  const rows = await db
    .select({ id: favorites.targetId })
    .from(favorites)
    .where(and(ofKind(userId, kind), isAmong(favorites.targetId, ids)));
  return new Set(rows.map(({ id }) => id));
}

export async function addFavorite(
  context: Context,
  source: FavoriteSource,
  userId: string,
  target: FavoriteTarget,
): Promise<void> {
  found(await source.load(context, userId, [target.targetId]), target.kind);
  await context.db
    .insert(favorites)
    .values({ userId, ...target })
    .onConflictDoNothing();
}

export async function removeFavorite(db: Db, userId: string, { kind, targetId }: FavoriteTarget): Promise<void> {
  await db.delete(favorites).where(and(ofKind(userId, kind), eq(favorites.targetId, targetId)));
}

export async function listFavorites(
  context: Context,
  source: FavoriteSource,
  userId: string,
  kind: FavoriteKind,
  query: PageQuery,
): Promise<Page<{ id: string }>> {
  const page = await selectPage(context.db, favorites, ofKind(userId, kind), query);
  const ids = page.items.map(({ targetId }) => targetId);
  const items = await source.load(context, userId, ids);
  return { ...page, items: ids.flatMap((id) => items.find((item) => item.id === id) ?? []) };
}
