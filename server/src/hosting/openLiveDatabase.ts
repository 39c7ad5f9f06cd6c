import { openDatabase } from '../base/database/openDatabase';
import type { Database } from '../base/database/tables';
import type { Settings } from '../base/settings';
import { backUpBeforeUpgrade } from './backups/backUp';
import { requireSoundDatabase } from './backups/soundness';
import { startClockFrom } from './clock/steadyClock';

/** Opens a host's own data, which is checked, and backed up before any migration touches it. */
export async function openLiveDatabase(settings: Settings, now: number): Promise<Database> {
  if (!settings.databaseUrl) await requireSoundDatabase(settings);
  const db = await openDatabase(settings, (unmigrated) => backUpBeforeUpgrade(unmigrated, settings, now));
  await startClockFrom(db, settings);
  return db;
}
