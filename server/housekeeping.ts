import { setTimeout as sleep } from 'node:timers/promises';
import { finishErasures } from './accounts/erase';
import { removeOldCodes } from './auth/email-codes';
import { removeOldNonces } from './auth/identity-tokens';
import { removeIdleSessions } from './auth/sessions';
import { settleSubscriptions } from './billing/billing';
import type { Context } from './context';
import { vacuumEmbedded } from './database/vacuum';
import { failOverdueTryOns } from './tryons/worker';

type Chore = (context: Context) => Promise<void>;

/** Each chore with the seconds between its runs. Any number of processes may do them at once. */
export const CHORES: [Chore, number][] = [
  [failOverdueTryOns, 5],
  [settleSubscriptions, 30],
  [finishErasures, 30],
  [removeOldCodes, 600],
  [removeOldNonces, 600],
  [removeIdleSessions, 3600],
  [vacuumEmbedded, 600],
];

/** Does the chores until the answered function is called. */
export function startHousekeeping(context: Context): () => Promise<void> {
  const stop = new AbortController();
  const loops = CHORES.map(async ([chore, seconds]) => {
    while (await sleep(seconds * 1000, true, { signal: stop.signal }).catch(() => false)) {
      await chore(context).catch((err: unknown) => context.log.warn({ err }, `${chore.name} failed`));
    }
  });
  return async () => {
    stop.abort();
    await Promise.all(loops);
  };
}
