import { skipToken } from '@reduxjs/toolkit/query/react';
import type { RouteArguments, RouteName } from '@wellness/core';
import { useEffect } from 'react';
import { api } from '../api';
import { useAppSelector } from '../hooks';
import type { StartListening } from '../listeners';
import { signedOut } from '../session/slice';
import { synced } from './records';

export type HistoryStatus = 'complete' | 'loading' | 'unavailable';

/** Loads records that the cache may lack. Pass `false` for the arguments when nothing is missing. */
export function useHistory<Name extends RouteName>(
  name: Name,
  routeArguments: RouteArguments<Name> | false,
): HistoryStatus {
  const offline = useAppSelector((state) => state.connection.offline);
  const { error, currentData, refetch } = api.useHistoryQuery(
    routeArguments ? { name, routeArguments } : skipToken,
  );
  const unreachable = !!error && (error as { code?: string }).code !== 'not_found';
  useEffect(() => {
    if (unreachable && !offline) void refetch();
  }, [unreachable, offline, refetch]);
  if (!routeArguments || currentData === null) return 'complete';
  if (unreachable || offline) return 'unavailable';
  return error ? 'complete' : 'loading';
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
