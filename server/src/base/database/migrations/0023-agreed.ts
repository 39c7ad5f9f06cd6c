import type { Kysely } from 'kysely';
import { runStatements } from './statements';

// A visit or class without a place used to be read as being at its service's, so that is the place that it keeps.
const copyPlace = (table: string): string => `
  update ${table} set "placeId" = (select "placeId" from services where services.id = ${table}."serviceId")
  where "placeId" is null and "serviceId" in (select id from services where "placeId" is not null)`;

export async function up(db: Kysely<unknown>): Promise<void> {
  await runStatements(db, ['appointments', 'classes'].map(copyPlace));
}
