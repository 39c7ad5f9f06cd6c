import { isOpen, OPEN_STATUSES } from '@wellness/core';
import type { Database } from '../base/database/tables';
import type { AppointmentRow } from '../schedule/appointments';

/**
 * How many places the client of a seat has in its class, or 0 for anything but an open seat. Only that client may
 * be told: it would show a stranger who attends.
 */
export async function countSeatsOfClient(db: Database, seat: AppointmentRow): Promise<number> {
  if (!seat.classId || !seat.clientId || !isOpen(seat.status)) return 0;
  const { count } = await db
    .selectFrom('appointments')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('clientId', '=', seat.clientId)
    .where('startsAt', '=', seat.startsAt)
    .where('classId', '=', seat.classId)
    .where('status', 'in', OPEN_STATUSES)
    .executeTakeFirstOrThrow();
  return count;
}
