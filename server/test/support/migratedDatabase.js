import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sqliteFileOf } from '../../src/base/database/dataFolder';
import { openDatabase } from '../../src/base/database/openDatabase';
import { newDatabaseOn } from './postgresCluster';

// Migrating takes longer than most tests, so each starts from a copy of a database that has been migrated.

const migrate = async (settings) => (await openDatabase(settings)).destroy();

async function migratedSqlite() {
  const dataDir = mkdtempSync(join(tmpdir(), 'wellness-'));
  await migrate({ dataDir });
  const bytes = readFileSync(sqliteFileOf({ dataDir }));
  rmSync(dataDir, { recursive: true });
  return bytes;
}

let sqliteTemplate;

export async function copySqliteTemplate(dataDir) {
  writeFileSync(sqliteFileOf({ dataDir }), await (sqliteTemplate ??= migratedSqlite()), { mode: 0o600 });
}

/** Gives its name. */
export async function makePostgresTemplate(clusterUrl) {
  const databaseUrl = await newDatabaseOn(clusterUrl);
  await migrate({ databaseUrl });
  return databaseUrl.split('/').at(-1);
}
