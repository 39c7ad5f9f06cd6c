import rateLimit from '@fastify/rate-limit';
import { MINUTE_MS } from '@wellness/core';
import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';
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

export async function addGuards(server: FastifyInstance, { rateLimits }: Settings): Promise<void> {
  // Not Fastify's plugin for it, which works the headers out again for each request.
  const setSecurityHeaders = helmet({
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_POLICY },
    // The operator's other subdomains are not this server's to decide for.
    strictTransportSecurity: { includeSubDomains: false },
  });
  server.addHook('onRequest', (request, reply, done) =>
    setSecurityHeaders(request.raw, reply.raw, () => done()),
  );
  if (!rateLimits) return;
  await server.register(rateLimit, {
    max: MAX_REQUESTS_PER_MINUTE,
    timeWindow: MINUTE_MS,
    keyGenerator: ({ ip }) => visitorOf(ip),
    errorResponseBuilder: (_, { ttl }) => rateLimited(ttl, 'Too many requests.'),
  });
}
