import fastJson from 'fast-json-stringify';
import * as z from 'zod';

const serializers = new Map<z.ZodType, (value: unknown) => string>();

/** Writes only the fields that the schema names, at every depth, so a handler's slip cannot leak a column. */
export function serializerOf(schema: z.ZodType): (value: unknown) => string {
  let serialize = serializers.get(schema);
  // This dialect marks a field as nullable. The default's `anyOf` would have each such value validated.
  if (!serialize)
    serializers.set(
      schema,
      (serialize = fastJson(z.toJSONSchema(schema, { target: 'openapi-3.0' }) as never)),
    );
  return serialize;
}
