import fastJson from 'fast-json-stringify';
import * as z from 'zod';

export type Serializer = (value: unknown) => string;

// By content, since many routes have equal schemas and each serializer is generated code.
const serializers = new Map<string, Serializer>();

/** Writes only the fields that the schema names, at every depth, so a handler's slip cannot leak a column. */
export function serializerOf(schema: z.ZodType): Serializer {
  // This dialect marks a field as nullable. The default's `anyOf` would have each such value validated.
  const described = z.toJSONSchema(schema, { target: 'openapi-3.0' });
  const key = JSON.stringify(described);
  const serialize = serializers.get(key) ?? fastJson(described as never);
  serializers.set(key, serialize);
  return serialize;
}
