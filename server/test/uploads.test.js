import { once } from 'node:events';
import { request } from 'node:http';
import { expect, onTestFinished, test, vi } from 'vitest';
import { withForm } from './support/forms';
import { startPractice } from './support/testServer';

async function startListening() {
  const practice = await withForm(await startPractice({ server: { env: { TRUST_PROXY: 'true' } } }));
  const { server } = practice;
  const origin = await server.listen({ host: '127.0.0.1', port: 0 });
  const body = `note=${'a'.repeat(100_000)}`;
  const headersWith = (more) => ({ 'content-type': 'application/x-www-form-urlencoded', ...more });
  return {
    ...practice,
    /** Sends the start of a long body, and no more. Gives the server's end of the connection. */
    async begin(path, more) {
      const headers = { ...headersWith(more), 'content-length': body.length };
      const sending = request(origin + path, { method: 'POST', headers }).on('error', () => {});
      onTestFinished(() => void sending.destroy());
      sending.write(body.slice(0, 10));
      const [received] = await once(server.server, 'request');
      return received.socket;
    },
    statusOf: async (path, more) =>
      (await fetch(origin + path, { method: 'POST', headers: headersWith(more), body })).status,
  };
}

test('a visitor sends three long forms at a time, and holds up nobody else', async () => {
  const { newLink, begin, statusOf } = await startListening();
  const { pathname } = new URL((await newLink()).url);
  const [slow, other] = [{ 'x-forwarded-for': '192.0.2.1' }, { 'x-forwarded-for': '192.0.2.2' }];
  for (let count = 0; count < 3; count++) await begin(pathname, slow);
  expect(await statusOf(pathname, other)).toBe(409);
  expect(await statusOf(pathname, { ...slow, authorization: 'Bearer made-up' })).toBe(429);
});

test('a sign-in sends three files at a time', async () => {
  const { api, begin, statusOf } = await startListening();
  const [path, signedIn] = [
    '/api/imports?kind=clients',
    { authorization: `Bearer ${api.tokens.accessToken}` },
  ];
  for (let count = 0; count < 3; count++) await begin(path, signedIn);
  expect(await statusOf(path, signedIn)).toBe(429);
});

test('after 30 seconds a form that is still arriving is cut off, and a file is not', async () => {
  const { api, newLink, begin } = await startListening();
  const { pathname } = new URL((await newLink()).url);
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => vi.useRealTimers());
  const form = await begin(pathname);
  const file = await begin('/api/imports?kind=clients', {
    authorization: `Bearer ${api.tokens.accessToken}`,
  });
  vi.advanceTimersByTime(29_000);
  expect([form.destroyed, file.destroyed]).toEqual([false, false]);
  vi.advanceTimersByTime(1000);
  expect([form.destroyed, file.destroyed]).toEqual([true, false]);
});
