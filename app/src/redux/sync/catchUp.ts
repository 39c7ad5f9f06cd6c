import { addListener, isAnyOf } from '@reduxjs/toolkit';
import type { RecordOf, Resource } from '@wellness/core';
import { UNREACHABLE } from '../../utils/http/transport';
import { signedOut } from '../session/slice';
import type { Thunk } from '../state';
import { syncFailed, syncRequested } from './connection';
import { synced } from './records';

/** Resolves once the store holds all that the server had at this call. Rejects if it cannot be reached. */
export function catchUp(): Thunk {
  return (dispatch) =>
    new Promise((resolve, reject) => {
      // This drops the poll under way, so the next reply is to a request made from now on.
      dispatch(syncRequested());
      dispatch(
        addListener({
          matcher: isAnyOf(synced, syncFailed, signedOut),
          effect(action, { unsubscribe }) {
            unsubscribe();
            if (synced.match(action)) resolve();
            else reject(UNREACHABLE);
          },
        }),
      );
    });
}

/** The server's present copy of a record that this device holds. Nothing, if it has been deleted. */
export function latestRecord<R extends Resource>(
  resource: R,
  id: string,
): Thunk<Promise<RecordOf<R> | undefined>> {
  return async (dispatch, getState) => {
    await dispatch(catchUp());
    return getState().records[resource][id] as RecordOf<R> | undefined;
  };
}
