import { isoOf, MAX_COVERED_BOOKINGS, touchesAny, type Interval, type OutsideCalendar } from '@wellness/core';
import type { Write } from '../base/runtime/write';
import { bookingsUntil, type Booking } from './bookings';
import { timesOfCalendar } from './busyTimes';
import { calendars } from './calendars';
import { timesWithout } from './intervals';

export type Covered = OutsideCalendar['covered'];

/** The bookings to warn of, soonest first: those of `covered` that `times` still covers, and any new clashes. */
async function coveredWith(
  write: Write,
  covered: Covered,
  times: Interval[],
  clashes: { until: number; isNew: (booking: Booking) => boolean },
): Promise<Covered> {
  const until = Math.max(clashes.until, ...covered.map(({ startsAt }) => Date.parse(startsAt) + 1));
  const known = new Set(covered.map(({ id, startsAt }) => id + startsAt));
  return (await bookingsUntil(write, until))
    .filter((booking) => touchesAny(times, booking))
    .filter((booking) => known.has(booking.id + isoOf(booking.start)) || clashes.isNew(booking))
    .sort((a, b) => a.start - b.start)
    .slice(0, MAX_COVERED_BOOKINGS)
    .map(({ id, start }) => ({ id, startsAt: isoOf(start) }));
}

/** Only time that is new adds a warning: a booking over older busy time was made after one. */
export function coveredAfterChange(
  write: Write,
  covered: Covered,
  before: Interval[],
  times: Interval[],
): Promise<Covered> {
  const added = timesWithout(times, before);
  const isNew = (booking: Booking): boolean => touchesAny(added, booking);
  return coveredWith(write, covered, times, { until: added.at(-1)?.end ?? 0, isNew });
}

/** Warns of bookings that were put onto busy time without a question, as an import does. */
export async function warnOfClashes(write: Write, wasUnasked: (bookingId: string) => boolean): Promise<void> {
  for (const calendar of await calendars.select(write).execute()) {
    const times = await timesOfCalendar(write, calendar.id);
    const clashes = { until: times.at(-1)?.end ?? 0, isNew: ({ id }: Booking) => wasUnasked(id) };
    const covered = JSON.stringify(await coveredWith(write, JSON.parse(calendar.covered), times, clashes));
    if (covered !== calendar.covered) await calendars.update(write, calendar, { covered });
  }
}
