import { PostgresAdapter, sql, type Kysely } from 'kysely';

// Migrations import nothing from outside this folder, since live code changes and what they do must not.

/** The columns that every synced table starts with. */
export const SYNCED = `id text not null primary key,
  "practitionerId" text not null references practitioners (id) on delete cascade, stamp bigint not null`;

export const indexWhereSet = (table: string, column: string): string =>
  `create index "${table}_by_${column}" on "${table}" ("${column}") where "${column}" is not null`;

/** What sync and export page by: the stamp, and the table's time of creation or else its id. */
export const pagingIndexes = (table: string, createdAt?: string): string[] => [
  `create index "${table}_by_stamp" on "${table}" ("practitionerId", stamp, id)`,
  `create index "${table}_in_order" on "${table}" ("practitionerId", ${createdAt ? `"${createdAt}", ` : ''}id)`,
];

export async function runStatements(db: Kysely<unknown>, statements: string[]): Promise<void> {
  for (const statement of statements) await sql.raw(statement).execute(db);
}

export function runsOnPostgres(db: Kysely<unknown>): boolean {
  return db.getExecutor().adapter instanceof PostgresAdapter;
}
