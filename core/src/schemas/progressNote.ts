import * as z from 'zod';
import { instant, pageQuery, paragraphs, recordId, stamped, version } from './fields';

export const noteFields = z.object({
  body: paragraphs(4000, 'Write a note first.').min(1, 'Write a note first.'),
});

export const noteInput = noteFields.extend({
  id: recordId().optional(),
  clientId: recordId('Choose a client.'),
  appointmentId: recordId().nullish(),
  createdAt: instant().optional().describe('When it was written, if that was before it could be sent.'),
});

export const notePatch = noteFields.extend({ version: version.optional() });
export const notesQuery = pageQuery.extend({ clientId: recordId('Choose a client.') });

export const noteRecord = stamped.extend({
  clientId: z.guid(),
  appointmentId: z.guid().nullable(),
  body: z.string(),
  version: z.int(),
  createdAt: z.iso.datetime(),
});
export type ProgressNote = z.infer<typeof noteRecord>;
