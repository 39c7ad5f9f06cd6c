import type { Kysely } from 'kysely';
import { pagingIndexes, runStatements, SYNCED } from './statements';

export async function up(db: Kysely<unknown>): Promise<void> {
  await runStatements(db, [
    `create table "noteRevisions" (${SYNCED})`,
    ...pagingIndexes('noteRevisions'),
    `create table "deletedNotes" (${SYNCED})`,
    ...pagingIndexes('deletedNotes'),
    `create table "noteTemplates" (${SYNCED})`,
    ...pagingIndexes('noteTemplates'),
  ]);
}
