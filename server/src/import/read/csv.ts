import { MAX_IMPORT_COLUMNS, unguardCell } from '@wellness/core';
import Papa from 'papaparse';
import { isFilled, MAX_CELLS, MAX_LINES, tooLarge, tooManyColumns, unreadable, type Sheet } from './sheet';

const DELIMITERS = [',', ';', '\t', '|'];

function occursMoreThan(bytes: Buffer, sign: string, limit: number): boolean {
  const code = sign.charCodeAt(0);
  let count = 0;
  for (let at = bytes.indexOf(code); at !== -1 && count <= limit; at = bytes.indexOf(code, at + 1)) count++;
  return count > limit;
}

/** Comes before decoding, which is slow, and before parsing, which builds a row whole however long it is. */
export function requireFewCells(bytes: Buffer): void {
  if (DELIMITERS.some((delimiter) => occursMoreThan(bytes, delimiter, MAX_CELLS)))
    throw tooLarge(`This file has more than ${MAX_CELLS.toLocaleString('en')} cells.`);
  if (['\n', '\r'].some((lineEnd) => occursMoreThan(bytes, lineEnd, 2 * MAX_LINES)))
    throw tooLarge('This file has too many lines.');
}

/** Exports write ="0123" and '+44 to keep a spreadsheet from changing them. */
function textOf(cell: string): string {
  const text = cell.trim();
  if (text.startsWith('="') && text.endsWith('"')) return text.slice(2, -1);
  return unguardCell(text);
}

function sheetOf(text: string, delimiter: string): Sheet {
  return {
    eachRow(take) {
      let row = 0;
      Papa.parse<string[]>(text, {
        delimiter,
        newline: '\n',
        comments: 'sep=',
        // The fast mode splits the whole file at once.
        fastMode: false,
        step({ data, errors }, parser) {
          if (++row > MAX_LINES) throw tooLarge('This file has too many lines.');
          // An open quote swallows the rows after it.
          if (errors.length > 0 && data.some((cell) => cell.trim().includes('\n')))
            throw unreadable(`A quotation mark in row ${row} is never closed. Remove it, and try again.`);
          const cells = data.map(textOf);
          if (!isFilled(cells)) return;
          if (cells.length > MAX_IMPORT_COLUMNS && isFilled(cells.splice(MAX_IMPORT_COLUMNS)))
            throw tooManyColumns();
          if (take(cells, row) === false) parser.abort();
        },
      });
    },
  };
}

/** The text as each separator would split it. A title defeats the parser's own guess, so the headings decide. */
export function csvSheets(text: string): Sheet[] {
  const opening = text.slice(0, 100_000);
  const used = DELIMITERS.filter((delimiter) => opening.includes(delimiter));
  return (used.length > 0 ? used : [',']).map((delimiter) => sheetOf(text, delimiter));
}
