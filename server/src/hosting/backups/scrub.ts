import { sql } from 'kysely';
import type { Database } from '../../base/database/tables';
import type { Context } from '../../base/runtime/context';
import { skipPassedReminders } from '../../messages/reminders';
import { reapplyFacts } from '../lasting/reapplyFacts';
import type { Loss } from '../losses/lossReport';
import { carryOver } from './carryOver';
import { eraseAgain } from './eraseAgain';
import type { Hindsight } from './hindsight';

export function endSignInsAndMessages(restored: Database, now: number): Promise<void> {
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

/**
 * Removes what must not come back with old data, and gives the addresses that it had to take from clients. It can be
 * repeated. `endSignInsAndMessages` must follow, so that no message which it causes is sent.
 */
export async function scrub(restored: Context, hindsight: Hindsight): Promise<Loss[]> {
  await eraseAgain(restored, hindsight);
  await carryOver(restored, hindsight);
  return reapplyFacts(restored, hindsight);
}

/** What the host must know of that could not be put right. */
export function warningsOf({ unread, hasListedFacts }: Hindsight): string[] {
  return [
    !hasListedFacts &&
      unread.has('receipt numbers') &&
      'The folder lasting-facts was not beside the backup. Receipt numbers given since will be given again, and revoked links, old addresses and mail to those who opted out may come back.',
    unread.has('calendar feeds') &&
      'Calendar feeds have ended. Whoever had one must make a new address and subscribe again.',
  ].filter((warning) => warning !== false);
}
