import { isoOf, isoOrNull, type Activity, type Party } from '@wellness/core';
import { sql } from 'kysely';
import { flagColumn, integer, nullable, text, type NewRow } from '../base/database/columns';
import type { Write } from '../base/runtime/write';
import { SyncedTable, type SyncedRow } from '../base/synced/syncedTable';

const columns = {
  kind: text<Activity['kind']>(),
  detail: nullable(text<NonNullable<Activity['detail']>>()),
  actor: text<Party>(),
  read: flagColumn(true),
  appointmentId: nullable(text()),
  clientId: nullable(text()),
  at: integer(),
  startsAt: nullable(integer()),
  previousStartsAt: nullable(integer()),
  visits: nullable(integer()),
};
export type ActivityRow = SyncedRow<typeof columns>;

declare module '../base/database/tables' {
  interface Tables {
    activity: ActivityRow;
  }
}

export const activity = new SyncedTable({
  name: 'activity',
  noun: 'activity item',
  columns,
  createdAt: 'at',
  limit: { rows: 2_000_000, dropsOldest: true },
  whenClientIsErased: { foundBy: 'clientId', erase: ['clientId'] },
  recordOf: (row) => ({
    id: row.id,
    stamp: row.stamp,
    kind: row.kind,
    detail: row.detail,
    appointmentId: row.appointmentId,
    clientId: row.clientId,
    at: isoOf(row.at),
    startsAt: isoOrNull(row.startsAt),
    previousStartsAt: isoOrNull(row.previousStartsAt),
    visits: row.visits,
    actor: row.actor,
    read: !!row.read,
  }),
});

export async function recordActivity(
  write: Write,
  item: Omit<NewRow<typeof columns>, 'at' | 'actor'>,
): Promise<void> {
  // Alert once: a new client's booking already tells the practitioner about that client.
  const isAlert = write.actor === 'client' && !!item.appointmentId;
  await activity.insert(write, { ...item, at: write.now, actor: write.actor, read: !isAlert });
}

export async function markRead({ db, practitionerId, stamp }: Write, ids?: string[]): Promise<void> {
  if (ids?.length === 0) return;
  const unread = db
    .updateTable('activity')
    .set({ read: 1, stamp })
    .where('practitionerId', '=', practitionerId)
    .where('read', '=', sql.lit(0));
  await (ids ? unread.where('id', 'in', ids) : unread).execute();
}
