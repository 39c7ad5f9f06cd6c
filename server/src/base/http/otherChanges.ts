import type { Resource } from '@wellness/core';
import type { Written } from '../runtime/writePractice';

/** Adds to a written record, or to a list of them, the others that its write changed or deleted, if there are any. */
export function withOtherChanges(record: object, resource: Resource, written: Written): object {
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
  return any ? { ...record, changes, deleted } : record;
}
