import { routes, type RouteName, type RouteSpec } from '@wellness/core';
import type { FastifyInstance } from 'fastify';
import { authenticate } from '../accounts/sessions';
import type { Context } from '../context';
import { visitorOf } from '../limits/visitorOf';
import type { Handlers } from './handler';
import { openApiDocument } from './openApi';
import { notFound, parseOrRefuse } from './refusal';

/** Serves each route of the table: checks the token, validates the input, calls the handler. */
export async function mountApi(api: FastifyInstance, context: Context, handlers: Handlers): Promise<void> {
  // Many HTTP clients name a JSON body on every call, also on one that has none.
  const parseJson = api.getDefaultJsonParser('error', 'error');
  api.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null, undefined) : parseJson(request, body, done),
  );

  for (const [name, spec] of Object.entries<RouteSpec>(routes)) {
    const handle = handlers[name as RouteName] as (call: unknown) => Promise<unknown>;
    api.route({
      method: spec.method,
      url: spec.path,
      handler: async (request, reply) => {
        const caller = spec.public ? undefined : await authenticate(context, request.headers.authorization);
        const params = spec.params?.safeParse(request.params);
        if (params?.error) throw notFound('record');
        const result = await handle({
          context,
          db: context.db,
          ...caller,
          params: params?.data,
          query: spec.query && parseOrRefuse(spec.query, request.query),
          body: spec.body && parseOrRefuse(spec.body, request.body === undefined ? {} : request.body),
          ip: spec.public && visitorOf(request.ip),
          onClose: (listener: () => void) => reply.raw.once('close', listener),
        });
        if (context.changes.closed) reply.header('connection', 'close');
        return reply.code(spec.status).header('cache-control', 'no-store').send(result);
      },
    });
  }
  api.get('/openapi.json', async () => openApiDocument());
  api.all('/*', async () => {
    throw notFound('route');
  });
}
