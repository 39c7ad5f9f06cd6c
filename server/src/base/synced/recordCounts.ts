import type { Resource } from '@wellness/core';
import { integer, text, type RowOf } from '../database/columns';
import { precompiledChange } from '../database/precompiled';
import { declareTable, untyped, type Scope } from '../database/tables';

// Kept as a row, since counting a large practice's appointments would take longer than booking one.
const columns = { practitionerId: text(), resource: text<Resource>(), count: integer() };

declare module '../database/tables' {
  interface Tables {
    recordCounts: RowOf<typeof columns>;
  }
}

export const recordCounts = declareTable({
  name: 'recordCounts',
  columns,
  whenClientIsErased: 'holds nothing of a client',
});

const addUpTo = precompiledChange(
  (db, args: { practitionerId: string; resource: Resource; added: number; mostBefore: number }) =>
    db
      .updateTable('recordCounts')
      .set((column) => ({ count: column('count', '+', args.added) }))
      .where('practitionerId', '=', args.practitionerId)
      .where('resource', '=', args.resource)
      .where('count', '<=', args.mostBefore),
);

const ANY_NUMBER = 1e9;

/** Call this after rows were added or deleted. Says whether there are at most `limit`. The first call counts them. */
export async function adjustCount(
  { db, practitionerId }: Scope,
  resource: Resource,
  added: number,
  limit = ANY_NUMBER,
): Promise<boolean> {
  if (await addUpTo(db, { practitionerId, resource, added, mostBefore: limit - added })) return true;
  if (await addUpTo(db, { practitionerId, resource, added, mostBefore: ANY_NUMBER })) return false;
  const { count } = await untyped(db)
    .selectFrom(resource)
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('practitionerId', '=', practitionerId)
    .executeTakeFirstOrThrow();
  await db.insertInto('recordCounts').values({ practitionerId, resource, count }).execute();
  return count <= limit;
}
