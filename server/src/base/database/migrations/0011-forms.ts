import type { Kysely } from 'kysely';
import { pagingIndexes, runStatements, SYNCED } from './statements';

export async function up(db: Kysely<unknown>): Promise<void> {
  await runStatements(db, [
    `create table "forms" (${SYNCED})`,
    ...pagingIndexes('forms'),
    `create table "formResponses" (${SYNCED}, "clientId" text not null, "formId" text not null, "createdAt" bigint not null)`,
    ...pagingIndexes('formResponses'),
  ]);
}
