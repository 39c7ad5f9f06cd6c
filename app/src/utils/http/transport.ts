import { errorReply, requestFor, type RouteArguments, type RouteName, type RouteReply } from '@wellness/core';
import axios from 'axios';
import type { ApiFailure, ApiResult } from '../../types/api';

const TIMEOUT_MS = 10_000;

export const UNREACHABLE: ApiFailure = { code: 'unreachable', message: 'No connection' };

export interface SendOptions {
  accessToken?: string;
  signal?: AbortSignal;
  /** How long the server may hold the request, on top of the usual timeout. */
  holdMs?: number;
}

export type Transport = <Name extends RouteName>(
  name: Name,
  routeArguments: RouteArguments<Name>,
  options?: SendOptions,
) => Promise<ApiResult<RouteReply<Name>>>;

export function createTransport(baseURL: string): Transport {
  const http = axios.create({ baseURL, validateStatus: null });
  return async (name, routeArguments, { accessToken, signal, holdMs = 0 } = {}) => {
    const { method, url, query, body } = requestFor(name, routeArguments);
    const headers = accessToken ? { authorization: `Bearer ${accessToken}` } : {};
    // Only silence times out: a large reply on a weak signal may take longer, as long as it keeps coming.
    const request = new AbortController();
    const abort = (): void => request.abort();
    let silence = setTimeout(abort, TIMEOUT_MS + holdMs);
    const onDownloadProgress = (): void => {
      clearTimeout(silence);
      silence = setTimeout(abort, TIMEOUT_MS);
    };
    signal?.addEventListener('abort', abort);
    // Platforms name network faults differently, so any missing response counts as unreachable.
    const response = await http
      .request({
        method,
        url,
        params: query,
        data: body,
        headers,
        signal: request.signal,
        onDownloadProgress,
      })
      .catch(() => null);
    clearTimeout(silence);
    signal?.removeEventListener('abort', abort);
    if (!response) return { error: UNREACHABLE };
    // A proxy's error page or a hotel's login page is no answer from the server, whatever its status.
    if (response.status >= 300) return { error: errorReply.safeParse(response.data).data ?? UNREACHABLE };
    const isOurs = typeof response.data === 'object' || response.status > 201;
    return isOurs ? { data: response.data } : { error: UNREACHABLE };
  };
}
