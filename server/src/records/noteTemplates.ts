import { SyncedTable } from '../base/synced/syncedTable';

export const noteTemplates = new SyncedTable({
  name: 'noteTemplates',
  noun: 'noteTemplates',
  columns: {},
  limit: { rows: 100 },
  whenClientIsErased: 'holds nothing of a client',
  recordOf: (row) => row,
});
