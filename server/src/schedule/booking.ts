import {
  confirmedStartOf,
  heldInterval,
  isOpen,
  isWithinHours,
  visitInterval,
  type Parsed,
  type VisitLength,
} from '@wellness/core';
import { invalid, Refusal } from '../base/refusal';
import type { Write } from '../base/runtime/writePractice';
import { clients } from '../clients/clients';
import { checkPlace } from '../practice/places';
import { services, type ServiceRow } from '../practice/services';
import { workingHoursOf } from '../practice/weeklyHours';
import { appointments, lengthOf, timesAt, type AppointmentRow } from './appointments';
import { clashesWith, takenTimes } from './heldTimes';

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
  const isTaken = (await takenTimes(write, held, moving)).length > 0;
  if (isTaken && (await clashesWith(write, held, moving)).length > 0) {
    throw new Refusal('overlap', 'This time overlaps another appointment. Choose another time.');
  }
  if (isTaken && !overrideAvailability)
    throw new Refusal('outside_availability', 'This time overlaps a completed visit.');
  if (
    !overrideAvailability &&
    !isWithinHours(visit, await workingHoursOf(write.db, write.practitioner, visit))
  ) {
    throw new Refusal(
      'outside_availability',
      'This time is outside your working hours, or in your time off.',
    );
  }
  return timesAt(start, length);
}

async function activeService(write: Write, serviceId: string): Promise<ServiceRow> {
  const service = await services.referencedBy('serviceId', write, serviceId);
  if (service.archived) throw invalid({ serviceId: 'This service is archived.' });
  return service;
}

function termsOf(
  write: Write,
  service: ServiceRow,
): Pick<AppointmentRow, 'serviceId' | 'serviceName' | 'priceMinor' | 'currency'> {
  return {
    serviceId: service.id,
    serviceName: service.name,
    priceMinor: service.priceMinor,
    currency: write.practitioner.currency,
  };
}

/** Books for the practitioner and for clients alike. */
export async function book(
  write: Write,
  request: Parsed<'createAppointment', 'body'> & { clientNote?: string | null; bookedPhone?: string | null },
): Promise<AppointmentRow> {
  const { id, clientNote, bookedPhone, practitionerNote, overrideAvailability, notifyClient } = request;
  const byClient = write.actor === 'client';
  const client = await clients.referencedBy('clientId', write, request.clientId);
  const service = await activeService(write, request.serviceId);
  await checkPlace(write, request.placeId);
  const time = await claimTime(write, {
    start: Date.parse(request.startsAt),
    length: service,
    overrideAvailability,
  });
  const appointment = await appointments.insert(
    write,
    {
      ...time,
      ...termsOf(write, service),
      clientId: client.id,
      placeId: request.placeId ?? service.placeId,
      status: byClient && !write.practitioner.autoConfirm ? 'requested' : 'confirmed',
      source: byClient ? 'platform' : 'practitioner',
      clientNote,
      bookedPhone,
      practitionerNote,
      updatedAt: write.now,
    },
    id,
  );
  const change = appointment.status === 'requested' ? 'requested' : 'booked';
  write.events.push({ type: 'appointment', change, appointment, notifyClient });
  return appointment;
}

const SETTLED = { status: 'confirmed', movedFrom: null } as const;

/** A client's move is a request, and their confirmed time stays theirs until it is answered. The practitioner's own change answers it. */
function standingAfterMove(
  write: Write,
  appointment: AppointmentRow,
  start: number,
): Pick<AppointmentRow, 'status' | 'movedFrom'> | undefined {
  if (write.actor === 'practitioner') return appointment.movedFrom === null ? undefined : SETTLED;
  const movedFrom = confirmedStartOf(appointment);
  return write.practitioner.autoConfirm || start === movedFrom ? SETTLED : { status: 'requested', movedFrom };
}

// What the previous client typed goes, since deleting that client would no longer find it here.
const WITHOUT_PREVIOUS_CLIENT = {
  clientNote: null,
  bookedPhone: null,
  source: 'practitioner',
  clientRemindedFor: null,
} as const;

/** An edit keeps the price, length and place copied at booking, unless it changes the service. */
export async function edit(
  write: Write,
  appointment: AppointmentRow,
  request: Omit<Parsed<'updateAppointment', 'body'>, 'version'>,
): Promise<AppointmentRow> {
  const { clientId, serviceId, placeId, practitionerNote, overrideAvailability, notifyClient } = request;
  const start = request.startsAt ? Date.parse(request.startsAt) : appointment.startsAt;
  const moved = start !== appointment.startsAt;
  const newClient = clientId !== undefined && clientId !== appointment.clientId;
  const newService = serviceId !== undefined && serviceId !== appointment.serviceId;
  const newPlace = placeId !== undefined && placeId !== appointment.placeId;

  if (appointment.status === 'cancelled')
    throw new Refusal('invalid_transition', 'A cancelled appointment cannot be edited.');
  if (!moved && !newClient && !newService && !newPlace)
    return appointments.revise(write, appointment, { practitionerNote });
  if (!isOpen(appointment.status))
    throw new Refusal('invalid_transition', 'This appointment is over. Only its note can change.');

  if (newClient) await clients.referencedBy('clientId', write, clientId);
  await checkPlace(write, placeId);
  const service = newService ? await activeService(write, serviceId) : undefined;
  const claim = {
    start,
    length: service ?? lengthOf(appointment),
    overrideAvailability,
    moving: appointment,
  };
  const edited = await appointments.revise(write, appointment, {
    ...((moved || service) && (await claimTime(write, claim))),
    ...(service && termsOf(write, service)),
    ...(newClient && { clientId, ...WITHOUT_PREVIOUS_CLIENT }),
    ...((moved || service || newClient) && standingAfterMove(write, appointment, start)),
    placeId: service ? (placeId ?? service.placeId) : placeId,
    practitionerNote,
  });
  write.events.push({
    type: 'appointment',
    change: moved ? 'moved' : 'changed',
    appointment: edited,
    before: appointment,
    notifyClient,
  });
  return edited;
}
