import { calendarFile, isoOf, isOpen, type PublicBooking } from '@wellness/core';
import { getPractitioner } from '../accounts/practitioners';
import type { PractitionerRow } from '../base/database/practitioners';
import type { Database } from '../base/database/tables';
import { isOnline, services, type ServiceRow } from '../practice/services';
import { appointments, type AppointmentRow } from '../schedule/appointments';
import type { OnlineBookingRow } from './onlineBookings';

export interface LoadedBooking {
  booking: OnlineBookingRow;
  appointment: AppointmentRow;
  service: ServiceRow;
  practitioner: PractitionerRow;
}

export async function loadBooking(db: Database, booking: OnlineBookingRow): Promise<LoadedBooking> {
  const scope = { db, practitionerId: booking.practitionerId };
  const appointment = await appointments.get(scope, booking.appointmentId);
  return {
    booking,
    appointment,
    service: await services.get(scope, appointment.serviceId),
    practitioner: await getPractitioner(scope),
  };
}

export function publicBookingOf(
  { booking, appointment, service, practitioner }: LoadedBooking,
  now: number,
): PublicBooking {
  const { id, status, priceMinor, currency, clientNote, version } = appointment;
  const canCancel = isOpen(status) && now < appointment.startsAt;
  return {
    id,
    status,
    priceMinor,
    currency,
    clientNote,
    version,
    startsAt: isoOf(appointment.startsAt),
    endsAt: isoOf(appointment.endsAt),
    updatedAt: isoOf(appointment.updatedAt),
    displayName: practitioner.displayName,
    timeZone: practitioner.timeZone,
    bookingSlug: practitioner.deletionRequestedAt === null ? practitioner.bookingSlug : null,
    serviceName: appointment.serviceName,
    instructions: service.instructions,
    fullName: booking.fullName,
    email: booking.email,
    canCancel,
    canMove: canCancel && isOnline(service),
  };
}

export function calendarFileOf(booking: PublicBooking): string {
  return calendarFile({
    ...booking,
    title: `${booking.serviceName} with ${booking.displayName}`,
    notes: booking.instructions,
  });
}
