import { randomUUID } from 'node:crypto';
import { Refusal, type Credits } from '@tryon/contract';
import { and, eq, sql } from 'drizzle-orm';
import { withUserLocked } from '../accounts/lock';
import type { Db } from '../database/database';
import { isRunning, tryOns } from '../tryons/schema';
import { ledger } from './schema';

/** Answers false, and changes nothing, when this entry has been written before. */
export async function addCredits(db: Db, entry: typeof ledger.$inferInsert): Promise<boolean> {
  return (await db.insert(ledger).values(entry).onConflictDoNothing().returning({ id: ledger.id })).length > 0;
}

/** A reservation is a running try-on, so none can outlive its job. One statement reads both at one moment. */
export async function getCredits(db: Db, userId: string): Promise<Credits> {
  const [credits] = await db
    .select({
      balance: sql`coalesce(sum(${ledger.delta}), 0)`.mapWith(Number),
      reserved: db.$count(tryOns, and(eq(tryOns.userId, userId), isRunning)),
    })
    .from(ledger)
    .where(eq(ledger.userId, userId));
  return credits;
}

/** An operator's gift or correction. */
export function adjustCredits(db: Db, userId: string, delta: number): Promise<Credits> {
  return withUserLocked(db, userId, async (tx) => {
    const { balance, reserved } = await getCredits(tx, userId);
    if (balance + delta < reserved)
      throw new Refusal('no_credits', `Only ${balance - reserved} credits can be taken away.`);
    await addCredits(tx, { userId, delta, reason: 'refund_adjust', refId: randomUUID() });
    return { balance: balance + delta, reserved };
  });
}
