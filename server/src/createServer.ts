import compress from '@fastify/compress';
import { routes } from '@wellness/core';
import Fastify, { LogController, type FastifyInstance } from 'fastify';
import { authenticate } from './accounts/sessions';
import { BackgroundJobs } from './backgroundJobs';
import { addGuards } from './base/http/guards';
import { loggerOptions, logRequests, type LogStream } from './base/http/logging';
import { mountApi } from './base/http/mountApi';
import { sendError } from './base/http/sendError';
import { limitUploads, SLOWEST_UPLOAD_MS } from './base/http/uploads';
import { serveWebApp } from './base/http/webApp';
import { MAX_BODY_KB } from './base/limits/sizes';
import { ChangeFeed } from './base/runtime/changeFeed';
import type { Context } from './base/runtime/context';
import { HeavyWork } from './base/runtime/heavyWork';
import { relayChanges } from './base/runtime/postgresRelay';
import { ReaderPool } from './base/runtime/readerPool';
import { followUp } from './followUp';
import { handlers } from './handlers';
import { listFacts } from './hosting/lasting/factFiles';
import { mountPages } from './portal/pages/mountPages';

export interface ServerParts extends Pick<Context, 'db' | 'now' | 'settings' | 'mailer' | 'pushSender'> {
  /** The folder with the app's web build. */
  webRoot: string;
  /** The built `readerProcess.ts`. */
  readerScript: string;
  logStream?: LogStream;
}

const SHUTDOWN_GRACE_MS = 3000;

export async function createServer({
  webRoot,
  readerScript,
  logStream,
  ...parts
}: ServerParts): Promise<FastifyInstance> {
  const { settings, db } = parts;
  const server = Fastify({
    bodyLimit: MAX_BODY_KB * 1024,
    requestTimeout: SLOWEST_UPLOAD_MS,
    // Only the proxy's own entry in X-Forwarded-For is believed. A visitor can write the ones before it.
    trustProxy: settings.trustProxy && ((_address, hop) => hop === 0),
    logger: loggerOptions(settings, logStream),
    logController: new LogController({ disableRequestLogging: true }),
    frameworkErrors: sendError,
    routerOptions: { ignoreTrailingSlash: true },
  });
  const readers = new ReaderPool(readerScript);
  const context: Context = {
    ...parts,
    changes: new ChangeFeed(),
    heavyWork: new HeavyWork(),
    readers,
    followUp,
    listFacts: (practitionerId, facts) => listFacts(settings, practitionerId, facts),
    publicUrl: () => settings.publicUrl ?? server.listeningOrigin,
    // On the next turn, so that the reply is on its way first.
    wakeOutbox: () => void setImmediate(() => jobs.wakeOutbox()),
  };
  const jobs = new BackgroundJobs(context, server.log);
  server.decorate('jobs', jobs).decorate('context', context);
  server.addHook('onListen', async () => jobs.start());
  server.addHook('onClose', () => jobs.stop());
  server.addHook('preClose', async () => {
    // Held polls, and sockets that a browser opened in advance, would keep close() waiting.
    context.changes.close();
    setTimeout(() => server.server.closeAllConnections(), SHUTDOWN_GRACE_MS).unref();
    await readers.close();
  });
  if (settings.databaseUrl)
    server.addHook('onClose', await relayChanges(context.changes, db, settings.databaseUrl));
  if (settings.logLevel === 'debug') logRequests(server);

  server.setErrorHandler(sendError);
  await addGuards(server, settings);
  limitUploads(server);
  await server.register(compress, { threshold: 4096, globalDecompression: false });
  await server.register((api) => mountApi(api, context, { routes, handlers, authenticate }), {
    prefix: '/api',
  });
  await server.register((pages) => mountPages(pages, context), { prefix: '/book' });
  await serveWebApp(server, webRoot);
  return server;
}
