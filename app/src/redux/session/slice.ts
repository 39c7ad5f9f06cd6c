import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface SessionState {
  status: 'starting' | 'unreadable' | 'signedOut' | 'signedIn';
  practitionerId: string | null;
}

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { status: 'starting', practitionerId: null } as SessionState,
  reducers: {
    signedIn: (_, { payload }: PayloadAction<string>): SessionState => ({
      status: 'signedIn',
      practitionerId: payload,
    }),
    signedOut: (): SessionState => ({ status: 'signedOut', practitionerId: null }),
    vaultUnreadable(state) {
      if (state.status === 'starting') state.status = 'unreadable';
    },
  },
});

export const { signedIn, signedOut, vaultUnreadable } = sessionSlice.actions;
