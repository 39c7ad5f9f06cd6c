import type { Resource } from '@wellness/core';
import type { Written } from '../runtime/writePractice';

/** Adds to a written record the others that its write changed or deleted, if there are any. */
export function withOtherChanges(record: { id: string }, resource: Resource, written: Written): object {
  const changes: Record<string, object[]> = {};
  const deleted: Record<string, string[]> = {};
  let any = false;
  for (const [name, records] of written) {
    for (const [id, other] of records) {
      if (name === resource && id === record.id) continue;
      if (other) (changes[name] ??= []).push(other);
      else (deleted[name] ??= []).push(id);
      any = true;
    }
  }
  return any ? { ...record, changes, deleted } : record;
}
