import * as z from 'zod';
import { party } from './appointment';
import { recordId, stamped } from './fields';

export const activityRecord = stamped.extend({
  kind: z.enum(['booked', 'changed', 'cancelled', 'completed', 'client_added']),
  detail: z
    .enum([
      'requested',
      'moved',
      'move_requested',
      'move_withdrawn',
      'move_lapsed',
      'details_added',
      'accepted',
      'declined',
      'no_show',
    ])
    .nullable()
    .describe('Narrows the kind, to what happened then. `moved` is a move that was made.'),
  appointmentId: z.guid().nullable(),
  clientId: z.guid().nullable(),
  at: z.iso.datetime(),
  startsAt: z.iso.datetime().nullable().describe('The appointment’s start as it was then.'),
  previousStartsAt: z.iso.datetime().nullable().describe('Where a move was from.'),
  visits: z
    .int()
    .nullable()
    .describe('If one action did the same to several of a client’s visits: how many.'),
  actor: party.describe('What a client did is an alert, and starts unread.'),
  read: z.boolean(),
});
export type Activity = z.infer<typeof activityRecord>;

export const readInput = z.object({
  ids: z.array(recordId()).max(500, 'Send at most 500 ids.').optional().describe('Left out, all are marked.'),
});
