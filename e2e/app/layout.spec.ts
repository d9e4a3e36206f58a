import { readFileSync } from 'node:fs';
import { Locale } from '@tryon/contract';
import sharp from 'sharp';
import { picture } from '../../server/test/orders';
import { button, choosePicture, expect, test, text } from '../harness';
import { expectLoaded, offer, tab } from './steps';

test.use({ engine: 'stand-in', viewport: { width: 320, height: 568 } });

const textsOf = (locale) =>
  JSON.parse(readFileSync(new URL(`../../app/locales/${locale}.json`, import.meta.url), 'utf8'));

/** Controls that are too small for a thumb or have no name, and labels that are cut or stick out of them. */
const faultyControls = (page) =>
  page
    .locator('[role=button], [role=tab], [role=radio]')
    .filter({ visible: true })
    .evaluateAll((controls) =>
      controls.flatMap((control) => {
        const box = control.getBoundingClientRect();
        const spills = [...control.querySelectorAll('[dir=auto]:not([aria-hidden])')].some((label) => {
          const { left, right } = label.getBoundingClientRect();
          return label.scrollWidth > label.clientWidth + 1 || left < box.left - 1 || right > box.right + 1;
        });
        return spills || !control.ariaLabel || Math.min(box.width, box.height) < 43.5
          ? [control.ariaLabel ?? control.outerHTML]
          : [];
      }),
    );

test('every language fits the tabs of a small phone, and two run right to left', async ({ page, shopper }) => {
  await shopper.addPhoto();
  await shopper.addGarment({}, { inWardrobe: true });
  await page.goto('/app/profile');
  let texts = textsOf('en');
  for (const [place, locale] of Locale.options.entries()) {
    await button(page, new RegExp(`^${texts.profile.language},`)).click();
    await page.getByRole('radio').nth(place).click();
    texts = textsOf(locale);
    for (const label of [texts.tabs.home, texts.tabs.wardrobe, texts.tabs.profile]) {
      await tab(page, label).click();
      expect.soft(await faultyControls(page), `${locale}: ${label}`).toEqual([]);
    }
    const home = await tab(page, texts.tabs.home).boundingBox();
    expect(home.x > 160).toBe(['ar', 'he'].includes(locale));
  }
});

test('a small phone shows what to decide on, and the button for it, without scrolling', async ({
  page,
  shopper,
  shop,
}) => {
  await shopper.addPhoto();
  await page.goto('/');
  await choosePicture(
    page,
    button(page, /^Gallery/),
    await picture({ alternatives: ['outerwear', 'bottoms', 'shoes'] }),
  );
  for (const part of [page.getByRole('radio', { name: 'Shoes' }), button(page, 'Try on')]) {
    await expect(part).toBeInViewport({ ratio: 1 });
  }

  await page.goto('/app/link/tryOn');
  await page.getByRole('textbox').fill(offer(shop, 'Oversized double-breasted coat in recycled wool', await picture()));
  await button(page, 'Find product').click();
  await expect(text(page, '€24.90')).toBeInViewport({ ratio: 1 });
});

test('a body photo shows in its own shape, and stays in place when its check ends', async ({ page, shopper }) => {
  await page.goto('/');
  const held = new Promise((resolve) => page.route('**/photos', resolve));
  await choosePicture(page, button(page, 'Choose from gallery'), await picture({}, { width: 900, height: 600 }));
  const photo = page.getByRole('img', { name: 'Your photo' });
  await expectLoaded(photo);
  await expect.poll(() => photo.evaluate((image) => image.width / image.height)).toBeCloseTo(1.5, 1);
  const place = await photo.boundingBox();
  await (await held).continue();
  await expect(text(page, 'Ready')).toBeVisible();
  expect(await photo.boundingBox()).toEqual(place);
  expect((await shopper.get('/me')).body.bodyPhoto).toMatchObject({ width: 900 });
});

test('the crop box follows the mouse, and only what it frames is searched', async ({ page, shopper }) => {
  await shopper.addPhoto();
  await page.goto('/app/finder');
  await choosePicture(page, button(page, 'Upload a screenshot'), await picture({}, { width: 800, height: 800 }));
  const { x, y, width, height } = await page.getByRole('slider', { name: 'Crop area' }).boundingBox();
  await page.mouse.move(x + width, y + height);
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + height, { steps: 4 });
  await page.mouse.up();
  const answer = page.waitForResponse('**/search', { timeout: 100_000 });
  await button(page, 'Search').click();
  const searched = await sharp((await shopper.get((await (await answer).json()).thumbnailUrl)).body).metadata();
  expect(searched.width / searched.height).toBeCloseTo(0.5, 1);
});
