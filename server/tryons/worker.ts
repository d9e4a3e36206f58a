import { Refusal, resultSize, type Quality } from '@tryon/contract';
import { and, eq, lt, or, sql } from 'drizzle-orm';
import type { DressResult } from '../../engine/engine';
import { withUserLocked } from '../accounts/lock';
import type { Context } from '../context';
import { addCredits } from '../credits/ledger';
import { found, secondsAgo } from '../database/rows';
import { asRefusal } from '../failures';
import { findGarments } from '../garments/garments';
import { isServerFault } from '../http/errors';
import { bodyPhotos } from '../photos/schema';
import { keepAnalysis, whileStudying } from '../photos/study';
import { loadAnalysed, storePicture } from '../pictures/pictures';
import { withTimeout } from '../timeout';
import { endTryOns, waitForEnd } from './ending';
import { isRunning, tryOns, type TryOnRow } from './schema';

export const TIMEOUT_SECONDS: Record<Quality, number> = { fast: 60, hd: 120 };
const MAX_QUEUED_SECONDS = 300;

/** Takes try-ons from the queue until the answered function is called. */
export async function startWorker(context: Context): Promise<() => Promise<void>> {
  const { db, queue, settings } = context;
  // No other process works on an embedded database, so whatever runs there was cut off by a crash.
  if (!settings.DATABASE_URL) {
    await queue.clear();
    for (const { id } of await db.select().from(tryOns).where(isRunning).orderBy(tryOns.createdAt))
      await queue.add(db, id);
  }
  return queue.work(settings.ENGINE_PROCESSES, (id) => runTryOn(context, id));
}

/** Safe to run twice for one try-on, as happens when a worker dies or is cut off. */
async function runTryOn(context: Context, id: string): Promise<void> {
  const [row] = await context.db
    .update(tryOns)
    .set({ status: 'generating', startedAt: sql`now()` })
    .where(and(eq(tryOns.id, id), isRunning))
    .returning();
  if (!row) return;

  const stop = new AbortController();
  // If the database fails this watch, the work goes on: only the first outcome counts anyway.
  waitForEnd(context, row.userId, id, stop.signal).then(
    () => stop.abort(),
    () => {},
  );
  try {
    const result = await withTimeout(TIMEOUT_SECONDS[row.quality] * 1000, (timeout) =>
      dress(context, row, AbortSignal.any([timeout, stop.signal])),
    );
    await deliver(context, row, result);
  } catch (err) {
    if (stop.signal.aborted) return;
    const refusal = asRefusal(err);
    if (isServerFault(refusal)) context.log.error({ err }, `Try-on ${id} failed`);
    await endTryOns(context, context.db, eq(tryOns.id, id), { status: 'failed', errorCode: refusal.code });
  } finally {
    stop.abort();
  }
}

async function dress(context: Context, row: TryOnRow, signal: AbortSignal): Promise<DressResult> {
  const { userId, quality } = row;
  const [photos, outfit] = await Promise.all([
    context.db.select().from(bodyPhotos).where(eq(bodyPhotos.id, row.bodyPhotoId)),
    findGarments(context.db, userId, row.garmentIds),
  ]);
  const bodyPhoto = found(photos, 'body photo');
  await whileStudying(bodyPhoto, signal);
  const [photo, garments] = await Promise.all([
    loadAnalysed(context, userId, bodyPhoto.picture),
    Promise.all(
      outfit.map(async ({ picture, category }) => ({ ...(await loadAnalysed(context, userId, picture)), category })),
    ),
  ]);
  const result = await context.engine.dress({ photo, garments, quality }, signal);
  if (result.photoAnalysis) await keepAnalysis(context, bodyPhoto, result.photoAnalysis);
  const { width, height } = resultSize(bodyPhoto, quality);
  if (result.picture.width !== width || result.picture.height !== height) {
    throw new Refusal('result_rejected', "The result does not have the photo's size.");
  }
  return result;
}

/** The picture is stored first; the success and its charge then commit together, or not at all. */
function deliver(context: Context, { id, userId }: TryOnRow, result: DressResult): Promise<unknown> {
  return storePicture(context, userId, result, (picture) =>
    withUserLocked(context.db, userId, async (tx) => {
      const outcome = { status: 'succeeded', picture, changedArea: result.changedArea } as const;
      found(await endTryOns(context, tx, eq(tryOns.id, id), outcome), 'running try-on');
      return addCredits(tx, { userId, delta: -1, reason: 'tryon', refId: id });
    }),
  );
}

/** Fails the try-ons that no worker took or finished, which frees their credits. */
export async function failOverdueTryOns(context: Context): Promise<void> {
  const overdue = or(
    and(eq(tryOns.status, 'queued'), lt(tryOns.createdAt, secondsAgo(MAX_QUEUED_SECONDS))),
    ...Object.entries(TIMEOUT_SECONDS).map(([quality, seconds]) =>
      and(eq(tryOns.quality, quality as Quality), lt(tryOns.startedAt, secondsAgo(seconds))),
    ),
  );
  await endTryOns(context, context.db, overdue, { status: 'failed', errorCode: 'timeout' });
}
