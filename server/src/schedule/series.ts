import { isoOf, type RepeatRule, type Series } from '@wellness/core';
import { flagColumn, initially, integer, nullable, text, type RowOf } from '../base/database/columns';
import { SyncedTable, type SyncedRow } from '../base/synced/syncedTable';

const columns = {
  of: text<Series['of']>(),
  clientId: nullable(text()),
  serviceId: text(),
  placeId: nullable(text()),
  durationMin: nullable(integer()),
  priceMinor: nullable(integer()),
  /** The currency of `priceMinor`. */
  currency: nullable(text()),
  capacity: nullable(integer()),
  /** JSON. */
  rule: text(),
  lastDate: text(),
  lastStartsAt: integer(),
  length: integer(),
  ended: flagColumn(false),
  version: initially(1, integer()),
};
export type SeriesRow = SyncedRow<typeof columns>;

/** Where an appointment or a class stands in its series. */
export const memberColumns = {
  seriesId: nullable(text()),
  seriesPosition: nullable(integer()),
  seriesDate: nullable(text()),
  /** Only a move of the series changes it, so one that starts at another time was moved alone. */
  seriesStartsAt: nullable(integer()),
};
export type Membership = RowOf<typeof memberColumns>;

declare module '../base/database/tables' {
  interface Tables {
    series: SeriesRow;
  }
}

export const ruleOf = ({ rule }: SeriesRow): RepeatRule => JSON.parse(rule) as RepeatRule;

export const series = new SyncedTable({
  name: 'series',
  noun: 'series',
  columns,
  limit: { rows: 200_000 },
  whenClientIsErased: { foundBy: 'clientId', erase: ['clientId'] },
  recordOf: (row) => ({
    id: row.id,
    stamp: row.stamp,
    of: row.of,
    clientId: row.clientId,
    serviceId: row.serviceId,
    placeId: row.placeId,
    durationMin: row.durationMin,
    priceMinor: row.priceMinor,
    currency: row.currency,
    capacity: row.capacity,
    variations: [],
    ...ruleOf(row),
    lastDate: row.lastDate,
    lastStartsAt: isoOf(row.lastStartsAt),
    length: row.length,
    ended: !!row.ended,
    version: row.version,
  }),
});
