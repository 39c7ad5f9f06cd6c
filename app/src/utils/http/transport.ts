import {
  errorReply,
  requestFor,
  routes,
  type RouteArguments,
  type RouteName,
  type RouteReply,
  type RouteSpec,
} from '@wellness/core';
import axios from 'axios';
import attempt from 'lodash/attempt';
import * as z from 'zod';
import type { ApiFailure, ApiResult } from '../../types/api';

const TIMEOUT_MS = 10_000;

export const UNREACHABLE: ApiFailure = { code: 'unreachable', message: 'No connection' };

const anyRefusal = errorReply.extend({ code: z.string() });

function failureOf(body: unknown): ApiFailure {
  const { data } = anyRefusal.safeParse(typeof body === 'string' ? attempt(JSON.parse, body) : body);
  return (data as ApiFailure | undefined) ?? UNREACHABLE;
}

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
    const { givesFile }: RouteSpec = routes[name];
    const { method, url, query, body, file } = requestFor(name, routeArguments);
    const headers = {
      ...(accessToken && { authorization: `Bearer ${accessToken}` }),
      ...(file && { 'content-type': 'application/octet-stream' }),
    };
    // Only silence times out: a large reply on a weak signal may take longer, as long as it keeps coming.
    const request = new AbortController();
    const abort = (): void => request.abort();
    let silence = setTimeout(abort, TIMEOUT_MS + holdMs);
    const onProgress = (): void => {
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
        data: file ?? body,
        responseType: givesFile ? 'text' : undefined,
        headers,
        signal: request.signal,
        onDownloadProgress: onProgress,
        onUploadProgress: file && onProgress,
      })
      .catch(() => null);
    clearTimeout(silence);
    signal?.removeEventListener('abort', abort);
    if (!response) return { error: UNREACHABLE };
    // A proxy's error page or a hotel's login page is no answer from the server, whatever its status.
    if (response.status >= 300) return { error: failureOf(response.data) };
    const isOurs = givesFile
      ? String(response.headers['content-type']).startsWith(givesFile.type)
      : typeof response.data === 'object' || response.status > 201;
    return isOurs ? { data: response.data } : { error: UNREACHABLE };
  };
}
