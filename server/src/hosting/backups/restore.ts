import { constants, existsSync } from 'node:fs';
import { chmod, copyFile, readdir, rename, rm, writeFile } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import { sqliteFileOf, withDataFolderLocked } from '../../base/database/dataFolder';
import { openMigrated } from '../../base/database/openDatabase';
import { openReadOnly, requireUnused, sqliteDialect } from '../../base/database/sqlite';
import type { Settings } from '../../base/settings';
import { backupFolder, datedFile } from './backupFiles';
import { carryOver } from './carryOver';
import { findLosses, type Losses } from './lostBookings';
import { FEEDS_ENDED, RECEIPT_NUMBERS_REPEAT, scrub } from './scrub';
import { syncToDisk, verifiedCopy } from './verifiedCopy';

const stagedFileOf = (settings: Settings): string => `${sqliteFileOf(settings)}.restoring`;

/** Removes what a restore leaves if it is interrupted, journals included. The folder must be locked. */
export async function removeStagedFiles(settings: Settings): Promise<void> {
  const prefix = basename(stagedFileOf(settings));
  for (const name of await readdir(settings.dataDir))
    if (name.startsWith(prefix)) await rm(join(settings.dataDir, name));
}

interface Comparison {
  /** What could not be taken from the replaced file. */
  unread: string[];
  losses?: Losses;
}

async function stage(settings: Settings, now: number, backup: string): Promise<Comparison> {
  const staged = stagedFileOf(settings);
  await verifiedCopy(backup, staged);
  const db = await openMigrated(sqliteDialect(staged));
  const replaced = openReadOnly(sqliteFileOf(settings));
  try {
    const unread: string[] = [];
    await scrub(db, {
      settings,
      now,
      backupFolders: [await backupFolder(settings), dirname(backup)],
      amend: async (restored) => unread.push(...(await carryOver(replaced, restored))),
    }).finally(() => db.destroy());
    return { unread, losses: await findLosses(replaced, staged).catch(() => undefined) };
  } finally {
    await replaced.destroy();
  }
}

/** The old file is copied and not moved, so that the folder holds a whole database at every moment. */
async function keepReplaced(settings: Settings, now: number): Promise<string> {
  const [live, kept] = [sqliteFileOf(settings), await datedFile(settings, 'replaced', now)];
  for (const suffix of ['', '-wal'].filter((each) => existsSync(live + each))) {
    await copyFile(live + suffix, kept + suffix, constants.COPYFILE_FICLONE);
    await chmod(kept + suffix, 0o600);
    await syncToDisk(kept + suffix);
  }
  await syncToDisk(dirname(kept));
  return `The file that it replaced is kept for 14 days as ${kept}.`;
}

/** Clients' details go into a private file, since what a command prints often ends up in a log. */
async function reportLosses(settings: Settings, now: number, losses?: Losses): Promise<string> {
  if (!losses)
    return 'What was saved after the backup is lost, and cannot be listed. Tell every practitioner.';
  if (losses.sections.length === 0) return 'No booking, client, note, payment or form was lost.';
  const file = await datedFile(settings, 'lostBookings', now);
  await writeFile(file, `${losses.sections.join('\n\n')}\n`, { mode: 0o600, flush: true });
  return `Bookings lost or changed back: ${losses.bookings}. Practitioners to tell: ${losses.sections.length}. What each lost is in ${file}, which names clients.`;
}

/** The backup is made ready beside the database, and takes its place in one step. */
async function replaceDatabase(settings: Settings, now: number, backup: string): Promise<string> {
  const live = sqliteFileOf(settings);
  if (existsSync(live)) requireUnused(live);
  await removeStagedFiles(settings);
  const { unread, losses } = await stage(settings, now, backup);
  const report = [
    `Restored ${backup}. Everyone must sign in again.`,
    existsSync(live) && (await keepReplaced(settings, now)),
    unread.length > 0 &&
      `The replaced file could not be read for ${unread.join(', ')}. Deletions were taken from the lists beside the backups.`,
    unread.includes('receipt numbers') && RECEIPT_NUMBERS_REPEAT,
    unread.includes('calendar feeds') && FEEDS_ENDED,
    await reportLosses(settings, now, losses),
  ];
  // A journal left behind by the old file would be replayed into the new one.
  for (const suffix of ['-wal', '-shm', '-journal']) await rm(live + suffix, { force: true });
  await rename(stagedFileOf(settings), live);
  await syncToDisk(settings.dataDir);
  return report.filter(Boolean).join('\n');
}

export async function restore(settings: Settings, now: number, backup: string): Promise<string> {
  if (settings.databaseUrl)
    throw new Error('This restores SQLite. For PostgreSQL use pg_restore, then after-restore.');
  return withDataFolderLocked(settings, () =>
    replaceDatabase(settings, now, backup).finally(() => removeStagedFiles(settings)),
  );
}
