import {
  LONGEST_HOLD_MS,
  MINUTE_MS,
  OPEN_STATUSES,
  SLOT_BLOCKING_STATUSES,
  isoOf,
  type Appointment,
  type AppointmentStatus,
  type Interval,
} from '@wellness/core';
import { OwnedTable } from '../database/ownedTable';
import { precompiled } from '../database/precompiled';
import type { AppointmentRow, Database } from '../database/tables';

export const appointments = new OwnedTable('appointments', 'appointment');

export function appointmentOf(row: AppointmentRow): Appointment {
  return {
    id: row.id,
    stamp: row.stamp,
    clientId: row.clientId,
    serviceId: row.serviceId,
    startsAt: isoOf(row.startsAt),
    endsAt: isoOf(row.endsAt),
    status: row.status,
    durationMin: (row.endsAt - row.startsAt) / MINUTE_MS,
    bufferMin: (row.heldUntil - row.endsAt) / MINUTE_MS,
    priceMinor: row.priceMinor,
    currency: row.currency,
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

type HeldTimes = (scope: { db: Database; practitionerId: string }, span: Interval) => Promise<Interval[]>;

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
  return ({ db, practitionerId }, span) =>
    select(db, { ...span, practitionerId, earliest: span.start - LONGEST_HOLD_MS });
}

export const clashesWith = heldBy(OPEN_STATUSES);
export const takenTimes = heldBy(SLOT_BLOCKING_STATUSES);
