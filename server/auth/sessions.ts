import { Refusal, type Session } from '@tryon/contract';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { findOrCreateUser, getUser, type Identity } from '../accounts/accounts';
import type { Context } from '../context';
import type { Db } from '../database/database';
import { secondsAgo } from '../database/rows';
import { sessions } from './schema';
import { newSecret, sha256 } from './secrets';

const DAY_SECONDS = 24 * 3600;
const IDLE_LIMIT_SECONDS = 180 * DAY_SECONDS;

export async function startSession(context: Context, identity: Identity): Promise<Session> {
  const userId = await findOrCreateUser(context, identity);
  const token = newSecret();
  await context.db.insert(sessions).values({ tokenHash: sha256(token), userId });
  return { token, user: await getUser(context.db, userId) };
}

/** Answers the way to find the id of the user whose Bearer token a request carries. */
export function authenticator(db: Db): (request: FastifyRequest) => Promise<string> {
  // Building this query for each call would cost more than running it.
  const lookup = db
    .select({ userId: sessions.userId, stale: lt(sessions.usedAt, secondsAgo(DAY_SECONDS)) })
    .from(sessions)
    .where(and(eq(sessions.tokenHash, sql.placeholder('hash')), gt(sessions.usedAt, secondsAgo(IDLE_LIMIT_SECONDS))))
    .prepare('session');
  return async (request) => {
    const hash = tokenHashOf(request);
    const [session] = await lookup.execute({ hash });
    if (!session) throw new Refusal('unauthorized', 'This session has ended. Sign in again.');
    if (session.stale)
      await db
        .update(sessions)
        .set({ usedAt: sql`now()` })
        .where(eq(sessions.tokenHash, hash));
    return session.userId;
  };
}

export async function endSession(db: Db, request: FastifyRequest): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, tokenHashOf(request)));
}

export async function removeIdleSessions({ db }: Context): Promise<void> {
  await db.delete(sessions).where(lt(sessions.usedAt, secondsAgo(IDLE_LIMIT_SECONDS)));
}

function tokenHashOf({ headers }: FastifyRequest): string {
  const token = headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
  if (!token) throw new Refusal('unauthorized', 'Sign in, and send the token as "Authorization: Bearer TOKEN".');
  return sha256(token);
}
