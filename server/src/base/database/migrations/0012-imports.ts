import type { Kysely } from 'kysely';
import { pagingIndexes, runStatements, SYNCED } from './statements';

export async function up(db: Kysely<unknown>): Promise<void> {
  await runStatements(db, [`create table "imports" (${SYNCED})`, ...pagingIndexes('imports')]);
}
