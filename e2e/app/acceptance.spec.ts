import { drawFigure } from '../../engine/samples/figure';
import { drawGarment } from '../../engine/samples/garments';
import { button, choosePicture, expect, newEmail, signIn, test, text } from '../harness';
import { expectLoaded, expectResult, offer, tab } from './steps';

const person = await drawFigure();
const shirt = await drawGarment('tShirt');
const WARDROBE = ['tShirt', 'jeans', 'jacket', 'trainer', 'hat'];

async function stock(shopper, kinds) {
  for (const name of kinds) await shopper.upload('/garments', await drawGarment(name), { name, inWardrobe: true });
}

async function openHome(page, shopper) {
  await shopper.upload('/photos', person);
  await page.goto('/');
  await expect(text(page, /^\d credits$/)).toBeVisible();
}

test('1. a first run ends with the photo ready and on Home', async ({ page, server }) => {
  await page.goto('/');
  for (let slide = 0; slide < 3; slide++) await button(page, 'Continue').click();
  await signIn(page, server, newEmail());
  await choosePicture(page, button(page, 'Choose from gallery'), person);
  await expect(text(page, 'Ready')).toBeVisible();
  await button(page, 'Continue').click();
  await expect(text(page, 'Pick a garment')).toBeVisible();
  await expectLoaded(page.getByRole('img', { name: 'Your photo' }));
});

test('2. a group photo is rejected for showing more than one person', async ({ page, shopper }) => {
  await page.goto('/');
  await choosePicture(page, button(page, 'Choose from gallery'), await drawFigure({ view: 'half', people: 2 }));
  await expect(page.getByRole('alert')).toContainText('more than one person');
  expect((await shopper.get('/me')).body.bodyPhoto).toBeNull();
});

test('3. a gallery garment gives the slider, and costs one of 5 credits', async ({ page, shopper }) => {
  await openHome(page, shopper);
  await choosePicture(page, button(page, /^Gallery/), shirt);
  await expectResult(page);
  await button(page, 'Back').click();
  await expect(button(page, '4 credits')).toBeVisible();
});

// Check 4 needs an engine that fails on order, and is in failures.spec.ts.

test('5. with no credit, Try on opens Credits & Plans and makes no job', async ({ page, server, shopper }) => {
  await stock(shopper, ['tShirt']);
  await server.command('credits', shopper.user.email, '-5');
  await openHome(page, shopper);
  await tab(page, 'Wardrobe').click();
  await button(page, 'Try on').click();
  await expect(page.getByRole('heading', { name: 'Credits & Plans' })).toBeVisible();
  expect((await shopper.get('/tryons')).body.items).toEqual([]);
});

test('6 and 7. an outfit takes 2 to 4 items, and costs one of 3 credits', async ({ page, server, shopper }) => {
  await Promise.all([stock(shopper, WARDROBE), server.command('credits', shopper.user.email, '-2')]);
  await openHome(page, shopper);
  await tab(page, 'Wardrobe').click();
  await button(page, /^Build an outfit/).click();
  const toggle = (name) => page.getByRole('checkbox', { name }).click();

  await toggle('tShirt');
  await expect(button(page, 'Try Outfit')).toBeDisabled();
  for (const name of WARDROBE.slice(1)) await toggle(name);
  await expect(text(page, /^5 items selected/)).toBeVisible();
  await expect(button(page, 'Try Outfit')).toBeDisabled();
  for (const name of ['trainer', 'hat']) await toggle(name);
  await button(page, 'Try Outfit').click();

  await expectResult(page);
  expect((await shopper.get('/tryons')).body.items[0].garmentIds).toHaveLength(3);
  expect(await shopper.credits()).toEqual({ balance: 2, reserved: 0 });
});

test('8. a product link shows title, picture and price before generation', async ({ page, shopper, shop }) => {
  await openHome(page, shopper);
  await button(page, /^Paste Link/).click();
  await page.getByRole('textbox').fill(`${shop.url}/gone`);
  await button(page, 'Find product').click();
  await expect(text(page, "Couldn't open that link")).toBeVisible();
  await page.getByRole('textbox').fill(`Look what I found: ${offer(shop, 'Hello T-shirt', shirt)}`);
  await button(page, 'Find product').click();
  await expect(text(page, '€24.90')).toBeVisible();
  await expect(text(page, 'Hello T-shirt')).toBeVisible();
  await expectLoaded(page.getByRole('img', { name: 'Hello T-shirt' }));
  expect((await shopper.get('/tryons')).body.items).toEqual([]);
  await button(page, 'Confirm').click();
  await expectResult(page);
  await button(page, 'Back').click();
  await expect(button(page, '4 credits')).toBeVisible();
});

test("9. Try on on the Finder's first hit starts Generating with its picture", async ({ page, shopper }) => {
  await openHome(page, shopper);
  await tab(page, 'Finder').click();
  await choosePicture(page, button(page, 'Upload a screenshot'), shirt);
  const answer = page.waitForResponse('**/search', { timeout: 100_000 });
  await button(page, 'Search').click();
  const [first] = (await (await answer).json()).hits;

  // The job is held back, or Generating would be gone before it can be seen.
  const held = new Promise((resolve) => page.route('**/tryons', resolve));
  await button(page, 'Try on').first().click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await expectLoaded(page.getByRole('img', { name: first.title }));
  await (await held).continue();
  await expectResult(page);
  expect((await shopper.get('/tryons')).body.items[0].garments).toMatchObject([
    { source: 'finder', name: first.title },
  ]);
});

test('10. offline, the wardrobe is listed and Try on says why it cannot', async ({ page, context, shopper }) => {
  await stock(shopper, ['tShirt', 'jeans']);
  const saved = page.waitForResponse((await shopper.get('/garments')).body.items.at(-1).thumbnailUrl);
  await openHome(page, shopper);
  await (await saved).finished();
  await context.setOffline(true);
  await expect(button(page, /^Gallery/)).toBeDisabled();
  await tab(page, 'Wardrobe').click();
  for (const name of [/^tShirt/, /^jeans/]) await expectLoaded(button(page, name).locator('img'));
  await button(page, 'Try on').first().click();
  await expect(page.getByRole('alert')).toHaveText("You're offline");
});

test('11. packs are hidden until a plan is active', async ({ page, shopper }) => {
  await openHome(page, shopper);
  await button(page, '5 credits').click();
  await expect(text(page, 'No active plan')).toBeVisible();
  await expect(button(page, /^Weekly/)).toBeVisible();
  await expect(button(page, /^Extra credits/)).toHaveCount(0);
  await button(page, /^Weekly/).click();
  await button(page, 'Pay $4.99').click();
  await button(page, /^Extra credits/).click();
  await button(page, 'Pay $5.99').click();
  await expect(text(page, '55 credits')).toBeVisible();
});

test('12. after Delete all my data, signing in again shows an empty app', async ({ page, server, shopper }) => {
  await stock(shopper, ['tShirt']);
  await openHome(page, shopper);
  await tab(page, 'Profile').click();
  await button(page, 'Delete all my data').click();
  await page.getByRole('textbox').fill('DELETE');
  await button(page, 'Delete all my data').click();
  await signIn(page, server, shopper.user.email);
  await expect(button(page, 'Choose from gallery')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, 'Add your photo')).toBeVisible();
  await tab(page, 'Wardrobe').click();
  await expect(text(page, 'Nothing here yet')).toBeVisible();
  expect((await shopper.get('/me')).status).toBe(401);
});
