import * as z from 'zod';
import { clearable, line, recordId, stamped, version, wholeMinuteInstant } from './fields';

const timeOffFields = z.object({
  startsAt: wholeMinuteInstant('Choose when it starts.'),
  endsAt: wholeMinuteInstant('Choose when it ends.'),
  reason: clearable(line(200)),
});

export const timeOffInput = timeOffFields
  .extend({ id: recordId().optional() })
  .refine(({ startsAt, endsAt }) => !(Date.parse(endsAt) <= Date.parse(startsAt)), {
    path: ['endsAt'],
    error: 'Time off must end after it starts.',
  });

export const timeOffPatch = timeOffFields.partial().extend({ version: version.optional() });

export const timeOffRecord = stamped.extend({
  startsAt: z.iso.datetime(),
  endsAt: z.iso.datetime(),
  reason: z.string().nullable(),
  version: z.int(),
});
export type TimeOff = z.infer<typeof timeOffRecord>;
