import { Kysely, sql, type Dialect } from 'kysely';
import type { Settings } from '../settings';
import { makeDataFolder, sqliteFileOf } from './dataFolder';
import { migrate } from './migrate';
import { isPostgres, postgresDialect, requireUnicode } from './postgres';
import { sqliteDialect } from './sqlite';
import type { Database } from './tables';

type BeforeMigrating = (db: Database) => Promise<void>;

export async function openMigrated(dialect: Dialect, beforeMigrating?: BeforeMigrating): Promise<Database> {
  const db: Database = new Kysely({ dialect });
  try {
    if (isPostgres(db)) await requireUnicode(db);
    await beforeMigrating?.(db);
    await migrate(db);
    // Spilling to a file slows every write of many rows. Only a migration's can be too large for memory.
    if (!isPostgres(db)) await sql`pragma temp_store = MEMORY`.execute(db);
    return db;
  } catch (error) {
    await db.destroy();
    throw error;
  }
}

export async function openDatabase(settings: Settings, beforeMigrating?: BeforeMigrating): Promise<Database> {
  if (settings.databaseUrl) return openMigrated(postgresDialect(settings.databaseUrl), beforeMigrating);
  makeDataFolder(settings);
  return openMigrated(sqliteDialect(sqliteFileOf(settings)), beforeMigrating);
}
