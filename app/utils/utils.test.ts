import { darkColors, lightColors } from '../constants/theme';
import { dragCrop, gripAt, growCrop, toPixels } from './crop';
import { formatPrice } from './format';
import { bestLocale } from './locale';
import { serializeWithin } from './offlineCache';
import { checkServerAddress } from './serverAddress';
import { WHOLE_PICTURE } from './shapes';
import { digitsOf, holdsWebLink, sameWord } from './typedText';

test.each([
  [['pt-BR'], 'pt'],
  [['zh-TW'], 'zh-Hant'],
  [['zh-Hans-HK'], 'zh-Hans'],
  [['zh'], 'zh-Hans'],
  [['no-NO'], 'nb'],
  [['iw_IL'], 'he'],
  [['is-IS', 'da-DK'], 'da'],
  [['th'], 'en'],
])('the device languages %j give %s', (tags, locale) => expect(bestLocale(tags)).toBe(locale));

test.each([
  ['http://192.168.1.5:3000', { release: false, web: false }, { address: 'http://192.168.1.5:3000' }],
  ['http://192.168.1.5:3000', { release: true, web: true }, { problem: 'insecure' }],
  ['http://localhost:3000', { release: true, web: false }, { problem: 'insecure' }],
  ['http://127.0.0.1:3000', { release: true, web: true }, { address: 'http://127.0.0.1:3000' }],
  ['http://localhost.shop.example', { release: true, web: true }, { problem: 'insecure' }],
  [' tryon.example/api/ ', { release: true, web: false }, { address: 'https://tryon.example/api' }],
  ['ftp://tryon.example', { release: false, web: false }, { problem: 'invalid' }],
  ['', { release: false, web: false }, { problem: 'invalid' }],
])('the server address %j in %j', (text, build, verdict) => expect(checkServerAddress(text, build)).toEqual(verdict));

test('typed text is read as it was meant', () => {
  expect(['123 456', '١٢٣٤٥٦', '１２３-４５６'].map(digitsOf)).toEqual(Array(3).fill('123456'));
  expect(['See HTTPS://shop.example/a!', 'shop.example', 'https://'].map(holdsWebLink)).toEqual([true, false, false]);
  expect([sameWord('sil ', 'SİL'), sameWord('löschen', 'LÖSCHEN'), sameWord('', 'DELETE')]).toEqual([
    true,
    true,
    false,
  ]);
});

test('prices follow the language, and survive a missing currency', () => {
  expect(formatPrice(1299.5, 'EUR', 'de')).toBe('1.299,50\u00a0€');
  expect(formatPrice(1299.5, null, 'en')).toBe('1,299.50');
});

describe('the crop', () => {
  test('stays inside the picture whatever is dragged, and wherever', () => {
    const size = { width: 333, height: 1001 };
    const distances = [-2, -0.333, 0.0007, 0.61, 2];
    let area = WHOLE_PICTURE;
    for (const grip of [-1, 0, 1].flatMap((x) => [-1, 0, 1].map((y) => ({ x, y })))) {
      for (const by of distances.flatMap((x) => distances.map((y) => ({ x, y })))) {
        area = dragCrop(area, grip, by);
        const { originX, originY, width, height } = toPixels(area, size);
        expect(Math.min(area.width, area.height)).toBeGreaterThan(0.099);
        expect(
          Math.min(originX, originY, size.width - originX - width, size.height - originY - height),
        ).toBeGreaterThanOrEqual(0);
      }
    }
  });

  test('is held by a corner, an edge or its middle', () => {
    const at = (x, y) =>
      gripAt({ x: 0.25, y: 0.25, width: 0.5, height: 0.5 }, { width: 400, height: 400 }, { x, y }, 22);
    expect([at(85, 110), at(310, 200), at(200, 200)]).toEqual([
      { x: -1, y: -1 },
      { x: 1, y: 0 },
      { x: 0, y: 0 },
    ]);
  });

  test('shrinks about its middle for a screen reader', () => {
    expect(growCrop(WHOLE_PICTURE, -0.25)).toEqual({ x: 0.25, y: 0.25, width: 0.5, height: 0.5 });
  });
});

test('a cache too long to store loses its oldest pages, and never its newest', () => {
  const pages = Array.from({ length: 30 }, (_, page) => ({ items: [`${page}`.padEnd(1000)] }));
  const client = {
    clientState: { queries: [{ state: { data: { pages, pageParams: pages.map((_, page) => page) } } }] },
  };
  const kept = (limit) => JSON.parse(serializeWithin(client, limit)).clientState.queries[0].state.data.pageParams;
  expect(kept(50_000)).toHaveLength(30);
  expect(kept(5000)).toEqual([0, 1, 2]);
});

test.each([
  ['light', lightColors],
  ['dark', darkColors],
])('text keeps a contrast of 4.5 in the %s', (_, colors) => {
  const luminance = (hex) =>
    [0.2126, 0.7152, 0.0722].reduce((sum, weight, channel) => {
      const value = parseInt(hex.slice(1 + 2 * channel, 3 + 2 * channel), 16) / 255;
      return sum + weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
    }, 0.05);
  const pairs = [
    ['onPrimary', 'primary'],
    ['text', 'tip'],
    ['text', 'fill'],
    ['secondary', 'fill'],
    ['destructive', 'destructiveTint'],
    ...['text', 'secondary', 'primaryText', 'success', 'destructive'].flatMap((text) =>
      ['page', 'card', 'well', 'primaryTint'].map((ground) => [text, ground]),
    ),
  ];
  const faint = pairs.filter((pair) => {
    const both = pair.map((name) => luminance(colors[name]));
    return Math.max(...both) / Math.min(...both) < 4.5;
  });
  expect(faint).toEqual([]);
});
