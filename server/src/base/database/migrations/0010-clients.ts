import type { Kysely } from 'kysely';
import { runStatements } from './statements';

export async function up(db: Kysely<unknown>): Promise<void> {
  await runStatements(db, [
    ...['alert', 'address', 'emergencyContact'].map(
      (column) => `alter table clients add column "${column}" text`,
    ),
    `alter table clients add column archived integer not null default 0`,
  ]);
}
