import { mergeIntervals, wholeDaysIn } from '@wellness/core';
import type { Write } from '../base/runtime/write';
import { replaceTimes, timesOfCalendar } from './busyTimes';
import { calendars } from './calendars';

/** Before a change of zone: whole days stay the same dates at once, and a new reading within a minute settles the rest. */
export async function moveCalendarsToZone(write: Write, timeZone: string): Promise<void> {
  for (const { id, url } of await calendars.select(write).execute()) {
    const times = await timesOfCalendar(write, id);
    const moved = times.map((time) => wholeDaysIn(time, write.practitioner.timeZone, timeZone) ?? time);
    await replaceTimes(write, id, mergeIntervals(moved));
    if (url) await calendars.update(write, { id }, { dueAt: write.now, digest: null });
  }
}
