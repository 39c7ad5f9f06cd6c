import * as z from 'zod';
import { measureList, measureRecord } from '../notes/measures';
import { instant, pageQuery, paragraphs, recordId, stamped, version } from './fields';

export const EMPTY_NOTE = 'Write a note first.';
export const MAX_NOTE_LENGTH = 4000;

/** In the order in which they count as a client's latest note. */
export const NOTE_KINDS = ['written', 'imported', 'details'] as const;
export type NoteKind = (typeof NOTE_KINDS)[number];

const noteText = paragraphs(MAX_NOTE_LENGTH, EMPTY_NOTE);

/** A note of text alone. */
export const noteFields = z.object({ body: noteText.min(1, EMPTY_NOTE) });

/** A note of text, measures or both. */
export const noteContentFields = z
  .object({
    body: noteText.default('').describe('Left blank, it states the measures.'),
    measures: measureList.default([]),
  })
  .refine(({ body, measures }) => body !== '' || measures.length > 0, { path: ['body'], error: EMPTY_NOTE });

export const noteInput = noteContentFields.safeExtend({
  id: recordId().optional(),
  clientId: recordId('Choose a client.'),
  appointmentId: recordId().nullish(),
  createdAt: instant().optional().describe('When it was written, if that was before it could be sent.'),
});

export const notePatch = z
  .object({
    body: noteText.describe('A body that is blank, or only states the measures, goes on stating them.'),
    measures: measureList.describe('Replaces them all. Left out, they stay.'),
    version,
  })
  .partial();

export const withdrawalInput = z.object({
  ids: z.array(recordId(), 'List the ids.').max(250, 'Give at most 250 ids.'),
});

export const withdrawalReply = z.object({
  arrivedIds: z
    .array(z.guid())
    .describe('The notes that were stored already. They stay until they are deleted.'),
});

export const notesQuery = pageQuery.extend({ clientId: recordId('Choose a client.') });

export const noteRecord = stamped.extend({
  clientId: z.guid(),
  appointmentId: z.guid().nullable(),
  kind: z
    .enum(NOTE_KINDS)
    .describe('Written here, brought by an import, or details that a merge or an import had no field for.'),
  body: z.string(),
  measures: z.array(measureRecord),
  version: z.int(),
  visitAt: z.iso.datetime().nullable().describe('The start of its appointment.'),
  createdAt: z.iso.datetime(),
  editedAt: z.iso.datetime().nullable().describe('When its text or measures were last corrected.'),
});
export type ProgressNote = z.infer<typeof noteRecord>;

export const measurement = measureRecord.extend({
  at: z.iso.datetime().describe('The start of the note’s visit, or else when the note was written.'),
  noteId: z.guid(),
});
