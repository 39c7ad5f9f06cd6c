import { createSelector } from '@reduxjs/toolkit';
import { intervalsOfEdges, mergeIntervals } from '@wellness/core';
import { sortedBy } from '../../utils/sortedBy';
import type { RootState } from '../state';

export const selectCalendars = createSelector([(state: RootState) => state.records.calendars], (calendars) =>
  sortedBy(Object.values(calendars), ({ createdAt }) => createdAt),
);

/** Each calendar's busy time, merged. The times of one that was just removed go with the next sync, and count no more. */
export const selectBusyByCalendar = createSelector(
  [selectCalendars, (state: RootState) => state.records.busyTimes],
  (calendars, busyTimes) =>
    new Map(
      calendars.map(({ id }) => [
        id,
        mergeIntervals(
          Object.values(busyTimes).flatMap(({ calendarId, edges }) =>
            calendarId === id ? intervalsOfEdges(edges) : [],
          ),
        ),
      ]),
    ),
);

/** All calendars together, merged. */
export const selectBusy = createSelector([selectBusyByCalendar], (byCalendar) =>
  mergeIntervals([...byCalendar.values()].flat()),
);
