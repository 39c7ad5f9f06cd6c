import type { Kysely } from 'kysely';
import { runStatements } from './statements';

export async function up(db: Kysely<unknown>): Promise<void> {
  await runStatements(db, []);
}
