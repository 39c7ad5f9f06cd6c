import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { sameContent } from '@wellness/core';
import isEqual from 'lodash/isEqual';
import type { Correction, NoteDraft, QueuedNote, TypedMeasure, UnsentNotes } from '../../types/notes';
import { signedOut } from '../session/slice';

interface UnsentState {
  /** A copy of what the device has stored. */
  queue: QueuedNote[];
  /** The text of each client's draft, and its measures. */
  drafts: Record<string, string>;
  draftMeasures: Record<string, TypedMeasure[]>;
}

const initialState: UnsentState = { queue: [], drafts: {}, draftMeasures: {} };

export const unsentSlice = createSlice({
  name: 'unsent',
  initialState,
  reducers: {
    unsentNotesLoaded(state, { payload }: PayloadAction<UnsentNotes>) {
      if (!isEqual(state.queue, payload.queue)) state.queue = payload.queue;
      // What has been typed here since is newer than what is stored.
      for (const { clientId, body, measures } of payload.drafts) {
        state.drafts[clientId] ??= body;
        state.draftMeasures[clientId] ??= measures;
      }
    },
    draftTyped(state, { payload }: PayloadAction<NoteDraft>) {
      state.drafts[payload.clientId] = payload.body;
      state.draftMeasures[payload.clientId] = payload.measures;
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
      delete state.drafts[payload];
      delete state.draftMeasures[payload];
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
