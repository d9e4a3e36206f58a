import { map } from './pictures';
import { button, expect, test } from './result';

test('either side can be another try-on of the same photo', async ({ page, result, shopper }) => {
  await shopper.addPhoto();
  await shopper.tryOn(await shopper.addGarment({}, { name: 'On an older photo' }));
  const shirt = await result.make({ fields: { name: 'Shirt' } });
  const shirtInHd = await shopper.tryOn(shirt.garments, 'hd');
  const coat = await shopper.tryOn(await shopper.addGarment({}, { name: 'Coat' }));
  await shopper.tryOn(await shopper.addGarment({ dress: 'engine_failed' }, { name: 'Failed' }));
  for (const { resultUrl } of [shirtInHd, coat]) await result.serve(resultUrl, await map('other', shirt));
  await result.visit(shirt);
  await result.drawnBySkia();

  async function expectSides([first, second], pictures) {
    await expect(result.labels).toHaveText([`A${first}`, `B${second}`]);
    await result.see((shot) => shot.order()).toEqual(pictures);
  }

  const strip = page.getByRole('radiogroup', { name: 'Compare try-ons' });
  await expect(strip.getByRole('radio')).toHaveCount(4);
  for (const part of [result.stage, strip]) await expect(part).toBeInViewport({ ratio: 1 });
  await result.choose('Shirt, HD');
  await expectSides(['HD', 'Fast'], ['other', 'after']);
  await result.choose('Coat, Fast');
  await expectSides(['Coat', 'Shirt'], ['other', 'after']);

  await result.choose('B');
  await result.choose('Coat, Fast');
  await expectSides(['Shirt', 'Coat'], ['after', 'other']);
  await button(page, 'Add to favourites').click();
  await expect.poll(async () => (await shopper.get(`/tryons/${coat.id}`)).body.favorite).toBe(true);

  await result.choose('Original');
  await expectSides(['After', 'Before'], ['after', 'before']);
  await expect(button(page, 'Add to favourites')).toBeVisible();
});
