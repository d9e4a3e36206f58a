import { existsSync } from 'node:fs';
import { Email, Refusal } from '@tryon/contract';
import { eq } from 'drizzle-orm';
import { emailSubject } from '../accounts/accounts';
import { users } from '../accounts/schema';
import { adjustCredits } from '../credits/ledger';
import { openDatabase, type Db } from '../database/database';
import { createLog } from '../log';
import { readSettings } from '../settings';

export async function credits(email: string, amount: string): Promise<void> {
  if (!/^[+-]?\d{1,9}$/.test(amount)) throw new Refusal('invalid_request', 'AMOUNT must be a whole number.');
  const settings = readSettings(process.env);
  if (!settings.DATABASE_URL && !existsSync(settings.DATA_DIR))
    throw new Refusal('not_found', `There is no ${settings.DATA_DIR}. Set DATA_DIR or DATABASE_URL as for the server.`);
  const { db, close } = await openDatabase(settings, createLog(settings, process.stderr), 'guest');
  try {
    const { balance } = await adjustCredits(db, await accountOf(db, email), Number(amount));
    console.log(`The balance of ${email} is ${balance}.`);
  } finally {
    await close();
  }
}

/** Apple and Google accounts may show the same address; the one that signs in by code comes first. */
async function accountOf(db: Db, address: string): Promise<string> {
  const email = Email.safeParse(address).data ?? address;
  const accounts = await db.select().from(users).where(eq(users.email, email)).orderBy(users.createdAt);
  const account = accounts.find(({ authSubject }) => authSubject === emailSubject(email)) ?? accounts[0];
  if (!account) throw new Refusal('not_found', `Nobody has signed in as ${address}.`);
  return account.id;
}
