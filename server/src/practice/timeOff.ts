import { isoOf, wholeDaysIn } from '@wellness/core';
import { initially, integer, nullable, text } from '../base/database/columns';
import type { Write } from '../base/runtime/write';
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
  for (const row of await timeOff.select(write).execute()) {
    const moved = wholeDaysIn(
      { start: row.startsAt, end: row.endsAt },
      write.practitioner.timeZone,
      timeZone,
    );
    if (moved) await timeOff.revise(write, row, { startsAt: moved.start, endsAt: moved.end });
  }
}
