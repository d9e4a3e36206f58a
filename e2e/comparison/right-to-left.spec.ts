import { expect, GARMENT, near, test } from './result';

test.use({ locale: 'ar' });

test('right to left, the sides change places but the pictures are not mirrored', async ({ page, result, shopper }) => {
  await shopper.patch('/me', { locale: 'ar' });
  await result.open();
  const { width } = await result.look();
  const rest = GARMENT.x + GARMENT.width / 2;
  await result
    .see((shot) => [shot.order(), shot.divider(), shot.zoom()])
    .toEqual([['after', 'before'], near(width * rest), near(1, 0.02)]);

  const [before, after] = await Promise.all(
    [0, 1].map((side) => page.getByTestId(`comparison-label-${side}`).boundingBox()),
  );
  expect(before.x).toBeGreaterThan(width / 2);
  expect(after.x).toBeLessThan(width / 4);
  expect((await result.handle.boundingBox()).x + 22).toEqual(near((await result.at(rest, 0)).x));

  await result.stage.press('ArrowRight');
  await result.see((shot) => shot.divider()).toEqual(near(width * (rest + 0.05)));
  await page.mouse.click(...Object.values(await result.at(0.8, 0.7)));
  await result.see((shot) => shot.divider()).toEqual(near(width * 0.8));
  await expect(result.stage).toHaveAttribute('aria-valuenow', '20');
});
