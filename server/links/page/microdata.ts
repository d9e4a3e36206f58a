import type { CheerioAPI } from 'cheerio';
import type { Element } from 'domhandler';
import { nameIn } from './heading';

type Item = Record<string, unknown[]>;

function valueOf($: CheerioAPI, element: Element, windowTitle: string): string {
  const { content, src, href, value, 'data-src': lazySource } = element.attribs;
  if (element.attribs.itemprop === 'name') return content ?? nameIn($, element, windowTitle);
  return content ?? lazySource ?? src ?? href ?? value ?? $(element).text();
}

/** The page's microdata in the shape of JSON-LD, so that one reader serves both. */
export function microdataItems($: CheerioAPI, windowTitle: string): unknown[] {
  const items = new Map<Element | undefined, Item>();
  const roots: Item[] = [];
  for (const element of $('[itemscope], [itemtype], [itemprop]').toArray()) {
    const { itemscope, itemtype, itemprop } = element.attribs;
    const owner = items.get($(element).parent().closest('[itemscope], [itemtype]').get(0) as Element | undefined);
    const item = (itemscope ?? itemtype) === undefined ? undefined : { '@type': [itemtype] };
    if (item) items.set(element, item);
    if (item && !(owner && itemprop)) roots.push(item);
    if (!owner || !itemprop) continue;
    for (const name of itemprop.trim().split(/\s+/)) {
      if (!Object.hasOwn(owner, name)) owner[name] = [];
      owner[name].push(item ?? valueOf($, element, windowTitle));
    }
  }
  return roots;
}
