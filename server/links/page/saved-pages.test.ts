import { existsSync, readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { packagePath } from '../../paths';
import { readPage } from './read-page';

const folder = packagePath('../shared/data/pages');
const withoutScheme = (address) => new URL(address).href.replace(/^https?:/, '');

const isRight = (read, right) =>
  right.isProduct
    ? [right.title, ...right.otherAcceptableTitles].includes(read?.title) &&
      [right.image, ...right.otherAcceptableImages].map(withoutScheme).includes(withoutScheme(read.imageUrl)) &&
      read.price === right.price &&
      read.currency === right.currency
    : read === undefined;

test('saved shop pages are read rightly, and never with a wrong price', ({ skip }) => {
  skip(!existsSync(folder), `${folder} is missing`);
  const { pages } = JSON.parse(readFileSync(`${folder}/expected.json`, 'utf8'));
  const results = Object.entries(pages).map(([file, right]) => {
    const read = readPage({ url: right.url, bytes: gunzipSync(readFileSync(`${folder}/${file}`)) });
    return { file, right: isRight(read, right), wrongPrice: ![undefined, null, right.price].includes(read?.price) };
  });
  expect(results.filter(({ wrongPrice }) => wrongPrice)).toEqual([]);
  expect(results.filter(({ right }) => right).length).toBeGreaterThanOrEqual(30);
});
