import { ERROR_STATUS, type ErrorReply } from '@wellness/core';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { describeOutage } from '../database/outage';
import { MAX_BODY_KB } from '../limits/sizes';
import { Refusal } from '../refusal';

function wordSizeLimit({ routeOptions: { bodyLimit } }: FastifyRequest): string {
  return bodyLimit > MAX_BODY_KB * 1024
    ? `A file may be at most ${bodyLimit / 1024 / 1024} MB.`
    : `A request may be at most ${MAX_BODY_KB} KB.`;
}

export function refusalFor(error: FastifyError | Refusal, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) return error;
  if (error.statusCode === 413) return new Refusal('too_large', wordSizeLimit(request));
  if (error.statusCode && error.statusCode < 500)
    return new Refusal('malformed', 'This request cannot be read.');
  request.log.error({ err: error, route: request.routeOptions.url }, 'A request failed');
  const outage = describeOutage(error);
  if (outage) return new Refusal('unavailable', outage, { retryAfterS: 5 });
  return new Refusal('internal', 'Something went wrong on the server. Try again.');
}

export function sendError(error: FastifyError | Refusal, request: FastifyRequest, reply: FastifyReply): void {
  const { code, message, details } = refusalFor(error, request);
  const { retryAfterS, ...shown } = details;
  if (retryAfterS) reply.header('retry-after', retryAfterS);
  reply.code(ERROR_STATUS[code]).send({ code, message, ...shown } satisfies ErrorReply);
}
