import type { Parsed } from '@wellness/core';
import { LIST_END, positionOf } from '../base/database/paging';
import type { Handlers } from '../base/http/handler';
import { LIST_ROWS, listPage } from '../base/http/listPage';
import { invalid } from '../base/refusal';
import { writePractice, type Write } from '../base/runtime/writePractice';
import { clients } from '../clients/clients';
import { appointments } from '../schedule/appointments';
import { notes, notesBefore, type NoteRow } from './notes';

async function addNote(
  write: Write,
  { id, clientId, appointmentId, body, createdAt }: Parsed<'createNote', 'body'>,
): Promise<NoteRow> {
  const client = await clients.referencedBy('clientId', write, clientId);
  if (
    appointmentId &&
    (await appointments.referencedBy('appointmentId', write, appointmentId)).clientId !== clientId
  )
    throw invalid({ appointmentId: 'This appointment is another client’s.' });
  await clients.update(write, client, { noteCount: client.noteCount + 1 });
  // A device whose clock runs ahead must not pin its note to the top, nor have it refused.
  const writtenAt = Math.min(createdAt ? Date.parse(createdAt) : Infinity, write.now);
  return notes.insert(write, { clientId, appointmentId, body, createdAt: writtenAt }, id);
}

export const noteHandlers = {
  async listNotes(call) {
    const { id: clientId } = await clients.referencedBy('clientId', call, call.query.clientId);
    return listPage(call, notes, 'createdAt', () =>
      notesBefore(call.db, clientId, positionOf(call.query.cursor, LIST_END), LIST_ROWS),
    );
  },

  getNote: async (call) => notes.recordOf(await notes.get(call, call.params.id)),

  createNote: (call) =>
    writePractice(call, (write) => notes.createOnce(write, call.body.id, () => addNote(write, call.body))),

  updateNote: (call) =>
    writePractice(call, async (write) => {
      const note = await notes.get(write, call.params.id, call.body.version);
      return notes.recordOf(await notes.revise(write, note, call.body));
    }),
} satisfies Partial<Handlers>;
