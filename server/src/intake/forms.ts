import { SyncedTable } from '../base/synced/syncedTable';

export const forms = new SyncedTable({
  name: 'forms',
  noun: 'forms',
  columns: {},
  limit: { rows: 100 },
  whenClientIsErased: 'holds nothing of a client',
  recordOf: (row) => row,
});
