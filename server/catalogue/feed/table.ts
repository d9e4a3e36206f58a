import { parse, type Options } from 'csv-parse/sync';
import { FeedError, fieldName, recordOf, type FeedFormat, type FeedRecord, type Skipped } from './feed';

const DELIMITERS = [',', ';', '\t', '|'];
// Titles, notes and Meta's row of comments stand above the header.
const MAX_ROWS_ABOVE_HEADER = 20;
const LENIENT: Options = {
  relax_quotes: true,
  relax_column_count: true,
  ltrim: true,
  record_delimiter: ['\r\n', '\n', '\r'],
};

function topRows(text: string, delimiter: string): string[][] {
  return parse(text, { ...LENIENT, delimiter, to: MAX_ROWS_ABOVE_HEADER + 1, skip_records_with_error: true });
}

/** The header is the row, under some delimiter, that has the most of a format's columns. */
function findHeader(text: string, formats: FeedFormat[]): { delimiter: string; index: number; format: FeedFormat } {
  const top = text.slice(0, 2 ** 18);
  const readings = DELIMITERS.flatMap((delimiter) =>
    topRows(top, delimiter).flatMap((row, index) => {
      const names = new Set(row.map(fieldName));
      return formats.map((format) => {
        const missing = format.columns.filter((spellings) => !spellings.some((name) => names.has(fieldName(name))));
        return { delimiter, index, format, missing };
      });
    }),
  );
  const [best] = readings.sort((a, b) => a.missing.length - b.missing.length);
  if (!best || best.missing.length > best.format.columns.length / 2) {
    throw new FeedError(`No row names the columns of a known feed: ${formats.map(({ name }) => name).join('; ')}.`);
  }
  if (best.missing.length > 0) {
    const columns = best.missing.map(([name]) => `"${name}"`).join(' and ');
    throw new FeedError(`This looks like a ${best.format.name} feed, but it has no column ${columns}.`);
  }
  return best;
}

function allRows(text: string, delimiter: string): string[][] {
  try {
    return parse(text, { ...LENIENT, delimiter });
  } catch (error) {
    throw new FeedError(`The table is damaged or cut short. ${(error as Error).message}.`, { cause: error });
  }
}

/** Reads CSV and TSV. Rows are numbered as a spreadsheet shows them. */
export function readTable(
  text: string,
  formats: FeedFormat[],
): { format: FeedFormat; records: FeedRecord[]; skipped: Skipped[] } {
  const { delimiter, index: headerIndex, format } = findHeader(text, formats);
  const rows = allRows(text, delimiter);
  const names = rows[headerIndex].map(fieldName);
  const records: FeedRecord[] = [];
  const skipped: Skipped[] = [];
  rows.forEach((cells, index) => {
    const place = `row ${index + 1}`;
    const lastFilled = cells.findLastIndex((cell) => cell.trim());
    if (index <= headerIndex || lastFilled < 0) return;
    if (lastFilled >= names.length) skipped.push({ place, reason: 'more cells than the header has columns' });
    else
      records.push(
        recordOf(
          place,
          cells.map((cell, column) => [names[column], cell]),
        ),
      );
  });
  return { format, records, skipped };
}
