import type * as z from 'zod';
import { RECORDS, type RecordOf, type Resource, type SchemaOf } from '../records';
import { listOf } from '../schemas/fields';
import { recordChanges, type RecordChanges } from '../schemas/sync';

// A route names its resource once, so that the reply's schema and the table that the app puts it in cannot differ.

const otherChanges = recordChanges.partial().shape;

export function givesRecord<R extends Resource>(stores: R): { stores: R; reply: SchemaOf<R> } {
  return { stores, reply: RECORDS[stores].schema };
}

export function givesList<R extends Resource>(
  stores: R,
): { stores: R; reply: z.ZodType<{ items: RecordOf<R>[]; nextCursor?: string }> } {
  const record: z.ZodObject = RECORDS[stores].schema;
  return { stores, reply: listOf(record) as never };
}

/** The records that were written, as `items`. */
export function givesWrittenList<R extends Resource>(
  stores: R,
): { stores: R; reply: z.ZodType<{ items: RecordOf<R>[] } & Partial<RecordChanges>> } {
  const record: z.ZodObject = RECORDS[stores].schema;
  return { stores, reply: listOf(record).extend(otherChanges) as never };
}

/** The record that was written, with `changes` and `deleted` beside it if the write touched others too. */
export function givesWritten<R extends Resource>(
  stores: R,
): { stores: R; reply: z.ZodType<RecordOf<R> & Partial<RecordChanges>> } {
  const record: z.ZodObject = RECORDS[stores].schema;
  return { stores, reply: record.extend(otherChanges) as never };
}
