import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../state';
import { rowsOf } from '../sync/records';

// Apart from the other selectors, since the note queue needs it and they import the device's locale.

const selectRemainingIds = createSelector(
  [(state: RootState) => state.records.clients],
  (clients) =>
    new Map(rowsOf(clients).flatMap(({ id, mergedIds }) => mergedIds.map((former) => [former, id] as const))),
);

/** The id under which a client is kept now. It is their own unless they were merged into another. */
export function selectRemainingClientId(state: RootState, id: string): string {
  return state.records.clients[id] ? id : (selectRemainingIds(state).get(id) ?? id);
}
