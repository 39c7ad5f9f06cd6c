import { isoOf, type Activity } from '@wellness/core';
import { OwnedTable, type Fields } from '../database/ownedTable';
import { pageAfter, type Position } from '../database/paging';
import { precompiled } from '../database/precompiled';
import type { ActivityRow } from '../database/tables';
import type { Write } from '../sync/writePractice';

export const activity = new OwnedTable('activity', 'activity item');

export function activityOf(row: ActivityRow): Activity {
  const { id, stamp, kind, detail, appointmentId, clientId } = row;
  return { id, stamp, kind, detail, appointmentId, clientId, at: isoOf(row.at) };
}

export async function recordActivity(write: Write, event: Omit<Fields<ActivityRow>, 'at'>): Promise<void> {
  await activity.insert(write, { ...event, at: write.now });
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
