import {
  CALENDAR_REFRESH_MIN,
  commonIntervals,
  mergeIntervals,
  MINUTE_MS,
  type Interval,
} from '@wellness/core';
import { isDeepStrictEqual } from 'node:util';
import type { Scope } from '../base/database/tables';
import type { Write } from '../base/runtime/write';
import { writePractice, type Writer } from '../base/runtime/writePractice';
import { keptSpan, PERIOD_MS, replaceTimes, timesOfCalendar } from './busyTimes';
import { calendars, type CalendarRow } from './calendars';
import { copiedTimesIn } from './copies';
import { coveredAfterChange, type Covered } from './covered';
import { timesWithout } from './intervals';
import { MAX_BUSY_TIMES, type Reading } from './reading';

interface State extends Pick<CalendarRow, 'problem' | 'brokenEvents' | 'acceptedBroken'> {
  times: Interval[];
}

async function stateOf(scope: Scope, calendar: CalendarRow): Promise<State> {
  const { id, problem, brokenEvents, acceptedBroken } = calendar;
  return { problem, brokenEvents, acceptedBroken, times: await timesOfCalendar(scope, id) };
}

/** Time is freed only by a reading that is whole: an event that has become unreadable may still take place. */
function stateRead(before: State, { outcome, startedAt }: Reading): State {
  if ('sameAsBefore' in outcome) return before;
  if ('problem' in outcome) return { ...before, problem: outcome.problem };
  const { busy, brokenEvents } = outcome;
  if (brokenEvents <= before.acceptedBroken)
    return { problem: null, brokenEvents, acceptedBroken: brokenEvents, times: busy };
  const times = commonIntervals(mergeIntervals(before.times.concat(busy)), [keptSpan(startedAt)]);
  if (times.length > MAX_BUSY_TIMES) return { ...before, problem: 'too_many_events' };
  return { ...before, problem: 'broken_events', brokenEvents, times };
}

const isWeeksApart = (one: number, other: number): boolean => Math.abs(one - other) > PERIOD_MS;

/** When the clock last leapt, if it has not run on for four weeks since. Until it has, it may yet be corrected. */
function recentLeapOf({ readAt, clockLeaptAt }: CalendarRow, { startedAt }: Reading): number | null {
  if (isWeeksApart(startedAt, readAt)) return startedAt;
  return clockLeaptAt === null || isWeeksApart(startedAt, clockLeaptAt) ? null : clockLeaptAt;
}

/** While the clock is in doubt, the times outside the span that was read may be the coming ones, so they stay. */
function stateAfter(calendar: CalendarRow, before: State, reading: Reading): State {
  const state = stateRead(before, reading);
  if (recentLeapOf(calendar, reading) === null) return state;
  const unread = timesWithout(before.times, [keptSpan(reading.startedAt)]);
  return { ...state, times: mergeIntervals(state.times.concat(unread)) };
}

/** Which bookings clash once the calendar's times have changed, and which times are only copies of bookings. */
async function clashesAfter(
  write: Write,
  calendar: CalendarRow,
  reading: Reading,
  { before, times }: Record<'before' | 'times', Interval[]>,
): Promise<Partial<CalendarRow>> {
  const { outcome } = reading;
  const copiedBefore: Interval[] = JSON.parse(calendar.copiedTimes);
  const coveredBefore: Covered = JSON.parse(calendar.covered);
  const clashing = timesWithout(before, mergeIntervals(copiedBefore));
  const copied =
    'busy' in outcome
      ? await copiedTimesIn(write, outcome, copiedBefore, timesWithout(times, clashing))
      : copiedBefore;
  const clashingNow = timesWithout(times, mergeIntervals(copied));
  const covered = await coveredAfterChange(write, coveredBefore, clashing, clashingNow);
  if (recentLeapOf(calendar, reading) === null)
    return { covered: JSON.stringify(covered), copiedTimes: JSON.stringify(copied) };
  // What seems to be over, by a clock that is in doubt, may be still to come.
  const isOver = ({ id, startsAt }: Covered[number]): boolean =>
    Date.parse(startsAt) < write.now && !covered.some((booking) => booking.id === id);
  const { start: readFrom } = keptSpan(reading.startedAt);
  return {
    covered: JSON.stringify([...coveredBefore.filter(isOver), ...covered]),
    copiedTimes: JSON.stringify([
      ...new Set([...copiedBefore.filter(({ end }) => end <= readFrom), ...copied]),
    ]),
  };
}

function bookkeepingOf(calendar: CalendarRow, reading: Reading): Partial<CalendarRow> {
  const { outcome, startedAt } = reading;
  return {
    clockLeaptAt: recentLeapOf(calendar, reading),
    readAt: startedAt,
    dueAt: startedAt + CALENDAR_REFRESH_MIN * MINUTE_MS,
    ...(!('sameAsBefore' in outcome) && { digest: 'digest' in outcome ? outcome.digest : null }),
  };
}

export async function applyReading(
  write: Write,
  calendar: CalendarRow,
  reading: Reading,
): Promise<CalendarRow> {
  // Two readings can be under way at once, and the one that began later is the truer. One that seems to lie in the
  // future means only that the clock was set back.
  if (reading.startedAt < calendar.readAt && calendar.readAt <= write.now) return calendar;
  const before = await stateOf(write, calendar);
  const { times, ...state } = stateAfter(calendar, before, reading);
  await replaceTimes(write, calendar.id, times);
  return calendars.update(write, calendar, {
    ...state,
    ...(await clashesAfter(write, calendar, reading, { before: before.times, times })),
    ...bookkeepingOf(calendar, reading),
    ...(reading.timeZone !== write.practitioner.timeZone && { dueAt: write.now }),
    problemSince: state.problem && Math.min(calendar.problemSince ?? write.now, write.now),
  });
}

/** A reading that finds nothing new takes no lock and wakes no device. It only notes when the next is due. */
export async function storeReading(
  writer: Writer & Scope,
  calendar: CalendarRow,
  reading: Reading,
): Promise<CalendarRow> {
  const before = await stateOf(writer, calendar);
  // A new event within a copy's time changes no busy time, and is still a clash.
  const mayHideClash = 'busy' in reading.outcome && calendar.copiedTimes !== '[]';
  if (!mayHideClash && isDeepStrictEqual(stateAfter(calendar, before, reading), before)) {
    const unchanged = await writer.db
      .updateTable('calendars')
      .set(bookkeepingOf(calendar, reading))
      .where('id', '=', calendar.id)
      // A different stamp means that something else has changed the calendar during the reading.
      .where('stamp', '=', calendar.stamp)
      .where('readAt', '<=', reading.startedAt)
      .returningAll()
      .executeTakeFirst();
    if (unchanged) return unchanged;
  }
  return writePractice(writer, async (write) =>
    applyReading(write, await calendars.get(write, calendar.id), reading),
  );
}
