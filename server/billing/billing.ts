import { CREDITS_PER_PERIOD, PACK_CREDITS, Refusal, type BillingState, type Plan } from '@tryon/contract';
import type { Duration } from 'date-fns';
import { add } from 'date-fns/add';
import { and, eq, inArray, lte } from 'drizzle-orm';
import { withUserLocked } from '../accounts/lock';
import type { Context } from '../context';
import { addCredits } from '../credits/ledger';
import { ledger } from '../credits/schema';
import type { Db } from '../database/database';
import { subscriptions, type SubscriptionRow } from './schema';

const LENGTH: Record<Plan, (periods: number) => Duration> = {
  weekly: (periods) => ({ weeks: periods }),
  monthly: (periods) => ({ months: periods }),
  quarterly: (periods) => ({ months: 3 * periods }),
};
const GRACE: Duration = { days: 7 };

type Change = (tx: Db, current: SubscriptionRow | undefined) => Promise<SubscriptionRow | undefined>;

const grantId = (purchaseId: string, period: number): string => `${period}:${purchaseId}`;

export const getBilling = (context: Context, userId: string): Promise<BillingState> =>
  changeSubscription(context, userId, async (_, current) => current);

export function buyPlan(context: Context, userId: string, plan: Plan, purchaseId: string): Promise<BillingState> {
  requirePurchases(context);
  return changeSubscription(context, userId, async (tx, current) => {
    const firstGrant = and(
      eq(ledger.userId, userId),
      eq(ledger.reason, 'plan_grant'),
      eq(ledger.refId, grantId(purchaseId, 1)),
    );
    if ((await tx.$count(ledger, firstGrant)) > 0) return current;
    // This period is paid for and granted already, so buying it again only resumes the renewal.
    if (current?.plan === plan && current.status !== 'expired') return { ...current, status: 'active' };
    return payNextPeriod(tx, { userId, plan, purchaseId, startedAt: new Date(), periods: 0 });
  });
}

export const cancelPlan = (context: Context, userId: string): Promise<BillingState> =>
  changeSubscription(context, userId, async (_, current) => {
    if (!current) throw new Refusal('subscription_required', 'There is no subscription to cancel.');
    return { ...current, status: current.currentPeriodEnd > new Date() ? 'cancelled' : 'expired' };
  });

export function buyPack(context: Context, userId: string, purchaseId: string): Promise<BillingState> {
  requirePurchases(context);
  return changeSubscription(context, userId, async (tx, current) => {
    if (current?.status !== 'active') throw new Refusal('subscription_required', 'Packs need an active plan.');
    await addCredits(tx, { userId, delta: PACK_CREDITS, reason: 'pack', refId: purchaseId });
    return current;
  });
}

/** Renews or ends the subscriptions whose period is over, also for users who stay away. */
export async function settleSubscriptions(context: Context): Promise<void> {
  const live = inArray(subscriptions.status, ['active', 'cancelled']);
  const due = await context.db
    .select()
    .from(subscriptions)
    .where(and(live, lte(subscriptions.currentPeriodEnd, new Date())));
  for (const { userId } of due) await getBilling(context, userId);
}

function requirePurchases({ settings }: Context): void {
  if (!settings.TEST_PURCHASES) throw new Refusal('purchases_disabled', 'This server takes no purchases.');
}

/** Brings the subscription up to now, applies the change, and saves the outcome. */
async function changeSubscription({ db, settings }: Context, userId: string, change: Change): Promise<BillingState> {
  const purchasesEnabled = settings.TEST_PURCHASES;
  const row = await withUserLocked(db, userId, async (tx) => {
    const [stored] = await tx.select().from(subscriptions).where(eq(subscriptions.userId, userId));
    const next = await change(tx, stored && (await settle(tx, stored, purchasesEnabled)));
    if (next && next !== stored) {
      await tx.insert(subscriptions).values(next).onConflictDoUpdate({ target: subscriptions.userId, set: next });
    }
    return next;
  });
  if (!row) return { subscription: null, purchasesEnabled };
  const { plan, status } = row;
  const currentPeriodEnd = row.currentPeriodEnd.toISOString();
  return {
    subscription: { plan, status, currentPeriodEnd, creditsPerPeriod: CREDITS_PER_PERIOD[plan] },
    purchasesEnabled,
  };
}

async function settle(tx: Db, row: SubscriptionRow, canPay: boolean): Promise<SubscriptionRow> {
  const now = new Date();
  if (row.status === 'expired' || row.currentPeriodEnd > now) return row;
  const lapsed = row.status === 'past_due' && add(row.currentPeriodEnd, GRACE) < now;
  if (row.status === 'cancelled' || lapsed) return { ...row, status: 'expired' };
  return canPay ? settle(tx, await payNextPeriod(tx, row), canPay) : { ...row, status: 'past_due' };
}

async function payNextPeriod(
  tx: Db,
  row: Omit<SubscriptionRow, 'status' | 'currentPeriodEnd'>,
): Promise<SubscriptionRow> {
  const { userId, plan, purchaseId, startedAt } = row;
  const periods = row.periods + 1;
  await addCredits(tx, {
    userId,
    delta: CREDITS_PER_PERIOD[plan],
    reason: 'plan_grant',
    refId: grantId(purchaseId, periods),
  });
  return { ...row, status: 'active', periods, currentPeriodEnd: add(startedAt, LENGTH[plan](periods)) };
}
