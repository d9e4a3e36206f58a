import { read } from './pictures';
import { expect, near, test } from './result';

test('the keyboard works it, and a screen reader hears its value', async ({ page, result }) => {
  await result.open();
  const slider = page.getByRole('slider', { name: 'Before and after comparison' });
  const { width, height } = await result.look();
  const press = async (...keys) => {
    for (const key of keys) await page.keyboard.press(key);
  };

  await page.getByRole('button', { name: 'Share' }).focus();
  await press('Tab');
  await expect(slider).toBeFocused();
  const { x, y } = await result.at(0, 0.5);
  const beside = await read(await page.screenshot({ clip: { x: x - 2, y, width: 2, height: 1 } }));
  expect(Math.min(...beside.colour(0, 0), ...beside.colour(1, 0)), 'the focus ring').toBeLessThan(100);
  await expect(slider).toHaveAttribute('aria-valuetext', 'Before 35%, After 65%');

  await press('ArrowRight', 'ArrowRight', 'ArrowUp', 'ArrowLeft');
  await expect(slider).toHaveAttribute('aria-valuenow', '45');
  await result.see((shot) => shot.divider()).toEqual(near(width * 0.45));

  await press('End', 'ArrowRight');
  await expect(slider).toHaveAttribute('aria-valuenow', '100');
  await press('Home', 'PageUp');
  await result.see((shot) => shot.divider()).toEqual(near(width * 0.25));
  expect(await result.scrolled()).toBe(0);

  await press('+', '+', '+', '-', 'Shift+ArrowRight');
  await result.see((shot) => shot.zoom()).toEqual(near(2.25, 0.06));
  await result.see((shot) => shot.spot(width / 2, height / 2).x).toEqual(near(0.5 + 48 / width / 2.25, 0.01));
  await press('0');
  await result.see((shot) => shot.zoom()).toEqual(near(1, 0.02));

  await result.choose('Slide up and down');
  await expect(slider).toHaveAttribute('aria-orientation', 'vertical');
  await slider.press('ArrowDown');
  await result.see((shot) => shot.divider('y')).toEqual(near(height * 0.65));

  await result.choose('Press and hold to compare');
  await result.stage.focus();
  await page.keyboard.down('Space');
  await result.see((shot) => shot.order()).toEqual(['before']);
  await page.keyboard.up('Space');
  await result.see((shot) => shot.order()).toEqual(['after']);

  const original = page.getByRole('switch', { name: 'Before' });
  await original.dispatchEvent('click');
  await expect(original).toBeChecked();
});
