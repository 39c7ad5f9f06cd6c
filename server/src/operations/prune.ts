import { DAY_MS } from '@wellness/core';
import { sql, type Expression, type SqlBool } from 'kysely';
import { REFRESH_LIFETIME_MS } from '../accounts/sessions';
import { deleteSome } from '../base/database/batches';
import type { Tables } from '../base/database/tables';
import type { Context } from '../base/runtime/context';

// By then a link can do nothing, and what was typed with the booking has no other reader.
const LINKS_KEPT_MS = 90 * DAY_MS;

/** Rows that nothing reads any more, by table. */
function unreadRows(now: number): [keyof Tables, Expression<SqlBool>][] {
  const longAgo = now - LINKS_KEPT_MS;
  const ofOldVisit = sql<boolean>`"createdAt" <= ${longAgo} and (select "endsAt" from appointments where id = "appointmentId") <= ${longAgo}`;
  return [
    ['rateLimits', sql`"resetsAt" <= ${now}`],
    ['passwordResets', sql`"expiresAt" <= ${now}`],
    ['emailCodes', sql`"expiresAt" <= ${now}`],
    ['formLinks', sql`"expiresAt" <= ${now}`],
    ['endedSignIns', sql`"createdAt" <= ${now - REFRESH_LIFETIME_MS}`],
    ['tokens', sql`"createdAt" <= ${now - REFRESH_LIFETIME_MS}`],
    ['sessions', sql`not exists (select 1 from tokens where "sessionId" = sessions.id)`],
    ['onlineBookings', ofOldVisit],
    ['manageTokens', ofOldVisit],
  ];
}

export async function pruneUnreadRows({ db, now, heavyWork }: Context, stopping: AbortSignal): Promise<void> {
  for (const [table, condition] of unreadRows(now()))
    await heavyWork.repeat('pruning', () => deleteSome(db, table, condition), stopping);
}
