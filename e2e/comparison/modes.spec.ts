import { BLUES } from './pictures';
import { expect, GARMENT, near, test } from './result';

/** Above the pictures, side by side. */
const LABEL_BAND = 40;

test('each mode shows both pictures its own way, and the choice is remembered', async ({ page, result }) => {
  await result.open();
  const { width, height } = await result.look();
  const moveTo = async (x, y) => page.mouse.move(...Object.values(await result.at(x, y)));

  await result.choose('Slide up and down');
  await result.see((shot) => shot.divider('y')).toEqual(near(height * (GARMENT.y + GARMENT.height / 2)));
  await result.see((shot) => shot.order('y')).toEqual(['before', 'after']);

  await result.choose('Fade');
  const blue = (shot) => shot.colour(width * 0.1, height * 0.25)[2];
  await result.see(blue).toEqual(near((BLUES.before + BLUES.after) / 2, 2));
  await moveTo(0.5, 0.3);
  await page.mouse.down();
  await moveTo(0.99, 0.3);
  await result.see(blue).toBe(BLUES.after);
  await moveTo(0.01, 0.3);
  await result.see(blue).toBe(BLUES.before);
  await page.mouse.up();

  await result.choose('Press and hold to compare');
  await result.see((shot) => shot.order()).toEqual(['after']);
  await moveTo(0.5, 0.3);
  await page.mouse.down();
  await moveTo(0.6, 0.6);
  await result.see((shot) => shot.order()).toEqual(['before']);
  await page.mouse.up();
  await result.see((shot) => shot.order()).toEqual(['after']);

  await result.choose('Side by side');
  await page.reload();
  await expect(page.getByRole('radio', { name: 'Side by side' })).toBeChecked();
  const middles = (shot) => [0.25, 0.75].map((x) => shot.spot(width * x, (height + LABEL_BAND) / 2));
  const bothShow = (x) => ['before', 'after'].map((side) => ({ side, x: near(x, 0.01), y: near(0.5, 0.01) }));
  await result.drawnBySkia();
  await result.see(middles).toEqual(bothShow(GARMENT.x + GARMENT.width / 2));

  await moveTo(0.9, 0.5);
  await page.mouse.down();
  await moveTo(0.6, 0.5);
  await result.see(middles).toEqual(bothShow(GARMENT.x + GARMENT.width / 2 + (0.3 * height) / (height - LABEL_BAND)));
});
