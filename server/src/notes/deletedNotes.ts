import { isoOf } from '@wellness/core';
import { integer, text } from '../base/database/columns';
import { SyncedTable, type SyncedRow } from '../base/synced/syncedTable';

const columns = { clientId: text(), deletedAt: integer() };

declare module '../base/database/tables' {
  interface Tables {
    deletedNotes: SyncedRow<typeof columns>;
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
