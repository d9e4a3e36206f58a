import type { Search } from '@tryon/contract';
import { and, eq } from 'drizzle-orm';
import pMap from 'p-map';
import { withUserLocked } from '../accounts/lock';
import { offerSamples } from '../catalogue/samples';
import type { Context } from '../context';
import { isAmong } from '../database/rows';
import { favoriteIds } from '../favorites/favorites';
import { pictureUrl, storePicture } from '../pictures/pictures';
import { loadHits, recordHits } from './hits';
import type { ProductIndex } from './product-index';
import { searches, type SearchRow } from './schema';

async function presentSearch(context: Context, row: SearchRow, favorite: boolean): Promise<Search> {
  const { id, userId, attributes, results } = row;
  const loaded = await loadHits(
    context,
    userId,
    results.map(({ hitId }) => hitId),
  );
  const hits = results.map(({ hitId, score }) => ({ ...loaded.find((hit) => hit.id === hitId)!, score }));
  return {
    id,
    attributes,
    hits,
    favorite,
    thumbnailUrl: pictureUrl(row.picture),
    createdAt: row.createdAt.toISOString(),
  };
}

/** Finds products like the garment in a picture. Of the picture, only a thumbnail is kept. */
export async function search(
  context: Context,
  index: ProductIndex,
  userId: string,
  upload: Uint8Array,
): Promise<Search> {
  const description = await context.engine.describe(upload);
  const { attributes, thumbnail } = description;
  await offerSamples(context);
  const matches = await index.closest(description);
  const [row] = await storePicture(context, userId, { picture: { bytes: thumbnail, type: 'image/jpeg' } }, (picture) =>
    withUserLocked(context.db, userId, async (tx) =>
      tx
        .insert(searches)
        .values({ userId, picture, attributes, results: await recordHits(tx, userId, matches) })
        .returning(),
    ),
  );
  return presentSearch(context, row, false);
}

/** Those of the searches that are this user's. */
export async function loadSearches(context: Context, userId: string, ids: string[]): Promise<Search[]> {
  const rows = await context.db
    .select()
    .from(searches)
    .where(and(eq(searches.userId, userId), isAmong(searches.id, ids)));
  const marked = await favoriteIds(context.db, userId, 'search', ids);
  return pMap(rows, (row) => presentSearch(context, row, marked.has(row.id)), { concurrency: 1 });
}
