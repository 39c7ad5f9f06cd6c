import type { UnknownAction } from '@reduxjs/toolkit';
import { isoOf, noteContentOf, sameContent, type Measure, type NoteContent } from '@wellness/core';
import isEqual from 'lodash/isEqual';
import noop from 'lodash/noop';
import type { AnyNote, NoteDraft, QueuedNote, TypedMeasure, TypedNote } from '../../types/notes';
import { BLANK_NOTE, hasContent, salvage, typedNoteOf, typedNoteSchema } from '../../utils/notes/typedNote';
import { callApi } from '../api';
import { selectRemainingClientId } from '../clients/remainingClient';
import type { RootState, Thunk } from '../state';
import { rowsOf } from '../sync/records';
import { selectDraft } from './selectors';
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

/** A draft is left over if the app died just after queueing it. */
function isLeftOver(draft: NoteDraft, queue: QueuedNote[], state: RootState): boolean {
  const content = salvage(draft);
  return [...queue, ...rowsOf(state.records.progressNotes)].some(
    (note) =>
      note.createdAt >= draft.typedAt &&
      sameContent(note, content) &&
      selectRemainingClientId(state, note.clientId) === selectRemainingClientId(state, draft.clientId),
  );
}

export function loadUnsentNotes(): Thunk {
  return withNoteStorage(async (storage, owner, state) => {
    const { queue, drafts, corrections } = await storage.read(owner);
    const leftOver = drafts.filter((draft) => isLeftOver(draft, queue, state()));
    for (const draft of leftOver) storage.putDraft(owner, { ...draft, ...BLANK_NOTE }).catch(noop);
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

/** Shows a draft at once, and resolves when it is stored too. */
export function setDraft(clientId: string, { body, measures }: TypedNote): Thunk {
  return async (dispatch, getState, { noteStorage }) => {
    const { session, records } = getState();
    const clientName = records.clients[clientId]?.fullName;
    const draft = { clientId, clientName, body, measures, typedAt: isoOf(Date.now()) };
    dispatch(draftTyped(draft));
    if (session.practitionerId) await noteStorage.putDraft(session.practitionerId, draft);
  };
}

/** Left out, the draft's measures stay. */
export function typeDraft(clientId: string, body: string, measures?: TypedMeasure[]): Thunk<void> {
  return (dispatch, getState) => {
    const typed = { body, measures: measures ?? selectDraft(getState(), clientId).measures };
    // The text is still on the screen, and the next keystroke tries again.
    dispatch(setDraft(clientId, typed)).catch(noop);
  };
}

/** With nothing typed, or with what the note already says, the correction ends. */
export function typeCorrection(note: AnyNote, typed?: TypedNote): Thunk<void> {
  return (dispatch, getState, { noteStorage }) => {
    const { session, records, corrections } = getState();
    const clientName = records.clients[note.clientId]?.fullName ?? corrections[note.id]?.clientName ?? '';
    const correction =
      typed && !isEqual(typed, typedNoteOf(note)) ? { note, clientName, ...typed } : undefined;
    dispatch(correctionTyped({ noteId: note.id, correction }));
    if (session.practitionerId)
      noteStorage.putCorrection(session.practitionerId, note.id, correction).catch(noop);
  };
}

type About = Pick<QueuedNote, 'clientId' | 'appointmentId'>;

/** Every new note takes this way, online too. Rejects, leaving the draft, if the device could not store it. */
export function writeNote({
  clientId,
  appointmentId,
  body,
  measures,
}: About & { body: string; measures?: Measure[] }): Thunk {
  return async (dispatch, getState, { newId }) => {
    const { clients, appointments } = getState().records;
    const content = noteContentOf(body, measures);
    const draft = selectDraft(getState(), clientId);
    await dispatch(
      queueNote({
        ...content,
        id: newId(),
        clientId,
        clientName: clients[clientId]?.fullName ?? '',
        appointmentId,
        visitAt: appointments[appointmentId ?? '']?.startsAt,
        createdAt: isoOf(Date.now()),
      }),
    );
    // The note may have come from elsewhere than the draft, and the user may have typed on meanwhile.
    if (sameContent(salvage(draft), content) && isEqual(selectDraft(getState(), clientId), draft))
      dispatch(typeDraft(clientId, '', []));
  };
}

/** Queues a client's draft, unless it is blank. Rejects, leaving it, if it is not valid or could not be stored. */
export function writeDraft(about: About): Thunk {
  return async (dispatch, getState) => {
    const draft = selectDraft(getState(), about.clientId);
    if (!hasContent(draft)) return;
    const { data, error } = typedNoteSchema.safeParse(draft);
    if (!data) throw new Error(`Check the note. ${error.issues[0]?.message}`);
    await dispatch(writeNote({ ...about, ...data }));
  };
}

/** Works whether or not the note has been sent since it was opened. */
export function correctQueuedNote(note: QueuedNote, content: NoteContent): Thunk {
  return (dispatch, _, { newId }) => {
    const earlier = [...(note.corrected?.earlier ?? []), { body: note.body, measures: note.measures }];
    const spareIds = [...(note.corrected?.spareIds ?? []), newId()];
    return dispatch(queueNote({ ...note, ...content, refusal: undefined, corrected: { earlier, spareIds } }));
  };
}

/** Deletes a client, and with them what this device has not yet sent about them. */
export function deleteClient(id: string): Thunk {
  return async (dispatch, getState, { noteStorage }) => {
    const { session, records } = getState();
    const theirIds = [id, ...(records.clients[id]?.mergedIds ?? [])];
    await dispatch(callApi('deleteClient', { id }));
    const forget = (): void => theirIds.forEach((each) => dispatch(clientForgotten(each)));
    forget();
    for (const each of theirIds) await noteStorage.clear(session.practitionerId ?? '', each);
    // A read that was under way may have put them back.
    forget();
  };
}
