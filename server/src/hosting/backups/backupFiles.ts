import { DAY_MS, HOUR_MS, isoOf } from '@wellness/core';
import { mkdir, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { Context } from '../../base/runtime/context';
import type { Settings } from '../../base/settings';

const KEPT_MS = 14 * DAY_MS;
// If backups have been failing, the last good one stays for as long as the 30-day promise of erasure allows.
const LAST_KEPT_MS = 28 * DAY_MS;

/** The files that expire. Each is named by its start, the time and its end. */
const KINDS = {
  daily: { start: 'backup', end: '.sqlite', keptMs: KEPT_MS },
  hourly: { start: 'backup', end: '.hourly.sqlite', keptMs: DAY_MS },
  beforeUpgrade: { start: 'backup', end: '.before-upgrade.sqlite', keptMs: KEPT_MS },
  replaced: { start: 'replaced', end: '.sqlite', keptMs: KEPT_MS },
  lostBookings: { start: 'lost-bookings', end: '.txt', keptMs: KEPT_MS },
};
export type FileKind = keyof typeof KINDS;

export interface DatedFile {
  path: string;
  /** A file of no kind goes with another, as a journal does, or was never finished. */
  kind?: FileKind;
  at: number;
}

export async function backupFolder({ dataDir }: Settings): Promise<string> {
  const folder = join(dataDir, 'backups');
  await mkdir(folder, { recursive: true, mode: 0o700 });
  return folder;
}

export async function datedFile(settings: Settings, kind: FileKind, now: number): Promise<string> {
  const { start, end } = KINDS[kind];
  return join(await backupFolder(settings), `${start}-${isoOf(now).replaceAll(':', '.')}${end}`);
}

const DATED_NAME = /^(backup|replaced|lost-bookings)-(.{13})\.(..)\.(.{6}Z)(.+)$/;

/** Newest first. */
async function datedFiles(settings: Settings): Promise<DatedFile[]> {
  const folder = await backupFolder(settings);
  const files = (await readdir(folder)).map((name) => {
    const [, start, hour, minute, second, end] = DATED_NAME.exec(name) ?? [];
    const kind = (Object.keys(KINDS) as FileKind[]).find(
      (each) => KINDS[each].start === start && KINDS[each].end === end,
    );
    return { path: join(folder, name), kind, at: start ? Date.parse(`${hour}:${minute}:${second}`) : NaN };
  });
  return files.filter(({ at }) => !Number.isNaN(at)).sort((a, b) => b.at - a.at);
}

const isBackup = ({ kind }: DatedFile): boolean => !!kind && KINDS[kind].start === 'backup';

/** Newest first. One dated in the future, by a clock that was wrong, must not hold up the next. */
export async function backupsAt(settings: Settings, now: number): Promise<DatedFile[]> {
  return (await datedFiles(settings)).filter((file) => isBackup(file) && file.at <= now);
}

function lifetimeOf({ kind, path }: DatedFile): number {
  if (kind) return KINDS[kind].keptMs;
  return /\.part(-journal)?$/.test(path) ? HOUR_MS : KEPT_MS;
}

export async function removeOldBackups({ settings, now }: Context): Promise<void> {
  const files = await datedFiles(settings);
  const latest = files.find(isBackup);
  for (const file of files)
    if (now() - file.at >= (file === latest ? LAST_KEPT_MS : lifetimeOf(file)))
      await rm(file.path, { force: true });
}
