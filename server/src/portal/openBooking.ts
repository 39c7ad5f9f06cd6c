import { publicVisit, type PublicBooking } from '@wellness/core';
import type { Database } from '../base/database/tables';
import { notFound } from '../base/refusal';
import {
  canChangeByLink,
  loadBooking,
  openSlugOf,
  shownPlaceOf,
  type LoadedBooking,
} from '../bookingLinks/bookingView';
import { getLink } from '../bookingLinks/links';
import { clients } from '../clients/clients';
import { publicProfileOf } from '../practice/profile';
import { isOnline } from '../practice/services';
import { appointments, type AppointmentRow } from '../schedule/appointments';
import { atOldTime, hasLapsed } from '../schedule/waitingMoves';

/** A booking as opened by a private link. */
export interface OpenedBooking extends LoadedBooking {
  holder: { fullName: string; email: string };
}

/** Only a link that was mailed to the record's address may show anything from that record. */
export async function openBooking(db: Database, manageToken: string): Promise<OpenedBooking> {
  const { practitionerId, appointmentId, clientId, channel } = await getLink(db, manageToken);
  const scope = { db, practitionerId };
  const booking = await loadBooking(scope, appointmentId);
  const client = channel === 'mail' ? await clients.get(scope, clientId) : undefined;
  const holder = client ? { fullName: client.fullName, email: client.email ?? '' } : booking.typed;
  if (!holder || booking.appointment.clientId !== clientId) throw notFound('booking');
  return { ...booking, holder };
}

export function publicBookingOf(booking: OpenedBooking, now: number): PublicBooking {
  const { service, practitioner, holder } = booking;
  // A move that has lapsed is shown as it is about to be stored.
  const lapsed = hasLapsed(booking.appointment, now);
  const appointment: AppointmentRow = {
    ...booking.appointment,
    ...(lapsed && { ...atOldTime(booking.appointment), status: 'confirmed' }),
  };
  const canCancel = canChangeByLink(booking, now);
  return {
    // Parsing drops every field that a client may not see.
    ...publicVisit.parse(appointments.recordOf(appointment)),
    ...publicProfileOf(practitioner),
    bookingSlug: openSlugOf(practitioner),
    instructions: service.instructions,
    place: shownPlaceOf(booking, now),
    fullName: holder.fullName,
    email: holder.email,
    canCancel,
    canMove: canCancel && isOnline(service),
  };
}
