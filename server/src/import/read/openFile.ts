import type { ImportChoices } from '@wellness/core';
import chardet from 'chardet';
import iconv from 'iconv-lite';
import { invalid } from '../../base/refusal';
import { csvSheets, requireFewCells } from './csv';
import { unreadable, type Sheet } from './sheet';
import { holdsVCards, vCardSheet } from './vcards';
import { workbookSheets } from './workbook';

const SAVE_AGAIN = 'Open it in a spreadsheet, and save it as xlsx or CSV.';

/** Files that people mistake for a list, by how they begin. */
const OTHER_FORMATS: [RegExp, string][] = [
  [/^\xd0\xcf\x11\xe0/, `This is an old Excel file, or one with a password. ${SAVE_AGAIN}`],
  [/^%PDF/, 'This is a PDF. Export the list as CSV or xlsx instead.'],
  [/^(\xef\xbb\xbf)?\s*<[!?a-z]/i, `This is a web page, whatever its name says. ${SAVE_AGAIN}`],
  [
    /^(\xef\xbb\xbf)?\s*BEGIN:VCALENDAR/i,
    'This is a calendar. Export the appointments as CSV or xlsx instead.',
  ],
];

export interface OpenedFile {
  /** A workbook's sheets, or the ways in which a text can be split. */
  sheets: Sheet[];
  /** Null for a workbook. */
  encoding: string | null;
}

export async function openFile(bytes: Buffer, choices: ImportChoices): Promise<OpenedFile> {
  const opening = bytes.toString('latin1', 0, 200);
  if (opening.startsWith('PK\x03\x04')) return { sheets: await workbookSheets(bytes), encoding: null };
  const [, mistake] = OTHER_FORMATS.find(([start]) => start.test(opening)) ?? [];
  if (mistake) throw unreadable(mistake);
  requireFewCells(bytes);

  const encoding: string = choices.encoding ?? chardet.detect(bytes) ?? '';
  if (!(iconv.encodingExists(encoding) as boolean))
    throw invalid({ encoding: 'This encoding is not known. Choose another, such as UTF-8.' });
  // Mixed line ends would merge rows.
  const text = iconv.decode(bytes, encoding).replace(/\r\r?\n|\r/g, '\n');

  if (text.slice(0, 1000).split('\0').length > 3)
    throw unreadable('This is not a CSV, xlsx or vCard file, or it is in another encoding.');
  if (!holdsVCards(text)) return { sheets: csvSheets(text), encoding };
  if (choices.kind !== 'clients') throw unreadable('A vCard file holds contacts. Import it as clients.');
  return { sheets: [vCardSheet(text)], encoding };
}
