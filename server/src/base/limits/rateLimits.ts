import { DAY_MS, HOUR_MS, MINUTE_MS } from '@wellness/core';
import { sql } from 'kysely';
import { integer, text, type RowOf } from '../database/columns';
import { declareTable, type Database } from '../database/tables';
import { rateLimited } from '../refusal';
import { hashToken } from '../secrets';
import type { Settings } from '../settings';

const columns = { key: text(), count: integer(), resetsAt: integer() };

declare module '../database/tables' {
  interface Tables {
    rateLimits: RowOf<typeof columns>;
  }
}

export const rateLimits = declareTable({
  name: 'rateLimits',
  columns,
  whenClientIsErased: 'holds nothing of a client',
});

const LIMITS = {
  registerByAddress: { max: 10, windowMs: HOUR_MS },
  signInByAddress: { max: 100, windowMs: 15 * MINUTE_MS },
  signInByAddressAndEmail: { max: 10, windowMs: 15 * MINUTE_MS },
  // High enough that one address, held to the limit above, cannot lock the owner out.
  signInByEmail: { max: 100, windowMs: HOUR_MS },
  resetByAddress: { max: 10, windowMs: HOUR_MS },
  resetByEmail: { max: 5, windowMs: HOUR_MS },
  passwordCheckByAccount: { max: 10, windowMs: 15 * MINUTE_MS },
  codesByAccount: { max: 10, windowMs: DAY_MS },
  codesByEmail: { max: 10, windowMs: DAY_MS },
  codeGuessesByAccount: { max: 20, windowMs: DAY_MS },
  exportByAccount: { max: 10, windowMs: HOUR_MS },
  csvByAccount: { max: 60, windowMs: HOUR_MS },
  importByAccount: { max: 100, windowMs: HOUR_MS },
  calendarReadsByAccount: { max: 60, windowMs: HOUR_MS },
  feedReadsByFeed: { max: 120, windowMs: HOUR_MS },
  answersByAddress: { max: 60, windowMs: HOUR_MS },
  bookingByAddress: { max: 60, windowMs: HOUR_MS },
  movesByBooking: { max: 5, windowMs: DAY_MS },
  // Mail that visitors cause is counted apart, so that they cannot use up what the practitioner needs.
  visitorMailByPractice: { max: 150, windowMs: DAY_MS },
  visitorMailByRecipient: { max: 20, windowMs: DAY_MS },
  practiceMailByPractice: { max: 300, windowMs: DAY_MS },
  practiceMailByRecipient: { max: 50, windowMs: DAY_MS },
  // Past those two, for changes to visits that are too near to wait.
  urgentMailByPractice: { max: 300, windowMs: DAY_MS },
  urgentMailByRecipient: { max: 20, windowMs: DAY_MS },
  alertMailByPractice: { max: 100, windowMs: DAY_MS },
} as const;

export type LimitName = keyof typeof LIMITS;

/** A context, or a write. Counting inside a write counts only what is committed. */
type Counter = { db: Database; settings: Settings; now: number | (() => number) };

// Hashed, so that the table lists no emails or addresses.
const keyOf = (name: LimitName, subject: string): string => hashToken(`${name} ${subject}`);

/** Counts one attempt, and gives the milliseconds to wait if it is one too many. Counts are stored, so all processes share them. */
export async function waitAfterAttempt(
  { db, now, settings }: Counter,
  name: LimitName,
  subject: string,
): Promise<number> {
  if (!settings.rateLimits) return 0;
  const { max, windowMs } = LIMITS[name];
  const time = typeof now === 'number' ? now : now();
  const unlessExpired = (column: string, step: number) =>
    sql<number>`case when "rateLimits"."resetsAt" <= ${time} then ${sql.ref(`excluded.${column}`)} else ${sql.ref(`rateLimits.${column}`)} + ${sql.lit(step)} end`;
  const { count, resetsAt } = await db
    .insertInto('rateLimits')
    .values({ key: keyOf(name, subject), count: 1, resetsAt: time + windowMs })
    .onConflict((conflict) =>
      conflict
        .column('key')
        .doUpdateSet({ count: unlessExpired('count', 1), resetsAt: unlessExpired('resetsAt', 0) }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
  return count > max ? resetsAt - time : 0;
}

export async function countAttempt(counter: Counter, name: LimitName, subject: string): Promise<void> {
  const waitMs = await waitAfterAttempt(counter, name, subject);
  if (waitMs > 0) throw rateLimited(waitMs);
}

export async function forgetAttempts({ db }: Counter, name: LimitName, subject: string): Promise<void> {
  await db.deleteFrom('rateLimits').where('key', '=', keyOf(name, subject)).execute();
}
