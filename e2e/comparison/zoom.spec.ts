import { threads } from './pictures';
import { button, expect, GARMENT, near, test } from './result';

test('the wheel zooms about the pointer up to 6x, and a button frames the garment', async ({ page, result }) => {
  await result.open();
  const { width, height } = await result.look();
  await page.mouse.move(...Object.values(await result.at(0.7, 0.25)));

  await page.mouse.wheel(0, -300);
  await result.see((shot) => shot.zoom()).toEqual(near(2, 0.05));
  await page.mouse.wheel(0, -3000);
  await result.see((shot) => shot.zoom()).toEqual(near(6, 0.25));
  await result.see((shot) => shot.spot(0.7 * width, 0.25 * height)).toMatchObject({ x: near(0.7, 0.01) });

  await button(page, 'Show the whole picture').click();
  await result.see((shot) => shot.zoom()).toEqual(near(1, 0.02));

  await button(page, 'Zoom to the garment').click();
  const reach = (shot) => [shot.spot(0, height / 2).x, shot.spot(width - 1, height / 2).x, shot.divider()];
  const margin = 0.024;
  await result
    .see(reach)
    .toEqual([near(GARMENT.x - margin, 0.01), near(GARMENT.x + GARMENT.width + margin, 0.01), near(width / 2)]);
  await result.see((shot) => shot.spot(width / 4, height / 2).y).toEqual(near(GARMENT.y + GARMENT.height / 2, 0.01));
});

test('the wheel scrolls the page when there is nothing to zoom out of', async ({ page, result }) => {
  await page.setViewportSize({ width: 390, height: 600 });
  await result.visit(await result.make());
  await expect(result.handle).toBeVisible();
  await page.mouse.move(...Object.values(await result.at(0.5, 0.7)));
  await page.mouse.wheel(0, 60);
  await expect.poll(result.scrolled).toBe(60);
  await page.mouse.wheel(0, -60);
  await expect.poll(result.scrolled).toBe(0);
});

test('zoomed in, single pixels of the result show; zoomed out, they do not shimmer', async ({ page, result }) => {
  await result.open({ draw: threads });
  const contrast = (shot) => {
    const reds = shot.line('x').map(([x, y]) => shot.colour(x, y)[0]);
    return Math.max(...reds.slice(200, 300)) - Math.min(...reds.slice(200, 300));
  };
  await result.see(contrast).toBeLessThan(110);
  await page.mouse.move(...Object.values(await result.at(0.5, 0.5)));
  await page.mouse.wheel(0, -3000);
  await result.see(contrast).toBeGreaterThan(220);
});
