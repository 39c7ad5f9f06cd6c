import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../state';

const RECENT_ITEMS = 20;

export const selectActivityNewestFirst = createSelector(
  [(state: RootState) => state.records.activity],
  (activity) =>
    Object.values(activity).sort((a, b) => (a.at === b.at ? b.stamp - a.stamp : a.at < b.at ? 1 : -1)),
);

export const selectRecentActivity = createSelector([selectActivityNewestFirst], (items) =>
  items.slice(0, RECENT_ITEMS),
);
