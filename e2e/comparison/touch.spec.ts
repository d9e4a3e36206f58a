import { button, expect, near, test } from './result';

test.use({ hasTouch: true, isMobile: true, viewport: { width: 390, height: 700 } });

test('the first movement decides between the divider and the page', async ({ page, result }) => {
  await result.open();
  const fingers = await result.fingers();
  const { at } = result;
  const { width, height } = await result.look();

  await fingers.drag(await at(0.9, 0.8), await at(0.7, 0.78), await at(0.6, 0.2));
  await result.see((shot) => shot.divider()).toEqual(near(width * 0.6));
  expect(await result.scrolled()).toBe(0);

  await test.step('the handle does not jump under a finger that takes it off centre', async () => {
    await fingers.drag(await at(0.64, 0.5), await at(0.44, 0.5));
    await result.see((shot) => shot.divider()).toEqual(near(width * 0.4, 1.5));
  });

  await page.touchscreen.tap(...Object.values(await at(0.75, 0.7)));
  await result.see((shot) => shot.divider()).toEqual(near(width * 0.75));

  await test.step('from top to bottom, an upright drag is the divider’s', async () => {
    // The browser learns whose a swipe is only with the next frame, so each mode is seen before it is touched.
    await result.choose('Slide up and down');
    await result.see((shot) => shot.divider('y')).toEqual(near(height * 0.6));
    await fingers.drag(await at(0.2, 0.8), await at(0.2, 0.3));
    await result.see((shot) => shot.divider('y')).toEqual(near(height * 0.3));
    expect(await result.scrolled()).toBe(0);
    await result.choose('Slide left and right');
    await result.see((shot) => shot.divider()).toEqual(near(width * 0.35));
  });

  await fingers.drag(await at(0.7, 0.8), await at(0.72, 0.6), await at(0.1, 0.55));
  await expect.poll(result.scrolled).toBeGreaterThan(40);
  await expect(result.stage).toHaveAttribute('aria-valuenow', '35');
});

test('fingers pinch, pan within bounds and double-tap, and the divider still works', async ({ page, result }) => {
  await result.open();
  const fingers = await result.fingers();
  const { at } = result;
  const { width, height } = await result.look();
  const spot = (x, y) => (shot) => shot.spot(x * width, y * height);
  const shows = (side, x, y) => ({ side, x: near(x, 0.01), y: near(y, 0.01) });

  await fingers.pinch(await at(0.6, 0.3), 60, 180);
  await expect(button(page, 'Show the whole picture')).toBeVisible();
  await result.see((shot) => shot.zoom()).toEqual(near(3, 0.1));
  await result.see(spot(0.6, 0.3)).toEqual(shows('after', 0.6, 0.3));

  await fingers.drag(await at(0.8, 0.7), await at(0.8, 0.4));
  await result.see(spot(0.6, 0.3)).toEqual(shows('after', 0.6, 0.4));
  await result.see(spot(0.15, 0.3)).toEqual(shows('before', 0.45, 0.4));
  expect(await result.scrolled()).toBe(0);

  await fingers.drag(await at(0.35, 0.7), await at(0.8, 0.7));
  await result.see((shot) => shot.divider()).toEqual(near(width * 0.8, 1.5));
  await result.see(spot(0.6, 0.3)).toEqual(shows('before', 0.6, 0.4));

  for (let time = 0; time < 2; time++) await fingers.drag(await at(0.05, 0.15), await at(0.95, 0.95));
  await result.see(spot(0.03, 0.15)).toEqual(shows('before', 0.01, 0.05));

  // A loaded machine cannot deliver two taps in time, so time stands still for them.
  await page.evaluate('Date.now = () => 0');
  const doubleTap = async (point) => {
    for (let time = 0; time < 2; time++) await page.touchscreen.tap(point.x, point.y);
  };
  await doubleTap(await at(0.3, 0.7));
  await result.see((shot) => [shot.zoom(), shot.divider()]).toEqual([near(1, 0.02), near(width * 0.8, 1.5)]);
  await doubleTap(await at(0.3, 0.7));
  await result.see((shot) => [shot.zoom(), shot.divider()]).toEqual([near(3, 0.1), near(width * 0.8, 1.5)]);
  await result.see(spot(0.3, 0.7)).toEqual(shows('before', 0.3, 0.7));
});
