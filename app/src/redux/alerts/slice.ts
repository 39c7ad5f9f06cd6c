import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PushData } from '@wellness/core';
import type { PushPermission } from '../../types/device';
import { signedOut } from '../session/slice';

interface AlertsState {
  /** Unknown where there is no push. */
  permission?: PushPermission;
  banner?: PushData;
  /** Held until sign-in and navigation are ready. */
  appointmentToOpen?: string;
}

export const alertsSlice = createSlice({
  name: 'alerts',
  initialState: {} as AlertsState,
  reducers: {
    permissionChecked: (state, { payload }: PayloadAction<PushPermission>) =>
      void (state.permission = payload),
    alertArrived: (state, { payload }: PayloadAction<PushData>) => void (state.banner = payload),
    bannerClosed: (state) => void (state.banner = undefined),
    alertTapped(state, { payload }: PayloadAction<PushData>) {
      state.appointmentToOpen = payload.appointmentId;
      state.banner = undefined;
    },
    appointmentOpened: (state) => void (state.appointmentToOpen = undefined),
  },
  extraReducers: (builder) => builder.addCase(signedOut, (state) => void (state.banner = undefined)),
});

export const { permissionChecked, alertArrived, bannerClosed, alertTapped, appointmentOpened } =
  alertsSlice.actions;
export const pushTokenChanged = createAction('alerts/pushTokenChanged');
