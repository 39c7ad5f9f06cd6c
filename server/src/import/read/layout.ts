import { COLUMN_MEANINGS, foldText, type ImportChoices } from '@wellness/core';
import { invalid, Refusal } from '../../base/refusal';
import { isData, mostlyFits } from './cellKinds';
import { guessesFor } from './headings';
import { guessMeanings, type Column } from './meanings';
import { unreadable, type Sheet } from './sheet';

const ROWS_SAMPLED = 150;
const ROWS_ABOVE_HEADINGS = 50;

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

const widthOf = ({ cells }: Line): number => cells.filter(Boolean).length;
const dataCellsIn = ({ cells }: Line): number => cells.filter(isData).length;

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
    const guessed = line.cells.map((cell) => guessesFor(cell, kind)[0]?.meaning);
    const meanings = new Set(guessed.filter((meaning) => meaning && meaning !== 'detail'));
    // A row of data can hold such words too, as "Mobile" before a number.
    const score = meanings.size - 2 * dataCellsIn(line);
    if (isChosen || score > best.score) Object.assign(best, { header: line, score: Math.max(1, score) });
  }
  return best;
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
  guessMeanings(columns, choices.kind, !best.header);
  if (!best.header) {
    const names = columns.find(({ meaning, samples }) => meaning === 'ignore' && mostlyFits(samples, 'name'));
    if (names) names.meaning = 'name';
  }
  applyChosenMeanings(columns, choices);
  return { sheet: best.sheet, headerRow, firstRow: header?.row ?? top.row, isCertain, columns };
}
