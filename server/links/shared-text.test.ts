import { expect, test } from 'vitest';
import { linkIn } from './shared-text';

test.each([
  ['  https://shop.example/p/1?v=2#top\n', 'https://shop.example/p/1?v=2#top'],
  ['HTTPS://Shop.Example/Dress', 'https://shop.example/Dress'],
  ['Look at this: https://shop.example/p/1. So nice!', 'https://shop.example/p/1'],
  ['Seen on Shop.com (https://shop.example/p/dress_(red))', 'https://shop.example/p/dress_(red)'],
  ['Dress, €39\nhttp://127.0.0.1:8080/p?a=1&b=2', 'http://127.0.0.1:8080/p?a=1&b=2'],
  ['快来看看https://shop.example/p/1，很好看', 'https://shop.example/p/1'],
  ['https://shop.example/robe-d-été', 'https://shop.example/robe-d-%C3%A9t%C3%A9'],
  ['www.example.com/p/1', 'https://www.example.com/p/1'],
  ['See https://go.example/?to=https://shop.example/p now', 'https://go.example/?to=https://shop.example/p'],
])('finds the link in %j', (pasted, link) => {
  expect(linkIn(pasted)).toBe(link);
});

test.each(['a red dress', 'ftp://example.com/a', 'javascript:alert(1)', 'me@example.com', 'https://'])(
  'finds none in %j',
  (pasted) => {
    expect(linkIn(pasted)).toBeUndefined();
  },
);
