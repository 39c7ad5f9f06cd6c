import {
  dateAt,
  DAY_MINUTES,
  instantOf,
  intervalOf,
  isoOf,
  localDate,
  MINUTE_MS,
  minutesAt,
  minutesOfTime,
  timeOfMinutes,
  type LocalDate,
  type TimeOff,
} from '@wellness/core';
import { formatDate, formatTime } from '../format/dates';

/** Time off as people state it: from a first day through a last one. */
export interface TimeOffDays {
  firstDay: LocalDate;
  lastDay: LocalDate;
  wholeDays: boolean;
  from: string;
  until: string;
}

type Span = Pick<TimeOff, 'startsAt' | 'endsAt'>;

export function daysOfTimeOff(timeOff: Span, timeZone: string): TimeOffDays {
  const { start, end } = intervalOf(timeOff);
  const [firstDay, lastDay] = [dateAt(start, timeZone), dateAt(end - 1, timeZone)];
  const wholeDays =
    start === instantOf(firstDay, 0, timeZone) && end === instantOf(lastDay, DAY_MINUTES, timeZone);
  const timeAt = (instant: number): string => timeOfMinutes(minutesAt(instant, timeZone));
  return {
    firstDay,
    lastDay,
    wholeDays,
    from: wholeDays ? '09:00' : timeAt(start),
    until: wholeDays ? '13:00' : timeAt(end),
  };
}

const TIME_OF_DAY = /^([01]\d|2[0-3]):[0-5]\d$/;

/** What new time off starts as: an hour from the time, or without one the whole day. */
export function newTimeOffDays(date: LocalDate, time: string | undefined, timeZone: string): TimeOffDays {
  if (!time || !TIME_OF_DAY.test(time))
    return { firstDay: date, lastDay: date, wholeDays: true, from: '09:00', until: '13:00' };
  const start = instantOf(date, minutesOfTime(time), timeZone);
  return daysOfTimeOff({ startsAt: isoOf(start), endsAt: isoOf(start + 60 * MINUTE_MS) }, timeZone);
}

/** An end whose date or time is missing comes out blank. */
export function spanOfTimeOff(
  { firstDay, lastDay, wholeDays, from, until }: TimeOffDays,
  timeZone: string,
): Span {
  const at = (date: LocalDate, time: string): string =>
    localDate.safeParse(date).success && time ? isoOf(instantOf(date, minutesOfTime(time), timeZone)) : '';
  return {
    startsAt: at(firstDay, wholeDays ? '00:00' : from),
    endsAt: at(lastDay, wholeDays || until === '00:00' ? '24:00' : until),
  };
}

export function describeTimeOff(timeOff: Span, timeZone: string): string {
  const { firstDay, lastDay, wholeDays } = daysOfTimeOff(timeOff, timeZone);
  const [first, last] = [formatDate(firstDay), formatDate(lastDay)];
  if (wholeDays) return first === last ? first : `${first} – ${last}`;
  const { start, end } = intervalOf(timeOff);
  return `${first}, ${formatTime(start, timeZone)} – ${first === last ? '' : `${last}, `}${formatTime(end, timeZone)}`;
}

/** Such as "Time off: Holiday". Undefined if there is none. */
export function nameTimeOff(timeOff: readonly TimeOff[]): string | undefined {
  if (timeOff.length === 0) return undefined;
  const reasons = [...new Set(timeOff.flatMap(({ reason }) => reason ?? []))];
  return reasons.length > 0 ? `Time off: ${reasons.join(', ')}` : 'Time off';
}
