import { button, expect, test } from './result';

const keptPictures = (page) =>
  page.evaluate(async () => {
    const done = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await done(indexedDB.open('pictures'));
    return done(database.transaction('pictures').objectStore('pictures').count());
  });

test('a result once seen opens with the server out of reach, until the shopper signs out', async ({ page, result }) => {
  const tryOn = await result.make();
  await result.visit(tryOn);
  await expect(result.handle).toBeVisible();
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain(tryOn.resultUrl);
  await expect.poll(() => keptPictures(page)).toBeGreaterThanOrEqual(2);

  // A phone carries the app's own files; here only they still arrive.
  await page.route('**', (route) => (route.request().resourceType() === 'fetch' ? route.abort() : route.fallback()));
  await page.reload();
  await result.see((shot) => shot.order()).toEqual(['before', 'after']);

  await page.route(`**/favorites/tryon/${tryOn.id}`, (route) => route.fulfill({ status: 401, json: {} }));
  await button(page, 'Add to favourites').click();
  await expect(result.stage).toHaveCount(0);
  await expect.poll(() => keptPictures(page)).toBe(0);
});
