import { Kysely, type Dialect } from 'kysely';
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import type { Settings } from '../settings';
import { migrate } from './migrate';
import { postgresDialect } from './postgres';
import { sqliteDialect } from './sqlite';
import type { Database } from './tables';

export const sqliteFileOf = ({ dataDir }: Settings): string => join(dataDir, 'practice.sqlite');

export async function openMigrated(dialect: Dialect): Promise<Database> {
  const db: Database = new Kysely({ dialect });
  await migrate(db).catch(async (error: unknown) => {
    await db.destroy();
    throw error;
  });
  return db;
}

export function openDatabase(settings: Settings): Promise<Database> {
  mkdirSync(settings.dataDir, { recursive: true, mode: 0o700 });
  return openMigrated(
    settings.databaseUrl ? postgresDialect(settings.databaseUrl) : sqliteDialect(sqliteFileOf(settings)),
  );
}
