import { dateAt, type ColumnMeaning, type DateOrder, type LocalDate, type RowRemark } from '@wellness/core';
import type { ReadRequest } from '../entries';
import { addRemarks, noRemarks, remarkOn } from '../remarks';
import type { Layout } from './layout';
import { localDateOf, orderShownBy, type Moment } from './moments';
import { oneLine, storable } from './values';

export interface Cell {
  text: string;
  heading: string;
  index: number;
}

export interface FileTraits {
  dateOrder?: DateOrder;
  /** Some time in it is 13:00 or later, without a pm. */
  has24Hours: boolean;
  isOwnExport: boolean;
}

/** Goes through a file's rows, gives each one's cells by their meaning, and collects what is to be said of them. */
export class RowReader {
  readonly skipped = noRemarks();

  readonly today: LocalDate;
  row = 0;
  cells: string[] = [];
  private warnings: RowRemark[] = [];
  private readonly indexes = new Map<ColumnMeaning, number[]>();

  constructor(
    readonly layout: Layout,
    readonly request: ReadRequest,
    readonly traits: FileTraits,
  ) {
    this.today = dateAt(request.now, request.timeZone);
    for (const [index, { meaning }] of layout.columns.entries())
      this.indexes.set(meaning, [...this.columnsOf(meaning), index]);
    // The parts of a name or an address stay in the file's order. Of rivals, the most telling comes first.
    for (const meaning of ['start', 'end', 'timeZone', 'company', 'phone', 'email'] as const)
      this.columnsOf(meaning).sort((a, b) => layout.columns[a]!.rank - layout.columns[b]!.rank || 0);
  }

  eachRow(read: () => void): void {
    const { sheet, headerRow, columns } = this.layout;
    const isHeader = (cells: string[]): boolean =>
      columns.length > 1 && columns.every(({ heading }, index) => heading === (cells[index] ?? ''));
    sheet.eachRow((cells, row) => {
      if (row <= headerRow) return;
      [this.cells, this.row] = [cells, row];
      this.takeWarnings();
      if (isHeader(cells)) this.skip('This row repeats the headings.');
      else read();
    });
  }

  columnsOf(meaning: ColumnMeaning): number[] {
    return this.indexes.get(meaning) ?? [];
  }

  /** The row's cells with a meaning, without the empty ones. */
  all(meaning: ColumnMeaning): Cell[] {
    const found: Cell[] = [];
    for (const index of this.columnsOf(meaning)) {
      const text = this.cells[index];
      if (text) found.push({ text, heading: this.layout.columns[index]!.heading, index });
    }
    return found;
  }

  /** The text of the first cell with a meaning that is not empty. */
  text(meaning: ColumnMeaning): string {
    for (const index of this.columnsOf(meaning)) if (this.cells[index]) return this.cells[index];
    return '';
  }

  joined(meaning: ColumnMeaning, separator: string): string {
    return storable(
      this.all(meaning)
        .map(({ text }) => text)
        .join(separator),
    );
  }

  /** The text of the note columns, and of cells beyond the last heading, where a stray separator has put them. */
  notes(): string[] {
    const { columns, headerRow } = this.layout;
    // "Notes" or "Memo" says nothing, but "Injuries" does.
    const isPlain = ({ index }: Cell): boolean =>
      columns[index]!.rank >= 0 && columns[index]!.rank < Infinity;
    const named = this.all('note').map((cell) => (isPlain(cell) ? cell.text : labelled(cell)));
    const lastHeading = headerRow > 0 ? columns.findLastIndex(({ heading }) => heading) : Infinity;
    const strays = this.cells.filter(
      (text, index) => text && index > lastHeading && (columns[index]?.meaning ?? 'ignore') === 'ignore',
    );
    if (strays.length > 0) this.warn('Cells beyond the last heading are kept in a note.', strays.join(', '));
    return [...named, strays.join(', ')].map(storable).filter(Boolean);
  }

  dateOf(moment: Moment, latest: LocalDate, cell: string): LocalDate | null {
    const { dateOrder } = this.traits;
    const shown = orderShownBy(moment);
    if (dateOrder && shown && shown !== 'either' && shown !== dateOrder)
      this.warn('This date has its day and month the other way round, and was read so.', cell);
    return localDateOf(moment, dateOrder, latest);
  }

  skip(reason: string, ...about: (string | undefined)[]): undefined {
    addRemarks(this.skipped, remarkOn(this.row, reason, ...about));
  }

  warn(reason: string, ...about: (string | undefined)[]): void {
    this.warnings.push(remarkOn(this.row, reason, ...about));
  }

  /** The warnings about the current row, since they were last taken. */
  takeWarnings(): RowRemark[] | undefined {
    return this.warnings.length > 0 ? this.warnings.splice(0) : undefined;
  }
}

export const labelled = ({ heading, text }: Pick<Cell, 'heading' | 'text'>): string =>
  storable(heading ? `${oneLine(heading)}: ${text}` : text);
