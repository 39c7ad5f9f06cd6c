import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { sameContent } from '@wellness/core';
import isEqual from 'lodash/isEqual';
import omitBy from 'lodash/omitBy';
import type { Correction, NoteDraft, QueuedNote, UnsentNotes } from '../../types/notes';
import { draftKeyOf } from '../../utils/notes/typedNote';
import { signedOut } from '../session/slice';

interface UnsentState {
  /** A copy of what the device has stored. */
  queue: QueuedNote[];
  /** By `draftKeyOf`. One that has ended stays as a blank, so that a slow read of the storage cannot bring it back. */
  drafts: Record<string, NoteDraft>;
}

const initialState: UnsentState = { queue: [], drafts: {} };

export const unsentSlice = createSlice({
  name: 'unsent',
  initialState,
  reducers: {
    unsentNotesLoaded(state, { payload }: PayloadAction<UnsentNotes>) {
      if (!isEqual(state.queue, payload.queue)) state.queue = payload.queue;
      // What has been typed here since is newer than what is stored.
      for (const draft of payload.drafts) state.drafts[draftKeyOf(draft)] ??= draft;
    },
    draftTyped(state, { payload }: PayloadAction<NoteDraft>) {
      state.drafts[draftKeyOf(payload)] = payload;
    },
    noteQueued(state, { payload }: PayloadAction<QueuedNote>) {
      state.queue = [...state.queue.filter(({ id }) => id !== payload.id), payload];
    },
    noteSettled(
      state,
      { payload: { note, refusal } }: PayloadAction<{ note: QueuedNote; refusal?: string }>,
    ) {
      state.queue = state.queue.flatMap((each) =>
        each.id !== note.id || !sameContent(each, note) ? each : refusal ? { ...each, refusal } : [],
      );
    },
    clientForgotten(state, { payload }: PayloadAction<string>) {
      state.queue = state.queue.filter(({ clientId }) => clientId !== payload);
      state.drafts = omitBy(state.drafts, ({ clientId }) => clientId === payload);
    },
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
});

export const { unsentNotesLoaded, draftTyped, noteQueued, noteSettled, clientForgotten } =
  unsentSlice.actions;

/** By note. Null marks one that has ended here, so that a slow read of the storage cannot bring it back. */
type Corrections = Record<string, Correction | null>;

export const correctionsSlice = createSlice({
  name: 'corrections',
  initialState: {} as Corrections,
  reducers: {
    correctionTyped(state, { payload }: PayloadAction<{ noteId: string; correction?: Correction }>) {
      state[payload.noteId] = payload.correction ?? null;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(signedOut, () => ({}))
      .addCase(unsentNotesLoaded, (state, { payload }) => {
        for (const correction of payload.corrections)
          if (!(correction.note.id in state)) state[correction.note.id] = correction;
      })
      .addCase(clientForgotten, (state, { payload }) => {
        for (const [id, correction] of Object.entries(state))
          if (correction?.note.clientId === payload) state[id] = null;
      }),
});

export const { correctionTyped } = correctionsSlice.actions;
