import { MINUTE_MS } from '@wellness/core';
import type { FastifyInstance } from 'fastify';
import { finished } from 'node:stream';
import { MAX_BODY_KB } from '../limits/sizes';
import { visitorOf } from '../limits/visitorOf';
import { rateLimited } from '../refusal';

export const SLOWEST_UPLOAD_MS = 10 * MINUTE_MS;
const SLOWEST_REQUEST_MS = 30_000;

// A file is held in memory while it arrives.
const MAX_UPLOADING_BYTES = 512 * 2 ** 20;
const MAX_UPLOADS_PER_SENDER = 3;

/** Node has one time limit for receiving any request. That is set for files, and this holds the rest to less. */
export function limitUploads(server: FastifyInstance): void {
  server.server.headersTimeout = SLOWEST_REQUEST_MS;
  const uploads = new Set<{ sender?: string; bytes: number }>();

  server.addHook('onRequest', (request, reply, done) => {
    const { raw, headers } = request;
    const declared = headers['transfer-encoding'] ? Infinity : Number(headers['content-length'] ?? 0);
    // A request that a test has injected came over no socket, and has no `complete`.
    if (declared === 0 || raw.complete !== false) return done();
    const { url, bodyLimit = 0 } = declared > MAX_BODY_KB * 1024 ? request.routeOptions : {};
    const takesMore = bodyLimit > MAX_BODY_KB * 1024;
    // The API takes files, from those who are signed in. A page takes a long form, from anyone.
    const isFile = takesMore && url?.startsWith('/api/');

    const timer = setTimeout(() => {
      if (!raw.complete && (!isFile || reply.sent)) raw.socket.destroy();
    }, SLOWEST_REQUEST_MS).unref();
    raw.once('close', () => clearTimeout(timer));
    if (!takesMore) return done();

    const upload = {
      sender: isFile ? headers.authorization : visitorOf(request.ip),
      bytes: Math.min(declared, bodyLimit),
    };
    const others = [...uploads];
    if (
      others.filter(({ sender }) => sender === upload.sender).length >= MAX_UPLOADS_PER_SENDER ||
      others.reduce((sum, { bytes }) => sum + bytes, upload.bytes) > MAX_UPLOADING_BYTES
    )
      return done(rateLimited(MINUTE_MS, 'Too much is being sent at once.'));
    uploads.add(upload);
    finished(reply.raw, () => uploads.delete(upload));
    done();
  });
}
