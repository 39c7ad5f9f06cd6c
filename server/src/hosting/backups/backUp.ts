import { DAY_MS, HOUR_MS } from '@wellness/core';
import { sql } from 'kysely';
import { existsSync } from 'node:fs';
import { rm, stat, statfs } from 'node:fs/promises';
import { sqliteFileOf } from '../../base/database/dataFolder';
import { needsUpgrade } from '../../base/database/migrate';
import { openReadOnly } from '../../base/database/sqlite';
import type { Database } from '../../base/database/tables';
import type { Context } from '../../base/runtime/context';
import { UPKEEP } from '../../base/runtime/heavyWork';
import type { Settings } from '../../base/settings';
import { backupFolder, backupsAt, datedFile, type DatedFile, type FileKind } from './backupFiles';
import { verifiedCopy } from './verifiedCopy';

export async function backUp(settings: Settings, now: number, file?: string): Promise<string> {
  if (settings.databaseUrl) throw new Error('This backs up SQLite. Back up PostgreSQL with pg_dump.');
  const source = sqliteFileOf(settings);
  const target = file || (await datedFile(settings, 'daily', now));
  if (existsSync(target)) throw new Error(`${target} already exists.`);
  await verifiedCopy(source, target);
  return target;
}

/** Every write advances a change counter, and a restore sets a new epoch. Signing in does neither. */
async function revisionOf(db: Database): Promise<string> {
  const query = sql`select count(*), total("changeCounter"), max(epoch) from practitioners`;
  return JSON.stringify((await query.execute(db)).rows);
}

async function holdsEverything(backup: DatedFile | undefined, db: Database): Promise<boolean> {
  if (!backup) return false;
  const copy = openReadOnly(backup.path);
  const revision = await revisionOf(copy).catch(() => 'unreadable');
  await copy.destroy();
  return revision === (await revisionOf(db));
}

/** A copy must leave as much free as it takes, so that bookings can still be saved. Old hourly copies give way. */
async function makeRoom(settings: Settings, now: number): Promise<void> {
  const needed = 2 * (await stat(sqliteFileOf(settings))).size;
  const spare = (await backupsAt(settings, now)).slice(1).filter(({ kind }) => kind === 'hourly');
  for (;;) {
    const { bavail, bsize } = await statfs(await backupFolder(settings));
    if (bavail * bsize >= needed) return;
    const oldest = spare.pop();
    if (!oldest) throw new Error(`A backup needs ${Math.ceil(needed / 1e6)} MB of free disk space.`);
    await rm(oldest.path, { force: true });
  }
}

async function backUpAs(kind: FileKind, settings: Settings, now: number): Promise<void> {
  await makeRoom(settings, now);
  await verifiedCopy(sqliteFileOf(settings), await datedFile(settings, kind, now));
}

/** Once a day, and in each hour in which there is something new. */
export async function backUpWhenDue({ db, settings, heavyWork, now: clock }: Context): Promise<void> {
  if (settings.databaseUrl) return;
  const now = clock();
  const backups = await backupsAt(settings, now);
  if (!backups.some(({ kind, at }) => kind === 'daily' && now - at < DAY_MS))
    return heavyWork.step(UPKEEP, () => backUpAs('daily', settings, now));
  const hourStart = now - (now % HOUR_MS);
  if (backups.every(({ at }) => at < hourStart) && !(await holdsEverything(backups[0], db)))
    await heavyWork.step(UPKEEP, () => backUpAs('hourly', settings, now));
}

export async function backUpBeforeUpgrade(db: Database, settings: Settings, now: number): Promise<void> {
  if (settings.databaseUrl || !(await needsUpgrade(db))) return;
  // A migration that fails at every restart must not fill the disk with copies.
  const [latest] = await backupsAt(settings, now);
  if (latest?.kind === 'beforeUpgrade' && (await holdsEverything(latest, db))) return;
  await backUpAs('beforeUpgrade', settings, now).catch(({ message }: Error) => {
    throw new Error(`The database was not upgraded, since it could not be backed up first. ${message}`);
  });
}
