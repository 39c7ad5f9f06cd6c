import { Kysely } from 'kysely';
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import type { Settings } from '../settings';
import { migrate } from './migrate';
import { sqliteDialect } from './sqlite';
import type { Database } from './tables';

export async function openDatabase({ dataDir }: Settings): Promise<Database> {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const db: Database = new Kysely({ dialect: sqliteDialect(join(dataDir, 'practice.sqlite')) });
  await migrate(db);
  return db;
}
