import type { Resource } from '@wellness/core';
import { sql } from 'kysely';
import { integer, text, type RowOf } from '../database/columns';
import type { Position } from '../database/paging';
import { precompiled } from '../database/precompiled';
import { declareTable, type Database, type Scope } from '../database/tables';
import type { Write } from '../runtime/write';
import { batchOf, READ_BATCH, type Batch } from './syncedRecord';

const columns = { id: text(), practitionerId: text(), stamp: integer(), resource: text<Resource>() };

declare module '../database/tables' {
  interface Tables {
    deletions: RowOf<typeof columns>;
  }
}

/** Tells devices that a record is gone, and keeps its id from being used again. It holds only that id. */
export const deletions = declareTable({
  name: 'deletions',
  columns,
  whenClientIsErased: 'holds nothing of a client',
});

export async function recordDeletions(
  { db, practitionerId, stamp }: Write,
  resource: Resource,
  ids: string[],
): Promise<void> {
  await db
    .insertInto('deletions')
    .values(ids.map((id) => ({ id, practitionerId, stamp, resource })))
    .execute();
}

const selectOne = precompiled((db, args: { resource: Resource; id: string }) =>
  db.selectFrom('deletions').select('id').where('resource', '=', args.resource).where('id', '=', args.id),
);

export async function wasDeleted(db: Database, resource: Resource, id: string): Promise<boolean> {
  return (await selectOne(db, { resource, id })).length > 0;
}

const selectAfter = precompiled((db, args: Position & { practitionerId: string; resource: string }) =>
  db
    .selectFrom('deletions')
    .select(['stamp', 'id', 'resource'])
    .where('practitionerId', '=', args.practitionerId)
    .where(sql<boolean>`(stamp, id, resource) > (${args.time}, ${args.id}, ${args.resource})`)
    .orderBy('stamp')
    .orderBy('id')
    .orderBy('resource')
    .limit(sql.lit(READ_BATCH)),
);

/** Callers choose ids, so two resources can share one. A position therefore names both. */
export async function deletionsAfter(
  { db, practitionerId }: Scope,
  after: Position,
): Promise<Batch<{ id: string; resource: Resource }>> {
  const [id = '', resource = ''] = after.id.split('_');
  const rows = await selectAfter(db, { practitionerId, time: after.time, id, resource });
  return batchOf(rows, (last) => ({ time: last.stamp, id: `${last.id}_${last.resource}` }));
}
