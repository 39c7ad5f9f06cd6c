import { HOUR_MS } from '@wellness/core';
import { markDepartedAccounts } from '../backups/erasedAccounts';
import type { Context } from '../context';
import { emptyJournal } from '../database/sqlite';
import type { MessageOf } from '../outbox/messages';
import { enqueue } from '../outbox/store';

// Within the promised day, and late enough for notices to booked clients to outlast a mail outage.
const ERASE_AFTER_MS = 23 * HOUR_MS;

/** Every table that holds anything of a practitioner's cascades from their row. */
export async function eraseDepartedAccounts(context: Context): Promise<void> {
  const now = context.now();
  await markDepartedAccounts(context);
  const erased = await context.db.transaction().execute(async (db) => {
    const rows = await db
      .deleteFrom('practitioners')
      .where('deletionRequestedAt', '<=', now - ERASE_AFTER_MS)
      .returning('email')
      .execute();
    for (const { email } of rows) await enqueue({ db, now }, { kind: 'accountErased', email });
    return rows.length;
  });
  if (erased > 0) await emptyJournal(context.db);
}

export function mailErasureNotice({ mailer }: Context, { email }: MessageOf<'accountErased'>): Promise<void> {
  return mailer({
    to: email,
    subject: 'Your account has been erased',
    text: 'As you asked, your account has been erased, with its clients, appointments and notes. The last backups that hold them are gone within 14 days.',
  });
}
