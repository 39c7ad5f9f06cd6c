import { createSelector } from '@reduxjs/toolkit';
import {
  intervalOf,
  isOpen,
  touchesAny,
  type Appointment,
  type GroupClass,
  type OutsideCalendar,
} from '@wellness/core';
import type { RootState } from '../state';
import { selectBusyByCalendar, selectCalendars } from './selectors';

export type CoveredBooking = Appointment | GroupClass;

export type CalendarNeed = { kind: 'calendar'; key: string; calendar: OutsideCalendar } & (
  { about: 'problem' } | { about: 'booking'; booking: CoveredBooking } | { about: 'bookings'; count: number }
);

/** More than this, as when a calendar is first added, share one row. */
const MOST_ROWS = 3;

/** For each calendar, the bookings that its new events covered, for as long as they stay booked under them. */
export const selectCoveredBookings = createSelector(
  [
    selectCalendars,
    selectBusyByCalendar,
    (state: RootState) => state.records.appointments,
    (state: RootState) => state.records.classes,
    (_: RootState, now: number) => now,
  ],
  (calendars, busy, appointments, classes, now): Map<string, CoveredBooking[]> =>
    new Map(
      calendars.map(({ id: calendarId, covered }) => [
        calendarId,
        covered.flatMap(({ id, startsAt }) => {
          const booking = appointments[id] ?? classes[id];
          if (booking?.startsAt !== startsAt || Date.parse(booking.endsAt) <= now) return [];
          const isBooked = booking.status === 'scheduled' || isOpen(booking.status);
          return isBooked && touchesAny(busy.get(calendarId) ?? [], intervalOf(booking)) ? [booking] : [];
        }),
      ]),
    ),
);

export const selectCalendarNeeds = createSelector(
  [selectCalendars, selectCoveredBookings],
  (calendars, covered): CalendarNeed[] =>
    calendars.flatMap((calendar) => {
      const need = (key: string) => ({ kind: 'calendar', key: `${calendar.id} ${key}`, calendar }) as const;
      const bookings = covered.get(calendar.id) ?? [];
      const needs: CalendarNeed[] =
        bookings.length > MOST_ROWS
          ? [{ ...need('bookings'), about: 'bookings', count: bookings.length }]
          : bookings.map((booking) => ({ ...need(booking.id), about: 'booking', booking }));
      return calendar.problem ? [...needs, { ...need('problem'), about: 'problem' }] : needs;
    }),
);
