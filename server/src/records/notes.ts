import { isoOf } from '@wellness/core';
import { initially, integer, nullable, text } from '../base/database/columns';
import { LIST_END, rowsAfter, type Position } from '../base/database/paging';
import type { Database } from '../base/database/tables';
import type { Write } from '../base/runtime/writePractice';
import { SyncedTable, type SyncedRow } from '../base/synced/syncedTable';
import { clients } from '../clients/clients';
import type { AppointmentRow } from '../schedule/appointments';

const columns = {
  clientId: text(),
  appointmentId: nullable(text()),
  body: text(),
  version: initially(1, integer()),
  createdAt: integer(),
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
  recordOf: ({ id, stamp, clientId, appointmentId, body, version, createdAt }) => ({
    id,
    stamp,
    clientId,
    appointmentId,
    body,
    version,
    createdAt: isoOf(createdAt),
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

/** For an appointment that was given to another client. The notes stay with the client whom they are about. */
export async function detachNotes(write: Write, { id, clientId }: AppointmentRow): Promise<void> {
  const attached = await write.db
    .selectFrom('progressNotes')
    .select('id')
    .where('clientId', '=', clientId)
    .where('appointmentId', '=', id)
    .execute();
  for (const note of attached) await notes.update(write, note, { appointmentId: null });
}

export async function deleteNote(write: Write, id: string): Promise<void> {
  const { clientId } = await notes.get(write, id);
  await notes.remove(write, id);
  const client = await clients.get(write, clientId);
  await clients.update(write, client, { noteCount: client.noteCount - 1 });
  // The note that is now the latest may be too old for devices to hold. A new stamp sends it to them.
  const [latest] = await notesBefore(write.db, clientId, LIST_END, 1);
  if (latest) await notes.update(write, latest, {});
}
