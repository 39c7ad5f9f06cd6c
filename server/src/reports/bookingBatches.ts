import type { Interval } from '@wellness/core';
import type { SelectQueryBuilder } from 'kysely';
import { createHash } from 'node:crypto';
import { getPractitioner } from '../accounts/practitioners';
import { ALL_TIME, batchesOf, type SteppedScope } from './batches';

/** A million of these take 8 MB, a tenth of what their ids would. */
const fingerprintOf = ({ id }: { id: string }): number =>
  createHash('sha256').update(id).digest().readUIntBE(0, 6);

/**
 * The appointments or classes that start within a span, each once, though they are moved during the reading. They
 * come in order of start, and then those that were moved to a time that the reading had passed.
 */
export async function* bookingBatchesOf<
  Schema,
  Name extends keyof Schema,
  Row extends { id: string; stamp: number; startsAt: number },
>(scope: SteppedScope, query: SelectQueryBuilder<Schema, Name, Row>, span: Interval): AsyncGenerator<Row[]> {
  const { changeCounter: began } = await getPractitioner(scope);
  const given: number[] = [];
  const withoutRepeats = (rows: Row[]): Row[] => {
    const fresh = new Map(rows.map((row) => [fingerprintOf(row), row]));
    if (rows.some(({ stamp }) => stamp > began)) for (const fingerprint of given) fresh.delete(fingerprint);
    given.push(...fresh.keys());
    return [...fresh.values()];
  };
  for await (const rows of batchesOf(scope, query, 'startsAt', span)) yield withoutRepeats(rows);
  for await (const rows of batchesOf(scope, query, 'stamp', { ...ALL_TIME, start: began + 1 }))
    yield withoutRepeats(rows.filter(({ startsAt }) => startsAt >= span.start && startsAt < span.end));
}
