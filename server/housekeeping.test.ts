import { expect, test } from 'vitest';
import { CHORES } from './housekeeping';
import { useTestServer } from './test/harness';
import { dumpRows } from './test/stored';

const server = useTestServer();

test('every chore runs, and none touches what is in use', async () => {
  const shopper = await server.shopper();
  await shopper.tryOn(await shopper.addGarment());
  await shopper.post('/billing/subscription', { plan: 'weekly', purchaseId: 'one' });
  await server.guest.post('/auth/email/start', { email: 'waiting@example.com' });
  await server.guest.post('/auth/nonce');
  const before = await dumpRows(server.context);
  for (const [chore] of CHORES) await chore(server.context);
  expect(await dumpRows(server.context)).toBe(before);
});
