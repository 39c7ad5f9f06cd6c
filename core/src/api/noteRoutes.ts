import { idParams, listOf, pageQuery } from '../schemas/fields';
import { noteRevisionRecord } from '../schemas/noteHistory';
import { noteTemplateInput, noteTemplatePatch, noteTemplateRecord } from '../schemas/noteTemplate';
import {
  measurement,
  noteInput,
  notePatch,
  notesQuery,
  withdrawalInput,
  withdrawalReply,
} from '../schemas/progressNote';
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
    summary: 'Correct a note, keeping what it said before',
    params: idParams,
    body: notePatch,
    status: 200,
    ...givesWritten('progressNotes'),
    errors: ['version_conflict'],
  },
  deleteNote: {
    method: 'DELETE',
    path: '/progress-notes/:id',
    summary: 'Delete a note and its revisions',
    params: idParams,
    status: 204,
    removes: 'progressNotes',
  },
  withdrawNotes: {
    method: 'POST',
    path: '/progress-notes/withdrawals',
    summary:
      'Give up the ids of notes that may still be on their way, so that a late request cannot add them',
    body: withdrawalInput,
    status: 200,
    reply: withdrawalReply,
  },
  listNoteRevisions: {
    method: 'GET',
    path: '/progress-notes/:id/revisions',
    summary: 'List what a note said before each correction, newest first',
    params: idParams,
    status: 200,
    reply: listOf(noteRevisionRecord),
  },
  listMeasures: {
    method: 'GET',
    path: '/clients/:id/measures',
    summary: 'List the measures in a client’s notes, oldest first',
    params: idParams,
    query: pageQuery,
    status: 200,
    reply: listOf(measurement),
  },
  listNoteTemplates: {
    method: 'GET',
    path: '/note-templates',
    summary: 'List note templates, with the presets that sync leaves out until they are edited',
    status: 200,
    reply: listOf(noteTemplateRecord),
  },
  createNoteTemplate: {
    method: 'POST',
    path: '/note-templates',
    summary: 'Add a note template',
    body: noteTemplateInput,
    status: 201,
    ...givesWritten('noteTemplates'),
  },
  updateNoteTemplate: {
    method: 'PATCH',
    path: '/note-templates/:id',
    summary: 'Change or hide a note template, or a preset',
    params: idParams,
    body: noteTemplatePatch,
    status: 200,
    ...givesWritten('noteTemplates'),
    errors: ['version_conflict'],
  },
  deleteNoteTemplate: {
    method: 'DELETE',
    path: '/note-templates/:id',
    summary: 'Delete a note template',
    params: idParams,
    status: 204,
    removes: 'noteTemplates',
  },
} as const satisfies RouteTable;
