import type { CheerioAPI } from 'cheerio';
import { jsonrepair } from 'jsonrepair';

/** The page's JSON-LD blocks. Shops leave raw line breaks, comments and stray commas in them. */
export function jsonLdItems($: CheerioAPI): unknown[] {
  return $('script[type*="ld+json" i]')
    .toArray()
    .flatMap((script) => {
      try {
        return [
          withReferences(
            jsonrepair(
              $(script)
                .text()
                .replace(/<!--|-->/g, ''),
            ),
          ),
        ];
      } catch {
        return [];
      }
    });
}

/** In a graph, a product may name its picture or its offer by `@id` alone. */
function withReferences(json: string): unknown {
  const isReference = (value: object): boolean => Object.keys(value).length === 1;
  const nodes = new Map<unknown, unknown>();
  JSON.parse(json, (_, value) => {
    if (value?.['@id'] && !isReference(value)) nodes.set(value['@id'], value);
    return value;
  });
  return JSON.parse(json, (_, value) => (value?.['@id'] && isReference(value) && nodes.get(value['@id'])) || value);
}
