import * as z from 'zod';
import { flag, localDate, recordId } from './fields';
import { daysInOrder } from './income';

const periodFields = {
  from: localDate.nullish().describe('Left out, it starts with the first entry.'),
  to: localDate.optional().describe('Included. Left out, it is today in the practice’s zone.'),
};

export const statementQuery = z.object(periodFields).check(daysInOrder);

export const documentMailInput = z.object({
  id: recordId().optional(),
  despiteOptOut: flag
    .optional()
    .describe('Send it although the client’s emails are turned off, as when they have asked for it.'),
});

export const formMailInput = documentMailInput.extend({ clientId: recordId('Choose a client.') });

export const statementMailInput = documentMailInput.extend(periodFields).check(daysInOrder);
