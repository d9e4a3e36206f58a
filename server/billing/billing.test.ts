import { afterEach, expect, test, vi } from 'vitest';
import { eq } from 'drizzle-orm';
import { useTestServer } from '../test/harness';
import { settleSubscriptions } from './billing';
import { subscriptions } from './schema';

const server = useTestServer({ WELCOME_CREDITS: '0' });
afterEach(() => {
  vi.useRealTimers();
  server.context.settings.TEST_PURCHASES = true;
});

const buy = (shopper, plan, purchaseId = 'first') => shopper.post('/billing/subscription', { plan, purchaseId });
const buyPack = (shopper, purchaseId = 'pack') => shopper.post('/billing/packs', { purchaseId });
const balance = async (shopper) => (await shopper.credits()).balance;
const subscription = async (shopper) => (await shopper.get('/billing')).body.subscription;

async function daysPass({ user }, days) {
  const { db } = server.context;
  const own = eq(subscriptions.userId, user.id);
  const [{ startedAt, currentPeriodEnd }] = await db.select().from(subscriptions).where(own);
  const earlier = (time) => new Date(time.getTime() - days * 86_400_000);
  await db
    .update(subscriptions)
    .set({ startedAt: earlier(startedAt), currentPeriodEnd: earlier(currentPeriodEnd) })
    .where(own);
}

test.each([
  ['weekly', 20],
  ['monthly', 80],
  ['quarterly', 250],
])('the %s plan grants %i once, however often it is bought in a period', async (plan, credits) => {
  const shopper = await server.signIn();
  expect(await subscription(shopper)).toBeNull();
  await Promise.all(['a', 'a', 'b', 'c'].map((purchaseId) => buy(shopper, plan, purchaseId)));
  await shopper.post('/billing/subscription/cancel');
  await buy(shopper, plan, 'd');
  expect(await subscription(shopper)).toMatchObject({ plan, status: 'active', creditsPerPeriod: credits });
  expect(await balance(shopper)).toBe(credits);
});

test('another plan starts a new period, and repeating the first purchase undoes nothing', async () => {
  const shopper = await server.signIn();
  await buy(shopper, 'weekly');
  await buy(shopper, 'monthly', 'second');
  expect((await buy(shopper, 'weekly')).body.subscription.plan).toBe('monthly');
  expect(await balance(shopper)).toBe(100);
});

test('each period that passes grants once', async () => {
  const shopper = await server.signIn();
  await buy(shopper, 'weekly');
  await daysPass(shopper, 15);
  await Promise.all([settleSubscriptions(server.context), settleSubscriptions(server.context)]);
  expect(await balance(shopper)).toBe(60);
  expect(Date.parse((await subscription(shopper)).currentPeriodEnd)).toBeGreaterThan(Date.now());
  expect(await balance(shopper)).toBe(60);
});

test('a short month does not move the renewal day', async () => {
  const shopper = await server.signIn();
  vi.useFakeTimers({ toFake: ['Date'], now: new Date(2021, 0, 31, 12) });
  expect((await buy(shopper, 'monthly')).body.subscription.currentPeriodEnd).toBe(
    new Date(2021, 1, 28, 12).toISOString(),
  );
  vi.setSystemTime(new Date(2021, 2, 1));
  expect((await subscription(shopper)).currentPeriodEnd).toBe(new Date(2021, 2, 31, 12).toISOString());
});

test('a cancelled plan expires, and its credits stay', async () => {
  const shopper = await server.signIn();
  await buy(shopper, 'weekly');
  expect((await shopper.post('/billing/subscription/cancel')).body.subscription.status).toBe('cancelled');
  await daysPass(shopper, 8);
  expect((await subscription(shopper)).status).toBe('expired');
  expect(await balance(shopper)).toBe(20);
  await buy(shopper, 'weekly', 'again');
  expect(await balance(shopper)).toBe(40);
});

test('packs need an active plan, and each grants 30 once', async () => {
  const shopper = await server.signIn();
  expect(await buyPack(shopper)).toMatchObject({ status: 403, body: { code: 'subscription_required' } });
  await buy(shopper, 'weekly');
  await Promise.all(['a', 'a', 'b'].map((purchaseId) => buyPack(shopper, purchaseId)));
  await shopper.post('/billing/subscription/cancel');
  expect((await buyPack(shopper)).status).toBe(403);
  expect(await balance(shopper)).toBe(80);
});

test('without test purchases nothing is sold or renewed', async () => {
  const shopper = await server.signIn();
  await buy(shopper, 'weekly');
  server.context.settings.TEST_PURCHASES = false;
  for (const refused of [await buy(shopper, 'monthly', 'second'), await buyPack(shopper)]) {
    expect(refused).toMatchObject({ status: 403, body: { code: 'purchases_disabled' } });
  }
  await daysPass(shopper, 8);
  expect((await shopper.get('/billing')).body).toMatchObject({
    purchasesEnabled: false,
    subscription: { status: 'past_due' },
  });
  await daysPass(shopper, 8);
  expect((await subscription(shopper)).status).toBe('expired');
  expect(await balance(shopper)).toBe(20);
});
