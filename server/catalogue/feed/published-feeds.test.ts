import { existsSync, readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { packagePath } from '../../paths';
import { readFeed } from './read-feed';

const folder = packagePath('../shared/data/feeds');

test('feeds as shops publish them give their products', ({ skip }) => {
  skip(!existsSync(folder), `${folder} is missing`);
  const { feeds } = JSON.parse(readFileSync(`${folder}/expected.json`, 'utf8'));
  for (const [file, { distinctProducts, distinctTitles, distinctBy, firstProduct }] of Object.entries(feeds)) {
    const { looks, skipped } = readFeed(readFileSync(`${folder}/${file}`), {
      currency: 'CHF',
      shopUrl: 'https://shop.example',
    });
    const { title, price, currency, link, image } = firstProduct;
    // Where no column groups the sizes, each has an id of its own.
    const expected = distinctBy.includes('no group column') ? distinctTitles : distinctProducts;

    expect(
      skipped.filter(({ reason }) => reason !== 'the price is zero'),
      file,
    ).toEqual([]);
    expect(new Set(looks.map(({ product }) => product)).size + skipped.length, file).toBe(expected);
    expect(
      looks.find(({ imageUrl }) => imageUrl === image),
      file,
    ).toMatchObject({ title, price, currency: currency ?? 'CHF', ...(link && { productUrl: link }) });
  }
});
