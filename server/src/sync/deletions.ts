import type { Resource, SyncReply } from '@wellness/core';
import { precompiled } from '../database/precompiled';
import type { Database, Scope } from '../database/tables';
import type { Write } from './writePractice';

export async function recordDeletion(
  { db, practitionerId, stamp }: Write,
  resource: Resource,
  id: string,
): Promise<void> {
  await db.insertInto('deletions').values({ id, practitionerId, stamp, resource }).execute();
}

const selectOne = precompiled((db, args: { resource: Resource; id: string }) =>
  db.selectFrom('deletions').select('id').where('resource', '=', args.resource).where('id', '=', args.id),
);

export async function wasDeleted(db: Database, resource: Resource, id: string): Promise<boolean> {
  return (await selectOne(db, { resource, id })).length > 0;
}

const selectSince = precompiled((db, args: { practitionerId: string; stamp: number }) =>
  db
    .selectFrom('deletions')
    .select(['resource', 'id'])
    .where('practitionerId', '=', args.practitionerId)
    .where('stamp', '>', args.stamp),
);

export async function deletedSince(
  { db, practitionerId }: Scope,
  stamp: number,
): Promise<SyncReply['deleted']> {
  const deleted: SyncReply['deleted'] = {};
  for (const { resource, id } of await selectSince(db, { practitionerId, stamp }))
    (deleted[resource] ??= []).push(id);
  return deleted;
}
