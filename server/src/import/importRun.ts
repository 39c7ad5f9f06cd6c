import type { ColumnMeaning, FieldChange, Import, NoteKind, PreviewRow, RowRemark } from '@wellness/core';
import type { PractitionerRow } from '../base/database/practitioners';
import { imports, type ImportRow } from '../importHistory/imports';
import { notes } from '../notes/notes';
import type { Additions } from './additions';
import type { FileReading } from './entries';
import { ImportedIds } from './importedIds';
import { PreviewRows, type PreviewGroup } from './previewRows';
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
  | 'added'
  | 'existing'
  | 'changed'
  | 'notApplied'
  | 'clientsAdded'
  | 'clientsFilled'
  | 'servicesAdded'
  | 'classesAdded'
  | 'upcoming'
>;

/** A skipped row comes with its remark. */
export type Outcome = 'added' | 'existing' | RowRemark;
export type RowDescription = Omit<PreviewRow, 'row' | 'outcome' | 'changes'>;

const notePartsOf = (text: string): string[] =>
  (text.match(NOTE_PART) ?? []).map((part) => part.trim()).filter(Boolean);

/** One pass over a file, real or dry: what it goes by, and what has become of the rows so far. */
export class ImportRun {
  readonly ids: ImportedIds;
  readonly counts: Counts;
  readonly shown = new PreviewRows();
  lastStartsAt: number | null = null;
  /** The clients whose totals have changed. */
  readonly toRecount = new Set<string>();
  /** The visits and classes that were given a new time. */
  readonly movedIds = new Set<string>();
  /** The earlier imports of this very file. */
  readonly ofSameFile: ImportedIds[];
  /** When this file was first imported, which ranks it among newer and older ones. */
  readonly fileStamp: number;
  private readonly byPrefix: Map<string, ImportRow>;
  private readonly meanings: Set<ColumnMeaning>;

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
      changed: 0,
      notApplied: 0,
      clientsAdded: 0,
      clientsFilled: 0,
      servicesAdded: 0,
      classesAdded: 0,
      upcoming: 0,
    };
    const ofSameFile = earlier.filter(({ fileHash }) => fileHash === reading.fileHash);
    this.ofSameFile = ofSameFile.map(({ idPrefix }) => new ImportedIds(idPrefix));
    this.fileStamp = Math.min(
      practitioner.changeCounter,
      ...ofSameFile.filter(({ state }) => state === 'done').map(({ startStamp }) => startStamp),
    );
    this.byPrefix = new Map(earlier.map((each) => [each.idPrefix, each]));
    this.meanings = new Set(reading.layout.columns.map(({ meaning }) => meaning));
  }

  /** Every row that the reader passed on ends here, once. */
  settle(
    { row, alert }: { row: number; alert?: string | null },
    outcome: Outcome,
    describe: () => RowDescription,
    changes: FieldChange[] = [],
  ): void {
    const named = typeof outcome === 'string' ? outcome : 'skipped';
    if (typeof outcome === 'string') this.counts[outcome]++;
    else addRemarks(this.reading.skipped, outcome);
    let group: PreviewGroup = named !== 'added' ? 'rest' : alert ? 'addedWithAlert' : 'added';
    if (changes.some(({ applied }) => !applied)) this.counts[(group = 'notApplied')]++;
    if (changes.some(({ applied }) => applied)) this.counts[(group = 'changed')]++;
    this.shown.offer(group, row, () => ({ ...describe(), row, outcome: named, changes }));
  }

  /** The earlier import that added a record. */
  importOf(id: string): ImportRow | undefined {
    return this.byPrefix.get(ImportedIds.prefixOf(id));
  }

  hasColumn(...meanings: ColumnMeaning[]): boolean {
    return meanings.some((meaning) => this.meanings.has(meaning));
  }

  warn(...warnings: RowRemark[]): void {
    addRemarks(this.reading.warnings, ...warnings);
  }

  /** Stores text of any length as notes, and gives their number. Their kind keeps them behind those written here. */
  addNotes(
    additions: Additions,
    row: number,
    text: string,
    about: { clientId: string; kind: Exclude<NoteKind, 'written'>; appointmentId?: string; visitAt?: number },
  ): number {
    const parts = notePartsOf(text);
    // Notes are listed newest first, so the first part gets the highest id.
    for (const [index, body] of parts.entries()) {
      const part = (about.appointmentId ? 2 : 1) * MOST_NOTES_OF_A_ROW - index;
      additions.add(notes, this.ids.ofRow(row, part), { ...about, body, createdAt: this.now });
    }
    return parts.length;
  }

  /** The import's own row, as it begins. */
  firstRow(): ReturnType<typeof imports.wholeRow> {
    const { kind, fileHash } = this.reading;
    const { timeZone, changeCounter: startStamp } = this.practitioner;
    return imports.wholeRow({
      kind,
      fileHash,
      timeZone,
      startStamp,
      idPrefix: this.ids.prefix,
      createdAt: this.now,
    });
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
