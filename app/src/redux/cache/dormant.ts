import type { Resource } from '@wellness/core';
import { rowsOf, type Tables } from '../sync/records';
import { recordsToKeep } from './prune';

const ON_THE_DASHBOARD = ['appointments', 'series', 'activity', 'clientMails'] as const;

type OfClient = { id?: string; clientId?: string | null };

/** Everyone whom the Dashboard may name. */
function currentClientIds(tables: Tables, now: number): Set<string | null | undefined> {
  const named: OfClient[] = [
    ...ON_THE_DASHBOARD.flatMap((resource) => recordsToKeep(tables, resource, now)),
    ...rowsOf(tables.formResponses).filter(({ read }) => !read),
  ];
  const duplicates = rowsOf(tables.clients).filter(({ duplicateOfId }) => duplicateOfId);
  return new Set([
    ...named.map(({ clientId }) => clientId),
    ...duplicates.flatMap(({ id, duplicateOfId }) => [id, duplicateOfId]),
  ]);
}

/** A test for the records of any other client. They are most of an old practice's, and a start reads them last. */
export function dormancyIn(tables: Tables, now: number): (resource: Resource, record: OfClient) => boolean {
  const current = currentClientIds(tables, now);
  return (resource, record) => {
    const clientId = resource === 'clients' ? record.id : record.clientId;
    return !!clientId && !current.has(clientId);
  };
}
