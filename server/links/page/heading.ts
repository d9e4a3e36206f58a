import type { CheerioAPI } from 'cheerio';
import { isText, type Element } from 'domhandler';
import { tidyTitle } from '../text';

const letterPairs = (text: string): Set<string> => {
  const letters = text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');
  return new Set(Array.from({ length: letters.length - 1 }, (_, index) => letters.slice(index, index + 2)));
};

/** From 0 to 1, how much two names share. It counts pairs of letters, since many scripts have no spaces. */
export function likeness(a: string, b: string): number {
  const [first, second] = [letterPairs(a), letterPairs(b)];
  const shared = [...first].filter((pair) => second.has(pair)).length;
  return shared && (2 * shared) / (first.size + second.size);
}

const MIN_OWN_SHARE = 0.6;

/** A heading's words, less the badges and hidden labels nested in it when the window's title leaves those out too. */
export function nameIn($: CheerioAPI, heading: Element, windowTitle: string): string {
  const whole = tidyTitle($(heading).text());
  const own = tidyTitle($(heading.children.filter(isText)).text());
  return own.length > whole.length * MIN_OWN_SHARE && windowTitle.startsWith(own) && !windowTitle.includes(whole)
    ? own
    : whole;
}

const MIN_LIKENESS = 0.4;
const TOP_HEADING_BONUS = 0.3;

/** The heading that names the product. The first h1 is often the shop's logo, or there is none. */
export function productHeading(
  $: CheerioAPI,
  titles: string[],
  isVisible: (element: Element) => boolean,
): Element | undefined {
  const scored = $('h1, h2, h3, [itemprop=name]')
    .toArray()
    .filter(isVisible)
    .map((element) => {
      const text = tidyTitle($(element).text());
      const bonus = element.name === 'h1' && text ? TOP_HEADING_BONUS : 0;
      return { element, score: Math.max(0, ...titles.map((title) => likeness(text, title))) + bonus };
    });
  return scored.filter(({ score }) => score >= MIN_LIKENESS).sort((a, b) => b.score - a.score)[0]?.element;
}
