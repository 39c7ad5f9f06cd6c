import { LONGEST_HOLD_MS, OPEN_STATUSES, type Interval } from '@wellness/core';
import { sql } from 'kysely';
import { untyped } from '../base/database/tables';
import type { Write } from '../base/runtime/write';

export interface Booking extends Interval {
  id: string;
}

/** The open bookings that have not ended. A class stands for its seats, and a move that waits has both its times. */
export async function bookingsUntil({ db, practitionerId, now }: Write, end: number): Promise<Booking[]> {
  const starting = (table: string, column: string, statuses: readonly string[]) =>
    untyped(db)
      .selectFrom(table)
      .select(['id', sql.ref(column).as('start'), sql`${sql.ref(column)} + "endsAt" - "startsAt"`.as('end')])
      .where('practitionerId', '=', practitionerId)
      .where(column, '>', now - LONGEST_HOLD_MS)
      .where(column, '<', end)
      .where('status', 'in', statuses);
  const visits = (column: string) =>
    starting('appointments', column, OPEN_STATUSES).where('classId', 'is', null);
  const bookings = await visits('startsAt')
    .unionAll(visits('movedFrom'))
    .unionAll(starting('classes', 'startsAt', ['scheduled']))
    .$castTo<Booking>()
    .execute();
  return bookings.filter((booking) => booking.end > now);
}
