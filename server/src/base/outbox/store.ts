import { MINUTE_MS } from '@wellness/core';
import { sql } from 'kysely';
import { integer, nullable, text, type RowOf } from '../database/columns';
import { precompiled } from '../database/precompiled';
import { declareTable, type Database } from '../database/tables';
import type { Write } from '../runtime/write';
import type { Channel, MessageKind } from './messageKind';

const columns = {
  id: text(),
  practitionerId: nullable(text()),
  channel: text<Channel>(),
  /** JSON: the kind's name and its details. */
  message: text(),
  /** Messages of one lane are sent one at a time, in order of position. */
  lane: nullable(text()),
  position: integer(),
  attempts: integer(),
  dueAt: integer(),
  expiresAt: integer(),
};
export type OutboxRow = RowOf<typeof columns>;

declare module '../database/tables' {
  interface Tables {
    outbox: OutboxRow;
  }
}

export const outbox = declareTable({
  name: 'outbox',
  columns,
  // The one exception is the address for a deleted client's last mail. It is kept here so that it is removed with that mail.
  whenClientIsErased: 'holds nothing of a client',
});

// A claim is renewed while its delivery lasts. If the process dies, the message falls due again after this.
export const CLAIM_MS = 2 * MINUTE_MS;

const insertLast = precompiled((db, args: Omit<OutboxRow, 'position' | 'attempts'>) => {
  const { id, practitionerId, channel, message, lane, dueAt, expiresAt } = args;
  const position = sql<number>`(select coalesce(max(position), 0) + 1 from outbox where lane = ${lane})`;
  return db
    .insertInto('outbox')
    .values({ id, practitionerId, channel, message, lane, position, attempts: 0, dueAt, expiresAt });
});

/** Call this in the transaction that causes the message, so that both happen or neither does. */
export async function enqueue<Details extends object>(
  from: { db: Database; now: number; practitionerId?: string; wakeOutbox: () => void },
  { name, channel, lifetimeMs }: MessageKind<Details>,
  details: Details,
  lane: string | null = null,
): Promise<void> {
  await insertLast(from.db, {
    id: crypto.randomUUID(),
    practitionerId: from.practitionerId ?? null,
    channel,
    message: JSON.stringify({ kind: name, ...details }),
    lane,
    dueAt: from.now,
    expiresAt: from.now + lifetimeMs,
  });
  from.wakeOutbox();
}

export interface Room {
  /** How many more messages can be sent at once. */
  total: number;
  perPractice: number;
  /** The practice of each message that is being sent. */
  taken: OutboxRow['practitionerId'][];
}

function fitting(due: Pick<OutboxRow, 'id' | 'practitionerId'>[], room: Room): string[] {
  const taken = [...room.taken];
  const ids = [];
  for (const { id, practitionerId } of due) {
    if (isFull({ ...room, taken }, practitionerId)) continue;
    taken.push(practitionerId);
    ids.push(id);
  }
  return ids;
}

const isFull = ({ taken, perPractice }: Room, practitionerId: string | null): boolean =>
  taken.filter((each) => each === practitionerId).length >= perPractice;

/** Takes due messages for this process. The update checks again that they are due, so only one claim wins. */
export async function claimDue(
  db: Database,
  channel: Channel,
  now: number,
  room: Room,
): Promise<OutboxRow[]> {
  const full = [...new Set(room.taken)].filter((each) => isFull(room, each)).map((each) => each ?? '');
  const due = await db
    .selectFrom('outbox')
    .select(['id', 'practitionerId'])
    .where('channel', '=', channel)
    .where('dueAt', '<=', now)
    .$if(full.length > 0, (query) => query.where(sql`coalesce("practitionerId", '')`, 'not in', full))
    // One that is deferred holds nothing up. One that is due, being sent or to be tried again does.
    .where(
      sql<boolean>`not exists (select 1 from outbox as earlier where earlier.lane = outbox.lane
        and earlier.position < outbox.position and (earlier.attempts > 0 or earlier."dueAt" <= ${now}))`,
    )
    .orderBy('dueAt')
    .limit(room.total)
    .execute();
  const ids = fitting(due, room);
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

export async function defer(db: Database, id: string, dueAt: number, lifetimeMs: number): Promise<void> {
  await db
    .updateTable('outbox')
    .set({ dueAt, attempts: 0, expiresAt: dueAt + lifetimeMs })
    .where('id', '=', id)
    .execute();
}

/** Has a practice's deferred messages looked at again, once what they waited for has happened. */
export async function releaseDeferred({ db, practitionerId, now, wakeOutbox }: Write): Promise<void> {
  await db
    .updateTable('outbox')
    .set({ dueAt: now })
    .where('practitionerId', '=', practitionerId)
    .where('attempts', '=', 0)
    .execute();
  wakeOutbox();
}

export async function removeMessage(db: Database, id: string): Promise<void> {
  await db.deleteFrom('outbox').where('id', '=', id).execute();
}
