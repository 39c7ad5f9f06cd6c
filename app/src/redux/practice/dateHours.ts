import { createSelector } from '@reduxjs/toolkit';
import { isoOf, isOpen, spanOfDays, type Appointment, type GroupClass, type LocalDate } from '@wellness/core';
import { asItStands } from '../../utils/schedule/waitingMoves';
import { sortedBy } from '../../utils/sortedBy';
import { callApi } from '../api';
import type { RootState, Thunk } from '../state';
import { recordsChanged } from '../sync/records';
import { selectOwnHoursOn, selectTimeZone } from './selectors';

/** A date's open one-to-one visits and its classes, in order. A waiting move counts at both its times. */
export const selectBookedOn = createSelector(
  [
    (state: RootState) => state.records.appointments,
    (state: RootState) => state.records.classes,
    selectTimeZone,
    (_: RootState, date: LocalDate) => date,
  ],
  (appointments, classes, timeZone, date): (Appointment | GroupClass)[] => {
    const day = spanOfDays(date, 1, timeZone);
    const [from, to] = [isoOf(day.start), isoOf(day.end)];
    const booked = [
      ...Object.values(appointments)
        .filter(({ status, classId }) => isOpen(status) && !classId)
        .flatMap((visit) => (visit.movedFrom ? [visit, asItStands(visit)] : [visit])),
      ...Object.values(classes).filter(({ status }) => status === 'scheduled'),
    ];
    return sortedBy(
      booked.filter(({ startsAt }) => startsAt >= from && startsAt < to),
      ({ startsAt }) => startsAt,
    );
  },
);

export function backToWeeklyHours(date: LocalDate): Thunk {
  return async (dispatch, getState) => {
    const own = selectOwnHoursOn(getState(), date);
    await dispatch(callApi('deleteDateHours', { date }));
    // The reply names no record, and the list should not wait for sync.
    if (own) dispatch(recordsChanged({ deleted: { dateHours: [own.id] } }));
  };
}
