import { isAnyOf } from '@reduxjs/toolkit';
import { MAX_SYNC_WAIT_S, type SyncReply } from '@wellness/core';
import noop from 'lodash/noop';
import type { StartListening } from '../listeners';
import { signedIn, signedOut } from '../session/slice';
import { foregroundChanged, syncFailed, syncRequested } from './connection';
import { joinPages } from './joinPages';
import { snapshotRequested, synced } from './records';

const FIRST_RETRY_MS = 500;
const LAST_RETRY_MS = 10_000;

/** Holds one long poll while the app is in front and signed in. Each trigger replaces the running loop. */
export function keepInSync(startListening: StartListening): void {
  // Pages wait here for the last one, so that screens and the cache only ever hold one moment's records.
  let pages: SyncReply | undefined;
  const startsAfresh = isAnyOf(signedIn, signedOut, snapshotRequested);
  startListening({
    matcher: isAnyOf(startsAfresh, foregroundChanged, syncRequested),
    async effect(action, { cancelActiveListeners, getState, dispatch, extra, pause, delay, signal }) {
      cancelActiveListeners();
      if (startsAfresh(action)) pages = undefined;
      await pause(extra.cacheRead());
      // The first call does not wait, so that the app learns at once whether the server can be reached.
      let wait = 0;
      let retryMs = FIRST_RETRY_MS;
      while (getState().session.status === 'signedIn' && getState().connection.inFront) {
        const query = { cursor: pages?.cursor ?? getState().records.cursor ?? undefined, wait };
        const { data, error } = await pause(
          extra.session.send('sync', query, { signal, holdMs: wait * 1000 }),
        );
        if (data?.hasMore) [pages, wait] = [joinPages(pages, data), 0];
        else if (data) {
          const whole = joinPages(pages, data);
          pages = undefined;
          dispatch(synced(whole));
          // Sign-outs made while offline.
          if (wait === 0) extra.session.revokeEnded().catch(noop);
          [wait, retryMs] = [MAX_SYNC_WAIT_S, FIRST_RETRY_MS];
        } else if (wait > 0) {
          // Proxies and network changes cut held requests. Only a plain request shows that the server is gone.
          wait = 0;
          await delay(error.code === 'rate_limited' ? LAST_RETRY_MS : FIRST_RETRY_MS);
        } else {
          dispatch(syncFailed());
          await delay(retryMs);
          retryMs = Math.min(retryMs * 2, LAST_RETRY_MS);
        }
      }
    },
  });
}
