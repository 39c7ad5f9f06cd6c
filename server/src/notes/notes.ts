import { isoOf, isoOrNull, type NoteKind } from '@wellness/core';
import { initially, integer, nullable, text } from '../base/database/columns';
import { rowsAfter, type Position } from '../base/database/paging';
import type { Database } from '../base/database/tables';
import type { Write } from '../base/runtime/write';
import { SyncedTable, type SyncedRow } from '../base/synced/syncedTable';
import { clients } from '../clients/clients';
import type { AppointmentRow } from '../schedule/appointments';
import { deletedNotes } from './deletedNotes';
import { lastNoteIdOf } from './lastNote';
import { noteRevisions, revisionsOf } from './noteRevisions';
import { measuresOf } from './storedMeasures';

const columns = {
  clientId: text(),
  appointmentId: nullable(text()),
  kind: initially('written', text<NoteKind>()),
  body: text(),
  measures: nullable(text()),
  version: initially(1, integer()),
  /** A copy of its appointment's start, since devices keep a note for longer than its appointment. */
  visitAt: nullable(integer()),
  createdAt: integer(),
  editedAt: nullable(integer()),
};
export type NoteRow = SyncedRow<typeof columns>;

declare module '../base/database/tables' {
  interface Tables {
    progressNotes: NoteRow;
  }
}

export const notes = new SyncedTable({
  name: 'progressNotes',
  noun: 'note',
  columns,
  createdAt: 'createdAt',
  limit: { rows: 1_000_000 },
  whenClientIsErased: { foundBy: 'clientId', erase: 'row' },
  recordOf: (row) => ({
    id: row.id,
    stamp: row.stamp,
    clientId: row.clientId,
    appointmentId: row.appointmentId,
    kind: row.kind,
    body: row.body,
    measures: measuresOf(row),
    version: row.version,
    visitAt: isoOrNull(row.visitAt),
    createdAt: isoOf(row.createdAt),
    editedAt: isoOrNull(row.editedAt),
  }),
});

/** Newest first. The client must be known to be the caller's. */
export function notesBefore(
  db: Database,
  clientId: string,
  before: Position,
  limit: number,
): Promise<NoteRow[]> {
  const ofClient = db.selectFrom('progressNotes').selectAll().where('clientId', '=', clientId);
  return rowsAfter(ofClient, 'createdAt', before, limit, 'desc').execute();
}

/** A client's notes that have measures, oldest first. The client must be known to be the caller's. */
export function measuredNotesAfter(
  db: Database,
  clientId: string,
  after: Position,
  limit: number,
): Promise<NoteRow[]> {
  const ofClient = db.selectFrom('progressNotes').selectAll().where('clientId', '=', clientId);
  return rowsAfter(ofClient.where('measures', 'is not', null), 'createdAt', after, limit).execute();
}

/** The note that has just become a client's latest may be too old for devices to hold. A new stamp sends it. */
async function resendLastNote(write: Write, clientId: string): Promise<void> {
  const { id } = await write.db.selectNoFrom(lastNoteIdOf(clientId).as('id')).executeTakeFirstOrThrow();
  if (id) await notes.update(write, { id }, {});
}

async function updateNotesOfVisit(write: Write, id: string, changes: Partial<NoteRow>): Promise<void> {
  const attached = await write.db
    .selectFrom('progressNotes')
    .select(['id', 'clientId'])
    .where('appointmentId', '=', id)
    .execute();
  for (const note of attached) await notes.update(write, note, changes);
  if (attached[0]) await resendLastNote(write, attached[0].clientId);
}

/** For an appointment that was given to another client. The notes stay with the client whom they are about. */
export function detachNotes(write: Write, { id }: AppointmentRow): Promise<void> {
  return updateNotesOfVisit(write, id, { appointmentId: null, visitAt: null });
}

/** Gives the notes of an appointment that has moved its new date. */
export function redateNotes(write: Write, { id, startsAt }: AppointmentRow): Promise<void> {
  return updateNotesOfVisit(write, id, { visitAt: startsAt });
}

/** Leaves only that a note was deleted, and when. A restore that repeats a deletion gives its first time. */
export async function deleteNote(write: Write, id: string, deletedAt: number = write.now): Promise<void> {
  const note = await notes.get(write, id);
  const { clientId } = note;
  const revisionIds = (await revisionsOf(write.db, note)).map((revision) => revision.id);
  if (revisionIds.length > 0) await noteRevisions.removeAll(write, revisionIds);
  await notes.removeAll(write, [id]);
  await deletedNotes.insert(write, { clientId, deletedAt }, id);
  const client = await clients.get(write, clientId);
  await clients.update(write, client, { noteCount: client.noteCount - 1 });
  await resendLastNote(write, clientId);
}
