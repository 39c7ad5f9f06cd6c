import { once } from 'node:events';
import { createServer } from 'node:http';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { createTransport } from '../../src/utils/http/transport';

afterEach(() => vi.useRealTimers());

async function serverThat(respond) {
  const server = createServer(respond).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return { server, send: createTransport(`http://127.0.0.1:${server.address().port}/api`) };
}

test('ten seconds of silence count as unreachable', async () => {
  const { server, send } = await serverThat(() => {});
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  const settled = vi.fn();
  const result = send('health', {}).finally(settled);
  await once(server, 'request');
  await vi.advanceTimersByTimeAsync(9999);
  expect(settled).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(1);
  expect((await result).error.code).toBe('unreachable');
});

test.each([200, 401, 502])(
  'a page from a proxy with status %i is no answer, and so no sign-out',
  async (status) => {
    const { send } = await serverThat((_, response) =>
      response.writeHead(status).end('<h1>Hotel Wi-Fi</h1>'),
    );
    expect((await send('refresh', { refreshToken: 'x' })).error.code).toBe('unreachable');
  },
);

test.each(['health', 'exportAccount'])(
  'a refusal of %s with an unknown code keeps its message',
  async (name) => {
    const refusal = { code: 'payment_needed', message: 'Renew your plan.' };
    const { send } = await serverThat((_, response) =>
      response.writeHead(402, { 'content-type': 'application/json' }).end(JSON.stringify(refusal)),
    );
    expect((await send(name, {})).error).toEqual(refusal);
  },
);

test.each([
  [
    'a proxy’s page',
    (response) => response.writeHead(200, { 'content-type': 'text/html' }).end('<h1>Hotel</h1>'),
  ],
  [
    'cut short',
    (response) =>
      response.writeHead(200, { 'content-type': 'application/json' }).write('{"cl', () => response.destroy()),
  ],
])('a download that is %s is no download', async (_, respond) => {
  const { send } = await serverThat((_request, response) => respond(response));
  expect((await send('exportAccount', {})).error.code).toBe('unreachable');
});
