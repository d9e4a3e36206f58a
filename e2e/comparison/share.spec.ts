import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { map, read } from './pictures';
import { button, expect, near, test } from './result';

const SECRET = 'somebody@example.com';

const withMetadata = async (name, size) =>
  sharp(await map(name, size))
    .withExif({ IFD0: { Artist: SECRET } })
    .png()
    .toBuffer();

async function share(page, choice) {
  await button(page, 'Share').click();
  await button(page, choice).click();
}

async function download(page, choice) {
  const [saved] = await Promise.all([page.waitForEvent('download'), share(page, choice)]);
  const bytes = await readFile(await saved.path());
  const { format, exif, xmp, iptc, comments } = await sharp(bytes).metadata();
  expect({ format, exif, xmp, iptc, comments }).toEqual({ format: 'jpeg' });
  expect(bytes.includes(SECRET)).toBe(false);
  return { name: saved.suggestedFilename(), ...(await read(bytes)) };
}

test('without a share sheet it downloads the result or the labelled pair, bare of metadata', async ({
  page,
  result,
}) => {
  await result.visit(await result.make({ draw: withMetadata }));

  const single = await download(page, 'Share the result');
  expect(single).toMatchObject({ name: 'try-on.jpg', width: 768, height: 1024 });
  expect(single.spot(50, 60)).toEqual({ side: 'after', x: near(50 / 768, 0.01), y: near(60 / 1024, 0.01) });

  const pair = await download(page, 'Share before and after');
  expect(pair).toMatchObject({ name: 'try-on-comparison.jpg', width: 2 * 768 + 8, height: 1024 });
  expect(pair.order()).toEqual(['before', 'after']);
  for (const left of [0, 776]) {
    const throughLabel = Array.from({ length: 110 }, (_, x) => pair.colour(left + 45 + x, 962)[0]);
    expect(Math.max(...throughLabel)).toBeGreaterThan(220);
  }

  await test.step('with a sheet, that gets the file and nothing else', async () => {
    await page.evaluate(() => {
      navigator.canShare = () => true;
      navigator.share = async ({ files, ...rest }) => void (window.shared = [rest, files[0].name, files[0].type]);
    });
    await share(page, 'Share the result');
    await expect.poll(() => page.evaluate('window.shared')).toEqual([{}, 'try-on.jpg', 'image/jpeg']);
  });
});
