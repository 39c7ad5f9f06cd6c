import { MAX_CALENDAR_MB } from '@wellness/core';
import { gzipSync } from 'node:zlib';
import { expect, onTestFinished, test, vi } from 'vitest';
import { readSettings } from '../src/base/settings';
import { download } from '../src/outsideCalendars/download';
import { icsOf } from './support/calendarHost';
import { hostForTest, startWithHost } from './support/calendarPractice';

// Every address here is that of a server which the test itself runs on 127.0.0.1.

const FILE = icsOf();
const NAMED = ['127.0.0.1'];
const fetched = async (url, hosts) => {
  const { bytes, problem } = await download(url, hosts, new AbortController().signal);
  return problem ?? bytes.toString();
};
const redirectTo = (location) => (_, response) => response.writeHead(302, { location }).end();

test.each([
  ['http', 'not_https'],
  ['https', 'not_public'],
  ['webcal', 'not_public'],
])('a private %s address is not connected to, first or after a redirect', async (scheme, problem) => {
  const [named, other] = [await hostForTest(), await hostForTest()];
  const url = other.serve('/a.ics', FILE).replace('http', scheme);
  expect(await fetched(url, [])).toBe(problem);
  expect(await fetched(named.serve('/a.ics', redirectTo(url)), [`127.0.0.1:${named.port}`])).toBe(problem);
  expect([named.connections, other.connections]).toEqual([1, 0]);
});

test('a named host is read over plain HTTP, as webcal too, and through redirects', async () => {
  const host = await hostForTest();
  host.serve('/b.ics', FILE);
  const url = host.serve('/a.ics', redirectTo('/b.ics'));
  expect(await fetched(url, NAMED)).toBe(FILE);
  expect(await fetched(url.replace('http', 'WEBCAL'), NAMED)).toBe(FILE);
  expect(await fetched(url.replace('http', 'https'), NAMED)).toBe('unreachable');
});

test('a redirect to another scheme, or without end, is refused', async () => {
  const host = await hostForTest();
  expect(await fetched(host.serve('/a.ics', redirectTo(`data:text/calendar,x`)), NAMED)).toBe('not_https');
  expect(await fetched(host.serve('/b.ics', redirectTo('/b.ics')), NAMED)).toBe('too_many_redirects');
});

test('the size limit counts unpacked bytes', async () => {
  const host = await hostForTest();
  const packed = gzipSync(Buffer.alloc(MAX_CALENDAR_MB * 1024 * 1024 + 1));
  const url = host.serve('/a.ics', (_, response) =>
    response.writeHead(200, { 'content-encoding': 'gzip' }).end(packed),
  );
  expect(await fetched(url, NAMED)).toBe('too_large');
});

test('an answer that never ends is given up', async () => {
  const host = await hostForTest();
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => vi.useRealTimers());
  const url = host.serve('/a.ics', (_, response) =>
    response.write('BEGIN:', () => vi.advanceTimersByTime(20_000)),
  );
  expect(await fetched(url, NAMED)).toBe('too_slow');
});

test('by default the API adds no private calendar, and says why', async () => {
  const { api, publish, host } = await startWithHost({ server: { env: { CALENDAR_HOSTS: '' } } });
  const reasonFor = async (url) => (await api.createCalendar({ url })).fields.url;
  expect(await reasonFor(publish())).toMatch(/does not start with https/);
  expect(await reasonFor(publish().replace('http://', ''))).toMatch(/private network/);
  for (const text of ['my calendar', 'data:text/calendar,x', 'https://'])
    expect(await reasonFor(text)).toMatch(/Paste/);
  expect(host.connections).toBe(0);
  expect((await api.listCalendars()).items).toEqual([]);
});

test('CALENDAR_HOSTS is a list of names in any case, and an address in it is an error', () => {
  expect(readSettings({ CALENDAR_HOSTS: ' Cloud.Example.org, 127.0.0.1:81,' }).calendarHosts).toEqual([
    'cloud.example.org',
    '127.0.0.1:81',
  ]);
  expect(() => readSettings({ CALENDAR_HOSTS: 'https://cloud.example.org' })).toThrow(/CALENDAR_HOSTS/);
});
