import { dateOfDayNumber, dayNumberOf, type HoursRange, type LocalDate } from '@wellness/core';
import { initially, integer, text } from '../base/database/columns';
import { precompiled } from '../base/database/precompiled';
import type { Scope } from '../base/database/tables';
import { SyncedTable, type SyncedRow } from '../base/synced/syncedTable';

const columns = {
  /** The date, as days since 1970. */
  day: integer(),
  /** JSON. */
  ranges: text(),
  version: initially(1, integer()),
};
type DateHoursRow = SyncedRow<typeof columns>;

declare module '../base/database/tables' {
  interface Tables {
    dateHours: DateHoursRow;
  }
}

export const dateHours = new SyncedTable({
  name: 'dateHours',
  noun: 'day’s hours',
  columns,
  createdAt: 'day',
  limit: { rows: 20_000 },
  whenClientIsErased: 'holds nothing of a client',
  recordOf: ({ id, stamp, day, ranges, version }) => ({
    id,
    stamp,
    date: dateOfDayNumber(day),
    ranges: JSON.parse(ranges) as HoursRange[],
    version,
  }),
});

export const dateHoursBetween = precompiled(
  (db, args: { practitionerId: string; first: number; last: number }) =>
    db
      .selectFrom('dateHours')
      .selectAll()
      .where('practitionerId', '=', args.practitionerId)
      .where('day', '>=', args.first)
      .where('day', '<=', args.last),
);

export async function findDateHours(
  { db, practitionerId }: Scope,
  date: LocalDate,
): Promise<DateHoursRow | undefined> {
  const day = dayNumberOf(date);
  return (await dateHoursBetween(db, { practitionerId, first: day, last: day }))[0];
}
