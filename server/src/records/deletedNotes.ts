import { isoOf } from '@wellness/core';
import { integer, text } from '../base/database/columns';
import { rowsAfter, type Position } from '../base/database/paging';
import type { Database } from '../base/database/tables';
import { SyncedTable, type SyncedRow } from '../base/synced/syncedTable';

const columns = { clientId: text(), deletedAt: integer() };
export type DeletedNoteRow = SyncedRow<typeof columns>;

declare module '../base/database/tables' {
  interface Tables {
    deletedNotes: DeletedNoteRow;
  }
}

export const deletedNotes = new SyncedTable({
  name: 'deletedNotes',
  noun: 'deleted note',
  columns,
  createdAt: 'deletedAt',
  // A full list must not keep a note from being deleted.
  limit: { rows: 1_000_000, dropsOldest: true },
  whenClientIsErased: { foundBy: 'clientId', erase: 'row' },
  recordOf: ({ id, stamp, clientId, deletedAt }) => ({ id, stamp, clientId, deletedAt: isoOf(deletedAt) }),
});

/** Newest first. The client must be known to be the caller's. */
export function deletedNotesBefore(
  db: Database,
  clientId: string,
  before: Position,
  limit: number,
): Promise<DeletedNoteRow[]> {
  const ofClient = db.selectFrom('deletedNotes').selectAll().where('clientId', '=', clientId);
  return rowsAfter(ofClient, 'deletedAt', before, limit, 'desc').execute();
}
