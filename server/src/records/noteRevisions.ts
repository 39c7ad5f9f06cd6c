import { SyncedTable } from '../base/synced/syncedTable';

export const noteRevisions = new SyncedTable({
  name: 'noteRevisions',
  noun: 'noteRevisions',
  columns: {},
  limit: { rows: 100 },
  whenClientIsErased: 'holds nothing of a client',
  recordOf: (row) => row,
});
