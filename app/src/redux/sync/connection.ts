import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { signedOut } from '../session/slice';
import { synced } from './records';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { inFront: false, offline: false },
  reducers: {
    foregroundChanged(state, { payload }: PayloadAction<boolean>) {
      state.inFront = payload;
    },
    syncFailed(state) {
      state.offline = true;
    },
  },
  extraReducers: (builder) =>
    builder.addMatcher(
      (action) => synced.match(action) || signedOut.match(action),
      (state) => void (state.offline = false),
    ),
});

export const { foregroundChanged, syncFailed } = connectionSlice.actions;
export const syncRequested = createAction('connection/syncRequested');
