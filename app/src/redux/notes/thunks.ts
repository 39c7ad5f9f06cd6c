import type { UnknownAction } from '@reduxjs/toolkit';
import { isoOf } from '@wellness/core';
import noop from 'lodash/noop';
import type { NoteDraft, QueuedNote } from '../../types/notes';
import type { RootState, Thunk } from '../state';
import type { NoteShelf } from './noteShelf';
import { draftTyped, noteShelved, noteUnshelved, shelfRead } from './slice';

/** The state follows the shelf only after the storage call has succeeded, and only for the same account. */
function withShelf(
  work: (shelf: NoteShelf, owner: string, state: () => RootState) => Promise<UnknownAction>,
): Thunk {
  return async (dispatch, getState, { shelf }) => {
    const owner = getState().session.practitionerId;
    if (!owner) throw new Error('Sign in to continue.');
    const action = await work(shelf, owner, getState);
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

export function readShelf(): Thunk {
  return withShelf(async (shelf, owner, state) => {
    const { queue, drafts } = await shelf.read(owner);
    const leftOver = drafts.filter((draft) => isLeftOver(draft, queue, state()));
    for (const draft of leftOver) shelf.putDraft(owner, { ...draft, body: '' }).catch(noop);
    return shelfRead({ queue, drafts: drafts.filter((draft) => !leftOver.includes(draft)) });
  });
}

export function shelveNote(note: QueuedNote): Thunk {
  return withShelf((shelf, owner) => shelf.putNote(owner, note).then(() => noteShelved(note)));
}

export function unshelveNote(id: string): Thunk {
  return withShelf((shelf, owner) => shelf.removeNote(owner, id).then(() => noteUnshelved(id)));
}

export function typeDraft(clientId: string, body: string): Thunk<void> {
  return (dispatch, getState, { shelf }) => {
    const draft = { clientId, body, typedAt: isoOf(Date.now()) };
    const owner = getState().session.practitionerId;
    dispatch(draftTyped(draft));
    // The text is still on the screen, and the next keystroke tries again.
    if (owner) shelf.putDraft(owner, draft).catch(noop);
  };
}

/** Every new note takes this way, online too. Rejects, leaving the draft, if the device could not store it. */
export function writeNote(note: Pick<QueuedNote, 'clientId' | 'appointmentId' | 'body'>): Thunk {
  return async (dispatch, getState, { newId }) => {
    const { records, unsent } = getState();
    const clientName = records.clients[note.clientId]?.fullName ?? '';
    await dispatch(shelveNote({ ...note, id: newId(), clientName, createdAt: isoOf(Date.now()) })).catch(
      () => {
        throw new Error('The note could not be stored on this device. Free some space and try again.');
      },
    );
    const draftIsUnchanged = getState().unsent.drafts[note.clientId] === unsent.drafts[note.clientId];
    if (draftIsUnchanged) dispatch(typeDraft(note.clientId, ''));
  };
}
