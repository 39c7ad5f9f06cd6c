import { ERROR_STATUS, type ErrorReply } from '@wellness/core';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { Refusal } from './refusal';

export function refusalFor(error: FastifyError | Refusal, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) return error;
  if (error.statusCode === 413) return new Refusal('too_large', 'This request is too large.');
  if (error.statusCode && error.statusCode < 500)
    return new Refusal('malformed', 'This request cannot be read.');
  request.log.error(error);
  return new Refusal('internal', 'Something went wrong on the server. Try again.');
}

export function sendError(error: FastifyError | Refusal, request: FastifyRequest, reply: FastifyReply): void {
  const { code, message, details } = refusalFor(error, request);
  if (details.retryAfterS) reply.header('retry-after', details.retryAfterS);
  reply.code(ERROR_STATUS[code]).send({ code, message, fields: details.fields } satisfies ErrorReply);
}
