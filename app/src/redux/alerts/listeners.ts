import { isAnyOf } from '@reduxjs/toolkit';
import { ALERT_TOGGLES, MINUTE_MS, pushData } from '@wellness/core';
import noop from 'lodash/noop';
import type { PushListeners } from '../../types/device';
import type { AppDispatch, StartListening } from '../listeners';
import { signedIn } from '../session/slice';
import { foregroundChanged, syncRequested } from '../sync/connection';
import { synced } from '../sync/records';
import { selectNotificationPrefs } from './selectors';
import { alertArrived, alertTapped, pushTokenChanged } from './slice';
import { checkPushPermission } from './thunks';

export function pushListeners(dispatch: AppDispatch): PushListeners {
  const announce = (event: typeof alertArrived | typeof alertTapped) => (received: unknown) => {
    const { data } = pushData.safeParse(received);
    if (data) dispatch(event(data));
    dispatch(syncRequested());
  };
  return {
    onToken: () => dispatch(pushTokenChanged()),
    onMessage: announce(alertArrived),
    onOpened: announce(alertTapped),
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

/** Sync raises the banner too, so that it works in a browser and without permission. */
export function bannerNewAlerts(startListening: StartListening): void {
  startListening({
    actionCreator: synced,
    effect({ payload: { reset, changes } }, { dispatch, getState, getOriginalState }) {
      const known = getOriginalState().records.activity;
      const alert = changes.activity?.findLast(
        ({ id, read, at }) => !read && !known[id] && Date.parse(at) > Date.now() - MINUTE_MS,
      );
      const { data } = pushData.safeParse({ type: alert?.kind, appointmentId: alert?.appointmentId });
      if (
        !reset &&
        data &&
        data.type !== 'reminder' &&
        selectNotificationPrefs(getState())?.[ALERT_TOGGLES[data.type]]
      )
        dispatch(alertArrived(data));
    },
  });
}
