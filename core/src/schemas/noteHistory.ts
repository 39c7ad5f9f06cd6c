import * as z from 'zod';
import { measureRecord } from '../notes/measures';
import { stamped } from './fields';

/** What a note said before a correction. */
export const noteRevisionRecord = stamped.extend({
  noteId: z.guid(),
  clientId: z.guid(),
  body: z.string(),
  measures: z.array(measureRecord),
  writtenAt: z.iso.datetime(),
  replacedAt: z.iso.datetime(),
});
export type NoteRevision = z.infer<typeof noteRevisionRecord>;

/** All that is left of a deleted note. It has the note's id. */
export const deletedNoteRecord = stamped.extend({ clientId: z.guid(), deletedAt: z.iso.datetime() });
