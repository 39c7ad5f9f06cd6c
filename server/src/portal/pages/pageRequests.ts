import { ERROR_STATUS, PLAIN_LOCALE } from '@wellness/core';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { createHash } from 'node:crypto';
import type { VNode } from 'preact';
import { render } from 'preact-render-to-string';
import type * as z from 'zod';
import { notFound, type Refusal } from '../../base/refusal';
import { STYLES } from './styles';

const STYLE_HASH = createHash('sha256').update(STYLES).digest('base64');
const CONTENT_POLICY = `default-src 'none'; style-src 'sha256-${STYLE_HASH}'; img-src 'self'; form-action 'self'; base-uri 'none'; frame-ancestors 'none'`;

/** The pages are in English. The visitor's variety of it decides the clock and the order of a date. */
export function localeOf(request: FastifyRequest): string {
  return /^en-(US|CA|AU|NZ|IN|IE|ZA)\b/.exec(request.headers['accept-language'] ?? '')?.[0] ?? PLAIN_LOCALE;
}

export function paramsOf<Schema extends z.ZodType>(
  schema: Schema,
  request: FastifyRequest,
): z.output<Schema> {
  const { data } = schema.safeParse(request.params);
  if (!data) throw notFound('page');
  return data;
}

/** A form's or a query's fields as text, whatever was really sent. */
export function textFields(sent: unknown): Partial<Record<string, string>> {
  return Object.fromEntries(Object.entries(sent ?? {}).filter(([, value]) => typeof value === 'string'));
}

export function sendPage(reply: FastifyReply, page: VNode, refusal?: Refusal): FastifyReply {
  if (refusal?.details.retryAfterS) reply.header('retry-after', refusal.details.retryAfterS);
  return reply
    .code(refusal ? ERROR_STATUS[refusal.code] : 200)
    .headers({ 'content-security-policy': CONTENT_POLICY, 'cache-control': 'no-store' })
    .type('text/html; charset=utf-8')
    .send(`<!doctype html>${render(page)}`);
}
