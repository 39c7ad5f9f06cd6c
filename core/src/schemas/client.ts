import * as z from 'zod';
import { clearable, email, phone, recordId, requiredLine, stamped } from './fields';

export const clientFields = z.object({
  fullName: requiredLine(100, 'Enter the client’s name.'),
  phone: clearable(phone),
  email: clearable(email),
});

export const clientInput = clientFields.extend({ id: recordId().optional() });

export const clientRecord = stamped.extend({
  fullName: z.string(),
  phone: z.string().nullable(),
  email: z.string().nullable(),
  version: z.int(),
  createdAt: z.iso.datetime(),
});
export type Client = z.infer<typeof clientRecord>;
