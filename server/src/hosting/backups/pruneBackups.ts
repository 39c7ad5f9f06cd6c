import { DAY_MS } from '@wellness/core';
import { rename, rm } from 'node:fs/promises';
import type { Context } from '../../base/runtime/context';
import { UPKEEP } from '../../base/runtime/heavyWork';
import type { Settings } from '../../base/settings';
import { readClock, type ClockReading } from '../clock/steadyClock';
import { datedFiles, isBackup, lifetimeOf, pathAt, type DatedFile } from './backupFiles';
import { eraseInBackup, holdsErased } from './eraseInBackup';
import { newestGood } from './soundness';

/** A file that a wrong clock dated in the future would outlive the promise of erasure, and pass for the newest. */
async function redateFromFuture(settings: Settings, { now, believed }: ClockReading): Promise<void> {
  const files = (await datedFiles(settings)).filter(({ at }) => at > Math.max(now, believed) + DAY_MS);
  const times = [...new Set(files.map(({ at }) => at))];
  // A millisecond apart, so that they keep their order and their journals.
  for (const file of files) await rename(file.path, pathAt(file, now - 1 - times.indexOf(file.at)));
}

/** The newest good backup and, while the clock is in doubt, the newest from before it jumped. */
async function irreplaceable(backups: DatedFile[], { now, believed }: ClockReading): Promise<DatedFile[]> {
  const newest = await newestGood(backups);
  if (!newest) throw new Error('Every backup is damaged, so none is removed until a good one is made.');
  const beforeJump = believed < now && (await newestGood(backups.filter(({ at }) => at < believed + DAY_MS)));
  return beforeJump && beforeJump !== newest ? [newest, beforeJump] : [newest];
}

/** The times of the copies that only a doubted clock calls old, and in which no erasure is overdue. */
async function timesInDoubt(settings: Settings, expired: DatedFile[], believed: number): Promise<number[]> {
  const times = [];
  for (const file of expired.filter(({ kind, path }) => kind && path.endsWith('.sqlite')))
    if (believed - file.at < lifetimeOf(file) && !(await holdsErased(settings, file.path).catch(() => true)))
      times.push(file.at);
  return times;
}

async function prune(context: Context): Promise<void> {
  const { settings } = context;
  const clock = readClock(context);
  await redateFromFuture(settings, clock);
  const files = await datedFiles(settings);
  const expired = files.filter((file) => clock.now - file.at >= lifetimeOf(file));
  const kept = expired.some(isBackup) ? await irreplaceable(files.filter(isBackup), clock) : [];
  const spared = await timesInDoubt(settings, expired, clock.believed);
  for (const file of expired)
    if (!kept.includes(file) && !spared.includes(file.at)) await rm(file.path, { force: true });
  for (const { path } of kept.filter((file) => expired.includes(file)))
    if (await holdsErased(settings, path)) await eraseInBackup(settings, clock.now, path);
}

/** Age alone never removes the newest good backup. What has been deleted is erased inside it instead. */
export function pruneBackups(context: Context): Promise<void> {
  return context.heavyWork.step(UPKEEP, () => prune(context));
}
