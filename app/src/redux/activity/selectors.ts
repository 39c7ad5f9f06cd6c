import { createSelector } from '@reduxjs/toolkit';
import type { Activity, Appointment } from '@wellness/core';
import { shallowEqual } from 'react-redux';
import type { RootState } from '../state';

const RECENT_ITEMS = 20;

// A client is added in the same millisecond as their first online booking, and before it.
const rank = ({ stamp, kind }: Activity): number => stamp - (kind === 'client_added' ? 0.5 : 0);

export const selectActivityNewestFirst = createSelector(
  [(state: RootState) => state.records.activity],
  (activity) =>
    Object.values(activity).sort((a, b) => (a.at === b.at ? rank(b) - rank(a) : a.at < b.at ? 1 : -1)),
);

/** The class whose register this item is part of. */
export function registerOf({ kind }: Activity, appointment: Appointment | undefined): string | undefined {
  return (kind === 'completed' && appointment?.classId) || undefined;
}

/** A class's attendance counts as one item, or a register would push out everything else. */
export const selectRecentActivity = createSelector(
  [selectActivityNewestFirst, (state: RootState) => state.records.appointments],
  (items, appointments) => {
    const recent = new Map<string, Activity>();
    for (const item of items) {
      if (recent.size === RECENT_ITEMS) break;
      const key = registerOf(item, appointments[item.appointmentId ?? '']) ?? item.id;
      if (!recent.has(key)) recent.set(key, item);
    }
    return [...recent.values()];
  },
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);
