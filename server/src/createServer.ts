import compress from '@fastify/compress';
import Fastify, { LogController, type FastifyInstance } from 'fastify';
import type { Context } from './context';
import { handlers } from './handlers';
import { addGuards } from './http/guards';
import { loggerOptions, logRequests, type LogStream } from './http/logging';
import { mountApi } from './http/mountApi';
import { sendError } from './http/sendError';
import { serveWebApp } from './http/webApp';
import { BackgroundJobs } from './jobs/backgroundJobs';
import { MAX_BODY_KB } from './limits/sizes';
import { mountPages } from './pages/mountPages';
import { ChangeFeed } from './sync/changeFeed';
import { relayChanges } from './sync/postgresRelay';

export interface ServerParts extends Omit<Context, 'changes' | 'publicUrl' | 'wakeOutbox'> {
  /** The folder with the app's web build. */
  webRoot: string;
  logStream?: LogStream;
}

const SLOWEST_REQUEST_MS = 30_000;
const SHUTDOWN_GRACE_MS = 3000;

export async function createServer({ webRoot, logStream, ...parts }: ServerParts): Promise<FastifyInstance> {
  const { settings, db } = parts;
  const server = Fastify({
    bodyLimit: MAX_BODY_KB * 1024,
    requestTimeout: SLOWEST_REQUEST_MS,
    // Only the proxy's own entry in X-Forwarded-For is believed. A visitor can write the ones before it.
    trustProxy: settings.trustProxy && ((_address, hop) => hop === 0),
    logger: loggerOptions(settings, logStream),
    logController: new LogController({ disableRequestLogging: true }),
    frameworkErrors: sendError,
    routerOptions: { ignoreTrailingSlash: true },
  });
  const context: Context = {
    ...parts,
    changes: new ChangeFeed(),
    publicUrl: () => settings.publicUrl ?? server.listeningOrigin,
    wakeOutbox: () => jobs.wakeOutbox(),
  };
  const jobs = new BackgroundJobs(context, server.log);
  server.decorate('jobs', jobs);
  server.addHook('onListen', async () => jobs.start());
  server.addHook('onClose', () => jobs.stop());
  server.addHook('preClose', async () => {
    // Held polls, and sockets that a browser opened in advance, would keep close() waiting.
    context.changes.close();
    setTimeout(() => server.server.closeAllConnections(), SHUTDOWN_GRACE_MS).unref();
  });
  if (settings.databaseUrl)
    server.addHook('onClose', await relayChanges(context.changes, db, settings.databaseUrl));
  if (settings.logLevel === 'debug') logRequests(server);

  server.setErrorHandler(sendError);
  await addGuards(server, settings);
  await server.register(compress, { threshold: 4096, globalDecompression: false });
  await server.register((api) => mountApi(api, context, handlers), { prefix: '/api' });
  await server.register((pages) => mountPages(pages, context), { prefix: '/book' });
  await serveWebApp(server, webRoot);
  return server;
}
