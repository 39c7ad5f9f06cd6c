import { PostgresAdapter, PostgresDialect, sql, type Dialect, type Kysely } from 'kysely';
import pg from 'pg';

export function connectionTo(connectionString: string): pg.ClientConfig {
  return { connectionString, connectionTimeoutMillis: 10_000, keepAlive: true };
}

const statementNames = new Map<string, string>();

/** Has each connection keep this statement parsed and planned, which is most of what a short one costs. */
export function keepPrepared(text: string): void {
  if (!statementNames.has(text)) statementNames.set(text, `statement${statementNames.size}`);
}

// Kysely cannot name a statement, which is how the driver is asked to keep it.
class PreparingClient extends pg.Client {
  override query(text: unknown, values?: unknown): never {
    const name = statementNames.get(text as string);
    return super.query({ text, name, values } as pg.QueryConfig) as never;
  }
}

export function postgresDialect(url: string): Dialect {
  const types = new pg.TypeOverrides();
  // Instants, stamps and prices all fit a double exactly.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  // The timeout frees a practice's lock if the process that holds it hangs.
  const pool = new pg.Pool({
    ...connectionTo(url),
    types,
    Client: PreparingClient,
    idle_in_transaction_session_timeout: 30_000,
  });
  // A lost connection fails its query and is replaced. Unheard, its event would also end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return new PostgresDialect({ pool });
}

/** Any other encoding refuses most of the world's names. SQL_ASCII stores bytes as they come, so it loses nothing. */
export async function requireUnicode<Tables>(db: Kysely<Tables>): Promise<void> {
  const { rows } = await sql<{ server_encoding: string }>`show server_encoding`.execute(db);
  const encoding = rows[0]?.server_encoding;
  if (encoding !== 'UTF8' && encoding !== 'SQL_ASCII')
    throw new Error(
      `DATABASE_URL: the database's encoding is ${encoding}, and must be UTF8. ` +
        'Make one with "createdb -E UTF8 -T template0", and bring any data over with pg_dump and pg_restore.',
    );
}

export function isPostgres<Tables>(db: Kysely<Tables>): boolean {
  return db.getExecutor().adapter instanceof PostgresAdapter;
}

/** Until PostgreSQL learns that a practice has grown, it takes a walk through all its rows for a short one. */
export async function refreshStatistics<Tables>(db: Kysely<Tables>, table: string): Promise<void> {
  if (isPostgres(db)) await sql`analyze (skip_locked) ${sql.table(table)}`.execute(db);
}
