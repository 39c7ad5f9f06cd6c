import { isAnyOf } from '@reduxjs/toolkit';
import { ALERT_TOGGLES, pushData, type PushData } from '@wellness/core';
import noop from 'lodash/noop';
import type { PushListeners } from '../../types/device';
import type { AppDispatch, StartListening } from '../listeners';
import { signedIn } from '../session/slice';
import { foregroundChanged, syncRequested } from '../sync/connection';
import { synced } from '../sync/records';
import { selectNotificationPrefs, selectUnreadAlerts } from './selectors';
import { alertsSynced, alertTapped, pushTokenChanged, reminderArrived, type Banner } from './slice';
import { checkPushPermission } from './thunks';

export function pushListeners(dispatch: AppDispatch): PushListeners {
  const onPush = (react: (data: PushData) => unknown) => (received: unknown) => {
    const { data } = pushData.safeParse(received);
    if (data) react(data);
    dispatch(syncRequested());
  };
  return {
    onToken: () => dispatch(pushTokenChanged()),
    // Any other alert is in Activity, and gets its one banner from the sync that this starts.
    onMessage: onPush((data) => data.type === 'reminder' && dispatch(reminderArrived(data))),
    onOpened: onPush((data) => dispatch(alertTapped(data))),
  };
}

export function keepPushWorking(startListening: StartListening): void {
  // The user may have been to the system's settings.
  startListening({
    actionCreator: foregroundChanged,
    effect: ({ payload }, { dispatch }) => (payload ? dispatch(checkPushPermission()) : undefined),
  });

  let uploaded = false;
  startListening({
    matcher: isAnyOf(signedIn, pushTokenChanged, synced),
    async effect(action, { getState, extra: { push, session } }) {
      if (!synced.match(action)) uploaded = false;
      if (!push || uploaded || getState().session.status !== 'signedIn') return;
      uploaded = true;
      // There may be no signal, and iOS has no token until APNs answers. The next sync tries again.
      const result = await push
        .token()
        .then((token) => session.send('saveDeviceToken', { token, platform: push.platform }), noop);
      if (!result || result.error) uploaded = false;
    },
  });
}

/**
 * Banners come from sync, so that they work in a browser and without permission. An alert is new if this device
 * had not heard of it, whatever its clock says.
 */
export function bannerNewAlerts(startListening: StartListening): void {
  startListening({
    actionCreator: synced,
    effect({ payload: { reset, changes } }, { dispatch, getState, getOriginalState }) {
      const state = getState();
      const known = getOriginalState().records.activity;
      const unread = changes.activity && !reset ? selectUnreadAlerts(state) : [];
      const banners = unread.flatMap(({ id, kind, detail, appointmentId }): Banner[] => {
        const data = !known[id] && pushData.safeParse({ type: kind, appointmentId }).data;
        if (!data || data.type === 'reminder' || !selectNotificationPrefs(state)?.[ALERT_TOGGLES[data.type]])
          return [];
        return [{ ...data, detail }];
      });
      if (banners.length > 0 || state.alerts.justTapped) dispatch(alertsSynced(banners));
    },
  });
}
