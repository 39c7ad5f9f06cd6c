import { DAY_MS, HOUR_MS } from '@wellness/core';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../../base/runtime/context';
import { readClock } from './steadyClock';

/** No limit, code or message waits longer than this. */
const LONGEST_WAIT_MS = 2 * DAY_MS;
/** No reminder goes out earlier than this before its visit. */
const LONGEST_LEAD_MS = 7 * DAY_MS + HOUR_MS;

/** `latest` is the latest that it can really be, which is after `now` while the clock may be behind. */
function corrections(now: number, latest: number): RawBuilder<unknown>[] {
  const [made, due, reminded] = [latest + HOUR_MS, latest + LONGEST_WAIT_MS, latest + LONGEST_LEAD_MS];
  return [
    sql`delete from "rateLimits" where "resetsAt" > ${now + LONGEST_WAIT_MS}`,
    sql`update outbox set "dueAt" = ${now} where "dueAt" > ${now + LONGEST_WAIT_MS}`,
    sql`delete from "passwordResets" where "expiresAt" > ${due}`,
    sql`delete from "emailCodes" where "expiresAt" > ${due}`,
    ...['tokens', 'endedSignIns', 'manageTokens', 'onlineBookings'].map(
      (table) => sql`update ${sql.table(table)} set "createdAt" = ${now} where "createdAt" > ${made}`,
    ),
    sql`update "formLinks" set "expiresAt" = "expiresAt" - "createdAt" + ${now}, "createdAt" = ${now}
      where "createdAt" > ${made}`,
    sql`update practitioners set "deletionRequestedAt" = ${now} where "deletionRequestedAt" > ${made}`,
    sql`update appointments set "remindedFor" = null, "clientRemindedFor" = null
      where "remindedFor" > ${reminded} or "clientRemindedFor" > ${reminded}`,
  ];
}

const latestAtLastRound = new WeakMap<Context, { now: number; latest: number }>();

/**
 * A clock that was ahead leaves times that will not come for long: a limit that never lifts, a mail that is never
 * due, a token that never ends. They are looked for at the start, and whenever the clock has gone back.
 */
export async function correctTimesAhead(context: Context): Promise<void> {
  const { now, believed } = readClock(context);
  const latest = Math.max(now, believed);
  const last = latestAtLastRound.get(context);
  if (!last || now < last.now || latest < last.latest)
    for (const correction of corrections(now, latest)) await correction.execute(context.db);
  latestAtLastRound.set(context, { now, latest });
}
