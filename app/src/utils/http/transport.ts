import {
  errorReply,
  requestFor,
  routes,
  type RouteArguments,
  type RouteName,
  type RouteReply,
  type RouteSpec,
} from '@wellness/core';
import axios, { type AxiosAdapter } from 'axios';
import attempt from 'lodash/attempt';
import * as z from 'zod';
import type { ApiFailure, ApiResult } from '../../types/api';
import type { FileRequest, UploadFile } from '../../types/device';

const TIMEOUT_MS = 10_000;

/** How long the server may work before it answers, for the routes that wait on a calendar's host or a large file. */
const SLOW_ROUTES: Partial<Record<RouteName, number>> = {
  createCalendar: 30_000,
  refreshCalendar: 30_000,
  previewImport: 300_000,
  createImport: 600_000,
  undoImport: 600_000,
};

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
  /** Told how much of a file has left the device, from 0 to 1. */
  onSent?: (share: number) => void;
}

export type Transport = <Name extends RouteName>(
  name: Name,
  routeArguments: RouteArguments<Name>,
  options?: SendOptions,
) => Promise<ApiResult<RouteReply<Name>>>;

/** Has the device send a file, in place of axios's own request. */
function sendingBy(
  uploadFile: UploadFile,
  request: Pick<FileRequest, 'file' | 'signal' | 'onSent'>,
): AxiosAdapter {
  return async (config) => {
    const { status, body } = await uploadFile({
      ...request,
      method: String(config.method).toUpperCase(),
      url: axios.getUri(config),
      headers: config.headers.toJSON(true) as Record<string, string>,
    });
    return { status, statusText: '', data: body, headers: {}, config };
  };
}

export function createTransport(baseURL: string, uploadFile?: UploadFile): Transport {
  const http = axios.create({ baseURL, validateStatus: null });
  return async (name, routeArguments, options = {}) => {
    const { accessToken, signal, holdMs = SLOW_ROUTES[name] ?? 0, onSent } = options;
    const { givesFile }: RouteSpec = routes[name];
    const { method, url, query, body, file } = requestFor(name, routeArguments);
    const headers = {
      ...(accessToken && { authorization: `Bearer ${accessToken}` }),
      ...(file && { 'content-type': 'application/octet-stream' }),
      // axios would otherwise label an empty body as a form.
      ...(!file && !body && { 'content-type': false }),
    };
    // Only silence times out: a large reply on a weak signal may take longer, as long as it keeps coming.
    const request = new AbortController();
    const abort = (): void => request.abort();
    let silence = setTimeout(abort, TIMEOUT_MS + holdMs);
    const allowSilence = (ms: number): void => {
      clearTimeout(silence);
      silence = setTimeout(abort, ms);
    };
    const onUpload = (progress: number): void => {
      // The system's buffers take a file in bursts, and the server's work begins only after its last byte.
      allowSilence(progress < 1 ? 3 * TIMEOUT_MS : TIMEOUT_MS + holdMs);
      onSent?.(progress);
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
        onDownloadProgress: () => allowSilence(TIMEOUT_MS),
        onUploadProgress: file && (({ progress = 0 }) => onUpload(progress)),
        adapter:
          file && uploadFile && sendingBy(uploadFile, { file, signal: request.signal, onSent: onUpload }),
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
