import { configureStore, createListenerMiddleware, type Store } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';
import type { Device } from '../types/device';
import { ApiSession } from '../utils/http/apiSession';
import { createTransport, type Transport } from '../utils/http/transport';
import { bannerNewAlerts, keepPushWorking, pushListeners } from './alerts/listeners';
import { api } from './api';
import { clearCacheOnSignOut, persistRecords, readRestOfCache } from './cache/persistRecords';
import { RecordCache } from './cache/recordCache';
import type { AppDispatch, StartListening } from './listeners';
import { protectStorage } from './notes/protectStorage';
import { sendQueuedNotes } from './notes/sendQueuedNotes';
import { UnsentNoteStorage } from './notes/unsentNoteStorage';
import { rootReducer } from './rootReducer';
import { keepServerKnown } from './server/askServer';
import { followSignOut, restoreSession } from './signIn/thunks';
import type { RootState, Services } from './state';
import { foregroundChanged, syncRequested } from './sync/connection';
import { forgetHistoryWithRecords } from './sync/history';
import { keepInSync } from './sync/keepInSync';

export type AppStore = Store<RootState> & {
  dispatch: AppDispatch;
  /** Starts following the device. Returns the function that stops it. */
  connect: () => () => void;
};

const LISTENERS = [
  keepInSync,
  keepServerKnown,
  forgetHistoryWithRecords,
  clearCacheOnSignOut,
  sendQueuedNotes,
  protectStorage,
  keepPushWorking,
  bannerNewAlerts,
];

export function createStore(
  device: Device,
  transport = createTransport(device.apiUrl, device.uploadFile),
): AppStore {
  // The whole cache replaces its first part, and would take with it whatever a reply had brought.
  const send: Transport = (...request) => cacheRead.then(() => transport(...request));
  const services: Services = {
    session: new ApiSession(send, device.tokenVault, (why) => void dispatch(followSignOut(why))),
    cache: new RecordCache(device),
    cacheRead: () => cacheRead,
    noteStorage: new UnsentNoteStorage(device.storage),
    newId: device.newId,
    push: device.push,
  };
  const listeners = createListenerMiddleware({ extra: services });
  for (const listen of LISTENERS) listen(listeners.startListening as StartListening);

  const store = configureStore({
    reducer: persistRecords(rootReducer, services.cache),
    middleware: (defaults) =>
      // The development checks walk every record on every action.
      defaults({ thunk: { extraArgument: services }, immutableCheck: false, serializableCheck: false })
        .prepend(listeners.middleware)
        .concat(api.middleware),
  });
  const dispatch: AppDispatch = store.dispatch;
  const cacheOpened = new Promise<void>((resolve) => persistStore(store, null, resolve));
  const cacheRead = cacheOpened.then(() => dispatch(readRestOfCache()));
  // The sign-in waits for the cache, to see whose records it holds.
  const followVault = (): void => void cacheOpened.then(() => dispatch(restoreSession()));

  const connect = (): (() => void) => {
    const watchers = [
      device.watchForeground((inFront) => dispatch(foregroundChanged(inFront))),
      device.watchNetwork(() => dispatch(syncRequested())),
      device.tokenVault.watch(followVault),
      device.push?.watch(pushListeners(dispatch)),
    ];
    dispatch(foregroundChanged(true));
    followVault();
    return () => {
      for (const stop of watchers) stop?.();
      dispatch(foregroundChanged(false));
    };
  };
  return { ...store, connect };
}
