import { DAY_MS } from '@wellness/core';
import { sql, type Expression, type SqlBool } from 'kysely';
import { REFRESH_LIFETIME_MS } from '../accounts/sessions';
import { deleteSome } from '../base/database/batches';
import type { Tables } from '../base/database/tables';
import type { Context } from '../base/runtime/context';
import { UPKEEP } from '../base/runtime/heavyWork';
import { removeOldMailFiles } from '../base/transports/mailer';
import { surelyPassed } from './clock/steadyClock';

// By then a link can do nothing, and what was typed with the booking is no longer shown.
const LINKS_KEPT_MS = 90 * DAY_MS;

// A client's later calls are mailed in the zone of their last accepted booking, so that one stays if it is abroad.
const ACCEPTED = sql`('confirmed', 'completed', 'no_show')`;
const IS_NOT_LAST_ACCEPTED = sql`not exists (
  select 1 from appointments own
  where own.id = "onlineBookings"."appointmentId" and own.status in ${ACCEPTED} and not exists (
    select 1 from appointments later join "onlineBookings" typed on typed."appointmentId" = later.id
    where later."clientId" = own."clientId" and later."startsAt" > own."startsAt" and later.status in ${ACCEPTED}))`;
const IS_IN_OWN_ZONE = sql`("timeZone" is null
  or "timeZone" = (select "timeZone" from practitioners where id = "practitionerId"))`;

/** Rows that nothing reads any more, by table. */
function unreadRows(now: number): [keyof Tables, Expression<SqlBool>][] {
  const longAgo = now - LINKS_KEPT_MS;
  const ofOldVisit = sql<boolean>`"createdAt" <= ${longAgo} and (select "endsAt" from appointments where id = "appointmentId") <= ${longAgo}`;
  return [
    ['rateLimits', sql`"resetsAt" <= ${now}`],
    ['passwordResets', sql`"expiresAt" <= ${now}`],
    ['emailCodes', sql`"expiresAt" <= ${now}`],
    // It stopped working when it expired. The row waits, in case that was by a wrong clock.
    ['formLinks', sql`"expiresAt" <= ${longAgo}`],
    ['endedSignIns', sql`"createdAt" <= ${now - REFRESH_LIFETIME_MS}`],
    ['tokens', sql`"createdAt" <= ${now - REFRESH_LIFETIME_MS}`],
    ['sessions', sql`not exists (select 1 from tokens where "sessionId" = sessions.id)`],
    // In this order, or an earlier booking from abroad could become the last.
    ['onlineBookings', sql`${ofOldVisit} and ${IS_NOT_LAST_ACCEPTED}`],
    ['onlineBookings', sql`${ofOldVisit} and ${IS_IN_OWN_ZONE}`],
    ['manageTokens', ofOldVisit],
  ];
}

export async function pruneUnreadRows(context: Context, stopping: AbortSignal): Promise<void> {
  const { db, heavyWork } = context;
  for (const [table, condition] of unreadRows(surelyPassed(context)))
    await heavyWork.repeat(UPKEEP, () => deleteSome(db, table, condition), stopping);
}

export function pruneMailFiles(context: Context): Promise<void> {
  return removeOldMailFiles(context.settings, context.now() - surelyPassed(context));
}
