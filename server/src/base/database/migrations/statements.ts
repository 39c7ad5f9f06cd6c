import { PostgresAdapter, sql, type Kysely } from 'kysely';

// Migrations import nothing from outside this folder, since live code changes and what they do must not.

export async function runStatements(db: Kysely<unknown>, statements: string[]): Promise<void> {
  for (const statement of statements) await sql.raw(statement).execute(db);
}

export function runsOnPostgres(db: Kysely<unknown>): boolean {
  return db.getExecutor().adapter instanceof PostgresAdapter;
}
