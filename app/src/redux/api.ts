import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query';
import { routes, type RouteArguments, type RouteName, type RouteReply, type RouteSpec } from '@wellness/core';
import type { ApiFailure } from '../types/api';
import type { ApiSession } from '../utils/http/apiSession';
import { recordsReceived } from './sync/records';

interface ApiCall {
  name: RouteName;
  routeArguments: unknown;
}

const sendAndStore: BaseQueryFn<ApiCall, unknown, ApiFailure> = async (
  { name, routeArguments },
  { dispatch, extra },
) => {
  const result = await (extra as { session: ApiSession }).session.send(name, routeArguments);
  const { stores }: RouteSpec = routes[name];
  if (stores && !result.error) dispatch(recordsReceived({ [stores]: [result.data] }));
  return result;
};

export const api = createApi({
  baseQuery: sendAndStore,
  endpoints: (build) => ({
    call: build.mutation<unknown, ApiCall>({ query: (call) => call }),
  }),
});

/** Calls any route of the table, with that route's types. Rejects with an `ApiFailure`. */
export function callApi<Name extends RouteName>(
  name: Name,
  routeArguments: RouteArguments<Name>,
): ThunkAction<Promise<RouteReply<Name>>, unknown, unknown, UnknownAction> {
  // Untracked, so that passwords and tokens never enter the state.
  return (dispatch) =>
    dispatch(api.endpoints.call.initiate({ name, routeArguments }, { track: false })).unwrap() as Promise<
      RouteReply<Name>
    >;
}
