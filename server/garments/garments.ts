import type { Category, Garment, GarmentChanges, Page, WardrobeQuery } from '@tryon/contract';
import { and, arrayContains, eq } from 'drizzle-orm';
import type { z } from 'zod';
import { withUserLocked } from '../accounts/lock';
import type { Context } from '../context';
import type { Db } from '../database/database';
import { selectPage } from '../database/paging';
import { found, ownedRow, isAmong } from '../database/rows';
import { loadAnalysed, pictureUrl, removePicture, storePicture, thumbnailUrl } from '../pictures/pictures';
import { tryOns } from '../tryons/schema';
import { garments, type GarmentRow } from './schema';

export type GarmentDetails = Pick<Garment, 'source'> &
  Partial<Pick<Garment, 'category' | 'name' | 'productUrl' | 'price' | 'currency' | 'inWardrobe'>>;

export function presentGarment({ userId: _, picture, createdAt, ...details }: GarmentRow): Garment {
  const urls = { imageUrl: pictureUrl(picture), thumbnailUrl: thumbnailUrl(picture) };
  return { ...details, ...urls, createdAt: createdAt.toISOString() };
}

/** Reads a picture as a garment and stores it. Without a category in the details, the engine names one. */
export async function createGarment(
  context: Context,
  userId: string,
  upload: Uint8Array,
  details: GarmentDetails,
): Promise<Garment> {
  const reading = await context.engine.readGarment(upload, details.category);
  const { category, alternatives } = reading;
  const [row] = await storePicture(context, userId, reading, (picture) =>
    context.db
      .insert(garments)
      .values({ ...details, userId, picture, category, alternatives })
      .returning(),
  );
  return presentGarment(row);
}

export async function findGarment(db: Db, userId: string, id: string): Promise<GarmentRow> {
  return found(
    await db
      .select()
      .from(garments)
      .where(ownedRow(garments, userId, id)),
    'garment',
  );
}

/** In the order of the ids. */
export async function findGarments(db: Db, userId: string, ids: string[]): Promise<GarmentRow[]> {
  const rows = await db
    .select()
    .from(garments)
    .where(and(eq(garments.userId, userId), isAmong(garments.id, ids)));
  const byId = new Map(rows.map((row) => [row.id, row]));
  return ids.map((id) => found([byId.get(id.toLowerCase())], 'garment'));
}

export async function listWardrobe(
  db: Db,
  userId: string,
  query: z.infer<typeof WardrobeQuery>,
): Promise<Page<Garment>> {
  const inCategory = query.category && eq(garments.category, query.category);
  const page = await selectPage(
    db,
    garments,
    and(eq(garments.userId, userId), eq(garments.inWardrobe, true), inCategory),
    query,
  );
  return { ...page, items: page.items.map(presentGarment) };
}

export async function changeGarment(
  context: Context,
  userId: string,
  id: string,
  changes: GarmentChanges,
): Promise<Garment> {
  const { category, ...details } = changes;
  let row = await findGarment(context.db, userId, id);
  if (category && category !== row.category) row = await readAgain(context, row, category, details);
  else if (Object.keys(details).length > 0) row = await updateGarment(context.db, row, details);
  return presentGarment(row);
}

/** Another category may mean another garment in the picture, and always means other landmarks. */
async function readAgain(
  context: Context,
  row: GarmentRow,
  category: Category,
  details: GarmentChanges,
): Promise<GarmentRow> {
  const { userId, id } = row;
  const stored = await loadAnalysed(context, userId, row.picture);
  const reading = await context.engine.readGarment(stored.picture, category);
  const { replaced, changed } = await storePicture(context, userId, reading, (picture) =>
    withUserLocked(context.db, userId, async (tx) => ({
      replaced: await findGarment(tx, userId, id),
      changed: await updateGarment(tx, row, { ...details, picture, category, alternatives: reading.alternatives }),
    })),
  );
  await removePicture(context, userId, replaced.picture);
  return changed;
}

async function updateGarment(db: Db, { id }: GarmentRow, changes: Partial<GarmentRow>): Promise<GarmentRow> {
  return found(await db.update(garments).set(changes).where(eq(garments.id, id)).returning(), 'garment');
}

/** A garment that a try-on shows only leaves the wardrobe. */
export async function deleteGarment(context: Context, userId: string, id: string): Promise<void> {
  const [deleted] = await withUserLocked(context.db, userId, async (tx) => {
    const row = await findGarment(tx, userId, id);
    const shownBy = await tx.$count(tryOns, and(eq(tryOns.userId, userId), arrayContains(tryOns.garmentIds, [id])));
    if (shownBy === 0) return tx.delete(garments).where(eq(garments.id, id)).returning();
    await updateGarment(tx, row, { inWardrobe: false });
    return [];
  });
  if (deleted) await removePicture(context, userId, deleted.picture);
}
