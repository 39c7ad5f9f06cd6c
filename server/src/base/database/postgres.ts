import { PostgresAdapter, PostgresDialect, type Dialect, type Kysely } from 'kysely';
import pg from 'pg';

export function connectionTo(connectionString: string): pg.ClientConfig {
  return { connectionString, connectionTimeoutMillis: 10_000, keepAlive: true };
}

export function postgresDialect(url: string): Dialect {
  const types = new pg.TypeOverrides();
  // Instants, stamps and prices all fit a double exactly.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  // The timeout frees a practice's lock if the process that holds it hangs.
  const pool = new pg.Pool({ ...connectionTo(url), types, idle_in_transaction_session_timeout: 30_000 });
  // A lost connection fails its query and is replaced. Unheard, its event would also end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return new PostgresDialect({ pool });
}

export function isPostgres<Tables>(db: Kysely<Tables>): boolean {
  return db.getExecutor().adapter instanceof PostgresAdapter;
}
