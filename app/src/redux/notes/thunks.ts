import type { UnknownAction } from '@reduxjs/toolkit';
import { isoOf, noteContentOf, sameContent, type Measure, type NoteContent } from '@wellness/core';
import isEqual from 'lodash/isEqual';
import noop from 'lodash/noop';
import type { AnyNote, NoteDraft, NoteSubject, QueuedNote, TypedNote } from '../../types/notes';
import {
  BLANK_NOTE,
  draftKeyOf,
  faultIn,
  hasContent,
  salvage,
  typedNoteOf,
} from '../../utils/notes/typedNote';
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
      (!draft.appointmentId || note.appointmentId === draft.appointmentId) &&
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
export function setDraft(
  { clientId, appointmentId }: NoteSubject,
  { body, measures, start }: TypedNote,
): Thunk {
  return async (dispatch, getState, { noteStorage }) => {
    const { session, records, unsent } = getState();
    const subject = { clientId, appointmentId };
    const draft = {
      ...subject,
      clientName: records.clients[clientId]?.fullName,
      visitAt:
        records.appointments[appointmentId ?? '']?.startsAt ?? unsent.drafts[draftKeyOf(subject)]?.visitAt,
      body,
      measures,
      start: body === '' ? undefined : start,
      typedAt: isoOf(Date.now()),
    };
    dispatch(draftTyped(draft));
    if (session.practitionerId) await noteStorage.putDraft(session.practitionerId, draft);
  };
}

export function typeDraft(subject: NoteSubject, changes: Partial<TypedNote>): Thunk<void> {
  return (dispatch, getState) => {
    // The text is still on the screen, and the next keystroke tries again.
    dispatch(setDraft(subject, { ...selectDraft(getState(), subject), ...changes })).catch(noop);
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

/** Every new note takes this way, online too. Rejects if the device could not store it. */
export function writeNote({
  clientId,
  appointmentId,
  body,
  measures,
}: NoteSubject & { body: string; measures?: Measure[] }): Thunk {
  return (dispatch, getState, { newId }) => {
    const { records, unsent } = getState();
    const visit = records.appointments[appointmentId ?? ''];
    return dispatch(
      queueNote({
        ...noteContentOf(body, measures),
        id: newId(),
        clientId,
        clientName: records.clients[clientId]?.fullName ?? '',
        appointmentId,
        visitAt: visit?.startsAt ?? unsent.drafts[draftKeyOf({ clientId, appointmentId })]?.visitAt,
        createdAt: isoOf(Date.now()),
      }),
    );
  };
}

/** Ends a draft, and queues it unless it is blank. Rejects, leaving it, if it is not valid or could not be stored. */
export function writeDraft(subject: NoteSubject): Thunk {
  return async (dispatch, getState) => {
    const draft = selectDraft(getState(), subject);
    if (draft === BLANK_NOTE) return;
    const fault = faultIn(draft);
    if (fault) throw new Error(fault);
    if (hasContent(draft)) await dispatch(writeNote({ ...subject, ...salvage(draft) }));
    // The user may have typed on meanwhile.
    if (selectDraft(getState(), subject) === draft) dispatch(typeDraft(subject, BLANK_NOTE));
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

/** Deletes a pending note. Its text leaves the device at once, and the server when that is next reached. */
export function withdrawNote(note: QueuedNote): Thunk {
  return async (dispatch) => {
    const corrected = note.corrected && { ...note.corrected, earlier: [] };
    await dispatch(
      queueNote({ ...note, body: '', measures: [], corrected, refusal: undefined, withdrawn: true }),
    );
    dispatch(typeCorrection(note));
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
