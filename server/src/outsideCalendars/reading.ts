import { CALENDAR_PROBLEMS, mergeIntervals, type CalendarProblem, type Interval } from '@wellness/core';
import { createHash } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { getPractitioner } from '../accounts/practitioners';
import { untyped, type Scope } from '../base/database/tables';
import { Refusal } from '../base/refusal';
import type { Context } from '../base/runtime/context';
import { runReader } from '../base/runtime/readerPool';
import { keptSpan } from './busyTimes';
import { download } from './download';
import type { BusyTimesRead } from './read/busyTimes';

/** About a dozen separate busy times a day. It bounds what is stored and synced. */
export const MAX_BUSY_TIMES = 10_000;
const READER_LIMITS = { heapMb: 192, timeMs: 10_000, tooLarge: CALENDAR_PROBLEMS.too_many_events };
const BYTES_PER_STEP = 500_000;
const IDS_PER_QUERY = 500;

export interface TimesRead extends Omit<BusyTimesRead, 'withIds'> {
  /** Titled and untitled together, merged. */
  busy: Interval[];
  digest: string;
}

export interface Reading {
  startedAt: number;
  timeZone: string;
  outcome: TimesRead | { problem: CalendarProblem } | { sameAsBefore: true };
}

export type Reader = Scope & { context: Context };

/** Those of `ids` that are, or once were, the ids of this practice's appointments and classes. */
async function ownAmong({ db, practitionerId }: Scope, ids: string[]): Promise<Set<unknown>> {
  const own = new Set();
  for (let first = 0; first < ids.length; first += IDS_PER_QUERY) {
    // The practice is compared afterwards, so that the database goes by id and not through all its rows.
    const among = (table: string) =>
      untyped(db)
        .selectFrom(table)
        .select(['id', 'practitionerId'])
        .where('id', 'in', ids.slice(first, first + IDS_PER_QUERY));
    const deleted = among('deletions').where('resource', 'in', ['appointments', 'classes']);
    for (const row of await among('appointments').unionAll(among('classes')).unionAll(deleted).execute())
      if (row.practitionerId === practitionerId) own.add(row.id);
  }
  return own;
}

/** It leaves out DTSTAMP, in which Google gives the time of the fetch. Other work goes on between its steps. */
async function digestOf(bytes: Buffer, ...terms: unknown[]): Promise<string> {
  const digest = createHash('sha256').update(JSON.stringify(terms));
  for (let start = 0; start < bytes.length; await nextTurn()) {
    const end = bytes.indexOf('\n', start + BYTES_PER_STEP) + 1 || bytes.length;
    digest.update(bytes.toString('latin1', start, end).replace(/^DTSTAMP:.*/gm, ''), 'latin1');
    start = end;
  }
  return digest.digest('base64url');
}

function asTooManyEvents(error: unknown): { problem: CalendarProblem } {
  if (error instanceof Refusal && error.code === 'too_large') return { problem: 'too_many_events' };
  throw error;
}

/** Fetches a calendar and works out its busy time, less the copies of the practice's own bookings. It stores nothing. */
export async function readCalendar(
  reader: Reader,
  { url, digest: lastDigest }: { url: string; digest?: string | null },
  stopping: AbortSignal,
): Promise<Reading> {
  const { context, practitionerId } = reader;
  const startedAt = context.now();
  const span = keptSpan(startedAt);
  const { timeZone } = await getPractitioner(reader);

  const outcomeOf = async (bytes: Buffer): Promise<Reading['outcome']> => {
    const digest = await digestOf(bytes, span, timeZone);
    if (digest === lastDigest) return { sameAsBefore: true };
    const limits = { ...READER_LIMITS, owner: practitionerId };
    const read = await runReader(context, 'busyTimes', limits, { bytes, span, timeZone }).catch(
      asTooManyEvents,
    );
    if ('problem' in read) return read;
    const { withIds, ...times } = read;
    const own = await ownAmong(
      reader,
      withIds.map(({ id }) => id),
    );
    const others = withIds.filter(({ id }) => !own.has(id));
    const titled = mergeIntervals(times.titled.concat(others.flatMap((event) => event.titled)));
    const untitled = times.untitled.concat(others.flatMap((event) => event.untitled));
    const busy = mergeIntervals(titled.concat(untitled));
    if (busy.length > MAX_BUSY_TIMES) return { problem: 'too_many_events' };
    return { ...times, titled, untitled, busy, digest };
  };
  const file = await download(url, context.settings.calendarHosts, stopping);
  return { startedAt, timeZone, outcome: 'problem' in file ? file : await outcomeOf(file.bytes) };
}
