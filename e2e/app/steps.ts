import { expect } from '../harness';

export const tab = (page, name) => page.getByRole('tab', { name, exact: true });

export const expectLoaded = (image) =>
  expect.poll(() => image.first().evaluate((img) => img.naturalWidth)).toBeGreaterThan(0);

export const expectResult = (page) => expect(page.getByTestId('comparison-handle')).toBeVisible();
