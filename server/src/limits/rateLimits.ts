import { HOUR_MS, MINUTE_MS } from '@wellness/core';
import { hashToken } from '../accounts/secrets';
import type { Context } from '../context';
import { Refusal } from '../http/refusal';

const LIMITS = {
  registerByAddress: { max: 10, windowMs: HOUR_MS },
  signInByAddress: { max: 100, windowMs: 15 * MINUTE_MS },
  signInByAddressAndEmail: { max: 10, windowMs: 15 * MINUTE_MS },
  // High enough that one address, held to the limit above, cannot lock the owner out.
  signInByEmail: { max: 100, windowMs: HOUR_MS },
  resetByAddress: { max: 10, windowMs: HOUR_MS },
  resetByEmail: { max: 5, windowMs: HOUR_MS },
  passwordChangeByAccount: { max: 10, windowMs: 15 * MINUTE_MS },
} as const;

export type LimitName = keyof typeof LIMITS;

// Hashed, so that the table lists no emails or addresses.
const keyOf = (name: LimitName, subject: string): string => hashToken(`${name} ${subject}`);

/** Counts one attempt, and refuses it if it is one too many. The count is stored, so a restart keeps it. */
export async function countAttempt(
  { db, now, settings }: Context,
  name: LimitName,
  subject: string,
): Promise<void> {
  if (!settings.rateLimits) return;
  const { max, windowMs } = LIMITS[name];
  const time = now();
  const { count, resetsAt } = await db.transaction().execute(async (transaction) => {
    await transaction.deleteFrom('rateLimits').where('resetsAt', '<=', time).execute();
    return transaction
      .insertInto('rateLimits')
      .values({ key: keyOf(name, subject), count: 1, resetsAt: time + windowMs })
      .onConflict((conflict) =>
        conflict.column('key').doUpdateSet((column) => ({ count: column('rateLimits.count', '+', 1) })),
      )
      .returningAll()
      .executeTakeFirstOrThrow();
  });
  if (count <= max) return;
  const retryAfterS = Math.ceil((resetsAt - time) / 1000);
  throw new Refusal('rate_limited', `Too many attempts. Try again in ${Math.ceil(retryAfterS / 60)} min.`, {
    retryAfterS,
  });
}

export async function forgetAttempts({ db }: Context, name: LimitName, subject: string): Promise<void> {
  await db.deleteFrom('rateLimits').where('key', '=', keyOf(name, subject)).execute();
}
