import { isoOf } from '@wellness/core';
import { integer, text } from '../base/database/columns';
import { SyncedTable } from '../base/synced/syncedTable';

export const formResponses = new SyncedTable({
  name: 'formResponses',
  noun: 'formResponses',
  columns: { clientId: text(), formId: text(), createdAt: integer() },
  limit: { rows: 100 },
  whenClientIsErased: { foundBy: 'clientId', erase: 'row' },
  recordOf: (row) => ({ ...row, createdAt: isoOf(row.createdAt) }),
});
