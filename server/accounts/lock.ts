import { Refusal } from '@tryon/contract';
import { eq } from 'drizzle-orm';
import type { Db } from '../database/database';
import { users } from './schema';

/** A transaction that waits for this user's others. Whatever spends, grants or deletes runs in one. */
export function withUserLocked<Result>(db: Db, userId: string, work: (tx: Db) => Promise<Result>): Promise<Result> {
  return db.transaction(async (tx) => {
    const [user] = await tx.select({ id: users.id }).from(users).where(eq(users.id, userId)).for('no key update');
    if (!user) throw new Refusal('unauthorized', 'This account has been deleted.');
    return work(tx);
  });
}
