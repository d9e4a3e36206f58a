import { isDeepStrictEqual } from 'node:util';
import { Refusal, type HistoryQuery, type Page, type TryOn, type TryOnRequest } from '@tryon/contract';
import { and, eq } from 'drizzle-orm';
import type { z } from 'zod';
import { withUserLocked } from '../accounts/lock';
import type { Context } from '../context';
import { getCredits } from '../credits/ledger';
import type { Db } from '../database/database';
import { selectPage } from '../database/paging';
import { found, ownedRow, isAmong } from '../database/rows';
import { findGarments } from '../garments/garments';
import { currentPhoto } from '../photos/photos';
import { bodyPhotos, type PhotoRow } from '../photos/schema';
import { endTryOns, waitForEnd } from './ending';
import { refuseConflict } from './outfit';
import { presentTryOn, presentTryOns } from './present';
import { tryOns, type TryOnRow } from './schema';

/** Reserves a credit and queues the job. A key that was used before answers that try-on again. */
export async function submitTryOn(
  context: Context,
  userId: string,
  request: TryOnRequest,
  idempotencyKey?: string,
): Promise<TryOn> {
  const submitted = await withUserLocked(context.db, userId, async (tx) => {
    const earlier = idempotencyKey && (await findRepeated(tx, userId, request, idempotencyKey));
    if (earlier) return { earlier };

    const photo = await chosenPhoto(tx, userId, request.bodyPhotoId);
    const outfit = await findGarments(tx, userId, request.garmentIds);
    refuseConflict(outfit);
    const { balance, reserved } = await getCredits(tx, userId);
    if (balance - reserved < 1) throw new Refusal('no_credits', 'A try-on costs one credit, and none is free.');

    const [created] = await tx
      .insert(tryOns)
      .values({ ...request, userId, bodyPhotoId: photo.id, idempotencyKey })
      .returning();
    await context.queue.add(tx, created.id);
    return presentTryOn(created, photo, outfit, false);
  });
  return 'earlier' in submitted ? presentOne(context.db, submitted.earlier) : submitted;
}

async function chosenPhoto(tx: Db, userId: string, id?: string): Promise<PhotoRow> {
  if (id)
    return found(
      await tx
        .select()
        .from(bodyPhotos)
        .where(ownedRow(bodyPhotos, userId, id)),
      'body photo',
    );
  const photo = await currentPhoto(tx, userId);
  if (!photo) throw new Refusal('no_body_photo', 'Add a photo of yourself first.');
  return photo;
}

async function findRepeated(tx: Db, userId: string, request: TryOnRequest, key: string): Promise<TryOnRow | undefined> {
  const [earlier] = await tx
    .select()
    .from(tryOns)
    .where(and(eq(tryOns.userId, userId), eq(tryOns.idempotencyKey, key)));
  if (earlier && !isDeepStrictEqual({ ...earlier, ...request }, earlier)) {
    throw new Refusal('invalid_request', 'This Idempotency-Key was used for a different try-on.');
  }
  return earlier;
}

/** Holds the call until the try-on ends or the signal aborts. */
export async function getTryOn(context: Context, userId: string, id: string, signal: AbortSignal): Promise<TryOn> {
  return presentOne(context.db, found([await waitForEnd(context, userId, id, signal)], 'try-on'));
}

/** Answers the try-on as it stands: one that succeeded first stays so. */
export async function cancelTryOn(context: Context, userId: string, id: string): Promise<TryOn> {
  await endTryOns(context, context.db, ownedRow(tryOns, userId, id), { status: 'cancelled' });
  return getTryOn(context, userId, id, AbortSignal.abort());
}

export async function listHistory(db: Db, userId: string, query: z.infer<typeof HistoryQuery>): Promise<Page<TryOn>> {
  const { bodyPhotoId, status } = query;
  const filter = and(
    eq(tryOns.userId, userId),
    bodyPhotoId ? eq(tryOns.bodyPhotoId, bodyPhotoId) : undefined,
    status && eq(tryOns.status, status),
  );
  const page = await selectPage(db, tryOns, filter, query);
  return { ...page, items: await presentTryOns(db, userId, page.items) };
}

export async function loadTryOns({ db }: Context, userId: string, ids: string[]): Promise<TryOn[]> {
  return presentTryOns(
    db,
    userId,
    await db
      .select()
      .from(tryOns)
      .where(and(eq(tryOns.userId, userId), isAmong(tryOns.id, ids))),
  );
}

const presentOne = async (db: Db, row: TryOnRow): Promise<TryOn> => (await presentTryOns(db, row.userId, [row]))[0];
