import type { UnknownAction } from '@reduxjs/toolkit';
import { isoOf, noteFields } from '@wellness/core';
import noop from 'lodash/noop';
import type { Correction, NoteDraft, QueuedNote } from '../../types/notes';
import { callApi } from '../api';
import type { RootState, Thunk } from '../state';
import { countUnsentNotes, selectUnsentTexts } from './selectors';
import {
  clientForgotten,
  correctionTyped,
  draftTyped,
  noteQueued,
  noteSettled,
  unsentNotesLoaded,
} from './slice';
import type { UnsentNoteStorage } from './unsentNoteStorage';

/** The state changes only after the storage call has succeeded, and only for the same account. */
function withNoteStorage(
  work: (storage: UnsentNoteStorage, owner: string, state: () => RootState) => Promise<UnknownAction>,
): Thunk {
  return async (dispatch, getState, { noteStorage }) => {
    const owner = getState().session.practitionerId;
    if (!owner) throw new Error('Sign in to continue.');
    const action = await work(noteStorage, owner, getState);
    if (getState().session.practitionerId === owner) dispatch(action);
  };
}

/** A typed text as a note would hold it. */
const cleanBody = (typed = ''): string => noteFields.safeParse({ body: typed }).data?.body ?? typed;

/** A draft is left over if the app died just after queueing it. */
function isLeftOver(draft: NoteDraft, queue: QueuedNote[], { records }: RootState): boolean {
  const typed = cleanBody(draft.body);
  return [...queue, ...Object.values(records.progressNotes)].some(
    ({ clientId, body, createdAt }) =>
      clientId === draft.clientId && body === typed && createdAt >= draft.typedAt,
  );
}

export function loadUnsentNotes(): Thunk {
  return withNoteStorage(async (storage, owner, state) => {
    const { queue, drafts, corrections } = await storage.read(owner);
    const leftOver = drafts.filter((draft) => isLeftOver(draft, queue, state()));
    for (const draft of leftOver) storage.putDraft(owner, { ...draft, body: '' }).catch(noop);
    return unsentNotesLoaded({
      queue,
      corrections,
      drafts: drafts.filter((draft) => !leftOver.includes(draft)),
    });
  });
}

export function queueNote(note: QueuedNote): Thunk {
  return (dispatch) =>
    dispatch(
      withNoteStorage((storage, owner) => storage.putNote(owner, note).then(() => noteQueued(note))),
    ).catch(() => {
      throw new Error('The note could not be stored on this device. Free some space and try again.');
    });
}

/** Takes a note out of the queue, or with a reason keeps it there as refused. */
export function settleNote(note: QueuedNote, refusal?: string): Thunk {
  return withNoteStorage((storage, owner) =>
    storage.settleNote(owner, note, refusal).then(() => noteSettled({ note, refusal })),
  );
}

export function typeDraft(clientId: string, body: string): Thunk<void> {
  return (dispatch, getState, { noteStorage }) => {
    const { session, records } = getState();
    const draft = {
      clientId,
      clientName: records.clients[clientId]?.fullName,
      body,
      typedAt: isoOf(Date.now()),
    };
    dispatch(draftTyped(draft));
    // The text is still on the screen, and the next keystroke tries again.
    if (session.practitionerId) noteStorage.putDraft(session.practitionerId, draft).catch(noop);
  };
}

/** Without a body, or with the note's own, the correction ends. */
export function typeCorrection(note: Correction['note'], body = note.body): Thunk<void> {
  return (dispatch, getState, { noteStorage }) => {
    const { session, records, corrections } = getState();
    const clientName = records.clients[note.clientId]?.fullName ?? corrections[note.id]?.clientName ?? '';
    const correction = body === note.body ? undefined : { note, clientName, body };
    dispatch(correctionTyped({ noteId: note.id, correction }));
    if (session.practitionerId)
      noteStorage.putCorrection(session.practitionerId, note.id, correction).catch(noop);
  };
}

/** Every new note takes this way, online too. Rejects, leaving the draft, if the device could not store it. */
export function writeNote(note: Pick<QueuedNote, 'clientId' | 'appointmentId' | 'body'>): Thunk {
  return async (dispatch, getState, { newId }) => {
    const { records, unsent } = getState();
    const clientName = records.clients[note.clientId]?.fullName ?? '';
    const draft = unsent.drafts[note.clientId];
    await dispatch(queueNote({ ...note, id: newId(), clientName, createdAt: isoOf(Date.now()) }));
    // The text may have come from elsewhere than the draft, and the user may have typed on meanwhile.
    if (cleanBody(draft) === note.body && getState().unsent.drafts[note.clientId] === draft)
      dispatch(typeDraft(note.clientId, ''));
  };
}

/** Works whether or not the note has been sent since it was opened. */
export function correctQueuedNote(note: QueuedNote, body: string): Thunk {
  return (dispatch, _, { newId }) => {
    const earlierBodies = [...(note.corrected?.earlierBodies ?? []), note.body];
    return dispatch(
      queueNote({ ...note, body, refusal: undefined, corrected: { earlierBodies, spareId: newId() } }),
    );
  };
}

/** What is being typed about a client whom another device has deleted becomes a refused note, which stays in view. */
export function keepTextsOfDeletedClients(): Thunk {
  return async (dispatch, getState, { noteStorage, newId }) => {
    const { session, records } = getState();
    if (
      !session.practitionerId ||
      selectUnsentTexts(getState()).every(({ clientId }) => records.clients[clientId])
    )
      return;
    const { drafts, corrections } = await noteStorage.read(session.practitionerId);
    const keep = async (
      { clientId, clientName = 'a client', body }: Omit<NoteDraft, 'typedAt'>,
      end: Thunk<void>,
    ): Promise<void> => {
      // Checked again, since a deletion on this very device takes the texts with it.
      if (records.clients[clientId] || countUnsentNotes(getState(), clientId) === 0) return;
      const refusal = 'The client was deleted while you were writing it.';
      await dispatch(
        queueNote({
          id: newId(),
          clientId,
          clientName,
          body: cleanBody(body),
          createdAt: isoOf(Date.now()),
          refusal,
        }),
      );
      dispatch(end);
    };
    for (const draft of drafts.filter(({ body }) => body.trim()))
      await keep(draft, typeDraft(draft.clientId, ''));
    for (const { note, ...typed } of corrections)
      await keep({ ...typed, clientId: note.clientId }, typeCorrection(note));
  };
}

/** Deletes a client, and with them what this device has not yet sent about them. */
export function deleteClient(id: string): Thunk {
  return async (dispatch, getState, { noteStorage }) => {
    const owner = getState().session.practitionerId ?? '';
    await dispatch(callApi('deleteClient', { id }));
    dispatch(clientForgotten(id));
    await noteStorage.clear(owner, id);
    // A read that was under way may have put them back.
    dispatch(clientForgotten(id));
  };
}
