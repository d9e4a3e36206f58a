import { tidyTitle, webAddress } from '../text';
import { readingsOf, type Claim, type ClaimedPrice } from './claim';

type Thing = Record<string, unknown>;

const isThing = (value: unknown): value is Thing => typeof value === 'object' && value !== null;

/** Any property may hold one value or several, and shops spell its name in any case. */
function values(thing: Thing, property: string): unknown[] {
  const key = Object.keys(thing).find((name) => name.toLowerCase() === property.toLowerCase());
  return key === undefined ? [] : [thing[key]].flat(Infinity);
}

const things = (thing: Thing, property: string): Thing[] => values(thing, property).filter(isThing);

const texts = (thing: Thing, property: string): string[] =>
  values(thing, property)
    .map((value) => (isThing(value) ? value['@value'] : value))
    .map((value) => (typeof value === 'number' ? value.toFixed(4) : value))
    .filter((value): value is string => typeof value === 'string' && value.trim() !== '');

const isProduct = (thing: Thing): boolean =>
  texts(thing, '@type').some((type) => /(^|[/:])(Individual)?Product(Group|Model)?\/?$/i.test(type.trim()));

/** Products that the page is about; lists and recommendations are not searched. */
const productsIn = (items: unknown[]): Thing[] =>
  items
    .flat(Infinity)
    .filter(isThing)
    .flatMap((thing) =>
      isProduct(thing) ? [thing] : productsIn(['@graph', 'mainEntity', 'object'].map((name) => values(thing, name))),
    );

/** An earlier price, a member's, or a part of one. */
const isOtherSum = (offer: Thing): boolean =>
  texts(offer, 'priceType').some((type) => /ListPrice|Strikethrough|MSRP/i.test(type)) ||
  ['validForMemberTier', 'priceComponentType'].some((property) => values(offer, property).length > 0);

function pricesOf(offer: Thing, inheritedCurrency?: string): ClaimedPrice[] {
  if (isOtherSum(offer)) return [];
  const currency = texts(offer, 'priceCurrency')[0] ?? inheritedCurrency;
  const own = [...texts(offer, 'price'), ...texts(offer, 'lowPrice')];
  const nested = [...things(offer, 'priceSpecification'), ...things(offer, 'offers')];
  return [
    ...own.flatMap((price) => readingsOf(price, currency)),
    ...nested.flatMap((inner) => pricesOf(inner, currency)),
  ];
}

function imageOf(product: Thing, pageUrl: string): string | undefined {
  const written = values(product, 'image').flatMap((image) =>
    isThing(image) ? [...texts(image, 'contentUrl'), ...texts(image, 'url')] : typeof image === 'string' ? [image] : [],
  );
  return written.map((address) => webAddress(address, pageUrl)).find(Boolean);
}

/** Whether the link picks this variant or offer, as `?variant=7` does. */
function isLinked(thing: Thing, pageUrl: string): boolean {
  const picked = new URL(pageUrl).searchParams;
  return [thing, ...things(thing, 'offers').slice(0, 1)]
    .flatMap((part) => texts(part, 'url'))
    .map((address) => [...(URL.parse(address, pageUrl)?.searchParams ?? [])])
    .some((query) => query.length > 0 && query.every(([name, value]) => picked.get(name) === value));
}

const linkedFirst = (candidates: Thing[], pageUrl: string): Thing[] =>
  candidates.toSorted((a, b) => Number(isLinked(b, pageUrl)) - Number(isLinked(a, pageUrl)));

/** One claim for each product in schema.org data, in the page's order. */
export function productClaims(items: unknown[], pageUrl: string): Claim[] {
  return productsIn(items).map((product) => {
    const variants = things(product, 'hasVariant');
    const forms = [...variants.filter((variant) => isLinked(variant, pageUrl)), product, ...variants];
    const name = [product, ...variants].flatMap((form) => texts(form, 'name'))[0];
    return {
      title: name && tidyTitle(name),
      images: forms.flatMap((form) => imageOf(form, pageUrl) ?? []).slice(0, 1),
      prices: forms
        .flatMap((form) => [...linkedFirst(things(form, 'offers'), pageUrl), { ...form, offers: [] }])
        .flatMap((offer) => pricesOf(offer)),
    };
  });
}
