import type { Resource } from '@wellness/core';
import { integer, text, type RowOf } from '../database/columns';
import { precompiled } from '../database/precompiled';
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

const add = precompiled((db, args: { practitionerId: string; resource: Resource; added: number }) =>
  db
    .updateTable('recordCounts')
    .set((column) => ({ count: column('count', '+', args.added) }))
    .where('practitionerId', '=', args.practitionerId)
    .where('resource', '=', args.resource)
    .returning('count'),
);

/** Call this after rows were added or deleted. Gives their number, counting them if that was never done. */
export async function adjustCount(
  { db, practitionerId }: Scope,
  resource: Resource,
  added: number,
): Promise<number> {
  const [known] = await add(db, { practitionerId, resource, added });
  if (known) return known.count;
  const { count } = await untyped(db)
    .selectFrom(resource)
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('practitionerId', '=', practitionerId)
    .executeTakeFirstOrThrow();
  await db.insertInto('recordCounts').values({ practitionerId, resource, count }).execute();
  return count;
}
