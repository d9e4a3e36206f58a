import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { FeedError, fieldName, recordOf, type FeedRecord } from './feed';

type Item = Record<string, unknown>;

interface Document {
  rss?: { channel?: { item?: Item | Item[] } };
  feed?: { entry?: Item | Item[] };
  RDF?: { item?: Item | Item[] };
}

// Entities are left for `tidyTitle` and `webAddress`, so a feed's own definitions are never expanded.
const parser = new XMLParser({
  removeNSPrefix: true,
  ignoreAttributes: false,
  parseTagValue: false,
  processEntities: false,
});

/** An element's text, or the address of an Atom link. Nested elements, such as a shipping price, give none. */
function textOf(node: unknown): string {
  if (typeof node === 'string') return node;
  const { '#text': text, '@_href': href, '@_rel': rel = 'alternate' } = node as Record<string, string | undefined>;
  return text ?? (rel === 'alternate' ? href : undefined) ?? '';
}

/** Reads the items of RSS and the entries of Atom. */
export function readXml(text: string): FeedRecord[] {
  const verdict = XMLValidator.validate(text);
  if (verdict !== true)
    throw new FeedError(`The XML is damaged or cut short at line ${verdict.err.line}: ${verdict.err.msg}`);
  const { rss, feed, RDF } = parser.parse(text) as Document;
  if (!rss && !feed && !RDF) throw new FeedError('The XML is neither an RSS nor an Atom feed.');
  return [rss?.channel?.item ?? feed?.entry ?? RDF?.item ?? []].flat().map((item, index) =>
    recordOf(
      `item ${index + 1}`,
      Object.entries(item).flatMap(([name, nodes]) =>
        [nodes].flat().map((node): [string, string] => [fieldName(name), textOf(node)]),
      ),
    ),
  );
}
