import { isoOf } from '@wellness/core';
import { flagColumn, initially, integer, nullable, text } from '../base/database/columns';
import { SyncedTable, type SyncedRow } from '../base/synced/syncedTable';

const columns = {
  clientId: nullable(text()),
  name: nullable(text()),
  visits: integer(),
  used: initially(0, integer()),
  priceMinor: integer(),
  paidMinor: initially(0, integer()),
  currency: text(),
  /** JSON. */
  serviceIds: nullable(text()),
  expiresOn: nullable(text()),
  opening: flagColumn(false),
  taxed: flagColumn(true),
  version: initially(1, integer()),
  createdAt: integer(),
};
export type PackRow = SyncedRow<typeof columns>;

declare module '../base/database/tables' {
  interface Tables {
    packs: PackRow;
  }
}

/** What a pack is called once its client has been deleted. */
export const UNNAMED_PACK = 'Pack';

export const packs = new SyncedTable({
  name: 'packs',
  noun: 'pack',
  columns,
  createdAt: 'createdAt',
  limit: { rows: 100_000 },
  whenClientIsErased: { foundBy: 'clientId', erase: ['clientId', 'name'] },
  recordOf: (row) => ({
    id: row.id,
    stamp: row.stamp,
    clientId: row.clientId,
    name: row.name,
    visits: row.visits,
    visitsLeft: row.visits - row.used,
    priceMinor: row.priceMinor,
    paidMinor: row.paidMinor,
    currency: row.currency,
    serviceIds: row.serviceIds === null ? null : (JSON.parse(row.serviceIds) as string[]),
    expiresOn: row.expiresOn,
    opening: !!row.opening,
    taxed: !!row.taxed,
    version: row.version,
    createdAt: isoOf(row.createdAt),
  }),
});
