import { createSelector } from '@reduxjs/toolkit';
import { dateAt, isOpen, SLOT_BLOCKING_STATUSES, type Appointment, type LocalDate } from '@wellness/core';
import { sortedBy } from '../../utils/sortedBy';
import { selectTimeZone } from '../practice/selectors';
import type { RootState } from '../state';

export const selectAppointmentsInOrder = createSelector(
  [(state: RootState) => state.records.appointments],
  (appointments) => sortedBy(Object.values(appointments), ({ startsAt }) => startsAt),
);

/** Each appointment under the practice's date on which it starts. */
export const selectAppointmentsByDay = createSelector(
  [selectAppointmentsInOrder, selectTimeZone],
  (appointments, timeZone) => {
    const days = new Map<LocalDate, Appointment[]>();
    for (const appointment of appointments) {
      const date = dateAt(Date.parse(appointment.startsAt), timeZone);
      if (!days.get(date)?.push(appointment)) days.set(date, [appointment]);
    }
    return days;
  },
);

export const selectTimeHolders = createSelector([selectAppointmentsInOrder], (appointments) =>
  appointments.filter(({ status }) => SLOT_BLOCKING_STATUSES.includes(status)),
);

export const selectOpenAppointments = createSelector([selectAppointmentsInOrder], (appointments) =>
  appointments.filter(({ status }) => isOpen(status)),
);

export const selectRequests = createSelector([selectOpenAppointments], (appointments) =>
  appointments.filter(({ status }) => status === 'requested'),
);

export const selectAppointmentsOfClient = createSelector(
  [selectAppointmentsInOrder, (_: RootState, clientId: string) => clientId],
  (appointments, clientId) => appointments.filter((appointment) => appointment.clientId === clientId),
);

/** The visit under way, or else the next one. */
export function selectNextAppointment(state: RootState, nowIso: string): Appointment | undefined {
  return selectOpenAppointments(state).find(
    ({ endsAt, status }) => endsAt > nowIso && status === 'confirmed',
  );
}

export function selectClientName(state: RootState, clientId: string | null): string {
  return state.records.clients[clientId ?? '']?.fullName ?? 'Deleted client';
}

export function withoutCancelled(appointments: readonly Appointment[] = []): Appointment[] {
  return appointments.filter(({ status }) => status !== 'cancelled');
}
