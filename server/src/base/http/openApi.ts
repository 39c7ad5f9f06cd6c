import { ERROR_STATUS, errorReply, type ErrorCode, type RouteSpec, type RouteTable } from '@wellness/core';
import * as z from 'zod';
import { version } from '../../../../package.json';

function json(schema: z.ZodType, io: 'input' | 'output'): object {
  return { 'application/json': { schema: z.toJSONSchema(schema, { io }) } };
}

function parameters(schema: z.ZodObject | undefined, location: 'path' | 'query'): object[] {
  if (!schema) return [];
  const { properties = {}, required = [] } = z.toJSONSchema(schema, { io: 'input' });
  return Object.entries(properties).map(([name, field]) => ({
    name,
    in: location,
    required: required.includes(name),
    schema: field,
  }));
}

function refusals(spec: RouteSpec): object {
  const codes = new Set<ErrorCode>(spec.errors);
  if (!spec.public) codes.add('unauthorized');
  if (spec.params) codes.add('not_found');
  if (spec.body || spec.query) codes.add('invalid');
  if (spec.takesFile) codes.add('too_large');
  const content = { 'application/json': { schema: { $ref: '#/components/schemas/Error' } } };
  const byStatus: Record<string, { description: string; content: object }> = {
    default: { description: 'Any other error', content },
  };
  for (const code of codes) {
    const sharing = [...codes].filter((other) => ERROR_STATUS[other] === ERROR_STATUS[code]);
    byStatus[ERROR_STATUS[code]] = { description: sharing.join(', '), content };
  }
  return byStatus;
}

function operation(operationId: string, spec: RouteSpec): object {
  const taken = spec.takesFile ? { 'application/octet-stream': {} } : spec.body && json(spec.body, 'input');
  const given = spec.reply ? json(spec.reply, 'output') : spec.givesFile && { [spec.givesFile.type]: {} };
  return {
    operationId,
    summary: spec.summary,
    security: spec.public ? [] : [{ bearer: [] }],
    parameters: [...parameters(spec.params, 'path'), ...parameters(spec.query, 'query')],
    requestBody: taken && { required: true, content: taken },
    responses: {
      [spec.status]: { description: 'Done', content: given },
      ...refusals(spec),
    },
  };
}

export function openApiDocument(table: RouteTable): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const [name, spec] of Object.entries(table)) {
    (paths[spec.path.replace(/:(\w+)/g, '{$1}')] ??= {})[spec.method.toLowerCase()] = operation(name, spec);
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Wellness Practitioner Scheduling', version },
    servers: [{ url: '/api' }],
    paths,
    components: {
      schemas: { Error: z.toJSONSchema(errorReply) },
      securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
    },
  };
}
