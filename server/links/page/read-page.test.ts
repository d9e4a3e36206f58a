import { describe, expect, test } from 'vitest';
import { readPage } from './read-page';

const url = 'https://shop.example/p/shirt';
const read = (html, page = {}) => readPage({ url, bytes: Buffer.from(html), ...page });
const jsonLd = (data) => `<script type="application/ld+json">${JSON.stringify(data)}</script>`;
const meta = (tags) =>
  Object.entries(tags)
    .map(([name, content]) => `<meta property="${name}" content="${content}">`)
    .join('');
const offer = (price, more = {}) => ({ '@type': 'Offer', price, priceCurrency: 'EUR', ...more });
const product = (more = {}) => ({
  '@type': 'Product',
  name: 'Linen shirt',
  image: '/a.jpg',
  offers: offer('39.90'),
  ...more,
});
const shirt = {
  title: 'Linen shirt',
  imageUrl: 'https://shop.example/a.jpg',
  price: 39.9,
  currency: 'EUR',
  productUrl: url,
};
const unpriced = `${meta({ 'og:title': 'Linen shirt | Shop', 'og:image': '/a.jpg' })}<h1>Linen shirt</h1>`;

describe('markup', () => {
  test.each([
    ['JSON-LD', jsonLd(product())],
    [
      'a graph',
      jsonLd({ '@graph': [{ '@type': 'WebSite', name: 'Shop' }, product({ image: [{ contentURL: '/a.jpg' }] })] }),
    ],
    [
      'faulty JSON',
      jsonLd(product({ name: 'Linen&nbsp;shirt' }))
        .replace('}<', ',}<')
        .replace('Linen', '\nLinen'),
    ],
    [
      'a group',
      jsonLd({
        '@type': 'ProductGroup',
        name: 'Linen shirt',
        hasVariant: [product({ name: 'S' }), product({ offers: offer(5) })],
      }),
    ],
    ['a range', jsonLd(product({ offers: { lowPrice: 39.9, highPrice: 60, priceCurrency: 'eur' } }))],
    [
      'price specifications',
      jsonLd(
        product({
          offers: offer(undefined, {
            priceSpecification: [{ price: 60, priceType: 'https://schema.org/ListPrice' }, { price: 39.9 }],
          }),
        }),
      ),
    ],
    [
      'microdata',
      `<nav itemscope itemtype="https://schema.org/BreadcrumbList"><b itemprop="name">Men</b></nav>
       <div itemscope itemtype="https://schema.org/Product">
         <p itemprop="brand" itemscope><b itemprop="name">Acme</b></p><h2 itemprop="name">Linen shirt</h2><img itemprop="image" src="/a.jpg">
         <p itemprop="offers" itemscope><b itemprop="price">39,90</b><meta itemprop="priceCurrency" content="EUR"></p>
       </div>`,
    ],
    [
      'Open Graph',
      meta({
        'og:title': 'Linen shirt',
        'og:image': '//shop.example/a.jpg',
        'product:price:amount': '60',
        'product:sale_price:amount': '39,90',
        'product:price:currency': 'EUR',
      }),
    ],
    [
      'recommendations',
      `<title>Linen shirt - Shop</title>${jsonLd([product({ name: 'Wool socks', image: '/b.jpg', offers: offer(5) }), product()])}`,
    ],
    [
      'references by id',
      jsonLd([
        product({ image: { '@id': '#picture' }, offers: { '@id': '#offer' } }),
        { '@id': '#picture', url: '/a.jpg' },
        offer(39.9, { '@id': '#offer' }),
      ]),
    ],
    ['values with a language', jsonLd(product({ name: { '@value': 'Linen shirt', '@language': 'en' } }))],
    ['an action', jsonLd({ '@type': 'BuyAction', object: product() })],
    ['JSON in a comment', jsonLd(product()).replace('>', '><!--').replace('</', '--></')],
    [
      'only a source set',
      '<title>Linen shirt</title><img alt="Linen shirt" srcset="/s.jpg 300w, /a.jpg 1200w"><h1>Linen shirt</h1><p class="price">€39.90</p>',
    ],
    [
      'no markup',
      '<title>Shop: Linen shirt</title><img src="/logo.png" alt="Shop"><img src="/a.jpg" alt="Linen shirt"><h1>Linen shirt</h1><p class="price">€39.90</p>',
    ],
  ])('reads a page with %s', (_, html) => {
    expect(read(html)).toEqual(shirt);
  });

  test('takes the variant that the link picks', () => {
    const variant = (id, price) => product({ image: `/${id}.jpg`, offers: offer(price, { url: `?variant=${id}` }) });
    const html = jsonLd({ '@type': 'ProductGroup', name: 'Linen shirt', hasVariant: [variant(1, 30), variant(2, 45)] });
    expect(read(html, { url: `${url}?utm=x&variant=2` })).toMatchObject({
      price: 45,
      imageUrl: 'https://shop.example/2.jpg',
    });
  });

  test('keeps a bare ampersand in a title', () => {
    expect(read(jsonLd(product({ name: 'Slim&regular &amp; tall' }))).title).toBe('Slim&regular & tall');
  });

  test('prefers a full picture to a thumbnail or a logo', () => {
    expect(read(jsonLd(product({ image: '/a.jpg?width=100' })) + meta({ 'og:image': '/a.jpg' }))).toEqual(shirt);
    expect(read(jsonLd(product({ image: '/logo.png' })) + meta({ 'og:image': '/a.jpg' }))).toEqual(shirt);
  });

  test.each([
    ['nothing', ''],
    ['only text', '<h1>About us</h1><img src="/team.jpg" alt="The team">'],
    ['only a logo', meta({ 'og:title': 'Shop', 'og:image': '/logo.png' })],
    ['a script for a picture', meta({ 'og:title': 'Shirt', 'og:image': 'javascript:alert(1)' })],
    ['a list', `<title>All shirts</title>${jsonLd({ '@type': 'ItemList', itemListElement: [product()] })}`],
  ])('finds no product on a page with %s', (_, html) => {
    expect(read(html)).toBeUndefined();
  });
});

