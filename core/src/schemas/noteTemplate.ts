import * as z from 'zod';
import { flag, paragraphs, recordId, requiredLine, stamped, version } from './fields';

const NO_TEXT = 'Write the text that a note starts with.';

export const noteTemplateFields = z.object({
  name: requiredLine(40, 'Enter a name for the template.'),
  body: paragraphs(2000, NO_TEXT).min(1, NO_TEXT),
  hidden: flag.optional().describe('Not offered for a new note. A preset can be hidden, but not deleted.'),
});

export const noteTemplateInput = noteTemplateFields.extend({ id: recordId().optional() });
export const noteTemplatePatch = noteTemplateFields.partial().extend({ version: version.optional() });

export const noteTemplateRecord = stamped.extend({
  name: z.string(),
  body: z.string(),
  hidden: z.boolean(),
  version: z.int(),
});
export type NoteTemplate = z.infer<typeof noteTemplateRecord>;
