import type { FastifyInstance, FastifyServerOptions } from 'fastify';
import type { Settings } from '../settings';

export interface LogStream {
  write(line: string): void;
}

/** Logs never hold an address, a header or a body: private links are in the first, and clients in the last. */
export function loggerOptions({ logLevel }: Settings, stream?: LogStream): FastifyServerOptions['logger'] {
  return {
    level: logLevel,
    stream,
    serializers: {
      req: ({ method }) => ({ method }),
      // A database error's other fields quote the row. So does the message of a "data exception", class 22.
      err: ({ name, code, message, stack = '' }) =>
        /^22...$/.test(code)
          ? { type: name, code, message: 'Data exception', stack: '' }
          : { type: name, code, message, stack },
    },
  };
}

export function logRequests(server: FastifyInstance): void {
  server.addHook('onResponse', async ({ method, routeOptions, log }, { statusCode, elapsedTime }) =>
    log.debug(
      { method, route: routeOptions.url, status: statusCode, ms: Math.round(elapsedTime) },
      'Answered',
    ),
  );
}
