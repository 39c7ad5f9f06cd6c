import { isoOf, type Interval } from '@wellness/core';
import { integer, nullable, text } from '../base/database/columns';
import { precompiled } from '../base/database/precompiled';
import { SyncedTable, type SyncedRow } from '../base/synced/syncedTable';

const columns = { startsAt: integer(), endsAt: integer(), reason: nullable(text()) };
export type TimeOffRow = SyncedRow<typeof columns>;

declare module '../base/database/tables' {
  interface Tables {
    timeOff: TimeOffRow;
  }
}

export const timeOff = new SyncedTable({
  name: 'timeOff',
  noun: 'time off',
  columns,
  limit: { rows: 20_000 },
  whenClientIsErased: 'holds nothing of a client',
  recordOf: ({ id, stamp, startsAt, endsAt, reason }) => ({
    id,
    stamp,
    startsAt: isoOf(startsAt),
    endsAt: isoOf(endsAt),
    reason,
  }),
});

export const timeOffDuring = precompiled((db, args: Interval & { practitionerId: string }) =>
  db
    .selectFrom('timeOff')
    .select(['startsAt as start', 'endsAt as end'])
    .where('practitionerId', '=', args.practitionerId)
    .where('endsAt', '>', args.start)
    .where('startsAt', '<', args.end),
);
