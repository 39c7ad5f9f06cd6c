import { configureStore, createListenerMiddleware, type Store } from '@reduxjs/toolkit';
import type { Device } from '../types/device';
import { ApiSession } from '../utils/http/apiSession';
import { createTransport } from '../utils/http/transport';
import { api } from './api';
import type { AppDispatch, StartListening } from './listeners';
import { rootReducer } from './rootReducer';
import { restoreSession, signOut } from './session/thunks';
import type { RootState, Services } from './state';
import { foregroundChanged } from './sync/connection';
import { forgetHistoryWithRecords } from './sync/history';
import { keepInSync } from './sync/keepInSync';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createStore(device: Device, transport = createTransport(device.apiUrl)): AppStore {
  const services: Services = {
    session: new ApiSession(transport, device.tokenVault, () => void store.dispatch(signOut())),
  };
  const listeners = createListenerMiddleware({ extra: services });
  for (const listen of [keepInSync, forgetHistoryWithRecords])
    listen(listeners.startListening as StartListening);

  const store: AppStore = configureStore({
    reducer: rootReducer,
    middleware: (defaults) =>
      // The development checks walk every record on every action.
      defaults({ thunk: { extraArgument: services }, immutableCheck: false, serializableCheck: false })
        .prepend(listeners.middleware)
        .concat(api.middleware),
  });
  return store;
}

/** Connects the store to the device. Returns the function that disconnects it. */
export function startStore({ dispatch }: AppStore, device: Device): () => void {
  const watchers = [
    device.watchForeground((inFront) => dispatch(foregroundChanged(inFront))),
    device.tokenVault.watch(() => void dispatch(restoreSession())),
  ];
  dispatch(foregroundChanged(true));
  void dispatch(restoreSession());
  return () => {
    for (const stop of watchers) stop();
    dispatch(foregroundChanged(false));
  };
}
