import { DAY_MS, HOUR_MS, type SignInReply } from '@wellness/core';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { PractitionerRow } from '../base/database/practitioners';
import { precompiled } from '../base/database/precompiled';
import type { Database, Tables } from '../base/database/tables';
import type { Caller } from '../base/http/handler';
import { Refusal } from '../base/refusal';
import type { Context } from '../base/runtime/context';
import type { Write } from '../base/runtime/write';
import { writePractice } from '../base/runtime/writePractice';
import { hashToken, newToken } from '../base/secrets';
import { getPractitioner, isNew } from './practitioners';
import type { SignOutReason } from './tables';

const ACCESS_LIFETIME_MS = HOUR_MS;
export const REFRESH_LIFETIME_MS = 90 * DAY_MS;

const signedOut = (): Refusal => new Refusal('unauthorized', 'Sign in to continue.');

const WHY_SIGNED_OUT: Record<SignOutReason, string> = {
  password_changed: 'You were signed out because your password was changed.',
  account_deleted: 'This account has been deleted.',
  token_reused: 'You were signed out to be safe: this sign-in was used from two places.',
};

async function refusalOfRefresh({ db }: Context, refreshToken: string): Promise<Refusal> {
  const ended = await db
    .selectFrom('endedSignIns')
    .select('reason')
    .where('refreshHash', '=', hashToken(refreshToken))
    .executeTakeFirst();
  return new Refusal(
    'unauthorized',
    ended ? WHY_SIGNED_OUT[ended.reason] : 'Your sign-in has expired.',
    ended,
  );
}

/** Ends the sign-ins that `sessionIds` selects, and leaves the reason for their devices to find. */
async function endSessions(
  db: Database,
  sessionIds: SelectQueryBuilder<Tables, 'sessions', { id: string }>,
  reason: SignOutReason,
): Promise<void> {
  await db
    .insertInto('endedSignIns')
    .columns(['refreshHash', 'reason', 'createdAt'])
    .expression(
      db
        .selectFrom('tokens')
        .select(['refreshHash', sql.lit(reason).as('reason'), 'createdAt'])
        .where('sessionId', 'in', sessionIds),
    )
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await db.deleteFrom('sessions').where('id', 'in', sessionIds).execute();
}

function tokenFinder(column: 'accessHash' | 'refreshHash', lifetime: number) {
  const select = precompiled((db, args: { hash: string; issuedAfter: number }) =>
    db
      .selectFrom('tokens')
      .innerJoin('sessions', 'sessions.id', 'sessionId')
      .select(['practitionerId', 'sessionId', 'tokens.generation'])
      .where(column, '=', args.hash)
      .where('createdAt', '>', args.issuedAfter),
  );
  return async ({ db, now }: Context, token: string) =>
    (await select(db, { hash: hashToken(token), issuedAfter: now() - lifetime }))[0];
}

const findAccessToken = tokenFinder('accessHash', ACCESS_LIFETIME_MS);
const findRefreshToken = tokenFinder('refreshHash', REFRESH_LIFETIME_MS);

async function issueTokens(
  db: Database,
  practitioner: PractitionerRow,
  grant: { sessionId: string; generation: number; createdAt: number },
): Promise<SignInReply> {
  const [accessToken, refreshToken] = [newToken(), newToken()];
  await db
    .insertInto('tokens')
    .values({ ...grant, accessHash: hashToken(accessToken), refreshHash: hashToken(refreshToken) })
    .execute();
  return { accessToken, refreshToken, practitionerId: practitioner.id, isNew: isNew(practitioner) };
}

export async function authenticate(context: Context, authorization = ''): Promise<Caller> {
  const token = await findAccessToken(context, authorization.replace(/^Bearer +/i, ''));
  if (!token) throw signedOut();
  return token;
}

export async function requireLiveSession({ db }: Context, sessionId: string): Promise<void> {
  if (!(await db.selectFrom('sessions').select('id').where('id', '=', sessionId).executeTakeFirst()))
    throw signedOut();
}

export function startSession(context: Context, { id, passwordHash }: PractitionerRow): Promise<SignInReply> {
  return writePractice({ context, practitionerId: id }, async ({ db, practitioner, now }) => {
    // The password may have been reset while the old one was being checked.
    if (practitioner.passwordHash !== passwordHash) throw signedOut();
    const sessionId = crypto.randomUUID();
    await db
      .insertInto('sessions')
      .values({ id: sessionId, practitionerId: id, generation: 0, passwordChangeHash: null })
      .execute();
    return issueTokens(db, practitioner, { sessionId, generation: 0, createdAt: now });
  });
}

/**
 * A reply can be lost, so a refresh token works until a successor of it is used. Use after that means that
 * two parties hold the sign-in, and ends it.
 */
export async function rotateTokens(context: Context, refreshToken: string): Promise<SignInReply> {
  const token = await findRefreshToken(context, refreshToken);
  if (!token) throw await refusalOfRefresh(context, refreshToken);
  const { practitionerId, sessionId, generation } = token;
  const reply = await context.db.transaction().execute(async (db) => {
    const current = await db
      .updateTable('sessions')
      .set({ generation })
      .where('id', '=', sessionId)
      .where('generation', '<=', generation)
      .returning('id')
      .executeTakeFirst();
    const grant = { sessionId, generation: generation + 1, createdAt: context.now() };
    return current && issueTokens(db, await getPractitioner({ db, practitionerId }), grant);
  });
  if (reply) return reply;
  await endSessions(
    context.db,
    context.db.selectFrom('sessions').select('id').where('id', '=', sessionId),
    'token_reused',
  );
  context.changes.announce(practitionerId);
  throw await refusalOfRefresh(context, refreshToken);
}

export async function endSession(context: Context, refreshToken: string): Promise<void> {
  const token = await findRefreshToken(context, refreshToken);
  if (!token) return;
  await context.db.deleteFrom('sessions').where('id', '=', token.sessionId).execute();
  context.changes.announce(token.practitionerId);
}

/** Ends every way into an account: its sign-ins and its unused reset links. */
export async function endAllSessions(
  { db, practitionerId }: Write,
  reason: SignOutReason,
  except = '',
): Promise<void> {
  const others = db
    .selectFrom('sessions')
    .select('id')
    .where('practitionerId', '=', practitionerId)
    .where('id', '<>', except);
  await endSessions(db, others, reason);
  await db.deleteFrom('passwordResets').where('practitionerId', '=', practitionerId).execute();
}
