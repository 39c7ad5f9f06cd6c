import { createSelector } from '@reduxjs/toolkit';
import type { DateHours, HoursRule, LocalDate, Practitioner, TimeOff, WorkingHours } from '@wellness/core';
import { countryOfTimeZone, intervalOf, isoOf, spanOfDays, weekStartOf } from '@wellness/core';
import keyBy from 'lodash/keyBy';
import memoize from 'lodash/memoize';
import { sortedBy } from '../../utils/sortedBy';
import { selectBusy } from '../outsideCalendars/selectors';
import type { RootState } from '../state';

const NO_RULES: HoursRule[] = [];

export function selectPractitioner({ records, session }: RootState): Practitioner | undefined {
  return records.practitioner[session.practitionerId ?? ''];
}

// Screens that use these are shown only once the profile has loaded. The defaults cover the instant of sign-out.
export const selectTimeZone = (state: RootState): string => selectPractitioner(state)?.timeZone ?? 'UTC';
export const selectCurrency = (state: RootState): string => selectPractitioner(state)?.currency ?? 'USD';

export const selectCountry = createSelector([selectTimeZone], countryOfTimeZone);

/** The weekday on which the practice's weeks start. 1 is Monday and 7 is Sunday. */
export const selectWeekStart = createSelector(
  [(state: RootState) => selectPractitioner(state)?.weekStart, selectTimeZone],
  (chosen, timeZone) => chosen ?? weekStartOf(timeZone),
);

export function selectWeeklyHours({ records, session }: RootState): HoursRule[] {
  return records.availability[session.practitionerId ?? '']?.rules ?? NO_RULES;
}

// Until sync reports a deletion, a date can have its old record beside its new one.
const selectHoursByDate = createSelector([(state: RootState) => state.records.dateHours], (records) =>
  keyBy(
    Object.values(records).sort((a, b) => a.stamp - b.stamp),
    'date',
  ),
);

/** The dates that have hours of their own, in order. */
export const selectDateHours = createSelector([selectHoursByDate], (byDate) =>
  sortedBy(Object.values(byDate), ({ date }) => date),
);

export function selectOwnHoursOn(state: RootState, date: LocalDate): DateHours | undefined {
  return selectHoursByDate(state)[date];
}

export const selectTimeOff = createSelector([(state: RootState) => state.records.timeOff], (timeOff) =>
  sortedBy(Object.values(timeOff), ({ startsAt }) => startsAt),
);

/** Gives the time off that touches a date. */
export const selectTimeOffOn = createSelector(
  [selectTimeOff, selectTimeZone],
  (timeOff, timeZone): ((date: LocalDate) => TimeOff[]) =>
    memoize((date: LocalDate) => {
      const day = spanOfDays(date, 1, timeZone);
      const [from, to] = [isoOf(day.start), isoOf(day.end)];
      return timeOff.filter(({ startsAt, endsAt }) => startsAt < to && endsAt > from);
    }),
);

export const selectWorkingHours = createSelector(
  [selectTimeZone, selectWeeklyHours, selectDateHours, selectTimeOff, selectBusy],
  (timeZone, rules, dateHours, timeOff, busy): WorkingHours => ({
    timeZone,
    rules,
    dateHours,
    timeOff: timeOff.map(intervalOf),
    busy,
  }),
);
