import { MAX_IMPORT_COLUMNS, MINUTE_MS, unguardCell } from '@wellness/core';
import { unzipSync, zipSync, type Unzipped } from 'fflate';
import readWorkbook from 'read-excel-file/node';
import { Refusal } from '../../base/refusal';
import { formatsIn, withFormatsApplied } from './cellFormats';
import { isFilled, MAX_CELLS, MAX_LINES, tooLarge, unreadable, type Sheet } from './sheet';

const MAX_UNPACKED_MB = 250;
const MAX_PARTS = 1000;
/** A sheet of names and dates unpacks to about ten times its size, and a run of one letter to a thousand. */
const MAX_GROWTH = 100;
/** Below this a workbook is read in a moment, however well it was packed. */
const SMALL_MB = 10;

// A cell that closes itself holds only a format.
const ROW_OR_FILLED_CELL = /<(?:\w+:)?(?:row|c)\s[^<>]*?\br\s*=\s*["']([A-Z]*)(\d+)["'][^<>]*>/g;

const bufferOf = (part: Uint8Array): Buffer => Buffer.from(part.buffer, part.byteOffset, part.length);

/** No part grows beyond the size that it declares, so the sum of those is a true limit. */
function unpack(bytes: Uint8Array): Unzipped {
  const wanted = (name: string): boolean => /^xl\/.*\.(xml|rels)$/.test(name);
  const plausible = Math.max(SMALL_MB * 2 ** 20, bytes.length * MAX_GROWTH);
  let [size, parts] = [0, 0];
  unzipSync(bytes, {
    filter({ name, size: packed, originalSize }) {
      if (wanted(name)) size += Math.max(packed, originalSize);
      if (++parts > MAX_PARTS || size > MAX_UNPACKED_MB * 2 ** 20)
        throw tooLarge(`This workbook unpacks to more than ${MAX_UNPACKED_MB} MB or ${MAX_PARTS} parts.`);
      if (size > plausible)
        throw new Refusal(
          'too_large',
          `This workbook unpacks to more than ${MAX_GROWTH} times its size. Save it as CSV, and try again.`,
        );
      return false;
    },
  });
  return unzipSync(bytes, { filter: ({ name }) => wanted(name) });
}

/** The parser fills the whole rectangle up to the farthest cell, so one stray cell could exhaust the heap. */
function requireSmallGrids(parts: Unzipped): void {
  let cells = 0;
  for (const part of Object.values(parts)) {
    let [rows, columns] = [0, 0];
    for (const [tag, letters = '', digits] of bufferOf(part)
      .toString('latin1')
      .matchAll(ROW_OR_FILLED_CELL)) {
      const row = Number(digits);
      if (letters && !tag.endsWith('/>')) {
        let column = 0;
        for (const letter of letters) column = column * 26 + letter.charCodeAt(0) - 64;
        [rows, columns] = [Math.max(rows, row), Math.max(columns, column)];
      }
      if (row > MAX_LINES || columns > MAX_IMPORT_COLUMNS || cells + rows * columns > MAX_CELLS)
        throw tooLarge(`This workbook reaches too far, to cell ${letters || 'A'}${row}.`);
    }
    cells += rows * columns;
  }
}

function textOf(cell: unknown): string {
  if (cell === null) return '';
  // 0.1 + 0.2 is stored with its rounding error.
  if (typeof cell === 'number') return String(Number(cell.toPrecision(15)));
  if (!(cell instanceof Date)) return unguardCell(String(cell).trim());
  // The parser gives the sheet's wall clock as UTC, and a time alone as one on the calendar's first day.
  const moment = new Date(Math.round(cell.getTime() / MINUTE_MS) * MINUTE_MS);
  if (Number.isNaN(moment.getTime())) return '#DATE';
  const [date = '', time = ''] = moment.toISOString().slice(0, 16).split('T');
  if (date < '1900-01-01' || date === '1904-01-01') return time;
  return time === '00:00' ? date : `${date} ${time}`;
}

/** Rewrites what the parser would misread. */
function prepare(parts: Unzipped): void {
  const rewrite = (name: string, change: (xml: string) => string): void =>
    void (parts[name] = Buffer.from(change(bufferOf(parts[name]!).toString())));
  // The library takes `date1904="1"`, and would ignore `date1904="true"`.
  rewrite('xl/workbook.xml', (xml) => xml.replace(/\sdate1904\s*=\s*["']\s*true\s*["']/i, ' date1904="1"'));
  const formats = formatsIn(bufferOf(parts['xl/styles.xml'] ?? new Uint8Array()).toString());
  if (!formats.some(Boolean)) return;
  for (const name of Object.keys(parts))
    if (/^xl\/worksheets\/[^/]+$/.test(name)) rewrite(name, (xml) => withFormatsApplied(xml, formats));
}

async function visibleSheets(bytes: Uint8Array): Promise<Sheet[]> {
  const parts = unpack(bytes);
  requireSmallGrids(parts);
  prepare(parts);
  const listed =
    bufferOf(parts['xl/workbook.xml']!)
      .toString()
      .match(/<(?:\w+:)?sheet\s[^<>]*>/g) ?? [];
  // Packed again, so that the parser, which has no limits, sees only what was checked.
  const sheets = await readWorkbook(bufferOf(zipSync(parts, { level: 0 })));
  return sheets
    .filter(({ data }, index) => data.length > 0 && !/\sstate=["']\w*hidden/i.test(listed[index] ?? ''))
    .map(({ sheet, data }) => ({
      name: sheet,
      eachRow: (take) =>
        void data.every((values, index) => {
          const cells = values.map(textOf);
          return !isFilled(cells) || take(cells, index + 1) !== false;
        }),
    }));
}

export function workbookSheets(bytes: Uint8Array): Promise<Sheet[]> {
  return visibleSheets(bytes).catch((error: unknown) => {
    if (error instanceof Refusal) throw error;
    throw unreadable('This is not an xlsx workbook, or it is damaged. Open it, and save it as xlsx or CSV.');
  });
}
