import { button, expect, test } from './result';

test('the before picture shows at once, and a failed or broken load offers Retry', async ({ page, result }) => {
  const tryOn = await result.make();
  let drop;
  const dropped = new Promise((resolve) => (drop = resolve));
  const answers = [
    (route) => dropped.then(() => route.abort()),
    (route) => route.fulfill({ contentType: 'image/jpeg', body: 'not a picture' }),
  ];
  await page.route(`**${tryOn.resultUrl}`, (route) => (answers.length > 0 ? answers.shift()(route) : route.fallback()));
  await result.visit(tryOn);

  await result.see((shot) => shot.order()).toEqual(['before']);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await expect(result.handle).toHaveCount(0);

  drop();
  await expect(page.getByRole('alert')).toContainText("Couldn't load the picture.");
  await button(page, 'Retry').click();
  await expect.poll(() => answers).toEqual([]);
  await button(page, 'Retry').click();
  await result.see((shot) => shot.order()).toEqual(['before', 'after']);
  await expect(button(page, 'Retry')).toHaveCount(0);
});
