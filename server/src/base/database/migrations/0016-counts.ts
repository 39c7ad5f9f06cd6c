import type { Kysely } from 'kysely';
import { runStatements } from './statements';

// Every write changes the practitioner's row anyway, so counts kept there add no page to its commit.
export async function up(db: Kysely<unknown>): Promise<void> {
  await runStatements(db, [
    `drop table "recordCounts"`,
    `alter table practitioners add column "recordCounts" text not null default '{}'`,
  ]);
}
