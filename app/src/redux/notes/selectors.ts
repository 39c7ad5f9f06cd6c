import { createSelector } from '@reduxjs/toolkit';
import type { ProgressNote } from '@wellness/core';
import type { QueuedNote } from '../../types/notes';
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

/** Newest first. A note whose copy has come back from the server no longer counts, unless it has been corrected since. */
export const selectQueuedNotes = createSelector(
  [(state: RootState) => state.unsent.queue, (state: RootState) => state.records.progressNotes],
  (queue, notes) =>
    sortedBy(
      queue.filter(({ id, body, corrected }) => !notes[id] || (corrected && notes[id].body !== body)),
      ({ createdAt }) => createdAt,
      'desc',
    ),
);

export const selectCorrections = createSelector([(state: RootState) => state.corrections], (corrections) =>
  Object.values(corrections).filter((correction) => correction !== null),
);

/** Every text that only this device has: queued, half written, or half corrected. */
export const selectUnsentTexts = createSelector(
  [selectQueuedNotes, (state: RootState) => state.unsent.drafts, selectCorrections],
  (queue, drafts, corrections): { clientId: string; body: string; createdAt?: string }[] => [
    ...queue.map(({ clientId, body, createdAt }) => ({ clientId, body, createdAt })),
    ...Object.entries(drafts).flatMap(([clientId, body]) => (body.trim() ? { clientId, body } : [])),
    ...corrections.map(({ note: { clientId, createdAt }, body }) => ({ clientId, body, createdAt })),
  ],
);

export function countUnsentNotes(state: RootState, clientId?: string): number {
  return selectUnsentTexts(state).filter((text) => !clientId || text.clientId === clientId).length;
}

export const isQueued = (note: ProgressNote | QueuedNote): note is QueuedNote => 'clientName' in note;
