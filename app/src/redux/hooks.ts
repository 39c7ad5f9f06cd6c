import type { RouteArguments, RouteName, RouteReply } from '@wellness/core';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { callApi } from './api';
import type { AppDispatch } from './listeners';
import type { RootState } from './state';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

export const useAppStore = useStore as () => { getState: () => RootState };

export type CallApi = <Name extends RouteName>(
  name: Name,
  routeArguments: RouteArguments<Name>,
) => Promise<RouteReply<Name>>;

/** Calls a route. By the time it resolves its reply is in the store; it rejects with an `ApiFailure`. */
export function useApi(): CallApi {
  const dispatch = useAppDispatch();
  return (name, routeArguments) => dispatch(callApi(name, routeArguments));
}

/** Until then the store holds only what the Dashboard shows. */
export function useCacheIsRead(): boolean {
  return useAppSelector((state) => !state.records.isPartial);
}

export function useOffline(): boolean {
  return useAppSelector((state) => state.connection.offline);
}
