import { CALENDAR_REFRESH_MIN, MINUTE_MS } from '@wellness/core';
import { sql, type RawBuilder } from 'kysely';
import pLimit, { type LimitFunction } from 'p-limit';
import { Refusal } from '../base/refusal';
import type { Context } from '../base/runtime/context';
import type { Writer } from '../base/runtime/writePractice';
import type { CalendarRow } from './calendars';
import { readCalendar, type Reader } from './reading';
import { storeReading } from './storeReading';

const AT_ONCE = 12;
/** Limited, so that a host that hangs leaves room for the others. */
const AT_ONCE_PER_HOST = 4;
/** A round starts no reading after this, so that one host's queue cannot hold up the next round. */
const ROUND_MS = 40_000;
/** If a process dies during a reading, another takes it up after this. */
const CLAIM_MS = 3 * MINUTE_MS;
/** No reading is planned this far ahead, so one that is was planned by a clock that has since been set back. */
const FARTHEST_DUE_MS = 2 * CALENDAR_REFRESH_MIN * MINUTE_MS;

const isDue = (now: number): RawBuilder<boolean> =>
  sql`("dueAt" <= ${now} or "dueAt" > ${now + FARTHEST_DUE_MS})`;

export async function refreshCalendar(
  reader: Reader & Writer,
  calendar: CalendarRow,
  stopping: AbortSignal,
): Promise<CalendarRow> {
  const { url, digest } = calendar;
  if (!url) return calendar;
  return storeReading(reader, calendar, await readCalendar(reader, { url, digest }, stopping));
}

/** Of several processes that try this at once, one gets the calendar. */
function claim({ db, now }: Context, id: string): Promise<CalendarRow | undefined> {
  return db
    .updateTable('calendars')
    .set({ dueAt: now() + CLAIM_MS })
    .where('id', '=', id)
    .where(isDue(now()))
    .returningAll()
    .executeTakeFirst();
}

export async function refreshDueCalendars(context: Context, stopping: AbortSignal): Promise<void> {
  const { db } = context;
  const due = await db
    .selectFrom('calendars')
    .innerJoin('practitioners', 'practitioners.id', 'practitionerId')
    .select(['calendars.id', 'host', 'practitionerId'])
    .where(isDue(context.now()))
    .where('deletionRequestedAt', 'is', null)
    .orderBy('dueAt')
    .execute();

  const lastStart = performance.now() + ROUND_MS;
  const refresh = async (id: string, practitionerId: string): Promise<void> => {
    const calendar = !stopping.aborted && performance.now() < lastStart && (await claim(context, id));
    if (calendar) await refreshCalendar({ context, db, practitionerId }, calendar, stopping);
  };
  const shared = pLimit(AT_ONCE);
  const byHost = new Map<string, LimitFunction>();
  const outcomes = await Promise.allSettled(
    due.map(({ id, host, practitionerId }) => {
      const ofHost = byHost.get(host) ?? pLimit(AT_ONCE_PER_HOST);
      byHost.set(host, ofHost);
      return ofHost(() => shared(refresh, id, practitionerId));
    }),
  );
  // A refusal means that the calendar or its account was deleted meanwhile, or that the server is stopping.
  for (const outcome of outcomes)
    if (outcome.status === 'rejected' && !(outcome.reason instanceof Refusal)) throw outcome.reason;
}
