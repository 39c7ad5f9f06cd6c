import type { Import, PreviewRow, RowRemark } from '@wellness/core';
import type { PractitionerRow } from '../base/database/practitioners';
import type { ImportRow } from '../importHistory/imports';
import { notes } from '../notes/notes';
import type { Additions } from './additions';
import type { FileReading } from './entries';
import { ImportedIds } from './importedIds';
import { addRemarks } from './remarks';

const LONGEST_NOTE = 4000;
/** More than the reader lets through. */
const MOST_NOTES_OF_A_ROW = 100;
// Breaks at a space where it can.
const NOTE_PART = new RegExp(
  `[^]{1,${LONGEST_NOTE}}$|[^]{${LONGEST_NOTE / 2},${LONGEST_NOTE - 1}}\\s|[^]{1,${LONGEST_NOTE - 1}}[\\udc00-\\udfff]?`,
  'g',
);

type Counts = Pick<
  Import,
  'added' | 'existing' | 'clientsAdded' | 'clientsFilled' | 'servicesAdded' | 'classesAdded' | 'upcoming'
>;

export const notePartsOf = (text: string): string[] =>
  (text.match(NOTE_PART) ?? []).map((part) => part.trim()).filter(Boolean);

/** One pass over a file, real or dry: what it goes by, and what has become of the rows so far. */
export class ImportRun {
  readonly ids: ImportedIds;
  readonly counts: Counts;
  readonly shown: PreviewRow[] = [];
  lastStartsAt: number | null = null;
  /** The clients whose totals have changed. */
  readonly toRecount = new Set<string>();
  /** The earlier imports of this very file. */
  readonly ofSameFile: { ids: ImportedIds; stands: boolean }[];

  constructor(
    readonly reading: FileReading,
    readonly practitioner: PractitionerRow,
    readonly now: number,
    readonly earlier: ImportRow[],
  ) {
    this.ids = ImportedIds.startingAt(now);
    this.counts = {
      added: 0,
      existing: reading.repeats,
      clientsAdded: 0,
      clientsFilled: 0,
      servicesAdded: 0,
      classesAdded: 0,
      upcoming: 0,
    };
    this.ofSameFile = earlier
      .filter(({ fileHash }) => fileHash === reading.fileHash)
      .map(({ idPrefix, state }) => ({ ids: new ImportedIds(idPrefix), stands: state === 'done' }));
  }

  /** Every row that the reader passed on ends here, once. A skipped one comes with its remark. */
  settle(
    row: number,
    outcome: 'added' | 'existing' | RowRemark,
    shown: () => Omit<PreviewRow, 'row' | 'outcome'>,
  ): void {
    if (typeof outcome === 'string') this.counts[outcome]++;
    else addRemarks(this.reading.skipped, outcome);
    if (this.reading.firstRows.includes(row))
      this.shown.push({ ...shown(), row, outcome: typeof outcome === 'string' ? outcome : 'skipped' });
  }

  wasImported(id: string): boolean {
    return this.earlier.some(({ idPrefix }) => id.startsWith(idPrefix));
  }

  warn(...warnings: RowRemark[]): void {
    addRemarks(this.reading.warnings, ...warnings);
  }

  /** Stores text of any length as notes, and gives their number. */
  addNotes(
    additions: Additions,
    row: number,
    text: string,
    about: { clientId: string; appointmentId?: string; visitAt?: number },
  ): number {
    const parts = notePartsOf(text);
    // Notes are listed newest first, so the first part gets the highest id.
    for (const [index, body] of parts.entries()) {
      const part = (about.appointmentId ? 2 : 1) * MOST_NOTES_OF_A_ROW - index;
      additions.add(notes, this.ids.ofRow(row, part), { ...about, body, createdAt: this.now });
    }
    return parts.length;
  }

  totals(): Counts & Pick<Import, 'skippedCount' | 'warningCount'> {
    const { skipped, warnings } = this.reading;
    return { ...this.counts, skippedCount: skipped.count, warningCount: warnings.count };
  }

  remarks(): { skipped: RowRemark[]; warnings: RowRemark[] } {
    const inOrder = (remarks: RowRemark[]): RowRemark[] => remarks.sort((a, b) => a.row - b.row);
    return { skipped: inOrder(this.reading.skipped.listed), warnings: inOrder(this.reading.warnings.listed) };
  }
}
