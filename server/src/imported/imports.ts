import { SyncedTable } from '../base/synced/syncedTable';

export const imports = new SyncedTable({
  name: 'imports',
  noun: 'imports',
  columns: {},
  limit: { rows: 100 },
  whenClientIsErased: 'holds nothing of a client',
  recordOf: (row) => row,
});
