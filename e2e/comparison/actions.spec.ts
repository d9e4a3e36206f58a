import { text } from '../harness';
import { button, expect, near, test } from './result';

test('favourite, save, shop and HD work, on the photo that the result was made from', async ({
  page,
  result,
  shopper,
  server,
}) => {
  const { id, garmentIds, bodyPhotoId } = await result.make();
  const productUrl = `${server.url}/health`;
  await shopper.patch(`/garments/${garmentIds[0]}`, { productUrl });
  await shopper.addPhoto({}, { width: 900, height: 600, colour: '#ff0000' });
  const saved = async () => (await shopper.get(`/tryons/${id}`)).body;
  await result.visit({ id });
  await result.see((shot) => shot.order()).toEqual(['before', 'after']);
  await expect(text(page, /Exact size and fit are not guaranteed/)).toBeInViewport();

  await button(page, 'Add to favourites').click();
  await button(page, 'Save to wardrobe').click();
  await expect(button(page, 'In your wardrobe')).toBeDisabled();
  await expect.poll(saved).toMatchObject({ favorite: true, garments: [{ inWardrobe: true }] });

  const [shop] = await Promise.all([page.context().waitForEvent('page'), button(page, 'Shop').click()]);
  await expect(shop).toHaveURL(productUrl);
  await shop.close();

  await button(page, 'Try again in HD, 1 credit').click();
  await expect(page.getByRole('radio', { name: 'Top, HD' }).filter({ visible: true })).toBeVisible();
  await expect(result.handle).toBeVisible();
  await expect(button(page, /Try again in HD/)).toHaveCount(0);
  await result.see((shot) => [shot.spot(20, 200).side, shot.width / shot.height]).toEqual(['before', near(0.75, 0.01)]);
  expect((await shopper.get('/tryons')).body.items[0]).toMatchObject({ quality: 'hd', bodyPhotoId });
  expect(await shopper.credits()).toEqual({ balance: 3, reserved: 0 });

  await page.goBack();
  await expect(page).toHaveURL(new RegExp(id));
  await result.drawnBySkia();
  await result.see((shot) => shot.order()).toEqual(['before', 'after']);

  await test.step('once HD exists, it is compared for free, and not sold again', async () => {
    await expect(button(page, /Try again in HD/)).toHaveCount(0);
    await button(page, 'Fast vs. HD').click();
    await expect(result.labels).toHaveText(['AFast', 'BHD']);
    expect(await shopper.credits()).toEqual({ balance: 3, reserved: 0 });
  });
});
