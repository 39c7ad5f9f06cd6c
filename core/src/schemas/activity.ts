import * as z from 'zod';
import { stamped } from './fields';

export const activityRecord = stamped.extend({
  kind: z.enum(['booked', 'cancelled', 'client_added']),
  appointmentId: z.guid().nullable(),
  clientId: z.guid().nullable(),
  at: z.iso.datetime(),
});
export type Activity = z.infer<typeof activityRecord>;
