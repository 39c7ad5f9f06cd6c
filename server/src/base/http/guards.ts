import rateLimit from '@fastify/rate-limit';
import { MINUTE_MS } from '@wellness/core';
import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';
import { IncomingMessage, ServerResponse, type OutgoingHttpHeaders } from 'node:http';
import { Socket } from 'node:net';
import { MAX_REQUESTS_PER_MINUTE } from '../limits/sizes';
import { visitorOf } from '../limits/visitorOf';
import { rateLimited } from '../refusal';
import type { Settings } from '../settings';

const SELF = "'self'";
const NONE = "'none'";

const CONTENT_POLICY = {
  defaultSrc: [NONE],
  scriptSrc: [SELF],
  connectSrc: [SELF],
  fontSrc: [SELF],
  imgSrc: [SELF],
  manifestSrc: [SELF],
  // React Native for Web writes its styles into the page at run time.
  styleSrc: [SELF, "'unsafe-inline'"],
  baseUri: [NONE],
  formAction: [SELF],
  frameAncestors: [NONE],
};

/** They are the same for every reply, so helmet works them out once, on a reply that is never sent. */
function securityHeaders(): OutgoingHttpHeaders {
  const reply = new ServerResponse(new IncomingMessage(new Socket()));
  helmet({
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_POLICY },
    // The operator's other subdomains are not this server's to decide for.
    strictTransportSecurity: { includeSubDomains: false },
  })(reply.req, reply, () => {});
  return { ...reply.getHeaders() };
}

export async function addGuards(server: FastifyInstance, { rateLimits }: Settings): Promise<void> {
  const headers = securityHeaders();
  server.addHook('onRequest', (_request, reply, done) => {
    reply.headers(headers);
    done();
  });
  if (!rateLimits) return;
  await server.register(rateLimit, {
    max: MAX_REQUESTS_PER_MINUTE,
    timeWindow: MINUTE_MS,
    keyGenerator: ({ ip }) => visitorOf(ip),
    errorResponseBuilder: (_, { ttl }) => rateLimited(ttl, 'Too many requests.'),
  });
}
