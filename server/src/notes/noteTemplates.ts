import { flagColumn, initially, integer, text } from '../base/database/columns';
import { SyncedTable, type SyncedRow } from '../base/synced/syncedTable';

const columns = { name: text(), body: text(), hidden: flagColumn(false), version: initially(1, integer()) };

declare module '../base/database/tables' {
  interface Tables {
    noteTemplates: SyncedRow<typeof columns>;
  }
}

export const noteTemplates = new SyncedTable({
  name: 'noteTemplates',
  noun: 'template',
  columns,
  limit: { rows: 50 },
  whenClientIsErased: 'holds nothing of a client',
  recordOf: ({ id, stamp, name, body, hidden, version }) => ({
    id,
    stamp,
    name,
    body,
    hidden: !!hidden,
    version,
  }),
});
