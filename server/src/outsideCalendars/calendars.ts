import { isoOf, isoOrNull, MAX_CALENDARS, type CalendarProblem } from '@wellness/core';
import { initially, integer, nullable, text } from '../base/database/columns';
import { SyncedTable, type SyncedRow } from '../base/synced/syncedTable';

const columns = {
  name: text(),
  host: text(),
  problem: nullable(text<CalendarProblem>()),
  problemSince: nullable(integer()),
  brokenEvents: initially(0, integer()),
  /** JSON. */
  covered: initially('[]', text()),
  createdAt: integer(),

  // The rest is not in the record, so it is never synced or exported, and changes without a stamp.
  /** Null, as is `dueAt`, for a sample practice's calendar, which is never fetched. */
  url: nullable(text()),
  dueAt: nullable(integer()),
  /** When the latest reading began. */
  readAt: integer(),
  /** A hash of all that the stored busy times were worked out from. */
  digest: nullable(text()),
  /** This many broken events were there from the start, or have been dismissed. */
  acceptedBroken: initially(0, integer()),
  /** JSON: the intervals that are busy only through what seem to be copies of bookings. */
  copiedTimes: initially('[]', text()),
  /** When a reading last began weeks away from the one before: after a long outage, or by a wrong clock. */
  clockLeaptAt: nullable(integer()),
};
export type CalendarRow = SyncedRow<typeof columns>;

declare module '../base/database/tables' {
  interface Tables {
    calendars: CalendarRow;
  }
}

export const calendars = new SyncedTable({
  name: 'calendars',
  noun: 'calendar',
  columns,
  createdAt: 'createdAt',
  limit: { rows: MAX_CALENDARS },
  whenClientIsErased: 'holds nothing of a client',
  recordOf: (row) => ({
    id: row.id,
    stamp: row.stamp,
    name: row.name,
    host: row.host,
    problem: row.problem,
    problemSince: isoOrNull(row.problemSince),
    brokenEvents: row.brokenEvents,
    covered: JSON.parse(row.covered),
    createdAt: isoOf(row.createdAt),
  }),
});
