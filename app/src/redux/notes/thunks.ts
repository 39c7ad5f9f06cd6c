import type { UnknownAction } from '@reduxjs/toolkit';
import { isoOf } from '@wellness/core';
import noop from 'lodash/noop';
import type { NoteDraft, QueuedNote } from '../../types/notes';
import type { RootState, Thunk } from '../state';
import { draftTyped, noteQueued, noteDequeued, unsentNotesLoaded } from './slice';
import type { UnsentNoteStorage } from './unsentNoteStorage';

/** The state changes only after the storage call has succeeded, and only for the same account. */
function withNoteStorage(
  work: (noteStorage: UnsentNoteStorage, owner: string, state: () => RootState) => Promise<UnknownAction>,
): Thunk {
  return async (dispatch, getState, { noteStorage }) => {
    const owner = getState().session.practitionerId;
    if (!owner) throw new Error('Sign in to continue.');
    const action = await work(noteStorage, owner, getState);
    if (getState().session.practitionerId === owner) dispatch(action);
  };
}

/** A draft is left over if the app died just after queueing it, or if its client has been deleted. */
function isLeftOver(draft: NoteDraft, queue: QueuedNote[], { records }: RootState): boolean {
  const written = [...queue, ...Object.values(records.progressNotes)];
  return (
    records.deletedIds.has(draft.clientId) ||
    written.some(
      ({ clientId, body, createdAt }) =>
        clientId === draft.clientId && body === draft.body.trim() && createdAt >= draft.typedAt,
    )
  );
}

export function loadUnsentNotes(): Thunk {
  return withNoteStorage(async (noteStorage, owner, state) => {
    const { queue, drafts } = await noteStorage.read(owner);
    const leftOver = drafts.filter((draft) => isLeftOver(draft, queue, state()));
    for (const draft of leftOver) noteStorage.putDraft(owner, { ...draft, body: '' }).catch(noop);
    return unsentNotesLoaded({ queue, drafts: drafts.filter((draft) => !leftOver.includes(draft)) });
  });
}

export function queueNote(note: QueuedNote): Thunk {
  return withNoteStorage((noteStorage, owner) =>
    noteStorage.putNote(owner, note).then(() => noteQueued(note)),
  );
}

export function dequeueNote(id: string): Thunk {
  return withNoteStorage((noteStorage, owner) =>
    noteStorage.removeNote(owner, id).then(() => noteDequeued(id)),
  );
}

export function typeDraft(clientId: string, body: string): Thunk<void> {
  return (dispatch, getState, { noteStorage }) => {
    const draft = { clientId, body, typedAt: isoOf(Date.now()) };
    const owner = getState().session.practitionerId;
    dispatch(draftTyped(draft));
    // The text is still on the screen, and the next keystroke tries again.
    if (owner) noteStorage.putDraft(owner, draft).catch(noop);
  };
}

/** Every new note takes this way, online too. Rejects, leaving the draft, if the device could not store it. */
export function writeNote(note: Pick<QueuedNote, 'clientId' | 'appointmentId' | 'body'>): Thunk {
  return async (dispatch, getState, { newId }) => {
    const { records, unsent } = getState();
    const clientName = records.clients[note.clientId]?.fullName ?? '';
    await dispatch(queueNote({ ...note, id: newId(), clientName, createdAt: isoOf(Date.now()) })).catch(
      () => {
        throw new Error('The note could not be stored on this device. Free some space and try again.');
      },
    );
    const draftIsUnchanged = getState().unsent.drafts[note.clientId] === unsent.drafts[note.clientId];
    if (draftIsUnchanged) dispatch(typeDraft(note.clientId, ''));
  };
}
