import { dateAt, instantOf, isoOf, type Interval } from '@wellness/core';
import { initially, integer, nullable, text } from '../base/database/columns';
import { precompiled } from '../base/database/precompiled';
import type { Write } from '../base/runtime/writePractice';
import { SyncedTable, type SyncedRow } from '../base/synced/syncedTable';

const columns = {
  startsAt: integer(),
  endsAt: integer(),
  reason: nullable(text()),
  version: initially(1, integer()),
};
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
  recordOf: ({ id, stamp, startsAt, endsAt, reason, version }) => ({
    id,
    stamp,
    startsAt: isoOf(startsAt),
    endsAt: isoOf(endsAt),
    reason,
    version,
  }),
});

/** Before a change of zone: whole days off stay the same dates. Part of a day keeps its moment, as appointments do. */
export async function keepWholeDays(write: Write, timeZone: string): Promise<void> {
  const before = write.practitioner.timeZone;
  const startOfItsDay = (instant: number, zone: string): number =>
    instantOf(dateAt(instant, before), 0, zone);
  for (const row of await timeOff.select(write).execute()) {
    if (![row.startsAt, row.endsAt].every((edge) => edge === startOfItsDay(edge, before))) continue;
    const moved = {
      startsAt: startOfItsDay(row.startsAt, timeZone),
      endsAt: startOfItsDay(row.endsAt, timeZone),
    };
    await timeOff.revise(write, row, moved);
  }
}

export const timeOffDuring = precompiled((db, args: Interval & { practitionerId: string }) =>
  db
    .selectFrom('timeOff')
    .select(['startsAt as start', 'endsAt as end'])
    .where('practitionerId', '=', args.practitionerId)
    .where('endsAt', '>', args.start)
    .where('startsAt', '<', args.end),
);
