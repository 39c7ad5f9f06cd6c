import { DAY_MS, isoOf } from '@wellness/core';
import { existsSync } from 'node:fs';
import { mkdir, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { sqliteFileOf } from '../../base/database/openDatabase';
import type { Context } from '../../base/runtime/context';
import type { Settings } from '../../base/settings';
import { verifiedCopy } from './verifiedCopy';

const KEPT_MS = 14 * DAY_MS;
// If backups have been failing, the last good one stays for as long as the 30-day promise of erasure allows.
const LAST_KEPT_MS = 28 * DAY_MS;

export async function backupFolder({ dataDir }: Settings): Promise<string> {
  const folder = join(dataDir, 'backups');
  await mkdir(folder, { recursive: true, mode: 0o700 });
  return folder;
}

export async function datedFile(
  settings: Settings,
  kind: 'backup' | 'replaced',
  now: number,
): Promise<string> {
  return join(await backupFolder(settings), `${kind}-${isoOf(now).replaceAll(':', '.')}.sqlite`);
}

/** Newest first. */
async function datedFiles(settings: Settings): Promise<{ path: string; isBackup: boolean; at: number }[]> {
  const folder = await backupFolder(settings);
  const files = (await readdir(folder)).map((name) => ({
    path: join(folder, name),
    isBackup: /^backup-.*\.sqlite$/.test(name),
    at: Date.parse(name.replace(/^(?:backup|replaced)-(.{13})\.(..)\.(.{7})\.sqlite.*$|^.*$/, '$1:$2:$3')),
  }));
  return files.filter(({ at }) => !Number.isNaN(at)).sort((a, b) => b.at - a.at);
}

export async function backUp(settings: Settings, now: number, file?: string): Promise<string> {
  if (settings.databaseUrl) throw new Error('This backs up SQLite. Back up PostgreSQL with pg_dump.');
  const target = file || (await datedFile(settings, 'backup', now));
  if (existsSync(target)) throw new Error(`${target} already exists.`);
  await verifiedCopy(sqliteFileOf(settings), target);
  return target;
}

export async function backUpDaily({ settings, now }: Context): Promise<void> {
  const latest = (await datedFiles(settings)).find(({ isBackup }) => isBackup);
  if (!settings.databaseUrl && now() - (latest?.at ?? 0) >= DAY_MS) await backUp(settings, now());
}

export async function removeOldBackups({ settings, now }: Context): Promise<void> {
  const files = await datedFiles(settings);
  const latest = files.find(({ isBackup }) => isBackup);
  for (const file of files)
    if (now() - file.at >= (file === latest ? LAST_KEPT_MS : KEPT_MS)) await rm(file.path, { force: true });
}
