import { weekdaysFrom, weekOfMonth, type RepeatRule } from '@wellness/core';
import { formatWeekday } from './dates';

const PLACES = ['first', 'second', 'third', 'fourth', 'last'];

/** "Every 2 weeks on Monday and Thursday", or "Every month on the second Tuesday". */
export function describeRule({ unit, every, anchorDate, weekdays, weekStart }: RepeatRule): string {
  const days = weekdaysFrom(weekStart)
    .filter((weekday) => weekdays.includes(weekday))
    .map(formatWeekday);
  const named = [days.slice(0, -1).join(', '), days.at(-1)].filter(Boolean).join(' and ');
  const place = unit === 'month' ? `the ${PLACES[weekOfMonth(anchorDate) - 1]} ` : '';
  return `Every ${every === 1 ? unit : `${every} ${unit}s`} on ${place}${named}`;
}

export type Noun = 'visit' | 'class';

export function countOf(count: number, noun: Noun): string {
  return `${count} ${count === 1 ? noun : noun === 'class' ? 'classes' : 'visits'}`;
}
