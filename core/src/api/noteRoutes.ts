import { idParams } from '../schemas/fields';
import { noteInput, notePatch, notesQuery } from '../schemas/progressNote';
import { givesList, givesRecord, givesWritten } from './recordReplies';
import type { RouteTable } from './routeSpec';

export const noteRoutes = {
  listNotes: {
    method: 'GET',
    path: '/progress-notes',
    summary: 'List a client’s notes, newest first',
    query: notesQuery,
    status: 200,
    ...givesList('progressNotes'),
  },
  getNote: {
    method: 'GET',
    path: '/progress-notes/:id',
    summary: 'Fetch a note',
    params: idParams,
    status: 200,
    ...givesRecord('progressNotes'),
  },
  createNote: {
    method: 'POST',
    path: '/progress-notes',
    summary: 'Add a note',
    body: noteInput,
    status: 201,
    ...givesWritten('progressNotes'),
  },
  updateNote: {
    method: 'PATCH',
    path: '/progress-notes/:id',
    summary: 'Correct a note',
    params: idParams,
    body: notePatch,
    status: 200,
    ...givesWritten('progressNotes'),
    errors: ['version_conflict'],
  },
  deleteNote: {
    method: 'DELETE',
    path: '/progress-notes/:id',
    summary: 'Delete a note',
    params: idParams,
    status: 204,
    removes: 'progressNotes',
  },
} as const satisfies RouteTable;