describe('the price', () => {
  test.each([
    [
      'a sale that the markup lacks',
      jsonLd(product({ offers: offer(60) })),
      '<p class="price"><del>€60</del> <ins>€39.90</ins></p>',
    ],
    ['the shown one of several offers', jsonLd(product({ offers: [offer(20), offer(39.9)] })), '<p>39,90 €</p>'],
    ['markup, beside instalments', jsonLd(product()), '<p class="price">or 3 payments of €13.30</p>'],
    ['markup, beside half a price', jsonLd(product()), '<div class="price"><div>39</div><div>90 €</div></div>'],
    ['markup, beside another currency', jsonLd(product()), '<p class="price">£35.00</p>'],
    ['raised cents', '', '<p class="price">€<span>39</span><sup>90</sup></p>'],
    ['a price after the former one', '', '<p class="price--old">€60</p><p class="price">Now €39.90</p>'],
    ['the lower of two side by side', '', '<p class="price"><span>€60</span> <span>€39.90</span></p>'],
    ['a special price', '', '<p class="price">Regular Price: €60</p><p class="price">Special Price €39.90</p>'],
    ['the price after a monthly one', '', '<p class="price">From €12/mo.</p><p class="price">€39.90</p>'],
    ['the price with tax', '', '<p class="price">€33.25 excl. VAT</p><p class="price">€39.90 incl. VAT</p>'],
    ['markup with three decimals', jsonLd(product({ offers: offer('39.900') })), '<p>39,90 €</p>'],
    ['markup in cents', jsonLd(product({ offers: offer(3990) })), '<p>39,90 €</p>'],
    [
      "the offer after a member's",
      jsonLd(product({ offers: [offer(30, { validForMemberTier: 'gold' }), offer(39.9)] })),
      '',
    ],
  ])('comes from %s', (_, markup, shown) => {
    expect(read(markup + unpriced + shown)).toEqual(shirt);
  });

  test.each([
    ['zero', jsonLd(product({ offers: offer('0') }))],
    ['a delivery offer', '<p>Free delivery over €50</p>'],
    ['a delivery price', '<p class="shipping-price">€4.95</p>'],
    ['another product', '<a href="/p/socks"><span class="price">€5</span></a>'],
    ['a hidden price', '<p class="price" style="display: none">€5</p>'],
    ['a former price', '<s class="price">€60</s>'],
    ['markup that reads two ways', jsonLd(product({ offers: offer('39.900') }))],
    ['a discount', '<p class="price">€10 off</p>'],
    ['delivery in German', '<p class="price">4,95 € Versand</p>'],
    ["a member's price", '<p class="price">Member price €30</p>'],
    ['a price history', '<p class="price">Lowest price in 30 days: €29.90</p>'],
    ['a net price', '<p class="price">Netto: €33.53</p>'],
    ['products further down', `<p>${'Woven from flax. '.repeat(60)}</p><p class="price">€5</p><p class="price">€7</p>`],
  ])('is not taken from %s', (_, html) => {
    expect(read(unpriced + html)).toMatchObject({ title: 'Linen shirt', price: null, currency: null });
  });

  test("is not the sum of the basket in the page's header", () => {
    expect(read(`<header><b class="price">€12</b></header>${unpriced}`).price).toBeNull();
  });

  test('may have thousands and raised cents', () => {
    expect(read(`${unpriced}<p class="price">1.299<sup>90</sup> €</p>`).price).toBe(1299.9);
  });

  test.each([
    ['https://shop.example/', 'en', '$', 'USD'],
    ['https://example.co/', 'en', '$', 'USD'],
    ['https://example.com.co/', 'es', '$', 'COP'],
    ['https://shop.example/', 'en-CA', '$', 'CAD'],
    ['https://example.com.au/', 'en-US', '$', 'AUD'],
    ['https://shop.example/', 'sv', 'kr', 'SEK'],
    ['https://shop.example/', 'es', '$', null],
  ])('at %s in %s takes %s for %s', (address, language, sign, currency) => {
    const html = `<html lang="${language}">${unpriced}<p class="price">${sign} 25</p>`;
    expect(read(html, { url: address })).toMatchObject({ price: 25, currency });
  });
});

test.each([
  ['UTF-8 with no label', '', undefined, Buffer.from('Été'), 'Été'],
  ['Latin-1 by its tag', '<meta charset="iso-8859-1">', undefined, Buffer.from('Été', 'latin1'), 'Été'],
  [
    'Windows-1251 by its header',
    '<meta charset="utf-8">',
    'windows-1251',
    Buffer.from([0xde, 0xe1, 0xea, 0xe0]),
    'Юбка',
  ],
  [
    'Shift_JIS by a late tag',
    `<!--${' '.repeat(2000)}--><meta charset="shift_jis">`,
    undefined,
    Buffer.from([0x95, 0x9e]),
    '服',
  ],
])('decodes %s', (_, head, charset, name, title) => {
  const bytes = Buffer.concat([
    Buffer.from(`${head}${meta({ 'og:image': '/a.jpg' })}<title>`),
    name,
    Buffer.from('</title>'),
  ]);
  expect(readPage({ url, bytes, charset }).title).toBe(title);
});
