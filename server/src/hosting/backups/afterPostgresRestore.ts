import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createdAt } from '../../base/database/migrate';
import { openDatabase } from '../../base/database/openDatabase';
import type { Database } from '../../base/database/tables';
import type { Settings } from '../../base/settings';
import { lossReportOf, writeLossReport } from '../losses/lossReport';
import { backupFolder } from './backupFiles';
import { Hindsight } from './hindsight';
import { offlineContext } from './offlineContext';
import { endSignInsAndMessages, scrub, warningsOf } from './scrub';

// A database is known by the millisecond at which it was first migrated, which every dump of it keeps.
async function markOf(db: Database, { dataDir }: Settings): Promise<string> {
  const created = await createdAt(db);
  if (!created) throw new Error('DATABASE_URL: this database is empty. Run pg_restore first.');
  return join(dataDir, 'backups', `serves-postgres-${created.getTime()}`);
}

/** Notes that this folder lists what is erased from this database. */
export async function markFolderAsServing(db: Database, settings: Settings): Promise<void> {
  await backupFolder(settings);
  await writeFile(await markOf(db, settings), '', { mode: 0o600, flush: true });
}

export async function afterPostgresRestore(settings: Settings, now: number, force = false): Promise<string> {
  if (!settings.databaseUrl)
    throw new Error('DATABASE_URL: must be set. For SQLite, restore does this by itself.');
  const db = await openDatabase(settings, async (restored) => {
    if (!existsSync(await markOf(restored, settings)) && !force)
      throw new Error(
        `DATA_DIR: no server has used ${settings.dataDir} with this database, so it cannot say what was erased after the backup. ` +
          'Name the folder that the server used. If that is lost, add --force, and erased accounts, clients and notes, revoked links and old addresses may come back.',
      );
  });
  try {
    const hindsight = new Hindsight([await backupFolder(settings)]);
    const ofScrubbing = await scrub(offlineContext(db, settings, now), hindsight);
    await endSignInsAndMessages(db, now);
    return [
      'The database is ready to serve. Everyone must sign in again, with the password that they had at the backup.',
      ...warningsOf(hindsight),
      await writeLossReport(settings, now, await lossReportOf(db, ofScrubbing)),
    ].join('\n');
  } finally {
    await db.destroy();
  }
}
