import { RESOURCES } from '@wellness/core';

/** What a program that follows docs/api.md holds after these sync pages, as `{ resource: { id: record } }`. */
export function copyAfter(pages) {
  let copy;
  for (const { reset, changes, deleted } of pages) {
    if (reset) copy = Object.fromEntries(RESOURCES.map((resource) => [resource, {}]));
    for (const resource of RESOURCES) {
      for (const record of changes[resource] ?? []) copy[resource][record.id] = record;
      for (const id of deleted[resource] ?? []) delete copy[resource][id];
    }
  }
  return copy;
}
