import { recordChanges, type Resource } from '@wellness/core';
import type * as z from 'zod';
import type { Written } from '../runtime/write';
import { serializerOf } from './serializer';

type Reply = { id: string; items?: Reply[] };

/** What follows from a write's events can change a record after its handler has mapped it. */
function asLastWritten(reply: Reply, written?: Map<string, object | null>): object {
  if (reply.items) return { ...reply, items: reply.items.map((item) => asLastWritten(item, written)) };
  return { ...reply, ...written?.get(reply.id) };
}

/** What a write changed or deleted besides the record, or the list of them, that it answers with. */
function otherChangesOf(record: object, resource: Resource, written: Written): object | undefined {
  const { items = [record] } = record as { items?: object[] };
  const named = new Set(items.map((item) => (item as { id: string }).id));
  const changes: Record<string, object[]> = {};
  const deleted: Record<string, string[]> = {};
  let any = false;
  for (const [name, records] of written) {
    for (const [id, other] of records) {
      if (name === resource && named.has(id)) continue;
      if (other) (changes[name] ??= []).push(other);
      else (deleted[name] ??= []).push(id);
      any = true;
    }
  }
  return any ? { changes, deleted } : undefined;
}

const serializeOthers = serializerOf(recordChanges);

/** The two parts are written apart, so that the code for every kind of record exists once, not once a route. */
export function writeSerializerOf(
  reply: z.ZodType,
  resource: Resource,
): (record: unknown, written: Written) => string {
  const serializeOwn = serializerOf((reply as z.ZodObject).omit({ changes: true, deleted: true }));
  return (record, written) => {
    const own = serializeOwn(asLastWritten(record as Reply, written.get(resource)));
    const others = otherChangesOf(record as object, resource, written);
    return others ? `${own.slice(0, -1)},${serializeOthers(others).slice(1)}` : own;
  };
}
