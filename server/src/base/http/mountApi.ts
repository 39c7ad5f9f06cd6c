import type { RouteSpec, RouteTable } from '@wellness/core';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { Readable } from 'node:stream';
import { visitorOf } from '../limits/visitorOf';
import { notFound, parseOrRefuse, Refusal } from '../refusal';
import type { Context } from '../runtime/context';
import type { Written } from '../runtime/write';
import type { Caller, SignedInCall } from './handler';
import { openApiDocument } from './openApi';
import { writeSerializerOf } from './otherChanges';
import { serializerOf } from './serializer';

export interface Api {
  routes: RouteTable;
  handlers: Record<string, (call: never) => Promise<unknown>>;
  authenticate: (context: Context, authorization?: string) => Promise<Caller>;
}

function signedInCall(context: Context, caller: Caller, reply: FastifyReply): SignedInCall {
  const onClose = (listener: () => void): void =>
    reply.raw.destroyed ? listener() : void reply.raw.once('close', listener);
  let admitted = false;
  return {
    practitionerId: caller.practitionerId,
    sessionId: caller.sessionId,
    context,
    db: context.db,
    onClose,
    async heavy(work) {
      if (!admitted) onClose(context.heavyWork.admit(caller.practitionerId));
      admitted = true;
      return context.heavyWork.step(caller.practitionerId, async () => {
        if (reply.raw.destroyed) throw new Refusal('unavailable', 'The caller has hung up.');
        return work();
      });
    },
  };
}

function inputOf(spec: RouteSpec, request: FastifyRequest): object {
  const params = spec.params?.safeParse(request.params);
  if (params?.error) throw notFound('record');
  if (spec.takesFile && !Buffer.isBuffer(request.body))
    throw new Refusal('malformed', 'Send the file itself as the body.');
  return {
    params: params?.data,
    query: spec.query && parseOrRefuse(spec.query, request.query),
    body: spec.body && parseOrRefuse(spec.body, request.body === undefined ? {} : request.body),
    file: spec.takesFile && request.body,
  };
}

/** The first piece is made before any header is set, so that a refusal is still an ordinary error. */
async function sendFile(
  reply: FastifyReply,
  { name, type }: NonNullable<RouteSpec['givesFile']>,
  file: AsyncIterable<string>,
): Promise<FastifyReply> {
  const pieces = file[Symbol.asyncIterator]();
  const first = await pieces.next();
  const stream = Readable.from({ [Symbol.asyncIterator]: () => pieces }, { objectMode: false });
  if (!first.done) stream.unshift(first.value);
  return reply
    .type(`${type}; charset=utf-8`)
    .header('content-disposition', `attachment; filename="${name}"`)
    .send(stream);
}

function addRoute(server: FastifyInstance, context: Context, api: Api, name: string, spec: RouteSpec): void {
  const callers = new WeakMap<FastifyRequest, Caller>();
  const writes = spec.method !== 'GET' && spec.stores;
  const serialize =
    spec.reply &&
    !spec.givesFile &&
    (writes ? writeSerializerOf(spec.reply, writes) : serializerOf(spec.reply));
  server.route({
    method: spec.method,
    url: spec.path,
    bodyLimit: spec.takesFile && spec.takesFile.maxMb * 1024 * 1024,
    // Before the body is read, so that nobody can upload without being signed in.
    preParsing: spec.public
      ? []
      : async (request) =>
          void callers.set(request, await api.authenticate(context, request.headers.authorization)),
    async handler(request, reply) {
      const caller = callers.get(request);
      const written: Written | undefined = writes ? new Map() : undefined;
      const from = caller ? signedInCall(context, caller, reply) : { context, ip: visitorOf(request.ip) };
      const result = await api.handlers[name]?.(
        Object.assign(from, inputOf(spec, request), { written }) as never,
      );

      if (context.changes.closed) reply.header('connection', 'close');
      reply.code(spec.status).header('cache-control', 'no-store');
      if (spec.givesFile) return sendFile(reply, spec.givesFile, result as AsyncIterable<string>);
      if (!serialize) return reply.send();
      return reply.type('application/json; charset=utf-8').send(serialize(result, written as Written));
    },
  });
}

/** Serves each route of the table: checks the token, validates the input, calls the handler, filters the reply. */
export async function mountApi(server: FastifyInstance, context: Context, api: Api): Promise<void> {
  // Many HTTP clients name a JSON body on every call, also on one that has none.
  const parseJson = server.getDefaultJsonParser('error', 'error');
  server.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null, undefined) : parseJson(request, body, done),
  );
  const specs = Object.entries(api.routes);
  for (const [name, spec] of specs) if (!spec.takesFile) addRoute(server, context, api, name, spec);

  // A file is taken as it is, whatever type its sender gives it.
  await server.register(async (uploads) => {
    uploads.removeAllContentTypeParsers();
    uploads.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));
    for (const [name, spec] of specs) if (spec.takesFile) addRoute(uploads, context, api, name, spec);
  });

  let document: object | undefined;
  server.get('/openapi.json', async () => (document ??= openApiDocument(api.routes)));
  server.all('/*', async () => {
    throw notFound('route');
  });
}
