import {
  heldInterval,
  isOpen,
  isWithinHours,
  visitInterval,
  type Parsed,
  type VisitLength,
} from '@wellness/core';
import { recordActivity } from '../activity/store';
import { availabilityOf } from '../availability/store';
import { clients } from '../clients/store';
import type { AppointmentRow } from '../database/tables';
import { Refusal } from '../http/refusal';
import { services } from '../services/store';
import type { Write } from '../sync/writePractice';
import { appointments, clashesWith } from './store';

type Placement = Pick<AppointmentRow, 'startsAt' | 'endsAt' | 'heldUntil'>;

async function claimTime(write: Write, start: number, length: VisitLength): Promise<Placement> {
  const visit = visitInterval(start, length);
  const held = heldInterval(start, length);
  if ((await clashesWith(write, held)).length > 0) {
    throw new Refusal('overlap', 'This time overlaps another appointment. Choose another time.');
  }
  const { timeZone } = write.practitioner;
  if (!isWithinHours(visit, { timeZone, rules: availabilityOf(write.practitioner).rules, timeOff: [] })) {
    throw new Refusal('outside_availability', 'This time is outside your working hours.');
  }
  return { startsAt: start, endsAt: visit.end, heldUntil: held.end };
}

export async function book(
  write: Write,
  request: Parsed<'createAppointment', 'body'>,
): Promise<AppointmentRow> {
  const client = await clients.referencedBy('clientId', write, request.clientId);
  const service = await services.referencedBy('serviceId', write, request.serviceId);
  const appointment = await appointments.insert(
    write,
    {
      ...(await claimTime(write, Date.parse(request.startsAt), service)),
      clientId: client.id,
      serviceId: service.id,
      status: 'confirmed',
      priceMinor: service.priceMinor,
      currency: write.practitioner.currency,
      practitionerNote: request.practitionerNote ?? null,
      cancelledBy: null,
      cancelReason: null,
      version: 1,
      updatedAt: write.now,
    },
    request.id,
  );
  await recordActivity(write, { kind: 'booked', appointmentId: appointment.id, clientId: client.id });
  return appointment;
}

export async function cancel(
  write: Write,
  appointment: AppointmentRow,
  request: Parsed<'setAppointmentStatus', 'body'>,
): Promise<AppointmentRow> {
  if (request.version !== appointment.version)
    throw new Refusal('version_conflict', 'This appointment changed elsewhere');
  if (!isOpen(appointment.status))
    throw new Refusal('invalid_transition', 'This appointment can no longer be cancelled.');
  await recordActivity(write, {
    kind: 'cancelled',
    appointmentId: appointment.id,
    clientId: appointment.clientId,
  });
  return appointments.update(write, appointment, {
    status: 'cancelled',
    cancelledBy: request.cancelledBy ?? 'practitioner',
    cancelReason: request.cancelReason,
    version: appointment.version + 1,
    updatedAt: write.now,
  });
}
