import { isoOrNull, publicVisit, type PublicBooking } from '@wellness/core';
import type { Database, Scope } from '../base/database/tables';
import {
  canChangeByLink,
  loadBooking,
  openSlugOf,
  shownPlaceOf,
  type LoadedBooking,
} from '../bookingLinks/bookingView';
import { getLink, noSuchBooking } from '../bookingLinks/links';
import { clients } from '../clients/clients';
import { publicProfileOf } from '../practice/profile';
import { isOnline } from '../practice/services';
import { appointments, type AppointmentRow } from '../schedule/appointments';
import { atOldTime, hasLapsed } from '../schedule/waitingMoves';

/** A booking as opened by a private link. */
export interface OpenedBooking extends LoadedBooking {
  holder: { fullName: string; email: string };
}

/** For whoever typed a booking, who sees nothing but what they typed and what is public. */
export async function openAsTyped(scope: Scope, appointmentId: string): Promise<OpenedBooking> {
  const booking = await loadBooking(scope, appointmentId);
  if (!booking.typed) throw noSuchBooking();
  return { ...booking, holder: booking.typed, isReaderUnproven: true };
}

async function openAsClient(scope: Scope, appointmentId: string, clientId: string): Promise<OpenedBooking> {
  const { fullName, email } = await clients.get(scope, clientId);
  return { ...(await loadBooking(scope, appointmentId)), holder: { fullName, email: email ?? '' } };
}

/** Only a link that was mailed to the record's address may show anything from that record, or a private place. */
export async function openBooking(db: Database, manageToken: string): Promise<OpenedBooking> {
  const { practitionerId, appointmentId, clientId, channel } = await getLink(db, manageToken);
  const scope = { db, practitionerId };
  const booking = await (channel === 'mail'
    ? openAsClient(scope, appointmentId, clientId)
    : openAsTyped(scope, appointmentId));
  if (booking.appointment.clientId !== clientId) throw noSuchBooking();
  return booking;
}

export function publicBookingOf(booking: OpenedBooking, now: number): PublicBooking {
  const { service, practitioner, holder } = booking;
  // A move that has lapsed is shown as it is about to be stored.
  const lapsed = hasLapsed(booking.appointment, now);
  const appointment: AppointmentRow = {
    ...booking.appointment,
    ...(lapsed && {
      ...atOldTime(booking.appointment),
      status: 'confirmed',
      refusedStart: booking.appointment.startsAt,
    }),
  };
  const canCancel = canChangeByLink(booking, now);
  return {
    // Parsing drops every field that a client may not see.
    ...publicVisit.parse(appointments.recordOf(appointment)),
    ...publicProfileOf(practitioner),
    bookingSlug: openSlugOf(practitioner),
    refusedStartsAt: isoOrNull(appointment.refusedStart),
    instructions: service.instructions,
    place: shownPlaceOf(booking, now),
    fullName: holder.fullName,
    email: holder.email,
    canCancel,
    canMove: canCancel && isOnline(service),
  };
}
