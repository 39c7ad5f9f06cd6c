import * as z from 'zod';
import { flag, localDate, pageQuery, recordId, requiredLine, stamped, version, wholeNumber } from './fields';
import { visitPrice } from './service';

export const packFields = z.object({
  name: requiredLine(80, 'Enter a name for the pack.'),
  visits: wholeNumber(1, 1000, 'visits'),
  priceMinor: visitPrice,
  serviceIds: z
    .array(recordId(), 'List the services.')
    .max(200, 'This is more than a practice has.')
    .nullish()
    .describe('Null or empty, it serves for any service.'),
  expiresOn: localDate.nullish().describe('The last day on which a visit can use it.'),
});

export const packInput = packFields.extend({
  id: recordId().optional(),
  clientId: recordId('Choose a client.'),
  opening: flag
    .optional()
    .describe(
      'It was sold before, and `visits` is what is left of it. Its price is neither owed nor income.',
    ),
  taxed: flag.optional().describe('Left out, it is taxed unless none of its services is.'),
});

export const packPatch = packFields.extend({ visits: wholeNumber(0, 1000, 'visits'), version }).partial();

export const packsQuery = pageQuery.extend({ clientId: recordId().optional() });

export const packRecord = stamped.extend({
  clientId: z.guid().nullable().describe('Null, as the name, once the client has been deleted.'),
  name: z.string().nullable(),
  visits: z.int(),
  visitsLeft: z.int().describe('It keeps its unused visits when it expires.'),
  priceMinor: z.int().describe('Lowered by refunds.'),
  paidMinor: z.int(),
  currency: z.string(),
  serviceIds: z.array(z.guid()).nullable(),
  expiresOn: z.iso.date().nullable(),
  opening: z.boolean(),
  taxed: z.boolean(),
  version: z.int(),
  createdAt: z.iso.datetime(),
});
export type Pack = z.infer<typeof packRecord>;
