import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { notFound } from '../refusal';

export async function serveWebApp(server: FastifyInstance, webRoot: string): Promise<void> {
  await server.register(fastifyStatic, {
    root: webRoot,
    preCompressed: true,
    cacheControl: false,

    // Only files with a content hash in their name may be kept without asking again.
    setHeaders: (response, path) =>
      response.setHeader(
        'cache-control',
        /[0-9a-f]{32}\./.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
      ),
  });
  // The app reads its screen from the address, so a reload of any screen gets the same page.
  server.setNotFoundHandler((request, reply) => {
    if (request.method !== 'GET' || !request.headers.accept?.includes('text/html')) throw notFound('file');
    return reply.sendFile('index.html');
  });
}
