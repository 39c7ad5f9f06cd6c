import type { Kysely } from 'kysely';
import { runStatements } from './statements';

export async function up(db: Kysely<unknown>): Promise<void> {
  await runStatements(db, [
    `alter table calendars add column "copiedTimes" text not null default '[]'`,
    `alter table calendars add column "clockLeaptAt" bigint`,
    // Zones are now read more strictly, so each file is worked out anew even if it has not changed.
    `update calendars set digest = null`,
  ]);
}
