import { field, isRunning, shopAddress, type FeedFormat, type FeedRecord, type Skipped, type Variant } from './feed';
import { groupBy } from './group-by';

const isVariation = (record: FeedRecord): boolean => /variation/i.test(field(record, ['Type']) ?? '');
const isPublished = (record: FeedRecord): boolean => !/^'?(0|-1|false)\b/i.test(field(record, ['Published']) ?? '');
const firstImage = (record: FeedRecord): string | undefined => field(record, ['Images'])?.split(/,\s*(?=https?:)/)[0];

/** Rows refer to each other as "id:12" or by SKU. */
const referencesTo = (record: FeedRecord): string[] =>
  [`id:${field(record, ['ID'])}`, field(record, ['SKU']) ?? []].flat();

function pricesOf(record: FeedRecord): Pick<Variant, 'price' | 'salePrice'> {
  const onSale = isRunning(field(record, ['Date sale price starts']), field(record, ['Date sale price ends']));
  return { price: field(record, ['Regular price']), salePrice: onSale ? field(record, ['Sale price']) : undefined };
}

/** WooCommerce's product export. A variable or grouped product takes its prices from other rows. */
export const woocommerce: FeedFormat = {
  name: 'WooCommerce',
  columns: [['ID'], ['Type'], ['Name'], ['Regular price'], ['Images']],
  needs: ['shopUrl', 'currency'],
  variants(records, options) {
    const products = records.filter((record) => !isVariation(record));
    const byReference = new Map(products.flatMap((record) => referencesTo(record).map((name) => [name, record])));
    const variations = groupBy(records.filter(isVariation), (record) =>
      byReference.get(field(record, ['Parent']) ?? ''),
    );
    const orphans = (variations.get(undefined) ?? []).map(({ place }) => ({ place, reason: 'no parent product' }));

    const variantsOf = (record: FeedRecord): (Variant | Skipped)[] => {
      const id = field(record, ['ID']);
      if (!isPublished(record)) return [{ place: record.place, reason: 'not published' }];
      const product = {
        place: record.place,
        group: id,
        id,
        title: field(record, ['Name']),
        link: field(record, ['External URL']) ?? (id && shopAddress(options, `?p=${encodeURIComponent(id)}`)),
        image: firstImage(record),
      };
      const members = field(record, ['Grouped products'])?.split(',') ?? [];
      const derived = [
        ...members.flatMap((name) => byReference.get(name.trim()) ?? []).map((member) => pricesOf(member)),
        ...(variations.get(record) ?? [])
          .filter(isPublished)
          .map((row) => ({ ...pricesOf(row), place: row.place, image: firstImage(row) ?? product.image })),
      ];
      return (derived.length > 0 ? derived : [pricesOf(record)]).map((own) => ({ ...product, ...own }));
    };
    return [...products.flatMap(variantsOf), ...orphans];
  },
};
