import { eq, lt, sql } from 'drizzle-orm';
import { revokeAppleGrant } from '../auth/apple';
import { signInCodes } from '../auth/schema';
import type { Context } from '../context';
import { secondsAgo } from '../database/rows';
import { userFolder } from '../pictures/pictures';
import { endTryOns } from '../tryons/ending';
import { tryOns } from '../tryons/schema';
import { withUserLocked } from './lock';
import { erasures, users } from './schema';

const RETRY_AFTER_SECONDS = 60;

/** Removes every row and file of the account, stops its try-ons and revokes Apple's token. */
export async function eraseAccount(context: Context, userId: string): Promise<void> {
  const erasure = await withUserLocked(context.db, userId, async (tx) => {
    await endTryOns(context, tx, eq(tryOns.userId, userId), { status: 'cancelled' });
    const [{ email, appleGrant }] = await tx.delete(users).where(eq(users.id, userId)).returning();
    if (email) await tx.delete(signInCodes).where(eq(signInCodes.email, email));
    return (await tx.insert(erasures).values({ userId, appleGrant }).returning())[0];
  });
  await finish(context, erasure);
}

/** Picks up after a crash, or after the file store or Apple could not be reached. */
export async function finishErasures(context: Context): Promise<void> {
  const overdue = lt(erasures.triedAt, secondsAgo(RETRY_AFTER_SECONDS));
  const retries = await context.db
    .update(erasures)
    .set({ triedAt: sql`now()` })
    .where(overdue)
    .returning();
  for (const erasure of retries) await finish(context, erasure);
}

async function finish(context: Context, { userId, appleGrant }: typeof erasures.$inferSelect): Promise<void> {
  try {
    await context.storage.removeFolder(userFolder(userId));
    if (appleGrant) await revokeAppleGrant(context.settings, appleGrant);
    await context.db.delete(erasures).where(eq(erasures.userId, userId));
  } catch (err) {
    context.log.error({ err }, 'An erasure is unfinished, and will be tried again');
  }
}
