import { picture } from '../../server/test/orders';
import { button, choosePicture, expect, newEmail, test, text } from '../harness';
import { tab } from './steps';

test.use({ engine: 'stand-in' });

test('the right code can be typed straight over a wrong one', async ({ page, server }) => {
  await page.goto('/app/sign-in');
  const since = server.output().length;
  await page.getByRole('textbox').fill(newEmail());
  await expect(button(page, 'Send code')).toBeEnabled();
  await page.keyboard.press('Enter');
  const code = await server.printed(/Sign-in code for \S+: (\d{6})/, since);
  await expect(page.getByRole('textbox', { name: '6-digit code' })).toBeFocused();
  await page.keyboard.type(code === '000000' ? '111111' : '000000');
  await expect(text(page, "That code isn't right.")).toBeVisible();
  await page.keyboard.type(code);
  await expect(button(page, 'Choose from gallery')).toBeVisible();
});

test('Space chooses, and Tab never reaches a tab that is not open', async ({ page, shopper }) => {
  await shopper.addPhoto();
  await page.goto('/');
  const hd = page.getByRole('radio', { name: 'HD' });
  await hd.press('Space');
  await expect(hd).toBeChecked();

  await tab(page, 'Finder').press('Space');
  await expect(button(page, 'Upload a screenshot')).toBeVisible();
  const reached = [];
  for (let stop = 0; stop < 8; stop++) {
    await page.keyboard.press('Tab');
    reached.push(await page.evaluate(() => document.activeElement.ariaLabel));
  }
  expect(reached).toContain('Upload a screenshot');
  expect(reached).not.toContain('History');
});

test('arrows resize the crop box, and move it with Shift', async ({ page, shopper }) => {
  await shopper.addPhoto();
  await page.goto('/app/finder');
  await choosePicture(page, button(page, 'Upload a screenshot'), await picture());
  const box = page.getByRole('slider', { name: 'Crop area' });
  const whole = await box.boundingBox();
  await box.press('ArrowDown');
  await expect(box).toHaveAttribute('aria-valuenow', '81');
  await box.press('Shift+ArrowLeft');
  await expect.poll(async () => (await box.boundingBox()).x).toBeCloseTo(whole.x, 0);
});
