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
