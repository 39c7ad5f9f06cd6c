import { isoOf } from '@wellness/core';
import noop from 'lodash/noop';
import type { NoteDraft } from '../../types/notes';
import { BLANK_NOTE, hasContent, joinTyped, salvage } from '../../utils/notes/typedNote';
import { selectRemainingClientId } from '../clients/remainingClient';
import type { RootState, Thunk } from '../state';
import { countUnsentNotes, selectDraft, selectDrafts, selectUnsentTexts } from './selectors';
import { draftTyped } from './slice';
import { queueNote, setDraft, typeCorrection, typeDraft } from './thunks';

// What becomes of typing about a client whom another device has merged away or deleted.

/** A draft about a client who was merged away joins the like draft about the one who remains. */
export function moveDraftsOfMergedClients(): Thunk<void> {
  return (dispatch, getState) => {
    for (const draft of selectDrafts(getState())) {
      const remaining = { ...draft, clientId: selectRemainingClientId(getState(), draft.clientId) };
      if (remaining.clientId === draft.clientId) continue;
      const joined = joinTyped(selectDraft(getState(), remaining), draft);
      dispatch(draftTyped({ ...draft, ...BLANK_NOTE }));
      // The stored one goes only once the joined one is safe.
      dispatch(setDraft(remaining, joined)).then(() => dispatch(typeDraft(draft, BLANK_NOTE)), noop);
    }
  };
}

const isDeleted = (state: RootState, clientId: string): boolean =>
  !state.records.clients[selectRemainingClientId(state, clientId)];

/** What is being typed about a deleted client becomes a refused note, which stays in view. */
export function keepTextsOfDeletedClients(): Thunk {
  return async (dispatch, getState, { noteStorage, newId }) => {
    const state = getState();
    const owner = state.session.practitionerId;
    if (!owner || !selectUnsentTexts(state).some(({ clientId }) => isDeleted(state, clientId))) return;
    const { drafts, corrections } = await noteStorage.read(owner);
    const keep = async (
      { clientId, clientName = 'a client', ...typed }: Omit<NoteDraft, 'typedAt'>,
      end: Thunk<void>,
    ): Promise<void> => {
      // Checked again, since a deletion on this very device takes the texts with it.
      if (!isDeleted(state, clientId) || countUnsentNotes(getState(), clientId) === 0) return;
      const refusal = 'The client was deleted while you were writing it.';
      const createdAt = isoOf(Date.now());
      await dispatch(queueNote({ ...salvage(typed), id: newId(), clientId, clientName, createdAt, refusal }));
      dispatch(end);
    };
    for (const draft of drafts.filter(hasContent)) await keep(draft, typeDraft(draft, BLANK_NOTE));
    for (const { note, ...typed } of corrections)
      await keep({ ...typed, clientId: note.clientId }, typeCorrection(note));
  };
}
