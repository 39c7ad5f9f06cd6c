import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RouteReply } from '@wellness/core';

/** What the server can do. Unknown until it has said. */
type ServerState = Partial<RouteReply<'describeServer'>>;

export const serverSlice = createSlice({
  name: 'server',
  initialState: {} as ServerState,
  reducers: { serverDescribed: (_, { payload }: PayloadAction<ServerState>) => payload },
});

export const { serverDescribed } = serverSlice.actions;
