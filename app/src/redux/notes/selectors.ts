import { createSelector } from '@reduxjs/toolkit';
import { sortedBy } from '../../utils/sortedBy';
import type { RootState } from '../state';

/** Newest first. */
export const selectNotesOfClient = createSelector(
  [(state: RootState) => state.records.progressNotes, (_: RootState, clientId: string) => clientId],
  (notes, clientId) =>
    sortedBy(
      Object.values(notes).filter((note) => note.clientId === clientId),
      ({ createdAt, id }) => createdAt + id,
      'desc',
    ),
);

/** Newest first. A note whose copy has come back from the server no longer counts. */
export const selectQueuedNotes = createSelector(
  [(state: RootState) => state.unsent.queue, (state: RootState) => state.records.progressNotes],
  (queue, notes) =>
    sortedBy(
      queue.filter(({ id }) => !notes[id]),
      ({ createdAt }) => createdAt,
      'desc',
    ),
);

export function countUnsentNotes(state: RootState): number {
  return (
    selectQueuedNotes(state).length +
    Object.values(state.unsent.drafts).filter((body) => body.trim() !== '').length
  );
}
