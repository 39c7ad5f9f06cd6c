import { isoOf, isoOrNull, LONGEST_HOLD_MS, type GroupClass, type Interval } from '@wellness/core';
import { sql } from 'kysely';
import { initially, integer, nullable, text } from '../base/database/columns';
import { precompiled } from '../base/database/precompiled';
import type { Write } from '../base/runtime/write';
import { SyncedTable, type SyncedRow } from '../base/synced/syncedTable';
import { keepHighestVersion } from '../practice/calendarSequence';
import { memberColumns } from './series';
import { lengthOf, timeColumns } from './visitTimes';

const columns = {
  serviceId: text(),
  serviceName: text(),
  ...timeColumns,
  capacity: integer(),
  placeId: nullable(text()),
  status: initially('scheduled', text<GroupClass['status']>()),
  ...memberColumns,
  version: initially(1, integer()),
};
export type ClassRow = SyncedRow<typeof columns>;

declare module '../base/database/tables' {
  interface Tables {
    classes: ClassRow;
  }
}

export const classes = new SyncedTable({
  name: 'classes',
  noun: 'class',
  columns,
  limit: { rows: 200_000 },
  afterUpdate: keepHighestVersion,
  whenClientIsErased: 'holds nothing of a client',
  recordOf: (row) => ({
    id: row.id,
    stamp: row.stamp,
    serviceId: row.serviceId,
    serviceName: row.serviceName,
    startsAt: isoOf(row.startsAt),
    endsAt: isoOf(row.endsAt),
    ...lengthOf(row),
    capacity: row.capacity,
    placeId: row.placeId,
    status: row.status,
    seriesId: row.seriesId,
    seriesPosition: row.seriesPosition,
    seriesDate: row.seriesDate,
    seriesStartsAt: isoOrNull(row.seriesStartsAt),
    version: row.version,
  }),
});

export type CountedClass = ClassRow & { taken: number };

/** As core's `classesHeldBy` counts them, less the appointment that is being moved. */
const seatsTaken = (movingId: string) => sql<number>`
  (select count(*) from appointments where "classId" = classes.id and status <> 'cancelled' and id <> ${movingId})
  + (select count(*) from appointments where "movedFromClassId" = classes.id and id <> ${movingId})`;

/** The scheduled classes that start within a span, in order. The service must be known to be the caller's. */
export const classesOfService = precompiled((db, args: Interval & { serviceId: string; movingId: string }) =>
  db
    .selectFrom('classes')
    .selectAll()
    .select(seatsTaken(args.movingId).as('taken'))
    .where('serviceId', '=', args.serviceId)
    .where('startsAt', '>=', args.start)
    .where('startsAt', '<', args.end)
    .where('status', '=', 'scheduled')
    .orderBy('startsAt'),
);

/** The scheduled classes that have not ended, of a service, place or series that is known to be the caller's. */
export function upcomingClasses(
  { db, now }: Pick<Write, 'db' | 'now'>,
  owner: 'serviceId' | 'placeId' | 'seriesId',
  ownerId: string,
  limit: number,
): Promise<CountedClass[]> {
  return db
    .selectFrom('classes')
    .selectAll()
    .select(seatsTaken('').as('taken'))
    .where(owner, '=', ownerId)
    .where('startsAt', '>', now - LONGEST_HOLD_MS)
    .where('endsAt', '>', now)
    .where('status', '=', 'scheduled')
    .orderBy('startsAt')
    .limit(limit)
    .execute();
}
