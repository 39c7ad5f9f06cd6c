import * as z from 'zod';
import { stamped } from './fields';

export const activityRecord = stamped.extend({
  kind: z.enum(['booked', 'changed', 'cancelled', 'completed', 'client_added']),
  detail: z
    .enum(['requested', 'moved', 'accepted', 'declined', 'no_show'])
    .nullable()
    .describe('Narrows the kind.'),
  appointmentId: z.guid().nullable(),
  clientId: z.guid().nullable(),
  at: z.iso.datetime(),
});
export type Activity = z.infer<typeof activityRecord>;
