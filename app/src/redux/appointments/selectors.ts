import { createSelector } from '@reduxjs/toolkit';
import {
  SLOT_BLOCKING_STATUSES,
  dateAt,
  heldInterval,
  isOpen,
  type Appointment,
  type Interval,
  type LocalDate,
} from '@wellness/core';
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

export const selectHeldTimes = createSelector([selectAppointmentsInOrder], (appointments): Interval[] =>
  appointments
    .filter(({ status }) => SLOT_BLOCKING_STATUSES.includes(status))
    .map((appointment) => heldInterval(Date.parse(appointment.startsAt), appointment)),
);

/** The visit under way, or else the next one. */
export function selectNextAppointment(state: RootState, nowIso: string): Appointment | undefined {
  return selectAppointmentsInOrder(state).find(({ endsAt, status }) => endsAt > nowIso && isOpen(status));
}

export function selectClientName(state: RootState, clientId: string): string {
  return state.records.clients[clientId]?.fullName ?? '';
}

export function selectServiceName(state: RootState, serviceId: string): string {
  return state.records.services[serviceId]?.name ?? '';
}

export function withoutCancelled(appointments: readonly Appointment[] = []): Appointment[] {
  return appointments.filter(({ status }) => status !== 'cancelled');
}
