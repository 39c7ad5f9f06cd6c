import {
  heldInterval,
  isOpen,
  isWithinHours,
  visitInterval,
  type Parsed,
  type VisitLength,
} from '@wellness/core';
import { workingHoursOf } from '../availability/store';
import { clients } from '../clients/store';
import type { Fields } from '../database/ownedTable';
import type { AppointmentRow, ServiceRow } from '../database/tables';
import { invalid, Refusal } from '../http/refusal';
import { revokeOnlineBooking } from '../platform/store';
import { services } from '../services/store';
import type { Write } from '../sync/writePractice';
import { announce } from './announce';
import { appointments, clashesWith, lengthOf } from './store';

interface Claim {
  start: number;
  length: VisitLength;
  overrideAvailability?: boolean;
  moving?: AppointmentRow;
}

async function claimTime(
  write: Write,
  { start, length, overrideAvailability, moving }: Claim,
): Promise<Pick<AppointmentRow, 'startsAt' | 'endsAt' | 'heldUntil'>> {
  const visit = visitInterval(start, length);
  const held = heldInterval(start, length);
  if ((await clashesWith(write, held, moving)).length > 0) {
    throw new Refusal('overlap', 'This time overlaps another appointment. Choose another time.');
  }
  if (
    !overrideAvailability &&
    !isWithinHours(visit, await workingHoursOf(write.db, write.practitioner, visit))
  ) {
    throw new Refusal(
      'outside_availability',
      'This time is outside your working hours, or in your time off.',
    );
  }
  return { startsAt: start, endsAt: visit.end, heldUntil: held.end };
}

async function activeService(write: Write, serviceId: string): Promise<ServiceRow> {
  const service = await services.referencedBy('serviceId', write, serviceId);
  if (service.archived) throw invalid({ serviceId: 'This service is archived.' });
  return service;
}

function termsOf(
  write: Write,
  service: ServiceRow,
): Pick<AppointmentRow, 'serviceId' | 'priceMinor' | 'currency'> {
  return { serviceId: service.id, priceMinor: service.priceMinor, currency: write.practitioner.currency };
}

/** Stores changes as the appointment's next version. */
export function revise(
  write: Write,
  appointment: AppointmentRow,
  changes: Partial<Fields<AppointmentRow>>,
): Promise<AppointmentRow> {
  return appointments.update(write, appointment, {
    ...changes,
    version: appointment.version + 1,
    updatedAt: write.now,
  });
}

/** What a client's own booking starts as, and becomes again when they move it. */
const statusAfterClient = ({ practitioner }: Write): AppointmentRow['status'] =>
  practitioner.autoConfirm ? 'confirmed' : 'requested';

/** Books for the practitioner and for clients alike. `onStored` runs before anyone is told. */
export async function book(
  write: Write,
  request: Parsed<'createAppointment', 'body'> & { clientNote?: string | null },
  onStored?: (appointment: AppointmentRow) => Promise<void>,
): Promise<AppointmentRow> {
  const byClient = write.actor === 'client';
  const client = await clients.referencedBy('clientId', write, request.clientId);
  const service = await activeService(write, request.serviceId);
  const time = await claimTime(write, {
    start: Date.parse(request.startsAt),
    length: service,
    overrideAvailability: request.overrideAvailability,
  });
  const appointment = await appointments.insert(
    write,
    {
      ...time,
      ...termsOf(write, service),
      clientId: client.id,
      status: byClient ? statusAfterClient(write) : 'confirmed',
      source: byClient ? 'platform' : 'practitioner',
      clientNote: request.clientNote ?? null,
      remindedFor: null,
      practitionerNote: request.practitionerNote ?? null,
      cancelledBy: null,
      cancelReason: null,
      version: 1,
      updatedAt: write.now,
    },
    request.id,
  );
  await onStored?.(appointment);
  await announce(write, appointment.status === 'requested' ? 'requested' : 'booked', appointment);
  return appointment;
}

/** An edit keeps the price and length copied at booking, unless it changes the service. */
export async function edit(
  write: Write,
  appointment: AppointmentRow,
  request: Omit<Parsed<'updateAppointment', 'body'>, 'version'>,
): Promise<AppointmentRow> {
  const { clientId, serviceId, practitionerNote, overrideAvailability } = request;
  const start = request.startsAt ? Date.parse(request.startsAt) : appointment.startsAt;
  const moved = start !== appointment.startsAt;
  const newClient = clientId !== undefined && clientId !== appointment.clientId;
  const newService = serviceId !== undefined && serviceId !== appointment.serviceId;

  if (appointment.status === 'cancelled')
    throw new Refusal('invalid_transition', 'A cancelled appointment cannot be edited.');
  if (!moved && !newClient && !newService) return revise(write, appointment, { practitionerNote });
  if (!isOpen(appointment.status))
    throw new Refusal('invalid_transition', 'This appointment is over. Only its note can change.');

  if (newClient) await clients.referencedBy('clientId', write, clientId);
  const service = newService ? await activeService(write, serviceId) : undefined;
  const claim = {
    start,
    length: service ?? lengthOf(appointment),
    overrideAvailability,
    moving: appointment,
  };
  const edited = await revise(write, appointment, {
    ...((moved || service) && (await claimTime(write, claim))),
    ...(service && termsOf(write, service)),
    // What the previous client wrote is theirs, and would outlive their deletion here.
    ...(newClient && { clientId, clientNote: null }),
    ...(write.actor === 'client' && { status: statusAfterClient(write) }),
    practitionerNote,
  });
  if (newClient) await revokeOnlineBooking(write, appointment.id);
  await announce(write, moved ? 'moved' : 'changed', edited);
  return edited;
}
