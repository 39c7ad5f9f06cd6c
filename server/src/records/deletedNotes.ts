import { SyncedTable } from '../base/synced/syncedTable';

export const deletedNotes = new SyncedTable({
  name: 'deletedNotes',
  noun: 'deletedNotes',
  columns: {},
  limit: { rows: 100 },
  whenClientIsErased: 'holds nothing of a client',
  recordOf: (row) => row,
});
