import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface SessionState {
  status: 'starting' | 'unreadable' | 'signedOut' | 'signedIn';
  practitionerId: string | null;
  /** Why nobody is signed in, if that needs saying. */
  notice?: string;
}

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { status: 'starting', practitionerId: null } as SessionState,
  reducers: {
    signedIn: (_, { payload }: PayloadAction<string>): SessionState => ({
      status: 'signedIn',
      practitionerId: payload,
    }),
    signedOut: ({ notice }, { payload }: PayloadAction<string | undefined>): SessionState => ({
      status: 'signedOut',
      practitionerId: null,
      notice: payload ?? notice,
    }),
    vaultUnreadable(state) {
      if (state.status === 'starting') state.status = 'unreadable';
    },
  },
});

export const { signedIn, signedOut, vaultUnreadable } = sessionSlice.actions;
