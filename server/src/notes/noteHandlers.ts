import { timeOfNote } from '@wellness/core';
import { LIST_END, LIST_START, positionOf } from '../base/database/paging';
import type { Handlers } from '../base/http/handler';
import { LIST_ROWS, listPage } from '../base/http/listPage';
import { writePractice } from '../base/runtime/writePractice';
import { clients } from '../clients/clients';
import { noteRevisions, revisionsOf } from './noteRevisions';
import { measuredNotesAfter, notes, notesBefore } from './notes';
import { addNote, correctNote, withdrawNotes } from './writeNotes';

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
      return notes.recordOf(await correctNote(write, note, call.body));
    }),

  withdrawNotes: (call) =>
    writePractice(call, async (write) => ({ arrivedIds: await withdrawNotes(write, call.body.ids) })),

  async listNoteRevisions(call) {
    const revisions = await revisionsOf(call.db, await notes.get(call, call.params.id));
    return { items: revisions.map(noteRevisions.recordOf) };
  },

  async listMeasures(call) {
    const { id: clientId } = await clients.get(call, call.params.id);
    const { items, nextCursor } = await listPage(call, notes, 'createdAt', () =>
      measuredNotesAfter(call.db, clientId, positionOf(call.query.cursor, LIST_START), LIST_ROWS),
    );
    const measured = items.flatMap((note) =>
      note.measures.map((measure) => ({ ...measure, at: timeOfNote(note), noteId: note.id })),
    );
    return { items: measured.sort((a, b) => Date.parse(a.at) - Date.parse(b.at)), nextCursor };
  },
} satisfies Partial<Handlers>;
