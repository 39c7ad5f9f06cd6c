import { constants, existsSync } from 'node:fs';
import { chmod, copyFile, readdir, rename, rm } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import { sqliteFileOf, withDataFolderLocked } from '../../base/database/dataFolder';
import { openMigrated } from '../../base/database/openDatabase';
import { openReadOnly, requireUnused, sqliteDialect } from '../../base/database/sqlite';
import type { Settings } from '../../base/settings';
import { compareFiles } from '../losses/compareFiles';
import { lossReportOf, writeLossReport, type LossReport } from '../losses/lossReport';
import { backupFolder, datedFile } from './backupFiles';
import { Hindsight } from './hindsight';
import { offlineContext } from './offlineContext';
import { endSignInsAndMessages, scrub, warningsOf } from './scrub';
import { syncToDisk, verifiedCopy } from './verifiedCopy';

const stagedFileOf = (settings: Settings): string => `${sqliteFileOf(settings)}.restoring`;

/** Removes what a restore leaves if it is interrupted, journals included. The folder must be locked. */
export async function removeStagedFiles(settings: Settings): Promise<void> {
  const prefix = basename(stagedFileOf(settings));
  for (const name of await readdir(settings.dataDir))
    if (name.startsWith(prefix)) await rm(join(settings.dataDir, name));
}

async function stage(
  settings: Settings,
  now: number,
  backup: string,
): Promise<{ hindsight: Hindsight; losses: LossReport }> {
  const staged = stagedFileOf(settings);
  await verifiedCopy(backup, staged);
  const db = await openMigrated(sqliteDialect(staged));
  const replaced = openReadOnly(sqliteFileOf(settings));
  try {
    const hindsight = new Hindsight([await backupFolder(settings), dirname(backup)], replaced);
    const ofScrubbing = await scrub(offlineContext(db, settings, now), hindsight);
    const comparison = await compareFiles(replaced, staged).catch(() => undefined);
    await endSignInsAndMessages(db, now);
    return { hindsight, losses: await lossReportOf(db, ofScrubbing, comparison) };
  } finally {
    // In this order, since the last connection to the staged file folds its journal in, and must be able to write.
    await replaced.destroy();
    await db.destroy();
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

/** The backup is made ready beside the database, and takes its place in one step. */
async function replaceDatabase(settings: Settings, now: number, backup: string): Promise<string> {
  const live = sqliteFileOf(settings);
  if (existsSync(live)) requireUnused(live);
  await removeStagedFiles(settings);
  const { hindsight, losses } = await stage(settings, now, backup);
  const report = [
    `Restored ${backup}. Everyone must sign in again.`,
    existsSync(live) && (await keepReplaced(settings, now)),
    hindsight.unread.size > 0 &&
      `The replaced file could not be read for ${[...hindsight.unread].join(', ')}. The lists beside the backups were used instead.`,
    ...warningsOf(hindsight),
    await writeLossReport(settings, now, losses),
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
