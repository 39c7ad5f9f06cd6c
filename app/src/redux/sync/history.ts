import { skipToken } from '@reduxjs/toolkit/query/react';
import type { RouteArguments, RouteName } from '@wellness/core';
import { useEffect } from 'react';
import { api } from '../api';
import { useOffline } from '../hooks';
import type { StartListening } from '../listeners';
import { signedOut } from '../session/slice';
import { synced } from './records';

const RETRY_MS = 1000;

export type HistoryStatus = 'complete' | 'loading' | 'unavailable';

/** Loads records that the cache may lack. Pass `false` for the arguments when nothing is missing. */
export function useHistory<Name extends RouteName>(
  name: Name,
  routeArguments: RouteArguments<Name> | false,
): HistoryStatus {
  const offline = useOffline();
  const { error, isFetching, currentData, refetch } = api.useHistoryQuery(
    routeArguments ? { name, routeArguments } : skipToken,
  );
  const unreachable = !isFetching && !!error && (error as { code?: string }).code !== 'not_found';
  useEffect(() => {
    if (!unreachable || offline) return undefined;
    const retry = setTimeout(refetch, RETRY_MS);
    return () => clearTimeout(retry);
  }, [unreachable, offline, refetch]);
  if (!routeArguments || currentData === null) return 'complete';
  if (unreachable || offline) return 'unavailable';
  return error && !isFetching ? 'complete' : 'loading';
}

/** History lives in the slices, so whatever empties them must have it fetched again. */
export function forgetHistoryWithRecords(startListening: StartListening): void {
  startListening({
    actionCreator: signedOut,
    effect: (_, { dispatch }) => void dispatch(api.util.resetApiState()),
  });
  startListening({
    actionCreator: synced,
    effect: ({ payload }, { dispatch }) =>
      void (payload.reset && dispatch(api.util.invalidateTags(['History']))),
  });
}
