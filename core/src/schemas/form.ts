import * as z from 'zod';
import { stamped } from './fields';

export const formRecord = stamped;
export const formResponseRecord = stamped.extend({
  clientId: z.guid(),
  formId: z.guid(),
  createdAt: z.iso.datetime(),
});
