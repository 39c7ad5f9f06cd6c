import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import isEqual from 'lodash/isEqual';
import type { NoteDraft, QueuedNote, UnsentNotes } from '../../types/notes';
import { signedOut } from '../session/slice';

interface UnsentState {
  /** A copy of what the device has stored. */
  queue: QueuedNote[];
  /** By client. */
  drafts: Record<string, string>;
}

const initialState: UnsentState = { queue: [], drafts: {} };

export const unsentSlice = createSlice({
  name: 'unsent',
  initialState,
  reducers: {
    unsentNotesLoaded(state, { payload }: PayloadAction<UnsentNotes>) {
      if (!isEqual(state.queue, payload.queue)) state.queue = payload.queue;
      // What has been typed here since is newer than what is stored.
      for (const { clientId, body } of payload.drafts) state.drafts[clientId] ??= body;
    },
    draftTyped(state, { payload }: PayloadAction<NoteDraft>) {
      state.drafts[payload.clientId] = payload.body;
    },
    noteQueued(state, { payload }: PayloadAction<QueuedNote>) {
      state.queue = [...state.queue.filter(({ id }) => id !== payload.id), payload];
    },
    noteDequeued(state, { payload }: PayloadAction<string>) {
      state.queue = state.queue.filter(({ id }) => id !== payload);
    },
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
});

export const { unsentNotesLoaded, draftTyped, noteQueued, noteDequeued } = unsentSlice.actions;
