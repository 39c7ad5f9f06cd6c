import { isOpen, MAX_CLIENT_NOTE } from '@wellness/core';
import { ClientRefusal, faulty, type Refusal } from '../base/refusal';
import type { Write } from '../base/runtime/write';
import { passLinksTo } from '../bookingLinks/links';
import { services, type ServiceRow } from '../practice/services';
import { appointments, type AppointmentRow } from '../schedule/appointments';
import { needsApproval } from '../schedule/booking';
import { bookerIn, clientFor, type TypedRequest } from './bookingRequest';

declare module '../base/runtime/write' {
  interface PracticeEvents {
    /** A client has added a note or a phone number to their booking. Of several dates, the first stands for all. */
    detailsAdded: { appointment: AppointmentRow };
  }
}

const BREAK = '\n\n';

/** Back may have brought up an empty form, so what was sent before is kept unless the new note holds it. */
function noteAfter(stored: string | null, sent?: string | null): string | null {
  if (!stored || !sent) return sent ?? stored;
  if (sent.includes(stored)) return sent;
  if ((BREAK + stored + BREAK).includes(BREAK + sent + BREAK)) return stored;
  const both = stored + BREAK + sent;
  if (both.length <= MAX_CLIENT_NOTE) return both;
  throw faulty({
    clientNote: (say) => say('refusal.noteTooLong'),
  });
}

const detailsAfter = (
  before: AppointmentRow,
  request: TypedRequest,
): Pick<AppointmentRow, 'clientNote' | 'bookedPhone'> => ({
  clientNote: noteAfter(before.clientNote, request.clientNote),
  bookedPhone: request.phone ?? before.bookedPhone,
});

const isToCome = ({ status, startsAt }: AppointmentRow, now: number): boolean =>
  isOpen(status) && now < startsAt;

const tooLate = (): Refusal =>
  new ClientRefusal('invalid_transition', (say) => say('refusal.tooLateToAmend'));

/** Changes nothing for a true repeat. */
export async function addDetails(
  write: Write,
  before: AppointmentRow,
  request: TypedRequest,
): Promise<AppointmentRow> {
  const details = detailsAfter(before, request);
  if (details.clientNote === before.clientNote && details.bookedPhone === before.bookedPhone) return before;
  if (!isToCome(before, write.now)) throw tooLate();
  const appointment = await appointments.revise(write, before, details);
  if (!write.events.some(({ type }) => type === 'detailsAdded'))
    write.events.push({ type: 'detailsAdded', appointment });
  return appointment;
}

/** A price, place, note or payment that the practitioner gave it was meant for its client, and for nobody else. */
function isAsBooked(visit: AppointmentRow, service: ServiceRow, request: TypedRequest): boolean {
  const {
    serviceId,
    priceMinor,
    classId,
    placeId,
    practitionerNote,
    chargeMinor,
    packId,
    seriesId,
    movedFrom,
  } = visit;
  return (
    serviceId === request.serviceId &&
    priceMinor === service.priceMinor &&
    (classId !== null || placeId === service.placeId) &&
    visit.paidMinor === 0 &&
    [practitionerNote, chargeMinor, packId, seriesId, movedFrom].every((value) => value === null)
  );
}

/** Gives a booking to the person whom its form now names. An acceptance was for the first, so it is asked for anew. */
export async function correctBooker(
  write: Write,
  before: AppointmentRow,
  request: TypedRequest,
): Promise<AppointmentRow> {
  const service = await services.get(write, before.serviceId);
  if (!isToCome(before, write.now) || !isAsBooked(before, service, request)) throw tooLate();
  const client = await clientFor(write, { ...request, phone: request.phone ?? before.bookedPhone });
  const isRequest = await needsApproval(write, service, before.placeId);
  const appointment = await appointments.revise(write, before, {
    ...detailsAfter(before, request),
    clientId: client.id,
    status: isRequest ? 'requested' : 'confirmed',
    clientRemindedFor: null,
  });
  await passLinksTo(write, appointment.id, client.id);
  await write.db
    .updateTable('onlineBookings')
    .set(bookerIn(write, request, client, appointment))
    .where('appointmentId', '=', appointment.id)
    .execute();
  const isLaterInBatch = write.events.some(({ type }) => type === 'appointment');
  write.events.push({
    type: 'appointment',
    change: isRequest ? 'requested' : 'booked',
    appointment,
    before,
    isLaterInBatch,
  });
  return appointment;
}
