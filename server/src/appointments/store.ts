import {
  isoOf,
  isOpen,
  LONGEST_HOLD_MS,
  MINUTE_MS,
  OPEN_STATUSES,
  SLOT_BLOCKING_STATUSES,
  type Appointment,
  type AppointmentStatus,
  type Interval,
  type VisitLength,
} from '@wellness/core';
import { OwnedTable } from '../database/ownedTable';
import { pageAfter, type Position } from '../database/paging';
import { precompiled } from '../database/precompiled';
import type { AppointmentRow, Scope } from '../database/tables';
import type { Write } from '../sync/writePractice';

export const appointments = new OwnedTable('appointments', 'appointment');

export function lengthOf({ startsAt, endsAt, heldUntil }: AppointmentRow): VisitLength {
  return { durationMin: (endsAt - startsAt) / MINUTE_MS, bufferMin: (heldUntil - endsAt) / MINUTE_MS };
}

export function appointmentOf(row: AppointmentRow): Appointment {
  return {
    id: row.id,
    stamp: row.stamp,
    clientId: row.clientId,
    serviceId: row.serviceId,
    startsAt: isoOf(row.startsAt),
    endsAt: isoOf(row.endsAt),
    status: row.status,
    ...lengthOf(row),
    priceMinor: row.priceMinor,
    currency: row.currency,
    source: row.source,
    clientNote: row.clientNote,
    practitionerNote: row.practitionerNote,
    cancelledBy: row.cancelledBy,
    cancelReason: row.cancelReason,
    version: row.version,
    updatedAt: isoOf(row.updatedAt),
  };
}

export const appointmentsFrom = precompiled((db, args: { practitionerId: string; from: number }) =>
  db
    .selectFrom('appointments')
    .selectAll()
    .where('practitionerId', '=', args.practitionerId)
    .where('startsAt', '>=', args.from),
);

const pageBy = (owner: 'practitionerId' | 'clientId') =>
  precompiled((db, args: Position & { ownerId: string; to: number }) =>
    pageAfter(
      db
        .selectFrom('appointments')
        .selectAll()
        .where(owner, '=', args.ownerId)
        .where('startsAt', '<', args.to),
      'startsAt',
      'asc',
      args,
    ),
  );

export const appointmentsPage = pageBy('practitionerId');
/** The client must be known to be the caller's. */
export const clientAppointmentsPage = pageBy('clientId');

/** Those still open that have not ended. */
export async function upcomingAppointments({ db, practitionerId, now }: Write): Promise<AppointmentRow[]> {
  const rows = await appointmentsFrom(db, { practitionerId, from: now - LONGEST_HOLD_MS });
  return rows.filter(({ status, endsAt }) => isOpen(status) && endsAt > now);
}

export async function wasEverBooked({ db, practitionerId }: Scope, serviceId: string): Promise<boolean> {
  const booking = await db
    .selectFrom('appointments')
    .select('practitionerId')
    .where('serviceId', '=', serviceId)
    .limit(1)
    .executeTakeFirst();
  return booking?.practitionerId === practitionerId;
}

/** The held intervals that touch a span. An appointment that is being moved never blocks itself. */
type HeldTimes = (scope: Scope, span: Interval, moving?: AppointmentRow) => Promise<Interval[]>;

function heldBy(statuses: readonly AppointmentStatus[]): HeldTimes {
  const select = precompiled((db, args: Interval & { practitionerId: string; earliest: number }) =>
    db
      .selectFrom('appointments')
      .select(['startsAt as start', 'heldUntil as end'])
      .where('practitionerId', '=', args.practitionerId)
      .where('startsAt', '>', args.earliest)
      .where('startsAt', '<', args.end)
      .where('heldUntil', '>', args.start)
      .where('status', 'in', statuses),
  );
  return async ({ db, practitionerId }, span, moving) => {
    const held = await select(db, { ...span, practitionerId, earliest: span.start - LONGEST_HOLD_MS });
    // Matching by time and not by id lets the query be answered from the index alone.
    const own =
      moving && statuses.includes(moving.status)
        ? held.findIndex(({ start, end }) => start === moving.startsAt && end === moving.heldUntil)
        : -1;
    return own === -1 ? held : held.toSpliced(own, 1);
  };
}

export const clashesWith = heldBy(OPEN_STATUSES);
export const takenTimes = heldBy(SLOT_BLOCKING_STATUSES);
