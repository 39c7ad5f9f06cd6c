import * as z from 'zod';
import { RECORDS, RESOURCES, type Resource, type SchemaOf } from '../records';
import { wholeNumber } from './fields';
import { receiptIssuer } from './paymentSettings';

export const MAX_SYNC_WAIT_S = 25;

const recordLists = z.object(
  Object.fromEntries(RESOURCES.map((resource) => [resource, z.array(RECORDS[resource].schema)])) as {
    [R in Resource]: z.ZodArray<SchemaOf<R>>;
  },
);

export const accountExport = recordLists.extend({ receiptIssuers: z.array(receiptIssuer) });

/** Records and deleted ids, by resource. */
export const recordChanges = z.object({
  changes: recordLists.partial(),
  deleted: z.object(
    Object.fromEntries(RESOURCES.map((resource) => [resource, z.array(z.guid()).optional()])) as {
      [R in Resource]: z.ZodOptional<z.ZodArray<z.ZodGUID>>;
    },
  ),
});
export type RecordChanges = z.infer<typeof recordChanges>;

export const syncQuery = z.object({
  cursor: z.string().max(200).optional(),
  wait: z.coerce
    .number()
    .pipe(wholeNumber(0, MAX_SYNC_WAIT_S, 'seconds'))
    .optional(),
});

export const syncReply = z.object({
  cursor: z.string(),
  hasMore: z.boolean().describe('This is one page of several. Call again with its cursor.'),
  reset: z.boolean().describe('This is the first page of a snapshot.'),
  ...recordChanges.shape,
});
export type SyncReply = z.infer<typeof syncReply>;
