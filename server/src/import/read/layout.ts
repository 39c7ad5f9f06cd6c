import { COLUMN_MEANINGS, foldText, type ColumnMeaning, type ImportChoices } from '@wellness/core';
import { invalid, Refusal } from '../../base/refusal';
import { BESIDE_THE_POINT, compactHeading, guessesFor, type Guess } from './headings';
import { hasDate, momentIn } from './moments';
import { unreadable, type Sheet } from './sheet';
import { durationIn, statusIn } from './values';

const ROWS_SAMPLED = 150;
const ROWS_ABOVE_HEADINGS = 50;

export interface Column {
  heading: string;
  samples: string[];
  meaning: ColumnMeaning;
  rank: number;
}

export interface Layout {
  sheet: Sheet;
  /** Rows up to this one hold no data. */
  headerRow: number;
  firstRow: number;
  /** False if the first row is only assumed to hold headings, or to hold none. */
  isCertain: boolean;
  columns: Column[];
}

interface Line {
  cells: string[];
  row: number;
}

const isEmail = (cell: string): boolean => /\S@\S+\.\S/.test(cell.slice(0, 300));
const isPhone = (cell: string): boolean =>
  /^\W*\d(?:[\s()./-]*\d){6,14}(?!\d)/.test(cell) && !(/\D/.test(cell) && hasDate(momentIn(cell)));
const isWords = (cell: string): boolean => /\p{L}/u.test(cell) && !/[@\d]/.test(cell);
const isMoment = (cell: string): boolean => /\d\D+\d|\d ?[ap]\.?m\b/i.test(cell) && momentIn(cell) !== null;

const FITS: Partial<Record<ColumnMeaning, (cell: string) => boolean>> = {
  name: isWords,
  email: isEmail,
  mobile: isPhone,
  phone: isPhone,
  birthDate: isMoment,
  start: isMoment,
  end: isMoment,
  duration: (cell) => durationIn(cell) !== null,
  status: (cell) => statusIn(cell) !== null,
};

function mostlyFits(samples: string[], meaning: ColumnMeaning): boolean {
  const fits = FITS[meaning] ?? (() => true);
  return samples.length > 0 && samples.filter(fits).length * 2 >= samples.length;
}

/** Of these, several columns can be used at once. Of any other meaning, only the most telling one is. */
const JOINED: ColumnMeaning[] = [
  ...(['lastName', 'company', 'mobile', 'phone', 'email', 'note', 'address', 'emergencyContact'] as const),
  ...(['alert', 'archived', 'start', 'end', 'timeZone', 'cancelled'] as const),
];

const widthOf = ({ cells }: Line): number => cells.filter(Boolean).length;
const dataCellsIn = ({ cells }: Line): number =>
  cells.filter((cell) => isEmail(cell) || isPhone(cell) || isMoment(cell)).length;

interface Candidate {
  sheet: Sheet;
  lines: Line[];
  header?: Line;
  /** How many meanings the header names. */
  score: number;
  /** Why the rows after `lines` could not be read. */
  fault?: Refusal;
}

function candidateOf(sheet: Sheet, { kind, headerRow }: ImportChoices): Candidate {
  const best: Candidate = { sheet, lines: [], score: 0 };
  try {
    sheet.eachRow((cells, row) => best.lines.push({ cells, row }) < ROWS_SAMPLED);
  } catch (error) {
    // Under the wrong separator, every quoted cell looks broken.
    if (!(error instanceof Refusal)) throw error;
    best.fault = error;
  }
  const isWide = best.lines.filter((line) => widthOf(line) > 1).length * 2 >= best.lines.length;
  for (const line of best.lines.slice(0, ROWS_ABOVE_HEADINGS)) {
    const isChosen = line.row === headerRow;
    // A lone word above a table is its title.
    if (headerRow === undefined ? isWide && widthOf(line) < 2 : !isChosen) continue;
    const meanings = new Set(line.cells.map((cell) => guessesFor(cell, kind)[0]?.meaning).filter(Boolean));
    // A row of data can hold such words too, as "Mobile" before a number.
    const score = meanings.size - 2 * dataCellsIn(line);
    if (isChosen || score > best.score) Object.assign(best, { header: line, score: Math.max(1, score) });
  }
  return best;
}

/** Keeps the best column of days, the best of times, and any that gives a span of time. */
function keepOneMoment(columns: Column[]): Column[] {
  const moments = (column: Column) => column.samples.map(momentIn);
  const withDate = columns.find((column) => moments(column).some(hasDate));
  const withTime =
    columns.find((column) => moments(column).some((moment) => moment?.minutes && !hasDate(moment))) ??
    columns.find((column) => moments(column).some((moment) => moment?.minutes));
  const withSpan = columns.find((column) => moments(column).some((moment) => moment?.endMinutes));
  const kept = columns.filter((column) => [withDate, withTime, withSpan].includes(column));
  return withDate && withTime ? kept : columns;
}

