import type { Reducer } from '@reduxjs/toolkit';
import noop from 'lodash/noop';
import { persistReducer, type PersistConfig } from 'redux-persist';
import type { StartListening } from '../listeners';
import { signedOut } from '../session/slice';
import type { RootState, Thunk } from '../state';
import { NO_RECORDS, wholeCacheRead } from '../sync/records';
import type { RecordCache } from './recordCache';

/** redux-persist decides when to load and save. The cache decides how, so that nothing is written as one piece. */
export function persistRecords(reducer: Reducer<RootState>, cache: RecordCache): Reducer<RootState> {
  const config: PersistConfig<RootState> & { deserialize: false } = {
    key: 'records',
    whitelist: ['records'],
    serialize: false,
    deserialize: false,
    // By default redux-persist gives up on a slow read, and then saves the empty state.
    timeout: 0,
    storage: {
      // An unreadable cache starts empty, and is rebuilt from the server.
      getItem: () => cache.load('current').then((records) => ({ records }), noop),
      // After a failed save, the next one writes whatever is still missing.
      setItem: (_key: string, state: RootState) => cache.save(state.records).catch(noop),
      removeItem: () => cache.clear(),
    },
  };
  return persistReducer(config, reducer) as unknown as Reducer<RootState>;
}

export function readRestOfCache(): Thunk {
  return async (dispatch, getState, { cache }) => {
    if (getState().records.isPartial)
      dispatch(wholeCacheRead(await cache.load('all').catch(() => NO_RECORDS)));
  };
}

export function clearCacheOnSignOut(startListening: StartListening): void {
  // If this fails, the next start finds nobody signed in and clears it then.
  startListening({ actionCreator: signedOut, effect: (_, { extra }) => extra.cache.clear().catch(noop) });
}
