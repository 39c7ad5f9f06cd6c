import { once } from 'node:events';
import { existsSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import { Worker } from 'node:worker_threads';
import { sqliteFileOf } from '../../base/database/dataFolder';
import type { Settings } from '../../base/settings';
import { datedFiles, isBackup, type DatedFile } from './backupFiles';

// The driver blocks its thread, and reading a large file must not stall requests.
const CHECK = `
  const { parentPort, workerData: { driver, file, check } } = require('node:worker_threads');
  let connection, damage;
  try {
    connection = new (require(driver))(file, { readonly: true, fileMustExist: true });
    if (connection.pragma(check + '(1)', { simple: true }) !== 'ok') damage = 'is damaged';
    else if (!connection.prepare('select 1 from sqlite_schema').get()) damage = 'is empty';
  } catch (error) {
    if (!/^SQLITE_(CORRUPT|NOTADB|IOERR_(SHORT_)?READ)/.test(error.code))
      throw new Error(file + ' could not be checked: ' + error.message);
    damage = 'is damaged';
  } finally {
    connection?.close();
  }
  parentPort.postMessage(damage);`;

/** Says what is wrong with a SQLite file. The quick check reads every page, but does not compare indexes with tables. */
async function damageOf(file: string, check: 'quick_check' | 'integrity_check'): Promise<string | undefined> {
  if (!existsSync(file)) return 'is missing';
  // Opening an empty file would delete its journal, which may be all that is left.
  if (statSync(file).size === 0) return 'is empty';
  const driver = createRequire(import.meta.url).resolve('better-sqlite3');
  const worker = new Worker(CHECK, { eval: true, execArgv: [], workerData: { driver, file, check } });
  const [damage] = (await once(worker, 'message')) as [string | undefined];
  return damage;
}

/** A backup was checked when it was made, but a disk can spoil it later. They must be given newest first. */
export async function newestGood(backups: DatedFile[]): Promise<DatedFile | undefined> {
  for (const backup of backups)
    if (!(await damageOf(backup.path, 'integrity_check').catch(() => 'cannot be read'))) return backup;
  return undefined;
}

/** Serving an empty or damaged database would hide the loss until its backups had been pruned. */
export async function requireSoundDatabase(settings: Settings): Promise<void> {
  const file = sqliteFileOf(settings);
  const backups = (await datedFiles(settings)).filter(isBackup);
  const damage = backups.length > 0 && (await damageOf(file, 'quick_check'));
  if (!damage) return;
  const good = await newestGood(backups);
  throw new Error(
    [
      `The database ${file} ${damage}, and it has backups. Nothing was changed.`,
      good
        ? `To go back to the newest good one, run: wellness-server restore ${good.path}`
        : 'All of them are damaged too. Fetch a copy from elsewhere, and run: wellness-server restore <file>',
      'To start with no data instead, set DATA_DIR to a new folder.',
    ].join('\n'),
  );
}
