import { createSelector } from '@reduxjs/toolkit';
import type { HoursRule, Practitioner, WorkingHours } from '@wellness/core';
import { intervalOf } from '@wellness/core';
import { sortedBy } from '../../utils/sortedBy';
import type { RootState } from '../state';

const NO_RULES: HoursRule[] = [];

export function selectPractitioner({ records, session }: RootState): Practitioner | undefined {
  return records.practitioner[session.practitionerId ?? ''];
}

// Screens that use these are shown only once the profile has loaded. The defaults cover the instant of sign-out.
export const selectTimeZone = (state: RootState): string => selectPractitioner(state)?.timeZone ?? 'UTC';
export const selectCurrency = (state: RootState): string => selectPractitioner(state)?.currency ?? 'USD';

export function selectWeeklyHours({ records, session }: RootState): HoursRule[] {
  return records.availability[session.practitionerId ?? '']?.rules ?? NO_RULES;
}

export const selectTimeOff = createSelector([(state: RootState) => state.records.timeOff], (timeOff) =>
  sortedBy(Object.values(timeOff), ({ startsAt }) => startsAt),
);

export const selectWorkingHours = createSelector(
  [selectTimeZone, selectWeeklyHours, selectTimeOff],
  (timeZone, rules, timeOff): WorkingHours => ({ timeZone, rules, timeOff: timeOff.map(intervalOf) }),
);
