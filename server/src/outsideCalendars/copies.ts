import { mergeIntervals, touchesAny, type Interval } from '@wellness/core';
import type { Write } from '../base/runtime/write';
import { bookingsUntil } from './bookings';
import { timesWithout } from './intervals';
import type { TimesRead } from './reading';

const keyOf = ({ start, end }: Interval): string => `${start} ${end}`;

/**
 * The time that is busy only because the calendar holds copies of the practice's bookings. A feed that shows only
 * when its owner is busy strips what marks a copy, so a new untitled event with exactly a booking's times is taken
 * for one. That is a guess, so the time stays blocked and only raises no clash.
 */
export async function copiedTimesIn(
  write: Write,
  { titled, untitled }: TimesRead,
  copiedBefore: Interval[],
  added: Interval[],
): Promise<Interval[]> {
  if (untitled.length === 0) return [];
  const newlyCovered = (await bookingsUntil(write, added.at(-1)?.end ?? 0)).filter((booking) =>
    touchesAny(added, booking),
  );
  const expected = new Set([...copiedBefore, ...newlyCovered].map(keyOf));
  const [copies, others]: [Interval[], Interval[]] = [[], [...titled]];
  // A booking has one copy, so a second event at its time is a clash.
  for (const event of untitled) (expected.delete(keyOf(event)) ? copies : others).push(event);
  const busyAnyway = mergeIntervals(others);
  // Copies that follow one another stay apart, so that the next reading knows each of them.
  return copies.flatMap((copy) => (touchesAny(busyAnyway, copy) ? timesWithout([copy], busyAnyway) : copy));
}
