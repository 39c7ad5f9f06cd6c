import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import {
  routes,
  type RecordChanges,
  type RouteArguments,
  type RouteName,
  type RouteReply,
  type RouteSpec,
} from '@wellness/core';
import type { ApiFailure, ApiResult } from '../types/api';
import type { ApiSession } from '../utils/http/apiSession';
import { syncFailed, syncRequested } from './sync/connection';
import { recordsChanged } from './sync/records';

interface ApiCall {
  name: RouteName;
  routeArguments: unknown;
}

interface Page {
  items?: unknown[];
  nextCursor?: string;
}

const sendAndStore: BaseQueryFn<ApiCall, unknown, ApiFailure> = async (
  { name, routeArguments },
  { dispatch, extra },
) => {
  const result: ApiResult<unknown> = await (extra as { session: ApiSession }).session.send(
    name,
    routeArguments,
  );
  const { method, stores, removes, public: isPublic }: RouteSpec = routes[name];
  const { error } = result;
  if (error?.code === 'version_conflict') dispatch(syncRequested());
  if (error?.code === 'unreachable' && !isPublic) {
    dispatch(syncFailed());
    dispatch(syncRequested());
    if (method !== 'GET')
      return { error: { ...error, message: `${error.message}, so this may or may not have gone through.` } };
  }
  // What is already gone needs no deleting: an earlier try got through, or another device did it.
  if (error && !(removes && error.code === 'not_found')) return result;
  if (removes) dispatch(recordsChanged({ deleted: { [removes]: [(routeArguments as { id: string }).id] } }));
  if (!stores) return { data: result.data };
  const { changes = {}, deleted, ...data } = result.data as Page & Partial<RecordChanges>;
  const records = [...(changes[stores] ?? []), ...(data.items ?? [data])];
  dispatch(recordsChanged({ changes: { ...changes, [stores]: records }, deleted }));
  return { data };
};

export const api = createApi({
  baseQuery: sendAndStore,
  tagTypes: ['History'],
  endpoints: (build) => ({
    call: build.mutation<unknown, ApiCall>({ query: (call) => call }),
    /** Fetches every page of something older than the cache. The records go to the slices, where sync keeps them current. */
    history: build.query<null, ApiCall>({
      providesTags: ['History'],
      keepUnusedDataFor: Infinity,
      async queryFn({ name, routeArguments }, _api, _options, send) {
        let cursor: string | undefined;
        do {
          const { data, error } = await send({
            name,
            routeArguments: { ...(routeArguments as object), cursor },
          });
          if (error) return { error };
          cursor = (data as Page).nextCursor;
        } while (cursor);
        return { data: null };
      },
    }),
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
