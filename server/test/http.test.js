import Fastify from 'fastify';
import { expect, onTestFinished, test } from 'vitest';
import * as z from 'zod';
import { authenticate } from '../src/accounts/sessions';
import { mountApi } from '../src/base/http/mountApi';
import { sendError } from '../src/base/http/sendError';
import { startPractice } from './support/testServer';

const routes = {
  upload: {
    method: 'POST',
    path: '/upload',
    takesFile: { maxMb: 1 },
    query: z.object({ kind: z.string() }),
    status: 200,
    reply: z.object({ kind: z.string(), bytes: z.int(), parts: z.array(z.object({ first: z.int() })) }),
  },
};
const handlers = {
  upload: async ({ file, query }) => ({
    ...query,
    bytes: file.length,
    secret: 1,
    parts: [{ first: file[0], secret: 2 }],
  }),
};

async function startUploads() {
  const { server: product, api } = await startPractice();
  const server = Fastify({ bodyLimit: 1024 }).setErrorHandler(sendError);
  onTestFinished(() => server.close());
  await mountApi(server, product.context, { routes, handlers, authenticate });
  const upload = async (body, { type = 'application/octet-stream', token = api.tokens.accessToken } = {}) =>
    (
      await server.inject({
        method: 'POST',
        url: '/upload?kind=list',
        body,
        headers: { 'content-type': type, authorization: `Bearer ${token}` },
      })
    ).json();
  return { server, upload };
}

test.each(['application/octet-stream', 'application/json', 'text/csv'])(
  'a file sent as %s arrives byte for byte, and the reply holds only declared fields',
  async (type) => {
    const { upload } = await startUploads();
    expect(await upload(Buffer.alloc(2 ** 20, 0xe9), { type })).toEqual({
      kind: 'list',
      bytes: 2 ** 20,
      parts: [{ first: 0xe9 }],
    });
  },
);

test('a file is refused past its route’s own limit, and unread without a sign-in', async () => {
  const { server, upload } = await startUploads();
  const large = Buffer.alloc(2 ** 20 + 1);
  expect(await upload(large)).toEqual({ code: 'too_large', message: 'A file may be at most 1 MB.' });
  expect((await upload(large, { token: 'none' })).code).toBe('unauthorized');
  const { paths } = (await server.inject('/openapi.json')).json();
  expect(paths['/upload'].post.requestBody.content).toHaveProperty(['application/octet-stream']);
});
