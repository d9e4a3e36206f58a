import { createHash } from 'node:crypto';
import { Client } from '../../server/test/client';
import { button, expect, test } from '../harness';

test.use({ engine: 'stand-in' });

// Google's page and the check of its token are stood in for: this tests the browser's part between them.
test("Google's pop-up gets the hashed nonce, and its token signs in", async ({ page, context, server }) => {
  const { token, user } = await Client.signIn(server.url, server.output);
  const google = { webClientId: 'web-client', iosClientId: null };
  let asked;
  await page.route('**/auth/options', (route) =>
    route.fulfill({ json: { codeDelivery: 'mail', apple: true, google } }),
  );
  await page.route('**/auth/oauth', (route) => route.fulfill({ json: { token, user } }));
  await context.route('https://accounts.google.com/**', (route) => {
    asked = Object.fromEntries(new URL(route.request().url()).searchParams);
    const back = `${asked.redirect_uri}#state=${asked.state}&id_token=google-token`;
    return route.fulfill({
      contentType: 'text/html',
      body: `<script>location.replace(${JSON.stringify(back)})</script>`,
    });
  });

  await page.goto('/app/sign-in');
  const sent = page.waitForRequest('**/auth/oauth');
  await button(page, 'Continue with Google').click();
  const { nonce, identityToken } = (await sent).postDataJSON();
  expect(identityToken).toBe('google-token');
  expect(asked).toMatchObject({
    client_id: 'web-client',
    response_type: 'id_token',
    nonce: createHash('sha256').update(nonce).digest('hex'),
  });
  await expect(button(page, 'Choose from gallery')).toBeVisible();
});
