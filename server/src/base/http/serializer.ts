import fastJson from 'fast-json-stringify';
import * as z from 'zod';

export type Serializer = (value: unknown) => string;

// By content, since many routes have equal schemas and each serializer is generated code.
const serializers = new Map<string, Serializer>();

function generate(schema: z.ZodType): Serializer {
  const described = z.toJSONSchema(schema, {
    // This dialect marks a field as nullable. The default's `anyOf` would have each such value validated.
    target: 'openapi-3.0',
    // The server writes every instant itself, so there is nothing in one to escape.
    override: ({ jsonSchema }) => void (jsonSchema.format === 'date-time' && (jsonSchema.format = 'unsafe')),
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
