import { createSelector } from '@reduxjs/toolkit';
import { lastNoteOf, measureSeriesOf, orderOfNote, sameContent, type NoteContent } from '@wellness/core';
import { shallowEqual } from 'react-redux';
import type { AnyNote, NoteSubject, QueuedNote, TypedNote } from '../../types/notes';
import { BLANK_NOTE, draftKeyOf, hasContent, salvage } from '../../utils/notes/typedNote';
import { sortedBy } from '../../utils/sortedBy';
import { selectRemainingClientId } from '../clients/remainingClient';
import type { RootState } from '../state';
import { rowsOf } from '../sync/records';

export const isQueued = (note: AnyNote): note is QueuedNote => 'clientName' in note;

const SAME_ITEMS = { memoizeOptions: { resultEqualityCheck: shallowEqual } };

/** Every id under which the server may have it. */
export const idsOfQueued = ({ id, corrected }: QueuedNote): string[] => [id, ...(corrected?.spareIds ?? [])];

const selectWithdrawnIds = createSelector(
  [(state: RootState) => state.unsent.queue],
  (queue) => queue.filter(({ withdrawn }) => withdrawn).flatMap(idsOfQueued),
  SAME_ITEMS,
);

export const selectSavedNotesOf = createSelector(
  [(state: RootState) => state.records.progressNotes, (_: RootState, clientId: string) => clientId],
  (notes, clientId) => rowsOf(notes).filter((note) => note.clientId === clientId),
  SAME_ITEMS,
);

/** Newest first. A note whose copy has come back from the server no longer counts, unless it has been corrected since. */
export const selectQueuedNotes = createSelector(
  [(state: RootState) => state.unsent.queue, (state: RootState) => state.records.progressNotes],
  (queue, notes) =>
    sortedBy(
      queue.filter((note) => {
        const saved = notes[note.id];
        return !note.withdrawn && (!saved || (note.corrected && !sameContent(saved, note)));
      }),
      ({ createdAt }) => createdAt,
      'desc',
    ),
);

/** With those that were written about a client who has since been merged into this one. */
const selectQueuedNotesOf = createSelector(
  [selectQueuedNotes, (state: RootState) => state, (_: RootState, clientId: string) => clientId],
  (queue, state, clientId) =>
    queue.filter((note) => selectRemainingClientId(state, note.clientId) === clientId),
  SAME_ITEMS,
);

/** A client's notes, the latest visit's first. One that is waiting to be sent stands in for the server's copy of it. */
export const selectNotesOf = createSelector(
  [selectQueuedNotesOf, selectSavedNotesOf, selectWithdrawnIds],
  (queued, saved, withdrawnIds): AnyNote[] => {
    const hiddenIds = [...withdrawnIds, ...queued.map(({ id }) => id)];
    return sortedBy([...queued, ...saved.filter(({ id }) => !hiddenIds.includes(id))], orderOfNote, 'desc');
  },
);

/** The note to prepare a visit with, or to start the next one from. The visit's own do not count. */
export function selectLastNote(state: RootState, clientId: string, visitId?: string): AnyNote | undefined {
  const last = lastNoteOf(
    selectNotesOf(state, clientId).filter((note) => !visitId || note.appointmentId !== visitId),
  );
  // Kept details say nothing of how the client is.
  return last && !isQueued(last) && last.kind === 'details' ? undefined : last;
}

export const selectMeasureSeries = createSelector([selectNotesOf], (notes) =>
  measureSeriesOf(notes.filter((note) => !(isQueued(note) && note.refusal))),
);

export const selectDraft = (state: RootState, subject: NoteSubject): TypedNote =>
  state.unsent.drafts[draftKeyOf(subject)] ?? BLANK_NOTE;

/** The drafts that are not empty. */
export const selectDrafts = createSelector([(state: RootState) => state.unsent.drafts], (drafts) =>
  Object.values(drafts).filter(hasContent),
);

export const selectCorrections = createSelector([(state: RootState) => state.corrections], (corrections) =>
  Object.values(corrections).filter((correction) => correction !== null),
);

/** Notes that were refused, and corrections left half typed. */
export const selectUnsavedNotes = createSelector(
  [selectQueuedNotes, selectCorrections],
  (queued, corrections) => {
    const refused = queued.filter(({ refusal }) => refusal);
    return { refused, corrections, count: refused.length + corrections.length };
  },
);
export type UnsavedNotes = ReturnType<typeof selectUnsavedNotes>;

/** Every note that only this device has: queued, half written, or half corrected. */
export const selectUnsentTexts = createSelector(
  [selectQueuedNotes, selectDrafts, selectCorrections],
  (queue, drafts, corrections): (NoteContent & { clientId: string; createdAt?: string })[] => [
    ...queue.map(({ clientId, body, measures, createdAt }) => ({ clientId, body, measures, createdAt })),
    ...drafts.map((draft) => ({ clientId: draft.clientId, ...salvage(draft) })),
    ...corrections.map(({ note: { clientId, createdAt }, ...typed }) => ({
      clientId,
      ...salvage(typed),
      createdAt,
    })),
  ],
);

export function countUnsentNotes(state: RootState, clientId?: string): number {
  return selectUnsentTexts(state).filter(
    (text) => !clientId || selectRemainingClientId(state, text.clientId) === clientId,
  ).length;
}
