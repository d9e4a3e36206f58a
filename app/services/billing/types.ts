import type { Plan, Subscription } from '@tryon/contract';

export interface Offer {
  credits: number;
  /** In the shopper's language and currency. */
  price: string;
}

export interface Offers {
  plans: (Offer & { plan: Plan })[];
  pack: Offer;
  purchasesEnabled: boolean;
}

export type PurchaseOutcome = { status: 'success' | 'cancelled' } | { status: 'failed'; error: unknown };

/** What the app needs of a store. Anything but a success changes nothing. */
export interface Billing {
  getPlans(): Promise<Offers>;
  purchasePlan(plan: Plan): Promise<PurchaseOutcome>;
  purchasePack(): Promise<PurchaseOutcome>;
  restore(): Promise<Subscription | null>;
  getSubscription(): Promise<Subscription | null>;
  manage(): Promise<void>;
}
