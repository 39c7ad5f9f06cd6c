import { DAY_MS, HOUR_MS } from '@wellness/core';
import { sql } from 'kysely';
import { deleteSome } from '../base/database/batches';
import { emptyJournal } from '../base/database/journal';
import type { MessageKind } from '../base/outbox/messageKind';
import { enqueue } from '../base/outbox/store';
import type { Context } from '../base/runtime/context';
import { UPKEEP } from '../base/runtime/heavyWork';
import type { Write } from '../base/runtime/write';
import { writePractice } from '../base/runtime/writePractice';
import { removeMailFilesOf } from '../base/transports/mailer';
import { upcomingAppointments } from '../schedule/appointments';
import { changeStatus } from '../schedule/changeStatus';
import { ALL_TABLES } from '../sync/allTables';
import { markClosedAccounts } from './backups/erasedAccounts';

// Within the promised day, and late enough for notices to booked clients to outlast a mail outage.
const ERASE_AFTER_MS = 23 * HOUR_MS;
const CANCELLATIONS_PER_STEP = 20;

export const accountErasedMail: MessageKind<{ email: string }> = {
  name: 'accountErased',
  channel: 'mail',
  lifetimeMs: 3 * DAY_MS,
  send: ({ mailer }, { email }) =>
    mailer({
      to: email,
      erasedWith: [],
      subject: 'Your account has been erased',
      text: 'As you asked, the account that you deleted has been erased, with its clients, appointments and notes. The last backups that hold them are gone within 14 days.',
    }),
};

export function cancelUpcomingOfClosed(
  context: Context,
  practitionerId: string,
  stopping?: AbortSignal,
): Promise<void> {
  const cancelSome = async (write: Write): Promise<boolean> => {
    const upcoming = await upcomingAppointments(
      write,
      'practitionerId',
      practitionerId,
      CANCELLATIONS_PER_STEP,
    );
    for (const appointment of upcoming) await changeStatus(write, appointment, { status: 'cancelled' });
    return upcoming.length === CANCELLATIONS_PER_STEP;
  };
  return context.heavyWork.repeat(
    practitionerId,
    () => writePractice({ context, practitionerId, evenIfClosed: true }, cancelSome),
    stopping,
  );
}

/** The practitioner's own row goes last, so an erasure that was cut short is taken up again. */
async function eraseAccount(context: Context, practitionerId: string, stopping: AbortSignal): Promise<void> {
  // A table without this column refers to one that has it, and goes by cascade.
  for (const { name } of ALL_TABLES.filter(({ columns }) => 'practitionerId' in columns).toReversed()) {
    const theirs = sql<boolean>`"practitionerId" = ${practitionerId}`;
    await context.heavyWork.repeat(UPKEEP, () => deleteSome(context.db, name, theirs), stopping);
  }
  await removeMailFilesOf(context.settings, [practitionerId]);
  await context.db.transaction().execute(async (db) => {
    const erased = await db
      .deleteFrom('practitioners')
      .where('id', '=', practitionerId)
      .returning('erasureNoticeTo')
      .executeTakeFirst();
    const email = erased?.erasureNoticeTo;
    if (email) await enqueue({ ...context, db, now: context.now() }, accountErasedMail, { email });
  });
  await emptyJournal(context.db);
}

export async function eraseClosedAccounts(context: Context, stopping: AbortSignal): Promise<void> {
  await markClosedAccounts(context);
  const closed = await context.db
    .selectFrom('practitioners')
    .select(['id', 'deletionRequestedAt'])
    .where('deletionRequestedAt', 'is not', null)
    .execute();
  for (const { id, deletionRequestedAt } of closed) {
    // The request does this too, but the process may have died in the middle.
    await cancelUpcomingOfClosed(context, id, stopping);
    if (Number(deletionRequestedAt) <= context.now() - ERASE_AFTER_MS)
      await eraseAccount(context, id, stopping);
  }
}
