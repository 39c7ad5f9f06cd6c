import type { Resource } from '@wellness/core';
import { untyped } from '../database/tables';
import type { Write } from '../runtime/write';

async function countRows({ db, practitionerId }: Write, resource: Resource): Promise<number> {
  const { count } = await untyped(db)
    .selectFrom(resource)
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('practitionerId', '=', practitionerId)
    .executeTakeFirstOrThrow();
  return count;
}

/**
 * Call this after rows were added or deleted. Gives how many there now are. Only a practice's first call counts them,
 * since counting a large one's appointments takes longer than booking one.
 */
export async function adjustCount(write: Write, resource: Resource, added: number): Promise<number> {
  const known = write.recordCounts[resource];
  return (write.recordCounts[resource] =
    known === undefined ? await countRows(write, resource) : known + added);
}
