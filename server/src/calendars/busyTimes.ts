import { SyncedTable } from '../base/synced/syncedTable';

export const busyTimes = new SyncedTable({
  name: 'busyTimes',
  noun: 'busyTimes',
  columns: {},
  limit: { rows: 100 },
  whenClientIsErased: 'holds nothing of a client',
  recordOf: (row) => row,
});
