import { isoOf, type ProgressNote } from '@wellness/core';
import { OwnedTable } from '../database/ownedTable';
import { pageAfter, type Position } from '../database/paging';
import { precompiled } from '../database/precompiled';
import type { NoteRow } from '../database/tables';

export const notes = new OwnedTable('progressNotes', 'note');

export function noteOf({
  id,
  stamp,
  clientId,
  appointmentId,
  body,
  version,
  createdAt,
}: NoteRow): ProgressNote {
  return { id, stamp, clientId, appointmentId, body, version, createdAt: isoOf(createdAt) };
}

/** The client must be known to be the caller's. */
export const notesPage = precompiled((db, args: Position & { clientId: string }) =>
  pageAfter(
    db.selectFrom('progressNotes').selectAll().where('clientId', '=', args.clientId),
    'createdAt',
    'desc',
    args,
  ),
);

/** The notes since a time, and for each client without any, their latest one before it. */
export const recentAndLatestNotes = precompiled((db, args: { practitionerId: string; from: number }) => {
  const latestIds = db
    .selectFrom('clients')
    .where('practitionerId', '=', args.practitionerId)
    .select(({ selectFrom }) =>
      selectFrom('progressNotes as note')
        .select('note.id')
        .whereRef('note.clientId', '=', 'clients.id')
        .orderBy('note.createdAt', 'desc')
        .orderBy('note.id', 'desc')
        .limit(1)
        .as('id'),
    );
  const allNotes = db.selectFrom('progressNotes').selectAll();
  return allNotes
    .where('practitionerId', '=', args.practitionerId)
    .where('createdAt', '>=', args.from)
    .unionAll(allNotes.where('id', 'in', latestIds).where('createdAt', '<', args.from));
});
