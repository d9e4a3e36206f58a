import { randomUUID } from 'node:crypto';
import { test as base, expect } from '@playwright/test';
import { startShop } from '../server/links/test/shop';
import { Client } from '../server/test/client';
import { startServer } from './server';

export { expect };

/**
 * `server` is the real one, shared by a worker's tests; `test.use({ engine: 'stand-in' })` swaps its engine.
 * `shopper` is a new account with 5 credits: an API client whose session the page also holds.
 * `shop` is a web shop on loopback.
 */
export const test = base.extend({
  engine: ['real', { scope: 'worker', option: true }],

  server: [
    async ({ engine }, use) => {
      const server = await startServer(engine);
      await use(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 600_000 },
  ],

  baseURL: ({ server }, use) => use(server.url),

  shopper: async ({ server, page }, use) => {
    const shopper = await Client.signIn(server.url, server.output);
    await page.addInitScript((token) => {
      // Once only, so that a test can sign out and reload.
      if (!sessionStorage.getItem('seeded')) localStorage.setItem('session', token);
      sessionStorage.setItem('seeded', 'yes');
    }, shopper.token);
    await use(shopper);
  },

  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  shop: async ({}, use) => {
    const shop = await startShop();
    await use(shop);
    shop.close();
  },

  page: async ({ page }, use) => {
    const crashes = [];
    page.on('pageerror', (error) => crashes.push(error.stack ?? error.message));
    await use(page);
    expect(crashes).toEqual([]);
  },
});

export const newEmail = () => `${randomUUID().slice(0, 8)}@example.com`;

export const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });

/** Pages further down the stack stay in the document, hidden. */
export const text = (page, words) =>
  page
    .getByText(words, { exact: typeof words === 'string' })
    .filter({ visible: true })
    .first();

/** Presses a control that opens the file dialog, and picks these bytes. */
export async function choosePicture(page, control, buffer, name = 'picture.jpg') {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), control.click()]);
  await chooser.setFiles({ name, mimeType: 'image/jpeg', buffer: Buffer.from(buffer) });
}

/** From the Sign-in page, with the code that the server prints. */
export async function signIn(page, server, email) {
  const since = server.output().length;
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await button(page, 'Send code').click();
  await page
    .getByRole('textbox', { name: '6-digit code' })
    .fill(await server.printed(/Sign-in code for \S+: (\d{6})/, since));
}
