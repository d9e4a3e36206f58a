import { picture } from '../../server/test/orders';
import { button, choosePicture, expect, test, text } from '../harness';
import { expectResult } from './steps';

test.use({ engine: 'stand-in' });

test.beforeEach(async ({ page, shopper }) => {
  await shopper.addPhoto();
  await page.goto('/');
});

const statuses = async (shopper) => (await shopper.get('/tryons')).body.items.map(({ status }) => status);

test('4. a failed try-on uses no credit', async ({ page, shopper }) => {
  await choosePicture(page, button(page, /^Gallery/), await picture({ dress: 'engine_failed' }));
  await expect(text(page, 'No credit was used.')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, '5 credits')).toBeVisible();
  expect(await shopper.credits()).toEqual({ balance: 5, reserved: 0 });
});

test('a reloaded Generating page finds its job again, and Cancel stops it for free', async ({ page, shopper }) => {
  await choosePicture(page, button(page, /^Gallery/), await picture({ dress: 'hang' }));
  await page.waitForURL(/tryOnId=/);
  await page.reload();
  await button(page, 'Cancel').click();
  await expect(button(page, '5 credits')).toBeVisible();
  expect(await statuses(shopper)).toEqual(['cancelled']);
});

test("the browser's back and forward buttons never start a second job", async ({ page, shopper }) => {
  await choosePicture(page, button(page, /^Gallery/), await picture());
  await expectResult(page);
  await page.goBack();
  await expect(button(page, '4 credits')).toBeVisible();
  await page.goForward();
  await expectResult(page);
  expect(await statuses(shopper)).toEqual(['succeeded']);
});

test('a file that is no picture is named as such', async ({ page }) => {
  await choosePicture(page, button(page, /^Gallery/), 'just words', 'notes.txt');
  await expect(text(page, 'Use a JPEG, PNG, HEIC or WebP picture.')).toBeVisible();
});

test('a session ended elsewhere leads to Sign-in', async ({ page, shopper }) => {
  await expect(button(page, '5 credits')).toBeVisible();
  await shopper.post('/auth/sign-out');
  await page.reload();
  await expect(button(page, 'Send code')).toBeVisible();
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(shopper.user.email);
  await page.goto('/');
  await expect(button(page, 'Send code')).toBeVisible();
});
