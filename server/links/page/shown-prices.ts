import type { CheerioAPI } from 'cheerio';
import type { Element } from 'domhandler';
import { pricesIn, type WrittenPrice } from '../money';
import type { VisibleText } from './visible-text';

export interface ShownPrice extends WrittenPrice {
  /** Struck out, or marked as the earlier price. */
  former: boolean;
  /** Set out as a price, not mentioned in a sentence. */
  prominent: boolean;
  byHeading: boolean;
  /** Where it stands in the text. */
  start: number;
  end: number;
}

// In characters of visible text. A product's price follows its heading closely; other products' prices come later.
const REACH_BEFORE = 60;
const REACH_AFTER = 700;
const MAX_PRICES = 60;

// prettier-ignore
const NAME = {
  price: /price|preis|prix|precio|prezzo|preco|prijs|\bpris\b|cena|fiyat|money/,
  former: /strike|strick|line-through|crossed|\b(old|was|compare|rrp|ms?rp|uvp|before|previous|original|list price)\b/,
  otherSum: /\b(shipping|delivery|instal+ments?|klarna|afterpay|affirm|sav(e|ings?)|coupon|unit|cart total|mini ?cart)\b/,
};
const LABEL = {
  former: /\b(was|rrp|ms?rp|uvp|list price|original price|ancien prix|statt|antes)\W*$/i,
  otherSum: /\b(save|off|shipping|delivery|over|month|payments?|total)\b|[-+−×] ?$/i,
};

/** What may stand beside the price itself. Any other word may make it a net, member's or monthly price. */
const PLAIN_WORDS = new RegExp(
  [
    'prices?|preis|prix|precio|prezzo|preço|prijs|pris|cena|fiyat|цена',
    'now|sale|on sale|special|offer|regular|current|our|your|from|only|each|sold out|in stock|jetzt|nur|ab|por|desde',
    String.raw`in[ck]l?\b.*|ttc|税込|[\d ]+% off|was|save`,
  ]
    .map((words) => String.raw`(?<!\p{L})(${words})(?!\p{L})`)
    .join('|'),
  'giu',
);

/** The words in an element's class and id, with camelCase and dashes taken apart. */
const namesOf = ({ attribs }: Element): string =>
  [attribs.class, attribs.id, attribs.itemprop, attribs['data-testid'], attribs['data-price-type']]
    .join(' ')
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .replace(/(?<!line)[-_]+/g, ' ')
    .toLowerCase()
    .concat(/line-through/.test(attribs.style ?? '') ? ' line-through' : '');

/** A link or a button leads to another product or variant, and the price in it belongs there. */
const offersSomethingElse = ({ name, attribs }: Element): boolean =>
  ['header', 'nav', 'footer', 'button'].includes(name) ||
  (name === 'a' && /^(?!#|javascript)./.test(attribs.href ?? ''));

const isBasketForm = ({ name, attribs }: Element): boolean =>
  name === 'form' && /cart|basket/i.test(attribs.action ?? '');

/** Layouts that set the cents apart leave half a price beside the sign. */
const isHalfAPrice = (before: string, digits: string, after: string): boolean =>
  (/^\d\d$/.test(digits) && /\d[.,]?\s+$/.test(before)) || (/^\d+$/.test(digits) && /^\s*[.,]?\s*\d\d ?\n/.test(after));

/** The prices from the product's heading on, in reading order. */
export function shownPrices($: CheerioAPI, visible: VisibleText, heading: Element): ShownPrice[] {
  const headingStart = visible.offsetOf(heading) ?? 0;
  const headingEnd = visible.text.indexOf('\n', headingStart);
  const from = visible.text.lastIndexOf('\n', Math.max(0, headingStart - REACH_BEFORE)) + 1;
  const text = `${visible.text.slice(from)}\n`;
  const aroundHeading = new Set($(heading).parents().toArray());
  const found = [...pricesIn(text)].slice(0, MAX_PRICES);

  return found.flatMap(({ digits, sign, start, end }, index) => {
    const element = visible.elementAt(from + text.indexOf(digits[0], start));
    const holders = [element, ...$(element).parents().toArray()].filter((holder) => !aroundHeading.has(holder));
    const named = (name: RegExp, depth: number): boolean =>
      holders
        .slice(0, depth)
        .map(namesOf)
        .some((words) => name.test(words));
    const since = text.slice(found[index - 1]?.end ?? 0, start);
    const until = text.slice(end, found[index + 1]?.start);
    const [label, suffix] = [since.slice(since.lastIndexOf('\n') + 1), until.split('\n', 1)[0]];

    if (holders.some(offersSomethingElse) || LABEL.otherSum.test(label) || named(NAME.otherSum, 3)) return [];
    if (isHalfAPrice(since, digits, until)) return [];
    return {
      digits,
      sign,
      former:
        holders.some(({ name }) => /^(del|s|strike)$/.test(name)) || named(NAME.former, 3) || LABEL.former.test(label),
      prominent:
        (named(NAME.price, 5) || holders.some(isBasketForm)) &&
        [label, suffix].every((words) => !/\p{L}/u.test(words.replace(PLAIN_WORDS, ''))),
      start,
      end,
      byHeading: from + start < headingEnd + REACH_AFTER,
    };
  });
}
