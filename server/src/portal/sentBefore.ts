import { foldText, isOpen } from '@wellness/core';
import { ClientRefusal } from '../base/refusal';
import type { Write } from '../base/runtime/write';
import { hashToken } from '../base/secrets';
import { onlineBookingsWithHash, type OnlineBookingRow } from '../bookingLinks/onlineBookings';
import { appointments, type AppointmentRow } from '../schedule/appointments';
import { addDetails, correctBooker } from './amendBooking';
import type { TypedRequest } from './bookingRequest';

/** A booking that the same form has already made, for the same service and start. */
export interface EarlierBooking {
  typed: OnlineBookingRow;
  appointment: AppointmentRow;
}

/** The id is what is secret: only it, and no name or email, shows that two requests are from one visitor. */
export function requestHashOf(
  { practitionerId }: Write,
  request: TypedRequest,
  start: number,
): string | null {
  const { requestId, serviceId } = request;
  return requestId ? hashToken(JSON.stringify([requestId, serviceId, start, practitionerId])) : null;
}

/** Leaves out what its client has cancelled: whoever then sends the form again wants the time back. */
export async function bookedBefore(
  write: Write,
  request: TypedRequest,
  start: number,
): Promise<EarlierBooking[]> {
  const { requestId, serviceId, email } = request;
  const hash = requestHashOf(write, request, start);
  if (!hash) return [];
  // Release 0.3.0 stored this one, and a hash cannot be migrated.
  const formerHash = hashToken(JSON.stringify([requestId, serviceId, start, email, write.practitionerId]));
  const earlier: EarlierBooking[] = [];
  for (const typed of await onlineBookingsWithHash(write.db, { hash, formerHash })) {
    const appointment = await appointments.get(write, typed.appointmentId);
    if (appointment.cancelledBy !== 'client') earlier.push({ typed, appointment });
  }
  return earlier;
}

export const holdsStart = ({ appointment }: EarlierBooking, start: number): boolean =>
  isOpen(appointment.status) && (appointment.movedFrom ?? appointment.startsAt) === start;

/**
 * Brings what the form booked before in line with what it says now, and gives that appointment's id. Gives nothing
 * if this is a booking for someone else, as another name is in a class.
 */
export async function takeAsRepeat(
  write: Write,
  request: TypedRequest,
  start: number,
  earlier: EarlierBooking[],
): Promise<string | undefined> {
  const hasName = ({ typed }: EarlierBooking): boolean =>
    foldText(typed.fullName) === foldText(request.fullName);
  const hasEmail = ({ typed }: EarlierBooking): boolean => typed.email === request.email;
  const open = earlier.filter(({ appointment }) => isOpen(appointment.status));
  const repeated = [...open, ...earlier].find((each) => hasName(each) && hasEmail(each));
  if (repeated) return (await addDetails(write, repeated.appointment, request)).id;

  const inTheWay = earlier.find((each) => !each.appointment.classId && holdsStart(each, start));
  const corrected = open.find(hasName) ?? (inTheWay && hasEmail(inTheWay) ? inTheWay : undefined);
  if (corrected) return (await correctBooker(write, corrected.appointment, request)).id;
  // With neither in common it may be the next person at a shared screen, who must not take over the booking.
  if (inTheWay) throw new ClientRefusal('overlap', (say) => say('refusal.bookedUnderOtherName'));
  return undefined;
}
