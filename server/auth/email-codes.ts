import { randomInt } from 'node:crypto';
import { Refusal, SIGN_IN_CODE_LENGTH, type EmailVerify, type Session } from '@tryon/contract';
import { and, desc, eq, gt, inArray, lt, sql } from 'drizzle-orm';
import { emailSubject } from '../accounts/accounts';
import type { Context } from '../context';
import type { Db } from '../database/database';
import { secondsAgo } from '../database/rows';
import { TooSoon } from '../http/errors';
import { signInCodes } from './schema';
import { sha256 } from './secrets';
import { startSession } from './sessions';

const VALID_MINUTES = 10;
const MAX_TRIES = 5;
const DAY_SECONDS = 24 * 3600;
/** Unanswered codes that one mailbox may get. With MAX_TRIES, this also bounds guessing. */
const SEND_LIMITS = [
  { codes: 15, seconds: DAY_SECONDS },
  { codes: 5, seconds: 10 * 60 },
];

const hashCode = (email: string, code: string): string => sha256(`${email}:${code}`);

/** Most providers deliver `a.b+tag@` to `ab@`. */
const mailboxOf = (email: string): string => email.replace(/^[^@]*/, (name) => name.replace(/\+.*|\./g, ''));

export async function sendCode({ db, mailer, settings }: Context, email: string): Promise<void> {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const mailbox = settings.SMTP_URL ? mailboxOf(email) : email;
  const [{ id }] = await db.transaction(async (tx) => {
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext(${mailbox}))`);
    await refuseFlood(tx, mailbox);
    return tx
      .insert(signInCodes)
      .values({ email, mailbox, codeHash: hashCode(email, code) })
      .returning();
  });
  await mailer.sendSignInCode(email, code, VALID_MINUTES).catch(async (error: unknown) => {
    // Unless someone has guessed at it, a code that never left does not count against the mailbox.
    await db.delete(signInCodes).where(and(eq(signInCodes.id, id), eq(signInCodes.tries, 0)));
    throw error;
  });
}

async function refuseFlood(tx: Db, mailbox: string): Promise<void> {
  const sent = await tx
    .select()
    .from(signInCodes)
    .where(eq(signInCodes.mailbox, mailbox))
    .orderBy(desc(signInCodes.createdAt));
  for (const { codes, seconds } of SEND_LIMITS) {
    if (sent.length < codes) continue;
    const wait = Math.ceil(seconds - (Date.now() - sent[codes - 1].createdAt.getTime()) / 1000);
    if (wait > 0)
      throw new TooSoon(`Too many codes were sent to this address. Try again in ${Math.ceil(wait / 60)} min.`, wait);
  }
}

export async function signInWithCode(context: Context, { email, code, locale }: EmailVerify): Promise<Session> {
  const { db } = context;
  const sentHere = eq(signInCodes.email, email);
  const newest = db
    .select({ id: signInCodes.id })
    .from(signInCodes)
    .where(sentHere)
    .orderBy(desc(signInCodes.createdAt))
    .limit(1);
  // The try is counted before it is judged, so parallel guesses get no extra ones.
  const [live] = await db
    .update(signInCodes)
    .set({ tries: sql`${signInCodes.tries} + 1` })
    .where(
      and(
        inArray(signInCodes.id, newest),
        lt(signInCodes.tries, MAX_TRIES),
        gt(signInCodes.createdAt, secondsAgo(VALID_MINUTES * 60)),
      ),
    )
    .returning();
  const expired = new Refusal('code_expired', 'This code no longer works. Ask for a new one.');
  if (!live) throw expired;
  if (live.codeHash !== hashCode(email, code)) throw new Refusal('wrong_code', 'That is not the code we sent.');
  const spent = await db.delete(signInCodes).where(sentHere).returning({ id: signInCodes.id });
  if (!spent.some(({ id }) => id === live.id)) throw expired;
  return startSession(context, { authSubject: emailSubject(email), email, locale });
}

export async function removeOldCodes({ db }: Context): Promise<void> {
  await db.delete(signInCodes).where(lt(signInCodes.createdAt, secondsAgo(DAY_SECONDS)));
}
