import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { useShop } from '../links/test/shop';
import { installation } from '../test/command';
import { feedOf, swatch } from './test/stock';

const shop = useShop();
const allowed = { FETCH_ALLOW_IPS: '127.0.0.1' };

test('an import beside a running server is found by its next search', async () => {
  const tryon = await installation();
  const feed = await feedOf(shop, [
    { id: 'red', colour: '#f00' },
    { id: 'free', colour: '#f00', price: 0 },
  ]);
  const shopper = await (await tryon.serve()).signIn();

  const { code, output } = await tryon.run(
    ['import', shop.serve('/feed.csv.gz', gzipSync(feed)), '--store', 'North'],
    allowed,
  );
  expect(output).toContain('1/1');
  expect(output).toContain('Skipped row 3: the price is zero');
  expect(output).toContain('North: 1 products (1 added, 0 updated, 0 unchanged), 0 removed, 1 rows skipped.');
  expect(code).toBe(0);
  expect((await shopper.upload('/search', await swatch('#f00'))).body.hits).toMatchObject([
    { store: 'North', title: 'Product red' },
  ]);
});

test('a failed import exits with its cause', async () => {
  const tryon = await installation();
  const file = join(tryon.folder, 'feed.csv');
  await writeFile(file, await feedOf(shop, [{ id: 'red', colour: '#f00' }]));
  const failures = [
    [[`${file}.gone`], 'there is no such file'],
    [[`${shop.url}/feed.csv`], 'the address is private'],
    [[file, '--currency', 'euros'], '"euros" is not a code'],
    [[file], 'no product that can be imported'],
  ];
  const runs = await Promise.all(failures.map(([args]) => tryon.run(['import', ...args, '--store', 'North'])));
  expect(runs).toEqual(failures.map(([, cause]) => ({ code: 1, output: expect.stringContaining(cause) })));
});
