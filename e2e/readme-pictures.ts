// Takes the README's screenshots, with the real engine and our drawn samples: npx tsx e2e/readme-pictures.ts
import { mkdir } from 'node:fs/promises';
import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { drawFigure } from '../engine/samples/figure';
import { drawGarment } from '../engine/samples/garments';
import { packagePath } from '../server/paths';
import { Client } from '../server/test/client';
import { button, choosePicture } from './harness';
import config from './playwright.config';
import { startServer } from './server';

const FOLDER = packagePath('docs/pictures');
const WARDROBE = {
  skirt: 'Checked skirt',
  jeans: 'Blue jeans',
  jacket: 'Camel jacket',
  longSleeve: 'Striped top',
  dress: 'Dotted dress',
};

async function photograph(page, shopper) {
  async function save(name) {
    await page.waitForLoadState('networkidle');
    await page.waitForTimeout(4000);
    await sharp(await page.screenshot())
      .png({ palette: true })
      .toFile(`${FOLDER}/${name}.png`);
  }

  await shopper.upload('/photos', await drawFigure({ width: 1200 }));
  const tryOns = [];
  for (const [kind, name] of Object.entries(WARDROBE)) {
    const { body: garment } = await shopper.upload('/garments', await drawGarment(kind), { name, inWardrobe: true });
    if (kind !== 'jeans') tryOns.push(await shopper.tryOn(garment));
  }
  const failed = tryOns.find(({ errorCode }) => errorCode);
  if (failed) throw new Error(`${failed.garments[0].name} failed with ${failed.errorCode}\n${server.output()}`);
  await page.addInitScript((token) => localStorage.setItem('session', token), shopper.token);

  await page.goto(`/app/result/${tryOns.at(-1).id}`);
  await save('result');
  await page.goto('/app/try-on');
  await save('try-on');

  await page.goto('/app/wardrobe');
  await button(page, /^Build an outfit/).click();
  for (const name of ['Blue jeans', 'Camel jacket', 'Striped top']) await page.getByRole('checkbox', { name }).click();
  await page.getByTestId('grid').evaluate((grid) => grid.scrollTo(0, 0));
  await save('wardrobe');

  await page.goto('/app/finder');
  await choosePicture(page, button(page, 'Upload a screenshot'), await drawGarment('tShirt', { colour: '#2a8a74' }));
  await button(page, 'Search').click();
  await button(page, 'Try on').first().waitFor({ timeout: 300_000 });
  await save('finder');
}

await mkdir(FOLDER, { recursive: true });
const server = await startServer('real');
try {
  const { launchOptions, viewport, locale } = config.use;
  const browser = await chromium.launch(launchOptions);
  const page = await browser.newPage({ viewport, locale, baseURL: server.url, deviceScaleFactor: 1.5 });
  await photograph(page, await Client.signIn(server.url, server.output)).finally(() => browser.close());
} finally {
  await server.stop();
}
