import { isoOf, type Activity } from '@wellness/core';
import { sql } from 'kysely';
import { OwnedTable, type Fields } from '../database/ownedTable';
import { pageAfter, type Position } from '../database/paging';
import { precompiled } from '../database/precompiled';
import type { ActivityRow } from '../database/tables';
import type { Write } from '../sync/writePractice';

export const activity = new OwnedTable('activity', 'activity item');

export function activityOf(row: ActivityRow): Activity {
  const { id, stamp, kind, detail, appointmentId, clientId, actor } = row;
  return { id, stamp, kind, detail, appointmentId, clientId, at: isoOf(row.at), actor, read: !!row.read };
}

export async function recordActivity(
  write: Write,
  event: Omit<Fields<ActivityRow>, 'at' | 'actor' | 'read'>,
): Promise<void> {
  // A new client's booking is the alert, not their record as well.
  const isAlert = write.actor === 'client' && event.appointmentId !== null;
  await activity.insert(write, { ...event, at: write.now, actor: write.actor, read: Number(!isAlert) });
}

export const activitySince = precompiled((db, args: { practitionerId: string; from: number }) =>
  db
    .selectFrom('activity')
    .selectAll()
    .where('practitionerId', '=', args.practitionerId)
    .where('at', '>=', args.from),
);

export const activityPage = precompiled((db, args: Position & { practitionerId: string }) =>
  pageAfter(
    db.selectFrom('activity').selectAll().where('practitionerId', '=', args.practitionerId),
    'at',
    'desc',
    args,
  ),
);

export async function markRead({ db, practitionerId, stamp }: Write, ids?: string[]): Promise<void> {
  if (ids?.length === 0) return;
  const unread = db
    .updateTable('activity')
    .set({ read: 1, stamp })
    .where('practitionerId', '=', practitionerId)
    .where('read', '=', sql.lit(0));
  await (ids ? unread.where('id', 'in', ids) : unread).execute();
}
