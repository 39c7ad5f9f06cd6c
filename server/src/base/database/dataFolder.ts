import Sqlite from 'better-sqlite3';
import { chmodSync, existsSync, mkdirSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Settings } from '../settings';

const movedMarkOf = ({ dataDir }: Settings): string => join(dataDir, 'moved-to-postgres');

/** Refuses a file that has been moved to PostgreSQL, since whatever used it would see and save stale data. */
export function sqliteFileOf(settings: Settings): string {
  if (existsSync(movedMarkOf(settings)))
    throw new Error(
      `The SQLite database in ${settings.dataDir} was moved to PostgreSQL. Serve that, with DATABASE_URL. ` +
        `To go back, and lose what was saved since, delete ${movedMarkOf(settings)}.`,
    );
  return join(settings.dataDir, 'practice.sqlite');
}

export function markMoved(settings: Settings): Promise<void> {
  return writeFile(movedMarkOf(settings), '', { mode: 0o600, flush: true });
}

export function makeDataFolder({ dataDir }: Settings): void {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
}

/**
 * Lets one server, restore or move at a time use a folder's SQLite database. Returns the function that lets go.
 * The lock is a transaction on an empty file, so the system ends it when its process dies.
 */
export function lockDataFolder(settings: Settings): () => void {
  makeDataFolder(settings);
  const file = join(settings.dataDir, 'lock');
  const lock = new Sqlite(file, { timeout: 0 });
  try {
    chmodSync(file, 0o600);
    lock.exec('pragma journal_mode = MEMORY; begin immediate');
  } catch (error) {
    lock.close();
    if ((error as { code?: string }).code !== 'SQLITE_BUSY') throw error;
    throw new Error(
      `${settings.dataDir} is in use by a server, a restore or a move. Stop the server, or let the command finish.`,
    );
  }
  return () => void lock.close();
}

export async function withDataFolderLocked<Result>(
  settings: Settings,
  work: () => Promise<Result>,
): Promise<Result> {
  const unlock = lockDataFolder(settings);
  return work().finally(unlock);
}
