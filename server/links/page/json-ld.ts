import type { CheerioAPI } from 'cheerio';
import { jsonrepair } from 'jsonrepair';

/** The page's JSON-LD blocks. Shops leave raw line breaks, comments and stray commas in them. */
export function jsonLdItems($: CheerioAPI): unknown[] {
  return $('script[type*="ld+json" i]')
    .toArray()
    .flatMap((script) => {
      try {
        return [JSON.parse(jsonrepair($(script).text())) as unknown];
      } catch {
        return [];
      }
    });
}
