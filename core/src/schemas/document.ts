import * as z from 'zod';
import type { LocalDate } from '../time/calendar';
import { flag, localDate, recordId } from './fields';

export * from '../text/splitNumber';

const periodFields = {
  from: localDate.nullish().describe('Left out, it starts with the first entry.'),
  to: localDate.optional().describe('Included. Left out, it is today in the practice’s zone.'),
};

export const PERIOD_ORDER = 'The last day cannot be before the first.';

const isInOrder = ({ from, to }: { from?: LocalDate | null; to?: LocalDate }): boolean =>
  !from || !to || from <= to;
const ORDER_FAULT = { path: ['to'], error: PERIOD_ORDER };

export const statementQuery = z.object(periodFields).refine(isInOrder, ORDER_FAULT);

export const documentMailInput = z.object({
  id: recordId().optional(),
  despiteOptOut: flag
    .optional()
    .describe('Send it although the client’s emails are turned off, as when they have asked for it.'),
});

export const statementMailInput = documentMailInput.extend(periodFields).refine(isInOrder, ORDER_FAULT);
