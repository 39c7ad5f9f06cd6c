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
import { keptSpan, replaceTimes, timesOfCalendar } from './busyTimes';
import { calendars, type CalendarRow } from './calendars';
import { coveredAfterChange } from './covered';
import { MAX_BUSY_TIMES, type Reading } from './reading';

interface State extends Pick<CalendarRow, 'problem' | 'brokenEvents' | 'acceptedBroken'> {
  times: Interval[];
}

async function stateOf(scope: Scope, calendar: CalendarRow): Promise<State> {
  const { id, problem, brokenEvents, acceptedBroken } = calendar;
  return { problem, brokenEvents, acceptedBroken, times: await timesOfCalendar(scope, id) };
}

/** Time is freed only by a reading that is whole: an event that has become unreadable may still take place. */
function stateAfter(before: State, { outcome, startedAt }: Reading): State {
  if ('sameAsBefore' in outcome) return before;
  if ('problem' in outcome) return { ...before, problem: outcome.problem };
  const { busy, brokenEvents } = outcome;
  if (brokenEvents <= before.acceptedBroken)
    return { problem: null, brokenEvents, acceptedBroken: brokenEvents, times: busy };
  const times = commonIntervals(mergeIntervals(before.times.concat(busy)), [keptSpan(startedAt)]);
  if (times.length > MAX_BUSY_TIMES) return { ...before, problem: 'too_many_events' };
  return { ...before, problem: 'broken_events', brokenEvents, times };
}

function bookkeepingOf({ outcome, startedAt }: Reading): Partial<CalendarRow> {
  return {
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
  const { times, ...state } = stateAfter(before, reading);
  await replaceTimes(write, calendar.id, times);
  const covered = await coveredAfterChange(write, JSON.parse(calendar.covered), before.times, times);
  return calendars.update(write, calendar, {
    ...state,
    ...bookkeepingOf(reading),
    ...(reading.timeZone !== write.practitioner.timeZone && { dueAt: write.now }),
    problemSince: state.problem && (calendar.problemSince ?? write.now),
    covered: JSON.stringify(covered),
  });
}

/** A reading that finds nothing new takes no lock and wakes no device. It only notes when the next is due. */
export async function storeReading(
  writer: Writer & Scope,
  calendar: CalendarRow,
  reading: Reading,
): Promise<CalendarRow> {
  const before = await stateOf(writer, calendar);
  if (isDeepStrictEqual(stateAfter(before, reading), before)) {
    const unchanged = await writer.db
      .updateTable('calendars')
      .set(bookkeepingOf(reading))
      .where('id', '=', calendar.id)
      // Otherwise something else has changed it during the reading.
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
