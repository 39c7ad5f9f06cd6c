import { ALL_STAFF, foldText, type ColumnMeaning, type FileLayout } from '@wellness/core';
import { createHash } from 'node:crypto';
import { serialize } from 'node:v8';
import { invalid } from '../../base/refusal';
import type { ClientEntry, FileReading, ReadRequest } from '../entries';
import { addRemarks, noRemarks, remarkOn } from '../remarks';
import { readClients } from './clientRows';
import { batchesOfVisits, sketchServices } from './diary';
import { findLayout, type Layout } from './layout';
import { openFile } from './openFile';
import { checkOwnExport } from './ownExports';
import { RowReader } from './rowReader';
import { unreadable } from './sheet';
import { surveyOf, type Survey } from './survey';
import { cutTo, oneLine } from './values';
import { readVisits } from './visitRows';

const MOST_CHOICES = 50;
const MOST_SERVICES = 1000;
const CLIENTS_PER_BATCH = 300;
const CHARACTERS_PER_BATCH = 200_000;

type Question = FileLayout['question'];

function questionOfColumns({ columns, isCertain }: Layout, { kind, columns: chosen }: ReadRequest): Question {
  const has = (...meanings: ColumnMeaning[]): boolean =>
    columns.some(({ meaning }) => meanings.includes(meaning));
  const ask = (message: string): Question => ({ field: 'columns', message });
  if (!isCertain && !chosen) return ask('No row of headings was recognised. Say what each column holds.');
  if (!has('name', 'firstName', 'lastName'))
    return ask('No column of names was found. Say which one holds them.');
  if (kind === 'appointments' && !has('start'))
    return ask(
      'No column with each visit’s date and time was found. Say which holds them, or import this file as clients.',
    );
  return null;
}

function questionOfRows({ staff, twoWays, dateOrder }: Survey, request: ReadRequest): Question {
  const names = staff
    .slice(0, MOST_CHOICES)
    .map(({ name }) => name)
    .join(', ');
  const chosen = request.staff === ALL_STAFF ? undefined : request.staff && foldText(request.staff);
  if (chosen && staff.length > 0 && !staff.some(({ name }) => foldText(name) === chosen))
    throw invalid({ staff: `Nobody in this file has that name. It names ${names}.` });
  if (staff.length > 1 && !request.staff)
    return { field: 'staff', message: `This file has the visits of ${names}. Say whose to import.` };
  if (twoWays && !dateOrder && !request.dateOrder)
    return {
      field: 'dateOrder',
      message: `“${twoWays.text}” in row ${twoWays.row} can be read in two ways. Say whether the day or the month comes first.`,
    };
  return null;
}

function batchesOfClients(entries: ClientEntry[]): ClientEntry[][] {
  const batches: ClientEntry[][] = [];
  let characters = Infinity;
  for (const entry of entries) {
    if (characters > CHARACTERS_PER_BATCH || batches.at(-1)?.length === CLIENTS_PER_BATCH) {
      batches.push([]);
      characters = 0;
    }
    batches.at(-1)?.push(entry);
    characters += entry.notes.join().length + (entry.preferences?.length ?? 0);
  }
  return batches;
}

type Rows = Pick<FileReading, 'batches' | 'services' | 'repeats'> & Partial<Pick<FileLayout, 'statuses'>>;

function readRows(reader: RowReader, warn: (reason: string) => void): Rows {
  const packed = (batches: object[][]): Uint8Array[] => batches.map((batch) => serialize(batch));
  if (reader.request.kind === 'clients') {
    const { entries, repeats } = readClients(reader);
    return {
      batches: packed(batchesOfClients(entries)),
      services: [],
      repeats,
    };
  }
  const { entries, repeats, statuses } = readVisits(reader);
  if (entries.length > 0 && entries.every(({ durationMin }) => durationMin === undefined))
    warn('The file gives no lengths, so each visit gets its service’s, or an hour.');
  const batches = packed(batchesOfVisits(entries, reader.skipped));
  const services = sketchServices(entries, reader.request.currency).slice(0, MOST_SERVICES);
  return { batches, services, repeats, statuses };
}

/** Runs in a reader's process. It knows nothing of what the practice has stored. */
export async function readImportFile(file: Uint8Array, request: ReadRequest): Promise<FileReading> {
  const { sheets, encoding } = await openFile(
    Buffer.from(file.buffer, file.byteOffset, file.length),
    request,
  );
  const layout = findLayout(sheets, request);
  const { sheet, headerRow, firstRow, columns } = layout;
  const isOwnExport = checkOwnExport(layout, request.kind);
  const survey = surveyOf(layout, request.kind);
  const question = questionOfColumns(layout, request) ?? questionOfRows(survey, request);
  if (survey.rows === 0 && !layout.isCertain) throw unreadable('This file has no rows to import.');

  const reader = new RowReader(layout, request, {
    dateOrder: request.dateOrder ?? survey.dateOrder,
    has24Hours: survey.has24Hours,
    isOwnExport,
  });
  const sheetNames = sheets.flatMap(({ name }) => name ?? []).slice(0, MOST_CHOICES);
  const warnings = noRemarks();
  const warn = (reason: string, about?: string): void =>
    addRemarks(warnings, remarkOn(headerRow, reason, about));
  if (sheetNames.length > 1 && !request.sheet)
    warn('Only one of the workbook’s sheets was read.', sheet.name);
  const short = (text = ''): string => cutTo(60, oneLine(text.slice(0, 200)));
  const { statuses = [], ...rows }: Rows = question
    ? { batches: [], services: [], repeats: 0 }
    : readRows(reader, warn);
  return {
    ...rows,
    fileHash: createHash('sha256').update(`${request.kind} ${sheet.name}`).update(file).digest('base64url'),
    kind: request.kind,
    rows: survey.rows,
    isOwnExport,
    skipped: reader.skipped,
    warnings,
    layout: {
      question,
      encoding,
      sheet: sheet.name ?? null,
      sheets: sheetNames,
      headerRow,
      firstRow,
      columns: columns.map(({ heading, samples, meaning }) => ({
        heading: short(heading),
        example: short(samples[0]),
        meaning,
      })),
      staff: survey.staff.slice(0, MOST_CHOICES),
      statuses: statuses.slice(0, MOST_CHOICES),
      ambiguousDate: (!survey.dateOrder && survey.twoWays?.text) || null,
    },
  };
}
