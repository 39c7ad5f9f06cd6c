import {
  isoOf,
  isoOrNull,
  LONGEST_HOLD_MS,
  OPEN_STATUSES,
  type Appointment,
  type AppointmentStatus,
  type Party,
} from '@wellness/core';
import { flagColumn, initially, integer, nullable, text } from '../base/database/columns';
import { rowsAfter, type Position } from '../base/database/paging';
import { precompiled } from '../base/database/precompiled';
import { LIST_ROWS } from '../base/http/listPage';
import type { Write } from '../base/runtime/write';
import { SyncedTable, type SyncedRow } from '../base/synced/syncedTable';
import { keepHighestVersion } from '../practice/calendarSequence';
import { memberColumns } from './series';
import { lengthOf, timeColumns } from './visitTimes';

const columns = {
  clientId: nullable(text()),
  serviceId: text(),
  serviceName: text(),
  ...timeColumns,
  status: text<AppointmentStatus>(),
  movedFrom: nullable(integer()),
  /** The start that its client last asked for and did not get, for their page to say so. */
  refusedStart: nullable(integer()),
  classId: nullable(text()),
  movedFromClassId: nullable(text()),
  ...memberColumns,
  placeId: nullable(text()),
  priceMinor: integer(),
  currency: text(),
  chargeMinor: nullable(integer()),
  paidMinor: initially(0, integer()),
  packId: nullable(text()),
  source: text<Appointment['source']>(),
  clientNote: nullable(text()),
  bookedPhone: nullable(text()),
  practitionerNote: nullable(text()),
  cancelledBy: nullable(text<Party>()),
  cancelReason: nullable(text()),
  lateCancellation: flagColumn(false),
  // The start for which the practitioner, and the client, need no further reminder. A move makes another due.
  remindedFor: nullable(integer()),
  clientRemindedFor: nullable(integer()),
  version: initially(1, integer()),
  updatedAt: integer(),
};
export type AppointmentRow = SyncedRow<typeof columns>;

export type AppointmentChange =
  | 'booked'
  | 'requested'
  | 'moved'
  | 'changed'
  | 'oldTimeKept'
  | 'accepted'
  | 'declined'
  | 'cancelled'
  | 'completed'
  | 'no_show';

/** An amount, a pack's visit, or neither. */
export interface Charge {
  chargeMinor?: number | null;
  packId?: string | null;
}

export interface AppointmentEvent {
  change: AppointmentChange;
  appointment: AppointmentRow;
  /** Absent for a new one. */
  before?: AppointmentRow;
  /** False if the client is not to be told. */
  notifyClient?: boolean;
  /** One of several that the same action changed for a client, and not the first, which stands for all in Activity. */
  isLaterInBatch?: boolean;
  /** The practitioner's words for the client. */
  message?: string | null;
  /** What the practitioner chose to charge with this change. */
  charge?: Charge;
}

declare module '../base/database/tables' {
  interface Tables {
    appointments: AppointmentRow;
  }
}

declare module '../base/runtime/write' {
  interface PracticeEvents {
    appointment: AppointmentEvent;
    /** The practitioner changed a whole day or class, which she has not talked over with each client. */
    changedForAll: object;
  }
}

export const appointments = new SyncedTable({
  name: 'appointments',
  noun: 'appointment',
  columns,
  limit: { rows: 1_000_000 },
  afterUpdate: keepHighestVersion,
  whenClientIsErased: {
    foundBy: 'clientId',
    erase: ['clientId', 'clientNote', 'bookedPhone', 'practitionerNote', 'cancelReason'],
  },
  recordOf: (row) => ({
    id: row.id,
    stamp: row.stamp,
    clientId: row.clientId,
    serviceId: row.serviceId,
    startsAt: isoOf(row.startsAt),
    endsAt: isoOf(row.endsAt),
    status: row.status,
    movedFrom: isoOrNull(row.movedFrom),
    classId: row.classId,
    movedFromClassId: row.movedFromClassId,
    seriesId: row.seriesId,
    seriesPosition: row.seriesPosition,
    seriesDate: row.seriesDate,
    seriesStartsAt: isoOrNull(row.seriesStartsAt),
    placeId: row.placeId,
    serviceName: row.serviceName,
    ...lengthOf(row),
    priceMinor: row.priceMinor,
    currency: row.currency,
    chargeMinor: row.chargeMinor,
    paidMinor: row.paidMinor,
    packId: row.packId,
    source: row.source,
    clientNote: row.clientNote,
    bookedPhone: row.bookedPhone,
    practitionerNote: row.practitionerNote,
    cancelledBy: row.cancelledBy,
    cancelReason: row.cancelReason,
    lateCancellation: !!row.lateCancellation,
    version: row.version,
    updatedAt: isoOf(row.updatedAt),
  }),
});

/** A client, place, service or series must be known to be the caller's. */
type Owner = 'practitionerId' | 'clientId';

/** The first few of the owner's appointments that are still open and have not ended. */
export function upcomingAppointments(
  { db, now }: Pick<Write, 'db' | 'now'>,
  owner: Owner | 'placeId' | 'serviceId' | 'seriesId',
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
