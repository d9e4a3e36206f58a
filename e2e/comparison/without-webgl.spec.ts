import { expect, near, test } from './result';

async function expectItWorks(page, result) {
  const { width } = await result.look();
  await page.mouse.move(...Object.values(await result.at(0.8, 0.25)));
  await page.mouse.down();
  await page.mouse.move(...Object.values(await result.at(0.6, 0.25)), { steps: 3 });
  await page.mouse.up();
  await page.mouse.wheel(0, -300);
  await result
    .see((shot) => [shot.order(), shot.divider(), shot.zoom()])
    .toEqual([['before', 'after'], near(width * 0.6), near(2, 0.05)]);
  await expect(result.stage.locator('canvas')).toHaveCount(0);
}

test('it works in a browser without WebGL, which is spared the download of Skia', async ({ page, result }) => {
  await page.addInitScript(() => (HTMLCanvasElement.prototype.getContext = () => null));
  const downloads = [];
  page.on('request', (request) => request.url().endsWith('.wasm') && downloads.push(request.url()));
  await result.visit(await result.make());
  await expect(result.handle).toBeVisible();
  await expectItWorks(page, result);
  await result.choose('Side by side');
  await result.see((shot) => shot.order()).toEqual(['before', 'after']);
  expect(downloads).toEqual([]);
});

test('it carries on when the browser takes the WebGL context away', async ({ page, result }) => {
  await result.open();
  await result.stage
    .locator('canvas')
    .evaluate((canvas) => canvas.getContext('webgl2').getExtension('WEBGL_lose_context').loseContext());
  await expect(result.stage.getByTestId('plain-pictures')).toBeAttached();
  await expectItWorks(page, result);
});
