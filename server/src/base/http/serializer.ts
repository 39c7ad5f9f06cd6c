import fastJson from 'fast-json-stringify';
import * as z from 'zod';

export type Serializer = (value: unknown) => string;

// By content, since many routes have equal schemas and each serializer is generated code.
const serializers = new Map<string, Serializer>();

// The server writes every instant itself, and checks the form of every id that it is given.
const NEEDS_NO_ESCAPING = ['date-time', 'uuid'];

function generate(schema: z.ZodType): Serializer {
  const described = z.toJSONSchema(schema, {
    // This dialect marks a field as nullable. The default's `anyOf` would have each such value validated.
    target: 'openapi-3.0',
    override({ jsonSchema }) {
      if (NEEDS_NO_ESCAPING.includes(jsonSchema.format ?? '')) jsonSchema.format = 'unsafe';
    },
  });
  const key = JSON.stringify(described);
  const serialize = serializers.get(key) ?? fastJson(described as never);
  serializers.set(key, serialize);
  return serialize;
}

/**
 * Writes only the fields that the schema names, at every depth, so a handler's slip cannot leak a column.
 * Its code is generated at its first use, which keeps the server's start short.
 */
export function serializerOf(schema: z.ZodType): Serializer {
  let serialize: Serializer | undefined;
  return (value) => (serialize ??= generate(schema))(value);
}
