import { describe, expect, test } from 'vitest';
import { readFeed } from './read-feed';

const S = 'https://shop.example';
const EXPORT = { currency: 'EUR', shopUrl: `${S}/` };
const csv = (rows, delimiter = ',', lineEnd = '\n') =>
  rows
    .map((row) =>
      row
        .map((cell) =>
          /["\n]/.test(cell) || String(cell).includes(delimiter) ? `"${cell.replaceAll('"', '""')}"` : cell,
        )
        .join(delimiter),
    )
    .join(lineEnd);
const read = (content, options = {}) => readFeed(Buffer.from(content), options);
const offers = (content, options) =>
  read(content, options).looks.map(({ title, price, currency, productUrl, imageUrl }) => [
    title,
    price,
    currency,
    productUrl.replace(S, ''),
    imageUrl.replace(S, ''),
  ]);

const GOOGLE = [
  ['id', 'item_group_id', 'title', 'link', 'image_link', 'price'],
  ['1-s', '1', 'Robe d’été, très légère', `${S}/1`, `${S}/1.jpg`, '1299.50 EUR'],
  ['1-m', '1', 'Robe d’été, très légère', `${S}/1`, `${S}/1.jpg`, '1399.50 EUR'],
  ['2', '', 'Shorts 5" & belt', `${S}/2?a=1&b=2`, `${S}/2.jpg`, '39.90 EUR'],
];
const EXPECTED = [
  ['Robe d’été, très légère', 1299.5, 'EUR', '/1', '/1.jpg'],
  ['Shorts 5" & belt', 39.9, 'EUR', '/2?a=1&b=2', '/2.jpg'],
];
const [HEADER, ...ROWS] = GOOGLE;

describe('a table gives the same products', () => {
  const withCommas = GOOGLE.map((row) => row.with(5, row[5].replace('.', ',').replace(/^1(\d{3})/, '1.$1')));
  const windows1252 = Buffer.from(csv(GOOGLE).replaceAll('’', '\x92'), 'latin1');
  test.each([
    ['as written', csv(GOOGLE)],
    ['with semicolons and decimal commas', csv(withCommas, ';', '\r\n')],
    ['with tabs, in UTF-16', Buffer.from(`\ufeff${csv(GOOGLE, '\t')}`, 'utf16le')],
    ['with pipes and a byte order mark', `\ufeff${csv(GOOGLE, '|')}`],
    ['in Windows-1252', windows1252],
    ['with other header case', csv([HEADER.map((name) => `${name.toUpperCase().replace('_', ' ')} `), ...ROWS])],
    ['with blank rows', csv([HEADER, [''], ROWS[0], ['', '', '', '', '', ''], ROWS[1], ROWS[2], [' ']])],
    ['with notes above the header', `sep=,\n# Exported "today"\n\n${csv(GOOGLE)}`],
    ['with its columns reversed', csv(GOOGLE.map((row) => row.toReversed()))],
  ])('%s', (_, content) => {
    expect(offers(content)).toEqual(EXPECTED);
    expect(read(content).skipped).toEqual([]);
  });
});

describe('formats', () => {
  const fields = (row) =>
    row.map((value, index) => `<g:${HEADER[index]}>${value.replaceAll('&', '&amp;')}</g:${HEADER[index]}>`).join('');
  const shipping = '<g:shipping><g:price>4.99 EUR</g:price></g:shipping>';

  test('RSS', () => {
    const items = ROWS.map((row) => `<item>${shipping}${fields(row)}</item>`).join('');
    expect(
      offers(`<?xml version="1.0"?><rss xmlns:g="http://base.google.com/ns/1.0"><channel>${items}</channel></rss>`),
    ).toEqual(EXPECTED);
  });

  test('Atom, with one entry', () => {
    const entry = `<title><![CDATA[Hat & scarf]]></title><link rel="self" href="${S}/feed"/><link href="${S}/3"/><g:image_link>${S}/3.jpg</g:image_link><g:price>9 USD</g:price>`;
    expect(offers(`<feed xmlns:g="http://base.google.com/ns/1.0"><entry>${entry}</entry></feed>`)).toEqual([
      ['Hat & scarf', 9, 'USD', '/3', '/3.jpg'],
    ]);
  });

  test("Awin, whose sizes share a title and a picture, by the shop's own link", () => {
    const row = (id, price) => [
      id,
      'Leggings',
      'https://affiliate.example/click',
      `${S}/4?size=${id}`,
      `${S}/4.jpg`,
      price,
      'GBP',
    ];
    const header = [
      'aw_product_id',
      'product_name',
      'aw_deep_link',
      'merchant_deep_link',
      'merchant_image_url',
      'search_price',
      'currency',
    ];
    expect(offers(csv([header, row('8', '98.0'), row('9', '88.0')]))).toEqual([
      ['Leggings', 88, 'GBP', '/4?size=9', '/4.jpg'],
    ]);
  });

  test('Shopify', () => {
    const content = csv([
      ['Handle', 'Title', 'Body (HTML)', 'Published', 'Variant Price', 'Image Src', 'Variant Image'],
      ['tee', 'Tee', '<p>Soft,\n"light"</p>', 'TRUE', '25.00', `${S}/white.jpg`, ''],
      ['tee', '', '', '', '20.00', `${S}/back.jpg`, ''],
      ['tee', '', '', '', '27.00', '', `${S}/red.jpg`],
      ['tee', '', '', '', '', `${S}/detail.jpg`, ''],
      ['cap', 'Cap', '', 'FALSE', '9.00', `${S}/cap.jpg`, ''],
    ]);
    expect(offers(content, EXPORT)).toEqual([
      ['Tee', 20, 'EUR', '/products/tee', '/white.jpg'],
      ['Tee', 27, 'EUR', '/products/tee', '/red.jpg'],
    ]);
    expect(read(content, EXPORT).skipped).toEqual([{ place: 'row 6', reason: 'not published' }]);
    expect(() => read(content)).toThrow('Add --shop-url https://shop.example --currency EUR');
  });

  test('WooCommerce', () => {
    const content = csv([
      ['ID', 'Type', 'SKU', 'Name', 'Sale price', 'Regular price', 'Images', 'Parent', 'Grouped products'],
      ['1', 'variable', 'hoodie', 'Hoodie', '', '', `${S}/w_1,h_2/a.jpg, ${S}/b.jpg`, '', ''],
      ['2', 'variation', '', 'Hoodie - S', '42', '45', '', 'hoodie', ''],
      ['3', 'variation', '', 'Hoodie - L', '', '44', '', 'id:1', ''],
      ['4', 'simple', 'cap', 'Cap', '', '18', `${S}/cap.jpg`, '', ''],
      ['5', 'grouped', '', 'Set', '', '', `${S}/set.jpg`, '', 'cap, hoodie'],
      ['6', 'variation', '', 'Lost', '', '5', '', 'id:99', ''],
    ]);
    expect(offers(content, EXPORT)).toEqual([
      ['Hoodie', 42, 'EUR', '/?p=1', '/w_1,h_2/a.jpg'],
      ['Cap', 18, 'EUR', '/?p=4', '/cap.jpg'],
      ['Set', 18, 'EUR', '/?p=5', '/set.jpg'],
    ]);
    expect(read(content, EXPORT).skipped).toContainEqual({ place: 'row 7', reason: 'no parent product' });
  });
});

describe('prices', () => {
  const pricesOf = (...cells) =>
    offers(
      csv([
        ['title', 'link', 'image_link', 'price', 'sale_price', 'sale_price_effective_date'],
        ...cells.map((row, index) => [`P${index}`, S, `${S}/a.jpg`, ...[row].flat()]),
      ]),
    ).map(([, price]) => price);

  test('a sale counts only while it runs', () => {
    const dated = (period) => ['20 EUR', '15 EUR', period];
    expect(
      pricesOf(dated(''), dated('2001-01-01T00:00Z/2001-02-01T00:00Z'), dated('2001-01-01T00:00Z/2999-01-01T00:00Z')),
    ).toEqual([15, 20, 15]);
  });

  test('three digits after a mark follow the other prices, or the currency', () => {
    expect(pricesOf('1.250 EUR', '9,90 EUR')).toEqual([1250, 9.9]);
    expect(pricesOf('1.250 EUR', '9.90 EUR')).toEqual([1.25, 9.9]);
    expect(pricesOf('1,250 JPY')).toEqual([1250]);
    expect(pricesOf('1.250 EUR', '9 EUR')).toEqual([9]);
  });
});

test.each([
  [{ 2: '' }, 'no title'],
  [{ 3: 'javascript:alert(1)' }, '"javascript:alert(1)" is no link'],
  [{ 4: '' }, 'no picture address'],
  [{ 5: 'on request' }, '"on request" is no price'],
  [{ 5: '0.00 EUR' }, 'the price is zero'],
  [{ 5: '39.90' }, 'no currency; name it with --currency'],
  [{ 6: '90 EUR' }, 'more cells than the header has columns'],
])('skips and reports a row with %j', (change, reason) => {
  const content = csv([HEADER, ROWS[0], Object.assign([...ROWS[2]], change)]);
  expect(offers(content)).toEqual([EXPECTED[0]]);
  expect(read(content).skipped).toEqual([{ place: 'row 3', reason }]);
});

test('products whose ids a spreadsheet rounded stay apart', () => {
  const rounded = ['Hat', 'Cap'].map((title) => ['4.00638E+12', '', title, S, `${S}/${title}.jpg`, '9 EUR']);
  expect(new Set(read(csv([HEADER, ...rounded])).looks.map(({ key }) => key)).size).toBe(2);
});

test.each([
  ['', 'The feed is empty'],
  ['name,age\nAda,36', 'No row names the columns of a known feed'],
  [csv(GOOGLE.map((row) => row.slice(0, 5))), 'it has no column "price"'],
  [`${csv(GOOGLE)}\n3,,"Cut sh`, 'damaged or cut short'],
  ['<rss><channel><item><title>Cut sh', 'damaged or cut short'],
  ['<html><body>Sign in</body></html>', 'neither an RSS nor an Atom feed'],
])('refuses %j', (content, cause) => {
  expect(() => read(content)).toThrow(cause);
});
