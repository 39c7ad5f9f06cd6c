import { sql } from 'kysely';
import { existsSync } from 'node:fs';
import { markMoved, sqliteFileOf, withDataFolderLocked } from '../base/database/dataFolder';
import { openDatabase } from '../base/database/openDatabase';
import { requireUnused } from '../base/database/sqlite';
import { untyped, type Database } from '../base/database/tables';
import type { Settings } from '../base/settings';
import { ALL_TABLES } from '../sync/allTables';
import { openLiveDatabase } from './openLiveDatabase';

const ROWS_PER_INSERT = 500;

async function copyTable(source: Database, target: Database, table: string): Promise<number> {
  for (let copied = 0, after = 0; ;) {
    const { rows } = await sql<{
      rowid: number;
    }>`select rowid, * from ${sql.table(table)} where rowid > ${after} order by rowid limit ${ROWS_PER_INSERT}`.execute(
      source,
    );
    if (rows.length === 0) return copied;
    await untyped(target)
      .insertInto(table)
      .values(rows.map((row) => ({ ...row, rowid: undefined })))
      .execute();
    copied += rows.length;
    after = rows.at(-1)?.rowid ?? Infinity;
  }
}

/** All or nothing. Sign-ins, cursors and links move too, so devices notice nothing. */
async function copyEverything(settings: Settings, now: number, target: Database): Promise<number> {
  const source = await openLiveDatabase({ ...settings, databaseUrl: undefined }, now);
  return target
    .transaction()
    .execute(async (db) => {
      if (await db.selectFrom('practitioners').select('id').limit(1).executeTakeFirst())
        throw new Error('The PostgreSQL database already holds accounts.');
      let total = 0;
      for (const { name } of ALL_TABLES) total += await copyTable(source, db, name);
      // Before the commit, so that no crash leaves two databases that can both be served.
      await markMoved(settings);
      return total;
    })
    .finally(() => source.destroy());
}

export async function moveToPostgres(settings: Settings, now: number): Promise<string> {
  const file = sqliteFileOf(settings);
  if (!settings.databaseUrl) throw new Error('DATABASE_URL: must name the PostgreSQL database to move into');
  if (!existsSync(file)) throw new Error(`DATA_DIR: there is no ${file} to move`);
  return withDataFolderLocked(settings, async () => {
    requireUnused(file);
    const target = await openDatabase(settings);
    try {
      const rows = await copyEverything(settings, now, target);
      await sql`analyze`.execute(target);
      return `Copied ${rows} rows. Once the server runs well on PostgreSQL, delete ${file} and the .sqlite files among its backups. Erasing an account no longer reaches that file.`;
    } finally {
      await target.destroy();
    }
  });
}
