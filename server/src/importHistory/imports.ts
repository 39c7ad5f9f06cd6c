import { isoOf, isoOrNull, type Import, type ImportKind } from '@wellness/core';
import { initially, integer, nullable, text } from '../base/database/columns';
import { SyncedTable, type SyncedRow } from '../base/synced/syncedTable';

const count = initially(0, integer());

const columns = {
  kind: text<ImportKind>(),
  state: initially('running', text<Import['state']>()),
  percent: count,
  /** How the id of every row that it adds begins. */
  idPrefix: text(),
  fileHash: text(),
  /** The practice's zone and latest stamp when it began. */
  timeZone: text(),
  startStamp: integer(),
  /** Not set for an import of 0.3.0, whose visits have no sources, and whose zone is only presumed. */
  keptSources: initially(1, integer()),
  added: count,
  existing: count,
  changed: count,
  notApplied: count,
  skippedCount: count,
  warningCount: count,
  clientsAdded: count,
  clientsFilled: count,
  servicesAdded: count,
  classesAdded: count,
  upcoming: count,
  kept: count,
  lastStartsAt: nullable(integer()),
  reminders: nullable(integer()),
  createdAt: integer(),
  /** Null if it never got to its last row. */
  finishedAt: nullable(integer()),
};
export type ImportRow = SyncedRow<typeof columns>;

declare module '../base/database/tables' {
  interface Tables {
    imports: ImportRow;
  }
}

export const imports = new SyncedTable({
  name: 'imports',
  noun: 'import',
  columns,
  createdAt: 'createdAt',
  limit: { rows: 100, dropsOldest: true },
  whenClientIsErased: 'holds nothing of a client',
  recordOf: (row) => ({
    id: row.id,
    stamp: row.stamp,
    kind: row.kind,
    state: row.state,
    percent: row.percent,
    added: row.added,
    existing: row.existing,
    changed: row.changed,
    notApplied: row.notApplied,
    skippedCount: row.skippedCount,
    warningCount: row.warningCount,
    clientsAdded: row.clientsAdded,
    clientsFilled: row.clientsFilled,
    servicesAdded: row.servicesAdded,
    classesAdded: row.classesAdded,
    upcoming: row.upcoming,
    kept: row.kept,
    lastStartsAt: isoOrNull(row.lastStartsAt),
    reminders: row.reminders === null ? null : !!row.reminders,
    createdAt: isoOf(row.createdAt),
  }),
});
