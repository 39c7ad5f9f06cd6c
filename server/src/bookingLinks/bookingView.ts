import {
  confirmedStartOf,
  cutoffOf,
  isOpen,
  locationOf,
  practiceClock,
  publicPlaceOf,
  type CalendarEvent,
  type Clock,
  type Place,
  type PublicPlace,
} from '@wellness/core';
import { wordsIn } from '@wellness/core/words';
import { getPractitioner } from '../accounts/practitioners';
import type { PractitionerRow } from '../base/database/practitioners';
import type { Scope } from '../base/database/tables';
import { calendarRevisionOf } from '../practice/calendarSequence';
import { places } from '../practice/places';
import { services, type ServiceRow } from '../practice/services';
import { appointments, type AppointmentRow } from '../schedule/appointments';
import { atOldTime, hasLapsed } from '../schedule/waitingMoves';
import { findOnlineBooking, type OnlineBookingRow } from './onlineBookings';

/** An appointment with all that its client's pages and mails are made from. */
export interface LoadedBooking {
  appointment: AppointmentRow;
  service: ServiceRow;
  place: Place | undefined;
  practitioner: PractitionerRow;
  /** Absent if the practitioner booked it. */
  typed: OnlineBookingRow | undefined;
  /** The zone and locale that the client chose: for this booking, or else for a call, when they last booked. */
  chosen: ChosenClock | undefined;
  /** Set for a link that was not mailed to the client's record. Anyone can get one by typing a name and an email. */
  isReaderUnproven?: boolean;
}

type ChosenClock = Pick<OnlineBookingRow, 'timeZone' | 'locale'>;

/** Anyone can book in a client's name, so it counts only if the practitioner has accepted it or seen them. */
function lastChosenBy({ db }: Scope, clientId: string): Promise<ChosenClock | undefined> {
  return db
    .selectFrom('appointments')
    .innerJoin('onlineBookings', 'onlineBookings.appointmentId', 'appointments.id')
    .select(['onlineBookings.timeZone', 'onlineBookings.locale'])
    .where('clientId', '=', clientId)
    .where(({ or, and, eb }) =>
      or([
        eb('status', 'in', ['completed', 'no_show']),
        and([eb('status', '=', 'confirmed'), eb('setsClientClock', '=', 1)]),
      ]),
    )
    .orderBy('startsAt', 'desc')
    .limit(1)
    .executeTakeFirst();
}

export async function loadBooking(
  scope: Scope & { practitioner?: PractitionerRow },
  appointmentId: string,
): Promise<LoadedBooking> {
  const appointment = await appointments.get(scope, appointmentId);
  const service = await services.get(scope, appointment.serviceId);
  const { placeId } = appointment;
  const place = placeId ? places.recordOf(await places.get(scope, placeId)) : undefined;
  const typed = await findOnlineBooking(scope.db, appointmentId);
  const caller = place?.videoUrl && appointment.clientId;
  return {
    appointment,
    service,
    place,
    practitioner: scope.practitioner ?? (await getPractitioner(scope)),
    typed,
    chosen: typed ?? (caller ? await lastChosenBy(scope, caller) : undefined),
  };
}

/** The client's own clock and zone, as far as their booking told them. */
export function clockOf({ chosen, practitioner }: LoadedBooking): Clock {
  const usual = practiceClock(chosen?.timeZone ?? practitioner.timeZone);
  return { ...usual, locale: chosen?.locale ?? usual.locale };
}

export function openSlugOf({ deletionRequestedAt, bookingSlug }: PractitionerRow): string | null {
  return deletionRequestedAt === null ? bookingSlug : null;
}

export function canChangeByLink({ appointment, practitioner }: LoadedBooking, now: number): boolean {
  const cutoff = cutoffOf(appointment.movedFrom ?? appointment.startsAt, practitioner);
  return isOpen(appointment.status) && now < cutoff && !hasLapsed(appointment, now);
}

/** A video link or private address is shown only to the client, from confirmation until the visit is over. */
export function shownPlaceOf(booking: LoadedBooking, now: number): PublicPlace | null {
  const { appointment, place, isReaderUnproven } = booking;
  const { endsAt } = { ...appointment, ...atOldTime(appointment) };
  const isOn = confirmedStartOf(appointment) !== null && now < endsAt;
  return place ? publicPlaceOf(place, isOn && !isReaderUnproven) : null;
}

/** The entry for the client's calendar. While a move waits, it stays at the time that is confirmed. */
export function calendarEventOf(booking: LoadedBooking, now: number, url?: string): CalendarEvent {
  const { appointment, service, practitioner } = booking;
  const confirmed = confirmedStartOf(appointment) !== null;
  const held = appointments.recordOf({
    ...appointment,
    ...atOldTime(appointment),
    ...(confirmed && { status: 'confirmed' }),
  });
  const shown = shownPlaceOf(booking, now);
  const say = wordsIn(clockOf(booking).locale);
  return {
    ...held,
    ...calendarRevisionOf(practitioner, appointment),
    title: say('calendar.title', { service: appointment.serviceName, practice: practitioner.displayName }),
    notes: [shown?.directions, service.instructions, url && say('calendar.link', { url })]
      .filter(Boolean)
      .join('\n\n'),
    location: locationOf(shown),
    url,
  };
}
