import { DAY_MS, HOUR_MS, isoOf } from '@wellness/core';
import { mkdir, readdir } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import type { Settings } from '../../base/settings';

const KEPT_MS = 14 * DAY_MS;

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

const timeInName = (time: number): string => isoOf(time).replaceAll(':', '.');

export async function datedFile(settings: Settings, kind: FileKind, now: number): Promise<string> {
  const { start, end } = KINDS[kind];
  return join(await backupFolder(settings), `${start}-${timeInName(now)}${end}`);
}

const DATED_NAME = /^(backup|replaced|lost-bookings)-(.{13})\.(..)\.(.{6}Z)(.+)$/;

/** Newest first. */
export async function datedFiles(settings: Settings): Promise<DatedFile[]> {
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

export const isBackup = ({ kind }: DatedFile): boolean => !!kind && KINDS[kind].start === 'backup';

/** Newest first. One dated in the future, by a clock that was wrong, must not hold up the next. */
export async function backupsAt(settings: Settings, now: number): Promise<DatedFile[]> {
  return (await datedFiles(settings)).filter((file) => isBackup(file) && file.at <= now);
}

/** What a file would be called, had it been made at another time. */
export function pathAt({ path, at }: DatedFile, time: number): string {
  return join(dirname(path), basename(path).replace(timeInName(at), timeInName(time)));
}

export function lifetimeOf({ kind, path }: DatedFile): number {
  if (kind) return KINDS[kind].keptMs;
  return /\.part(-\w+)?$/.test(path) ? HOUR_MS : KEPT_MS;
}
