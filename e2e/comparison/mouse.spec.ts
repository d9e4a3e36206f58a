import { countRenders } from './renders';
import { button, expect, near, test } from './result';

test('a mouse drags from anywhere without a React render, and clicks to jump', async ({ page, result }) => {
  const renders = await countRenders(page);
  await result.open();
  const { width } = await result.look();
  const moveTo = async (x, y) => page.mouse.move(...Object.values(await result.at(x, y)), { steps: 3 });
  const opacities = () =>
    result.labels.evaluateAll((labels) => labels.map((label) => Number(getComputedStyle(label).opacity)));

  await expect(button(page, 'Top').locator('img')).toHaveJSProperty('complete', true);
  await expect(result.stage).toHaveAttribute('aria-valuenow', '35');
  await page.waitForLoadState('networkidle');
  await moveTo(0.8, 0.7);
  await page.mouse.down();
  const before = await renders();
  expect(before).toBeGreaterThan(0);
  await moveTo(0.5, 0.1);
  await result.see((shot) => [shot.order(), shot.divider()]).toEqual([['before', 'after'], near(width * 0.5)]);
  expect(await opacities()).toEqual([1, 1]);

  await test.step('a label fades as the divider nears it', async () => {
    const label = await result.stage.getByText('After').locator('..').boundingBox();
    await page.mouse.move(label.x + 4, label.y + 200);
    await expect.poll(opacities).toEqual([1, near(0.5, 0.1)]);
    await moveTo(0.1, 0.5);
    await expect.poll(opacities).toEqual([0, 1]);
  });

  await test.step('the drag goes on outside the picture', async () => {
    await moveTo(0.5, 1.1);
    await moveTo(1.02, 1.2);
    await result.see((shot) => shot.order()).toEqual(['before']);
  });
  expect(await renders()).toBe(before);
  await page.mouse.up();
  await expect(result.stage).toHaveAttribute('aria-valuenow', '100');
  expect(await result.handle.boundingBox()).toMatchObject({ width: 44, height: 44 });
  await expect(result.handle).toBeInViewport({ ratio: 1 });

  await moveTo(0.3, 0.8);
  await page.mouse.down();
  await page.mouse.up();
  await result.see((shot) => shot.divider()).toEqual(near(width * 0.3));

  await test.step('other buttons do nothing', async () => {
    await page.mouse.down({ button: 'right' });
    await moveTo(0.7, 0.8);
    await page.mouse.up({ button: 'right' });
    await result.see((shot) => shot.divider()).toEqual(near(width * 0.3));
  });
});
