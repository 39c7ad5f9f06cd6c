import { createSelector } from '@reduxjs/toolkit';
import { dateAt, isOpen, type Appointment, type LocalDate } from '@wellness/core';
import { isClassEntry, type DayEntry } from '../../utils/schedule/classEntries';
import { asItStands, type ScheduleEntry } from '../../utils/schedule/waitingMoves';
import { sortedBy } from '../../utils/sortedBy';
import { selectTimeZone } from '../practice/selectors';
import type { RootState } from '../state';
import { rowsOf } from '../sync/records';

export const selectAppointmentsInOrder = createSelector(
  [(state: RootState) => state.records.appointments],
  (appointments) => sortedBy(Object.values(appointments), ({ startsAt }) => startsAt),
);

/** Every appointment in order, and a waiting move at its old time too. */
const selectScheduleEntries = createSelector([selectAppointmentsInOrder], (appointments): ScheduleEntry[] => {
  const oldTimes = appointments.filter(({ movedFrom }) => movedFrom).map(asItStands);
  return oldTimes.length > 0
    ? sortedBy([...appointments, ...oldTimes], ({ startsAt }) => startsAt)
    : appointments;
});

/** Each entry under the practice's date on which it starts. */
export const selectAppointmentsByDay = createSelector(
  [selectScheduleEntries, selectTimeZone],
  (appointments, timeZone) => {
    const days = new Map<LocalDate, ScheduleEntry[]>();
    for (const appointment of appointments) {
      const date = dateAt(Date.parse(appointment.startsAt), timeZone);
      if (!days.get(date)?.push(appointment)) days.set(date, [appointment]);
    }
    return days;
  },
);

export const selectOpenAppointments = createSelector([selectAppointmentsInOrder], (appointments) =>
  appointments.filter(({ status }) => isOpen(status)),
);

export const selectRequests = createSelector([selectOpenAppointments], (appointments) =>
  appointments.filter(({ status }) => status === 'requested'),
);

export const selectConfirmedVisits = createSelector([selectScheduleEntries], (entries) =>
  entries.filter(({ status }) => status === 'confirmed'),
);

export const selectAppointmentsOfClient = createSelector(
  [selectAppointmentsInOrder, (_: RootState, clientId: string) => clientId],
  (appointments, clientId) => appointments.filter((appointment) => appointment.clientId === clientId),
);

/** The client's last completed visit before this one, for the same service if this device has one. */
export function selectVisitBefore(state: RootState, visit: Appointment): Appointment | undefined {
  const earlier = selectAppointmentsOfClient(state, visit.clientId ?? '').filter(
    ({ status, startsAt }) => status === 'completed' && startsAt < visit.startsAt,
  );
  return earlier.findLast(({ serviceId }) => serviceId === visit.serviceId) ?? earlier.at(-1);
}

const DELETED_CLIENT = 'Deleted client';

/** A visit can arrive before its client does, so one who is missing is not taken for deleted. */
export const selectNameOfClient = createSelector(
  [(state: RootState) => state.records.clients, (state: RootState) => state.records.deletedIds],
  (clients, deletedIds) =>
    (clientId: string | null): string => {
      if (!clientId) return DELETED_CLIENT;
      const client =
        clients[clientId] ?? rowsOf(clients).find(({ mergedIds }) => mergedIds.includes(clientId));
      return client?.fullName ?? (deletedIds.has(clientId) ? DELETED_CLIENT : 'Loading…');
    },
);

export function selectClientName(state: RootState, clientId: string | null): string {
  return selectNameOfClient(state)(clientId);
}

/** The client has never been: no visit of theirs is completed, or over and waiting to be marked. */
export function selectIsNewClient(state: RootState, clientId: string | null, nowIso: string): boolean {
  return (
    state.records.clients[clientId ?? '']?.visitCount === 0 &&
    !selectAppointmentsOfClient(state, clientId ?? '').some(
      ({ status, endsAt }) => status === 'confirmed' && endsAt <= nowIso,
    )
  );
}

/** A cancelled visit does not count, and a waiting move counts once, at its old time. */
export function countedVisits<Entry extends DayEntry>(entries: readonly Entry[] = []): Entry[] {
  return entries.filter(
    (entry: DayEntry) => entry.status !== 'cancelled' && (isClassEntry(entry) || !entry.movedFrom),
  );
}
