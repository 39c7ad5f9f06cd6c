import { sql } from 'kysely';
import { isPostgres } from './postgres';
import { BUSY_WAIT_MS } from './sqlite';
import type { Database } from './tables';

const stillToEmpty = new WeakSet<Database>();

/**
 * Overwrites the old copies of pages that SQLite's write-ahead log still holds. A reader, such as a backup,
 * prevents that, and waiting for it would block the process. It is then left to `finishEmptyingJournal`.
 */
export async function emptyJournal(db: Database): Promise<void> {
  if (isPostgres(db)) return;
  await db.connection().execute(async (connection) => {
    stillToEmpty.add(db);
    await sql`pragma busy_timeout = 0`.execute(connection);
    try {
      const { rows } = await sql<{ busy: number }>`pragma wal_checkpoint(truncate)`.execute(connection);
      if (rows[0]?.busy === 0) stillToEmpty.delete(db);
    } finally {
      await sql`pragma busy_timeout = ${sql.lit(BUSY_WAIT_MS)}`.execute(connection);
    }
  });
}

export async function finishEmptyingJournal(db: Database): Promise<void> {
  if (stillToEmpty.has(db)) await emptyJournal(db);
}