function guessMeanings(columns: Column[], { kind }: ImportChoices): void {
  const fitting = (column: Column) => (guess: Guess) =>
    !guess.needsFittingCells || mostlyFits(column.samples, guess.meaning);
  for (const column of columns) {
    const { meaning = 'ignore', rank = Infinity } =
      guessesFor(column.heading, kind).find(fitting(column)) ?? {};
    Object.assign(column, { meaning, rank });
  }
  const meaningAs = (meaning: ColumnMeaning): Column[] =>
    columns.filter((column) => column.meaning === meaning).sort((a, b) => a.rank - b.rank || 0);
  for (const meaning of COLUMN_MEANINGS[kind]) {
    const rivals = meaningAs(meaning);
    const filled = rivals.find(({ samples }) => samples.length > 0) ?? rivals[0];
    let kept = JOINED.includes(meaning) ? rivals : [filled];
    if (meaning === 'start' || meaning === 'end') kept = keepOneMoment(rivals);
    for (const column of rivals) if (!kept.includes(column)) column.meaning = 'ignore';
  }
  // An address or a number says what it is in any language.
  const unknown = columns.filter(
    ({ heading }) =>
      guessesFor(heading, kind).length === 0 && !BESIDE_THE_POINT.test(compactHeading(heading)),
  );
  for (const [meaning, ...alike] of [['email'], ['phone', 'mobile']] as const) {
    if ([meaning, ...alike].some((each) => meaningAs(each).length > 0)) continue;
    const column = unknown.find(({ samples }) => mostlyFits(samples, meaning));
    if (column) column.meaning = meaning;
  }
}

function applyChosenMeanings(columns: Column[], { kind, columns: chosen = '' }: ImportChoices): void {
  for (const [index, typed] of chosen.split(',').entries()) {
    if (!typed.trim()) continue;
    const meaning = COLUMN_MEANINGS[kind].find((each) => each === typed.trim());
    if (!meaning) throw invalid({ columns: `Use these words: ${COLUMN_MEANINGS[kind].join(', ')}.` });
    const column = columns[index];
    if (!column) throw invalid({ columns: `This file has only ${columns.length} columns.` });
    if (column.meaning !== meaning) Object.assign(column, { meaning, rank: -1 });
  }
}

const cellCount = ({ lines }: Candidate): number => lines.reduce((sum, line) => sum + widthOf(line), 0);

/** Finds the sheet or separator, the row of headings, and what each column holds. */
export function findLayout(sheets: Sheet[], choices: ImportChoices): Layout {
  const wanted = choices.sheet && foldText(choices.sheet);
  const offered = wanted ? sheets.filter(({ name }) => name && foldText(name) === wanted) : sheets;
  if (wanted && offered.length === 0) throw invalid({ sheet: 'The file has no such sheet.' });
  const [best] = offered
    .map((sheet) => candidateOf(sheet, choices))
    .sort((a, b) => b.score - a.score || (a.sheet.name ? 0 : cellCount(b) - cellCount(a)));
  if (best?.fault) throw best.fault;
  const top = best?.lines.find((line) => widthOf(line) > 1) ?? best?.lines[0];
  if (!best || !top) throw unreadable('This file is empty.');

  const isCertain = !!best.header || choices.headerRow !== undefined;
  const header = isCertain ? best.header : [top].find((line) => dataCellsIn(line) === 0);
  const headerRow = header?.row ?? choices.headerRow ?? 0;
  const body = best.lines.filter(({ row }) => row > headerRow);
  const width = Math.max(...[header ?? top, ...body].map(({ cells }) => cells.findLastIndex(Boolean) + 1));
  const columns = Array.from({ length: width }, (_, index): Column => {
    const samples = body.map(({ cells }) => cells[index] ?? '').filter(Boolean);
    return { heading: header?.cells[index] ?? '', samples, meaning: 'ignore', rank: Infinity };
  });
  guessMeanings(columns, choices);
  if (!best.header) {
    const names = columns.find(({ meaning, samples }) => meaning === 'ignore' && mostlyFits(samples, 'name'));
    if (names) names.meaning = 'name';
  }
  applyChosenMeanings(columns, choices);
  return { sheet: best.sheet, headerRow, firstRow: header?.row ?? top.row, isCertain, columns };
}
