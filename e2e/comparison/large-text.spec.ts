import { expect, test } from './result';

test.use({ viewport: { width: 320, height: 568 } });

test('large text and long names stay inside a small screen', async ({ page, result, shopper }) => {
  const name = 'Oversized double-breasted coat in recycled wool with a belt';
  const tryOn = await result.make({ fields: { name } });
  await shopper.patch(`/garments/${tryOn.garmentIds[0]}`, { productUrl: 'https://shop.example/coat' });
  await shopper.tryOn(await shopper.addGarment({}, { name: `Another ${name}` }));
  await result.visit(tryOn);
  await page.addStyleTag({ content: '[dir=auto]:not([aria-hidden]) { zoom: 1.6 }' });
  await result.choose(`Another ${name}, Fast`);
  await expect(result.stage.getByTestId('comparison-label-0')).toContainText('Another');
  await expect(result.stage).toBeInViewport({ ratio: 1 });

  const boxesOf = (locator) => locator.evaluateAll((all) => all.map((one) => one.getBoundingClientRect().toJSON()));
  await expect(async () => {
    const [first, second] = await boxesOf(result.labels);
    expect(second.left - first.right, 'room for the face').toBeGreaterThan(30);
  }).toPass();
  const buttons = await boxesOf(page.getByRole('button'));
  expect(buttons.length).toBeGreaterThan(8);
  for (const { left, right, width, height } of buttons) {
    expect(Math.min(left, 320 - right)).toBeGreaterThanOrEqual(0);
    expect(Math.min(width, height)).toBeGreaterThanOrEqual(44);
  }
});

test('a choice brings the picture back, even before the page has heard of the scroll', async ({
  page,
  result,
  shopper,
}) => {
  const tryOn = await result.make();
  await shopper.tryOn(await shopper.addGarment({}, { name: 'Coat' }));
  await result.visit(tryOn);
  await result.drawnBySkia();
  await page.getByRole('radio', { name: 'Coat, Fast' }).evaluate((tile) => {
    tile.scrollIntoView();
    tile.click();
  });
  await expect(result.stage.getByTestId('comparison-label-0')).toContainText('Coat');
  await expect(result.stage).toBeInViewport({ ratio: 1 });
});
