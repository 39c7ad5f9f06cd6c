import { SyncedTable } from '../base/synced/syncedTable';

export const calendars = new SyncedTable({
  name: 'calendars',
  noun: 'calendars',
  columns: {},
  limit: { rows: 100 },
  whenClientIsErased: 'holds nothing of a client',
  recordOf: (row) => row,
});
