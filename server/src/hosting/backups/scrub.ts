import { sql } from 'kysely';
import type { Database } from '../../base/database/tables';
import { ChangeFeed } from '../../base/runtime/changeFeed';
import type { Context } from '../../base/runtime/context';
import { HeavyWork } from '../../base/runtime/heavyWork';
import type { Settings } from '../../base/settings';
import { followUp } from '../../followUp';
import { skipPassedReminders } from '../../messages/reminders';
import { eraseAccountsAgain, eraseRecordsAgain } from './eraseAgain';
import { markedAccounts } from './erasedAccounts';
import { listedErasures } from './erasedRecords';

export const RECEIPT_NUMBERS_REPEAT = 'The numbers of receipts issued after the backup will be given again.';
export const FEEDS_ENDED =
  'Calendar feeds have ended. Whoever had one must make a new address and subscribe again.';

/** Lets restored data be changed by the server's own operations, with nobody listening and nothing sent. */
function contextFor(db: Database, settings: Settings, now: number): Context {
  return {
    db,
    settings,
    now: () => now,
    changes: new ChangeFeed(),
    heavyWork: new HeavyWork(),
    followUp,
    mailer: () => Promise.reject(new Error('A restore sends no mail.')),
    publicUrl: () => settings.publicUrl ?? '',
    wakeOutbox: () => {},
  };
}

function endSignInsAndMessages(restored: Database, now: number): Promise<void> {
  return restored.transaction().execute(async (db) => {
    for (const table of ['sessions', 'passwordResets', 'outbox'] as const)
      await db.deleteFrom(table).execute();
    await db.updateTable('practitioners').set({ epoch: crypto.randomUUID() }).execute();
    await db
      .updateTable('clientMails')
      .set({ status: 'failed', reason: 'restored' })
      .where('status', '=', 'waiting')
      .execute();
    await skipPassedReminders(db, now, sql`true`);
  });
}

interface Scrubbing {
  settings: Settings;
  now: number;
  /** The folders whose lists say what has been erased. */
  backupFolders: string[];
  /** Runs before messages are dropped, so none that it causes is sent. */
  amend?: (restored: Context) => Promise<unknown>;
}

/** Removes what must not come back with old data. It can be repeated. */
export async function scrub(db: Database, { settings, now, backupFolders, amend }: Scrubbing): Promise<void> {
  const restored = contextFor(db, settings, now);
  await db.deleteFrom('practitioners').where('deletionRequestedAt', 'is not', null).execute();
  for (const folder of backupFolders) {
    await eraseAccountsAgain(restored, await markedAccounts(folder));
    await eraseRecordsAgain(restored, await listedErasures(folder));
  }
  // Any of these addresses may have been revoked since. `amend` puts back those that it knows to be current.
  await db.deleteFrom('calendarFeeds').execute();
  await amend?.(restored);
  await endSignInsAndMessages(db, now);
}
