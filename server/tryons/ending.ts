import { once } from 'node:events';
import { and, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import type { Db } from '../database/database';
import { ownedRow } from '../database/rows';
import { hasEnded, isRunning, tryOns, type TryOnRow } from './schema';

type Outcome = Pick<TryOnRow, 'status'> & Partial<Pick<TryOnRow, 'errorCode' | 'picture' | 'changedArea'>>;

/** Ends those of the try-ons that still run. Success, failure and Cancel all come through here, so the first one wins. */
export async function endTryOns(
  { queue }: Context,
  db: Db,
  which: SQL | undefined,
  outcome: Outcome,
): Promise<TryOnRow[]> {
  const ended = await db
    .update(tryOns)
    .set({ ...outcome, finishedAt: sql`now()` })
    .where(and(which, isRunning))
    .returning();
  for (const { id } of ended) await queue.announceEnd(db, id);
  return ended;
}

/** The try-on once it has ended, in any process, or as it stands when the signal aborts. Nothing if it is gone. */
export async function waitForEnd(
  { db, queue }: Context,
  userId: string,
  id: string,
  signal: AbortSignal,
): Promise<TryOnRow | undefined> {
  const done = new AbortController();
  const giveUp = (): void => done.abort();
  signal.addEventListener('abort', giveUp);
  try {
    for (;;) {
      // Listening starts before reading, so that an end between the two is not missed.
      const news = once(queue.endings, id.toLowerCase(), { signal: done.signal }).catch(() => {});
      const [row] = await db
        .select()
        .from(tryOns)
        .where(ownedRow(tryOns, userId, id));
      if (!row || hasEnded(row) || signal.aborted) return row;
      await news;
    }
  } finally {
    signal.removeEventListener('abort', giveUp);
    giveUp();
  }
}
