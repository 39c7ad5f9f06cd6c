import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import Fastify, { type FastifyInstance } from 'fastify';
import type { Context } from './context';
import { handlers } from './handlers';
import { mountApi } from './http/mountApi';
import { sendError } from './http/sendError';
import { serveWebApp } from './http/webApp';
import { BackgroundJobs } from './jobs/backgroundJobs';
import { mountPages } from './pages/mountPages';
import { ChangeFeed } from './sync/changeFeed';

export interface ServerParts extends Omit<Context, 'changes' | 'publicUrl' | 'wakeOutbox'> {
  /** The folder with the app's web build. Without it, only the API is served. */
  webRoot?: string;
}

const MAX_BODY_BYTES = 64 * 1024;

export async function createServer({ webRoot, ...parts }: ServerParts): Promise<FastifyInstance> {
  const server = Fastify({
    bodyLimit: MAX_BODY_BYTES,
    logger: { level: 'warn' },
    frameworkErrors: sendError,
    routerOptions: { ignoreTrailingSlash: true },
  });
  const context: Context = {
    ...parts,
    changes: new ChangeFeed(),
    publicUrl: () => parts.settings.publicUrl ?? server.listeningOrigin,
    wakeOutbox: () => jobs.wakeOutbox(),
  };
  const jobs = new BackgroundJobs(context, server.log);
  server.decorate('jobs', jobs);
  server.addHook('onListen', async () => jobs.start());
  server.addHook('onClose', () => jobs.stop());
  server.setErrorHandler(sendError);
  // Held polls would keep close() waiting.
  server.addHook('preClose', async () => context.changes.close());

  // Upgrading requests would break the app on a plain-HTTP address in a home network.
  await server.register(helmet, { contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } } });
  await server.register(compress, { threshold: 4096 });
  await server.register((api) => mountApi(api, context, handlers), { prefix: '/api' });
  await server.register((pages) => mountPages(pages, context), { prefix: '/book' });
  if (webRoot) await serveWebApp(server, webRoot);
  return server;
}
