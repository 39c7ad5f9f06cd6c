import {
  BYTE_ORDER_MARK,
  dateAt,
  guardCell,
  minutesAt,
  priceText,
  timeOfMinutes,
  type CsvQuery,
} from '@wellness/core';
import { stringify } from 'csv-stringify/sync';

interface Amount {
  minor: number;
  currency: string;
}
type Cell = string | number | boolean | Amount | null | undefined;

/** Each column's heading, and its cell in a row. */
export type Columns<Row> = Record<string, (row: Row) => Cell>;

export const amount = (minor: number | null, { currency }: { currency: string }): Amount | null =>
  minor === null ? null : { minor, currency };

export const clockAt = (instant: number, timeZone: string): string =>
  timeOfMinutes(minutesAt(instant, timeZone));

export const dateOrNull = (instant: number | null, timeZone: string): string | null =>
  instant === null ? null : dateAt(instant, timeZone);

/** A file as Excel expects it, in a piece for each batch. */
export async function* csvFile<Row>(
  columns: Columns<Row>,
  batches: AsyncIterable<Row[]>,
  { separator }: CsvQuery,
): AsyncGenerator<string> {
  const [delimiter, decimalMark] = separator === 'semicolon' ? [';', ','] : [',', '.'];
  const textOf = (cell: Cell): string => {
    if (cell === null || cell === undefined) return '';
    if (typeof cell === 'string') return guardCell(cell);
    if (typeof cell === 'boolean') return cell ? 'yes' : 'no';
    const number = typeof cell === 'number' ? String(cell) : priceText(cell.minor, cell.currency);
    return number.replace('.', decimalMark);
  };
  const linesOf = (records: string[][]): string =>
    stringify(records, { delimiter, record_delimiter: 'windows', quoted_match: /[\n,;\t]/ });

  const cells = Object.values(columns);
  // The headings wait for the first batch, so that a refusal of that is still an ordinary error.
  let headings = BYTE_ORDER_MARK + linesOf([Object.keys(columns)]);
  for await (const rows of batches) {
    const piece = headings + linesOf(rows.map((row) => cells.map((cellOf) => textOf(cellOf(row)))));
    headings = '';
    if (piece) yield piece;
  }
}
