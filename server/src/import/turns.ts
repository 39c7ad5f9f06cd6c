import { sql } from 'kysely';
import { setTimeout as sleep } from 'node:timers/promises';
import pLimit from 'p-limit';
import { isPostgres } from '../base/database/postgres';
import { rateLimited, Refusal } from '../base/refusal';
import type { Context } from '../base/runtime/context';

// Each holds a file's rows in memory, and on PostgreSQL a connection.
const IMPORTS_AT_ONCE = 4;
const MAX_CALLS_PER_PRACTICE = 5;
const RETRY_MS = 200;
/** Sets these advisory locks apart from any others. */
const LOCK_SPACE = 16;

interface Turns {
  shared: ReturnType<typeof pLimit>;
  busy: Set<string>;
  calls: Map<string, number>;
}

const turnsByServer = new WeakMap<Context, Turns>();

function turnsOf(context: Context): Turns {
  if (!turnsByServer.has(context))
    turnsByServer.set(context, { shared: pLimit(IMPORTS_AT_ONCE), busy: new Set(), calls: new Map() });
  return turnsByServer.get(context)!;
}

export function requireServing({ changes }: Context): void {
  if (changes.closed) throw new Refusal('unavailable', 'The server is restarting. Try again in a moment.');
}

/** Counts a call for as long as its work lasts, which can be longer than its caller waits. */
export async function admitted<Result>(
  context: Context,
  practitionerId: string,
  work: () => Promise<Result>,
): Promise<Result> {
  const { calls } = turnsOf(context);
  const count = (step: number): void => {
    const left = (calls.get(practitionerId) ?? 0) + step;
    if (left > 0) calls.set(practitionerId, left);
    else calls.delete(practitionerId);
  };
  if (calls.get(practitionerId) === MAX_CALLS_PER_PRACTICE)
    throw rateLimited(60_000, 'Other imports are under way.');
  count(1);
  return work().finally(() => count(-1));
}

/** PostgreSQL frees the lock when its process dies. SQLite has only one process. */
function withSessionLock<Result>(
  { db }: Context,
  practitionerId: string,
  work: () => Promise<Result>,
): Promise<[Result] | []> {
  if (!isPostgres(db)) return work().then((result) => [result]);
  const key = sql`${sql.lit(LOCK_SPACE)}, hashtext(${practitionerId})`;
  return db.connection().execute(async (session) => {
    const { rows } = await sql<{ got: boolean }>`select pg_try_advisory_lock(${key}) as got`.execute(session);
    if (!rows[0]?.got) return [];
    try {
      return [await work()];
    } finally {
      // This fails only on a lost connection, which has freed the lock.
      await sql`select pg_advisory_unlock(${key})`.execute(session).catch(() => {});
    }
  });
}

/**
 * Runs `work` unless any process is importing or undoing for the practice, and gives its result in a list. So
 * whoever gets here and finds an unfinished import knows that it is dead.
 */
export async function ifFree<Result>(
  context: Context,
  practitionerId: string,
  work: () => Promise<Result>,
): Promise<[Result] | []> {
  const { shared, busy } = turnsOf(context);
  if (busy.has(practitionerId)) return [];
  busy.add(practitionerId);
  return shared(() => withSessionLock(context, practitionerId, work)).finally(() =>
    busy.delete(practitionerId),
  );
}

export async function whenFree<Result>(
  context: Context,
  practitionerId: string,
  work: () => Promise<Result>,
): Promise<Result> {
  for (;;) {
    requireServing(context);
    const done = await ifFree(context, practitionerId, work);
    if (done.length === 1) return done[0];
    await sleep(RETRY_MS);
  }
}
