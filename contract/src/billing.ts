import { z } from 'zod';
import { Timestamp } from './common';

export const Plan = z.enum(['weekly', 'monthly', 'quarterly']);
export type Plan = z.infer<typeof Plan>;

export const CREDITS_PER_PERIOD: Record<Plan, number> = { weekly: 20, monthly: 80, quarterly: 250 };
export const PACK_CREDITS = 30;

/** GET /credits. Running try-ons hold `reserved` of the balance. */
export const Credits = z.object({ balance: z.number().int(), reserved: z.number().int() });
export type Credits = z.infer<typeof Credits>;

export const Subscription = z.object({
  plan: Plan,
  status: z.enum(['active', 'past_due', 'cancelled', 'expired']),
  currentPeriodEnd: Timestamp,
  creditsPerPeriod: z.number().int(),
});
export type Subscription = z.infer<typeof Subscription>;

/** The answer of GET /billing, POST /billing/subscription, POST /billing/subscription/cancel and POST /billing/packs. */
export const BillingState = z.object({ subscription: Subscription.nullable(), purchasesEnabled: z.boolean() });
export type BillingState = z.infer<typeof BillingState>;

/** The buyer picks `purchaseId`, so a repeated request grants nothing twice. */
export const PackPurchase = z.object({ purchaseId: z.string().min(1).max(100) });
export const PlanPurchase = PackPurchase.extend({ plan: Plan });
