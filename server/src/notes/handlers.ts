import type { Parsed } from '@wellness/core';
import { appointments } from '../appointments/store';
import { clients } from '../clients/store';
import { LIST_END, pageOf, positionOf } from '../database/paging';
import type { NoteRow } from '../database/tables';
import type { Handlers } from '../http/handler';
import { writePractice, type Write } from '../sync/writePractice';
import { noteOf, notes, notesPage } from './store';

async function addNote(
  write: Write,
  { id, clientId, appointmentId = null, body, createdAt }: Parsed<'createNote', 'body'>,
): Promise<NoteRow> {
  const client = await clients.referencedBy('clientId', write, clientId);
  if (appointmentId) await appointments.referencedBy('appointmentId', write, appointmentId);
  await clients.update(write, client, { noteCount: client.noteCount + 1 });
  // A device whose clock runs ahead must not pin its note to the top, nor have it refused.
  const writtenAt = Math.min(createdAt ? Date.parse(createdAt) : Infinity, write.now);
  return notes.insert(write, { clientId, appointmentId, body, version: 1, createdAt: writtenAt }, id);
}

async function deleteNote(write: Write, id: string): Promise<void> {
  const { clientId } = await notes.get(write, id);
  await notes.remove(write, id);
  const client = await clients.get(write, clientId);
  await clients.update(write, client, { noteCount: client.noteCount - 1 });
  // The note that is now the latest may be too old for devices to hold. A new stamp sends it to them.
  const [latest] = await notesPage(write.db, { clientId, ...LIST_END });
  if (latest) await notes.update(write, latest, {});
}

export const noteHandlers = {
  async listNotes(call) {
    const { id: clientId } = await clients.referencedBy('clientId', call, call.query.clientId);
    return pageOf(
      await notesPage(call.db, { clientId, ...positionOf(call.query.cursor, LIST_END) }),
      (row) => row.createdAt,
      noteOf,
    );
  },

  getNote: async (call) => noteOf(await notes.get(call, call.params.id)),

  createNote: (call) =>
    writePractice(call, async (write) =>
      noteOf(await notes.createOnce(write, call.body.id, () => addNote(write, call.body))),
    ),

  updateNote: (call) =>
    writePractice(call, async (write) => {
      const note = await notes.get(write, call.params.id);
      notes.checkVersion(note, call.body.version);
      return noteOf(await notes.update(write, note, { body: call.body.body, version: note.version + 1 }));
    }),

  deleteNote: (call) => writePractice(call, (write) => deleteNote(write, call.params.id)),
} satisfies Partial<Handlers>;
