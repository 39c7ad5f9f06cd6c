import { createSelector } from '@reduxjs/toolkit';
import {
  classesHeldBy,
  heldInterval,
  heldIntervalsOf,
  SLOT_BLOCKING_STATUSES,
  type HeldTime,
  type WorkingHours,
} from '@wellness/core';
import type { ClassWithRoom } from '../../types/freeTimes';
import { sortedBy } from '../../utils/sortedBy';
import { selectWorkingHours } from '../practice/selectors';
import type { RootState } from '../state';

const selectAppointments = (state: RootState) => state.records.appointments;

const selectScheduledClasses = createSelector([(state: RootState) => state.records.classes], (classes) =>
  sortedBy(
    Object.values(classes).filter(({ status }) => status === 'scheduled'),
    ({ startsAt }) => startsAt,
  ),
);

/** All the time that is kept from others. A class stands for its seats. */
export const selectHolds = createSelector(
  [selectAppointments, selectScheduledClasses],
  (appointments, classes): (HeldTime & { id: string })[] => [
    ...Object.values(appointments)
      .filter(({ status, classId }) => !classId && SLOT_BLOCKING_STATUSES.includes(status))
      .flatMap((visit) =>
        heldIntervalsOf(visit).map((held) => ({
          ...held,
          id: visit.id,
          completed: visit.status === 'completed',
        })),
      ),
    ...classes.map((each) => ({ ...heldInterval(Date.parse(each.startsAt), each), id: each.id })),
  ],
);

/** For each class, the ids of the appointments that take up a place in it. */
const selectSeatIds = createSelector([selectAppointments], (appointments) => {
  const seats = new Map<string, string[]>();
  for (const seat of Object.values(appointments))
    for (const classId of classesHeldBy(seat))
      if (!seats.get(classId)?.push(seat.id)) seats.set(classId, [seat.id]);
  return seats;
});

/** Gives a service's scheduled classes, in order. Seats that are being moved do not count as taken. */
export const selectTimetableOf = createSelector(
  [selectScheduledClasses, selectSeatIds],
  (classes, seatIds) =>
    (serviceId: string | undefined, movingIds: string[] = []): ClassWithRoom[] =>
      classes
        .filter((each) => each.serviceId === serviceId)
        .map((each) => ({
          ...each,
          start: Date.parse(each.startsAt),
          placesLeft:
            each.capacity - (seatIds.get(each.id) ?? []).filter((id) => !movingIds.includes(id)).length,
        })),
);

export const selectHoursOfService = createSelector(
  [selectWorkingHours, (state: RootState, serviceId = '') => state.records.services[serviceId]?.hours],
  (hours, serviceHours): WorkingHours => ({ ...hours, serviceHours }),
);
