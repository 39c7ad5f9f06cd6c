import { DAY_MS, HOUR_MS, MINUTE_MS } from '@wellness/core';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import type { Database } from '../../base/database/tables';
import type { Context } from '../../base/runtime/context';
import type { Settings } from '../../base/settings';

/** A longer gap between two runs of the server may as well be a clock that came up wrong. */
const BELIEVED_GAP_MS = 2 * DAY_MS;
/** A step while it runs is nearly always a machine that slept, or a clock being put right. */
const BELIEVED_STEP_MS = 92 * DAY_MS;
/** A clock that has jumped is believed once the server has run on it for this long. */
const PROOF_MS = 7 * DAY_MS;
const STORE_EVERY_MS = 10 * MINUTE_MS;

export interface ClockReading {
  now: number;
  /** The same as `now`, unless the clock has jumped. It then stays at the last time before the jump. */
  believed: number;
  /** How long the server has run since that jump. */
  provedMs: number;
}

// It is a file, since a restore takes the database back in time.
const fileOf = ({ dataDir }: Settings): string => join(dataDir, 'backups', 'clock.json');

const believing = (now: number): ClockReading => ({ now, believed: now, provedMs: 0 });

function storedReading(settings: Settings): ClockReading | undefined {
  try {
    const { now, believed, provedMs } = JSON.parse(readFileSync(fileOf(settings), 'utf8')) as ClockReading;
    return [now, believed, provedMs].every(Number.isFinite) ? { now, believed, provedMs } : undefined;
  } catch {
    return undefined;
  }
}

function store(settings: Settings, reading: ClockReading): void {
  try {
    mkdirSync(dirname(fileOf(settings)), { recursive: true, mode: 0o700 });
    writeFileSync(fileOf(settings), JSON.stringify(reading), { mode: 0o600 });
  } catch {
    // A full disk must not stop the pruning that would make room on it.
  }
}

/** For a folder that has no reading yet, the latest sign-in tells when the database was last served. */
export async function startClockFrom(db: Database, settings: Settings): Promise<void> {
  if (storedReading(settings)) return;
  const { latest } = await db
    .selectFrom('tokens')
    .select(({ fn }) => fn.max<number | null>('createdAt').as('latest'))
    .executeTakeFirstOrThrow();
  if (latest !== null) store(settings, believing(latest));
}

function readingAfter(last: ClockReading, now: number, believedStepMs: number): ClockReading {
  const step = now - last.now;
  if (Math.abs(now - last.believed) <= BELIEVED_GAP_MS) return believing(now);
  if (last.believed === last.now)
    return step > 0 && step <= believedStepMs
      ? believing(now)
      : { now, believed: last.believed, provedMs: 0 };
  // Time in which the server was stopped proves little.
  const provedMs = last.provedMs + Math.min(Math.max(step, 0), DAY_MS);
  return provedMs >= PROOF_MS ? believing(now) : { now, believed: last.believed, provedMs };
}

const readings = new WeakMap<Context, { last: ClockReading; storedAt: number }>();

export function readClock(context: Context): ClockReading {
  const now = context.now();
  const running = readings.get(context);
  const last = running
    ? readingAfter(running.last, now, BELIEVED_STEP_MS)
    : readingAfter(storedReading(context.settings) ?? believing(now), now, BELIEVED_GAP_MS);
  const isStored = running && Math.abs(now - running.storedAt) < STORE_EVERY_MS;
  if (!isStored) store(context.settings, last);
  readings.set(context, { last, storedAt: isStored ? running.storedAt : now });
  return last;
}

/** A time that has surely passed. Whatever is deleted for its age goes by this. */
export function surelyPassed(context: Context): number {
  const { now, believed } = readClock(context);
  return Math.min(now, believed);
}

/**
 * For work that cannot wait a week for proof, and cannot be taken back: giving up on mail, and on moves that wait for
 * an answer. It waits an hour after a jump of months, which is time enough for most clocks to be put right.
 */
export function hasJustLeapt(context: Context): boolean {
  const { now, believed, provedMs } = readClock(context);
  return now - believed > BELIEVED_STEP_MS && provedMs < HOUR_MS;
}

/** What the log should say about the clock, if anything. */
export function clockWarning(context: Context): string | undefined {
  const { now, believed } = readClock(context);
  if (now === believed) return undefined;
  const [from, to] = [believed, now].map((time) => new Date(time).toISOString());
  return `The clock has jumped from ${from} to ${to}. If that is wrong, put it right. Pruning waits until it has run for 7 days.`;
}
