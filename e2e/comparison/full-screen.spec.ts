import { button, expect, near, test } from './result';

test('full screen keeps the view, gives it the whole screen, and ends with Escape', async ({ page, result }) => {
  await result.open();
  await result.stage.press('+');
  await result.stage.press('+');

  await button(page, 'Full screen').click();
  await expect.poll(() => result.stage.boundingBox()).toEqual({ x: 0, y: 0, ...page.viewportSize() });
  await expect(button(page, 'Share')).toHaveCount(0);
  await result.drawnBySkia();
  await result.see((shot) => [shot.zoom(), shot.spot(200, 2).side]).toEqual([near(2.25, 0.06), 'after']);

  await page.mouse.click(300, 600);
  await result.see((shot) => shot.divider()).toEqual(near(300));

  await page.keyboard.press('Escape');
  await expect(button(page, 'Share')).toBeVisible();
  await result.see((shot) => [shot.zoom(), shot.divider() / shot.width]).toEqual([near(2.25, 0.06), near(0.77, 0.01)]);
});

test('in full screen, one button steps through the modes', async ({ page, result }) => {
  await result.visit(await result.make());
  await button(page, 'Full screen').click();
  await button(page, 'Slide up and down').click();
  await expect(result.stage).toHaveAttribute('aria-orientation', 'vertical');
  await button(page, 'Side by side').click();
  await button(page, 'Exit full screen').click();
  await expect(page.getByRole('radio', { name: 'Side by side' })).toBeChecked();
});
