import { createSelector } from '@reduxjs/toolkit';
import { classesHeldBy, dateAt, type Appointment, type LocalDate } from '@wellness/core';
import { classEntryOf, type DayEntry } from '../../utils/schedule/classEntries';
import { sortedBy } from '../../utils/sortedBy';
import {
  selectAppointmentsByDay,
  selectAppointmentsInOrder,
  selectConfirmedVisits,
} from '../appointments/selectors';
import { selectTimeZone } from '../practice/selectors';
import type { RootState } from '../state';

export const inOrderOfStart = <Entry extends DayEntry>(entries: readonly Entry[]): Entry[] =>
  sortedBy(entries, ({ startsAt }) => startsAt);

const selectSeatsByClass = createSelector([selectAppointmentsInOrder], (appointments) => {
  const seats = new Map<string, Appointment[]>();
  for (const appointment of appointments) {
    if (!appointment.classId) continue;
    for (const id of classesHeldBy(appointment))
      if (!seats.get(id)?.push(appointment)) seats.set(id, [appointment]);
  }
  return seats;
});

export const selectClassEntries = createSelector(
  [(state: RootState) => state.records.classes, selectSeatsByClass],
  (classes, seats) =>
    inOrderOfStart(Object.values(classes).map((each) => classEntryOf(each, seats.get(each.id)))),
);

export const selectClassEntry = createSelector(
  [selectClassEntries, (_: RootState, id: string) => id],
  (classes, id) => classes.find((each) => each.id === id),
);

/** What the Schedule shows under each date: one-to-one visits, and each class in place of its seats. */
export const selectEntriesByDay = createSelector(
  [selectAppointmentsByDay, selectClassEntries, selectTimeZone],
  (appointmentsByDay, classes, timeZone) => {
    const days = new Map<LocalDate, DayEntry[]>();
    for (const [date, appointments] of appointmentsByDay) {
      const visits = appointments.filter(({ classId }) => !classId);
      if (visits.length > 0) days.set(date, visits);
    }
    for (const entry of classes) {
      const date = dateAt(Date.parse(entry.startsAt), timeZone);
      days.set(date, inOrderOfStart([...(days.get(date) ?? []), entry]));
    }
    return days;
  },
);

/** The visit or class under way, or else the next one. */
export function selectNextEntry(state: RootState, nowIso: string): DayEntry | undefined {
  const visit = selectConfirmedVisits(state).find(({ classId, endsAt }) => endsAt > nowIso && !classId);
  const next = selectClassEntries(state).find(
    ({ status, endsAt }) => endsAt > nowIso && status === 'confirmed',
  );
  return next && (!visit || next.startsAt < visit.startsAt) ? next : visit;
}

export const selectCancelledSeats = createSelector(
  [selectAppointmentsInOrder, (_: RootState, id: string) => id],
  (appointments, id) =>
    appointments.filter(({ classId, status }) => classId === id && status === 'cancelled'),
);
