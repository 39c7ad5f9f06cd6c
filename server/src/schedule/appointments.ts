import {
  isoOf,
  LONGEST_HOLD_MS,
  MINUTE_MS,
  OPEN_STATUSES,
  type Appointment,
  type AppointmentStatus,
  type Party,
  type VisitLength,
} from '@wellness/core';
import { initially, integer, nullable, text } from '../base/database/columns';
import { rowsAfter, type Position } from '../base/database/paging';
import { precompiled } from '../base/database/precompiled';
import { LIST_ROWS } from '../base/http/listPage';
import type { Write } from '../base/runtime/writePractice';
import { SyncedTable, type SyncedRow } from '../base/synced/syncedTable';

const columns = {
  clientId: nullable(text()),
  serviceId: text(),
  serviceName: text(),
  startsAt: integer(),
  endsAt: integer(),
  /** The end of the buffer. */
  heldUntil: integer(),
  status: text<AppointmentStatus>(),
  priceMinor: integer(),
  currency: text(),
  source: text<Appointment['source']>(),
  clientNote: nullable(text()),
  practitionerNote: nullable(text()),
  cancelledBy: nullable(text<Party>()),
  cancelReason: nullable(text()),
  /** The start for which no further reminder is due. A move makes it differ from `startsAt`. */
  remindedFor: nullable(integer()),
  version: initially(1, integer()),
  updatedAt: integer(),
};
export type AppointmentRow = SyncedRow<typeof columns>;

export type AppointmentChange =
  | 'booked'
  | 'requested'
  | 'moved'
  | 'changed'
  | 'accepted'
  | 'declined'
  | 'cancelled'
  | 'completed'
  | 'no_show';

export interface AppointmentEvent {
  change: AppointmentChange;
  appointment: AppointmentRow;
  /** Absent for a new one. */
  before?: AppointmentRow;
}

declare module '../base/database/tables' {
  interface Tables {
    appointments: AppointmentRow;
  }
}

declare module '../base/runtime/writePractice' {
  interface PracticeEvents {
    appointment: AppointmentEvent;
  }
}

export function lengthOf({ startsAt, endsAt, heldUntil }: AppointmentRow): VisitLength {
  return { durationMin: (endsAt - startsAt) / MINUTE_MS, bufferMin: (heldUntil - endsAt) / MINUTE_MS };
}

export const appointments = new SyncedTable({
  name: 'appointments',
  noun: 'appointment',
  columns,
  limit: { rows: 1_000_000 },
  whenClientIsErased: {
    foundBy: 'clientId',
    erase: ['clientId', 'clientNote', 'practitionerNote', 'cancelReason'],
  },
  recordOf: (row) => ({
    id: row.id,
    stamp: row.stamp,
    clientId: row.clientId,
    serviceId: row.serviceId,
    startsAt: isoOf(row.startsAt),
    endsAt: isoOf(row.endsAt),
    status: row.status,
    serviceName: row.serviceName,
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
  }),
});

/** A client must be known to be the caller's. */
type Owner = 'practitionerId' | 'clientId';

/** The first few of a practice's or a client's appointments that are still open and have not ended. */
export function upcomingAppointments(
  { db, now }: Write,
  owner: Owner,
  ownerId: string,
  limit: number,
): Promise<AppointmentRow[]> {
  return db
    .selectFrom('appointments')
    .selectAll()
    .where(owner, '=', ownerId)
    .where('startsAt', '>', now - LONGEST_HOLD_MS)
    .where('endsAt', '>', now)
    .where('status', 'in', OPEN_STATUSES)
    .orderBy('startsAt')
    .limit(limit)
    .execute();
}

const listBy = (owner: Owner) =>
  precompiled((db, args: Position & { ownerId: string; to: number }) =>
    rowsAfter(
      db
        .selectFrom('appointments')
        .selectAll()
        .where(owner, '=', args.ownerId)
        .where('startsAt', '<', args.to),
      'startsAt',
      args,
      LIST_ROWS,
    ),
  );

export const appointmentLists = { practitionerId: listBy('practitionerId'), clientId: listBy('clientId') };
