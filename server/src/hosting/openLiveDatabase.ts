import { openDatabase } from '../base/database/openDatabase';
import type { Database } from '../base/database/tables';
import type { Settings } from '../base/settings';
import { backUpBeforeUpgrade } from './backups/backUp';

/** Opens a host's own data, which is backed up before any migration touches it. */
export function openLiveDatabase(settings: Settings, now: number): Promise<Database> {
  return openDatabase(settings, (db) => backUpBeforeUpgrade(db, settings, now));
}
