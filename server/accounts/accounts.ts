import type { User, UserChanges } from '@tryon/contract';
import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import { addCredits } from '../credits/ledger';
import type { Db } from '../database/database';
import { found } from '../database/rows';
import { currentPhoto, presentPhoto } from '../photos/photos';
import { users } from './schema';

export type Identity = Pick<typeof users.$inferInsert, 'authSubject' | 'email' | 'locale' | 'appleGrant'>;

export const emailSubject = (email: string): string => `email:${email}`;

/** The id of this identity's account, which is made on its first sign-in. */
export async function findOrCreateUser({ db, settings }: Context, identity: Identity): Promise<string> {
  const { authSubject, email, appleGrant } = identity;
  return db.transaction(async (tx) => {
    const [created] = await tx.insert(users).values(identity).onConflictDoNothing().returning({ id: users.id });
    if (created) {
      const delta = settings.WELCOME_CREDITS;
      if (delta > 0) await addCredits(tx, { userId: created.id, delta, reason: 'refund_adjust', refId: 'welcome' });
      return created.id;
    }
    const known = tx.update(users).set({ authSubject, email, appleGrant }).where(eq(users.authSubject, authSubject));
    return found(await known.returning({ id: users.id }), 'account').id;
  });
}

export async function getUser(db: Db, userId: string): Promise<User> {
  const user = found(await db.select().from(users).where(eq(users.id, userId)), 'account');
  const photo = await currentPhoto(db, userId);
  const { id, email, locale, defaultQuality, createdAt } = user;
  const bodyPhoto = photo ? presentPhoto(photo) : null;
  return { id, email, locale, defaultQuality, bodyPhoto, createdAt: createdAt.toISOString() };
}

export async function changeUser(db: Db, userId: string, changes: UserChanges): Promise<User> {
  if (Object.keys(changes).length > 0) await db.update(users).set(changes).where(eq(users.id, userId));
  return getUser(db, userId);
}
