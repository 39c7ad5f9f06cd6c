import { MAX_CALENDAR_MB, type CalendarProblem } from '@wellness/core';
import type { AxiosError, AxiosResponse } from 'axios';

const SLOWEST_MS = 20_000;
const MAX_REDIRECTS = 5;
const REDIRECTS = [301, 302, 303, 307, 308];
const STATUS_PROBLEMS: Record<number, CalendarProblem> = {
  401: 'refused',
  403: 'refused',
  404: 'gone',
  410: 'gone',
};

export type Download = { bytes: Buffer } | { problem: CalendarProblem };

const isNamed = ({ host, hostname }: URL, namedHosts: string[]): boolean =>
  namedHosts.includes(hostname) || namedHosts.includes(host);

/** Loaded at the first fetch, so that a server without calendars does without them. */
async function get(url: URL, mayBePrivate: boolean, signal: AbortSignal): Promise<AxiosResponse<Buffer>> {
  const [{ default: axios }, { useAgent: filteringAgent }] = await Promise.all([
    import('axios'),
    import('request-filtering-agent'),
  ]);
  // The agent checks the address that it is about to connect to, so a name cannot resolve elsewhere after a check.
  const agent = filteringAgent(url.href, { allowPrivateIPAddress: mayBePrivate });
  return axios.get(url.href, {
    adapter: 'http',
    httpAgent: agent,
    httpsAgent: agent,
    proxy: false,
    maxRedirects: 0,
    // This counts the unpacked bytes.
    maxContentLength: MAX_CALENDAR_MB * 1024 * 1024,
    responseType: 'arraybuffer',
    validateStatus: null,
    // Outlook turns away a caller whose name is not in a browser's form.
    headers: { accept: 'text/calendar, */*', 'user-agent': 'Mozilla/5.0 (compatible; WellnessScheduling)' },
    signal,
  });
}

/** Redirects are followed here, so that each address is held to the same rules as the first. */
async function follow(first: URL, namedHosts: string[], signal: AbortSignal): Promise<Download> {
  let url = first;
  for (let redirects = 0; redirects <= MAX_REDIRECTS; redirects++) {
    const named = isNamed(url, namedHosts);
    if (url.protocol !== 'https:' && !(named && url.protocol === 'http:')) return { problem: 'not_https' };
    const { status, headers, data } = await get(url, named, signal);
    if (status === 200) return { bytes: data };
    if (!REDIRECTS.includes(status) || !headers.location)
      return { problem: STATUS_PROBLEMS[status] ?? 'server_error' };
    url = new URL(overWeb(headers.location), url);
  }
  return { problem: 'too_many_redirects' };
}

export const overWeb = (address: string, scheme = 'https:'): string => address.replace(/^webcals?:/i, scheme);

function problemOf({ code = '', message }: AxiosError): CalendarProblem {
  if (code === 'ERR_CANCELED') return 'too_slow';
  if (/CERT|SIGNATURE/.test(code)) return 'bad_certificate';
  // Neither library gives these two a code of their own.
  if (message.includes('is not allowed. Because')) return 'not_public';
  return message.startsWith('maxContentLength') ? 'too_large' : 'unreachable';
}

/**
 * Fetches a calendar from a public https address, or from one of `namedHosts`. No error leaves here but that of
 * `stopping`, since the libraries' errors hold the secret address.
 */
export async function download(
  address: string,
  namedHosts: string[],
  stopping: AbortSignal,
): Promise<Download> {
  const late = new AbortController();
  const timer = setTimeout(() => late.abort(), SLOWEST_MS);
  const signal = AbortSignal.any([stopping, late.signal]);
  const url = new URL(overWeb(address));
  try {
    return await follow(url, namedHosts, signal).catch((error: AxiosError) => {
      // webcal: does not say whether a host has TLS, and a named one may do without.
      const lacksTls = error.code === 'EPROTO' || error.code === 'ECONNREFUSED';
      if (!lacksTls || !/^webcal:/i.test(address) || !isNamed(url, namedHosts)) throw error;
      return follow(new URL(overWeb(address, 'http:')), namedHosts, signal);
    });
  } catch (error) {
    stopping.throwIfAborted();
    return { problem: problemOf(error as AxiosError) };
  } finally {
    clearTimeout(timer);
  }
}
