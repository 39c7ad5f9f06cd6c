import { MINUTE_MS } from '@wellness/core';
import { precompiled } from '../database/precompiled';
import type { Database, OutboxRow } from '../database/tables';
import { MESSAGE_KINDS, type Channel, type Message } from './messages';

const BATCH = 10;
// Longer than any delivery may take. If the process dies meanwhile, the message then falls due again.
const CLAIM_MS = 2 * MINUTE_MS;

/** Call this in the transaction that causes the message, so that both happen or neither does. */
export async function enqueue(
  from: { db: Database; now: number; practitionerId?: string },
  message: Message,
): Promise<void> {
  const { channel, lifetimeMs } = MESSAGE_KINDS[message.kind];
  await from.db
    .insertInto('outbox')
    .values({
      id: crypto.randomUUID(),
      practitionerId: from.practitionerId ?? null,
      channel,
      message: JSON.stringify(message),
      attempts: 0,
      dueAt: from.now,
      expiresAt: from.now + lifetimeMs,
    })
    .execute();
}

const selectDue = precompiled((db, args: { channel: Channel; now: number }) =>
  db
    .selectFrom('outbox')
    .select('id')
    .where('channel', '=', args.channel)
    .where('dueAt', '<=', args.now)
    .orderBy('dueAt')
    .limit(BATCH),
);

/** Takes due messages for this process. The update checks again that they are due, so only one claim wins. */
export async function claimDue(db: Database, channel: Channel, now: number): Promise<OutboxRow[]> {
  const ids = (await selectDue(db, { channel, now })).map(({ id }) => id);
  if (ids.length === 0) return [];
  return db
    .updateTable('outbox')
    .set((column) => ({ dueAt: now + CLAIM_MS, attempts: column('attempts', '+', 1) }))
    .where('id', 'in', ids)
    .where('dueAt', '<=', now)
    .returningAll()
    .execute();
}

export async function postpone(db: Database, id: string, dueAt: number): Promise<void> {
  await db.updateTable('outbox').set({ dueAt }).where('id', '=', id).execute();
}

export async function removeMessage(db: Database, id: string): Promise<void> {
  await db.deleteFrom('outbox').where('id', '=', id).execute();
}
