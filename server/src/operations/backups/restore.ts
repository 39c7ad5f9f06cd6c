import { MINUTE_MS } from '@wellness/core';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { existsSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { dirname } from 'node:path';
import { openDatabase, openMigrated, sqliteFileOf } from '../../base/database/openDatabase';
import type { PractitionerRow } from '../../base/database/practitioners';
import { requireUnused, sqliteDialect } from '../../base/database/sqlite';
import type { Database } from '../../base/database/tables';
import type { Settings } from '../../base/settings';
import { backupFolder, datedFile } from './backUp';
import { markedAccounts } from './erasedAccounts';
import { verifiedCopy } from './verifiedCopy';

type Account = Pick<PractitionerRow, 'id' | 'passwordHash'> &
  Partial<Pick<PractitionerRow, 'deletionRequestedAt'>>;

/** Removes what must not come back with old data. `later` are the accounts as they were just before the restore. */
function scrub(restored: Database, now: number, erasedIds: string[], later: Account[] = []): Promise<void> {
  return restored.transaction().execute(async (db) => {
    for (const id of [
      ...erasedIds,
      ...later.filter((account) => account.deletionRequestedAt).map((account) => account.id),
    ]) {
      await db.deleteFrom('practitioners').where('id', '=', id).execute();
    }
    await db.deleteFrom('practitioners').where('deletionRequestedAt', 'is not', null).execute();
    // A password may have been changed because someone else knew it.
    for (const { id, passwordHash } of later)
      await db.updateTable('practitioners').set({ passwordHash }).where('id', '=', id).execute();
    for (const table of ['sessions', 'passwordResets', 'outbox'] as const)
      await db.deleteFrom(table).execute();
    await db.updateTable('practitioners').set({ epoch: crypto.randomUUID() }).execute();
    const lead = sql`(select "reminderMinutes" from practitioners where id = "practitionerId") * ${sql.lit(MINUTE_MS)}`;
    await db
      .updateTable('appointments')
      .set({ remindedFor: sql.ref('startsAt') })
      .where('startsAt', '>', now)
      .where(sql`"startsAt" - ${lead}`, '<=', now)
      .execute();
  });
}

function accountsIn(file: string): Account[] | undefined {
  const connection = new Sqlite(file, { readonly: true });
  try {
    return connection.prepare<[], Account>('select * from practitioners').all();
  } catch {
    return undefined;
  } finally {
    connection.close();
  }
}

/** The backup is made ready beside the database, which is touched only once that has succeeded. */
export async function restore(settings: Settings, now: number, backup: string): Promise<string> {
  if (settings.databaseUrl)
    throw new Error('This restores SQLite. For PostgreSQL use pg_restore, then after-restore.');
  const live = sqliteFileOf(settings);
  const hasLive = existsSync(live);
  if (hasLive) requireUnused(live);
  const later = hasLive ? accountsIn(live) : undefined;
  const erasedIds = [
    ...(await markedAccounts(await backupFolder(settings))),
    ...(await markedAccounts(dirname(backup))),
  ];

  const staged = `${live}.restoring`;
  try {
    await verifiedCopy(backup, staged);
    const db = await openMigrated(sqliteDialect(staged));
    await scrub(db, now, erasedIds, later).finally(() => db.destroy());
  } catch (error) {
    await rm(staged, { force: true });
    throw error;
  }

  const replaced = await datedFile(settings, 'replaced', now);
  // A log left behind by the old file would be replayed into the new one.
  for (const suffix of ['', '-wal', '-shm'])
    if (existsSync(live + suffix)) await rename(live + suffix, replaced + suffix);
  await rename(staged, live);
  return [
    `Restored ${backup}. Everyone must sign in again.`,
    hasLive && `The file that it replaced is kept for 14 days as ${replaced}.`,
    !later &&
      'Passwords are those of the backup, since there was no readable database to take newer ones from.',
  ]
    .filter(Boolean)
    .join('\n');
}

export async function afterPostgresRestore(settings: Settings, now: number): Promise<string> {
  if (!settings.databaseUrl)
    throw new Error('DATABASE_URL: must be set. For SQLite, restore does this by itself.');
  const db = await openDatabase(settings);
  await scrub(db, now, await markedAccounts(await backupFolder(settings))).finally(() => db.destroy());
  return 'The database is ready to serve. Everyone must sign in again, with the password that they had at the backup.';
}
