import type * as z from 'zod';
import type { Phrase } from '.';

/** Words for a client the two faults that any text field can have. Another fault is the field's own. */
export function faultOfText(issue: z.core.$ZodIssue | undefined, own: Phrase): Phrase {
  if (issue?.code === 'too_big' && issue.origin === 'string')
    return (say) => say('field.tooLong', { most: Number(issue.maximum) });
  return issue?.code === 'custom' && issue.params?.isUnstorable ? (say) => say('field.hiddenCharacter') : own;
}
