import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Activity, PushData } from '@wellness/core';
import uniqBy from 'lodash/uniqBy';
import type { PushPermission } from '../../types/device';
import { signedOut } from '../session/slice';

export interface Banner extends PushData {
  /** The detail of the alert's Activity item. A reminder has none. */
  detail?: Activity['detail'];
}

interface AlertsState {
  /** Unknown where there is no push. */
  permission?: PushPermission;
  banners: Banner[];
  /** Held until sign-in and navigation are ready. */
  appointmentToOpen?: string;
  /** The appointment of a tapped alert, until the next sync, which may bring that same alert. */
  justTapped?: string;
}

/** Later news of an appointment replaces the earlier, and a reminder replaces the one before it. */
export const keyOfBanner = ({ type, appointmentId }: Banner): string =>
  type === 'reminder' ? type : appointmentId;

function show(state: AlertsState, newestFirst: Banner[]): void {
  if (newestFirst.length > 0) state.banners = uniqBy([...newestFirst, ...state.banners], keyOfBanner);
}

export const alertsSlice = createSlice({
  name: 'alerts',
  initialState: { banners: [] } as AlertsState,
  reducers: {
    permissionChecked: (state, { payload }: PayloadAction<PushPermission>) =>
      void (state.permission = payload),
    alertsSynced(state, { payload }: PayloadAction<Banner[]>) {
      show(
        state,
        payload.filter(({ appointmentId }) => appointmentId !== state.justTapped),
      );
      state.justTapped = undefined;
    },
    reminderArrived: (state, { payload }: PayloadAction<PushData>) => show(state, [payload]),
    bannersClosed(state, { payload }: PayloadAction<Banner[]>) {
      const closed = new Set(payload.map(keyOfBanner));
      state.banners = state.banners.filter((banner) => !closed.has(keyOfBanner(banner)));
    },
    alertTapped(state, { payload: { appointmentId } }: PayloadAction<PushData>) {
      state.appointmentToOpen = state.justTapped = appointmentId;
      state.banners = state.banners.filter((banner) => banner.appointmentId !== appointmentId);
    },
    appointmentOpened: (state) => void (state.appointmentToOpen = undefined),
  },
  extraReducers: (builder) => builder.addCase(signedOut, (state) => void (state.banners = [])),
});

export const {
  permissionChecked,
  alertsSynced,
  reminderArrived,
  bannersClosed,
  alertTapped,
  appointmentOpened,
} = alertsSlice.actions;
export const pushTokenChanged = createAction('alerts/pushTokenChanged');
