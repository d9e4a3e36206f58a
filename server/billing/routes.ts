import { BillingState, Credits, PackPurchase, PlanPurchase } from '@tryon/contract';
import type { Context } from '../context';
import { getCredits } from '../credits/ledger';
import type { Api } from '../http/api';
import { buyPack, buyPlan, cancelPlan, getBilling } from './billing';

export function billingRoutes(api: Api, context: Context): void {
  const response = { 200: BillingState };

  api.get('/credits', { schema: { summary: 'The balance', response: { 200: Credits } } }, ({ userId }) =>
    getCredits(context.db, userId),
  );

  api.get('/billing', { schema: { summary: 'The subscription', response } }, ({ userId }) =>
    getBilling(context, userId),
  );

  api.post(
    '/billing/subscription',
    { schema: { summary: 'Buy a plan (a test purchase)', body: PlanPurchase, response } },
    ({ userId, body }) => buyPlan(context, userId, body.plan, body.purchaseId),
  );

  api.post('/billing/subscription/cancel', { schema: { summary: 'Stop the renewal', response } }, ({ userId }) =>
    cancelPlan(context, userId),
  );

  api.post(
    '/billing/packs',
    { schema: { summary: 'Buy a credit pack (a test purchase)', body: PackPurchase, response } },
    ({ userId, body }) => buyPack(context, userId, body.purchaseId),
  );
}
