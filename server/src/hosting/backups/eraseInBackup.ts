import { rm } from 'node:fs/promises';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { openMigrated } from '../../base/database/openDatabase';
import { openReadOnly, sqliteDialect } from '../../base/database/sqlite';
import { untyped, type Database } from '../../base/database/tables';
import type { Settings } from '../../base/settings';
import { backupFolder } from './backupFiles';
import { eraseAgain } from './eraseAgain';
import { hasTable } from './hasTable';
import { Hindsight } from './hindsight';
import { offlineContext } from './offlineContext';
import { endSignInsAndMessages } from './scrub';
import { verifiedCopy } from './verifiedCopy';

const IDS_PER_QUERY = 500;

async function holdsAny(db: Database, table: string, column: string, ids: string[]): Promise<boolean> {
  if (ids.length === 0 || !(await hasTable(db, table))) return false;
  for (let start = 0; start < ids.length; start += IDS_PER_QUERY) {
    const some = ids.slice(start, start + IDS_PER_QUERY);
    const found = untyped(db).selectFrom(table).select(column).where(column, 'in', some);
    if (await found.limit(1).executeTakeFirst()) return true;
    await nextTurn();
  }
  return false;
}

/** A cancellation that waits for a deleted client keeps their address. */
async function holdsLastMail(db: Database): Promise<boolean> {
  if (!(await hasTable(db, 'clientMails'))) return false;
  const waiting = db.selectFrom('clientMails').select('id').where('status', '=', 'waiting');
  return !!(await waiting.where('clientId', 'is', null).limit(1).executeTakeFirst());
}

/** Whether a copy of the database has an account, a client or a note that has been deleted since. */
export async function holdsErased(settings: Settings, file: string): Promise<boolean> {
  const hindsight = new Hindsight([await backupFolder(settings)]);
  const erasures = await hindsight.erasures();
  const idsOf = (table: string): string[] =>
    erasures.filter(({ resource }) => resource === table).map(({ id }) => id);
  const copy = openReadOnly(file);
  try {
    for (const table of new Set(erasures.map(({ resource }) => resource)))
      if (await holdsAny(copy, table, 'id', idsOf(table))) return true;
    return (
      (await holdsLastMail(copy)) ||
      (await holdsAny(copy, 'clientMerges', 'formerId', idsOf('clients'))) ||
      (await holdsAny(copy, 'practitioners', 'id', await hindsight.erasedAccounts()))
    );
  } finally {
    await copy.destroy();
  }
}

/** Erases in a copy, which takes the backup's place only once it has been checked. */
export async function eraseInBackup(settings: Settings, now: number, backup: string): Promise<void> {
  const copy = `${backup}.erasing.part`;
  try {
    await verifiedCopy(backup, copy);
    const db = await openMigrated(sqliteDialect(copy));
    const hindsight = new Hindsight([await backupFolder(settings)]);
    await eraseAgain(offlineContext(db, settings, now), hindsight)
      .then(() => endSignInsAndMessages(db, now))
      .finally(() => db.destroy());
    await verifiedCopy(copy, backup);
  } catch (error) {
    const { message } = error as Error;
    throw new Error(`What has been deleted could not be erased in ${backup}, which is kept. ${message}`);
  } finally {
    for (const suffix of ['', '-wal', '-shm']) await rm(copy + suffix, { force: true });
  }
}
