import { createSelector } from '@reduxjs/toolkit';
import type { Activity } from '@wellness/core';
import type { RootState } from '../state';

const RECENT_ITEMS = 20;

// A client is added in the same millisecond as their first online booking, and before it.
const rank = ({ stamp, kind }: Activity): number => stamp - (kind === 'client_added' ? 0.5 : 0);

export const selectActivityNewestFirst = createSelector(
  [(state: RootState) => state.records.activity],
  (activity) =>
    Object.values(activity).sort((a, b) => (a.at === b.at ? rank(b) - rank(a) : a.at < b.at ? 1 : -1)),
);

export const selectRecentActivity = createSelector([selectActivityNewestFirst], (items) =>
  items.slice(0, RECENT_ITEMS),
);
