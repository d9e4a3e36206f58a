import { screen, waitFor } from '@testing-library/react-native';
import { server } from '../test/fakeServer';
import { press, renderApp, see } from '../test/renderApp';

const MONTHLY = 'Monthly, 80 credits every month, $12.99';

async function openCredits() {
  await renderApp();
  await press('5 credits');
  await screen.findByLabelText(MONTHLY);
}

async function buy(offer, answer) {
  await waitFor(() => expect(screen.getByLabelText(offer)).toBeEnabled());
  await press(offer);
  await see(/test payment/);
  await press(answer);
}

test('a cancelled or declined payment changes nothing', async () => {
  await openCredits();
  await buy(MONTHLY, 'Cancel');
  await buy(MONTHLY, 'Simulate a declined payment');
  await see(/Nothing was charged/);
  expect([server.balance, server.subscription]).toEqual([5, null]);
});

test('packs are on sale only while a plan is active', async () => {
  await openCredits();
  expect(screen.queryByText('Credit packs')).toBeNull();
  await buy(MONTHLY, 'Pay $12.99');
  await see('Monthly · Renews on Feb 6, 2027');
  await buy(/^Extra credits/, 'Pay $5.99');
  await see('115 credits');
  await press('Manage subscription');
  await press('Cancel subscription');
  await see('Monthly · Ends on Feb 6, 2027');
  expect(screen.queryByText('Credit packs')).toBeNull();
});

test('paying again after a lost answer grants once', async () => {
  server.subscription = {
    plan: 'weekly',
    status: 'active',
    currentPeriodEnd: '2027-01-13T12:00:00Z',
    creditsPerPeriod: 20,
  };
  await openCredits();
  server.loseAnswer('POST /billing/packs');
  await buy(/^Extra credits/, 'Pay $5.99');
  await see("You're offline");
  server.mend('POST /billing/packs');
  await buy(/^Extra credits/, 'Pay $5.99');
  await see('Credits added');
  expect(server.balance).toBe(35);
});

test('Restore reads back a plan bought elsewhere', async () => {
  await openCredits();
  server.subscription = {
    plan: 'weekly',
    status: 'active',
    currentPeriodEnd: '2027-01-13T12:00:00Z',
    creditsPerPeriod: 20,
  };
  await press('Restore purchases');
  await see('Weekly · Renews on Jan 13, 2027');
});

test('a server without purchases says so', async () => {
  server.purchasesEnabled = false;
  await openCredits();
  await see("Purchases aren't available on this server.");
  expect(screen.getByLabelText(MONTHLY)).toBeDisabled();
});
