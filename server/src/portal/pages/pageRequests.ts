import { ERROR_STATUS, localDate, manageParams, moveInput, type LocalDate } from '@wellness/core';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { createHash } from 'node:crypto';
import type { VNode } from 'preact';
import { render } from 'preact-render-to-string';
import type * as z from 'zod';
import { notFound, type Refusal } from '../../base/refusal';
import { STYLES } from './styles';
import { ZONE_SCRIPT } from './zoneScript';

const hashOf = (source: string): string => `'sha256-${createHash('sha256').update(source).digest('base64')}'`;
const POLICY = `default-src 'none'; style-src ${hashOf(STYLES)}; img-src data:; form-action 'self'; base-uri 'none'; frame-ancestors 'none'`;
const POLICY_WITH_SCRIPT = `${POLICY}; script-src ${hashOf(ZONE_SCRIPT)}`;

export type Fields = Partial<Record<string, string>>;
/** A list stands for a field that is sent once for each of its values. */
export type SentFields = Partial<Record<string, string | string[]>>;

export function paramsOf<Schema extends z.ZodType>(
  schema: Schema,
  request: FastifyRequest,
): z.output<Schema> {
  const { data } = schema.safeParse(request.params);
  if (!data) throw notFound('page');
  return data;
}

export const manageTokenOf = (request: FastifyRequest): string => paramsOf(manageParams, request).manageToken;

/** A form's or a query's fields as text, whatever was really sent. */
export function textFields(sent: unknown): Fields {
  return Object.fromEntries(Object.entries(sent ?? {}).filter(([, value]) => typeof value === 'string'));
}

export function dateIn(request: FastifyRequest): LocalDate | undefined {
  const { date } = textFields(request.query);
  return date ? localDate.safeParse(date).data : undefined;
}

export function startIn(fields: Fields): number | undefined {
  const { data } = moveInput.safeParse(fields);
  return data && Date.parse(data.startsAt);
}

/** Every `startsAt` of a form or query that is a time, once each and in order. */
export function startsIn(sent: unknown): number[] {
  const values = [(sent as SentFields | null | undefined)?.startsAt].flat();
  const starts = values.flatMap((startsAt) => startIn({ startsAt }) ?? []);
  return [...new Set(starts)].sort((a, b) => a - b);
}

/** Leaves out the fields that have no value. */
export function pairsOf(fields: SentFields): { name: string; value: string }[] {
  const pairs = [];
  for (const [name, values = []] of Object.entries(fields))
    for (const value of typeof values === 'string' ? [values] : values)
      if (value) pairs.push({ name, value });
  return pairs;
}

export function withQuery(path: string, fields: SentFields): string {
  const pairs = pairsOf(fields).map(({ name, value }) => `${name}=${encodeURIComponent(value)}`);
  return pairs.length > 0 ? `${path}?${pairs.join('&')}` : path;
}

/** No browser stores the page, unless its route has set `cache-control`. */
export function sendPage(reply: FastifyReply, page: VNode, refusal?: Refusal): FastifyReply {
  const html = `<!doctype html>${render(page)}`;
  if (refusal?.details.retryAfterS) reply.header('retry-after', refusal.details.retryAfterS);
  return reply
    .code(refusal ? ERROR_STATUS[refusal.code] : 200)
    .headers({
      'content-security-policy': html.includes('<script>') ? POLICY_WITH_SCRIPT : POLICY,
      'cache-control': reply.getHeader('cache-control') ?? 'no-store',
    })
    .type('text/html; charset=utf-8')
    .send(html);
}
