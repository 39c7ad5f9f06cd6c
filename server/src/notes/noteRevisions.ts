import { isoOf } from '@wellness/core';
import { integer, nullable, text } from '../base/database/columns';
import type { Database } from '../base/database/tables';
import { SyncedTable, type SyncedRow } from '../base/synced/syncedTable';
import { measuresOf } from './storedMeasures';

const columns = {
  noteId: text(),
  clientId: text(),
  /** Orders a note's revisions, which can share a millisecond. */
  noteVersion: integer(),
  body: text(),
  measures: nullable(text()),
  writtenAt: integer(),
  replacedAt: integer(),
};
export type NoteRevisionRow = SyncedRow<typeof columns>;

declare module '../base/database/tables' {
  interface Tables {
    noteRevisions: NoteRevisionRow;
  }
}

/** Few enough to be listed in one reply, and to be deleted with their note. */
export const MAX_REVISIONS_PER_NOTE = 200;

export const noteRevisions = new SyncedTable({
  name: 'noteRevisions',
  noun: 'revision',
  columns,
  limit: { rows: 1_000_000 },
  whenClientIsErased: { foundBy: 'clientId', erase: 'row' },
  recordOf: (row) => ({
    id: row.id,
    stamp: row.stamp,
    noteId: row.noteId,
    clientId: row.clientId,
    body: row.body,
    measures: measuresOf(row),
    writtenAt: isoOf(row.writtenAt),
    replacedAt: isoOf(row.replacedAt),
  }),
});

/** Newest first. The note must be known to be the caller's. */
export async function revisionsOf(
  db: Database,
  note: { id: string; editedAt: number | string | null },
): Promise<NoteRevisionRow[]> {
  if (note.editedAt === null) return [];
  const ofNote = db.selectFrom('noteRevisions').selectAll().where('noteId', '=', note.id);
  return ofNote.orderBy('noteVersion', 'desc').execute();
}
